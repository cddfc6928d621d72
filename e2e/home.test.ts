import { orderApi } from '@seller-console/domain/orders';
import { test } from 'vitest';
import { expect, journeys } from './support/browser';

const app = await journeys();

test('a phone shows sales and all four tiles unscrolled, follows a new order, and accepts it in two taps', async () => {
  const seller = await app.newSeller();
  const product = await seller.product();
  const page = await app.open(seller, '/');
  for (const text of ["Today's sales", 'Orders waiting', 'Returns waiting', 'Low stock', 'Unread inbox']) {
    await expect(page.getByText(text)).toBeInViewport({ ratio: 1 });
  }

  const params = await seller.order([[product, 3]]);
  await expect(page.getByRole('button', { name: /Today's sales.*\$30\.00/ })).toBeVisible();
  await expect(page.getByRole('button', { name: '1 Orders waiting' })).toBeVisible();
  await page.getByRole('button', { name: /Harbour Stores/ }).click();
  await page.getByRole('button', { name: /^Accept/ }).click();
  await expect.poll(async () => (await seller.api(orderApi.get, { params })).status).toBe('processing');
});

test('Home paints from the cache before the network answers', async () => {
  const seller = await app.newSeller();
  await seller.order([[await seller.product(), 7]]);
  const page = await app.open(seller, '/');
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('"todaySales":"70.00"')),
  );
  await page.route('**/api/home', () => undefined);
  await page.reload();
  await expect(page.getByRole('button', { name: /Today's sales.*\$70\.00/ })).toBeVisible();
});
