import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const APP = path.join(ROOT, 'apps/mobile');

/** Runs one step in view of the user, and ends the script if it fails. */
export function run(title, command, { cwd = ROOT, env } = {}) {
  console.log(`\n› ${title}`);
  const PATH = [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(path.delimiter);
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const options = { cwd, shell: true, stdio: 'inherit', env: { ...process.env, ...offline, PATH, ...env } };
  const { status } = spawnSync(command, options);
  if (status !== 0) process.exit(status ?? 1);
}
