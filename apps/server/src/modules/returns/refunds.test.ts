import { addDays, today } from '@seller-console/domain';
import { offerApi } from '@seller-console/domain/offers';
import { orderApi } from '@seller-console/domain/orders';
import { paymentApi, payoutApi } from '@seller-console/domain/payments';
import { refundApi, refundSettingsApi, returnApi, type ReturnRequest } from '@seller-console/domain/returns';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import type { TestSeller } from '../../../test/support/marketplace';
import { returnFixtures } from '../../../test/support/returns';
import { refusalOf, testServer } from '../../../test/support/test-server';
import { SANDBOX_FAILURE, startPaymentSandbox } from '../../sandbox/payment-service';

const sandbox = await startPaymentSandbox();
afterAll(() => sandbox.close());
const server = await testServer({ PAYMENT_SERVICE_URL: sandbox.url, PAYMENT_SERVICE_KEY: sandbox.key });
const withoutService = await testServer();
const returns = returnFixtures(server);
const PATIENTLY = { timeout: 30_000 };

let seller: TestSeller;
beforeEach(async () => {
  sandbox.behave('succeed');
  seller = await server.newSeller();
});

const refund = ({ id }: ReturnRequest, amount: string, idempotencyKey?: string) =>
  seller.api(refundApi.create, { body: { returnId: id, amount }, idempotencyKey });
const detail = ({ id }: ReturnRequest) => seller.api(returnApi.get, { params: { id } });
const setFee = (restockingFeePct: string) =>
  seller.api(refundSettingsApi.update, { body: { restockingFeePct } });
const payments = () => seller.api(paymentApi.summary, {});
const statusOf = async ({ id }: { id: string }) =>
  (await seller.api(refundApi.get, { params: { id } })).status;

async function paidFor({ orderId }: ReturnRequest): Promise<string[]> {
  const { paymentRef } = await seller.api(orderApi.get, { params: { id: orderId } });
  const paid = sandbox.payments().filter((payment) => payment.paymentRef === paymentRef);
  return paid.map(({ amount, currency }) => `${amount} ${currency}`);
}

describe('the cap', () => {
  test('check 6: 95 on a 100.00 line with a 10% fee is refused, naming 90.00', async () => {
    await setFee('10');
    const request = await returns.received(seller);
    const refusal = await refusalOf(refund(request, '95'));
    expect(refusal).toMatchObject({ status: 400, code: 'refund_over_cap', details: { maxRefund: '90.00' } });
    expect(refusal.message).toContain('90.00');
    expect(await detail(request)).toMatchObject({ refunds: [], cap: { value: '100.00', fee: '10.00' } });
  });

  test('rounds down: 33.33 less 15% is 28.33', async () => {
    await setFee('15');
    const request = await returns.received(seller, '33.33');
    expect((await refusalOf(refund(request, '28.34'))).code).toBe('refund_over_cap');
    expect((await refund(request, '28.33')).status).toBe('succeeded');
    expect(await detail(request)).toMatchObject({ maxRefund: '0.00', canRefund: false, nextStep: 'none' });
  });

  test('is in whole yen', async () => {
    seller = await server.newSeller({ currency: 'JPY' });
    await setFee('15');
    const request = await returns.received(seller, '999');
    expect((await detail(request)).maxRefund).toBe('849');
    expect((await refusalOf(refund(request, '10.5'))).fields).toEqual({ amount: 'JPY has no decimals.' });
    expect((await refusalOf(seller.draft({ unitPrice: '10.5' }))).status).toBe(400);
    await refund(request, '849');
    expect(await paidFor(request)).toEqual(['849 JPY']);
  });

  test('counts pending refunds: 90 less 50 paid and 30 pending is 10.00', async () => {
    await setFee('10');
    const request = await returns.received(seller);
    await refund(request, '50');
    sandbox.behave('outage');
    expect((await refund(request, '30')).status).toBe('pending');
    expect(await detail(request)).toMatchObject({ maxRefund: '10.00', nextStep: 'await_refund' });
    expect((await refusalOf(refund(request, '10.01'))).code).toBe('refund_over_cap');
  });

  test('uses the price paid under an offer that has since ended', async () => {
    const product = await seller.product();
    const day = (offset: number) => addDays(today('America/New_York'), offset);
    await seller.api(offerApi.create, {
      params: { id: product.id },
      body: { type: 'percent', value: '20', minQty: 1, startsAt: day(-9), endsAt: day(-3) },
    });
    const order = await seller.deliveredOrder([[product, 10]], { placedAt: `${day(-5)}T15:00:00Z` });
    expect((await detail(await returns.request(order))).maxRefund).toBe('80.00');
  });

  test("of a part is its own value, and the line's once the fee is raised", async () => {
    const order = await seller.deliveredOrder([[await seller.product(), 10]]);
    const first = await returns.receive(seller, await returns.request(order, { qty: 6 }));
    const second = await returns.receive(seller, await returns.request(order, { qty: 4 }));
    await refund(first, '60');
    expect(await detail(second)).toMatchObject({ maxRefund: '40.00', cap: { basis: 'return' } });
    await setFee('25');
    expect(await detail(second)).toMatchObject({
      maxRefund: '15.00',
      cap: { basis: 'line', earlier: '60.00' },
    });
  });

  test('holds when refunds race', async () => {
    const request = await returns.received(seller);
    await Promise.allSettled(Array.from({ length: 8 }, () => refund(request, '30')));
    expect(await paidFor(request)).toEqual(['30.00 USD', '30.00 USD', '30.00 USD']);
  });

  test.each(['0', '-5', '1e2', '99999999999999999999'])('%s is not an amount to refund', async (amount) => {
    expect((await refusalOf(refund(await returns.received(seller), amount))).fields).toHaveProperty('amount');
  });
});

