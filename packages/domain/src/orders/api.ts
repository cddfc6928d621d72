import * as z from 'zod';
import { endpoint } from '../endpoint';
import {
  country,
  date,
  decimal,
  id,
  idParams,
  instant,
  pageQuery,
  pageSchema,
  searchText,
  text,
  wholeNumber,
} from '../fields';
import { listedOrderSchema, orderDetailSchema, orderStandingSchema } from './records';
import { orderStatus } from './status';

export const MAX_ORDER_LINES = 5000;

const nonNegative = decimal.regex(/^\d/, 'This cannot be negative.');

/** A number or a decimal string. Blank is no position, where coercion would make it 0. */
function degrees(most: number) {
  const blank = z.literal('').transform(() => null);
  const written = z.union([z.number(), decimal.transform(Number), blank], 'Give degrees, such as 48.85.');
  return written.pipe(z.number().min(-most).max(most).nullable()).nullish();
}

export const newOrder = z.object({
  sellerId: id,
  ref: text(1, 100),
  buyerCompany: text(1, 200),
  buyerCountry: country,
  buyerLat: degrees(90),
  buyerLng: degrees(180),
  address: text(0, 1000).nullish(),
  paymentRef: text(1, 200),
  placedAt: instant.optional(),
  feeAmount: nonNegative.optional(),
  lines: z
    .array(z.object({ productId: id, qty: wholeNumber(1), unitPrice: nonNegative.optional() }))
    .min(1, 'An order needs a line.')
    .max(MAX_ORDER_LINES, `An order can have at most ${MAX_ORDER_LINES} lines.`),
});
export type NewOrder = z.output<typeof newOrder>;

export const amendment = z.object({
  lines: z
    .array(z.object({ id, qty: wholeNumber(0) }))
    .min(1, 'Name a line to change.')
    .max(MAX_ORDER_LINES, `An order can have at most ${MAX_ORDER_LINES} lines.`),
});
export type Amendment = z.output<typeof amendment>;

export const cancellation = z.object({ reason: text(1, 500) });

/** `from` and `to` are days on the seller's calendar, and both are included. */
export const orderFilter = z.object({
  status: orderStatus.optional(),
  q: searchText.optional(),
  from: date.optional(),
  to: date.optional(),
  country: country.optional(),
});
export type OrderFilter = z.output<typeof orderFilter>;

const orderCountsSchema = z.record(z.enum([...orderStatus.options, 'all']), z.number());
export type OrderCounts = z.infer<typeof orderCountsSchema>;

export const shipment = z.object({ trackingNo: text(1, 100), carrier: text(0, 60).nullish() });
export type Shipment = z.output<typeof shipment>;

const onOrder = { method: 'POST', params: idParams, response: orderDetailSchema } as const;

export const orderApi = {
  list: endpoint({
    method: 'GET',
    path: '/orders',
    summary: 'Orders, newest first; placed and processing ones oldest first',
    access: 'member',
    query: orderFilter.extend(pageQuery.shape),
    response: pageSchema(listedOrderSchema),
    topics: ['orders', 'stock'],
  }),
  counts: endpoint({
    method: 'GET',
    path: '/orders/counts',
    summary: 'How many orders have each status',
    access: 'member',
    response: orderCountsSchema,
    topics: ['orders'],
  }),
  export: endpoint({
    method: 'GET',
    path: '/orders/export',
    summary: 'Every order that matches, as CSV',
    access: 'member',
    query: orderFilter,
    produces: 'text/csv',
  }),
  get: endpoint({
    ...onOrder,
    method: 'GET',
    path: '/orders/:id',
    summary: 'One order with its lines and timeline',
    access: 'member',
    response: orderStandingSchema,
    topics: ['orders', 'stock', 'payments'],
  }),
  accept: endpoint({
    ...onOrder,
    path: '/orders/:id/accept',
    summary: 'Accept an order and take its goods out of stock',
    access: 'member',
    body: z.object({ revision: wholeNumber(1).optional() }),
    topics: ['orders', 'stock'],
  }),
  ship: endpoint({
    ...onOrder,
    path: '/orders/:id/ship',
    summary: 'Mark an order as shipped',
    access: 'member',
    body: shipment,
    topics: ['orders'],
  }),
  correctTracking: endpoint({
    ...onOrder,
    path: '/orders/:id/tracking',
    summary: 'Correct the tracking number or carrier of an order that has shipped',
    access: 'member',
    body: shipment,
    topics: ['orders'],
  }),
  cancel: endpoint({
    ...onOrder,
    path: '/orders/:id/cancel',
    summary: 'Cancel an order, restoring any stock that it took',
    access: 'member',
    body: cancellation,
    topics: ['orders', 'stock'],
  }),
  place: endpoint({
    method: 'POST',
    path: '/marketplace/orders',
    summary: 'Place an order; the same seller and ref give the same order',
    access: 'marketplace',
    body: newOrder,
    response: orderDetailSchema,
  }),
  amend: endpoint({
    ...onOrder,
    path: '/marketplace/orders/:id/amend',
    summary: 'Change the quantities of a placed order; 0 removes a line',
    access: 'marketplace',
    body: amendment,
  }),
  deliver: endpoint({
    ...onOrder,
    path: '/marketplace/orders/:id/deliver',
    summary: 'Record a delivery, which makes the order payable',
    access: 'marketplace',
    body: z.object({ deliveredAt: instant.optional() }),
  }),
};
