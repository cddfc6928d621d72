import * as z from 'zod';
import { id, instant } from '../fields';

export const notificationKind = z.enum(['message', 'order', 'low_stock', 'return', 'payout']);
export type NotificationKind = z.infer<typeof notificationKind>;

export const notificationSchema = z.object({
  id,
  kind: notificationKind,
  title: z.string(),
  body: z.string(),
  /** The thread, order, product, return or payout that it opens, by `kind`. */
  recordId: id,
  read: z.boolean(),
  at: instant,
});
export type SellerNotification = z.infer<typeof notificationSchema>;
