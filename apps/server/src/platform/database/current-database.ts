import type pg from 'pg';
import type { Settings } from '../settings';
import { openPool } from './connection';
import { migrate } from './migrate';
import { visitDatabase } from './open-database';

export function withPool<Result>(
  settings: Settings,
  work: (pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  return visitDatabase(settings, (url) => {
    const pool = openPool(url, { max: 2 }, () => undefined);
    return work(pool).finally(() => pool.end());
  });
}

/** Runs a command on the database, brought to this version's format. */
export function withCurrentDatabase<Result>(
  settings: Settings,
  work: (pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  return withPool(settings, async (pool) => {
    await migrate(pool);
    return work(pool);
  });
}
