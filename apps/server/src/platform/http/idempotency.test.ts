import { eventApi } from '@seller-console/domain/events';
import { orderApi } from '@seller-console/domain/orders';
import { productApi } from '@seller-console/domain/products';
import { expect, test } from 'vitest';
import type { TestSeller } from '../../../test/support/marketplace';
import { refusalOf, testServer } from '../../../test/support/test-server';

const server = await testServer();

function create(seller: TestSeller, idempotencyKey: string, fields = {}) {
  const figures = { unitPrice: '2.50', moq: 1, stock: 3, lowStockThreshold: 1 };
  const body = { name: 'Tin mug', sku: 'MUG', categoryId: seller.categoryId, ...figures, ...fields };
  return seller.api(productApi.create, { body, idempotencyKey });
}

test('the same key and body give the first answer again, even at the same moment', async () => {
  const seller = await server.newSeller();
  const [first, ...rest] = await Promise.all([1, 2, 3, 4].map(() => create(seller, 'key')));
  expect(rest).toEqual([first, first, first]);
  expect((await seller.api(productApi.list, {})).items).toHaveLength(1);
});

test('a key belongs to its caller, and to one request', async () => {
  const [one, other] = [await server.newSeller(), await server.newSeller()];
  await create(one, 'key');
  expect((await create(other, 'key')).sellerId).toBe(other.id);
  expect((await refusalOf(create(one, 'key', { sku: 'CUP' }))).code).toBe('idempotency_key_reused');
});

test('a refusal stores nothing, not even its key', async () => {
  const seller = await server.newSeller();
  expect((await refusalOf(create(seller, 'key', { unitPrice: '2.505' }))).fields).toHaveProperty('unitPrice');
  expect((await create(seller, 'key')).unitPrice).toBe('2.50');
});

test('a repeated accept is announced to the marketplace once', async () => {
  const seller = await server.newSeller();
  const { id } = await seller.order([[await seller.product(), 1]]);
  await seller.api(orderApi.accept, { params: { id }, idempotencyKey: 'accept' });
  await seller.api(orderApi.accept, { params: { id }, idempotencyKey: 'accept' });
  const { items } = await server.marketplace(eventApi.list, {});
  expect(items.filter((event) => event.data.orderId === id).map((event) => event.type)).toEqual([
    'order.accepted',
  ]);
});
