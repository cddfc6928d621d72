import * as z from 'zod';
import { endpoint } from '../endpoint';
import { date, decimal, flag, id, idParams, instant, MAX_PAGE, pageQuery, pageSchema, text } from '../fields';

export const MAX_CHOSEN_ORDERS = 25_000;

/** A payout is `withdrawn` when refunds use it up before it is paid. */
export const payoutStatus = z.enum(['scheduled', 'paid', 'failed', 'withdrawn']);
export type PayoutStatus = z.infer<typeof payoutStatus>;

/** The statuses from which a payout can reach each later one. */
export const PAYOUT_TRANSITIONS = {
  paid: ['scheduled'],
  failed: ['scheduled', 'paid'],
  withdrawn: ['scheduled'],
} as const satisfies Partial<Record<PayoutStatus, readonly PayoutStatus[]>>;
export type PayoutOutcome = keyof typeof PAYOUT_TRANSITIONS;

export function payoutCanBe(outcome: PayoutOutcome, status: PayoutStatus): boolean {
  return (PAYOUT_TRANSITIONS[outcome] as readonly PayoutStatus[]).includes(status);
}

export const payoutSchema = z.object({
  id,
  sellerId: id,
  status: payoutStatus,
  scheduledFor: date,
  /** subtotal − fees − refunds. For a failed or withdrawn payout, what it stood at until then. */
  amount: decimal,
  subtotal: decimal,
  fees: decimal,
  refunds: decimal,
  currency: z.string(),
  orderCount: z.number(),
  /** The orders whose delivery it pays for. Left out with `brief`. */
  orderIds: z.array(id).optional(),
  failureReason: z.string().nullable(),
  paidAt: instant.nullable(),
  createdAt: instant,
});
export type Payout = z.infer<typeof payoutSchema>;

/** The payout that pays for an order, as the order's detail shows it. */
export const carryingPayoutSchema = payoutSchema.pick({ id: true, status: true, scheduledFor: true });
export type CarryingPayout = z.infer<typeof carryingPayoutSchema>;

/** One order's share of a payout. A refund on an order that another payout carries has no subtotal or fee. */
export const payoutLineSchema = z.object({
  orderId: id,
  orderNumber: z.string(),
  buyerCompany: z.string(),
  subtotal: decimal,
  fee: decimal,
  refunds: decimal,
  net: decimal,
});
export type PayoutLine = z.infer<typeof payoutLineSchema>;

export const payoutDetailSchema = payoutSchema.extend({
  /** The first 200, or `limit`. `linesCursor` leads to the rest, at `/payouts/:id/lines`. */
  lines: z.array(payoutLineSchema),
  linesCursor: z.string().nullable(),
});
export type PayoutDetail = z.infer<typeof payoutDetailSchema>;

export const newPayout = z.object({
  sellerId: id,
  scheduledFor: date,
  orderIds: z
    .array(id)
    .min(1, 'Name an order, or leave this out to gather all that is payable.')
    .max(MAX_CHOSEN_ORDERS, `Name at most ${MAX_CHOSEN_ORDERS} orders.`)
    .nullish(),
});
export type NewPayout = z.output<typeof newPayout>;

const brief = { brief: flag.default(false) };
const bySeller = { method: 'GET', access: 'member', topics: ['payments'] } as const;
const byMarketplace = { method: 'POST', access: 'marketplace', response: payoutSchema } as const;

export const payoutApi = {
  list: endpoint({
    ...bySeller,
    path: '/payouts',
    summary: 'Payouts, latest date first; `brief` leaves out their order ids',
    query: pageQuery.extend(brief),
    response: pageSchema(payoutSchema),
  }),
  get: endpoint({
    ...bySeller,
    path: '/payouts/:id',
    summary: 'One payout with its first lines; `brief` leaves out its order ids',
    params: idParams,
    query: z.object({ ...brief, limit: pageQuery.shape.limit.unwrap().default(MAX_PAGE) }),
    response: payoutDetailSchema,
  }),
  lines: endpoint({
    ...bySeller,
    path: '/payouts/:id/lines',
    summary: "A payout's lines, one for each order",
    params: idParams,
    query: pageQuery,
    response: pageSchema(payoutLineSchema),
  }),
  due: endpoint({
    method: 'GET',
    path: '/marketplace/payouts',
    summary: 'The scheduled payouts of all sellers, earliest first and without their order ids',
    access: 'marketplace',
    query: pageQuery.extend({ dueBy: date.optional() }),
    response: pageSchema(payoutSchema),
  }),
  schedule: endpoint({
    ...byMarketplace,
    path: '/marketplace/payouts',
    summary: 'Schedule a payout of all that is payable, or of chosen orders, less every open refund',
    body: newPayout,
  }),
  pay: endpoint({
    ...byMarketplace,
    path: '/marketplace/payouts/:id/pay',
    summary: 'Mark a payout as paid; the answer has the amount to send',
    params: idParams,
    body: z.object({ paidAt: instant.optional() }),
  }),
  fail: endpoint({
    ...byMarketplace,
    path: '/marketplace/payouts/:id/fail',
    summary: 'Mark a scheduled or paid payout as failed, which makes its orders payable again',
    params: idParams,
    body: z.object({ reason: text(1, 500) }),
  }),
};
