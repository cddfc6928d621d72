import { Refusal, sum, toMinor } from '@seller-console/domain';
import { movementApi } from '@seller-console/domain/inventory';
import { orderApi } from '@seller-console/domain/orders';
import { payoutApi } from '@seller-console/domain/payments';
import { statisticsApi } from '@seller-console/domain/statistics';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { earningSeller } from '../../../test/support/payouts';
import { refundingServer } from '../../../test/support/refunding-server';

const server = await refundingServer();
const cents = (amount: string) => toMinor(amount, 'USD');

const ORDERS = 12;
const PRODUCTS = 3;
const ACTIONS = [
  'accept',
  'cancel',
  'adjust',
  'deliver',
  'deliver',
  'schedule',
  'pay',
  'fail',
  'refund',
] as const;

const orderLines = fc.array(fc.tuple(fc.nat(PRODUCTS - 1), fc.integer({ min: 1, max: 6 })), {
  minLength: 1,
  maxLength: 4,
});
const step = fc.record({ action: fc.constantFrom(...ACTIONS), target: fc.nat(ORDERS - 1), size: fc.nat(20) });
const exactly = <Item>(count: number, item: fc.Arbitrary<Item>) =>
  fc.array(item, { minLength: count, maxLength: count });

/** Losing a race is refused with a 4xx. A deadlock or a broken constraint would be a 500. */
function allowRefusal(error: unknown): void {
  if (!(error instanceof Refusal) || error.status >= 500) throw error;
}

test('stock and the balance stay exact under concurrent orders, adjustments and payouts', async () => {
  const happened = new Set<string>();
  const scenario = fc.asyncProperty(
    exactly(ORDERS, orderLines),
    exactly(8, exactly(12, step)),
    async (lines, clients) => {
      const seller = await earningSeller(server);
      const products = await Promise.all(
        Array.from({ length: PRODUCTS }, () => seller.product({ stock: 20, unitPrice: '3.33' })),
      );
      const orders = await Promise.all(
        lines.map((some) => seller.order(some.map(([product, qty]) => [products[product]!, qty]))),
      );
      // Nearly all fee, so that refunds on it are large beside what the seller earns.
      const refundable = await seller.earn('1000', { feeAmount: '990' });
      const payouts: { id: string }[] = [await seller.schedule()];

      async function act({ action, target, size }: (typeof clients)[0][0]): Promise<unknown> {
        const params = { id: orders[target]!.id };
        const payout = payouts.at(-1 - (target % Math.min(payouts.length, 2)))!;
        switch (action) {
          case 'accept':
            return seller.api(orderApi.accept, { params });
          case 'cancel':
            return seller.api(orderApi.cancel, { params, body: { reason: 'Not wanted' } });
          case 'adjust': {
            const body = { delta: size - 12 || 1, reason: 'correction' } as const;
            return seller.api(movementApi.create, { params: { id: products[target % PRODUCTS]!.id }, body });
          }
          case 'deliver':
            await seller.api(orderApi.accept, { params }).catch(allowRefusal);
            await seller.api(orderApi.ship, { params, body: { trackingNo: 'T1' } });
            return server.marketplace(orderApi.deliver, { params });
          case 'schedule': {
            const chosen = size % 2 === 0 ? undefined : orders.filter((_, index) => index % 2 === target % 2);
            return payouts.push(await seller.schedule(`2027-02-1${size % 10}`, chosen));
          }
          case 'pay':
            return seller.pay(payout);
          case 'fail':
            return seller.fail(payout);
          case 'refund':
            return seller.refund(refundable, String(1 + (size % 8)));
        }
      }

      await Promise.all(
        clients.map(async (steps) => {
          for (const each of steps) await act(each).then(() => happened.add(each.action), allowRefusal);
        }),
      );

      const { rows: stock } = await sql<{ stock: number; moved: number; lowest: number }>`
      select stock, sum(delta) as moved, min(stock_after) as lowest
      from products join stock_movements on product_id = products.id
      where products.seller_id = ${seller.id} group by products.id, stock`.execute(server.services.db);
      expect(stock.filter((row) => row.stock !== row.moved || row.lowest < 0)).toEqual([]);

      const after = await Promise.all(
        [...orders, refundable].map(({ id }) => seller.api(orderApi.get, { params: { id } })),
      );
      const { items } = await seller.api(payoutApi.list, {});
      const earnings = sum(after.filter((o) => o.status === 'delivered').map((o) => cents(o.payoutAmount)));
      const sales = sum(after.filter((o) => o.status !== 'cancelled').map((o) => cents(o.subtotal)));
      const paid = sum(items.filter((p) => p.status === 'paid').map((p) => cents(p.amount)));
      const summary = await seller.payments();
      expect([summary.earnings, summary.balance, summary.lifetimeSales].map(cents)).toEqual([
        earnings,
        earnings - paid,
        sales,
      ]);
      const { series } = await seller.api(statisticsApi.get, {});
      expect(sum(series.map((point) => cents(point.sales)))).toBe(sales);

      for (const payout of items) happened.add(payout.status);
      for (const payout of items.filter((p) => p.status === 'scheduled')) {
        await seller.pay(payout);
        expect(cents((await seller.payments()).balance)).toBeGreaterThanOrEqual(0);
      }
    },
  );

  await fc.assert(scenario, { seed: 2027, numRuns: 12, endOnFailure: true });
  expect([...happened]).toEqual(expect.arrayContaining([...ACTIONS, 'withdrawn']));
  expect(await server.audit()).toEqual([]);
});

test('refunds that race a payment either lower the payout or wait for the next', async () => {
  const seller = await earningSeller(server);
  const orders = await Promise.all(Array.from({ length: 10 }, () => seller.earn('10')));
  const payout = await seller.schedule();
  const refunds = orders.map((order) => seller.refund(order, '1'));
  await Promise.all([...refunds, Promise.race(refunds).then(() => seller.pay(payout))]);

  const { amount, lines } = await seller.payout(payout);
  expect(sum(lines.map((line) => cents(line.net)))).toBe(cents(amount));
  expect(await seller.payments()).toMatchObject({ earnings: '90.00', paidOut: amount });
});
