import type { Page } from '@seller-console/domain';
import { SUGGESTION_DAYS, type Suggestion } from '@seller-console/domain/featuring';
import { sql } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import { presentProduct, type ProductRow } from '../products';
import { ON_SHELF } from './reading';

const PER_REASON = 3;
/** One large order is not yet a product that sells well. */
const MIN_ORDER_LINES = 3;
/** Stock that would outlast this many periods like the last one is slow. */
const SLOW_PERIODS = 6;

export async function suggestFeatures({ db, seller }: SellerScope): Promise<Page<Suggestion>> {
  const recent = sql`seller_id = ${seller.id} and not cancelled
    and placed_at > now() - make_interval(days => ${SUGGESTION_DAYS})`;
  const eligible = sql`seller_id = ${seller.id} and status = 'active' and stock_level = 2 and not ${ON_SHELF}`;
  // Each reason ranks every product, then looks closely at them in turn until it has enough.
  const { rows } = await sql<ProductRow & Omit<Suggestion, 'product'>>`
    with selling_well as (
      select id, units, weight, 'selling_well' as reason from (
        select product_id as id, sum(qty) as units, sum(line_total) as weight from order_lines where ${recent}
        group by product_id having count(*) >= ${MIN_ORDER_LINES} order by weight desc, id offset 0
      ) as ranked, lateral (select stock from products where ${eligible} and id = ranked.id limit 1) as product
      where stock >= units
      order by weight desc, id limit ${sql.lit(PER_REASON)}
    ), slow as (
      select id, units, weight, 'slow' as reason from (
        select id, stock, stock::numeric * unit_price as weight from products
        where ${eligible} and id not in (select id from selling_well) order by weight desc, id offset 0
      ) as ranked, lateral (
        select coalesce(sum(qty), 0) as units from order_lines where ${recent} and product_id = ranked.id
      ) as sold
      where stock > units * ${SLOW_PERIODS}
      order by weight desc, id limit ${sql.lit(PER_REASON)}
    )
    select products.*, reason, units
    from (table selling_well union all table slow) as chosen
    join products on products.seller_id = ${seller.id} and products.id = chosen.id
    order by reason, weight desc, chosen.id`.execute(db);
  const items = rows.map((row) => ({
    product: presentProduct(row, seller.currency),
    reason: row.reason,
    units: row.units,
  }));
  return { items, nextCursor: null };
}
