import { authApi, sellerApi } from '@seller-console/domain/accounts';
import { featuringApi } from '@seller-console/domain/featuring';
import { homeApi } from '@seller-console/domain/home';
import { threadApi } from '@seller-console/domain/inbox';
import { movementApi } from '@seller-console/domain/inventory';
import { orderApi, orderStatus } from '@seller-console/domain/orders';
import { payoutApi } from '@seller-console/domain/payments';
import { productApi, productStatus } from '@seller-console/domain/products';
import { returnApi, returnStatus } from '@seller-console/domain/returns';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { testServer } from '../../test/support/test-server';
import { apiClient, type ApiClient } from '../client/api-client';
import { startPaymentSandbox } from '../sandbox/payment-service';
import { DEMO_SIGN_IN, seedDemo, simulateMarketplace } from '.';

const sandbox = await startPaymentSandbox();
afterAll(() => sandbox.close());
const server = await testServer({ PAYMENT_SERVICE_URL: sandbox.url, PAYMENT_SERVICE_KEY: sandbox.key });
const address = {
  url: server.url,
  marketplaceKey: server.services.settings.MARKETPLACE_KEY,
  db: server.services.db,
};

test('the demo, though interrupted once, has every status and a clean audit, and is seeded only once', async () => {
  const interrupt = (done: number): void => {
    if (done === 100) throw new Error('Interrupted');
  };
  await expect(seedDemo({ ...address, onProgress: interrupt })).rejects.toThrow('Interrupted');
  const onProgress = vi.fn();
  await seedDemo({ ...address, onProgress });
  expect(onProgress).toHaveBeenLastCalledWith(onProgress.mock.calls.length, onProgress.mock.calls.length);

  const api = await demoSeller();
  for (const status of orderStatus.options) {
    expect((await api(orderApi.list, { query: { status } })).items, status).not.toEqual([]);
  }
  for (const status of productStatus.options) {
    expect((await api(productApi.list, { query: { status } })).items, status).not.toEqual([]);
  }
  for (const status of returnStatus.options) {
    expect((await api(returnApi.list, { query: { status } })).items[0]?.photoIds, status).toHaveLength(2);
  }
  const payouts = await api(payoutApi.list, { query: { brief: true } });
  expect(new Set(payouts.items.map((payout) => payout.status))).toEqual(
    new Set(['scheduled', 'paid', 'failed']),
  );
  expect((await api(featuringApi.results, {})).items[0]?.before?.units).toBeGreaterThan(0);
  const home = await api(homeApi.get, {});
  expect(home).toMatchObject({ ordersWaiting: 6, returnsWaiting: 3, lowStock: 5, unreadMessages: 4 });
  expect(await server.audit()).toEqual([]);

  onProgress.mockClear();
  await seedDemo({ ...address, onProgress });
  expect(onProgress).not.toHaveBeenCalled();
}, 300_000);

test('the simulation takes up what happened before it started, and keeps a seller trading', async () => {
  const [newcomer, seller] = await Promise.all([server.newSeller({ approved: false }), server.newSeller()]);
  const params = { id: (await seller.order([[await seller.product(), 2]])).id };
  await seller.api(orderApi.accept, { params });
  await seller.api(orderApi.ship, { params, body: { trackingNo: 'T1' } });
  const thread = await seller.api(threadApi.openForOrder, { body: { orderId: params.id } });
  await seller.api(threadApi.reply, { params: thread, body: { body: 'It is on its way.' } });

  const simulation = simulateMarketplace({ ...address, secondMs: 5 });
  onTestFinished(() => simulation.stop());
  await vi.waitFor(
    async () => {
      expect((await newcomer.api(sellerApi.get, {})).status).toBe('active');
      expect((await seller.api(orderApi.get, { params })).status).toBe('delivered');
      expect(await seller.api(threadApi.get, { params: thread })).toMatchObject({
        lastSeq: 2,
        lastFrom: 'buyer',
      });
      expect((await seller.api(threadApi.list, {})).items.length).toBeGreaterThan(1);
      expect((await seller.api(homeApi.get, {})).ordersWaiting).toBeGreaterThan(0);
      expect((await seller.api(payoutApi.list, {})).items).toMatchObject([{ status: 'paid' }]);
    },
    { timeout: 60_000, interval: 250 },
  );
}, 90_000);

async function demoSeller(): Promise<ApiClient> {
  return apiClient(server.url, (await server.anonymous(authApi.login, { body: DEMO_SIGN_IN })).accessToken);
}

test("a delivered order's timeline runs forwards, and its goods left stock when it was accepted", async () => {
  const seller = await demoSeller();
  const { items } = await seller(orderApi.list, { query: { status: 'delivered' } });
  const { id, lines, timeline } = await seller(orderApi.get, { params: { id: items.at(-1)!.id } });
  const times = timeline.map((entry) => entry.at);
  expect(times).toHaveLength(4);
  expect(times).toEqual(times.toSorted());

  const params = { id: lines[0]!.productId };
  const { items: movements } = await seller(movementApi.list, { params, query: { limit: 200 } });
  expect(movements.find((movement) => movement.orderId === id)?.at).toBe(times[1]);
  const oldestFirst = movements.map((movement) => movement.at).reverse();
  expect(oldestFirst).toEqual(oldestFirst.toSorted());
});

test('an old return was decided and received within two days of its request', async () => {
  const seller = await demoSeller();
  const { id, createdAt } = (await seller(returnApi.list, { query: { status: 'refunded' } })).items.at(-1)!;
  const { timeline, receivedAt } = await seller(returnApi.get, { params: { id } });
  const hours = (at: string): number => (Date.parse(at) - Date.parse(createdAt)) / 3_600_000;
  expect(timeline.slice(0, 3).map(({ event, at }) => [event, hours(at)])).toEqual([
    ['requested', 0],
    ['approved', 22],
    ['received', 44],
  ]);
  expect(hours(receivedAt!)).toBe(44);
});
