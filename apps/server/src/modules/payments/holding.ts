// Which payout holds which ledger row. While any payout is scheduled no refund stays open, and every payout is
// above 0; so the balance covers all the scheduled payouts, in whatever order they are paid.
import { sql } from 'kysely';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { announcePayout } from './alerts';
import type { PayoutRow } from './tables';

/** Refunds share the lock, and so run side by side. Scheduling, paying and failing a payout take it alone. */
export async function lockLedger(tx: SellerTransaction, mode: 'shared' | 'alone'): Promise<void> {
  const lock = sql.raw(mode === 'shared' ? 'pg_advisory_xact_lock_shared' : 'pg_advisory_xact_lock');
  await sql`select ${lock}(hashtextextended(${`ledger:${tx.seller.id}`}, 0))`.execute(tx.db);
}

/** Earliest first. Refunds take turns here whenever there is a payout to lower. */
export async function lockScheduled(tx: SellerTransaction): Promise<PayoutRow[]> {
  const { rows } = await sql<PayoutRow>`
    select * from payouts where seller_id = ${tx.seller.id} and status = 'scheduled'
    order by scheduled_for, id for update`.execute(tx.db);
  return rows;
}

export async function releaseEntries(tx: SellerTransaction, payoutId: string): Promise<void> {
  await sql`
    with freed as (
      update payout_entries set released = true
      where seller_id = ${tx.seller.id} and payout_id = ${payoutId}
      returning seller_id, entry_id, order_id, amount, fee
    )
    insert into open_entries select * from freed`.execute(tx.db);
}

/** Moves every open refund into the payout, unless that would leave nothing of it. */
async function absorbDebts(tx: SellerTransaction, payout: PayoutRow): Promise<boolean> {
  const sellerId = tx.seller.id;
  const { rows } = await sql<{ covered: boolean }>`
    with debts as (
      select coalesce(-sum(amount), 0) as total from open_entries where seller_id = ${sellerId} and amount < 0
    ), lowered as (
      update payouts set refunds = refunds + total from debts
      where seller_id = ${sellerId} and id = ${payout.id} and total < amount
      returning id
    ), taken as (
      delete from open_entries where seller_id = ${sellerId} and amount < 0 and exists (select from lowered)
      returning *
    ), held as (
      insert into payout_entries (seller_id, payout_id, entry_id, order_id, amount, fee)
      select seller_id, ${payout.id}, entry_id, order_id, amount, fee from taken
    )
    select exists (select from lowered) as covered`.execute(tx.db);
  return rows[0]?.covered === true;
}

/** Charges the open refunds to the earliest scheduled payout, withdrawing in turn each one that they use up. */
export async function chargeDebts(tx: SellerTransaction, scheduled: PayoutRow[]): Promise<void> {
  for (const payout of scheduled) {
    if (await absorbDebts(tx, payout)) return;
    await Promise.all([
      sql`update payouts set status = 'withdrawn'
          where seller_id = ${tx.seller.id} and id = ${payout.id}`.execute(tx.db),
      releaseEntries(tx, payout.id),
    ]);
    announcePayout(tx, { ...payout, status: 'withdrawn' });
  }
}
