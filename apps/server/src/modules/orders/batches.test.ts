import { orderApi, orderBatchApi, type BatchResult } from '@seller-console/domain/orders';
import { expect, test } from 'vitest';
import { refusalOf, testServer } from '../../../test/support/test-server';

const server = await testServer();
const codesOf = ({ results }: BatchResult) => results.map((result) => result.refusal?.code ?? 'ok');
const onDay = (day: number) => ({ placedAt: `2026-03-0${day}T10:00:00Z` });

test('"in stock" deals competing orders out oldest first, and all of them are then accepted', async () => {
  const seller = await server.newSeller();
  const mugs = await seller.product({ stock: 10 });
  const first = await seller.order([[mugs, 6]], onDay(1));
  await seller.order([[mugs, 6]], onDay(2));
  const third = await seller.order([[mugs, 4]], onDay(3));

  const { orders } = await seller.api(orderBatchApi.inStock, {});
  expect(orders.map((order) => order.id)).toEqual([first.id, third.id]);
  expect(codesOf(await seller.api(orderBatchApi.accept, { body: { orders } }))).toEqual(['ok', 'ok']);
  expect(await seller.stockOf(mugs)).toBe(0);
});

test('each order of a batch succeeds or fails alone, and the older one gets the stock', async () => {
  const [seller, other] = [await server.newSeller(), await server.newSeller()];
  const [mugs, bowls] = [await seller.product({ stock: 5 }), await seller.product({ stock: 50 })];
  const newer = await seller.order(
    [
      [bowls, 1],
      [mugs, 3],
    ],
    onDay(2),
  );
  const older = await seller.order([[mugs, 3]], onDay(1));
  const amended = await seller.order([[bowls, 2]]);
  await server.marketplace(orderApi.amend, {
    params: { id: amended.id },
    body: { lines: [{ id: amended.lines[0]!.id, qty: 20 }] },
  });
  const foreign = await other.order([[await other.product(), 1]]);

  const orders = [newer, older, older, amended, foreign].map(({ id, revision }) => ({ id, revision }));
  const result = await seller.api(orderBatchApi.accept, { body: { orders } });
  expect(codesOf(result)).toEqual([
    'insufficient_stock',
    'ok',
    'invalid_status',
    'order_changed',
    'not_found',
  ]);
  expect(result.results[4]?.number).toBeNull();
  expect([await seller.stockOf(mugs), await seller.stockOf(bowls)]).toEqual([2, 50]);
});

test('overlapping batches accept each order once', async () => {
  const seller = await server.newSeller();
  const products = [await seller.product(), await seller.product(), await seller.product()];
  const placed = await Promise.all(
    Array.from({ length: 12 }, (_, n) =>
      seller.order([
        [products[n % 3]!, 1],
        [products[(n + 1) % 3]!, 1],
      ]),
    ),
  );
  const orders = placed.map(({ id, revision }) => ({ id, revision }));
  const batches = [orders.slice(0, 5), orders.slice(5).reverse(), orders.slice(3, 8)];
  const results = await Promise.all(
    batches.map((batch) => seller.api(orderBatchApi.accept, { body: { orders: batch } })),
  );
  expect(results.flatMap(codesOf).filter((code) => code === 'ok')).toHaveLength(12);
  expect(await Promise.all(products.map((product) => seller.stockOf(product)))).toEqual([92, 92, 92]);
});

test('ships by number or ref, and never guesses between the two', async () => {
  const seller = await server.newSeller();
  const mugs = await seller.product();
  const first = await seller.order([[mugs, 1]]);
  const second = await seller.order([[mugs, 1]], { ref: 'PO-7' });
  const waiting = await seller.order([[mugs, 1]], { ref: first.number });
  for (const { id } of [first, second]) await seller.api(orderApi.accept, { params: { id } });

  const names = [first.number, `#${first.number}`, 'PO-7', 'PO-7', waiting.number, '99999999999999999999'];
  const shipments = names.map((order, index) => ({ order, trackingNo: `T${index}`, carrier: 'DHL' }));
  expect(codesOf(await seller.api(orderBatchApi.ship, { body: { shipments } }))).toEqual([
    'ambiguous_order',
    'ok',
    'ok',
    'invalid_status',
    'invalid_status',
    'not_found',
  ]);
  expect(await seller.api(orderApi.get, { params: { id: second.id } })).toMatchObject({
    status: 'shipped',
    trackingNo: 'T2',
    carrier: 'DHL',
  });
});

test('a pick list sums by SKU and leaves out cancelled orders', async () => {
  const [seller, other] = [await server.newSeller(), await server.newSeller()];
  const [mugs, bowls] = [await seller.product({ sku: 'M' }), await seller.product({ sku: 'B' })];
  const first = await seller.order([
    [mugs, 2],
    [bowls, 1],
    [mugs, 3],
  ]);
  const second = await seller.order([[mugs, 4]]);
  const cancelled = await seller.order([[bowls, 9]]);
  await seller.api(orderApi.cancel, { params: { id: cancelled.id }, body: { reason: 'Not wanted' } });

  const body = { orderIds: [first.id, second.id, cancelled.id] };
  expect(await seller.api(orderBatchApi.pickList, { body })).toMatchObject({
    orderNumbers: [first.number, second.number],
    items: [
      { sku: 'B', qty: 1, orders: 1 },
      { sku: 'M', qty: 9, orders: 2 },
    ],
  });
  expect((await refusalOf(other.api(orderBatchApi.pickList, { body }))).status).toBe(404);
});
