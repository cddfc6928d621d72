import { sql } from 'kysely';
import type { Db } from '../../platform/database/connection';
import { auditSearchEntries } from '../../platform/search-entries';

export async function auditOrders(db: Db): Promise<string[]> {
  const { rows } = await sql<{ difference: string }>`
    select format('Order #%s keeps %s minor units, %s lines and %s units, but its lines give %s, %s and %s.',
      number, subtotal, line_count, units, coalesce(summed.total, 0), coalesce(summed.count, 0), coalesce(summed.qty, 0)
    ) as difference
    from orders left join (
      select seller_id, order_id as id, sum(line_total) as total, count(*), sum(qty) as qty
      from order_lines group by seller_id, order_id
    ) as summed using (seller_id, id)
    where (subtotal, line_count, units) is distinct from (summed.total, summed.count, summed.qty)

    union all
    select distinct format('A line of order #%s disagrees with it on when it was placed or whether it is cancelled.', number)
    from orders join order_lines as line on line.seller_id = orders.seller_id and line.order_id = orders.id
    where line.cancelled <> (status = 'cancelled') or line.placed_at <> orders.placed_at

    union all
    select distinct format('What order #%s needs from stock does not match its lines.', number) from (
      select id, number, need.*, 1 as side from orders, unnest(needed_products, needed_units) as need (product_id, units)
      union all
      select orders.id, number, product_id, qty, -1
      from orders join order_lines as line on line.seller_id = orders.seller_id and line.order_id = orders.id
      where status = 'placed'
    ) as both_sides
    group by id, number, product_id having sum(side * units) <> 0

    union all
    select format('Seller %s keeps the total %s at %s, but the orders give %s.',
      seller_id, name, coalesce(kept.value, 0), coalesce(counted.value, 0))
    from (
      select seller_id, name, sum(value) as value from totals
      where name like 'orders.%' or name = 'sales' group by seller_id, name
    ) as kept
    full join (
      select seller_id, 'orders.' || status as name, count(*) as value from orders group by seller_id, status
      union all
      select seller_id, 'sales', sum(subtotal) from orders where status <> 'cancelled' group by seller_id
    ) as counted using (seller_id, name)
    where coalesce(kept.value, 0) <> coalesce(counted.value, 0)`.execute(db);
  return [...rows.map((row) => row.difference), ...(await auditSearchEntries(db, 'orders'))];
}
