import { authApi } from '@seller-console/domain/accounts';
import { buyerThreadApi, threadApi } from '@seller-console/domain/inbox';
import { notificationApi } from '@seller-console/domain/notifications';
import { orderApi } from '@seller-console/domain/orders';
import { returnApi } from '@seller-console/domain/returns';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { TestSeller } from '../../../test/support/marketplace';
import { returnFixtures } from '../../../test/support/returns';
import { refusalOf, testServer } from '../../../test/support/test-server';
import { countUnreadNotifications, notify } from '.';
import { sellerById } from '../../platform/seller-scope';
import { SYSTEM_ACTOR, transactForSeller } from '../../platform/seller-transaction';
import { KEPT_PER_SELLER, pruneNotifications } from './pruning';

const server = await testServer();
const { anonymous, marketplace, newSeller, services } = server;
const { db } = services;

const unread = async ({ id }: TestSeller) =>
  countUnreadNotifications({ db, seller: await sellerById(db, id) });
const ask = (seller: TestSeller) =>
  marketplace(buyerThreadApi.start, {
    body: { sellerId: seller.id, buyerCompany: 'Harbour Stores', kind: 'enquiry', body: 'Hello' },
  });

test('notifications page newest first, and are read one by one or all at once', async () => {
  const [seller, other] = await Promise.all([newSeller(), newSeller()]);
  const order = await seller.order([[await seller.product(), 1]]);
  const thread = await ask(seller);
  await ask(other);

  const first = await seller.api(notificationApi.list, { query: { limit: 1 } });
  const second = await seller.api(notificationApi.list, { query: { cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ recordId }) => recordId)).toEqual([thread.id, order.id]);
  expect((await seller.api(notificationApi.list, { query: { kind: 'order' } })).items).toEqual(second.items);

  const params = { id: first.items[0]!.id };
  expect((await refusalOf(other.api(notificationApi.markRead, { params }))).status).toBe(404);
  await seller.api(notificationApi.markRead, { params });
  expect((await seller.api(notificationApi.list, { query: { unread: true } })).items).toEqual(second.items);
  expect(await seller.api(notificationApi.markAllRead, {})).toEqual({ marked: 1 });
  expect([await unread(seller), await unread(other)]).toEqual([0, 1]);
});

test('deciding on an order or a return takes it off the bell, and a blocked accept does not', async () => {
  const seller = await newSeller();
  const product = await seller.product({ stock: 100 });
  const [accepted, cancelled, short] = await Promise.all(
    [1, 1, 500].map((qty) => seller.order([[product, qty]])),
  );
  const [approved, undecided] = await Promise.all([1, 2].map(() => returnFixtures(server).requested(seller)));
  expect(await unread(seller)).toBe(5);

  await seller.api(orderApi.accept, { params: { id: accepted!.id } });
  await seller.api(orderApi.cancel, { params: { id: cancelled!.id }, body: { reason: 'Discontinued' } });
  await refusalOf(seller.api(orderApi.accept, { params: { id: short!.id } }));
  await seller.api(returnApi.approve, { params: { id: approved!.id } });
  const { items } = await seller.api(notificationApi.list, { query: { unread: true } });
  expect(items.map(({ recordId }) => recordId)).toEqual([undecided!.id, short!.id]);
});

test('a thread has one unread notification, which reading the thread settles', async () => {
  const seller = await newSeller();
  const params = { id: (await ask(seller)).id };
  await marketplace(buyerThreadApi.send, { params, body: { body: 'Any news?' } });
  expect((await seller.api(notificationApi.list, {})).items).toMatchObject([
    { title: 'Harbour Stores', body: 'Any news?' },
  ]);

  await seller.api(threadApi.markRead, { params, body: { upToSeq: 1 } });
  expect(await unread(seller)).toBe(1);
  await seller.api(threadApi.markRead, { params });
  expect(await unread(seller)).toBe(0);
});

test('missed alerts come grouped by kind, from after the last one shown', async () => {
  const seller = await newSeller();
  const product = await seller.product();
  await ask(seller);
  await seller.order([[product, 1]]);
  const latest = await seller.order([[product, 1]]);

  const { groups } = await seller.api(notificationApi.missed, {});
  expect(groups).toMatchObject([
    { count: 1, latest: { kind: 'message' } },
    { count: 2, latest: { kind: 'order', recordId: latest.id } },
  ]);
  const query = { after: groups[1]!.latest.id };
  expect((await seller.api(notificationApi.missed, { query })).groups).toEqual([]);
});

test('preferences start on, and a change leaves the other kinds as they were', async () => {
  const { api } = await newSeller();
  await api(notificationApi.setPreferences, { body: { order: false } });
  await api(notificationApi.setPreferences, { body: { payout: false } });
  const expected = { message: true, order: false, low_stock: true, return: true, payout: false };
  expect(await api(notificationApi.preferences, {})).toEqual(expected);
  expect((await api(notificationApi.missed, {})).preferences).toEqual(expected);
});

test('a device belongs to its latest user, until they sign out', async () => {
  const [first, second] = await Promise.all([newSeller(), newSeller()]);
  const body = { pushToken: 'device-1', platform: 'android' };
  const devices = async () => (await sql`select user_id from devices`.execute(db)).rows;
  await first.api(notificationApi.registerDevice, { body });
  const { userId } = await second.api(notificationApi.registerDevice, { body });
  expect(await devices()).toEqual([{ user_id: userId }]);
  await anonymous(authApi.logout, { body: { refreshToken: second.refreshToken } });
  expect(await devices()).toEqual([]);
});

test('pruning removes what is older than 90 days or beyond the newest 5,000', async () => {
  const [busy, quiet] = await Promise.all([newSeller(), newSeller()]);
  const [old, recent] = [await ask(quiet), await ask(quiet)];
  await sql`update notifications set at = now() - interval '91 days' where record_id = ${old.id}`.execute(db);
  const alert = { kind: 'order', title: 'New order', body: '', recordId: old.id } as const;
  await transactForSeller(
    services,
    { seller: await sellerById(db, busy.id), actor: SYSTEM_ACTOR },
    async (tx) =>
      notify(
        { ...tx, emit: () => undefined },
        Array.from({ length: KEPT_PER_SELLER + 3 }, () => alert),
      ),
  );
  expect(await unread(busy)).toBe(1000);

  await pruneNotifications.run(services);
  expect((await quiet.api(notificationApi.list, {})).items).toMatchObject([{ recordId: recent.id }]);
  expect(await busy.api(notificationApi.markAllRead, {})).toEqual({ marked: KEPT_PER_SELLER });
});