describe('paying exactly once', () => {
  test('check 7: a failed refund leaves the return received, and the retry pays once', async () => {
    await setFee('10');
    const request = await returns.received(seller);
    sandbox.behave('fail');
    expect(await refund(request, '90')).toMatchObject({ status: 'failed', error: SANDBOX_FAILURE });
    expect(await detail(request)).toMatchObject({ status: 'received', maxRefund: '90.00', canRefund: true });
    expect((await payments()).earnings).toBe('90.00');

    sandbox.behave('succeed');
    await refund(request, '90');
    const { status, timeline } = await detail(request);
    expect(status).toBe('refunded');
    expect(timeline.slice(-2).map((entry) => entry.event)).toEqual(['refund_failed', 'refund_succeeded']);
    expect(await paidFor(request)).toEqual(['90.00 USD']);
  });

  test('the same Idempotency-Key, together or later, gives the one refund', async () => {
    const request = await returns.received(seller);
    const [first, twin] = await Promise.all([refund(request, '30', 'k'), refund(request, '30', 'k')]);
    expect([twin, await refund(request, '30', 'k')]).toEqual([first, first]);
    expect(first.status).toBe('succeeded');
    expect((await refusalOf(refund(request, '31', 'k'))).code).toBe('idempotency_key_reused');
    expect(await paidFor(request)).toEqual(['30.00 USD']);
  });

  test.each(['drop', 'outage'] as const)('after a %s it is pending until the job knows', async (mode) => {
    const request = await returns.received(seller);
    sandbox.behave(mode);
    const pending = await refund(request, '30');
    expect([pending.status, (await payments()).earnings]).toEqual(['pending', '90.00']);
    sandbox.behave('succeed');
    await expect.poll(() => statusOf(pending), PATIENTLY).toBe('succeeded');
    expect([await paidFor(request), (await payments()).earnings]).toEqual([['30.00 USD'], '60.00']);
  });

  test('a service that never answers leaves it pending, and a late failure is notified', async () => {
    const request = await returns.received(seller);
    const socket = await seller.connect();
    const alert = new Promise((resolve) => socket.once('notification:new', resolve));
    const asked = new Set<string>();
    sandbox.behave(({ key }) => (asked.has(key) ? 'fail' : new Promise(() => asked.add(key))));
    expect((await refund(request, '30')).status).toBe('pending');
    expect(await alert).toMatchObject({ title: 'Refund failed', recordId: request.id });
    socket.close();
    expect(await detail(request)).toMatchObject({ status: 'received', maxRefund: '100.00' });
  });

  test('a refund that was paid but whose outcome could not be stored is booked later', async () => {
    const request = await returns.received(seller);
    const { db } = server.services;
    await sql`create trigger broken before insert on ledger_entries execute function refuse_change()`.execute(
      db,
    );
    const pending = await refund(request, '30');
    await sql`drop trigger broken on ledger_entries`.execute(db);
    expect(pending.status).toBe('pending');
    await expect.poll(() => statusOf(pending), PATIENTLY).toBe('succeeded');
    expect([await paidFor(request), (await payments()).earnings]).toEqual([['30.00 USD'], '60.00']);
  });

  test('without a payment service, the refusal names the setting', async () => {
    seller = await withoutService.newSeller();
    const request = await returnFixtures(withoutService).received(seller);
    expect((await refusalOf(refund(request, '30'))).message).toContain('PAYMENT_SERVICE_URL');
    expect((await detail(request)).refunds).toEqual([]);
  });
});

