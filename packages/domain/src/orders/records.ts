import * as z from 'zod';
import { decimal, id, instant } from '../fields';
import { shortageSchema } from '../inventory/movements';
import { carryingPayoutSchema } from '../payments';
import { orderStatus } from './status';

export const orderSchema = z.object({
  id,
  sellerId: id,
  number: z.string(),
  ref: z.string(),
  buyerCompany: z.string(),
  buyerCountry: z.string(),
  buyerLat: z.number().nullable(),
  buyerLng: z.number().nullable(),
  status: orderStatus,
  /** Goes up with each amendment, so that an accept can say which quantities it means. */
  revision: z.number(),
  lineCount: z.number(),
  units: z.number(),
  /** The first line, which stands for the order in a list. */
  firstItemName: z.string(),
  firstItemImageId: id.nullable(),
  subtotal: decimal,
  feeAmount: decimal,
  refundedAmount: decimal,
  payoutAmount: decimal,
  currency: z.string(),
  trackingNo: z.string().nullable(),
  carrier: z.string().nullable(),
  cancelReason: z.string().nullable(),
  paymentRef: z.string(),
  placedAt: instant,
  shippedAt: instant.nullable(),
  deliveredAt: instant.nullable(),
});
export type Order = z.infer<typeof orderSchema>;

export const listedOrderSchema = orderSchema.extend({
  /** How many of a placed order's products stock cannot cover. */
  shortProducts: z.number(),
});
export type ListedOrder = z.infer<typeof listedOrderSchema>;

export const orderLineSchema = z.object({
  id,
  orderId: id,
  productId: id,
  categoryId: id,
  name: z.string(),
  sku: z.string(),
  imageId: id.nullable(),
  qty: z.number(),
  unitPrice: decimal,
  lineTotal: decimal,
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderTimelineEntry = z.object({
  event: z.enum(['placed', 'amended', 'accepted', 'shipped', 'tracking_corrected', 'delivered', 'cancelled']),
  actor: z.string(),
  note: z.string().nullable(),
  at: instant,
});
export type OrderTimelineEntry = z.infer<typeof orderTimelineEntry>;

export const orderDetailSchema = orderSchema.extend({
  address: z.string().nullable(),
  lines: z.array(orderLineSchema),
  timeline: z.array(orderTimelineEntry),
});
export type OrderDetail = z.infer<typeof orderDetailSchema>;

/** An order beside what it depends on: the stock that it waits for and the payout that carries it. */
export const orderStandingSchema = orderDetailSchema.extend({
  shortages: z.array(shortageSchema),
  payout: carryingPayoutSchema.nullable(),
});
export type OrderStanding = z.infer<typeof orderStandingSchema>;
