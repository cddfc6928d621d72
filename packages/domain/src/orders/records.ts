import * as z from 'zod';
import { decimal, id, instant } from '../fields';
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

export const orderLineSchema = z.object({
  id,
  orderId: id,
  productId: id,
  categoryId: id,
  name: z.string(),
  sku: z.string(),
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
