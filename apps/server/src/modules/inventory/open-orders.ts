import { sql, type RawBuilder } from 'kysely';

/**
 * A subquery of `product_id`, `demand` (placed) and `to_ship` (processing). Join it in the statement that reads
 * the stock, so that both are of one instant. `offset 0` keeps the plan going from the open orders to their
 * lines, whose cost does not grow with history.
 */
export function unitsInOpenOrders(sellerId: string, productIds: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    select line.product_id,
      coalesce(sum(line.qty) filter (where orders.status = 'placed'), 0) as demand,
      coalesce(sum(line.qty) filter (where orders.status = 'processing'), 0) as to_ship
    from orders, lateral (
      select product_id, qty from order_lines where seller_id = orders.seller_id and order_id = orders.id offset 0
    ) as line
    where orders.seller_id = ${sellerId} and orders.status in ('placed', 'processing')
      and line.product_id in (${productIds})
    group by line.product_id
  )`;
}
