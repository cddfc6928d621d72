import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import copyStreams from 'pg-copy-streams';
import * as tar from 'tar';
import { migrate } from '../platform/database/migrate';
import { openMediaStore } from '../platform/media/store';
import { MIGRATIONS } from '../platform/migrations';
import { OperatorError } from '../platform/operator-error';
import type { Settings } from '../platform/settings';
import { copyTarget, listTables, manifestSchema, withCopyPool, withScratch, type Manifest } from './archive';

async function unpack(file: string, folder: string): Promise<Manifest> {
  try {
    await tar.extract({
      file,
      cwd: folder,
      strict: true,
      filter: (_name, entry) => 'type' in entry && entry.type === 'File',
    });
    return manifestSchema.parse(JSON.parse(await readFile(path.join(folder, 'manifest.json'), 'utf8')));
  } catch (error) {
    throw new OperatorError(`${file} is not a whole Seller Console backup: ${(error as Error).message}`);
  }
}

async function refuseIfUsed(client: pg.ClientBase): Promise<void> {
  for (const { name } of await listTables(client)) {
    const { rowCount } = await client.query(`select from ${pg.escapeIdentifier(name)} limit 1`);
    if (rowCount)
      throw new OperatorError(
        'This database already holds data. Restore into an empty DATA_DIR or database.',
      );
  }
}

/** One transaction. Foreign keys are put back after the rows, which checks them all. */
async function loadTables(
  client: pg.ClientBase,
  { tables, sequences }: Manifest,
  folder: string,
): Promise<void> {
  await client.query('begin');
  const { rows: keys } = await client.query<{ remove: string; add: string }>(`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`);
  for (const { remove } of keys) await client.query(remove);
  for (const table of tables) {
    const rows = createReadStream(path.join(folder, 'tables', table.name));
    await pipeline(rows, client.query(copyStreams.from(`copy ${copyTarget(table)} from stdin`)));
  }
  for (const { add } of keys) await client.query(add);
  for (const { name, value } of sequences) await client.query('select setval($1, $2)', [name, value]);
  await client.query('commit');
  await client.query('analyze');
}

/** Loads the backup in its own format, then migrates it like any stored database. */
export async function restore(settings: Settings, file: string): Promise<void> {
  await withScratch(settings.DATA_DIR, async (folder) => {
    const manifest = await unpack(file, folder);
    if (!(manifest.format in MIGRATIONS))
      throw new OperatorError('This backup is from a newer Seller Console. Upgrade to restore it.');
    await withCopyPool(settings, async (pool) => {
      const client = await pool.connect();
      try {
        await refuseIfUsed(client);
        await migrate(pool, manifest.format);
        const store = openMediaStore(settings);
        for (const key of manifest.media)
          await store.put(key, await readFile(path.join(folder, 'media', key)));
        await loadTables(client, manifest, folder);
      } finally {
        client.release(true);
      }
      await migrate(pool);
    });
  });
  console.log(`Restored ${file}.`);
}
