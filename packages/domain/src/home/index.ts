import * as z from 'zod';
import { FIRST_ROUTES } from '../core';
import { endpoint } from '../endpoint';
import { date, decimal } from '../fields';
import { listedOrderSchema } from '../orders';
import { nextPayoutSchema } from '../payments';
import { productSchema } from '../products';

const homeProduct = productSchema.pick({
  id: true,
  name: true,
  imageIds: true,
  unitPrice: true,
  stock: true,
  lowStock: true,
});
export type HomeProduct = z.infer<typeof homeProduct>;

export const homeSchema = z.object({
  /** Today on the seller's calendar. */
  date,
  todaySales: decimal,
  /** The whole of the same weekday, a week ago. */
  lastWeekSales: decimal,
  /** The last 14 days, ending today. */
  recentSales: z.array(z.object({ date, sales: decimal })),
  ordersWaiting: z.number(),
  ordersToShip: z.number(),
  returnsWaiting: z.number(),
  lowStock: z.number(),
  unreadMessages: z.number(),
  unreadNotifications: z.number(),
  hasProducts: z.boolean(),
  featured: z.array(homeProduct),
  nextPayout: nextPayoutSchema.nullable(),
  /** The placed orders that have waited longest. */
  oldestOrders: z.array(listedOrderSchema),
});
export type Home = z.infer<typeof homeSchema>;

export const homeApi = {
  get: endpoint({ ...FIRST_ROUTES.home, summary: 'Everything that Home shows', response: homeSchema }),
};
