import { test } from 'vitest';
import { expect, journeys } from './support/browser';

const app = await journeys();

test('orders stay readable under "Offline" through two restarts, and writes wait for the network', async () => {
  const seller = await app.newSeller();
  await seller.order([[await seller.product(), 2]], { buyerCompany: 'Quay Stores' });
  const page = await app.open(seller, '/orders', { serviceWorkers: 'allow' });
  const accept = page.getByRole('button', { name: /^Accept/ }).first();
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect(accept).toBeEnabled();
  await expect.poll(stored).toContain('Quay Stores');
  await page.evaluate(() => navigator.serviceWorker.ready);

  await page.context().setOffline(true);
  for (let restart = 0; restart < 2; restart++) {
    await page.reload();
    await expect(page.getByText('Offline', { exact: true })).toBeVisible();
    await expect(page.getByText(/Quay Stores/).first()).toBeVisible();
    await expect(accept).toBeDisabled();
    // Long enough for the cache to be written again, now that its fetches have failed.
    await page.waitForTimeout(1500);
  }

  await seller.order([[await seller.product(), 1]], { buyerCompany: 'Alpen Handel' });
  await page.context().setOffline(false);
  await expect(page.getByText(/Alpen Handel/).first()).toBeVisible();
  await expect(accept).toBeEnabled();
  expect(await page.evaluate(() => document.cookie)).toBe('');
  expect(await stored()).not.toMatch(/refreshToken|accessToken/);
});
