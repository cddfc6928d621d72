import type pg from 'pg';
import { AREAS } from '../areas';
import { openPool } from '../platform/database/connection';
import { LATEST_FORMAT, migrate, storedFormat } from '../platform/database/migrate';
import { visitDatabase } from '../platform/database/open-database';
import { inSnapshot } from '../platform/database/transaction';
import { OperatorError } from '../platform/operator-error';
import type { Settings } from '../platform/settings';
import '../platform/time-zones';

const MOST_SHOWN = 200;

/** The audit reads the latest format, and migrating to that would break an older server that is running. */
async function refuseBesideOlderServer(pool: pg.Pool): Promise<void> {
  const format = await storedFormat(pool);
  if (format === null || format === LATEST_FORMAT) return;
  const { rowCount: others } = await pool.query(`
    select from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
  if (others)
    throw new OperatorError(
      `This database is in format ${format} and in use. Audit it with the version that serves it, or upgrade that server first.`,
    );
}

/** Reads one snapshot, so it can run while the server takes writes. */
async function findDifferences(databaseUrl: string): Promise<string[]> {
  const pool = openPool(databaseUrl, { max: 1 }, () => undefined);
  try {
    await refuseBesideOlderServer(pool);
    await migrate(pool);
    const byArea = await inSnapshot(pool, (db) =>
      Promise.all(AREAS.map(async (area) => area.audit?.(db) ?? [])),
    );
    return byArea.flat();
  } finally {
    await pool.end();
  }
}

export async function audit(settings: Settings): Promise<void> {
  const differences = await visitDatabase(settings, findDifferences);
  for (const difference of differences.slice(0, MOST_SHOWN)) console.log(difference);
  console.log(differences.length === 0 ? 'The audit is clean.' : `Differences found: ${differences.length}.`);
  if (differences.length > 0) process.exitCode = 1;
}
