import { sum, type Minor } from '@seller-console/domain';
import { sql } from 'kysely';
import type { Job } from '../../platform/jobs';
import { SELLER_CONTEXT } from '../../platform/seller-scope';
import { pinSeller, SYSTEM_ACTOR, transactForSeller } from '../../platform/seller-transaction';
import type { SellerTransaction } from '../../platform/seller-transaction';
import type { OrderRow } from '../orders';
import { byPeriod, figuresOf, salesDay, summariesFromOrders } from './figures';

export type SoldOrder = Pick<OrderRow, 'placed_at' | 'buyer_country' | 'buyer_lat' | 'buyer_lng'> & {
  lines: { category_id: string; line_total: Minor }[];
};

/**
 * Adds an order to the sales figures, or takes it out. It only appends, so it waits for no lock.
 * The caller has pinned the seller, whose time zone decides the day.
 */
export function recordSales(tx: SellerTransaction, order: SoldOrder, sign: 1 | -1): void {
  const day = salesDay(order.placed_at, tx.seller.timeZone);
  const totals = order.lines.map((line) => line.line_total);
  const figures = figuresOf(
    sql`select ${day}::date, ${order.buyer_country}::text, ${order.buyer_lat}::float8,
          ${order.buyer_lng}::float8, ${sum(totals)}::bigint`,
    sql`select ${day}::date, *
        from unnest(${order.lines.map((line) => line.category_id)}::uuid[], ${totals}::bigint[])`,
  );
  const insert = sql`
    insert into sales_changes
    select ${tx.seller.id}, day, kind, key, sign * sales, sign * orders, sign * lat_sum, sign * lng_sum
    from (${figures}) as figures, (select ${sign}::int as sign) as direction`;
  tx.defer(insert.compile(tx.db));
}

/** Rebuilds the summaries in the time zone that `tx.seller` now has. The caller has locked the seller. */
export async function regroupSales(tx: SellerTransaction): Promise<void> {
  const sellerId = tx.seller.id;
  const [summaries] = await Promise.all([
    summariesFromOrders(tx),
    sql`delete from sales_changes where seller_id = ${sellerId}`.execute(tx.db),
    sql`delete from sales_summaries where seller_id = ${sellerId}`.execute(tx.db),
  ]);
  await sql`insert into sales_summaries select ${sellerId}, * from (${summaries}) as summaries`.execute(
    tx.db,
  );
  tx.changed('orders', 'payments');
}

async function foldChanges(tx: SellerTransaction): Promise<void> {
  await pinSeller(tx);
  await sql`
    with folded as (delete from sales_changes where seller_id = ${tx.seller.id} returning *)
    insert into sales_summaries as summary
    select ${tx.seller.id}, * from (${byPeriod(sql`select * from folded`)}) as changes
    on conflict (seller_id, period, start, kind, key) do update set
      sales = summary.sales + excluded.sales, orders = summary.orders + excluded.orders,
      lat_sum = summary.lat_sum + excluded.lat_sum, lng_sum = summary.lng_sum + excluded.lng_sum
  `.execute(tx.db);
}

/** Keeps reading cheap. No figure waits for it: readers add in the changes that it has not reached. */
export const foldSalesJob: Job = {
  name: 'fold-sales',
  everyMs: 1000,
  async run(services) {
    const sellers = await services.db
      .selectFrom('sellers')
      .select(SELLER_CONTEXT)
      .where('id', 'in', sql<string>`(select seller_id from sales_changes)`)
      .execute();
    for (const seller of sellers)
      await transactForSeller(services, { seller, actor: SYSTEM_ACTOR }, foldChanges);
  },
};
