import { today } from '@seller-console/domain';
import { orderApi } from '@seller-console/domain/orders';
import { nextPayoutDay, paymentApi, payoutApi } from '@seller-console/domain/payments';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { earningSeller } from '../../../test/support/payouts';
import { refundingServer } from '../../../test/support/refunding-server';
import { refusalOf } from '../../../test/support/test-server';
import { payoutCarrying } from '.';

const server = await refundingServer();
const { db } = server.services;

describe('the balance', () => {
  test('check 10: 300 delivered and 200 paid leave a balance of 100', async () => {
    const seller = await earningSeller(server);
    const first = await seller.earn('200');
    await seller.earn('100');
    await seller.pay(await seller.schedule('2027-01-01', [first]));
    expect(await seller.payments()).toMatchObject({
      balance: '100.00',
      earnings: '300.00',
      paidOut: '200.00',
    });
  });

  test('a refund lowers what the order pays, and leaves lifetime sales and the fee', async () => {
    const seller = await earningSeller(server);
    const order = await seller.earn('100', { feeAmount: '10' });
    await seller.refund(order, '30');
    expect((await seller.api(orderApi.get, { params: { id: order.id } })).payoutAmount).toBe('60.00');
    expect(await seller.payments()).toMatchObject({
      lifetimeSales: '100.00',
      fees: '10.00',
      earnings: '60.00',
    });
  });

  test('the bridge leads from lifetime sales to the balance', async () => {
    const seller = await earningSeller(server, { currency: 'KWD' });
    const product = await seller.product();
    await seller.order([[product, 1, '7.001']]);
    const { id } = await seller.order([[product, 5]]);
    await seller.api(orderApi.cancel, { params: { id }, body: { reason: 'Not wanted' } });
    const order = await seller.earn('100.005', { feeAmount: '10.001' });
    await seller.pay(await seller.schedule());
    await seller.refund(order, '0.002');
    expect(await seller.payments()).toEqual({
      lifetimeSales: '107.006',
      undelivered: '7.001',
      fees: '10.001',
      refunds: '0.002',
      earnings: '90.002',
      paidOut: '90.004',
      balance: '-0.002',
      nextPayout: null,
    });
  });

  test('the next payout is an estimate until one is scheduled, then the earliest', async () => {
    const seller = await earningSeller(server);
    expect((await seller.payments()).nextPayout).toBeNull();
    const [first, second] = [await seller.earn('40'), await seller.earn('50')];
    const date = nextPayoutDay(today('America/New_York'));
    expect((await seller.payments()).nextPayout).toMatchObject({ date, amount: '90.00', estimated: true });

    await seller.schedule('2027-03-12', [first]);
    const { id } = await seller.schedule('2027-03-05', [second]);
    const scheduled = { date: '2027-03-05', amount: '50.00', estimated: false, payoutId: id };
    expect((await seller.payments()).nextPayout).toEqual(scheduled);
  });

  test('orders shipped long ago are listed oldest first, with the money that they hold up', async () => {
    const seller = await earningSeller(server);
    const product = await seller.product();
    for (const days of [15, 13, 40]) {
      const params = { id: (await seller.order([[product, days]])).id };
      await seller.api(orderApi.accept, { params });
      await seller.api(orderApi.ship, { params, body: { trackingNo: `T${days}` } });
      await sql`update orders set shipped_at = shipped_at - make_interval(days => ${days})
                where id = ${params.id}`.execute(db);
    }
    const first = await seller.api(paymentApi.overdue, { query: { limit: 1 } });
    const rest = await seller.api(paymentApi.overdue, { query: { cursor: first.nextCursor! } });
    expect(first).toMatchObject({ count: 2, heldUp: '495.00' });
    expect([...first.items, ...rest.items]).toMatchObject([
      { daysSinceShipped: 40, payoutAmount: '360.00' },
      { daysSinceShipped: 15, payoutAmount: '135.00' },
    ]);
  });
});

