import * as z from 'zod';
import { addDays, type LocalDate } from '../calendar';
import { endpoint } from '../endpoint';
import { date, decimal, id, instant, pageQuery, pageSchema } from '../fields';

/** The marketplace pays on Fridays. Sunday is 0. */
export const PAYOUT_WEEKDAY = 5;
/** An order still not delivered this long after shipping is worth chasing. */
export const OVERDUE_AFTER_DAYS = 14;

/** Always after `today`, whose own batch may have run already. */
export function nextPayoutDay(today: LocalDate): LocalDate {
  return addDays(today, (PAYOUT_WEEKDAY - new Date(today).getUTCDay() + 7) % 7 || 7);
}

export const nextPayoutSchema = z.object({
  date,
  amount: decimal,
  /** No payout is scheduled yet, so this is what is payable now and the marketplace's next payout day. */
  estimated: z.boolean(),
  payoutId: id.nullable(),
});
export type NextPayout = z.infer<typeof nextPayoutSchema>;

/** lifetimeSales − undelivered − fees − refunds = earnings, and earnings − paidOut = balance. */
export const paymentsSummarySchema = z.object({
  lifetimeSales: decimal,
  undelivered: decimal,
  fees: decimal,
  refunds: decimal,
  earnings: decimal,
  paidOut: decimal,
  balance: decimal,
  nextPayout: nextPayoutSchema.nullable(),
});
export type PaymentsSummary = z.infer<typeof paymentsSummarySchema>;

export const overdueOrderSchema = z.object({
  id,
  number: z.string(),
  buyerCompany: z.string(),
  trackingNo: z.string(),
  shippedAt: instant,
  daysSinceShipped: z.number(),
  payoutAmount: decimal,
});

export const overdueOrdersSchema = pageSchema(overdueOrderSchema).extend({
  count: z.number(),
  heldUp: decimal,
});
export type OverdueOrders = z.infer<typeof overdueOrdersSchema>;

export const paymentApi = {
  summary: endpoint({
    method: 'GET',
    path: '/payments',
    summary: 'The balance, how it follows from lifetime sales, and the next payout',
    access: 'member',
    response: paymentsSummarySchema,
    topics: ['payments', 'orders'],
  }),
  overdue: endpoint({
    method: 'GET',
    path: '/payments/overdue',
    summary: `Orders shipped over ${OVERDUE_AFTER_DAYS} days ago and not delivered, oldest first`,
    access: 'member',
    query: pageQuery,
    response: overdueOrdersSchema,
    topics: ['orders'],
  }),
};
