import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, idParams, pageSchema, text } from '../fields';
import { messageBody, type ThreadDetail } from './records';

export const MAX_SAVED_REPLIES = 50;
export const PLACEHOLDERS = ['{buyer}', '{order}', '{tracking}'] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

export const savedReplyFields = z.object({ title: text(1, 60), body: messageBody });
export type SavedReplyFields = z.output<typeof savedReplyFields>;
export const savedReplySchema = savedReplyFields.extend({ id });
export type SavedReply = z.infer<typeof savedReplySchema>;

/** Fills in what the thread knows. `missing` names the placeholders left for the seller to replace. */
export function fillSavedReply(
  body: string,
  { buyerCompany, order }: Pick<ThreadDetail, 'buyerCompany' | 'order'>,
): { text: string; missing: Placeholder[] } {
  const values: Record<string, string | null | undefined> = {
    '{buyer}': buyerCompany,
    '{order}': order && `#${order.number}`,
    '{tracking}': order?.trackingNo,
  } satisfies Record<Placeholder, unknown>;
  return {
    text: body.replace(/\{\w+\}/g, (placeholder) => values[placeholder] ?? placeholder),
    missing: PLACEHOLDERS.filter((placeholder) => body.includes(placeholder) && !values[placeholder]),
  };
}

const shared = { access: 'member', response: savedReplySchema, topics: ['threads'] } as const;

export const savedReplyApi = {
  list: endpoint({
    ...shared,
    method: 'GET',
    path: '/saved-replies',
    summary: 'All the team’s saved replies, oldest first',
    response: pageSchema(savedReplySchema),
  }),
  create: endpoint({
    ...shared,
    method: 'POST',
    path: '/saved-replies',
    summary: 'Save a reply, which may hold {buyer}, {order} and {tracking}',
    body: savedReplyFields,
  }),
  update: endpoint({
    ...shared,
    method: 'PUT',
    path: '/saved-replies/:id',
    summary: 'Change a saved reply',
    params: idParams,
    body: savedReplyFields,
  }),
  remove: endpoint({
    ...shared,
    method: 'DELETE',
    path: '/saved-replies/:id',
    summary: 'Delete a saved reply',
    params: idParams,
  }),
};