describe('gathering', () => {
  test('a payout takes only what no other live payout holds', async () => {
    const seller = await earningSeller(server);
    const first = await seller.earn('100', { feeAmount: '10' });
    const undelivered = await seller.order([[await seller.product(), 1]]);
    expect(await seller.schedule()).toMatchObject({ amount: '90.00', orderIds: [first.id] });
    expect((await refusalOf(seller.schedule())).code).toBe('nothing_to_pay');

    const second = await seller.earn('5');
    const next = await seller.schedule('2027-02-12', [first, second, second, undelivered]);
    expect(next).toMatchObject({ amount: '5.00', orderIds: [second.id], orderCount: 1 });
  });

  test('of payouts scheduled at the same moment, one gets the money', async () => {
    const seller = await earningSeller(server);
    await seller.earn('100');
    const outcomes = await Promise.allSettled([seller.schedule(), seller.schedule(), seller.schedule()]);
    expect(outcomes.filter((outcome) => outcome.status === 'fulfilled')).toHaveLength(1);
  });

  test('a payout of chosen orders still carries every debt, and is refused if they cover too little', async () => {
    const seller = await earningSeller(server);
    const [small, large, refunded] = [
      await seller.earn('20'),
      await seller.earn('50'),
      await seller.earn('90'),
    ];
    await seller.refund(refunded, '30');
    expect((await refusalOf(seller.schedule('2027-02-05', [small]))).code).toBe('nothing_to_pay');

    const payout = await seller.payout(await seller.schedule('2027-02-05', [large]));
    expect(payout).toMatchObject({ amount: '20.00', refunds: '30.00', orderIds: [large.id] });
    expect(payout.lines).toMatchObject([
      { orderId: large.id, orderNumber: large.number, subtotal: '50.00', refunds: '0.00', net: '50.00' },
      { orderId: refunded.id, subtotal: '0.00', refunds: '30.00', net: '-30.00' },
    ]);
  });

  test('an order names the payout that carries it for as long as that payout lives', async () => {
    const seller = await earningSeller(server);
    const order = await seller.earn('10');
    const carrier = async () =>
      (await db.selectNoFrom(payoutCarrying(sql.val(order.id)).as('payout')).executeTakeFirstOrThrow())
        .payout;
    const payout = await seller.schedule('2027-02-05');
    await seller.refund(order, '1');
    expect(await carrier()).toEqual({ id: payout.id, status: 'scheduled', scheduledFor: '2027-02-05' });
    await seller.fail(payout);
    expect(await carrier()).toBeNull();
  });
});

describe('refunds', () => {
  test('a refund of 30 lowers a scheduled payout of 90 to 60', async () => {
    const seller = await earningSeller(server);
    const order = await seller.earn('100', { feeAmount: '10' });
    const payout = await seller.schedule();
    await seller.refund(order, '30');
    expect((await seller.payments()).nextPayout).toMatchObject({ amount: '60.00', estimated: false });
    const line = { subtotal: '100.00', fee: '10.00', refunds: '30.00', net: '60.00' };
    expect((await seller.payout(payout)).lines).toMatchObject([line]);
    expect((await seller.pay(payout)).amount).toBe('60.00');
  });

  test('it is the earliest payout that is lowered, whichever order the refund is on', async () => {
    const seller = await earningSeller(server);
    const [first, second] = [await seller.earn('100'), await seller.earn('80')];
    const later = await seller.schedule('2027-02-12', [first]);
    const earlier = await seller.schedule('2027-02-05', [second]);
    await seller.refund(first, '30');
    expect([(await seller.payout(earlier)).amount, (await seller.payout(later)).amount]).toEqual([
      '50.00',
      '100.00',
    ]);
  });

  test('a refund after payment makes the balance negative and is netted against the next payout', async () => {
    const seller = await earningSeller(server);
    const order = await seller.earn('100', { feeAmount: '10' });
    const paid = await seller.pay(await seller.schedule());
    await seller.refund(order, '30');
    expect(await seller.payments()).toMatchObject({ balance: '-30.00', nextPayout: null });
    expect(await seller.payout(paid)).toMatchObject(paid);

    await seller.earn('50');
    expect((await seller.payments()).nextPayout).toMatchObject({ amount: '20.00', estimated: true });
    expect((await seller.schedule()).amount).toBe('20.00');
  });

  test('a payout that falls to zero is withdrawn, cannot be paid, and releases its rows', async () => {
    const seller = await earningSeller(server);
    const order = await seller.earn('100', { feeAmount: '10' });
    const payout = await seller.schedule();
    await seller.refund(order, '90');
    expect((await seller.payout(payout)).status).toBe('withdrawn');
    expect((await refusalOf(seller.pay(payout))).code).toBe('invalid_status');

    const next = await seller.earn('25');
    expect(await seller.schedule()).toMatchObject({ amount: '25.00', orderIds: [order.id, next.id] });
  });

  test('a refund passes through each payout that it uses up to the first that covers it', async () => {
    const seller = await earningSeller(server);
    const orders = [await seller.earn('10'), await seller.earn('20'), await seller.earn('100')];
    const payouts = [];
    for (const [day, order] of orders.entries())
      payouts.push(await seller.schedule(`2027-02-1${day}`, [order]));
    await seller.refund(orders[2]!, '5');
    await seller.refund(orders[2]!, '55');
    expect(await Promise.all(payouts.map(seller.payout))).toMatchObject([
      { status: 'withdrawn' },
      { status: 'withdrawn' },
      { status: 'scheduled', amount: '40.00' },
    ]);
    await seller.pay(payouts[2]!);
    expect((await seller.payments()).balance).toBe('30.00');
  });
});

