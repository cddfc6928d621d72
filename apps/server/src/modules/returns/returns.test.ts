import { addDays, startOfDate, today } from '@seller-console/domain';
import { eventApi } from '@seller-console/domain/events';
import { mediaApi } from '@seller-console/domain/media';
import { refundApi, returnApi, type ReturnQuery, type ReturnRequest } from '@seller-console/domain/returns';
import { sql } from 'kysely';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import type { TestSeller } from '../../../test/support/marketplace';
import { returnFixtures } from '../../../test/support/returns';
import { refusalOf, testServer } from '../../../test/support/test-server';

const server = await testServer();
const returns = returnFixtures(server);
const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .png()
  .toBuffer();
const files = [{ name: 'crack.png', bytes }];

let seller: TestSeller;
beforeEach(async () => {
  seller = await server.newSeller();
});

const detail = (params: ReturnRequest) => seller.api(returnApi.get, { params });
const approve = (params: ReturnRequest, instructions?: string) =>
  seller.api(returnApi.approve, { params, body: { instructions } });
const end = (params: ReturnRequest) =>
  seller.api(returnApi.end, { params, body: { reason: 'Goods were used' } });
const listed = async (query: Partial<ReturnQuery>) =>
  (await seller.api(returnApi.list, { query })).items.map((item) => item.id);

describe('asking for a return', () => {
  test('covers the whole line, and alerts the seller', async () => {
    const order = await seller.deliveredOrder([[await seller.product(), 4]]);
    const socket = await seller.connect();
    const alert = new Promise((resolve) => socket.once('notification:new', resolve));
    const request = await returns.request(order);
    expect(request).toMatchObject({ qty: 4, value: '40.00', status: 'requested', nextStep: 'decide' });
    expect(await alert).toMatchObject({ kind: 'return', recordId: request.id });
    socket.close();
  });

  test('never adds up to more than the line, even at once, and an ended return frees its units', async () => {
    const order = await seller.deliveredOrder([[await seller.product(), 5]]);
    const tries = await Promise.allSettled([1, 2, 3, 4].map(() => returns.request(order, { qty: 2 })));
    const made = tries.flatMap((each) => (each.status === 'fulfilled' ? [each.value] : []));
    expect(made).toHaveLength(2);
    expect((await refusalOf(returns.request(order))).details).toEqual({ returnable: 1 });
    await end(made[0]!);
    expect((await returns.request(order, { qty: 3 })).qty).toBe(3);
  });

  test('needs a delivered order', async () => {
    const order = await seller.order([[await seller.product(), 1]]);
    expect((await refusalOf(returns.request(order))).code).toBe('not_delivered');
  });

  test("is possible to the end of the window's last day on the seller's calendar", async () => {
    seller = await server.newSeller({ timeZone: 'Asia/Tokyo' });
    const midnight = (daysAgo: number) => startOfDate(addDays(today('Asia/Tokyo'), -daysAgo), 'Asia/Tokyo');
    const times = { placedAt: midnight(50), deliveredAt: midnight(40) };
    const order = await seller.deliveredOrder([[await seller.product(), 1]], times);
    for (const requestedAt of [undefined, midnight(9)]) {
      expect((await refusalOf(returns.request(order, { requestedAt }))).code).toBe('return_window_closed');
    }
    const lastMoment = new Date(Date.parse(midnight(9)) - 1).toISOString();
    const request = await returns.request(order, { requestedAt: lastMoment });
    expect((await detail(request)).windowEndsOn).toBe(addDays(today('Asia/Tokyo'), -10));
  });

  test('shows its photos to its seller and to no other', async () => {
    const { ids } = await server.marketplace(mediaApi.marketplaceUpload, { files });
    const order = await seller.deliveredOrder([[await seller.product(), 1]]);
    expect((await returns.request(order, { photoIds: ids })).photoIds).toEqual(ids);
    const params = { id: ids[0]! };
    expect(await seller.api(mediaApi.get, { params })).toBeInstanceOf(Buffer);
    expect((await refusalOf((await server.newSeller()).api(mediaApi.get, { params }))).status).toBe(404);
  });
});

