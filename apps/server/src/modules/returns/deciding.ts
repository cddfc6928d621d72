import { conflict, Refusal } from '@seller-console/domain';
import { statusAfter } from '@seller-console/domain/returns';
import type { BulkApprovalResult, ReturnReceipt, ReturnTransition } from '@seller-console/domain/returns';
import { sql } from 'kysely';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { moveStock } from '../inventory';
import { claimMedia } from '../media';
import { settleDecisionAlert } from '../notifications';
import { presentReturn, returnNumber, stateOf } from './presenting';
import { readLockedReturn } from './reading';
import { storeSettings } from './settings';
import type { ReturnRow } from './tables';

type Fields = Partial<
  Pick<ReturnRow, 'instructions' | 'end_reason' | 'received_at' | 'restocked' | 'condition_photo_ids'>
>;

/** Says what happened and who did it, for the person whose screen still showed the return as it was. */
function tooLate(row: ReturnRow, event: ReturnTransition): Refusal {
  const subject = `Return ${returnNumber(row)}`;
  const last = row.timeline.at(-1);
  const refundedSince = row.status === 'refunded' && last?.event !== event;
  const happened = refundedSince ? 'refunded' : `${last?.event} by ${last?.actor}`;
  const message =
    row.status === 'requested'
      ? `${subject} has to be approved first.`
      : `${subject} was already ${happened}.`;
  return conflict('invalid_status', message, { status: row.status });
}

function transition(
  tx: SellerTransaction,
  row: ReturnRow,
  event: ReturnTransition,
  note: string | null,
  fields: Fields,
): ReturnRow {
  const status = statusAfter(event, stateOf(row));
  if (status === null) throw tooLate(row, event);
  if (status === 'ended' && row.claimed > 0) {
    throw conflict(
      'refund_pending',
      `Return ${returnNumber(row)} has a refund under way, so it cannot be ended.`,
    );
  }
  const at = fields.received_at ?? new Date().toISOString();
  const timeline = [...row.timeline, { event, actor: tx.actor, note, at }];
  const update = tx.db
    .updateTable('returns')
    .set({ ...fields, status, timeline: JSON.stringify(timeline) })
    .where('seller_id', '=', tx.seller.id)
    .where('id', '=', row.id);
  tx.defer(update.compile());
  if (row.status === 'requested') settleDecisionAlert(tx, row.id);
  tx.count(`returns.${row.status}`, -1);
  tx.count(`returns.${status}`, 1);
  tx.changed('returns');
  return { ...row, ...fields, status, timeline };
}

function subjectOf(row: ReturnRow): Record<string, string> {
  return { returnId: row.id, orderId: row.order_id, orderLineId: row.order_line_id };
}

async function approve(tx: SellerTransaction, id: string, instructions: string | null): Promise<ReturnRow> {
  const row = transition(tx, await readLockedReturn(tx, id), 'approved', instructions, {
    instructions,
  });
  tx.announce('return.approved', { ...subjectOf(row), instructions });
  return row;
}

export async function approveReturn(
  tx: SellerTransaction,
  id: string,
  instructions = '',
): Promise<ReturnRow> {
  const row = await approve(tx, id, instructions || null);
  if (instructions) await storeSettings(tx, { instructions });
  return row;
}

/** One that someone else has decided does not hold up the others. */
export async function approveReturns(
  tx: SellerTransaction,
  ids: string[],
  instructions = '',
): Promise<BulkApprovalResult> {
  const sellerId = tx.seller.id;
  await sql`
    select from orders
    where seller_id = ${sellerId}
      and id = any(array(select order_id from returns where seller_id = ${sellerId} and id = any(${ids}::uuid[])))
    order by id for no key update`.execute(tx.db);
  const result: BulkApprovalResult = { approved: [], refused: [] };
  for (const id of new Set(ids)) {
    try {
      result.approved.push(presentReturn(await approve(tx, id, instructions || null), tx.seller.currency));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      result.refused.push({ id, code: error.code, message: error.message });
    }
  }
  if (instructions && result.approved.length > 0) await storeSettings(tx, { instructions });
  return result;
}

export async function endReturn(tx: SellerTransaction, id: string, reason: string): Promise<ReturnRow> {
  const row = transition(tx, await readLockedReturn(tx, id), 'ended', reason, { end_reason: reason });
  tx.announce('return.ended', { ...subjectOf(row), reason });
  return row;
}

export async function receiveReturn(
  tx: SellerTransaction,
  id: string,
  receipt: ReturnReceipt,
): Promise<ReturnRow> {
  const photoIds = [...new Set(receipt.photoIds)];
  const row = transition(tx, await readLockedReturn(tx, id), 'received', receipt.note || null, {
    received_at: new Date().toISOString(),
    restocked: receipt.restock,
    condition_photo_ids: photoIds,
  });
  if (receipt.restock) {
    const cause = { reason: 'return', orderId: row.order_id, note: `Return ${returnNumber(row)}` } as const;
    await moveStock(tx, [{ productId: row.product_id, delta: row.qty }], cause);
  }
  await claimMedia(tx, photoIds, 'photoIds');
  tx.announce('return.received', subjectOf(row));
  return row;
}
