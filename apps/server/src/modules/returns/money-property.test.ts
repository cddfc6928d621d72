import { formatAmount, Refusal, sum, toMinor } from '@seller-console/domain';
import { paymentApi, payoutApi } from '@seller-console/domain/payments';
import { refundApi, refundSettingsApi, returnApi } from '@seller-console/domain/returns';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { returnFixtures } from '../../../test/support/returns';
import { testServer } from '../../../test/support/test-server';
import { startPaymentSandbox, type SandboxMode } from '../../sandbox/payment-service';
import { refundJobs } from './settling';

const sandbox = await startPaymentSandbox();
afterAll(() => sandbox.close());
const server = await testServer({ PAYMENT_SERVICE_URL: sandbox.url, PAYMENT_SERVICE_KEY: sandbox.key });
const returns = returnFixtures(server);

const STOCK = 100;
const LINE_QTY = 6;
const UNIT_PRICE = 1111;
const cents = (amount: string): number => toMinor(amount, 'USD');

const action = fc.record({
  kind: fc.constantFrom(
    ...(['request', 'approve', 'approve', 'end', 'receive', 'schedule', 'pay', 'fail'] as const),
    ...Array.from({ length: 6 }, () => 'refund' as const),
  ),
  target: fc.nat(11),
  qty: fc.integer({ min: 1, max: 3 }),
  amount: fc.integer({ min: 1, max: 1500 }),
});
const scenario = fc.record({
  feePct: fc.constantFrom(0, 15),
  requireReturn: fc.boolean(),
  answers: fc.array(fc.constantFrom<SandboxMode>('succeed', 'fail', 'drop', 'outage'), { minLength: 3 }),
  waves: fc.array(fc.array(action, { minLength: 4, maxLength: 10 }), { minLength: 5, maxLength: 8 }),
});
type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

/** Brings every pending refund's retry forward, and says how many there were. */
async function retryNow(): Promise<number> {
  const { rows } =
    await sql`update refunds set retry_at = now() where status = 'pending' returning id`.execute(
      server.services.db,
    );
  await Promise.all(refundJobs.map((job) => job.run(server.services)));
  return rows.length;
}

function unlessRefused(error: unknown): void {
  if (!(error instanceof Refusal) || error.status >= 500) throw error;
}

async function play({ feePct, requireReturn, answers, waves }: ValueOf<typeof scenario>): Promise<void> {
  const seller = await server.newSeller();
  const settings = { restockingFeePct: String(feePct), requireReturnBeforeRefund: requireReturn };
  await seller.api(refundSettingsApi.update, { body: settings });
  const product = await seller.product({ unitPrice: formatAmount(UNIT_PRICE, 'USD'), stock: STOCK });
  const orders = await Promise.all([1, 2].map(() => seller.deliveredOrder([[product, LINE_QTY]])));
  const requests = [await returns.receive(seller, await returns.request(orders[0]!, { qty: 3 }))];
  const payouts: { id: string }[] = [];
  let asked = 0;
  sandbox.behave(() => answers[asked++ % answers.length]!);

  async function act({ kind, target, qty, amount }: ValueOf<typeof action>): Promise<unknown> {
    const params = requests[target % requests.length]!;
    const payout = payouts[target % payouts.length];
    const refund = { returnId: params.id, amount: formatAmount(amount, 'USD') };
    const due = { sellerId: seller.id, scheduledFor: '2099-01-02' };
    const idempotencyKey = `${params.id}:${amount}`;
    return {
      request: async () => requests.push(await returns.request(orders[target % 2]!, { qty })),
      approve: () => seller.api(returnApi.approve, { params }),
      end: () => seller.api(returnApi.end, { params, body: { reason: 'Used' } }),
      receive: () => seller.api(returnApi.receive, { params, body: { restock: qty > 1 } }),
      refund: () =>
        Promise.all(
          Array.from({ length: qty }, () =>
            seller.api(refundApi.create, { body: refund, idempotencyKey }).catch(unlessRefused),
          ),
        ),
      schedule: async () => payouts.push(await server.marketplace(payoutApi.schedule, { body: due })),
      pay: () => payout && server.marketplace(payoutApi.pay, { params: payout }),
      fail: () =>
        payout && server.marketplace(payoutApi.fail, { params: payout, body: { reason: 'Bounced' } }),
    }[kind]();
  }

  for (const wave of waves)
    await Promise.all([retryNow(), ...wave.map((each) => act(each).catch(unlessRefused))]);
  sandbox.behave('succeed');
  await expect.poll(retryNow, { timeout: 20_000 }).toBe(0);

  const paidOn = orders.map(({ paymentRef }) =>
    sum(sandbox.payments().flatMap((paid) => (paid.paymentRef === paymentRef ? [cents(paid.amount)] : []))),
  );
  const capFor = (qty: number): number => Math.floor((qty * UNIT_PRICE * (100 - feePct)) / 100);
  const { items } = await seller.api(returnApi.list, {});
  expect(cents((await seller.api(paymentApi.summary, {})).refunds)).toBe(sum(paidOn));
  expect(sum(items.map((item) => cents(item.refundedAmount)))).toBe(sum(paidOn));
  for (const paid of paidOn) expect(paid).toBeLessThanOrEqual(capFor(LINE_QTY));
  for (const item of items) expect(cents(item.refundedAmount)).toBeLessThanOrEqual(capFor(item.qty));
  const restocked = sum(items.map((item) => (item.restocked ? item.qty : 0)));
  expect(await seller.stockOf(product)).toBe(STOCK - 2 * LINE_QTY + restocked);
  expect(await server.audit()).toEqual([]);
}

test('whatever runs at once, what the payment service paid is what the ledger shows, within every cap', async () => {
  await fc.assert(fc.asyncProperty(scenario, play), { seed: 5, numRuns: 12, endOnFailure: true });
  expect(sandbox.payments().length).toBeGreaterThan(20);
});
