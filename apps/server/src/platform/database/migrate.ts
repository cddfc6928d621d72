import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import type pg from 'pg';
import { MIGRATIONS } from '../migrations';
import { UNDOING } from '../migrations/undoing';
import { OperatorError } from '../operator-error';

export const LATEST_FORMAT = Object.keys(MIGRATIONS).at(-1) as string;

const fromNewerVersion = (): Error =>
  new OperatorError('This database was written by a newer Seller Console. Upgrade to open it.');

/**
 * A server would go on writing its own format into the changed one. It is known by the connection on which it
 * listens for live events, which one that is only waiting to migrate has yet to open.
 */
async function refuseIfServed(db: Kysely<unknown>): Promise<void> {
  const { rows: servers } = await sql`
    select from pg_stat_activity
    where datname = current_database() and query like 'LISTEN "socket.io%'`.execute(db);
  if (servers.length === 0) return;
  throw new OperatorError(
    'This would change the data format under a running server. Stop every server on this database first.',
  );
}

function running(statements: string): (on: Kysely<unknown>) => Promise<void> {
  return async (on) => {
    await refuseIfServed(on);
    await sql.raw(statements).execute(on);
  };
}

/** Kysely runs the pending migrations in one transaction, under a lock that other starting servers wait on. */
export async function migrate(pool: pg.Pool, format: string = LATEST_FORMAT): Promise<void> {
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [
      name,
      { up: running(statements), down: running(UNDOING[name] ?? '') },
    ]),
  );
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateTo(format);
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message))
    throw fromNewerVersion();
  if (error) throw error;
}

/** The format that the database is in, without changing it. Null for a new database. */
export async function storedFormat(db: pg.Pool | pg.ClientBase): Promise<string | null> {
  const { rowCount: hasTables } = await db.query(`select where to_regclass('kysely_migration') is not null`);
  if (!hasTables) return null;
  const { rows } = await db.query<{ name: string | null }>('select max(name) as name from kysely_migration');
  const format = rows[0]?.name ?? null;
  if (format !== null && !(format in MIGRATIONS)) throw fromNewerVersion();
  return format;
}
