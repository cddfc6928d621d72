import { addDays, today } from '@seller-console/domain';
import { sellerApi } from '@seller-console/domain/accounts';
import { offerApi } from '@seller-console/domain/offers';
import { catalogueApi, productApi, type CatalogueItem } from '@seller-console/domain/products';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { TestSeller } from '../../../test/support/marketplace';
import { testServer } from '../../../test/support/test-server';

const { newSeller, marketplace, services } = await testServer();

async function wholeCatalogue(sellerId?: string, limit = 2): Promise<CatalogueItem[]> {
  const items: CatalogueItem[] = [];
  let cursor: string | undefined;
  do {
    const page = await marketplace(catalogueApi.list, { query: { sellerId, limit, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** Features the names that start with a star, in the order given. */
async function sellerOf(...names: string[]): Promise<TestSeller> {
  const seller = await newSeller();
  for (const name of names) {
    const params = await seller.product({ name: name.replace('*', '') });
    await seller.api(productApi.update, { params, body: { featured: name.startsWith('*') } });
  }
  return seller;
}

const namesOf = (items: CatalogueItem[]): string[] => items.map((item) => item.name);

test.each([1, 2, 3, 50])('featured products come first in their order, in pages of %i', async (limit) => {
  const seller = await sellerOf('*Whisk', 'Bowl', '*Apron', '*Mug', 'Tray', 'Jug');
  await seller.draft({ name: 'Drafted' });
  await seller.api(productApi.pause, { params: await seller.product({ name: 'Paused' }) });
  expect(namesOf(await wholeCatalogue(seller.id, limit))).toEqual([
    'Whisk',
    'Apron',
    'Mug',
    'Bowl',
    'Jug',
    'Tray',
  ]);
});

test('the catalogue of all sellers leaves out a suspended one, and leads with every shelf', async () => {
  const [open, suspended] = await Promise.all([sellerOf('Ladle', '*Sieve'), sellerOf('*Hidden')]);
  await marketplace(sellerApi.setStatus, { params: { id: suspended.id }, body: { status: 'suspended' } });
  const items = await wholeCatalogue();
  const featured = items.map((item) => item.featured);
  expect(featured.lastIndexOf(true)).toBe(featured.indexOf(false) - 1);
  expect(namesOf(items.filter((item) => item.sellerId === open.id))).toEqual(['Sieve', 'Ladle']);
  expect(namesOf(items)).not.toContain('Hidden');
  expect(await wholeCatalogue(suspended.id)).toEqual([]);
});

test('a feature past its end is an ordinary product at once', async () => {
  const seller = await sellerOf('*Whisk', 'Bowl');
  await sql`
    update products set featured_ends_at = now() - interval '1 second'
    where seller_id = ${seller.id} and featured_position is not null`.execute(services.db);
  expect(await wholeCatalogue(seller.id)).toMatchObject([
    { name: 'Bowl' },
    { name: 'Whisk', featured: false },
  ]);
});

test("an item carries today's price bands, and its price at the minimum order", async () => {
  const seller = await newSeller();
  const params = await seller.product({ unitPrice: '100', moq: 12 });
  const day = today('America/New_York');
  for (const [value, minQty, from] of [
    ['15', 21, -1],
    ['10', 11, -1],
    ['50', 1, 5],
  ] as const) {
    const dates = { startsAt: addDays(day, from), endsAt: addDays(day, 9) };
    await seller.api(offerApi.create, { params, body: { type: 'percent', value, minQty, ...dates } });
  }
  expect(await wholeCatalogue(seller.id)).toMatchObject([
    {
      unitPrice: '100.00',
      offerPrice: '90.00',
      currency: 'USD',
      offers: [
        { minQty: 11, maxQty: 20, unitPrice: '90.00' },
        { minQty: 21, maxQty: null, unitPrice: '85.00' },
      ],
    },
  ]);
});
