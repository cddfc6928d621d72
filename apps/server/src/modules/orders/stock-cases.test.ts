import { orderApi } from '@seller-console/domain/orders';
import { expect, test } from 'vitest';
import { refusalOf, testServer } from '../../../test/support/test-server';

const server = await testServer();
const seller = await server.newSeller();

const accept = (id: string) => seller.api(orderApi.accept, { params: { id } });
const cancel = (id: string) =>
  seller.api(orderApi.cancel, { params: { id }, body: { reason: 'Not wanted' } });
const deltasOf = async (productId: string) => {
  const movements = server.services.db.selectFrom('stock_movements').where('product_id', '=', productId);
  return (await movements.select('delta').orderBy('seq').execute()).map((movement) => movement.delta);
};

test('of two orders accepted at the same moment, only the one that stock covers goes through', async () => {
  const product = await seller.product({ stock: 5 });
  const orders = [await seller.order([[product, 3]]), await seller.order([[product, 3]])];
  await Promise.allSettled(orders.map((order) => accept(order.id)));

  const after = await Promise.all(orders.map(({ id }) => seller.api(orderApi.get, { params: { id } })));
  expect(after.map((order) => order.status).sort()).toEqual(['placed', 'processing']);
  expect(await seller.stockOf(product)).toBe(2);
});

test('cancelling a placed order moves no stock', async () => {
  const product = await seller.product({ stock: 10 });
  await cancel((await seller.order([[product, 4]])).id);
  expect(await deltasOf(product.id)).toEqual([10]);
});

test('cancelling twice restores the stock once', async () => {
  const product = await seller.product({ stock: 10 });
  const order = await seller.order([[product, 4]]);
  await accept(order.id);
  await Promise.allSettled([cancel(order.id), cancel(order.id)]);
  expect(await deltasOf(product.id)).toEqual([10, -4, 4]);
  expect(await seller.stockOf(product)).toBe(10);
});

test("an accept checks each product's total over all lines, and names every short product", async () => {
  const [mugs, bowls, cups] = [
    await seller.product({ name: 'Mugs', stock: 5 }),
    await seller.product({ name: 'Bowls', stock: 0 }),
    await seller.product({ name: 'Cups', stock: 9 }),
  ];
  const order = await seller.order([
    [mugs, 3],
    [cups, 1],
    [mugs, 3],
    [bowls, 1],
  ]);

  const refusal = await refusalOf(accept(order.id));
  expect(refusal.code).toBe('insufficient_stock');
  expect(refusal.message).toContain('Mugs (6 needed, 5 available)');
  expect(refusal.message).toContain('Bowls (1 needed, 0 available)');
  expect(await seller.stockOf(cups)).toBe(9);
});
