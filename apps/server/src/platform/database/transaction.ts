import type pg from 'pg';
import { queryBuilder, type Db } from './connection';

export interface Transaction {
  db: Db;
  /** Runs once the transaction is durable, and never if it rolls back. */
  afterCommit(effect: () => void): void;
}

async function within<Result>(
  pool: pg.Pool,
  begin: string,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  // Work left running beside a failed query must not reach the connection's next user.
  let open = true;
  const db = queryBuilder((query) =>
    open ? client.query(query) : Promise.reject(new Error('The transaction has ended')),
  );
  try {
    await client.query(begin);
    const result = await work(db).finally(() => (open = false));
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') throw new Error('A failed statement was ignored, so nothing was stored');
    client.release();
    return result;
  } catch (error) {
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
  const result = await within(pool, 'begin', (db) =>
    work({ db, afterCommit: (effect) => void effects.push(effect) }),
  );
  for (const effect of effects) effect();
  return result;
}

/** For figures that take several queries and must agree with each other. */
export function inSnapshot<Result>(pool: pg.Pool, work: (db: Db) => Promise<Result>): Promise<Result> {
  return within(pool, 'begin isolation level repeatable read read only', work);
}
