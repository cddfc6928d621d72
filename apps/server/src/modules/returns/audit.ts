import { sql } from 'kysely';
import type { Db } from '../../platform/database/connection';
import { auditSearchEntries } from '../../platform/search-entries';

/** Each is one statement, so it sees one instant even while the server is working. */
const CHECKS = [
  sql`
    select format('Return %s holds %s claimed and %s refunded, but its refunds give %s and %s',
      id, claimed, refunded, coalesce(live, 0), coalesce(paid, 0))
    from returns left join (
      select seller_id, return_id as id, sum(amount) filter (where status <> 'failed') as live,
        sum(amount) filter (where status = 'succeeded') as paid
      from refunds group by 1, 2
    ) as actual using (seller_id, id)
    where claimed <> coalesce(live, 0) or refunded <> coalesce(paid, 0)`,
  sql`
    select format('Order line %s has %s units, but %s are returned', id, qty, returned)
    from order_lines join (
      select seller_id, order_id, order_line_id as id, sum(qty) as returned
      from returns where status <> 'ended' group by 1, 2, 3
    ) as actual using (seller_id, order_id, id)
    where returned > qty`,
  sql`
    select format('Refund %s paid %s, but the ledger shows %s', id, coalesce(paid, 0), coalesce(booked, 0))
    from (select seller_id, id, order_id, amount as paid from refunds where status = 'succeeded') as refund
    full join (
      select seller_id, refund_id as id, order_id, -amount as booked from ledger_entries where kind = 'refund'
    ) as entry using (seller_id, id, order_id)
    where paid is distinct from booked`,
  sql`
    select format('Order %s had %s of product %s put back by returns, but its movements give %s',
      order_id, coalesce(restocked, 0), product_id, coalesce(moved, 0))
    from (
      select seller_id, order_id, product_id, sum(qty) as restocked from returns where restocked group by 1, 2, 3
    ) as received
    full join (
      select seller_id, order_id, product_id, sum(delta) as moved from stock_movements
      where reason = 'return' and order_id is not null group by 1, 2, 3
    ) as movement using (seller_id, order_id, product_id)
    where restocked is distinct from moved`,
  sql`
    select format('Seller %s has the total %s at %s, but its returns give %s',
      seller_id, name, coalesce(stored, 0), coalesce(counted, 0))
    from (
      select seller_id, name, sum(value) as stored from totals where name like 'returns.%' group by 1, 2
    ) as total
    full join (
      select seller_id, 'returns.' || status as name, count(*) as counted from returns group by 1, 2
    ) as actual using (seller_id, name)
    where coalesce(stored, 0) <> coalesce(counted, 0)`,
];

export async function auditReturns(db: Db): Promise<string[]> {
  const results = await Promise.all(CHECKS.map((check) => check.$castTo<{ format: string }>().execute(db)));
  const differences = results.flatMap(({ rows }) => rows.map((row) => row.format));
  return [...differences, ...(await auditSearchEntries(db, 'returns'))];
}
