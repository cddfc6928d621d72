import { isDeepStrictEqual } from 'node:util';
import { formatAmount, localDate, sum, toMinor, type LocalDate } from '@seller-console/domain';
import { sellerApi } from '@seller-console/domain/accounts';
import { orderApi } from '@seller-console/domain/orders';
import { paymentApi } from '@seller-console/domain/payments';
import { productApi, type Product } from '@seller-console/domain/products';
import { statisticsApi } from '@seller-console/domain/statistics';
import type { ApiClient } from '../client/api-client';
import type { History } from './history';

export interface Check {
  name: string;
  difference: string | null;
}

const FORECAST = /^monthForecastOn(\d{4})(\d\d)(\d\d)$/;

async function allProducts(seller: ApiClient, cursor?: string): Promise<Product[]> {
  const { items, nextCursor } = await seller(productApi.list, { query: { limit: 200, cursor } });
  return nextCursor ? [...items, ...(await allProducts(seller, nextCursor))] : items;
}

/** Walks back from the last sale a window at a time, and leaves out the periods with no sales. */
async function salesBy(
  seller: ApiClient,
  period: 'week' | 'month',
  first: LocalDate,
  until: LocalDate,
): Promise<object> {
  const { series } = await seller(statisticsApi.get, { query: { period, until } });
  const start = series[0]?.start ?? first;
  const sold = series.filter(({ sales }) => Number(sales) > 0).map((point) => [point.start, point.sales]);
  return { ...(start > first && (await salesBy(seller, period, first, start))), ...Object.fromEntries(sold) };
}

/** What the API now says, under the names that expected.json uses. */
export async function readFigures(
  seller: ApiClient,
  { orders, expected }: History,
): Promise<Record<string, unknown>> {
  const { timeZone, currency } = await seller(sellerApi.get, {});
  const days = orders.map((order) => localDate(order.placedAt, timeZone)).sort();
  const [first = '', last = ''] = [days[0], days.at(-1)];
  const products = await allProducts(seller);
  const { locations, topCategories } = await seller(statisticsApi.get, {
    query: { period: 'year', until: last },
  });
  const salesIn = (country: string): string =>
    formatAmount(
      sum(
        locations.filter((place) => place.country === country).map((place) => toMinor(place.sales, currency)),
      ),
      currency,
    );

  const figures: Record<string, unknown> = {
    ...(await seller(paymentApi.summary, {})),
    products: products.length,
    orders: (await seller(orderApi.counts, {})).delivered,
    unitsInStock: sum(products.map((product) => product.stock)),
    lowStockProducts: products.filter((product) => product.lowStock).length,
    salesByMonth: await salesBy(seller, 'month', first, last),
    salesByWeek: await salesBy(seller, 'week', first, last),
    salesByCountry: Object.fromEntries(locations.map(({ country }) => [country, salesIn(country)])),
    salesByCategory: Object.fromEntries(topCategories.map(({ name, sales }) => [name, sales])),
  };
  for (const name of Object.keys(expected).filter((key) => FORECAST.test(key))) {
    const query = { period: 'month', until: name.replace(FORECAST, '$1-$2-$3') } as const;
    figures[name] = (await seller(statisticsApi.get, { query })).forecast?.map((point) => point.sales);
  }
  return figures;
}

export function compare(expected: History['expected'], figures: Record<string, unknown>): Check[] {
  return Object.entries(expected).map(([name, wanted]) => ({
    name: typeof wanted === 'object' ? name : `${name} ${String(wanted)}`,
    difference: isDeepStrictEqual(wanted, figures[name]) ? null : `got ${JSON.stringify(figures[name])}`,
  }));
}
