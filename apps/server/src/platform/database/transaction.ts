import type { CompiledQuery } from 'kysely';
import type pg from 'pg';
import { prepared, queryBuilder, type Db } from './connection';

export interface Transaction {
  db: Db;
  /**
   * Sends a write together with the commit, which saves a round trip. Such writes keep their order, and the
   * transaction's own reads do not see them. If one fails, nothing is stored.
   */
  withCommit(write: CompiledQuery): void;
  /** Runs once the transaction is durable, and never if it rolls back. */
  afterCommit(effect: () => void): void;
}

/** Holds the socket until the running promise callbacks are done, so that their queries share one write. */
function send(client: pg.PoolClient, query: pg.QueryConfig | string): Promise<pg.QueryResult> {
  const { stream } = client.connection;
  if (!stream.writableCorked) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  return client.query(query);
}

async function within<Result>(
  pool: pg.Pool,
  begin: string,
  work: (db: Db) => Promise<Result>,
  lastWrites: CompiledQuery[] = [],
): Promise<Result> {
  const client = await pool.connect();
  // Work left running beside a failed query must not reach the connection's next user.
  let open = true;
  const db = queryBuilder((query) =>
    open ? send(client, query) : Promise.reject(new Error('The transaction has ended')),
  );
  try {
    const [, result] = await Promise.all([send(client, begin), work(db)]).finally(() => (open = false));
    const [, { command }] = await Promise.all([
      Promise.all(lastWrites.map(({ sql, parameters }) => send(client, prepared(sql, parameters)))),
      send(client, 'commit'),
    ]);
    if (command !== 'COMMIT') throw new Error('A failed statement was ignored, so nothing was stored');
    client.release();
    return result;
  } catch (error) {
    open = false;
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

export async function transact<Result>(
  pool: pg.Pool,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const lastWrites: CompiledQuery[] = [];
  const effects: (() => void)[] = [];
  const withCommit = (write: CompiledQuery): void => void lastWrites.push(write);
  const afterCommit = (effect: () => void): void => void effects.push(effect);
  const result = await within(pool, 'begin', (db) => work({ db, withCommit, afterCommit }), lastWrites);
  for (const effect of effects) effect();
  return result;
}

/** For figures that take several queries and must agree with each other. */
export function inSnapshot<Result>(pool: pg.Pool, work: (db: Db) => Promise<Result>): Promise<Result> {
  return within(pool, 'begin isolation level repeatable read read only', work);
}
