import { orderApi, type OrderFilter } from '@seller-console/domain/orders';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { refusalOf, testServer } from '../../../test/support/test-server';

const server = await testServer();
const seller = await server.newSeller({ timeZone: 'Asia/Tokyo' });
const mugs = await seller.product({ name: 'Mugs', sku: 'MUG-01', stock: 10 });
const bowls = await seller.product({ name: 'Bowls', sku: '0017', stock: 100 });

const march = await seller.order(
  [
    [mugs, 6],
    [mugs, 6],
  ],
  { ref: 'march', buyerCompany: 'Épicerie du Port', buyerCountry: 'FR', placedAt: '2026-03-31T14:59:00Z' },
);
await seller.order([[bowls, 1]], { ref: 'april', buyerCompany: '=1+1', placedAt: '2026-03-31T15:30:00Z' });
const may = await seller.order(
  [
    [bowls, 2],
    [mugs, 1],
  ],
  { ref: 'may', buyerCompany: '100% Cotton', placedAt: '2026-05-02T10:00:00Z' },
);
await seller.api(orderApi.accept, { params: { id: may.id } });
await seller.api(orderApi.ship, { params: { id: may.id }, body: { trackingNo: '1Z 999 AA1' } });

/** Reads one order at a time, so every filter is tried across pages. */
async function refsOf(filter: OrderFilter): Promise<string[]> {
  const refs: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await seller.api(orderApi.list, { query: { ...filter, cursor, limit: 1 } });
    refs.push(...page.items.map((order) => order.ref));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return refs;
}

test.each<[string, OrderFilter, string[]]>([
  ['everything, newest first', {}, ['may', 'april', 'march']],
  ['placed orders, oldest first', { status: 'placed' }, ['march', 'april']],
  ['a number', { q: `#${march.number}` }, ['march']],
  ['a ref', { q: 'APRIL' }, ['april']],
  ['part of a buyer, in any case', { q: 'épicerie du' }, ['march']],
  ['a percent sign as itself', { q: '%' }, ['may']],
  ['a SKU, once for each order', { q: 'mug-01' }, ['may', 'march']],
  ['a SKU within a segment', { q: 'MUG-01', status: 'placed' }, ['march']],
  ['a tracking number without its spaces', { q: '1z999aa1' }, ['may']],
  ['a country', { country: 'FR' }, ['march']],
  ["a day on the seller's calendar", { from: '2026-04-01', to: '2026-04-01' }, ['april']],
  ['a SKU up to a day', { q: '0017', to: '2026-04-30' }, ['april']],
])('the list finds %s', async (_name, filter, refs) => {
  expect(await refsOf(filter)).toEqual(refs);
});

test("marks an order as short by each product's total over its lines", async () => {
  const { items } = await seller.api(orderApi.list, { query: { status: 'placed' } });
  expect(items.map((order) => order.shortProducts)).toEqual([1, 0]);
  const { shortages } = await seller.api(orderApi.get, { params: { id: march.id } });
  expect(shortages).toEqual([{ productId: mugs.id, name: 'Mugs', sku: 'MUG-01', needed: 12, available: 9 }]);
});

test('counts each segment', async () => {
  expect(await seller.api(orderApi.counts, {})).toEqual({
    placed: 2,
    processing: 0,
    shipped: 1,
    delivered: 0,
    cancelled: 0,
    all: 3,
  });
});

test("exports the view in the seller's time, with formulas as text", async () => {
  const file = (await seller.api(orderApi.export, { query: { status: 'placed' } })) as Buffer;
  expect(Papa.parse(file.toString(), { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Order: march.number, Subtotal: '120.00', Fee: '12.00', 'Amount due': '108.00' },
    { Buyer: "'=1+1", Placed: '2026-04-01 00:30' },
  ]);
});

test("shows nothing of another seller's, and refuses a broken cursor", async () => {
  const other = await server.newSeller();
  expect((await other.api(orderApi.list, { query: { q: 'MUG-01' } })).items).toEqual([]);
  expect((await refusalOf(other.api(orderApi.get, { params: { id: march.id } }))).status).toBe(404);
  expect((await refusalOf(seller.api(orderApi.list, { query: { cursor: 'nonsense' } }))).status).toBe(400);
});
