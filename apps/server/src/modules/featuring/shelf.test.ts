import { randomUUID } from 'node:crypto';
import { featuringApi, MAX_FEATURED, type ShelfEdit } from '@seller-console/domain/featuring';
import { catalogueApi, productApi, type Product } from '@seller-console/domain/products';
import { orderApi } from '@seller-console/domain/orders';
import { expect, test } from 'vitest';
import type { TestSeller } from '../../../test/support/marketplace';
import { refusalOf, testServer } from '../../../test/support/test-server';

const { newSeller, marketplace } = await testServer();

const idsOf = (products: Pick<Product, 'id'>[]): string[] => products.map((product) => product.id);
const edit = (seller: TestSeller, body: ShelfEdit) => seller.api(featuringApi.edit, { body });
const shelfOf = async (seller: TestSeller) => idsOf((await seller.api(featuringApi.list, {})).items);

async function sellerWith(products: number, featured: number): Promise<[TestSeller, string[]]> {
  const seller = await newSeller();
  const ids = idsOf(await Promise.all(Array.from({ length: products }, () => seller.product())));
  await seller.api(featuringApi.replace, { body: { productIds: ids.slice(0, featured) } });
  return [seller, ids];
}

test('the catalogue and the preview serve the order that the seller sets', async () => {
  const [seller, [a, b, c, d]] = await sellerWith(4, 2);
  const productIds = [c!, a!, d!];
  const answer = await seller.api(featuringApi.replace, { body: { productIds } });
  expect(idsOf(answer.items)).toEqual(productIds);
  const catalogue = await marketplace(catalogueApi.list, { query: { sellerId: seller.id } });
  expect(idsOf(catalogue.items)).toEqual([c, a, d, b]);
  expect((await seller.api(featuringApi.preview, {})).items).toEqual(catalogue.items.slice(0, 3));
});

test('of ten toggles at once with three places free, three succeed', async () => {
  const [seller, ids] = await sellerWith(MAX_FEATURED + 7, MAX_FEATURED - 3);
  const outcomes = await Promise.allSettled(
    ids.slice(-10).map((id) => seller.api(productApi.update, { params: { id }, body: { featured: true } })),
  );
  const refused = outcomes.filter((outcome) => outcome.status === 'rejected');
  expect(refused).toMatchObject(Array(7).fill({ reason: { status: 409, code: 'shelf_full' } }));
  expect(await shelfOf(seller)).toHaveLength(MAX_FEATURED);
});

test('several products are featured together or not at all, and a full shelf takes a swap', async () => {
  const [seller, ids] = await sellerWith(MAX_FEATURED + 1, MAX_FEATURED - 1);
  const [last, extra] = ids.slice(-2) as [string, string];
  const refusal = await refusalOf(edit(seller, { action: 'add', productIds: [last, extra] }));
  expect(refusal.message).toBe('You can feature 24 products, and only 1 place is free.');
  await edit(seller, { action: 'add', productIds: [last] });
  await edit(seller, { action: 'swap', productId: ids[2]!, replacementId: extra });
  expect(await shelfOf(seller)).toEqual([ids[0], ids[1], extra, ...ids.slice(3, MAX_FEATURED)]);
});

test('edits from two devices at once all take effect', async () => {
  const [seller, [a, b, c, d]] = await sellerWith(4, 3);
  await Promise.all([
    edit(seller, { action: 'move', productId: c!, position: 0 }),
    edit(seller, { action: 'remove', productId: a! }),
    edit(seller, { action: 'add', productIds: [d!] }),
  ]);
  expect(await shelfOf(seller)).toEqual([c, b, d]);
});

test('a whole list based on an older shelf is refused', async () => {
  const [seller, ids] = await sellerWith(3, 3);
  const body = { productIds: [ids[1]!, ids[0]!], expected: ids.slice(0, 2) };
  expect((await refusalOf(seller.api(featuringApi.replace, { body }))).code).toBe('shelf_changed');
  expect(await shelfOf(seller)).toEqual(ids);
});

test('reordering, pausing and accepting at once neither deadlock nor leave a paused product featured', async () => {
  const [seller, ids] = await sellerWith(8, 6);
  const lines = ids.map((id): [{ id: string }, number] => [{ id }, 1]);
  const orders = await Promise.all([1, 2, 3, 4].map(() => seller.order(lines)));
  const paused = ids.slice(5);
  const outcomes = await Promise.allSettled([
    ...paused.map((id) => edit(seller, { action: 'add', productIds: [id], position: 0 })),
    ...paused.map((id) => seller.api(productApi.pause, { params: { id } })),
    ...ids.map((productId) => edit(seller, { action: 'move', productId, position: 0 })),
    ...orders.map((params) => seller.api(orderApi.accept, { params })),
  ]);
  for (const outcome of outcomes.filter((each) => each.status === 'rejected')) {
    expect(outcome.reason).toMatchObject({ code: 'not_active' });
  }
  expect((await shelfOf(seller)).sort()).toEqual(ids.slice(0, 5).sort());
});

test("drafts, repeats, unknown ids and another seller's products are refused", async () => {
  const [[seller, ids], [, others]] = await Promise.all([sellerWith(1, 1), sellerWith(1, 1)]);
  const draft = await seller.draft();
  const statusFor = async (productIds: string[]) =>
    (await refusalOf(seller.api(featuringApi.replace, { body: { productIds } }))).status;
  expect(await statusFor([draft.id])).toBe(409);
  expect(await statusFor([...ids, ...ids])).toBe(400);
  expect(await statusFor([randomUUID()])).toBe(404);
  expect(await statusFor(others)).toBe(404);
  expect(await shelfOf(seller)).toEqual(ids);
});

test('undoing a removal brings back its place, its start and its end date', async () => {
  const [seller, ids] = await sellerWith(3, 3);
  const id = ids[1]!;
  const before = await seller.api(featuringApi.setEnd, { params: { id }, body: { endsOn: '2199-01-01' } });
  await edit(seller, { action: 'remove', productId: id });
  expect(await edit(seller, { action: 'add', productIds: [id], position: 1 })).toEqual(before);
});

test('the other device hears of a change', async () => {
  const [seller, ids] = await sellerWith(1, 0);
  const socket = await seller.connect();
  const heard = new Promise((resolve) => socket.once('data:changed', resolve));
  await edit(seller, { action: 'add', productIds: ids });
  expect(await heard).toMatchObject({ topics: expect.arrayContaining(['products']) });
  socket.close();
});
