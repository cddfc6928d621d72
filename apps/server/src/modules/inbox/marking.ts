import { conflict } from '@seller-console/domain';
import type { Thread } from '@seller-console/domain/inbox';
import { sql } from 'kysely';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { settleMessageAlert } from '../notifications';
import { presentThread } from './presenting';
import type { ThreadRow } from './tables';
import { buyerMessagesAfter, changeThread, lockThread, type ThreadChanges } from './threads';

export async function markRead(tx: SellerTransaction, id: string, upToSeq = Infinity): Promise<Thread> {
  const row = await lockThread(tx, id);
  const seq = Math.min(upToSeq, row.last_seq);
  if (seq <= row.read_seq) return presentThread(row);
  const thread = await changeThread(tx, row, {
    read_seq: seq,
    unread_count: sql`(select count(*) ${buyerMessagesAfter(seq)})`,
  });
  if (thread.unreadCount === 0) await settleMessageAlert(tx, id);
  return thread;
}

export async function markUnread(tx: SellerTransaction, id: string): Promise<Thread> {
  const row = await lockThread(tx, id);
  if (row.unread_count > 0) return presentThread(row);
  const { seq } = await tx.db
    .selectFrom('messages')
    .select('seq')
    .where('seller_id', '=', tx.seller.id)
    .where('thread_id', '=', id)
    .where('sender', '=', 'buyer')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow(() =>
      conflict('nothing_to_mark', 'The buyer has not written in this thread yet.'),
    );
  return changeThread(tx, row, { read_seq: seq - 1, unread_count: 1 });
}

/** What the buyer wrote after `upToSeq` still needs a reply: the seller had not seen it. */
export function answeredUpTo(row: ThreadRow, upToSeq = Infinity): ThreadChanges {
  const seq = Math.max(row.answered_seq, Math.min(upToSeq, row.last_seq));
  return {
    answered_seq: seq,
    waiting_since: sql`(select at ${buyerMessagesAfter(seq)} order by seq limit 1)`,
  };
}

export async function markAnswered(tx: SellerTransaction, id: string, upToSeq?: number): Promise<Thread> {
  const row = await lockThread(tx, id);
  return changeThread(tx, row, answeredUpTo(row, upToSeq));
}
