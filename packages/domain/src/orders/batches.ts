import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, refusalSchema, text, wholeNumber } from '../fields';
import { orderFilter, shipment } from './api';

export const MAX_BATCH = 500;

function batchOf<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z
    .array(item)
    .min(1, 'Choose an order.')
    .max(MAX_BATCH, `Take at most ${MAX_BATCH} orders at a time.`);
}

/** An order as the seller saw it. */
const seenOrder = z.object({ id, revision: wholeNumber(1) });
export type SeenOrder = z.infer<typeof seenOrder>;

/** `order` is the order's number, with or without "#", or the marketplace's ref. */
export const namedShipment = shipment.extend({ order: text(1, 100) });
export type NamedShipment = z.output<typeof namedShipment>;

const batchResultSchema = z.object({
  /** One for each order, in the order given. `refusal` is null where it went through. */
  results: z.array(
    z.object({ id: id.nullable(), number: z.string().nullable(), refusal: refusalSchema.nullable() }),
  ),
});
export type BatchResult = z.infer<typeof batchResultSchema>;
export type BatchOutcome = BatchResult['results'][number];

const pickListSchema = z.object({
  orderNumbers: z.array(z.string()),
  items: z.array(
    z.object({ productId: id, sku: z.string(), name: z.string(), qty: z.number(), orders: z.number() }),
  ),
});
export type PickList = z.infer<typeof pickListSchema>;

export const orderBatchApi = {
  inStock: endpoint({
    method: 'GET',
    path: '/orders/in-stock',
    summary: 'The placed orders that stock can cover together, serving the oldest first',
    access: 'member',
    query: orderFilter.omit({ status: true }),
    response: z.object({ orders: z.array(seenOrder) }),
    topics: ['orders', 'stock'],
  }),
  accept: endpoint({
    method: 'POST',
    path: '/orders/accept',
    summary: 'Accept many orders, oldest first; each succeeds or fails alone',
    access: 'member',
    body: z.object({ orders: batchOf(seenOrder) }),
    response: batchResultSchema,
    topics: ['orders', 'stock'],
  }),
  ship: endpoint({
    method: 'POST',
    path: '/orders/ship',
    summary: 'Ship many orders; each succeeds or fails alone',
    access: 'member',
    body: z.object({ shipments: batchOf(namedShipment) }),
    response: batchResultSchema,
    topics: ['orders'],
  }),
  pickList: endpoint({
    method: 'POST',
    path: '/orders/pick-list',
    summary: 'The goods of the given orders summed by SKU, leaving out cancelled orders; changes nothing',
    access: 'member',
    allowSuspended: true,
    body: z.object({ orderIds: batchOf(id) }),
    response: pickListSchema,
  }),
};
