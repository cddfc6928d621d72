import type { Instant, Minor } from '@seller-console/domain';
import { sql } from 'kysely';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { chargeDebts, lockLedger, lockScheduled } from './holding';
import type { PayoutRow } from './tables';

/** A row is dated when it happened, which can be before it is reported but never after. */
const dated = (at?: Instant | null) => sql`least(${at ?? null}::timestamptz, clock_timestamp())`;

/** Makes an order payable. It takes no lock, since it can only raise what is open. */
export function recordDelivery(
  tx: SellerTransaction,
  order: { id: string; subtotal: Minor; fee: Minor },
  deliveredAt?: Instant,
): void {
  const insert = sql`
    with entry as (
      insert into ledger_entries (seller_id, kind, amount, fee, order_id, at)
      values (${tx.seller.id}, 'delivery', ${order.subtotal - order.fee}, ${order.fee}, ${order.id},
        ${dated(deliveredAt)})
      returning seller_id, id, order_id, amount, fee
    )
    insert into open_entries select * from entry`;
  tx.defer(insert.compile(tx.db));
  tx.count('delivered_sales', order.subtotal);
  tx.count('delivered_fees', order.fee);
  tx.changed('payments');
}

/** Gives the scheduled payouts, which a refund may lower. The caller has locked the order. */
export async function lockForRefund(tx: SellerTransaction): Promise<PayoutRow[]> {
  const [, scheduled] = await Promise.all([lockLedger(tx, 'shared'), lockScheduled(tx)]);
  return scheduled;
}

/** Takes a succeeded refund off its order and the seller's balance. `scheduled` comes from `lockForRefund`. */
export async function recordRefund(
  tx: SellerTransaction,
  refund: { id: string; orderId: string; amount: Minor },
  scheduled: PayoutRow[],
): Promise<void> {
  const write = sql`
    with refunded as (
      update orders set refunded = refunded + ${refund.amount}
      where seller_id = ${tx.seller.id} and id = ${refund.orderId}
    ), entry as (
      insert into ledger_entries (seller_id, kind, amount, order_id, refund_id)
      values (${tx.seller.id}, 'refund', ${-refund.amount}, ${refund.orderId}, ${refund.id})
      returning seller_id, id, order_id, amount, fee
    )
    insert into open_entries select * from entry`;
  tx.defer(write.compile(tx.db));
  await chargeDebts(tx, scheduled);
  tx.count('refunds', refund.amount);
  tx.changed('payments', 'orders');
}

/** Money that left for the seller's account, or that came back from it. */
export async function recordTransfer(
  tx: SellerTransaction,
  kind: 'payout' | 'payout_reversal',
  payout: PayoutRow,
  at?: Instant | null,
): Promise<void> {
  const paidOut = kind === 'payout' ? payout.amount : -payout.amount;
  await sql`
    insert into ledger_entries (seller_id, kind, amount, payout_id, at)
    values (${tx.seller.id}, ${kind}, ${-paidOut}, ${payout.id}, ${dated(at)})`.execute(tx.db);
  tx.count('paid_out', paidOut);
}