describe('paying and failing', () => {
  test('a payout is paid once', async () => {
    const seller = await earningSeller(server);
    await seller.earn('100');
    const payout = await seller.schedule();
    await Promise.allSettled([seller.pay(payout), seller.pay(payout)]);
    expect(await seller.payments()).toMatchObject({ paidOut: '100.00', balance: '0.00' });
  });

  test('a payout that fails after being paid gives its money back, and keeps its reason and lines', async () => {
    const seller = await earningSeller(server);
    const order = await seller.earn('100');
    const payout = await seller.pay(await seller.schedule());
    await seller.fail(payout, 'The bank returned it.');
    expect(await seller.payments()).toMatchObject({ paidOut: '0.00', balance: '100.00' });
    const failed = { status: 'failed', failureReason: 'The bank returned it.', lines: [{ net: '100.00' }] };
    expect(await seller.payout(payout)).toMatchObject(failed);
    expect((await refusalOf(seller.fail(payout))).status).toBe(409);
    expect((await refusalOf(seller.pay(payout))).status).toBe(409);
    expect((await seller.schedule()).orderIds).toEqual([order.id]);
  });

  test('the refunds of a failed payout pass to the next scheduled one', async () => {
    const seller = await earningSeller(server);
    const [first, second] = [await seller.earn('100'), await seller.earn('80')];
    const failing = await seller.schedule('2027-02-05', [first]);
    const next = await seller.schedule('2027-02-12', [second]);
    await seller.refund(first, '30');
    await seller.fail(failing);
    expect((await seller.payout(next)).amount).toBe('50.00');
  });

  test('the seller is told of each step', async () => {
    const seller = await earningSeller(server);
    await seller.earn('12.5');
    const payout = await seller.schedule('2027-02-05');
    await seller.fail(await seller.pay(payout));
    const { rows } = await sql<{ body: string }>`
      select body from notifications where record_id = ${payout.id} order by at`.execute(db);
    expect(rows.map((row) => row.body)).toEqual([
      '$12.50 will be paid on 5 February 2027.',
      '$12.50 is on its way to your account.',
      '$12.50 stays in your balance. The account is closed.',
    ]);
  });
});

describe('reading', () => {
  test('payouts and their lines page without a gap or a repeat', async () => {
    const seller = await earningSeller(server);
    const orders = [await seller.earn('1'), await seller.earn('2'), await seller.earn('3')];
    const early = await seller.schedule('2027-01-01');
    await seller.refund(orders[1]!, '0.5');
    await seller.earn('4');
    const late = await seller.schedule('2027-02-01');

    const top = await seller.api(payoutApi.list, { query: { limit: 1 } });
    const next = await seller.api(payoutApi.list, { query: { cursor: top.nextCursor!, brief: true } });
    expect([top.items, next.items]).toMatchObject([[late], [{ id: early.id }]]);
    expect(next.items[0]).not.toHaveProperty('orderIds');

    const params = { id: early.id };
    const first = await seller.api(payoutApi.lines, { params, query: { limit: 2 } });
    const rest = await seller.api(payoutApi.lines, { params, query: { cursor: first.nextCursor! } });
    expect([...first.items, ...rest.items].map((line) => line.net)).toEqual(['1.00', '1.50', '3.00']);
    expect((await refusalOf(seller.api(payoutApi.lines, { params, query: { cursor: 'x' } }))).status).toBe(
      400,
    );
  });

  test('the back office finds the payouts that are due, each in its own currency', async () => {
    const [dollars, yen] = [await earningSeller(server), await earningSeller(server, { currency: 'JPY' })];
    const days = [
      [dollars, '2020-01-03'],
      [yen, '2020-01-02'],
      [yen, '2020-01-01'],
      [yen, '2020-01-04'],
    ] as const;
    const payouts = [];
    for (const [seller, day] of days) payouts.push(await seller.schedule(day, [await seller.earn('5')]));
    await yen.pay(payouts[2]!);

    const dueBy = '2020-01-03';
    const first = await server.marketplace(payoutApi.due, { query: { dueBy, limit: 1 } });
    const rest = await server.marketplace(payoutApi.due, { query: { dueBy, cursor: first.nextCursor! } });
    expect([...first.items, ...rest.items].map((payout) => payout.amount)).toEqual(['5', '5.00']);
  });

  test("a seller cannot see another's payout, be paid for its orders, or run a payout", async () => {
    const [seller, other] = [await earningSeller(server), await earningSeller(server)];
    const order = await other.earn('10');
    await seller.earn('10');
    expect((await refusalOf(seller.schedule('2027-02-05', [order]))).fields).toHaveProperty('orderIds');

    const params = { id: (await other.schedule()).id };
    expect((await refusalOf(seller.payout(params))).status).toBe(404);
    expect((await refusalOf(seller.api(payoutApi.lines, { params }))).status).toBe(404);
    expect((await seller.api(payoutApi.list, {})).items).toEqual([]);
    expect((await refusalOf(other.api(payoutApi.pay, { params }))).status).toBe(401);
  });
});

test.each([
  ['payouts', 'fees', 'does not match the rows'],
  ['open_entries', 'amount', 'is not either open or held'],
  ['totals', 'value', 'the total "delivered_sales"'],
  ['orders', 'fee', 'the ledger does not match order'],
])('the audit finds a changed figure in %s', async (table, column, difference) => {
  const seller = await earningSeller(server);
  await seller.earn('10');
  await seller.schedule();
  await seller.earn('10');
  const shift = (by: number) =>
    sql`update ${sql.table(table)} set ${sql.ref(column)} = ${sql.ref(column)} + ${by}
        where seller_id = ${seller.id}`.execute(db);
  await shift(1);
  expect((await server.audit()).join()).toContain(difference);
  await shift(-1);
});