describe('deciding', () => {
  test('the buyer side is told the instructions and the reason', async () => {
    const [first, second] = [await returns.requested(seller), await returns.requested(seller)];
    await approve(first, 'Send to dock 4');
    await end(second);
    const decisions = async () =>
      (await server.marketplace(eventApi.list, { query: { limit: 200 } })).items.filter(
        (event) => event.sellerId === seller.id && event.type.startsWith('return.'),
      );
    await expect.poll(decisions).toMatchObject([
      { type: 'return.approved', data: { returnId: first.id, instructions: 'Send to dock 4' } },
      { type: 'return.ended', data: { returnId: second.id, reason: 'Goods were used' } },
    ]);
  });

  test('of two who decide at once, one wins and the other is told who', async () => {
    const request = await returns.requested(seller);
    const outcomes = await Promise.allSettled([approve(request), approve(request)]);
    expect(outcomes.filter((outcome) => outcome.status === 'rejected')).toMatchObject([
      {
        reason: { status: 409, message: `Return ${request.number} was already approved by ${seller.email}.` },
      },
    ]);
    expect((await detail(request)).timeline.map((entry) => entry.event)).toEqual(['requested', 'approved']);
  });

  test('approving several skips the one that was ended meanwhile', async () => {
    const [open, ended] = [await returns.requested(seller), await returns.requested(seller)];
    await end(ended);
    const body = { ids: [open.id, ended.id, open.id], instructions: 'Dock 4' };
    expect(await seller.api(returnApi.approveMany, { body })).toMatchObject({
      approved: [{ id: open.id, status: 'approved', instructions: 'Dock 4' }],
      refused: [{ id: ended.id, message: expect.stringContaining('already ended') }],
    });
    const counts = { requested: 0, approved: 1, received: 0, refunded: 0, ended: 1 };
    expect(await seller.api(returnApi.counts, {})).toEqual(counts);
  });

  test.each([
    { restock: true, stock: 100 },
    { restock: false, stock: 97 },
  ])('receiving twice with restock $restock leaves $stock in stock', async ({ restock, stock }) => {
    const product = await seller.product();
    const request = await returns.request(await seller.deliveredOrder([[product, 3]]));
    const { ids } = await seller.api(mediaApi.upload, { files });
    const receive = () =>
      seller.api(returnApi.receive, { params: request, body: { restock, photoIds: ids } });
    expect((await refusalOf(receive())).message).toContain('approved first');
    await approve(request);
    await Promise.allSettled([receive(), receive()]);
    expect(await seller.stockOf(product)).toBe(stock);
    expect(await detail(request)).toMatchObject({
      status: 'received',
      conditionPhotoIds: ids,
      canEnd: false,
    });
    expect((await refusalOf(end(request))).code).toBe('invalid_status');
  });
});

describe('reading', () => {
  test('queues list the longest waiting first, page by key and search every word', async () => {
    const teapot = await seller.product({ name: 'Émail Teapot 100%' });
    const first = await returns.request(
      await seller.deliveredOrder([[teapot, 1]], { buyerCompany: 'Kiln & Co' }),
    );
    const [second, third] = [await returns.requested(seller), await returns.requested(seller)];
    expect(await listed({})).toEqual([third.id, second.id, first.id]);
    const page = await seller.api(returnApi.list, { query: { status: 'requested', limit: 2 } });
    expect(page.items.map((item) => item.id)).toEqual([first.id, second.id]);
    expect(await listed({ status: 'requested', cursor: page.nextCursor! })).toEqual([third.id]);
    for (const q of ['kiln ÉMAIL', '%', first.number, `#${first.orderNumber}`]) {
      expect(await listed({ q })).toEqual([first.id]);
    }
    expect((await refusalOf(listed({ cursor: 'broken' }))).status).toBe(400);
  });

  test("the detail weighs a return against the buyer's and the product's others", async () => {
    const product = await seller.product();
    const earlier = await returns.request(await seller.deliveredOrder([[product, 10]]), { qty: 2 });
    const ended = await end(await returns.request(await seller.deliveredOrder([[product, 5]])));
    await seller.deliveredOrder([[product, 20]], { buyerCompany: 'Kiln & Co' });
    const request = await returns.request(await seller.deliveredOrder([[product, 5]]));
    expect(await detail(request)).toMatchObject({
      nextWaitingId: earlier.id,
      orderPayoutAmount: '45.00',
      nextPayout: { amount: '360.00', estimated: true },
      history: {
        buyer: { otherOrders: 2, otherSales: '150.00', endedReturns: 1, latestReturns: [ended, earlier] },
        product: { unitsSold: 40, unitsReturned: 2, otherReturns: 1 },
      },
    });
  });

  test("another seller's return does not exist", async () => {
    const request = await returns.requested(await server.newSeller());
    const attempts = [
      detail(request),
      approve(request),
      end(request),
      seller.api(returnApi.receive, { params: request, body: { restock: true } }),
      seller.api(returnApi.ofOrder, { params: { id: request.orderId } }),
      seller.api(refundApi.create, { body: { returnId: request.id, amount: '1' } }),
    ];
    for (const refusal of await Promise.all(attempts.map(refusalOf))) expect(refusal.status).toBe(404);
    const result = await seller.api(returnApi.approveMany, { body: { ids: [request.id] } });
    expect([result.refused[0]?.code, await listed({})]).toEqual(['not_found', []]);
  });
});

test('the audit finds a return that disagrees with its refunds', async () => {
  const { id } = await returns.received(seller);
  const claim = (amount: number) =>
    sql`update returns set claimed = ${amount} where id = ${id}`.execute(server.services.db);
  await claim(5);
  expect(await server.audit()).toEqual([expect.stringContaining(id)]);
  await claim(0);
});
