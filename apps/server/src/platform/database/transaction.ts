import type pg from 'pg';
import type { Db } from './connection';
import { prepared, queryBuilder, type Statement } from './statements';

export interface Transaction {
  db: Db;
  /**
   * Holds back a write whose answer is not needed, to go out ahead of the next statement or the commit. That saves
   * a round trip. If it fails, so does what it went with, and nothing is stored.
   */
  defer(write: Statement): void;
  /** Runs once the transaction is durable, and never if it rolls back. */
  afterCommit(effect: () => void): void;
}

/** Not pg's own promise, whose callback V8 puts in the old generation, where it keeps every result alive. */
function send(client: pg.PoolClient, query: pg.QueryConfig): Promise<pg.QueryResult> {
  return new Promise((resolve, reject) =>
    client.query(query, (error, result) => (error ? reject(error) : resolve(result))),
  );
}

async function within<Result>(
  pool: pg.Pool,
  begin: string,
  work: (db: Db, defer: Transaction['defer']) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const deferred: pg.QueryConfig[] = [];
  async function sendNow(query: pg.QueryConfig): Promise<pg.QueryResult> {
    const results = await Promise.all([...deferred.splice(0), query].map((each) => send(client, each)));
    return results.at(-1) as pg.QueryResult;
  }
  // Work left running beside a failed query must not reach the connection's next user.
  let open = true;
  const db = queryBuilder((query) =>
    open ? sendNow(query) : Promise.reject(new Error('The transaction has ended')),
  );
  try {
    const [, result] = await Promise.all([
      sendNow(prepared({ sql: begin, parameters: [] })),
      work(db, (write) => void deferred.push(prepared(write))),
    ]).finally(() => (open = false));
    const { command } = await sendNow(prepared({ sql: 'commit', parameters: [] }));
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
  const effects: (() => void)[] = [];
  const afterCommit = (effect: () => void): void => void effects.push(effect);
  const result = await within(pool, 'begin', (db, defer) => work({ db, defer, afterCommit }));
  for (const effect of effects) effect();
  return result;
}

/** For figures that take several queries and must agree with each other. */
export function inSnapshot<Result>(pool: pg.Pool, work: (db: Db) => Promise<Result>): Promise<Result> {
  return within(pool, 'begin isolation level repeatable read read only', (db) => work(db));
}
