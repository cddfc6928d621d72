import type { SellerNotification } from '@seller-console/domain/notifications';
import { sql } from 'kysely';
import { newId } from '../../platform/ids';
import type { SellerTransaction } from '../../platform/seller-transaction';

export type Alert = Pick<SellerNotification, 'kind' | 'title' | 'body' | 'recordId'> & { id?: string };

export function notify(tx: SellerTransaction, alerts: Alert[]): void {
  if (alerts.length === 0) return;
  const at = new Date().toISOString();
  const notifications = alerts.map((alert): SellerNotification => ({
    ...alert,
    id: alert.id ?? newId(),
    read: false,
    at,
  }));
  const insert = sql`
    insert into notifications (seller_id, id, kind, title, body, record_id, at)
    select ${tx.seller.id}, id, kind, title, body, "recordId", at
    from json_to_recordset(${JSON.stringify(notifications)})
      as alert (id uuid, kind text, title text, body text, "recordId" uuid, at timestamptz)`;
  tx.defer(insert.compile(tx.db));
  for (const notification of notifications) tx.emit('notification:new', notification);
  tx.changed('notifications');
}
