import { randomUUID } from 'node:crypto';
import { foldCase, type Page } from '@seller-console/domain';
import { buyerThreadApi, threadApi } from '@seller-console/domain/inbox';
import { orderApi } from '@seller-console/domain/orders';
import { productApi } from '@seller-console/domain/products';
import { returnApi } from '@seller-console/domain/returns';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { containing } from '../src/platform/database/connection';
import { isQuickToRead, SAMPLE_ROWS, type List } from '../src/platform/database/searching';
import { newId } from '../src/platform/ids';
import { sellerById } from '../src/platform/seller-scope';
import type { TestSeller } from './support/marketplace';
import { returnFixtures } from './support/returns';
import { testServer } from './support/test-server';

vi.mock('../src/platform/database/searching', { spy: true });
vi.mock('../src/platform/ids', { spy: true });

const server = await testServer();
const NAMES = [
  'Épicerie du Port',
  "O'Neill & Sons: 100% cotton",
  'Back\\slash | (a_b) !*',
  'Магазин Север',
  '東京商事 😀',
  'Internationalehandelsgesellschaft Nord',
  'Internationalehandelsgesellschaft Süd',
];
const TIMES = ['2021-06-01T00:00:00Z', '2023-12-31T23:59:59.999Z', '2024-01-01T00:00:00Z'];

/** Each name at each time, so that a search spans years and meets ties. */
async function furnish(seller: TestSeller): Promise<void> {
  for (const [index, name] of NAMES.entries()) {
    const product = await seller.product({ name });
    for (const at of TIMES) {
      const fields = { buyerCompany: name, placedAt: at };
      await seller.order([[product, 1]], fields);
      const order = await seller.deliveredOrder([[product, 1]], { ...fields, deliveredAt: at });
      await returnFixtures(server).request(order, { requestedAt: at });
      const thread = { sellerId: seller.id, buyerCompany: name, kind: 'message', at } as const;
      const body = `About ${NAMES.at(index - 1)}`;
      await server.marketplace(buyerThreadApi.start, { body: { ...thread, body } });
    }
  }
}

// The index tells sellers apart by the end of their ids, so these two share all their keys.
vi.mocked(newId).mockImplementation(() => `${randomUUID().slice(0, 24)}000000000000`);
const [seller, neighbour] = await Promise.all([server.newSeller(), server.newSeller()]);
vi.mocked(newId).mockReset();
await Promise.all([furnish(seller), furnish(neighbour)]);

const fragment = fc
  .tuple(fc.constantFrom(...NAMES, '1000 nobody'), fc.nat(25), fc.integer({ min: 1, max: 40 }))
  .map(([name, start, length]) =>
    [...name]
      .slice(start, start + length)
      .join('')
      .trim(),
  )
  .filter((text) => text !== '');
const hasWords = (text: string, q: string): boolean =>
  q.split(' ').every((word) => foldCase(text).includes(foldCase(word)));
const unspaced = (text: string | null): string => (text ?? '').replaceAll(' ', '');

type Asked = { q?: string; cursor?: string; limit?: number };

async function idsFound(list: (query: Asked) => Promise<Page<{ id: string }>>, q: string, limit: number) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await list({ q, cursor, limit });
    ids.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

/** Reading a search four at a time must give what filtering the whole list gives. */
async function expectComplete<Item extends { id: string }>(
  list: (query: Asked) => Promise<Page<Item>>,
  matches: (item: Item, q: string) => boolean,
): Promise<void> {
  const { items: all } = await list({ limit: 200 });
  expect(all.length).toBeGreaterThan(4);
  const property = fc.asyncProperty(fragment, async (q) => {
    expect(await idsFound(list, q, 4)).toEqual(all.filter((item) => matches(item, q)).map((item) => item.id));
  });
  await fc.assert(property, { seed: 9, numRuns: 40, examples: NAMES.map((name) => [name]) });
}

