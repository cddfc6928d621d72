import { AREAS } from '../areas';
import { withCurrentDatabase } from '../platform/database/current-database';
import { inSnapshot } from '../platform/database/transaction';
import type { Settings } from '../platform/settings';
import '../platform/time-zones';

/** Reads one snapshot, so it can run while the server takes writes. */
export async function audit(settings: Settings): Promise<void> {
  const differences = await withCurrentDatabase(settings, (pool) =>
    inSnapshot(pool, async (db) => {
      const found: string[] = [];
      for (const area of AREAS) found.push(...((await area.audit?.(db)) ?? []).slice(0, 1000));
      return found;
    }),
  );
  for (const difference of differences) console.log(difference);
  console.log(differences.length === 0 ? 'The audit is clean.' : `Differences found: ${differences.length}.`);
  if (differences.length > 0) process.exitCode = 1;
}
