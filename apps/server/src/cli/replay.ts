import { visitDatabase } from '../platform/database/open-database';
import type { Settings } from '../platform/settings';
import { readHistory } from '../replay/history';
import { playHistory } from '../replay/play';
import { startPaymentSandbox } from '../sandbox/payment-service';
import { startServer } from '../server';
import { progressBar } from './progress';

const A_DAY = 86_400;

/** Uses a server of its own whose refunds go to the sandbox. It runs no jobs, so no real refund goes there. */
export async function replay(given: Settings, folder: string): Promise<void> {
  const history = readHistory(folder);
  const began = performance.now();
  const { checks, signIn } = await visitDatabase(given, async (databaseUrl) => {
    const payments = await startPaymentSandbox();
    const settings: Settings = {
      ...given,
      HOST: '127.0.0.1',
      PORT: 0,
      LOG_LEVEL: 'warn',
      ACCESS_TOKEN_SECONDS: A_DAY,
      PAYMENT_SERVICE_URL: payments.url,
      PAYMENT_SERVICE_KEY: payments.key,
    };
    try {
      const server = await startServer({ settings, databaseUrl, withoutJobs: true });
      const target = { url: server.url, marketplaceKey: settings.MARKETPLACE_KEY, progressBar };
      return await playHistory(history, target).finally(() => server.close());
    } finally {
      await payments.close();
    }
  });

  console.log();
  for (const { name, difference } of checks)
    console.log(difference ? `✗ ${name}: ${difference}` : `✓ ${name}`);
  console.log(
    `\nReplayed in ${Math.round((performance.now() - began) / 1000)} s. Run "serve" and sign in with:`,
  );
  console.log(`  E-mail    ${signIn.email}\n  Password  ${signIn.password}`);
  if (checks.some((check) => check.difference)) process.exitCode = 1;
}
