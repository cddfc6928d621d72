import type { Shortage } from '@seller-console/domain/inventory';
import { sql } from 'kysely';
import { arrayOf } from '../../platform/database/connection';
import type { SellerScope } from '../../platform/seller-scope';
import type { OrderRow } from './tables';

/** One order's total of one product, beside that product's stock. */
export type Demand = Shortage;
type Orders = Pick<OrderRow, 'id' | 'status'>[];

async function readDemand(
  { db, seller }: SellerScope,
  orders: Orders,
  only: 'short' | 'all',
): Promise<Map<string, Demand[]>> {
  const byOrder = new Map<string, Demand[]>();
  const placedIds = orders.filter((order) => order.status === 'placed').map((order) => order.id);
  if (placedIds.length === 0) return byOrder;
  const { rows } = await sql<Demand & { orderId: string }>`
    select wanted.id as "orderId", products.id as "productId", name, sku, needed, stock as available
    from unnest(${arrayOf('uuid', placedIds)}) as wanted (id)
    cross join lateral (
      select product_id, sum(qty) as needed from order_lines
      where seller_id = ${seller.id} and order_id = wanted.id group by product_id
    ) as goods
    join products on products.seller_id = ${seller.id} and products.id = goods.product_id
    ${only === 'short' ? sql`where needed > stock order by name_key` : sql``}`.execute(db);
  for (const { orderId, ...demand } of rows) {
    const ofOrder = byOrder.get(orderId) ?? [];
    ofOrder.push(demand);
    byOrder.set(orderId, ofOrder);
  }
  return byOrder;
}

/** What each placed order needs, by order id. */
export function demandOf(scope: SellerScope, orders: Orders): Promise<Map<string, Demand[]>> {
  return readDemand(scope, orders, 'all');
}

/** What each placed order lacks, taken on its own, by order id. */
export function shortagesOf(scope: SellerScope, orders: Orders): Promise<Map<string, Shortage[]>> {
  return readDemand(scope, orders, 'short');
}
