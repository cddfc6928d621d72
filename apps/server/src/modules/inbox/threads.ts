import { formatAmount, notFound } from '@seller-console/domain';
import type { Thread, ThreadDetail } from '@seller-console/domain/inbox';
import { sql, type RawBuilder, type UpdateObject } from 'kysely';
import type { Tables } from '../../platform/database/connection';
import type { SellerScope } from '../../platform/seller-scope';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { presentThread } from './presenting';
import type { ThreadRow } from './tables';

export type ThreadChanges = UpdateObject<Tables, 'threads'>;

export const threadRoom = (threadId: string): string => `thread:${threadId}`;

/** Follows `select …` in a statement on `threads`, and finds that thread's messages from the buyer. */
export function buyerMessagesAfter(seq: number | RawBuilder<number>): RawBuilder<unknown> {
  return sql`from messages where messages.seller_id = threads.seller_id and thread_id = threads.id
    and sender = 'buyer' and seq > ${seq}`;
}

function selectThread({ db, seller }: SellerScope, id: string) {
  return db.selectFrom('threads').selectAll().where('seller_id', '=', seller.id).where('id', '=', id);
}

export function readThread(scope: SellerScope, id: string): Promise<ThreadRow> {
  return selectThread(scope, id).executeTakeFirstOrThrow(() => notFound('thread'));
}

/** Every change to a thread starts here, which is what numbers its messages without gaps. */
export function lockThread(tx: SellerTransaction, id: string): Promise<ThreadRow> {
  return selectThread(tx, id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('thread'));
}

/** Stores changes to a locked thread and tells all the seller's devices. */
export async function changeThread(
  tx: SellerTransaction,
  row: ThreadRow,
  changes: ThreadChanges,
): Promise<Thread> {
  const changed = await tx.db
    .updateTable('threads')
    .set({ ...changes, version: row.version + 1 })
    .where('seller_id', '=', tx.seller.id)
    .where('id', '=', row.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const thread = presentThread(changed);
  tx.emit('thread:update', thread);
  tx.changed('threads');
  return thread;
}

export async function readThreadDetail(scope: SellerScope, id: string): Promise<ThreadDetail> {
  const thread = presentThread(await readThread(scope, id));
  if (!thread.orderId) return { ...thread, order: null };
  const { currency } = scope.seller;
  const { number, subtotal, ...order } = await scope.db
    .selectFrom('orders')
    .select(['id', 'number', 'status', 'subtotal', 'tracking_no as trackingNo', 'carrier'])
    .where('seller_id', '=', scope.seller.id)
    .where('id', '=', thread.orderId)
    .executeTakeFirstOrThrow();
  return {
    ...thread,
    order: { ...order, number: String(number), subtotal: formatAmount(subtotal, currency), currency },
  };
}
