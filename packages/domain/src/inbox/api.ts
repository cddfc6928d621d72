import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, idParams, instant, pageQuery, pageSchema, searchText, text, wholeNumber } from '../fields';
import { messageBody, messageSchema, threadDetailSchema, threadKind, threadSchema } from './records';

export const threadFilter = z.enum(['all', 'unread', 'needs_reply', 'enquiries']);
export type ThreadFilter = z.infer<typeof threadFilter>;

const threadQuery = pageQuery.extend({
  filter: threadFilter.default('all'),
  q: searchText.optional(),
  orderId: id.optional(),
});
export type ThreadQuery = z.output<typeof threadQuery>;

const seqInQuery = z.coerce.number<number>().pipe(wholeNumber(0));
const messageQuery = pageQuery.extend({ after: seqInQuery.optional(), before: seqInQuery.optional() });
export type MessageQuery = z.output<typeof messageQuery>;

/** The last message that the seller had in front of them. Without it, the whole thread is meant. */
export const upToSeq = z.object({ upToSeq: wholeNumber(0).optional() });

export const replyFields = upToSeq.extend({ clientId: id, body: messageBody });
export type ReplyFields = z.output<typeof replyFields>;

const buyerMessage = z.object({ body: messageBody, at: instant.optional() });
export type BuyerMessage = z.output<typeof buyerMessage>;

const newThread = buyerMessage.extend({
  sellerId: id,
  buyerCompany: text(1, 200),
  kind: threadKind,
  orderId: id.nullish(),
});
export type NewThread = z.output<typeof newThread>;

const messageList = {
  method: 'GET',
  summary: 'A thread’s messages, newest first; with `after`, those that follow that `seq`, oldest first',
  params: idParams,
  query: messageQuery,
  response: pageSchema(messageSchema),
} as const;

const threadAction = {
  method: 'POST',
  access: 'member',
  params: idParams,
  response: threadSchema,
  topics: ['threads'],
} as const;

export const threadApi = {
  list: endpoint({
    method: 'GET',
    path: '/threads',
    summary: 'Threads, latest first. `q` finds buyers, order numbers and message text',
    access: 'member',
    query: threadQuery,
    response: pageSchema(threadSchema),
    topics: ['threads'],
  }),
  counts: endpoint({
    method: 'GET',
    path: '/threads/counts',
    summary: 'How many threads are unread and how many need a reply, up to 1,000 each',
    access: 'member',
    response: z.object({ unread: z.number(), needsReply: z.number() }),
    topics: ['threads'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/threads/:id',
    summary: 'One thread, with its order',
    access: 'member',
    params: idParams,
    response: threadDetailSchema,
    topics: ['threads', 'orders'],
  }),
  messages: endpoint({ ...messageList, path: '/threads/:id/messages', access: 'member' }),
  openForOrder: endpoint({
    method: 'POST',
    path: '/threads',
    summary: 'An order’s latest thread, or a new one, which stays unlisted until its first message',
    access: 'member',
    body: z.object({ orderId: id }),
    response: threadSchema,
  }),
  reply: endpoint({
    ...threadAction,
    path: '/threads/:id/messages',
    summary: 'Reply to the buyer. A `clientId` sent again stores nothing new',
    body: replyFields.partial({ clientId: true }),
    response: messageSchema,
  }),
  markRead: endpoint({
    ...threadAction,
    path: '/threads/:id/read',
    summary: 'Clear unread up to a message, or all',
    body: upToSeq,
    allowSuspended: true,
  }),
  markUnread: endpoint({
    ...threadAction,
    path: '/threads/:id/unread',
    summary: 'Make the buyer’s last message unread again',
    allowSuspended: true,
  }),
  markAnswered: endpoint({
    ...threadAction,
    path: '/threads/:id/no-reply-needed',
    summary: 'Take a thread off the list of those that need a reply',
    body: upToSeq,
  }),
};

export const buyerThreadApi = {
  start: endpoint({
    method: 'POST',
    path: '/marketplace/threads',
    summary: 'A buyer starts a thread. `at` dates a message that was written earlier',
    access: 'marketplace',
    body: newThread,
    response: threadSchema,
  }),
  messages: endpoint({ ...messageList, path: '/marketplace/threads/:id/messages', access: 'marketplace' }),
  send: endpoint({
    method: 'POST',
    path: '/marketplace/threads/:id/messages',
    summary: 'A buyer writes in a thread',
    access: 'marketplace',
    params: idParams,
    body: buyerMessage,
    response: messageSchema,
  }),
};
