import type { Page } from '@playwright/test';
import { paymentApi } from '@seller-console/domain/payments';
import { refundSettingsApi, returnApi } from '@seller-console/domain/returns';
import sharp from 'sharp';
import { afterAll, beforeEach, test } from 'vitest';
import { SANDBOX_FAILURE, startPaymentSandbox } from '../apps/server/src/sandbox/payment-service';
import type { TestSeller } from '../apps/server/test/support/marketplace';
import { returnFixtures } from '../apps/server/test/support/returns';
import { DESKTOP, expect, journeys } from './support/browser';

const sandbox = await startPaymentSandbox();
afterAll(() => sandbox.close());
const app = await journeys({ PAYMENT_SERVICE_URL: sandbox.url, PAYMENT_SERVICE_KEY: sandbox.key });
const returns = returnFixtures(app);

let seller: TestSeller;
let paidBefore: number;
beforeEach(async () => {
  sandbox.behave('succeed');
  paidBefore = sandbox.payments().length;
  seller = await app.newSeller();
});

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
const stored = (params: { id: string }) => seller.api(returnApi.get, { params });
const paid = () =>
  sandbox
    .payments()
    .slice(paidBefore)
    .map((payment) => payment.amount);

async function refund(page: Page, amount: string): Promise<void> {
  await press(page, 'Refund');
  await page.getByLabel('Amount (USD)').fill(amount);
  await press(page, 'Review refund');
  await press(page, `Refund $${amount}`);
}

test('a new request arrives live; approving leads to the next, which remembers the instructions', async () => {
  const first = await returns.requested(seller);
  const page = await app.open(seller, '/returns');
  await expect(page.getByRole('tab', { name: 'Requested (1)' })).toBeVisible();
  const second = await returns.requested(seller);
  await expect(page.getByRole('tab', { name: 'Requested (2)' })).toBeVisible();

  await press(page, new RegExp(`^${first.number}`));
  await press(page, 'Approve');
  await page.getByLabel('Return instructions (optional)').fill('Send to dock 4');
  await press(page, 'Approve return');
  await press(page, 'Next waiting return');
  await expect(page.getByRole('heading', { name: `Return ${second.number}` })).toBeVisible();
  await press(page, 'Approve');
  await expect(page.getByLabel('Return instructions (optional)')).toHaveValue('Send to dock 4');
  expect(await stored(first)).toMatchObject({ status: 'approved', instructions: 'Send to dock 4' });
});

test('ending a return gives the buyer a reason', async () => {
  const request = await returns.requested(seller);
  const page = await app.open(seller, `/returns/${request.id}`, { viewport: DESKTOP });
  await press(page, 'End return');
  await page.getByRole('radio', { name: 'Used or opened' }).click();
  await press(page, 'End this return');
  await expect(page.getByText('Nothing left to do')).toBeVisible();
  expect(await stored(request)).toMatchObject({
    status: 'ended',
    endReason: 'The goods have been used or opened.',
  });
});

test('receiving puts the goods back into stock, with a photo of their condition', async () => {
  const product = await seller.product();
  const request = await returns.request(await seller.deliveredOrder([[product, 6]]), { qty: 2 });
  await seller.api(returnApi.approve, { params: request });
  const page = await app.open(seller, `/returns/${request.id}`);
  await press(page, 'Mark received');
  const buffer = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, /photos$/)]);
  await chooser.setFiles({ name: 'box.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: /^Remove/ })).toBeVisible();
  await press(page, 'Confirm receipt');
  await expect(page.getByText('2 units went back into stock.')).toBeVisible();
  expect(await seller.stockOf(product)).toBe(96);
  expect((await stored(request)).conditionPhotoIds).toHaveLength(1);
});

test('check 6: with a 10% fee, a refund of 95 on a 100.00 line is capped at 90.00', async () => {
  const request = await returns.received(seller);
  const page = await app.open(seller, '/settings/refunds');
  await page.getByRole('switch', { name: 'Restocking fee' }).click();
  await page.getByLabel('Restocking fee (%)').fill('10');
  await press(page, 'Save');
  await expect.poll(async () => (await seller.api(refundSettingsApi.get, {})).restockingFeePct).toBe('10');

  await page.goto(`/returns/${request.id}`);
  await press(page, 'Refund');
  await page.getByLabel('Amount (USD)').fill('95');
  await press(page, 'Review refund');
  await expect(page.getByLabel('Amount (USD)')).toHaveValue('90.00');
  await expect(page.getByText('The most you can refund is $90.00')).toBeVisible();
  expect(paid()).toEqual([]);
  await press(page, 'Review refund');
  await press(page, 'Refund $90.00');
  await expect(page.getByText('Refund paid')).toBeVisible();
  expect(paid()).toEqual(['90.00']);
});

test('check 7: a failed refund leaves the return received, and offers a retry', async () => {
  const request = await returns.received(seller);
  const page = await app.open(seller, `/returns/${request.id}`);
  sandbox.behave('fail');
  await refund(page, '30.00');
  await expect(page.getByRole('dialog')).toContainText(SANDBOX_FAILURE);
  expect(await stored(request)).toMatchObject({ status: 'received', refunds: [{ status: 'failed' }] });
  sandbox.behave('succeed');
  await press(page, 'Try again');
  await expect(page.getByText('Refund paid')).toBeVisible();
  expect([paid(), (await seller.api(paymentApi.summary, {})).earnings]).toEqual([['30.00'], '60.00']);
});

test('a refund whose answer is lost is paid once when it is sent again', async () => {
  const request = await returns.received(seller);
  const page = await app.open(seller, `/returns/${request.id}`);
  await page.route('**/api/refunds', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await refund(page, '30.00');
  await expect(page.getByText('No answer came')).toBeVisible();
  await press(page, 'Try again');
  await expect(page.getByText('Refund paid')).toBeVisible();
  expect([paid(), (await stored(request)).refunds.length]).toEqual([['30.00'], 1]);
});
