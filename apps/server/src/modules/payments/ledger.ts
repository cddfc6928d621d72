import type { Minor } from '@seller-console/domain';
import { sql } from 'kysely';
import type { SellerTransaction } from '../../platform/seller-transaction';

export async function recordDelivery(
  tx: SellerTransaction,
  order: { id: string; subtotal: Minor; fee: Minor },
): Promise<void> {
  await sql`
    insert into ledger_entries (seller_id, kind, amount, order_id)
    values (${tx.seller.id}, 'delivery', ${order.subtotal - order.fee}, ${order.id})`.execute(tx.db);
  tx.count('delivered_sales', order.subtotal);
  tx.count('delivered_fees', order.fee);
  tx.changed('payments');
}

/** Takes a succeeded refund off its order and the seller's balance. The caller has locked the order. */
export async function recordRefund(
  tx: SellerTransaction,
  refund: { id: string; orderId: string; amount: Minor },
): Promise<void> {
  await sql`
    with refunded as (
      update orders set refunded = refunded + ${refund.amount}
      where seller_id = ${tx.seller.id} and id = ${refund.orderId}
    )
    insert into ledger_entries (seller_id, kind, amount, order_id, refund_id)
    values (${tx.seller.id}, 'refund', ${-refund.amount}, ${refund.orderId}, ${refund.id})`.execute(tx.db);
  tx.count('refunds', refund.amount);
  tx.changed('payments', 'orders');
}
