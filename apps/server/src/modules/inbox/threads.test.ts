import { randomUUID } from 'node:crypto';
import { eventApi } from '@seller-console/domain/events';
import { buyerThreadApi, savedReplyApi, threadApi, type NewThread } from '@seller-console/domain/inbox';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { TestSeller } from '../../../test/support/marketplace';
import { refusalOf, testServer } from '../../../test/support/test-server';
import { countUnread } from '.';
import { sellerById } from '../../platform/seller-scope';

const server = await testServer();
const { marketplace, newSeller } = server;

const start = (seller: TestSeller, fields: Partial<NewThread> = {}) =>
  marketplace(buyerThreadApi.start, {
    body: { sellerId: seller.id, buyerCompany: 'Harbour Stores', kind: 'message', body: 'Hello', ...fields },
  });
const buyerWrites = (id: string, body: string) =>
  marketplace(buyerThreadApi.send, { params: { id }, body: { body } });
const listed = async (seller: TestSeller, query: Record<string, string>) =>
  (await seller.api(threadApi.list, { query })).items.map((thread) => thread.id);

test('threads sort by their last message, filter and page', async () => {
  const seller = await newSeller();
  const first = await start(seller, { at: '2026-01-01T00:00:00Z' });
  const second = await start(seller, { kind: 'enquiry', at: '2026-01-02T00:00:00Z' });
  expect(await listed(seller, {})).toEqual([second.id, first.id]);

  await seller.api(threadApi.reply, { params: { id: first.id }, body: { body: 'Yes' } });
  await seller.api(threadApi.markRead, { params: { id: second.id } });
  expect(await listed(seller, { filter: 'unread' })).toEqual([first.id]);
  expect(await listed(seller, { filter: 'needs_reply' })).toEqual([second.id]);
  expect(await listed(seller, { filter: 'enquiries' })).toEqual([second.id]);
  expect(await seller.api(threadApi.counts, {})).toEqual({ unread: 1, needsReply: 1 });

  const page = await seller.api(threadApi.list, { query: { limit: 1 } });
  expect(page.items).toMatchObject([{ id: first.id, preview: 'Yes', lastFrom: 'seller' }]);
  expect(await listed(seller, { cursor: page.nextCursor! })).toEqual([second.id]);
  expect((await refusalOf(listed(seller, { cursor: 'broken' }))).status).toBe(400);
});

test('search finds buyers, order numbers and message text, of this seller only', async () => {
  const [seller, other] = await Promise.all([newSeller(), newSeller()]);
  const order = await seller.order([[await seller.product(), 1]]);
  const byOrder = await start(seller, { orderId: order.id, buyerCompany: 'Ölmühle Nord' });
  const byText = await start(seller, {
    body: `${'Some words first. '.repeat(20)}Is 5% off a PALLET possible?`,
  });
  await buyerWrites(byText.id, 'Thanks');
  await start(other, { body: 'pallet' });

  expect(await listed(seller, { q: 'ölMÜ' })).toEqual([byOrder.id]);
  expect(await listed(seller, { q: `#${order.number}` })).toEqual([byOrder.id]);
  expect(await listed(seller, { q: '%' })).toEqual([byText.id]);
  const { items } = await seller.api(threadApi.list, { query: { q: 'pallet' } });
  expect(items).toMatchObject([
    { id: byText.id, preview: expect.stringMatching(/^….{20}PALLET possible\?$/) },
  ]);
});

test('unread clears only up to the message named, and never goes back by itself', async () => {
  const seller = await newSeller();
  const params = { id: (await start(seller)).id };
  await buyerWrites(params.id, 'Two');
  await buyerWrites(params.id, 'Three');
  const read = async (upToSeq?: number) =>
    (await seller.api(threadApi.markRead, { params, body: { upToSeq } })).unreadCount;
  const { db } = server.services;
  expect(await countUnread({ db, seller: await sellerById(db, seller.id) })).toBe(3);

  expect([await read(2), await read(1), await read(99)]).toEqual([1, 1, 0]);
  await buyerWrites(params.id, 'Four');
  expect([await read(3), await read()]).toEqual([1, 0]);
  await seller.api(threadApi.reply, { params, body: { body: 'Five' } });
  expect(await seller.api(threadApi.markUnread, { params })).toMatchObject({ unreadCount: 1, readSeq: 3 });
});

test('a question that the seller had not seen still needs a reply', async () => {
  const seller = await newSeller();
  const thread = await start(seller, { at: '2026-01-01T00:00:00Z' });
  const params = { id: thread.id };
  const unseen = await buyerWrites(thread.id, 'And the price?');
  expect((await seller.api(threadApi.get, { params })).waitingSince).toBe(thread.lastAt);

  await seller.api(threadApi.reply, { params, body: { body: 'Written offline', upToSeq: 1 } });
  expect((await seller.api(threadApi.get, { params })).waitingSince).toBe(unseen.at);
  expect((await seller.api(threadApi.markAnswered, { params })).waitingSince).toBeNull();
});

