import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Db, Tables } from './connection';

export interface Statement {
  sql: string;
  parameters: readonly unknown[];
}

const MAX_PREPARED_STATEMENTS = 1000;
const statementNames = new Map<string, string>();

/** Names the statement, so that each connection parses and plans it once. */
export function prepared({ sql, parameters }: Statement): pg.QueryConfig {
  let name = statementNames.get(sql);
  if (!name && statementNames.size < MAX_PREPARED_STATEMENTS) {
    name = `s${statementNames.size}`;
    statementNames.set(sql, name);
  }
  return { name, text: sql, values: parameters as unknown[] };
}

export function queryBuilder(run: (query: pg.QueryConfig) => Promise<pg.QueryResult>): Db {
  const client = {
    query: (sql: string, parameters: readonly unknown[]) => run(prepared({ sql, parameters })),
    release: () => undefined,
  } as unknown as PostgresPoolClient;
  const pool = { connect: () => Promise.resolve(client), end: () => Promise.resolve() };
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
