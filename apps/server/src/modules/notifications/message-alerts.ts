import { sql, type RawBuilder } from 'kysely';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { notify, type Alert } from './notify';

function unreadAlertOf(tx: SellerTransaction, threadId: string): RawBuilder<boolean> {
  return sql`seller_id = ${tx.seller.id} and record_id = ${threadId} and kind = 'message' and not read`;
}

/** Replaces the thread's unread alert, so a talkative buyer takes one row under the bell. Lock the thread first. */
export async function alertToMessage(tx: SellerTransaction, alert: Omit<Alert, 'kind'>): Promise<void> {
  await sql`delete from notifications where ${unreadAlertOf(tx, alert.recordId)}`.execute(tx.db);
  notify(tx, [{ ...alert, kind: 'message' }]);
}

export async function settleMessageAlert(tx: SellerTransaction, threadId: string): Promise<void> {
  const { numAffectedRows } = await sql`
    update notifications set read = true where ${unreadAlertOf(tx, threadId)}`.execute(tx.db);
  if (numAffectedRows) tx.changed('notifications');
}
