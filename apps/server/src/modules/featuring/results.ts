import { formatAmount, type Minor, type Page } from '@seller-console/domain';
import type { FeatureResult } from '@seller-console/domain/featuring';
import { sql } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import { ON_SHELF } from './reading';

interface ResultRow {
  id: string;
  days: number;
  old_enough: boolean;
  units_since: number;
  sales_since: Minor;
  units_before: number;
  sales_before: Minor;
}

export async function featureResults({ db, seller }: SellerScope): Promise<Page<FeatureResult>> {
  // A product is as old as its opening stock or, where history was brought in, its first order.
  const { rows } = await sql<ResultRow>`
    select p.id, extract(day from now() - featured_at)::integer as days, sold.*,
      coalesce(least(
        (select min(placed_at) from order_lines where seller_id = p.seller_id and product_id = p.id),
        (select at from stock_movements where seller_id = p.seller_id and product_id = p.id order by seq limit 1)
      ) <= earlier.start, false) as old_enough
    from products p,
      lateral (select featured_at - (now() - featured_at) as start) as earlier,
      lateral (
        select coalesce(sum(qty) filter (where placed_at >= featured_at), 0) as units_since,
          coalesce(sum(line_total) filter (where placed_at >= featured_at), 0) as sales_since,
          coalesce(sum(qty) filter (where placed_at < featured_at), 0) as units_before,
          coalesce(sum(line_total) filter (where placed_at < featured_at), 0) as sales_before
        from order_lines
        where seller_id = p.seller_id and product_id = p.id and not cancelled
          and placed_at between earlier.start and now()
      ) as sold
    where p.seller_id = ${seller.id} and ${ON_SHELF}
    order by featured_position`.execute(db);

  const sold = (units: number, sales: Minor) => ({ units, sales: formatAmount(sales, seller.currency) });
  const items = rows.map((row) => ({
    productId: row.id,
    days: row.days,
    since: sold(row.units_since, row.sales_since),
    before: row.days >= 1 && row.old_enough ? sold(row.units_before, row.sales_before) : null,
  }));
  return { items, nextCursor: null };
}
