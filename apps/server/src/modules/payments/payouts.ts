import { conflict, invalidField, type Instant } from '@seller-console/domain';
import { payoutCanBe, type NewPayout, type PayoutOutcome } from '@seller-console/domain/payments';
import { sql } from 'kysely';
import { newId } from '../../platform/ids';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { announcePayout } from './alerts';
import { chargeDebts, lockLedger, lockScheduled, releaseEntries } from './holding';
import { recordTransfer } from './ledger';
import { readPayout } from './reading';
import type { PayoutRow } from './tables';

async function refuseUnknownOrders(tx: SellerTransaction, orderIds: string[]): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${orderIds}::uuid[]) as chosen (id)
    except select id from orders where seller_id = ${tx.seller.id} and id = any(${orderIds}::uuid[])
    limit 1`.execute(tx.db);
  if (rows[0]) throw invalidField('orderIds', `This seller has no order ${rows[0].id}.`);
}

export async function schedulePayout(
  tx: SellerTransaction,
  { scheduledFor, orderIds }: NewPayout,
): Promise<PayoutRow> {
  if (orderIds) await refuseUnknownOrders(tx, orderIds);
  await lockLedger(tx, 'alone');
  const chosen = orderIds ? sql`order_id in (select unnest(${orderIds}::uuid[]))` : sql`true`;
  const { rows } = await sql<PayoutRow>`
    with taken as (
      delete from open_entries where seller_id = ${tx.seller.id} and (amount < 0 or ${chosen}) returning *
    ), payout as (
      insert into payouts (seller_id, id, scheduled_for, subtotal, fees, refunds, order_count)
      select ${tx.seller.id}, ${newId()}, ${scheduledFor}, sum(greatest(amount, 0) + fee), sum(fee),
        -sum(least(amount, 0)), count(*) filter (where amount >= 0)
      from taken having sum(amount) > 0
      returning *
    ), held as (
      insert into payout_entries (seller_id, payout_id, entry_id, order_id, amount, fee)
      select payout.seller_id, payout.id, entry_id, order_id, taken.amount, fee from payout, taken
      order by order_id
    )
    select * from payout`.execute(tx.db);
  const [payout] = rows;
  if (!payout) {
    throw conflict(
      'nothing_to_pay',
      'There is nothing to pay: the delivered orders that no other payout holds, less refunds, come to 0 or less.',
    );
  }
  announcePayout(tx, payout);
  return payout;
}

async function lockPayout(tx: SellerTransaction, id: string, outcome: PayoutOutcome): Promise<PayoutRow> {
  await lockLedger(tx, 'alone');
  const payout = await readPayout(tx, id);
  if (payoutCanBe(outcome, payout.status)) return payout;
  throw conflict('invalid_status', `This payout is ${payout.status}, so it cannot be marked ${outcome}.`);
}

async function conclude(
  tx: SellerTransaction,
  id: string,
  fields: { status: PayoutOutcome } & Partial<Pick<PayoutRow, 'paid_at' | 'failure_reason'>>,
): Promise<PayoutRow> {
  const payout = await tx.db
    .updateTable('payouts')
    .set(fields)
    .where('seller_id', '=', tx.seller.id)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  announcePayout(tx, payout);
  return payout;
}

export async function payPayout(tx: SellerTransaction, id: string, paidAt?: Instant): Promise<PayoutRow> {
  await lockPayout(tx, id, 'paid');
  const at = new Date(Math.min(paidAt ? Date.parse(paidAt) : Infinity, Date.now())).toISOString();
  const payout = await conclude(tx, id, { status: 'paid', paid_at: at });
  await recordTransfer(tx, 'payout', payout, at);
  return payout;
}

export async function failPayout(tx: SellerTransaction, id: string, reason: string): Promise<PayoutRow> {
  const before = await lockPayout(tx, id, 'failed');
  const payout = await conclude(tx, id, { status: 'failed', failure_reason: reason });
  if (before.status === 'paid') await recordTransfer(tx, 'payout_reversal', payout);
  await releaseEntries(tx, id);
  await chargeDebts(tx, await lockScheduled(tx));
  return payout;
}
