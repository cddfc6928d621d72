import { randomUUID } from 'node:crypto';
import { formatAmount, sum } from '@seller-console/domain';
import { sellerApi } from '@seller-console/domain/accounts';
import { orderApi } from '@seller-console/domain/orders';
import { categoryApi } from '@seller-console/domain/products';
import { period, periodStart, statisticsApi, type StatisticsQuery } from '@seller-console/domain/statistics';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { refusalOf, testServer } from '../../../test/support/test-server';
import { sellerById } from '../../platform/seller-scope';
import { salesOnDates } from '.';
import { foldSalesJob } from './recording';

const server = await testServer();
const { db } = server.services;

async function sellingIn(timeZone = 'America/New_York') {
  const seller = await server.newSeller({ timeZone });
  const product = await seller.product();
  return {
    ...seller,
    goods: product,
    sell: (amount: string, placedAt: string, fields = {}) =>
      seller.order([[product, 1, amount]], { placedAt, ...fields }),
    cancel: ({ id }: { id: string }) =>
      seller.api(orderApi.cancel, { params: { id }, body: { reason: 'Not wanted' } }),
    stats: (query: Partial<StatisticsQuery>) => seller.api(statisticsApi.get, { query }),
  };
}

async function monthsOf(...amounts: string[]) {
  const seller = await sellingIn();
  for (const [index, amount] of amounts.entries())
    await seller.sell(amount, `2026-0${index + 1}-15T12:00:00Z`);
  return seller.stats({ period: 'month', until: '2026-04-10' });
}

test('a new account has zeros over a whole series', async () => {
  const seller = await sellingIn();
  const all = await Promise.all(period.options.map((period) => seller.stats({ period })));
  expect(all.map((stats) => stats.series.length)).toEqual([30, 12, 13, 9]);
  for (const stats of all) {
    expect(stats).toMatchObject({ forecast: null, locations: [], topCategories: [], balance: '0.00' });
    expect(new Set(stats.series.map((point) => point.sales))).toEqual(new Set(['0.00']));
  }
});

test('check 9: two months of sales give no forecast', async () => {
  expect((await monthsOf('100', '200')).forecast).toBeNull();
});

test('the forecast covers the running month and the next, and never falls below 0', async () => {
  expect((await monthsOf('100', '200', '300')).forecast).toEqual([
    { start: '2026-04-01', sales: '400.00' },
    { start: '2026-05-01', sales: '500.00' },
  ]);
  expect((await monthsOf('300', '200', '100')).forecast).toMatchObject([
    { sales: '0.00' },
    { sales: '0.00' },
  ]);
});

test('a cancelled order counts nowhere', async () => {
  const seller = await sellingIn();
  await seller.sell('100', '2026-03-02T12:00:00Z');
  await seller.cancel(await seller.sell('50', '2026-03-02T12:00:00Z', { buyerCountry: 'FR' }));
  for (const productId of [undefined, seller.goods.id]) {
    const stats = await seller.stats({ period: 'week', until: '2026-03-04', productId });
    expect(stats.series.at(-1)).toEqual({ start: '2026-03-02', sales: '100.00' });
    expect(stats).toMatchObject({
      locations: [{ country: 'GB', sales: '100.00' }],
      topCategories: [{ name: 'Kitchen', sales: '100.00' }],
      lifetimeSales: '100.00',
    });
  }
});

test('buyers near each other share a place, and orders without coordinates go by country', async () => {
  const seller = await sellingIn();
  const at = '2026-03-02T12:00:00Z';
  await seller.sell('10', at, { buyerCountry: 'BR', buyerLat: -23.5, buyerLng: -46.6 });
  await seller.sell('20', at, { buyerCountry: 'BR', buyerLat: -23.7, buyerLng: -46.8 });
  await seller.sell('5', at, { buyerCountry: 'BR' });
  await seller.sell('1', at, { buyerCountry: 'BR', buyerLat: 3 });
  await seller.sell('2', at, { buyerCountry: 'GH', buyerLat: 0, buyerLng: 0 });
  expect((await seller.stats({ period: 'year', until: '2026-03-02' })).locations).toEqual([
    { country: 'BR', lat: -23.6, lng: -46.7, sales: '30.00', orders: 2 },
    { country: 'BR', lat: null, lng: null, sales: '6.00', orders: 2 },
    { country: 'GH', lat: 0, lng: 0, sales: '2.00', orders: 1 },
  ]);
});

