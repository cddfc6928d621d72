import * as z from 'zod';
import { date, decimal, id, instant } from '../fields';
import { nextPayoutSchema } from '../payments';
import { returnStatus, returnStep } from './status';

export const refundSchema = z.object({
  id,
  returnId: id,
  orderId: id,
  amount: decimal,
  currency: z.string(),
  status: z.enum(['pending', 'succeeded', 'failed']),
  providerRef: z.string().nullable(),
  error: z.string().nullable(),
  note: z.string().nullable(),
  actor: z.string(),
  createdAt: instant,
  settledAt: instant.nullable(),
});
export type Refund = z.infer<typeof refundSchema>;

export const returnSchema = z.object({
  id,
  number: z.string(),
  orderId: id,
  orderNumber: z.string(),
  orderLineId: id,
  buyerCompany: z.string(),
  productId: id,
  productName: z.string(),
  sku: z.string(),
  qty: z.number(),
  lineQty: z.number(),
  unitPrice: decimal,
  /** Of the goods that come back, at the price that the buyer paid. */
  value: decimal,
  refundedAmount: decimal,
  currency: z.string(),
  reason: z.string(),
  photoIds: z.array(id),
  status: returnStatus,
  nextStep: returnStep,
  instructions: z.string().nullable(),
  endReason: z.string().nullable(),
  restocked: z.boolean(),
  conditionPhotoIds: z.array(id),
  createdAt: instant,
  receivedAt: instant.nullable(),
});
export type ReturnRequest = z.infer<typeof returnSchema>;

export const returnSummarySchema = returnSchema.extend({ productImageId: id.nullable() });
export type ReturnSummary = z.infer<typeof returnSummarySchema>;

export const refundedReturnSchema = returnSchema.extend({ refunds: z.array(refundSchema) });
export type ReturnWithRefunds = z.infer<typeof refundedReturnSchema>;

export const returnTimelineEntry = z.object({
  event: z.enum([
    'requested',
    'approved',
    'ended',
    'received',
    'refund_pending',
    'refund_succeeded',
    'refund_failed',
  ]),
  actor: z.string(),
  note: z.string().nullable(),
  amount: decimal.optional(),
  at: instant,
});
export type ReturnTimelineEntry = z.infer<typeof returnTimelineEntry>;

/** It covers the orders placed from `since`, a year before this return's order, and leaves this return out. */
export const returnHistorySchema = z.object({
  since: instant,
  buyer: z.object({
    otherOrders: z.number(),
    otherSales: decimal,
    otherReturns: z.number(),
    endedReturns: z.number(),
    refunded: decimal,
    latestReturns: z.array(returnSchema),
  }),
  product: z.object({ unitsSold: z.number(), unitsReturned: z.number(), otherReturns: z.number() }),
});
export type ReturnHistory = z.infer<typeof returnHistorySchema>;

export const returnDetailSchema = refundedReturnSchema.extend({
  productImageId: id.nullable(),
  lineTotal: decimal,
  maxRefund: decimal,
  /** How `maxRefund` is reached: the value of the return or of its whole line, less the other two. */
  cap: z.object({ basis: z.enum(['return', 'line']), value: decimal, fee: decimal, earlier: decimal }),
  restockingFeePct: decimal,
  canRefund: z.boolean(),
  canEnd: z.boolean(),
  deliveredAt: instant,
  windowEndsOn: date,
  orderPayoutAmount: decimal,
  nextPayout: nextPayoutSchema.nullable(),
  history: returnHistorySchema,
  timeline: z.array(returnTimelineEntry),
  /** The other request that has waited longest for a decision. */
  nextWaitingId: id.nullable(),
});
export type ReturnDetail = z.infer<typeof returnDetailSchema>;

export const refundSettingsSchema = z.object({
  sellerId: id,
  returnWindowDays: z.number(),
  requireReturnBeforeRefund: z.boolean(),
  restockingFeePct: decimal,
  /** The instructions last sent with an approval. */
  returnInstructions: z.string(),
});
export type RefundSettings = z.infer<typeof refundSettingsSchema>;
