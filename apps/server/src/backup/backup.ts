import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import copyStreams from 'pg-copy-streams';
import * as tar from 'tar';
import { storedMediaKeys } from '../modules/media';
import { migrate, storedFormat } from '../platform/database/migrate';
import { queryBuilder } from '../platform/database/statements';
import { openMediaStore } from '../platform/media/store';
import type { Settings } from '../platform/settings';
import { copyTarget, listTables, withCopyPool, withScratch, type Manifest } from './archive';

async function dumpDatabase(client: pg.PoolClient, folder: string): Promise<Manifest> {
  await client.query('begin isolation level repeatable read read only');
  const format = (await storedFormat(client)) as string;
  const tables = await listTables(client);
  await mkdir(path.join(folder, 'tables'));
  for (const table of tables) {
    const rows = client.query(copyStreams.to(`copy ${copyTarget(table)} to stdout`));
    await pipeline(rows, createWriteStream(path.join(folder, 'tables', table.name)));
  }
  const { rows: sequences } = await client.query<Manifest['sequences'][number]>(`
    select sequencename as name, last_value as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`);
  const media = await storedMediaKeys(queryBuilder((query) => client.query(query)));
  await client.query('commit');
  return { format, tables, sequences, media };
}

/** The tables come from one snapshot, and media files never change, so the server can keep running. */
export async function backUp(settings: Settings, file: string): Promise<void> {
  await withScratch(path.dirname(path.resolve(file)), async (folder) => {
    const manifest = await withCopyPool(settings, async (pool) => {
      // An older database is saved as it is, so that the backup is a way back from an upgrade.
      if (!(await storedFormat(pool))) await migrate(pool);
      const client = await pool.connect();
      return dumpDatabase(client, folder).finally(() => client.release());
    });
    await writeFile(path.join(folder, 'manifest.json'), JSON.stringify(manifest));
    const store = openMediaStore(settings);
    for (const key of manifest.media) {
      const copy = path.join(folder, 'media', key);
      await mkdir(path.dirname(copy), { recursive: true });
      await writeFile(copy, await store.get(key));
    }
    // Renamed into place, so that a backup cut short never replaces a good one.
    const archive = tar.create({ cwd: folder, gzip: true, portable: true }, await readdir(folder));
    const draft = path.join(folder, 'draft');
    await pipeline(archive, createWriteStream(draft, { mode: 0o600, flush: true }));
    await rename(draft, file);
  });
  console.log(`Backed up to ${file}.`);
}
