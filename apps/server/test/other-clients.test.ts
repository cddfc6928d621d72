import { orderApi } from '@seller-console/domain/orders';
import { categoryApi } from '@seller-console/domain/products';
import { buyerThreadApi } from '@seller-console/domain/inbox';
import { expect, test } from 'vitest';
import { importSheet, productsBySku } from './support/sheets';
import { refusalOf, testServer } from './support/test-server';

const server = await testServer({ ACCESS_TOKEN_SECONDS: String(365 * 86_400) });
const seller = await server.newSeller();
const product = await seller.product();
const headers = { authorization: `Bearer ${seller.accessToken}` };
const UNSET = null as never;
const SHEET = 'SKU,Name,Price,Stock\nS-1,Tin mug,2.50,4\n';

test('null stands for an optional field that is left out', async () => {
  expect(await seller.draft({ description: UNSET, imageIds: UNSET })).toMatchObject({
    description: '',
    imageIds: [],
  });
  const unset = { placedAt: UNSET, feeAmount: UNSET, deliveredAt: UNSET };
  const order = await seller.deliveredOrder([[product, 2, UNSET]], unset);
  expect(order).toMatchObject({ status: 'delivered', subtotal: '20.00', feeAmount: '2.00' });
});

test('null is refused for a required field, and keeps its meaning where it has one', async () => {
  expect((await refusalOf(seller.draft({ name: UNSET }))).fields).toEqual({ name: 'This is required.' });
  const params = await seller.deliveredOrder([[product, 1]]);
  await seller.api(orderApi.correctTracking, { params, body: { trackingNo: 'A', carrier: 'Post' } });
  const corrected = await seller.api(orderApi.correctTracking, {
    params,
    body: { trackingNo: 'A', carrier: null },
  });
  expect(corrected.carrier).toBeNull();
});

test('a socket with a long-lived token stays open, and takes null for an optional field', async () => {
  const socket = await seller.connect();
  const body = { sellerId: seller.id, buyerCompany: 'Quay Stores', kind: 'message', body: 'Hello' } as const;
  const { id: threadId } = await server.marketplace(buyerThreadApi.start, { body });
  const answer = await socket.timeout(10_000).emitWithAck('thread:read', { threadId, upToSeq: null });
  expect(answer).toMatchObject({ thread: { unreadCount: 0 } });
  socket.close();
});

test.each(['products?q=&status=&cursor=&limit=', 'stats?period=&until=&productId='])(
  'empty values in %s are left out',
  async (address) => {
    const read = async (path?: string) => (await fetch(`${server.url}/api/${path}`, { headers })).json();
    expect(await read(address)).toEqual(await read(address.split('?')[0]));
  },
);

test('an import takes empty form fields, but not a dryRun with no value', async () => {
  expect((await importSheet(seller, SHEET, { dryRun: true, columns: '' })).created).toBe(1);
  const body = new FormData();
  body.append('file', new Blob([SHEET]), 'products.csv');
  const response = await fetch(`${server.url}/api/products/import?dryRun`, { method: 'POST', headers, body });
  expect(response.status).toBe(400);
  expect(await productsBySku(seller)).not.toHaveProperty('S-1');
});

test('coordinates are numbers or decimal strings, and blank ones are not 0, 0', async () => {
  const at = (buyerLat: unknown, buyerLng: unknown) =>
    seller.order([[product, 1]], { buyerLat, buyerLng } as never);
  expect(await at('48.85', -2)).toMatchObject({ buyerLat: 48.85, buyerLng: -2 });
  expect(await at('', '')).toMatchObject({ buyerLat: null, buyerLng: null });
  expect(Object.keys((await refusalOf(at(true, '181'))).fields!).sort()).toEqual(['buyerLat', 'buyerLng']);
});

test('categories come in pages when a limit is given', async () => {
  await server.marketplace(categoryApi.create, { body: { name: 'Garden' } });
  const first = await seller.api(categoryApi.list, { query: { limit: 1 } });
  expect(first.items).toMatchObject([{ name: 'Garden' }]);
  const rest = await seller.api(categoryApi.list, { query: { limit: 1, cursor: first.nextCursor! } });
  expect(rest).toMatchObject({ items: [{ name: 'Kitchen' }], nextCursor: null });
});
