import { readFile } from 'node:fs/promises';
import { test } from 'vitest';
import { earningSeller } from '../apps/server/test/support/payouts';
import { DESKTOP, expect, journeys } from './support/browser';

const app = await journeys();

test('check 10: 300 delivered and 200 paid show a balance of 100 and earnings of 300', async () => {
  const seller = await earningSeller(app);
  const paidFor = await seller.earn('200');
  await seller.earn('100');
  await seller.pay(await seller.schedule('2027-01-01', [paidFor]));

  const page = await app.open(seller, '/payments');
  await expect(page.getByText('$100.00Balance', { exact: true })).toBeVisible();
  await expect(page.getByText('$300.00Earnings to date', { exact: true })).toBeVisible();
  await expect(page.getByText('Estimate', { exact: true }).filter({ visible: true })).toBeVisible();

  await page.getByRole('button', { name: /1 Jan 2027/ }).click();
  await page.getByRole('button', { name: `#${paidFor.number}` }).click();
  await expect(page).toHaveURL(new RegExp(paidFor.id));
});

test('a payout appears when it is scheduled and gives its reason when it fails, with no refresh', async () => {
  const seller = await earningSeller(app);
  await seller.earn('90');
  const page = await app.open(seller, '/payments', { viewport: DESKTOP });
  await expect(page.getByText('No payouts yet')).toBeVisible();

  const payout = await seller.schedule('2027-02-05');
  await page.getByRole('button', { name: /Next payout.*\$90\.00.*5 February 2027/ }).click();
  await expect(page.getByText('Orders in this payout')).toBeVisible();
  await seller.fail(payout, 'The account is closed.');
  await expect(page.getByRole('alert').filter({ hasText: 'This payout failed' })).toContainText('is closed');
});

test('a statement for chosen days is saved as CSV and printed', async () => {
  const seller = await earningSeller(app);
  const placedAt = '2026-03-01T12:00:00Z';
  await seller.earn('40', { placedAt, deliveredAt: '2026-03-10T12:00:00Z' });
  await seller.earn('25', { placedAt, deliveredAt: '2026-04-10T12:00:00Z', buyerCompany: '<b>x</b>' });
  const page = await app.open(seller, '/payments/statement', { viewport: DESKTOP });

  await page.getByLabel('Last day').fill('2026-04-30');
  await expect(page.getByText('The last day cannot be before the first.')).toBeVisible();
  await page.getByLabel('First day').fill('2026-04-01');
  await expect(page.getByText('Opening balance$40.00', { exact: true })).toBeVisible();
  await expect(page.getByText('Closing balance$65.00', { exact: true })).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Closing balance,,,,,,,65.00,USD');

  await page.getByRole('button', { name: 'Print' }).click();
  await expect(page.frameLocator('#print-frame').locator('tbody')).toContainText(
    /\$40\.00.*<b>x<\/b>.*\$65\.00/s,
  );
});
