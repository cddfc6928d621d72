import { inventoryApi, movementApi } from '@seller-console/domain/inventory';
import { orderApi } from '@seller-console/domain/orders';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { refusalOf, testServer } from '../../../test/support/test-server';

const server = await testServer();
const seller = await server.newSeller();

async function stocked(stock: number, make: 'product' | 'draft' = 'product') {
  const product = await seller[make]({ stock, lowStockThreshold: 5 });
  const params = { id: product.id };
  return {
    params,
    stock: () => seller.stockOf(product),
    position: () => seller.api(inventoryApi.get, { params }),
    move: (delta: number) =>
      seller.api(movementApi.create, { params, body: { delta, reason: 'correction' } }),
    count: (counted: number, basis?: { onShelf: number; revision: number }) =>
      seller.api(movementApi.count, { params, body: { counted, basis } }),
    async accept(qty: number) {
      const { id } = await seller.order([[product, qty]]);
      return seller.api(orderApi.accept, { params: { id } });
    },
    async alerts() {
      const { rows } = await sql<{ text: string }>`
        select title || ': ' || substring(body from 'has (\\d+) left') as text
        from notifications where record_id = ${product.id} order by at, id`.execute(server.services.db);
      return rows.map((row) => row.text);
    },
  };
}

const ship = ({ id }: { id: string }) =>
  seller.api(orderApi.ship, { params: { id }, body: { trackingNo: 'T-1' } });

describe('movements', () => {
  test('the history says who, why and for which order, with a running total', async () => {
    const item = await stocked(10);
    const body = { delta: 15, reason: 'restock', note: 'Pallet 7' } as const;
    const created = await seller.api(movementApi.create, { params: item.params, body });
    expect(created).toMatchObject({ ...body, stockAfter: 25, actor: seller.email, orderId: null });
    const order = await item.accept(4);

    const first = await seller.api(movementApi.list, { params: item.params, query: { limit: 2 } });
    expect(first.items).toMatchObject([
      { delta: -4, stockAfter: 21, reason: 'order', orderId: order.id, orderNumber: order.number },
      created,
    ]);
    const rest = await seller.api(movementApi.list, {
      params: item.params,
      query: { cursor: first.nextCursor! },
    });
    expect(rest).toMatchObject({ items: [{ delta: 10, note: 'Opening stock' }], nextCursor: null });
  });

  test('of many removals at once, only those that stock covers succeed', async () => {
    const item = await stocked(10);
    const outcomes = await Promise.allSettled(Array.from({ length: 8 }, () => item.move(-3)));
    expect(outcomes.filter((outcome) => outcome.status === 'fulfilled')).toHaveLength(3);
    expect(await item.stock()).toBe(1);
    expect((await refusalOf(item.move(-2))).code).toBe('insufficient_stock');
  });

  test.each([0, 1.5, 1e9, 1e30])('a change of %d is refused', async (delta) => {
    const item = await stocked(10);
    expect((await refusalOf(item.move(delta))).fields).toHaveProperty('delta');
  });

  test('a request sent twice under one key moves stock once', async () => {
    const item = await stocked(10);
    const request = {
      params: item.params,
      body: { delta: 5, reason: 'restock' },
      idempotencyKey: 'k',
    } as const;
    expect(await seller.api(movementApi.create, request)).toEqual(
      await seller.api(movementApi.create, request),
    );
    expect(await item.stock()).toBe(15);
  });

  test("another seller's product is not found", async () => {
    const { params } = await stocked(10);
    const { api } = await server.newSeller();
    const refusals = await Promise.all([
      refusalOf(api(movementApi.list, { params })),
      refusalOf(api(inventoryApi.get, { params })),
      refusalOf(api(movementApi.create, { params, body: { delta: 1, reason: 'restock' } })),
      refusalOf(api(movementApi.count, { params, body: { counted: 1 } })),
    ]);
    expect(refusals.map((refusal) => refusal.status)).toEqual([404, 404, 404, 404]);
  });
});

describe('a shelf count', () => {
  test('is lowered by the goods that are accepted and not shipped', async () => {
    const item = await stocked(20);
    await item.accept(6);
    await ship(await item.accept(2));
    expect(await item.position()).toMatchObject({ stock: 12, toShip: 6, onShelf: 18 });
    expect(await item.count(17)).toMatchObject({ delta: -1, stockAfter: 11, note: 'Counted 17' });
    expect((await refusalOf(item.count(5))).fields?.counted).toContain('need 6');
  });

  test('never undoes a sale made while counting', async () => {
    const item = await stocked(20);
    const basis = await item.position();
    await ship(await item.accept(3));
    await item.accept(4);
    expect((await item.count(22, basis)).stockAfter).toBe(15);
  });

  test('is applied once when two devices save it', async () => {
    const item = await stocked(20);
    const basis = await item.position();
    await item.count(25, basis);
    expect((await refusalOf(item.count(25, basis))).code).toBe('stock_adjusted');
    expect(await item.stock()).toBe(25);
  });
});

describe('the low-stock alert', () => {
  test('check 3: accepting 6 of 10 with a threshold of 5 leaves 4, flagged low, and pushes an alert', async () => {
    const item = await stocked(10);
    const socket = await seller.connect();
    const pushed = new Promise((resolve) =>
      socket.on(
        'notification:new',
        (alert: { kind: string }) => alert.kind === 'low_stock' && resolve(alert),
      ),
    );
    await item.accept(6);
    expect(await pushed).toMatchObject({ title: 'Low stock', recordId: item.params.id });
    expect(await item.position()).toMatchObject({ stock: 4, lowStock: true });
    socket.close();
  });

  test('fires on crossing the threshold, again at 0, and re-arms only above the threshold', async () => {
    const item = await stocked(10);
    for (const delta of [-4, -1, -2, -3, 5, -1, 2, -2]) await item.move(delta);
    expect(await item.alerts()).toEqual(['Low stock: 5', 'Out of stock: 0', 'Low stock: 4']);
  });

  test('a draft raises none', async () => {
    const item = await stocked(10, 'draft');
    await item.move(-10);
    expect(await item.alerts()).toEqual([]);
  });
});

test('the audit finds stock that no movement explains', async () => {
  const { params } = await stocked(10);
  const setStock = (stock: number) =>
    server.services.db.updateTable('products').set({ stock }).where('id', '=', params.id).execute();
  await setStock(11);
  expect(await server.audit()).toEqual([
    `Product ${params.id} has stock 11, but its movements add up to 10.`,
  ]);
  await setStock(10);
});
