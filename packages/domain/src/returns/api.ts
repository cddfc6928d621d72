import * as z from 'zod';
import { endpoint } from '../endpoint';
import { decimal, id, idParams, instant, pageQuery, pageSchema, searchText, text } from '../fields';
import { wholeNumber } from '../fields';
import { refundedReturnSchema, refundSchema, refundSettingsSchema, returnDetailSchema } from './records';
import { returnSchema, returnSummarySchema } from './records';
import { returnStatus } from './status';

export const MAX_RETURN_PHOTOS = 8;
export const MAX_APPROVED_TOGETHER = 200;
export const MAX_RETURN_WINDOW_DAYS = 3650;
export const MAX_INSTRUCTIONS_LENGTH = 2000;

const photoIds = z.array(id).max(MAX_RETURN_PHOTOS, `Add at most ${MAX_RETURN_PHOTOS} photos.`);

export const newReturn = z.object({
  orderLineId: id,
  qty: wholeNumber(1).nullish(),
  reason: text(1, 2000),
  photoIds: photoIds.nullish(),
  /** For a request that is reported after the buyer made it. */
  requestedAt: instant.optional(),
});
export type NewReturn = z.output<typeof newReturn>;

export const returnApproval = z.object({ instructions: text(0, MAX_INSTRUCTIONS_LENGTH).optional() });
export const returnEnding = z.object({ reason: text(1, 500) });
export const returnReceipt = z.object({
  restock: z.boolean('Say whether the goods go back into stock.'),
  note: text(0, 500).optional(),
  photoIds: photoIds.optional(),
});
export type ReturnReceipt = z.output<typeof returnReceipt>;

export const returnQuery = pageQuery.extend({ status: returnStatus.optional(), q: searchText.optional() });
export type ReturnQuery = z.output<typeof returnQuery>;

export const bulkApprovalResult = z.object({
  approved: z.array(returnSchema),
  refused: z.array(z.object({ id, code: z.string(), message: z.string() })),
});
export type BulkApprovalResult = z.infer<typeof bulkApprovalResult>;

const reading = { method: 'GET', access: 'member', topics: ['returns'] } as const;
const deciding = { ...reading, method: 'POST', params: idParams, response: returnSchema } as const;

export const returnApi = {
  list: endpoint({
    ...reading,
    path: '/returns',
    summary: 'Returns; the longest waiting first in a status that needs work, otherwise the newest first',
    query: returnQuery,
    response: pageSchema(returnSummarySchema),
  }),
  counts: endpoint({
    ...reading,
    path: '/returns/counts',
    summary: 'How many returns are in each status',
    response: z.record(returnStatus, z.number()),
  }),
  get: endpoint({
    ...reading,
    path: '/returns/:id',
    summary: 'One return with its refunds, its refund cap and all that a decision needs',
    params: idParams,
    response: returnDetailSchema,
    topics: ['returns', 'payments'],
  }),
  ofOrder: endpoint({
    ...reading,
    path: '/orders/:id/returns',
    summary: "An order's returns with their refunds, oldest first",
    params: idParams,
    query: pageQuery,
    response: pageSchema(refundedReturnSchema),
  }),
  approve: endpoint({
    ...deciding,
    path: '/returns/:id/approve',
    summary: 'Approve a return, with any instructions for sending the goods back',
    body: returnApproval,
  }),
  approveMany: endpoint({
    ...reading,
    method: 'POST',
    path: '/returns/approve',
    summary: 'Approve several returns; the answer names each one that could not be',
    body: returnApproval.extend({
      ids: z
        .array(id)
        .min(1, 'Choose a return.')
        .max(MAX_APPROVED_TOGETHER, `Approve at most ${MAX_APPROVED_TOGETHER} returns together.`),
    }),
    response: bulkApprovalResult,
  }),
  end: endpoint({
    ...deciding,
    path: '/returns/:id/end',
    summary: 'End a return without a refund, with a reason for the buyer',
    body: returnEnding,
  }),
  receive: endpoint({
    ...deciding,
    path: '/returns/:id/receive',
    summary: 'Record that the goods came back, and whether they go back into stock',
    body: returnReceipt,
    topics: ['returns', 'stock'],
  }),
  request: endpoint({
    method: 'POST',
    path: '/marketplace/returns',
    summary: 'Ask to return all or part of a delivered order line',
    access: 'marketplace',
    body: newReturn,
    response: returnSchema,
  }),
};

export const newRefund = z.object({ returnId: id, amount: decimal, note: text(0, 500).nullish() });
export type NewRefund = z.output<typeof newRefund>;

export const refundApi = {
  create: endpoint({
    method: 'POST',
    path: '/refunds',
    summary: 'Refund a return; the answer is pending unless the outcome is known within a few seconds',
    access: 'member',
    body: newRefund,
    response: refundSchema,
    topics: ['returns', 'payments', 'orders'],
  }),
  get: endpoint({
    ...reading,
    path: '/refunds/:id',
    summary: 'One refund',
    params: idParams,
    response: refundSchema,
  }),
};

export const refundSettingsFields = z.object({
  returnWindowDays: wholeNumber(0, MAX_RETURN_WINDOW_DAYS),
  requireReturnBeforeRefund: z.boolean('Give true or false.'),
  restockingFeePct: decimal,
});
export type RefundSettingsFields = z.output<typeof refundSettingsFields>;

export const refundSettingsApi = {
  get: endpoint({
    ...reading,
    path: '/refund-settings',
    summary: 'The return window, whether refunds wait for the goods, and the restocking fee',
    response: refundSettingsSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/refund-settings',
    summary: 'Change the refund settings; a fee of "0" is off',
    access: 'owner',
    body: refundSettingsFields.partial(),
    response: refundSettingsSchema,
    topics: ['returns'],
  }),
};
