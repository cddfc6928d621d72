import { once } from 'node:events';
import { rmSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { PrivatePostgres } from './private-postgres';

const WATCH_EVERY_MS = 2000;

export interface OpenDatabase {
  url: string;
  close(): Promise<void>;
}

class DataDirInUse extends OperatorError {}

const external = (url: string): OpenDatabase => ({ url, close: () => Promise.resolve() });

/** A listening socket is the lock: unlike a file with a process id, it cannot outlive its holder. */
async function claim(postgres: PrivatePostgres, dataDir: string): Promise<net.Server> {
  const address = path.join(postgres.socketFolder, 'server.lock');
  const probe = net.connect(address);
  const held = await once(probe, 'connect').then(
    () => true,
    () => false,
  );
  probe.destroy();
  if (held)
    throw new DataDirInUse(
      `Another Seller Console process is using ${dataDir}. Stop it, or set another DATA_DIR.`,
    );
  rmSync(address, { force: true });
  const lock = net.createServer((caller) => caller.destroy()).listen(address);
  await once(lock, 'listening');
  return lock;
}

/** For the server: the private cluster is its alone, is started again if it dies, and stops with it. */
export async function ownDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<OpenDatabase> {
  if (DATABASE_URL) return external(DATABASE_URL);
  const postgres = new PrivatePostgres(DATA_DIR);
  const lock = await claim(postgres, DATA_DIR);
  await postgres.start().catch((error: unknown) => {
    lock.close();
    throw error;
  });

  const closing = new AbortController();
  async function watch(): Promise<void> {
    while (await sleep(WATCH_EVERY_MS, true, { signal: closing.signal }).catch(() => false)) {
      await postgres.start().catch((error: Error) => console.error(error.message));
    }
  }
  const watching = watch();
  return {
    url: postgres.url,
    async close() {
      closing.abort();
      await watching;
      await postgres.stop();
      lock.close();
    },
  };
}

/** For a one-off command: uses the running server's cluster, or else runs the cluster for as long as it takes. */
export async function visitDatabase<Result>(
  settings: Settings,
  work: (url: string) => Promise<Result>,
): Promise<Result> {
  const database = await ownDatabase(settings).catch((error: unknown) => {
    if (!(error instanceof DataDirInUse)) throw error;
    return external(new PrivatePostgres(settings.DATA_DIR).url);
  });
  return work(database.url).finally(() => database.close());
}
