import { existsSync } from 'node:fs';
import { ownDatabase } from '../platform/database/open-database';
import { OperatorError } from '../platform/operator-error';
import type { Settings } from '../platform/settings';
import { startServer, type RunningServer } from '../server';

/** Runs the server until SIGINT or SIGTERM, then lets requests finish before the database stops. */
export async function runServer(
  settings: Settings,
  webRoot: string,
  whileUp: (server: RunningServer, stopped: Promise<void>) => Promise<void>,
): Promise<void> {
  const stopped = new Promise<void>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
  const database = await ownDatabase(settings);
  try {
    const server = await startServer({
      settings,
      databaseUrl: database.url,
      webRoot: existsSync(webRoot) ? webRoot : undefined,
    });
    await whileUp(server, stopped).finally(() => server.close());
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new OperatorError(
      `Port ${settings.PORT} is in use on ${settings.HOST}. Free it, or set another PORT.`,
    );
  } finally {
    await database.close();
  }
}

export function serve(settings: Settings, webRoot: string): Promise<void> {
  return runServer(settings, webRoot, async ({ services }, stopped) => {
    if (!existsSync(webRoot)) services.log.warn('The web app is not built. Run "npm run build".');
    await stopped;
  });
}
