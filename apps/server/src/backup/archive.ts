import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import * as z from 'zod';
import { openPool } from '../platform/database/connection';
import { visitDatabase } from '../platform/database/open-database';
import type { Settings } from '../platform/settings';

/**
 * A backup is a gzipped tar of manifest.json, tables/<name> in PostgreSQL's COPY text format, and media/<key>.
 * It needs no pg_dump, and opens on any supported PostgreSQL.
 */
export const manifestSchema = z.object({
  format: z.string(),
  tables: z.array(z.object({ name: z.string().regex(/^\w+$/), columns: z.array(z.string()) })),
  sequences: z.array(z.object({ name: z.string(), value: z.number() })),
  media: z.array(
    z
      .string()
      .regex(/^\w[\w./-]*$/)
      .refine((key) => !key.includes('..')),
  ),
});
export type Manifest = z.infer<typeof manifestSchema>;
export type Table = Manifest['tables'][number];

export function copyTarget({ name, columns }: Table): string {
  return `${pg.escapeIdentifier(name)} (${columns.map(pg.escapeIdentifier).join(', ')})`;
}

export async function listTables(client: pg.ClientBase): Promise<Table[]> {
  const { rows } = await client.query<Table>(`
    select relname as name, array_agg(attname::text order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relpersistence = 'p'
      and relname not like 'kysely%' and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return rows;
}

export async function withScratch(parent: string, work: (folder: string) => Promise<void>): Promise<void> {
  const folder = await mkdtemp(path.join(parent, '.archive-'));
  await work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

/** COPY cannot share a pipelined connection, so this pool has plain ones. */
export function withCopyPool<Result>(
  settings: Settings,
  work: (pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  return visitDatabase(settings, (url) => {
    const pool = openPool(url, { max: 2, pipeline: false }, () => undefined);
    return work(pool).finally(() => pool.end());
  });
}
