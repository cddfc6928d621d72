import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import type pg from 'pg';
import { MIGRATIONS } from '../migrations';
import { OperatorError } from '../operator-error';

export const LATEST_FORMAT = Object.keys(MIGRATIONS).at(-1) as string;

/** Kysely runs the pending migrations in one transaction, under a lock that other starting servers wait on. */
export async function migrate(pool: pg.Pool, format: string = LATEST_FORMAT): Promise<void> {
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [
      name,
      { up: async (on: Kysely<unknown>) => void (await sql.raw(statements).execute(on)) },
    ]),
  );
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateTo(format);
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError('This database was written by a newer Seller Console. Upgrade to open it.');
  }
  if (error) throw error;
}
