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
  const { rows } = await sql<ProductRow & Omit<Suggestion, 'product'>>`
    with candidates as (
      select p.id, stock, p.unit_price, sold.*
      from products p, lateral (
        select count(*) as lines, coalesce(sum(qty), 0) as units, sum(line_total) as sales from order_lines
        where seller_id = p.seller_id and product_id = p.id and not cancelled
          and placed_at > now() - make_interval(days => ${SUGGESTION_DAYS})
      ) as sold
      where p.seller_id = ${seller.id} and status = 'active' and stock_level = 2 and not ${ON_SHELF}
    ), selling_well as (
      select id, units, sales::numeric as weight, 'selling_well' as reason from candidates
      where lines >= ${MIN_ORDER_LINES} and stock >= units
      order by weight desc, id limit ${PER_REASON}
    ), slow as (
      select id, units, stock::numeric * unit_price as weight, 'slow' as reason from candidates
      where stock > units * ${SLOW_PERIODS} and id not in (select id from selling_well)
      order by weight desc, id limit ${PER_REASON}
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
