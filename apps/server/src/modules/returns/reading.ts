import { notFound, type Minor } from '@seller-console/domain';
import { refundCap, type RefundCap } from '@seller-console/domain/returns';
import { sql } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import type { SellerTransaction } from '../../platform/seller-transaction';
import type { RefundRow, ReturnRow, SettingsRow } from './tables';

/** With the pending and succeeded refunds of all the returns of its order line. */
export type ReturnOnLine = ReturnRow & { line_claimed: Minor };

export async function readReturn({ db, seller }: SellerScope, id: string): Promise<ReturnOnLine> {
  const { rows } = await sql<ReturnOnLine>`
    select *, (
      select sum(claimed) from returns as sibling
      where sibling.seller_id = returns.seller_id and sibling.order_id = returns.order_id
        and sibling.order_line_id = returns.order_line_id
    ) as line_claimed
    from returns where seller_id = ${seller.id} and id = ${id}`.execute(db);
  if (!rows[0]) throw notFound('return');
  return rows[0];
}

/**
 * The order's lock guards all its returns and refunds, because the returns of a line share one cap. The return
 * is read by a second statement, as one that had waited for the lock would see it as it was before.
 */
export async function readLockedReturn(
  tx: SellerTransaction,
  id: string,
): Promise<ReturnOnLine & { payment_ref: string }> {
  const sellerId = tx.seller.id;
  const [{ rows }, row] = await Promise.all([
    sql<{ payment_ref: string }>`
      select payment_ref from orders
      where seller_id = ${sellerId}
        and id = (select order_id from returns where seller_id = ${sellerId} and id = ${id})
      for no key update`.execute(tx.db),
    readReturn(tx, id),
  ]);
  if (!rows[0]) throw notFound('return');
  return { ...row, ...rows[0] };
}

export function capOf(row: ReturnOnLine, settings: SettingsRow): RefundCap {
  const returned = { value: row.qty * row.unit_price, earlier: row.claimed };
  const line = { value: row.line_qty * row.unit_price, earlier: row.line_claimed };
  return refundCap(returned, line, settings.fee_rate);
}

export function readRefund({ db, seller }: SellerScope, id: string): Promise<RefundRow> {
  return db
    .selectFrom('refunds')
    .selectAll()
    .where('seller_id', '=', seller.id)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('refund'));
}

/** Oldest first. */
export async function refundsOf({ db, seller }: SellerScope, returnIds: string[]): Promise<RefundRow[]> {
  const { rows } = await sql<RefundRow>`
    select * from refunds where seller_id = ${seller.id} and return_id = any(${returnIds}::uuid[])
    order by created_at, id`.execute(db);
  return rows;
}
