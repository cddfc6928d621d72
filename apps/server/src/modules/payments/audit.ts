import { sql } from 'kysely';
import type { Db } from '../../platform/database/connection';

const ledgerMatchesOrders = sql`
  select seller_id, format('the ledger does not match order %s', id)
  from orders full join (
    select seller_id, order_id as id, sum(amount) filter (where kind = 'delivery') as earned,
      sum(fee) as charged, -sum(least(amount, 0)) as paid_back
    from ledger_entries where order_id is not null group by seller_id, order_id
  ) as entries using (seller_id, id)
  where case when status = 'delivered'
    then (earned, charged, paid_back) is distinct from (subtotal - fee, fee, refunded)
    else paid_back is not null or refunded > 0 end`;

const ledgerMatchesPayouts = sql`
  select seller_id, format('the ledger does not match payout %s', id)
  from payouts left join (
    select seller_id, payout_id as id, -sum(amount) as sent from ledger_entries
    where payout_id is not null group by seller_id, payout_id
  ) as entries using (seller_id, id)
  where coalesce(sent, 0) <> case when status = 'paid' then amount else 0 end`;

const payoutsMatchTheirRows = sql`
  select seller_id, format('payout %s does not match the rows that it gathered', id)
  from payouts left join (
    select seller_id, payout_id as id, sum(amount) as net, sum(fee) as charged,
      -sum(least(amount, 0)) as paid_back, count(*) filter (where amount >= 0) as deliveries,
      array_agg(distinct released) as released
    from payout_entries group by seller_id, payout_id
  ) as entries using (seller_id, id)
  where (net, charged, paid_back, deliveries, released)
    is distinct from (amount, fees, refunds, order_count, array[status in ('failed', 'withdrawn')])`;

const eachRowIsOpenOrHeld = sql`
  select distinct seller_id, format('ledger row %s is not either open or held by one payout', entry_id)
  from (
    select seller_id, id as entry_id, order_id, amount, fee, 1 as side from ledger_entries where order_id is not null
    union all select seller_id, entry_id, order_id, amount, fee, -1 from open_entries
    union all select seller_id, entry_id, order_id, amount, fee, -1 from payout_entries where not released
  ) as both_sides
  group by seller_id, entry_id, order_id, amount, fee having sum(side) <> 0`;

const noRefundEscapesAPayout = sql`
  select seller_id, format('the refund in ledger row %s has not lowered the scheduled payout', entry_id)
  from open_entries where amount < 0 and seller_id in (select seller_id from payouts where status = 'scheduled')`;

const totalsMatchTheLedger = sql`
  select seller_id, format('the total "%s" is off by %s', name, sum(value))
  from (
    select seller_id, name, value from totals
    where name in ('delivered_sales', 'delivered_fees', 'refunds', 'paid_out')
    union all
    select seller_id, name, -value from ledger_entries, lateral (values
      ('delivered_sales', case when kind = 'delivery' then amount + fee end),
      ('delivered_fees', fee),
      ('refunds', case when kind = 'refund' then -amount end),
      ('paid_out', case when payout_id is not null then -amount end)
    ) as share (name, value)
  ) as both_sides
  group by seller_id, name having sum(value) <> 0`;

/** Each check gives the seller and a description for every difference. */
const CHECKS = [
  ledgerMatchesOrders,
  ledgerMatchesPayouts,
  payoutsMatchTheirRows,
  eachRowIsOpenOrHeld,
  noRefundEscapesAPayout,
  totalsMatchTheLedger,
];

export async function auditPayments(db: Db): Promise<string[]> {
  const checks = CHECKS.map((check) => sql`(${check})`);
  const { rows } = await sql<{ seller_id: string; difference: string }>`
    select * from (${sql.join(checks, sql` union all `)}) as found (seller_id, difference)`.execute(db);
  return rows.map((row) => `Seller ${row.seller_id}: ${row.difference}`);
}
