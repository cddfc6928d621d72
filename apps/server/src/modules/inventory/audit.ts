import { sql } from 'kysely';
import type { Db } from '../../platform/database/connection';

async function stockAgainstMovements(db: Db): Promise<string[]> {
  const { rows } = await sql<{ id: string; stock: number; moved: number }>`
    select id, stock, coalesce(moved, 0) as moved
    from products left join (
      select seller_id, product_id as id, sum(delta) as moved from stock_movements group by 1, 2
    ) as sums using (seller_id, id)
    where stock <> coalesce(moved, 0)`.execute(db);
  return rows.map(
    ({ id, stock, moved }) => `Product ${id} has stock ${stock}, but its movements add up to ${moved}.`,
  );
}

async function runningTotals(db: Db): Promise<string[]> {
  const { rows } = await sql<{ id: string; stock_after: number; total: number }>`
    select * from (
      select id, stock_after, sum(delta) over (partition by seller_id, product_id order by seq) as total
      from stock_movements
    ) as movements where stock_after <> total`.execute(db);
  return rows.map(
    (row) => `Movement ${row.id} shows a running total of ${row.stock_after}, not ${row.total}.`,
  );
}

/** An accepted order has taken exactly its lines from stock; a placed or cancelled one, nothing. */
async function movementsAgainstOrders(db: Db): Promise<string[]> {
  const { rows } = await sql<{ order_id: string; product_id: string; ordered: number; taken: number }>`
    select order_id, product_id, sum(ordered) as ordered, sum(taken) as taken from (
      select line.order_id, line.product_id, line.qty as ordered, 0 as taken
      from order_lines line join orders on orders.seller_id = line.seller_id and orders.id = line.order_id
      where orders.status in ('processing', 'shipped', 'delivered')
      union all
      select order_id, product_id, 0, -delta from stock_movements where reason = 'order'
    ) as units group by 1, 2 having sum(ordered) <> sum(taken)`.execute(db);
  return rows.map(
    (row) =>
      `Order ${row.order_id} took ${row.taken} of product ${row.product_id} from stock, not ${row.ordered}.`,
  );
}

export async function auditStock(db: Db): Promise<string[]> {
  const checks = [stockAgainstMovements, runningTotals, movementsAgainstOrders];
  return (await Promise.all(checks.map((check) => check(db)))).flat();
}
