import { randomUUID } from 'node:crypto';
import { productApi, type ProductChanges, type ProductQuery } from '@seller-console/domain/products';
import { describe, expect, test } from 'vitest';
import type { TestSeller } from '../../../test/support/marketplace';
import { refusalOf, testServer } from '../../../test/support/test-server';

const { newSeller } = await testServer();

async function namesFound(seller: TestSeller, query: Partial<ProductQuery>): Promise<string[]> {
  return (await seller.api(productApi.list, { query })).items.map((product) => product.name);
}

describe('fields', () => {
  test.each([
    ['name', 'ab'],
    ['name', 'x'.repeat(121)],
    ['name', 'nul\0byte'],
    ['unitPrice', '0.00'],
    ['unitPrice', '-1'],
    ['unitPrice', '1.005'],
    ['unitPrice', '9'.repeat(20)],
    ['moq', 0],
    ['sku', '  '],
    ['lowStockThreshold', 2 ** 40],
    ['categoryId', randomUUID()],
    ['imageIds', [randomUUID()]],
    ['imageIds', Array.from({ length: 9 }, () => randomUUID())],
  ])('a bad %s is refused when creating and when editing (%#)', async (field, value) => {
    const seller = await newSeller();
    const product = await seller.draft();
    const body = { [field]: value };
    for (const call of [
      () => seller.draft(body),
      () => seller.api(productApi.update, { params: product, body }),
    ]) {
      expect(await refusalOf(call())).toMatchObject({ status: 400, fields: { [field]: expect.any(String) } });
    }
    expect((await seller.api(productApi.list, {})).items).toEqual([product]);
  });

  test('a yen price takes no decimals', async () => {
    const seller = await newSeller({ currency: 'JPY' });
    expect((await refusalOf(seller.draft({ unitPrice: '10.5' }))).message).toBe('JPY has no decimals.');
  });

  test('a SKU is trimmed text, unique to its seller whatever its case', async () => {
    const [seller, other] = await Promise.all([newSeller(), newSeller()]);
    expect((await seller.draft({ sku: ' 0017 ' })).sku).toBe('0017');
    const params = await seller.draft({ sku: '17' });
    await seller.draft({ sku: 'Äb-1' });
    await other.draft({ sku: 'Äb-1' });
    expect((await refusalOf(seller.draft({ sku: 'äB-1' }))).code).toBe('sku_taken');
    const renaming = seller.api(productApi.update, { params, body: { sku: 'ÄB-1' } });
    expect((await refusalOf(renaming)).code).toBe('sku_taken');
  });

  test('an edit changes the fields given, and never the stock', async () => {
    const seller = await newSeller();
    const before = await seller.product({ description: 'Enamel', stock: 7 });
    const changes = { name: 'Camp mug', unitPrice: '12.50', description: '', lowStockThreshold: 7 };
    const body = { ...changes, stock: 999 } as ProductChanges;
    const after = await seller.api(productApi.update, { params: before, body });
    expect(after).toEqual({ ...before, ...changes, lowStock: true, updatedAt: after.updatedAt });
    expect(await namesFound(seller, { q: 'CAMP' })).toEqual(['Camp mug']);
  });
});

