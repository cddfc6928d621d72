import { sql } from 'kysely';
import type pg from 'pg';
import { transact } from './database/transaction';
import type { Services } from './services';

/**
 * A job finds its work in the tables (pending refunds, unsent mail), so there is no queue to fall out of step
 * with them, and whatever a crash left open is found on the next turn.
 */
export interface Job {
  name: string;
  everyMs: number;
  run(services: Services): Promise<void>;
}

export interface JobRunner {
  wake(name: string): void;
  stop(): Promise<void>;
}

/** Of all the servers on one database, one runs a job at a time. The lock dies with its process. */
async function runAlone(job: Job, services: Services, lockPool: pg.Pool): Promise<void> {
  await transact(lockPool, async ({ db }) => {
    const { rows } = await sql<{ locked: boolean }>`
      select pg_try_advisory_xact_lock(hashtextextended(${`job:${job.name}`}, 0)) as locked`.execute(db);
    if (rows[0]?.locked) await job.run(services);
  });
}

export function startJobs(jobs: Job[], services: Services, lockPool: pg.Pool): JobRunner {
  const running = new Map<Job, Promise<void>>();
  const wanted = new Set<Job>();
  let stopped = false;

  function start(job: Job): void {
    if (stopped) return;
    if (running.has(job)) return void wanted.add(job);
    const turn = runAlone(job, services, lockPool)
      .catch((err: unknown) => services.log.error({ err, job: job.name }, 'job failed'))
      .then(() => {
        running.delete(job);
        if (wanted.delete(job)) start(job);
      });
    running.set(job, turn);
  }

  const timers = jobs.map((job) => setInterval(() => start(job), job.everyMs));
  jobs.forEach(start);
  return {
    wake: (name) => jobs.filter((job) => job.name === name).forEach(start),
    async stop() {
      stopped = true;
      timers.forEach(clearInterval);
      await Promise.all(running.values());
    },
  };
}
