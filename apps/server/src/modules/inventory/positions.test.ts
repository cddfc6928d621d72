import { inventoryApi } from '@seller-console/domain/inventory';
import { orderApi } from '@seller-console/domain/orders';
import { expect, test } from 'vitest';
import { refusalOf, testServer } from '../../../test/support/test-server';
import { countLowStock } from './positions';

const server = await testServer();

test('out of stock comes first, then low, and the counts agree with the filter', async () => {
  const seller = await server.newSeller();
  await seller.draft({ name: 'Draft', stock: 0 });
  await seller.product({ name: 'Few but enough', stock: 7 });
  await seller.product({ name: 'Many but 100% low', stock: 50, lowStockThreshold: 50 });
  await seller.product({ name: 'Gone', stock: 0 });

  const names: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await seller.api(inventoryApi.list, { query: { limit: 1, cursor } });
    names.push(...page.items.map((item) => item.name));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(names).toEqual(['Gone', 'Many but 100% low', 'Few but enough', 'Draft']);

  expect((await seller.api(inventoryApi.list, { query: { low: true } })).items).toHaveLength(2);
  expect(await seller.api(inventoryApi.counts, {})).toEqual({ products: 4, low: 2, out: 1, units: 57 });
  const context = { id: seller.id, status: 'active', currency: 'USD', timeZone: 'UTC' } as const;
  expect(await countLowStock({ db: server.services.db, seller: context })).toBe(2);
  expect((await seller.api(inventoryApi.list, { query: { q: '%' } })).items).toMatchObject([{ stock: 50 }]);
  expect((await refusalOf(seller.api(inventoryApi.list, { query: { cursor: 'x' } }))).status).toBe(400);
});

test('a row shows the demand of placed orders and the outlook at the recent sales rate', async () => {
  const seller = await server.newSeller();
  const product = await seller.product({ stock: 200 });
  await seller.deliveredOrder([[product, 70]], {
    placedAt: new Date(Date.now() - 40 * 86_400_000).toISOString(),
  });
  await seller.deliveredOrder([[product, 80]]);
  await seller.order([
    [product, 4],
    [product, 6],
  ]);
  const { id } = await seller.order([[product, 30]]);
  await seller.api(orderApi.cancel, { params: { id }, body: { reason: 'Ordered twice' } });

  expect((await seller.api(inventoryApi.list, {})).items).toMatchObject([
    { stock: 50, demand: 10, toShip: 0, recentlySold: 90, daysLeft: 13, suggestedReorder: 56 },
  ]);
});
