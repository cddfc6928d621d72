import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { PrivatePostgres } from '../../src/platform/database/private-postgres';
import { marketplaceAt, type Marketplace } from './marketplace';

const ROOT = path.resolve(import.meta.dirname, '../../../..');
const KEYS = {
  MARKETPLACE_KEY: 'marketplace-key-of-the-tests',
  SIGNING_KEY: 'signing-key-of-the-tests'.repeat(2),
};
execFileSync(process.execPath, ['scripts/build.js', 'server'], { cwd: ROOT });

export type Environment = Record<string, string>;

export async function freePort(): Promise<string> {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as net.AddressInfo;
  await once(probe.close(), 'close');
  return String(port);
}

/** Removed when the test ends, with any cluster that a killed server left running in it. */
export async function dataFolder(): Promise<string> {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'seller-console-data-'));
  onTestFinished(async () => {
    await new PrivatePostgres(folder).stop();
    await rm(folder, { recursive: true, force: true });
  });
  return folder;
}

export interface Command {
  child: ChildProcess;
  output(): string;
  ended: Promise<{ status: number | null; output: string }>;
}

/** The built command line, in a process of its own that sees none of this machine's settings. */
export function command(args: string[], environment: Environment): Command {
  const { PATH, TMPDIR } = process.env;
  const child = spawn(process.execPath, [path.join(ROOT, 'dist/cli.js'), ...args], {
    env: { PATH, TMPDIR, ...KEYS, ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([status]) => ({ status, output }));
  onTestFinished(async () => void (child.kill('SIGTERM'), await ended));
  return { child, output: () => output, ended };
}

export async function serveProcess(
  environment: Environment,
): Promise<Command & Marketplace & { url: string }> {
  const PORT = environment.PORT ?? (await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const server = command(['serve'], { ...environment, PORT });
  const failed = server.ended.then(({ output }) => Promise.reject(new Error(`The server ended: ${output}`)));
  await Promise.race([
    failed,
    vi.waitUntil(() => server.output().includes('listening'), { timeout: 90_000, interval: 25 }),
  ]);
  return { ...server, ...marketplaceAt(url, KEYS.MARKETPLACE_KEY), url };
}