test('simultaneous messages are numbered without gaps, and page both ways', async () => {
  const seller = await newSeller();
  const params = { id: (await start(seller)).id };
  const clientId = randomUUID();
  await Promise.all([
    ...Array.from({ length: 5 }, (_, n) => buyerWrites(params.id, `Question ${n}`)),
    ...Array.from({ length: 5 }, () =>
      seller.api(threadApi.reply, { params, body: { clientId, body: 'Once' } }),
    ),
  ]);
  const seqs = async (query: object) => {
    const page = await seller.api(threadApi.messages, { params, query: { limit: 4, ...query } });
    return { seqs: page.items.map((message) => message.seq), cursor: page.nextCursor ?? undefined };
  };
  const newest = await seqs({});
  expect(newest.seqs).toEqual([7, 6, 5, 4]);
  expect(await seqs({ cursor: newest.cursor })).toEqual({ seqs: [3, 2, 1] });
  expect(await seqs({ before: 3 })).toEqual({ seqs: [2, 1] });
  const following = await seqs({ after: 1 });
  expect(following.seqs).toEqual([2, 3, 4, 5]);
  expect(await seqs({ after: 1, cursor: following.cursor })).toEqual({ seqs: [6, 7] });
});

test('a thread from an order is made once, and shows to neither side until its first message', async () => {
  const [seller, other] = await Promise.all([newSeller(), newSeller()]);
  const order = await seller.deliveredOrder([[await seller.product(), 3]]);
  const open = (by: TestSeller) => by.api(threadApi.openForOrder, { body: { orderId: order.id } });
  const [thread, twin] = await Promise.all([open(seller), open(seller)]);
  const params = { id: thread.id };
  expect(twin.id).toBe(thread.id);
  expect(await listed(seller, {})).toEqual([]);
  expect((await refusalOf(open(other))).status).toBe(404);
  expect((await refusalOf(start(other, { orderId: order.id }))).fields).toHaveProperty('orderId');
  expect((await refusalOf(seller.api(threadApi.markUnread, { params }))).code).toBe('nothing_to_mark');

  await seller.api(threadApi.reply, { params, body: { body: 'Did it arrive?' } });
  expect(await listed(seller, { orderId: order.id })).toEqual([thread.id]);
  expect((await seller.api(threadApi.get, { params })).order).toMatchObject({
    number: order.number,
    status: 'delivered',
    subtotal: '30.00',
    trackingNo: order.trackingNo,
  });
  const { items } = await marketplace(eventApi.list, { query: { limit: 200 } });
  expect(items.filter((event) => event.data.threadId === thread.id).map((event) => event.type)).toEqual([
    'thread.started',
    'message.sent',
  ]);
});

test.each(['  <b>x</b> &amp; {{name}}\n\n=1+1 ', 'مرحبا، هل يتوفر 500؟', '👩🏽‍🔧'.repeat(100), 'x'.repeat(5000)])(
  'text is kept as typed (%#)',
  async (body) => {
    const { id } = await start(await newSeller(), { body });
    expect((await marketplace(buyerThreadApi.messages, { params: { id } })).items).toMatchObject([{ body }]);
  },
);

test('saved replies are the team’s own, up to 50', async () => {
  const [seller, other] = await Promise.all([newSeller(), newSeller()]);
  const body = { title: 'Shipped', body: 'Tracking: {tracking}' };
  const saves = await Promise.allSettled(
    Array.from({ length: 52 }, () => seller.api(savedReplyApi.create, { body })),
  );
  expect(saves.filter((save) => save.status === 'fulfilled')).toHaveLength(50);

  const params = { id: (await seller.api(savedReplyApi.list, {})).items[0]!.id };
  expect((await refusalOf(other.api(savedReplyApi.remove, { params }))).status).toBe(404);
  expect(await seller.api(savedReplyApi.update, { params, body: { ...body, title: 'Sent' } })).toMatchObject({
    title: 'Sent',
  });
  await seller.api(savedReplyApi.remove, { params });
  expect((await seller.api(savedReplyApi.list, {})).items).toHaveLength(49);
});

test('the audit finds an unread count that the messages do not give', async () => {
  const { id } = await start(await newSeller());
  const setUnread = (count: number) =>
    sql`update threads set unread_count = ${count} where id = ${id}`.execute(server.services.db);
  await setUnread(0);
  expect(await server.audit()).toEqual([`Thread ${id}: the unread count is 0, but its messages give 1.`]);
  await setUnread(1);
});
