import { featuringApi } from '@seller-console/domain/featuring';
import { orderApi } from '@seller-console/domain/orders';
import type { Product } from '@seller-console/domain/products';
import { expect, test } from 'vitest';
import type { TestSeller } from '../../../test/support/marketplace';
import { testServer } from '../../../test/support/test-server';

const { newSeller, marketplace } = await testServer();

const daysAgo = (days: number): string => new Date(Date.now() - days * 86_400_000).toISOString();

function sell(seller: TestSeller, product: Product, qty: number, days: number) {
  return seller.order([[product, qty]], { placedAt: daysAgo(days) });
}

async function featureSince(seller: TestSeller, { id }: Product, days: number): Promise<void> {
  await seller.api(featuringApi.edit, { body: { action: 'add', productIds: [id] } });
  const params = { sellerId: seller.id, id };
  await marketplace(featuringApi.backdate, { params, body: { featuredAt: daysAgo(days) } });
}

test('sales since featuring stand beside the same length of time before, without cancelled orders', async () => {
  const seller = await newSeller();
  const product = await seller.product({ unitPrice: '2.50' });
  await featureSince(seller, product, 10);
  await sell(seller, product, 64, 20.1);
  await sell(seller, product, 1, 19.9);
  await sell(seller, product, 2, 10.1);
  await sell(seller, product, 4, 9.9);
  await sell(seller, product, 8, 0.1);
  const params = await sell(seller, product, 16, 5);
  await seller.api(orderApi.cancel, { params, body: { reason: 'Ordered twice' } });
  expect((await seller.api(featuringApi.results, {})).items).toEqual([
    {
      productId: product.id,
      days: 10,
      since: { units: 12, sales: '30.00' },
      before: { units: 3, sales: '7.50' },
    },
  ]);
});

test('there is no comparison in the first day, or for a product younger than both periods', async () => {
  const seller = await newSeller();
  const [recent, young] = [await seller.product(), await seller.product()];
  await Promise.all([sell(seller, recent, 1, 40), sell(seller, young, 5, 12), sell(seller, young, 2, 3)]);
  await featureSince(seller, recent, 0.5);
  await featureSince(seller, young, 10);
  expect((await seller.api(featuringApi.results, {})).items).toMatchObject([
    { days: 0, since: { units: 0 }, before: null },
    { days: 10, since: { units: 2 }, before: null },
  ]);
});

test('suggestions are of active products off the shelf that have stock to spare, each with its reason', async () => {
  const seller = await newSeller();
  const busy = await seller.product({ name: 'Busy', stock: 60 });
  const tight = await seller.product({ name: 'Tight', stock: 20 });
  const shown = await seller.product({ name: 'Shown', stock: 60 });
  const slow = await seller.product({ name: 'Slow', stock: 500 });
  await seller.product({ name: 'Low', stock: 2 });
  await seller.draft({ name: 'Draft', stock: 900 });
  await featureSince(seller, shown, 1);
  for (const product of [busy, tight, shown]) {
    await Promise.all([1, 2, 3].map((days) => sell(seller, product, 10, days)));
  }
  await Promise.all([sell(seller, slow, 4, 29), sell(seller, slow, 400, 31)]);
  expect((await seller.api(featuringApi.suggestions, {})).items).toMatchObject([
    { product: { name: 'Busy' }, reason: 'selling_well', units: 30 },
    { product: { name: 'Slow' }, reason: 'slow', units: 4 },
  ]);
});
