import { id, notFound, type Page } from '@seller-console/domain';
import type {
  MissedAlerts,
  NotificationQuery,
  SellerNotification,
} from '@seller-console/domain/notifications';
import { sql } from 'kysely';
import { pageOfRows, readCursor } from '../../platform/database/paging';
import type { SellerScope } from '../../platform/seller-scope';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { NOTIFICATION } from './tables';

const MAX_COUNTED = 1000;
const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

export async function listNotifications(
  { db, seller }: SellerScope,
  { kind, unread, cursor, limit }: NotificationQuery,
): Promise<Page<SellerNotification>> {
  const before = readCursor(cursor, id);
  let query = db.selectFrom('notifications').select(NOTIFICATION).where('seller_id', '=', seller.id);
  if (kind) query = query.where('kind', '=', kind);
  if (unread) query = query.where(sql<boolean>`not read`);
  if (before) query = query.where('id', '<', before);
  const rows = await query
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOfRows(rows, limit, (row) => row.id);
}

/** Stops at 1,000. */
export async function countUnreadNotifications({ db, seller }: SellerScope): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from (
      select from notifications where seller_id = ${seller.id} and not read
      order by id desc limit ${sql.lit(MAX_COUNTED)}
    ) as unread`.execute(db);
  return rows[0]?.count ?? 0;
}

export async function groupUnread(
  { db, seller }: SellerScope,
  after: string = BEFORE_EVERY_ID,
): Promise<MissedAlerts['groups']> {
  const { rows } = await sql<SellerNotification & { count: number }>`
    select distinct on (kind) id, kind, title, body, record_id as "recordId", read, at,
      count(*) over (partition by kind)
    from (
      select * from notifications where seller_id = ${seller.id} and not read and id > ${after}
      order by id desc limit ${sql.lit(MAX_COUNTED)}
    ) as unread
    order by kind, id desc`.execute(db);
  return rows.map(({ count, ...latest }) => ({ count, latest }));
}

export async function markRead(tx: SellerTransaction, notificationId: string): Promise<SellerNotification> {
  tx.changed('notifications');
  return tx.db
    .updateTable('notifications')
    .set({ read: true })
    .where('seller_id', '=', tx.seller.id)
    .where('id', '=', notificationId)
    .returning(NOTIFICATION)
    .executeTakeFirstOrThrow(() => notFound('notification'));
}

export async function markAllRead(tx: SellerTransaction): Promise<{ marked: number }> {
  const { numAffectedRows } = await sql`
    update notifications set read = true
    where seller_id = ${tx.seller.id} and id in (
      select id from notifications where seller_id = ${tx.seller.id} and not read order by id for update
    )`.execute(tx.db);
  tx.changed('notifications');
  return { marked: Number(numAffectedRows) };
}
