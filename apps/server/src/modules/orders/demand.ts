import type { Shortage } from '@seller-console/domain/inventory';
import { sql } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';

/** One order's total of one product, beside that product's stock. */
export type Demand = Shortage;

/** The rows of `Demand` for a row of `orders`. `limit 1` has each product looked up, not the catalogue read. */
const DEMAND = sql`
  select "productId", name, sku, needed, stock as available, name_key
  from unnest(orders.needed_products, orders.needed_units) as need ("productId", needed), lateral (
    select name, sku, stock, name_key from products where seller_id = orders.seller_id and id = "productId" limit 1
  ) as product`;

/** How many products a row of `orders` lacks, taken on its own. */
export const SHORT_PRODUCTS = sql`(
  select count(*) from unnest(orders.needed_products, orders.needed_units) as need (product_id, needed)
  where needed > (select stock from products where seller_id = orders.seller_id and id = product_id))`;

/** What a row of `orders` lacks, taken on its own, as a JSON list of `Shortage`. */
export const SHORTAGES = sql`to_json(array(
  select short from (
    select "productId", name, sku, needed, available from (${DEMAND}) as demand
    where needed > available order by name_key
  ) as short))`;

/** What each of these orders needs, if it is still placed, by order id. */
export async function demandOf(
  { db, seller }: SellerScope,
  orderIds: string[],
): Promise<Map<string, Demand[]>> {
  const { rows } = await sql<{ id: string; demand: Demand[] }>`
    select id, to_json(array(select demand from (${DEMAND}) as demand)) as demand
    from orders where seller_id = ${seller.id} and id = any(${orderIds}::uuid[])`.execute(db);
  return new Map(rows.map((row) => [row.id, row.demand]));
}