test("categories are ranked, and a product's trend has its own lines only", async () => {
  const seller = await sellingIn();
  const { id: categoryId } = await server.marketplace(categoryApi.create, { body: { name: 'Garden' } });
  const spades = await seller.product({ categoryId });
  await seller.order(
    [
      [seller.goods, 1],
      [spades, 2],
      [spades, 1, '4'],
    ],
    { placedAt: '2026-03-02T12:00:00Z' },
  );
  const stats = await seller.stats({ period: 'day', until: '2026-03-02', productId: spades.id });
  expect(stats.series.at(-1)?.sales).toBe('24.00');
  expect(stats.topCategories).toMatchObject([
    { categoryId, name: 'Garden', sales: '24.00' },
    { name: 'Kitchen', sales: '10.00' },
  ]);
});

test("another seller's product has no trend", async () => {
  const [seller, other] = [await sellingIn(), await sellingIn()];
  for (const productId of [other.goods.id, randomUUID()]) {
    expect((await refusalOf(seller.stats({ productId }))).status).toBe(404);
  }
});

test('the first and last dates that may be asked for are answered', async () => {
  const seller = await sellingIn();
  for (const until of ['1970-01-01', '2199-12-31']) {
    const stats = await seller.stats({ period: 'year', until, productId: seller.goods.id });
    expect(stats.series.at(-1)?.start).toBe(`${until.slice(0, 4)}-01-01`);
  }
});

test("an order falls on the seller's day, and history regroups with the time zone", async () => {
  const seller = await sellingIn('Asia/Tokyo');
  await seller.sell('100', '2026-03-31T15:30:00Z');
  const sales = async () =>
    salesOnDates({ db, seller: await sellerById(db, seller.id) }, ['2026-03-31', '2026-04-01']);
  expect(await sales()).toEqual([0, 10_000]);

  await seller.api(sellerApi.update, { body: { timeZone: 'America/Los_Angeles' } });
  expect(await sales()).toEqual([10_000, 0]);
});

// Clock changes by an hour, by half an hour and at midnight; a skipped day; half-hour zones at a year's end.
// All are in the past, where Node's zone data and the server's cannot differ.
test.each([
  ['Europe/London', '2024-03-31T01:00:00Z'],
  ['America/New_York', '2024-11-03T06:00:00Z'],
  ['Australia/Lord_Howe', '2024-04-06T15:00:00Z'],
  ['America/Havana', '2024-11-03T05:00:00Z'],
  ['America/Santiago', '2024-09-08T04:00:00Z'],
  ['Pacific/Apia', '2011-12-30T10:00:00Z'],
  ['Asia/Kolkata', '2024-12-31T18:30:00Z'],
  ['Asia/Kathmandu', '2023-12-31T18:15:00Z'],
])('every period matches the wall calendar of %s around %s', async (timeZone, turn) => {
  const seller = await sellingIn(timeZone);
  const wallDate = new Intl.DateTimeFormat('en-CA', { timeZone });
  const moments = fc.tuple(fc.integer({ min: -200, max: 200 }), fc.constantFrom(0, -1));
  const hours = [-25, -24, -23, -1, 0, 1, 23, 24].flatMap((hour) =>
    [0, -1].map((ms) => [hour * 4, ms] as const),
  );
  const sales = [...hours, ...fc.sample(moments, { seed: 11, numRuns: 16 })].map(([quarters, ms], index) => {
    const at = new Date(Date.parse(turn) + quarters * 900_000 + ms);
    return { at: at.toISOString(), date: wallDate.format(at), amount: 2 ** index };
  });
  const place = (some: typeof sales) =>
    Promise.all(some.map(({ amount, at }) => seller.sell(formatAmount(amount, 'USD'), at)));
  await place(sales.slice(0, 20));
  await foldSalesJob.run(server.services);
  await place(sales.slice(20));

  for (const until of new Set(sales.map((sale) => sale.date))) {
    const counted = sales.filter((sale) => sale.date <= until);
    const total = (some: typeof sales) => formatAmount(sum(some.map((sale) => sale.amount)), 'USD');
    for (const unit of period.options) {
      const stats = await seller.stats({ period: unit, until });
      const expected = stats.series.map(({ start }) => ({
        start,
        sales: total(counted.filter((sale) => periodStart(unit, sale.date) === start)),
      }));
      expect(stats.series).toEqual(expected);
      expect([stats.locations[0]?.sales, stats.topCategories[0]?.sales]).toEqual([
        total(counted),
        total(counted),
      ]);
      expect((await seller.stats({ period: unit, until, productId: seller.goods.id })).series).toEqual(
        expected,
      );
    }
  }
});

test('the audit finds a summary that differs from the orders', async () => {
  const seller = await sellingIn();
  await seller.sell('100', '2026-03-02T12:00:00Z');
  const shift = (by: number) =>
    sql`insert into sales_changes values (${seller.id}, '2026-03-02', 'place', 'GB', ${by}, 0, 0, 0)`.execute(
      db,
    );
  await shift(1);
  expect((await server.audit()).join()).toContain('the day of 2026-03-02 for place GB is off by 1');
  await shift(-1);
});