describe('status', () => {
  test('check 2: a seller under review is told "Awaiting approval", and the product stays a draft', async () => {
    const seller = await newSeller({ approved: false });
    const params = await seller.draft();
    expect((await refusalOf(seller.api(productApi.publish, { params }))).message).toBe('Awaiting approval');
    expect((await seller.api(productApi.get, { params })).status).toBe('draft');
  });

  test('pausing unfeatures a product and stops its orders until it is published again', async () => {
    const seller = await newSeller();
    const params = await seller.product();
    expect((await seller.api(productApi.update, { params, body: { featured: true } })).featured).toBe(true);
    expect(await seller.api(productApi.pause, { params })).toMatchObject({
      status: 'paused',
      featured: false,
    });
    await refusalOf(seller.order([[params, 1]]));
    expect(await seller.api(productApi.publish, { params })).toMatchObject({
      status: 'active',
      featured: false,
    });
  });

  test('a draft can be neither paused nor featured, and a refused edit stores nothing', async () => {
    const seller = await newSeller();
    const params = await seller.draft();
    expect((await refusalOf(seller.api(productApi.pause, { params }))).code).toBe('invalid_status');
    await refusalOf(seller.api(productApi.update, { params, body: { featured: true, name: 'Renamed' } }));
    expect(await seller.api(productApi.get, { params })).toEqual(params);
  });

  test('a product without orders is deleted, which frees its SKU', async () => {
    const seller = await newSeller();
    const params = await seller.product({ sku: 'MUG' });
    await seller.api(productApi.update, { params, body: { featured: true } });
    expect((await seller.api(productApi.remove, { params })).deleted).toBe(true);
    expect((await refusalOf(seller.api(productApi.get, { params }))).status).toBe(404);
    expect((await seller.draft({ sku: 'MUG' })).sku).toBe('MUG');
  });

  test('a product with orders is archived instead, and can be restored as a draft', async () => {
    const seller = await newSeller();
    const params = await seller.product({ name: 'Camp mug' });
    await seller.api(productApi.update, { params, body: { featured: true } });
    await seller.order([[params, 1]]);
    const archived = { status: 'archived', featured: false, deleted: false };
    expect(await seller.api(productApi.remove, { params })).toMatchObject(archived);
    expect(await namesFound(seller, {})).toEqual([]);
    expect(await namesFound(seller, { status: 'archived' })).toEqual(['Camp mug']);
    expect((await refusalOf(seller.api(productApi.publish, { params }))).code).toBe('invalid_status');
    expect((await seller.api(productApi.restore, { params })).status).toBe('draft');
  });

  test('when a delete races an order, either the order is refused or the product is archived', async () => {
    const seller = await newSeller();
    for (let round = 0; round < 10; round += 1) {
      const params = await seller.product();
      const [order, removed] = await Promise.all([
        seller.order([[params, 1]]).catch((refusal: unknown) => refusal),
        seller.api(productApi.remove, { params }),
      ]);
      expect(order).toMatchObject({ status: removed.deleted ? 400 : 'placed' });
    }
  });
});

describe('list', () => {
  test('search takes words in any order from the name and SKU, and % and _ as they are', async () => {
    const seller = await newSeller();
    await seller.draft({ name: 'Red Enamel Mug', sku: 'KM-100' });
    await seller.draft({ name: '100% cotton Émail towel', sku: 'T_1' });
    expect(await namesFound(seller, { q: 'mug  red km-1' })).toEqual(['Red Enamel Mug']);
    for (const q of ['%', '_', 'éMAIL']) {
      expect(await namesFound(seller, { q })).toEqual(['100% cotton Émail towel']);
    }
    expect(await namesFound(seller, { q: 'mug "towel\\' })).toEqual([]);
  });

  test('pages of equal names miss and repeat nothing', async () => {
    const seller = await newSeller();
    const made = await Promise.all([1, 2, 3].map(() => seller.draft({ name: 'Same name' })));
    const first = await seller.api(productApi.list, { query: { limit: 2 } });
    const second = await seller.api(productApi.list, { query: { limit: 2, cursor: first.nextCursor! } });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(made.map(({ id }) => id).sort());
    expect(second.nextCursor).toBeNull();
  });

  test('the filters and their counts agree', async () => {
    const seller = await newSeller();
    await seller.draft({ name: 'Drafted' });
    await seller.product({ name: 'Plain' });
    await seller.api(productApi.update, {
      params: await seller.product({ name: 'Star' }),
      body: { featured: true },
    });
    expect(await namesFound(seller, { featured: true })).toEqual(['Star']);
    expect(await namesFound(seller, { featured: false, status: 'active' })).toEqual(['Plain']);
    expect(await seller.api(productApi.counts, {})).toEqual({
      draft: 1,
      active: 2,
      paused: 0,
      archived: 0,
      featured: 1,
    });
  });
});

test("another seller's product is not found", async () => {
  const [seller, other] = await Promise.all([newSeller(), newSeller()]);
  const params = await seller.product();
  const { get, update, publish, pause, restore, remove } = productApi;
  const calls = [
    ...[get, publish, pause, restore, remove].map((route) => other.api(route, { params })),
    ...[{ name: 'Taken over' }, { featured: true }, {}].map((body) => other.api(update, { params, body })),
  ];
  for (const refusal of await Promise.all(calls.map(refusalOf))) expect(refusal.status).toBe(404);
  expect(await seller.api(get, { params })).toEqual(params);
});
