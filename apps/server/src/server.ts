import type { Endpoint } from '@seller-console/domain';
import { AREAS } from './areas';
import { tokenIdentifier } from './modules/accounts';
import { openPool } from './platform/database/connection';
import { migrate } from './platform/database/migrate';
import { queryBuilder } from './platform/database/statements';
import { createHttpApp } from './platform/http/app';
import { forgetOldKeys } from './platform/http/idempotency';
import { Router } from './platform/http/router';
import { systemRoutes } from './platform/http/system-routes';
import { startJobs } from './platform/jobs';
import { openLive } from './platform/live';
import type { Services } from './platform/services';
import type { Settings } from './platform/settings';
import './platform/time-zones';

export interface ServerOptions {
  settings: Settings;
  databaseUrl: string;
  /** The folder of the built web app. */
  webRoot?: string;
  /** Checks every answer against its declared schema, as the tests do. */
  checkAnswers?: boolean;
  /** Leaves background work to the other servers on this database. */
  withoutJobs?: boolean;
}

export interface RunningServer {
  url: string;
  services: Services;
  endpoints: readonly Endpoint[];
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, databaseUrl, webRoot, checkAnswers = false } = options;
  const app = await createHttpApp(settings, webRoot);
  const onError = (err: Error): void => app.log.warn({ err }, 'database connection failed');
  const jobs = [forgetOldKeys, ...AREAS.flatMap((area) => area.jobs ?? [])];

  const pool = openPool(databaseUrl, { max: settings.DATABASE_POOL_SIZE }, onError);
  // Kept apart, so that busy requests delay no live event and job locks starve no request.
  const livePool = openPool(databaseUrl, { max: 2 }, onError);
  const jobPool = openPool(databaseUrl, { max: jobs.length, idleTimeoutMillis: 30_000 }, onError);
  const closePools = (): Promise<unknown> => Promise.all([pool, livePool, jobPool].map((each) => each.end()));
  await migrate(pool).catch(async (error: unknown) => {
    await closePools();
    throw error;
  });

  const db = queryBuilder((query) => pool.query(query));
  const identify = tokenIdentifier(db, settings);
  const live = openLive({ server: app.server, pool: livePool, identify, onError });
  const services: Services = { settings, pool, db, live, log: app.log, wakeJob: (name) => runner.wake(name) };
  const runner = startJobs(options.withoutJobs ? [] : jobs, services, jobPool);

  const router = new Router(app, services, { identify, checkAnswers });
  systemRoutes(router);
  for (const area of AREAS) area.routes(router, services);
  live.io.on('connection', (socket) => AREAS.forEach((area) => area.onSocket?.(socket, services)));

  async function close(): Promise<void> {
    live.io.engine.close();
    // A connection whose request was still running would otherwise be kept alive for over a minute.
    const sweeping = setInterval(() => app.server.closeIdleConnections(), 100);
    await Promise.all([app.close(), runner.stop()]).finally(() => clearInterval(sweeping));
    await live.io.of('/').adapter.close();
    await closePools();
  }

  const url = await app.listen({ host: settings.HOST, port: settings.PORT }).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return { url, services, endpoints: router.endpoints, close };
}
