import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { Db } from './database/connection';
import type { Live } from './live';
import type { Settings } from './settings';

/** What every area may use. It holds connections, and no state of its own. */
export interface Services {
  settings: Settings;
  pool: pg.Pool;
  db: Db;
  live: Live;
  log: FastifyBaseLogger;
  /** Runs a job now rather than at its next turn. */
  wakeJob(name: string): void;
}
