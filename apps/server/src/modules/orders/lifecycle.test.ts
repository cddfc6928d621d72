import { orderApi, type OrderDetail } from '@seller-console/domain/orders';
import { payoutApi } from '@seller-console/domain/payments';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { refusalOf, testServer } from '../../../test/support/test-server';

const server = await testServer();
const seller = await server.newSeller();
const mugs = await seller.product({ name: 'Mugs', stock: 10_000, moq: 2 });
const bowls = await seller.product({ name: 'Bowls', stock: 10_000, unitPrice: '0.05' });

function amend(order: OrderDetail, quantities: number[]): Promise<OrderDetail> {
  const lines = quantities.map((qty, index) => ({ id: order.lines[index]!.id, qty }));
  return server.marketplace(orderApi.amend, { params: { id: order.id }, body: { lines } });
}

test('the same ref gives the same order, also at the same moment', async () => {
  const twins = await Promise.all([1, 2, 3].map(() => seller.order([[mugs, 2]], { ref: 'twin' })));
  expect(new Set(twins.map((order) => order.id)).size).toBe(1);
});

test('an amendment changes totals, fee and timeline, and an accept of the old quantities is refused', async () => {
  const order = await seller.order([
    [mugs, 10],
    [bowls, 1],
  ]);
  const amended = await amend(order, [0, 5]);
  expect(amended).toMatchObject({
    subtotal: '0.25',
    feeAmount: '0.03',
    revision: 2,
    lineCount: 1,
    firstItemName: 'Bowls',
  });
  expect(amended.timeline[1]).toMatchObject({ event: 'amended', note: 'Mugs: 10 → 0\nBowls: 1 → 5' });

  const params = { id: order.id };
  expect(await seller.api(orderApi.get, { params })).toMatchObject(amended);
  expect((await refusalOf(seller.api(orderApi.accept, { params, body: { revision: 1 } }))).code).toBe(
    'order_changed',
  );
  await seller.api(orderApi.accept, { params, body: { revision: 2 } });
  expect((await refusalOf(amend(amended, [6]))).code).toBe('invalid_status');
});

test('a fee that the marketplace named keeps its share through amendments, without drift', async () => {
  const order = await seller.order([[bowls, 1000]], { feeAmount: '3.33' });
  expect((await amend(order, [1])).feeAmount).toBe('0.00');
  expect((await amend(order, [1000])).feeAmount).toBe('3.33');
});

test('an amendment cannot empty an order or go under the minimum, and a repeat changes nothing', async () => {
  const order = await seller.order([[mugs, 4]]);
  expect((await refusalOf(amend(order, [0]))).message).toContain('An order needs a line');
  expect((await refusalOf(amend(order, [1]))).message).toBe('The minimum order of Mugs is 2.');
  expect((await amend(order, [4])).revision).toBe(1);
});

test('an accept that races an amendment takes exactly the quantities that the order ends with', async () => {
  const cups = await seller.product({ stock: 1000 });
  let accepted = 0;
  for (let round = 0; round < 10; round++) {
    const order = await seller.order([[cups, 1]]);
    const params = { id: order.id };
    await Promise.allSettled([amend(order, [7]), seller.api(orderApi.accept, { params })]);
    accepted += (await seller.api(orderApi.get, { params })).units;
  }
  expect(await seller.stockOf(cups)).toBe(1000 - accepted);
});

test('tracking can be corrected once an order has shipped, and the search follows', async () => {
  const params = { id: (await seller.order([[mugs, 2]])).id };
  const body = { trackingNo: 'RIGHT-1' };
  await seller.api(orderApi.accept, { params });
  expect((await refusalOf(seller.api(orderApi.correctTracking, { params, body }))).code).toBe(
    'invalid_status',
  );
  await seller.api(orderApi.ship, { params, body: { trackingNo: 'WRONG-1', carrier: 'UPS' } });

  const corrected = await seller.api(orderApi.correctTracking, { params, body });
  expect(corrected).toMatchObject({ status: 'shipped', trackingNo: 'RIGHT-1', carrier: 'UPS' });
  expect(corrected.timeline.map((entry) => entry.event)).toEqual([
    'placed',
    'accepted',
    'shipped',
    'tracking_corrected',
  ]);
  const found = async (q: string) => (await seller.api(orderApi.list, { query: { q } })).items.length;
  expect([await found('RIGHT-1'), await found('WRONG-1')]).toEqual([1, 0]);
});

test('the detail names the payout that carries the order', async () => {
  const { id } = await seller.deliveredOrder([[mugs, 2]]);
  expect((await seller.api(orderApi.get, { params: { id } })).payout).toBeNull();
  const payout = await server.marketplace(payoutApi.schedule, {
    body: { sellerId: seller.id, scheduledFor: '2030-01-04' },
  });
  expect((await seller.api(orderApi.get, { params: { id } })).payout).toEqual({
    id: payout.id,
    status: 'scheduled',
    scheduledFor: '2030-01-04',
  });
});

test('the audit finds a subtotal that its lines do not give', async () => {
  const order = await seller.order([[mugs, 2]]);
  const shift = (by: number) =>
    sql`update orders set subtotal = subtotal + ${by} where id = ${order.id}`.execute(server.services.db);
  await shift(1);
  const differences = (await server.audit()).join('\n');
  await shift(-1);
  expect(differences).toContain(`Order #${order.number} keeps 2001 minor units`);
  expect(differences).toContain('keeps the total sales');
});
