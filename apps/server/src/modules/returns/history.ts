import { formatAmount, type Minor } from '@seller-console/domain';
import type { ReturnHistory } from '@seller-console/domain/returns';
import { sql } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import { presentReturn } from './presenting';
import type { ReturnRow } from './tables';

const YEAR_MS = 365 * 86_400_000;
const LATEST_RETURNS = 3;

interface Figures {
  orders: number;
  sales: Minor;
  buyer_returns: number;
  ended: number;
  refunded: Minor;
  units_sold: number;
  units_returned: number;
  product_returns: number;
}

/** What this buyer and this product have done. It looks back a year, so a long history costs no more. */
export async function historyOf({ db, seller }: SellerScope, row: ReturnRow): Promise<ReturnHistory> {
  const since = new Date(Date.parse(row.order_placed_at) - YEAR_MS).toISOString();
  const otherReturns = sql`returns where seller_id = ${seller.id} and order_placed_at >= ${since} and id <> ${row.id}`;
  const [{ rows }, latest] = await Promise.all([
    sql<Figures>`
      select * from (
        select count(*) as orders, coalesce(sum(subtotal), 0) as sales from orders
        where seller_id = ${seller.id} and buyer_company = ${row.buyer_company} and placed_at >= ${since}
          and status <> 'cancelled' and id <> ${row.order_id}
      ) as bought, (
        select count(*) as buyer_returns, count(*) filter (where status = 'ended') as ended,
          coalesce(sum(refunded), 0) as refunded
        from ${otherReturns} and buyer_company = ${row.buyer_company}
      ) as sent_back, (
        select coalesce(sum(qty), 0) as units_sold from order_lines
        where seller_id = ${seller.id} and product_id = ${row.product_id} and placed_at >= ${since}
          and not cancelled
      ) as sold, (
        select count(*) as product_returns, coalesce(sum(qty), 0) as units_returned
        from ${otherReturns} and product_id = ${row.product_id} and status <> 'ended'
      ) as came_back`.execute(db),
    sql<ReturnRow>`
      select * from ${otherReturns} and buyer_company = ${row.buyer_company}
      order by order_placed_at desc, number desc limit ${sql.lit(LATEST_RETURNS)}`.execute(db),
  ]);
  const figures = rows[0] as Figures;
  return {
    since,
    buyer: {
      otherOrders: figures.orders,
      otherSales: formatAmount(figures.sales, seller.currency),
      otherReturns: figures.buyer_returns,
      endedReturns: figures.ended,
      refunded: formatAmount(figures.refunded, seller.currency),
      latestReturns: latest.rows.map((other) => presentReturn(other, seller.currency)),
    },
    product: {
      unitsSold: figures.units_sold,
      unitsReturned: figures.units_returned,
      otherReturns: figures.product_returns,
    },
  };
}
