import { AREAS } from '../areas';
import { openPool } from '../platform/database/connection';
import { migrate } from '../platform/database/migrate';
import { visitDatabase } from '../platform/database/open-database';
import { inSnapshot } from '../platform/database/transaction';
import type { Settings } from '../platform/settings';
import '../platform/time-zones';

const MOST_SHOWN = 200;

/** Reads one snapshot, so it can run while the server takes writes. */
async function findDifferences(databaseUrl: string): Promise<string[]> {
  const pool = openPool(databaseUrl, { max: 1 }, () => undefined);
  try {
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
