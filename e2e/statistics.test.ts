import { today } from '@seller-console/domain';
import { periodStart } from '@seller-console/domain/statistics';
import { test } from 'vitest';
import { DESKTOP, expect, journeys } from './support/browser';

const app = await journeys();

const monthsAgo = (months: number) => ({
  placedAt: `${periodStart('month', today('America/New_York'), -months)}T17:00:00Z`,
});

test('check 9: two months of sales show "Not enough data", and a third brings the forecast', async () => {
  const seller = await app.newSeller();
  const product = await seller.product({ unitPrice: '100' });
  await seller.order([[product, 2]], monthsAgo(2));
  await seller.order([[product, 3]], monthsAgo(1));
  const page = await app.open(seller, '/statistics?period=month');
  await expect(page.getByText('Not enough data')).toBeVisible();

  await seller.order([[product, 1]], monthsAgo(3));
  await expect(page.getByText(/forecast: \$400\.00$/)).toBeVisible();
  await expect(page.getByText(/forecast: \$500\.00$/)).toBeVisible();
  await expect(page.getByText('Not enough data')).toBeHidden();
});

test('the map marks the buyers, and a picked product shows its own trend, also after a reload', async () => {
  const seller = await app.newSeller();
  const [mugs, bowls] = [await seller.product({ name: 'Mugs' }), await seller.product({ name: 'Bowls' })];
  await seller.order([[mugs, 3]], { buyerCountry: 'JP', buyerLat: 35.7, buyerLng: 139.7 });
  await seller.order([[bowls, 4]], { buyerCountry: 'FR' });
  const page = await app.open(seller, '/statistics', { viewport: DESKTOP });
  await expect(page.getByRole('img', { name: /^Map/ }).locator('circle')).toHaveCount(2);
  await expect(page.getByText(/^\$70\.00.*so far$/)).toBeVisible();

  await page.getByRole('button', { name: 'Product trend' }).click();
  await page.getByRole('button', { name: /Mugs/ }).click();
  await expect(page).toHaveURL(new RegExp(mugs.id));
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Mugs' })).toBeVisible();
  await expect(page.getByText(/^\$30\.00.*so far$/)).toBeVisible();
});
