#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { OperatorError } from '../platform/operator-error';
import { loadSettings } from '../platform/settings';

// The build puts the web app beside this file.
const webRoot = fileURLToPath(new URL('web', import.meta.url));

// Each command is loaded when it is asked for, so the server carries none of the others.
const program = new Command('seller-console').description('A seller console for a B2B marketplace.');
program
  .command('serve')
  .description('run the API, the socket and the web app')
  .action(async () => (await import('./serve')).serve(loadSettings(), webRoot));
program
  .command('demo')
  .description('run a demo wholesaler and a simulated marketplace, apart from real data')
  .action(async () => (await import('./demo')).demo(webRoot));
program
  .command('replay <folder>')
  .description('play a folder of orders into a new seller, and check its expected.json')
  .action(async (folder: string) => (await import('./replay')).replay(loadSettings(), folder));
program
  .command('audit')
  .description('recompute stock, ledger, payouts and summaries from their sources')
  .action(async () => (await import('./audit')).audit(loadSettings()));
program
  .command('backup <file>')
  .description('write the database and media to one file, also while serving')
  .action(async (file: string) => (await import('../backup/backup')).backUp(loadSettings(), file));
program
  .command('restore <file>')
  .description('load a backup into an empty database')
  .action(async (file: string) => (await import('../backup/restore')).restore(loadSettings(), file));

try {
  await program.parseAsync();
} catch (error) {
  const { code, syscall, message } = error as NodeJS.ErrnoException;
  const unreachable =
    syscall === 'connect' || syscall === 'getaddrinfo' || /^(28...|3D000)$/.test(code ?? '');
  if (unreachable) console.error(`The database could not be opened. Check DATABASE_URL. ${message}`);
  else console.error(error instanceof OperatorError || syscall ? message : error);
  process.exitCode = 1;
}