describe.each([
  ['reading in order', true],
  ['the index', false],
])('a search by %s', (_way, quick) => {
  function takeThatWay(): void {
    vi.mocked(isQuickToRead).mockResolvedValue(quick);
    onTestFinished(() => {
      expect(isQuickToRead).toHaveBeenCalled();
      vi.mocked(isQuickToRead).mockReset();
    });
  }

  test.each([undefined, 'placed'] as const)('finds every order of the status %s', async (status) => {
    takeThatWay();
    await expectComplete(
      (query) => seller.api(orderApi.list, { query: { ...query, status } }),
      ({ number, ref, buyerCompany, trackingNo }, q) =>
        [number, ref, buyerCompany, trackingNo].some((text) => hasWords(unspaced(text), unspaced(q))),
    );
  });

  test.each([undefined, 'requested'] as const)('finds every return of the status %s', async (status) => {
    takeThatWay();
    await expectComplete(
      (query) => seller.api(returnApi.list, { query: { ...query, status } }),
      (item, q) => hasWords(`#${item.number} #${item.orderNumber} ${item.buyerCompany} ${item.sku}`, q),
    );
  });

  test.each([undefined, 'placed', 'delivered'] as const)(
    'finds by SKU the orders of the status %s',
    async (status) => {
      takeThatWay();
      const { sku, name } = (await seller.api(productApi.list, {})).items[0]!;
      const list = (query: Asked) => seller.api(orderApi.list, { query: { ...query, status } });
      const expected = (await list({ limit: 200 })).items.filter((order) => order.firstItemName === name);
      expect(expected).toHaveLength(TIMES.length * (status ? 1 : 2));
      expect(await idsFound(list, sku, 1)).toEqual(expected.map((order) => order.id));
    },
  );

  test('finds every thread', async () => {
    takeThatWay();
    await expectComplete(
      (query) => seller.api(threadApi.list, { query }),
      (item, q) => [item.buyerCompany, item.preview].some((text) => foldCase(text).includes(foldCase(q))),
    );
  });

  test('follows a corrected tracking number', async () => {
    takeThatWay();
    const { api, deliveredOrder, product } = await server.newSeller();
    const { id } = await deliveredOrder([[await product(), 1]]);
    const find = async (q: string) =>
      (await api(orderApi.list, { query: { q } })).items.map((item) => item.id);
    for (const trackingNo of ['WRONG 77', 'RIGHT 88']) {
      await api(orderApi.correctTracking, { params: { id }, body: { trackingNo } });
    }
    expect([await find('ong7'), await find('ght8')]).toEqual([[], [id]]);
  });
});

test('the two sellers share a part of the index', async () => {
  const { rows } = await sql`
    select search_scope(${seller.id}, '') = search_scope(${neighbour.id}, '') as shared`.execute(
    server.services.db,
  );
  expect(rows).toEqual([{ shared: true }]);
});

test('a search finds every product', () =>
  expectComplete(
    (query) => seller.api(productApi.list, { query }),
    (item, q) => hasWords(`${item.name} ${item.sku}`, q),
  ));

test('a list is read in order while it is short, or while its first rows fill a page', async () => {
  const { db } = server.services;
  const scope = { db, seller: await sellerById(db, (await server.newSeller()).id) };
  const add = (rows: number, text: string) =>
    sql`
      insert into threads (seller_id, id, buyer_company, kind, started_by, search_key)
      select ${scope.seller.id}, gen_random_uuid(), '', 'message', 'buyer', ${text}
      from generate_series(1, ${rows})`.execute(db);
  const where = [sql`seller_id = ${scope.seller.id}`];
  const list: List = { table: 'threads', where, sortedBy: ['last_at', 'id'], direction: 'desc', limit: 5 };
  const quick = (word: string) => isQuickToRead(scope, list, sql`search_key like ${containing(word)}`);

  await add(SAMPLE_ROWS, 'common');
  expect(await quick('rare')).toBe(true);
  await add(4, 'rare');
  expect([await quick('common'), await quick('rare')]).toEqual([true, false]);
});

test('the audit finds a search entry that differs from its record', async () => {
  const { items } = await seller.api(returnApi.list, {});
  const setWords = (words: unknown) =>
    sql`update search_entries set words = ${words} where record_id = ${items[0]!.id}`.execute(
      server.services.db,
    );
  await setWords(sql`words || 'x'`);
  expect(await server.audit()).toEqual([expect.stringContaining(items[0]!.id)]);
  await setWords(sql`left(words, -1)`);
});
