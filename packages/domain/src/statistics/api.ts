import * as z from 'zod';
import { endpoint } from '../endpoint';
import { date, decimal, id } from '../fields';
import { period } from './periods';

export const salesPointSchema = z.object({ start: z.iso.date(), sales: decimal });

/** Buyers within one degree of latitude and longitude, at their mean position; or a country's other orders. */
export const salesLocationSchema = z.object({
  country: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  sales: decimal,
  orders: z.number(),
});
export type SalesLocation = z.infer<typeof salesLocationSchema>;

export const categorySalesSchema = z.object({ categoryId: id, name: z.string(), sales: decimal });

export const statisticsSchema = z.object({
  period,
  /** Ends with the running period. */
  series: z.array(salesPointSchema),
  /** The running period and the next. */
  forecast: z.array(salesPointSchema).nullable(),
  /** Like `topCategories`: all of them over the days of the series, largest first, whatever `productId`. */
  locations: z.array(salesLocationSchema),
  topCategories: z.array(categorySalesSchema),
  lifetimeSales: decimal,
  paidOut: decimal,
  balance: decimal,
});
export type Statistics = z.infer<typeof statisticsSchema>;

export const statisticsQuery = z.object({
  period: period.default('month'),
  /** Stands in for today. */
  until: date.optional(),
  /** Narrows the series and the forecast to one product. */
  productId: id.optional(),
});
export type StatisticsQuery = z.output<typeof statisticsQuery>;

export const statisticsApi = {
  get: endpoint({
    method: 'GET',
    path: '/stats',
    summary: 'Sales by period with a forecast, by location and by category',
    access: 'member',
    query: statisticsQuery,
    response: statisticsSchema,
    topics: ['orders', 'payments', 'seller'],
  }),
};
