import { formatAmount, today, type Minor } from '@seller-console/domain';
import { forecastSales, periodStart, SERIES_LENGTH, seriesStarts } from '@seller-console/domain/statistics';
import type { SalesLocation, Statistics, StatisticsQuery } from '@seller-console/domain/statistics';
import type { SellerScope } from '../../platform/seller-scope';
import { balanceFigures } from '../payments';
import { salesDay, UNITS_PER_DEGREE } from './figures';
import { firstSale, productSales, salesBreakdown, type SalesBreakdown } from './reading';

function presentPlace(place: SalesBreakdown['places'][number], currency: string): SalesLocation {
  const [country = '', ...degrees] = place.key.split(' ');
  const located = degrees.length > 0;
  return {
    country,
    lat: located ? place.lat / UNITS_PER_DEGREE : null,
    lng: located ? place.lng / UNITS_PER_DEGREE : null,
    sales: formatAmount(place.sales, currency),
    orders: place.orders,
  };
}

export async function salesReport(scope: SellerScope, query: StatisticsQuery): Promise<Statistics> {
  const { currency, timeZone } = scope.seller;
  const { period, productId, until = today(timeZone) } = query;
  const starts = seriesStarts(period, until);
  const window = { period, from: periodStart(period, until, 1 - SERIES_LENGTH[period]), until };
  const [breakdown, ofProduct, firstSoldAt, figures] = await Promise.all([
    salesBreakdown(scope, window),
    productId ? productSales(scope, productId, starts, window) : null,
    firstSale(scope, productId),
    balanceFigures(scope),
  ]);

  const series = starts.map(() => 0);
  for (const { start, sales } of ofProduct ?? breakdown.dated) {
    const index = starts.findLastIndex((begins) => begins <= start);
    series[index] = (series[index] ?? 0) + sales;
  }
  const soldEarlier = firstSoldAt !== undefined && salesDay(firstSoldAt, timeZone) < window.from;
  const money = (amount: Minor): string => formatAmount(amount, currency);
  return {
    period,
    series: starts.map((start, index) => ({ start, sales: money(series[index] ?? 0) })),
    forecast:
      forecastSales(series, soldEarlier)?.map((sales, ahead) => ({
        start: periodStart(period, until, ahead),
        sales: money(sales),
      })) ?? null,
    locations: breakdown.places.map((place) => presentPlace(place, currency)),
    topCategories: breakdown.categories.map(({ id, name, sales }) => ({
      categoryId: id,
      name,
      sales: money(sales),
    })),
    lifetimeSales: money(figures.lifetimeSales),
    paidOut: money(figures.paidOut),
    balance: money(figures.balance),
  };
}