describe('when a refund is allowed', () => {
  test('by default only once the goods are received', async () => {
    const request = await returns.requested(seller);
    expect((await refusalOf(refund(request, '30'))).message).toContain('approved');
    await seller.api(returnApi.approve, { params: request });
    expect((await refusalOf(refund(request, '30'))).message).toContain('received');
  });

  test('with the setting off, from approved; the goods can still be received, but it cannot be ended', async () => {
    await seller.api(refundSettingsApi.update, { body: { requireReturnBeforeRefund: false } });
    const request = await returns.requested(seller);
    const end = () => refusalOf(seller.api(returnApi.end, { params: request, body: { reason: 'Used' } }));
    await seller.api(returnApi.approve, { params: request });
    sandbox.behave('drop');
    await refund(request, '30', 'k');
    expect((await end()).code).toBe('refund_pending');
    sandbox.behave('succeed');
    await refund(request, '30', 'k');
    expect((await end()).message).toContain('already refunded');

    await seller.api(refundSettingsApi.update, { body: { requireReturnBeforeRefund: true } });
    expect((await refusalOf(refund(request, '5'))).message).toContain('received');
    const received = await seller.api(returnApi.receive, { params: request, body: { restock: true } });
    expect(received).toMatchObject({ status: 'refunded', receivedAt: expect.any(String) });
    expect((await refund(request, '5')).status).toBe('succeeded');
  });
});

describe('what a refund does to payouts', () => {
  const schedule = () =>
    server.marketplace(payoutApi.schedule, { body: { sellerId: seller.id, scheduledFor: '2099-01-02' } });

  test('it lowers the order and the scheduled payout, and not lifetime sales', async () => {
    const request = await returns.received(seller);
    await schedule();
    await refund(request, '30');
    expect(await payments()).toMatchObject({ lifetimeSales: '100.00', nextPayout: { amount: '60.00' } });
    expect(await detail(request)).toMatchObject({
      orderPayoutAmount: '60.00',
      nextPayout: { amount: '60.00' },
    });
    const { items } = await seller.api(returnApi.ofOrder, { params: { id: request.orderId } });
    expect(items).toMatchObject([{ id: request.id, refunds: [{ amount: '30.00', status: 'succeeded' }] }]);
  });

  test('after a payout it is netted against the next one', async () => {
    const request = await returns.received(seller);
    await server.marketplace(payoutApi.pay, { params: await schedule() });
    await refund(request, '30');
    expect((await payments()).balance).toBe('-30.00');
    await seller.deliveredOrder([[await seller.product(), 6]], { feeAmount: '10' });
    expect((await schedule()).amount).toBe('20.00');
  });
});

test('settings start at the defaults, change one at a time and refuse nonsense', async () => {
  const defaults = { returnWindowDays: 30, requireReturnBeforeRefund: true, restockingFeePct: '0' };
  expect(await seller.api(refundSettingsApi.update, {})).toMatchObject(defaults);
  await Promise.all([
    setFee('12.5'),
    seller.api(refundSettingsApi.update, { body: { returnWindowDays: 14 } }),
  ]);
  expect((await refusalOf(setFee('100.01'))).fields).toHaveProperty('restockingFeePct');
  const changed = { ...defaults, returnWindowDays: 14, restockingFeePct: '12.5' };
  expect(await seller.api(refundSettingsApi.get, {})).toMatchObject(changed);
});
