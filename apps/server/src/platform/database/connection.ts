import net from 'node:net';
import type { Instant } from '@seller-console/domain';
import { sql, type Kysely, type RawBuilder } from 'kysely';
import pg from 'pg';

/** Each area adds its tables in its own `tables.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}
export type Db = Kysely<Tables>;

function toSafeInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) throw new RangeError(`${text} is not an exact whole number`);
  return value;
}

const UTC_TIME = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d{1,3}))?\+00$/;

/** A list holds hundreds of times, and rearranging the usual form costs a fraction of parsing it. */
function readTime(text: string): Instant {
  const parts = UTC_TIME.exec(text);
  return parts ? `${parts[1]}T${parts[2]}.${(parts[3] ?? '').padEnd(3, '0')}Z` : new Date(text).toISOString();
}

// Rows carry times and dates as the API does, and no float: `numeric` is only ever a sum of integers.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, toSafeInteger);
types.setTypeParser(pg.types.builtins.NUMERIC, toSafeInteger);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, readTime);
types.setTypeParser(pg.types.builtins.DATE, (text) => text);

/** Stays corked until the running promise callbacks are done, so that their statements share one write. */
class GatheringSocket extends net.Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}

/** Statements that start together on a connection go out together, and run in their order. */
export function openPool(url: string, config: pg.PoolConfig, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    // Compiling a plan, or starting workers for it, takes longer than these queries do.
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off -c max_parallel_workers_per_gather=0',
    types,
    pipeline: true,
    stream: () => new GatheringSocket(),
    ...config,
  });
  // A connection that breaks while it is checked out reports to its own listeners, not the pool's.
  pool.on('connect', (client) => client.on('error', onError));
  pool.on('error', () => undefined);
  return pool;
}

/**
 * An array parameter for a busy statement. Shown a short array, PostgreSQL finds its own plan cheaper than the
 * prepared one and plans again on every call, so a subquery hides it. A long one deserves its own plan.
 */
export function arrayOf(type: 'uuid' | 'integer', values: readonly unknown[]): RawBuilder<unknown> {
  const array = sql.raw(`${type}[]`);
  return values.length > 100 ? sql`${values}::${array}` : sql`(select ${values}::${array})::${array}`;
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}

/** A LIKE pattern that finds `text` anywhere, with its own % and _ taken literally. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
