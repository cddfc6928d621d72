import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, instant, pageQuery, pageSchema, wholeNumber } from '../fields';

export const marketplaceEventType = z.enum([
  'seller.registered',
  'order.accepted',
  'order.shipped',
  'order.tracking_corrected',
  'order.cancelled',
  'return.approved',
  'return.ended',
  'return.received',
  'refund.succeeded',
  'refund.failed',
  'thread.started',
  'message.sent',
]);
export type MarketplaceEventType = z.infer<typeof marketplaceEventType>;

export const marketplaceEventSchema = z.object({
  /** The event's place in the feed. Pass the last one handled as `after`. */
  id: z.number(),
  type: marketplaceEventType,
  sellerId: id,
  data: z.record(z.string(), z.unknown()),
  at: instant,
});
export type MarketplaceEvent = z.infer<typeof marketplaceEventSchema>;

const position = z.coerce.number<number | string>().pipe(wholeNumber(0, Number.MAX_SAFE_INTEGER));

export const eventApi = {
  list: endpoint({
    method: 'GET',
    path: '/marketplace/events',
    summary: 'What sellers did, in order and with none skipped',
    access: 'marketplace',
    query: pageQuery.extend({ after: position.optional(), cursor: position.optional() }),
    response: pageSchema(marketplaceEventSchema),
  }),
};
