import * as z from 'zod';
import { id, instant, isStorable } from '../fields';
import { orderSchema } from '../orders/records';

export const MAX_MESSAGE_LENGTH = 5000;
/** Counts of threads stop here, so that a badge costs the same however much is waiting. */
export const MAX_COUNTED_THREADS = 1000;

/** Kept exactly as typed, spaces and line breaks included. */
export const messageBody = z
  .string('Write a message.')
  .max(MAX_MESSAGE_LENGTH, 'A message can have at most 5,000 characters.')
  .refine((body) => body.trim() !== '', 'Write a message.')
  .refine(isStorable, 'This contains a character that cannot be stored.');

export const threadKind = z.enum(['message', 'enquiry']);
export type ThreadKind = z.infer<typeof threadKind>;
export const sender = z.enum(['buyer', 'seller']);
export type Sender = z.infer<typeof sender>;

export const messageSchema = z.object({
  id,
  threadId: id,
  /** Its place in the thread: 1, 2, 3, with no gaps. */
  seq: z.number(),
  from: sender,
  body: z.string(),
  clientId: id.nullable(),
  at: instant,
});
export type Message = z.infer<typeof messageSchema>;

export const threadSchema = z.object({
  id,
  sellerId: id,
  buyerCompany: z.string(),
  orderId: id.nullable(),
  orderNumber: z.string().nullable(),
  kind: threadKind,
  /** The buyer's messages after `readSeq`. */
  unreadCount: z.number(),
  readSeq: z.number(),
  lastSeq: z.number(),
  lastAt: instant,
  lastFrom: sender.nullable(),
  /** The start of the last message or, in search results, the part of a message that matched. */
  preview: z.string(),
  /** When the buyer wrote the first message that still needs a reply. */
  waitingSince: instant.nullable(),
  /** Goes up with every change, so that a late event never replaces a newer one. */
  version: z.number(),
});
export type Thread = z.infer<typeof threadSchema>;

export const threadOrderSchema = orderSchema.pick({
  id: true,
  number: true,
  status: true,
  subtotal: true,
  currency: true,
  trackingNo: true,
  carrier: true,
});
export type ThreadOrder = z.infer<typeof threadOrderSchema>;

export const threadDetailSchema = threadSchema.extend({ order: threadOrderSchema.nullable() });
export type ThreadDetail = z.infer<typeof threadDetailSchema>;
