import { addDays, endOfDate, notFound, startOfDate } from '@seller-console/domain';
import type { Instant, LocalDate, Minor } from '@seller-console/domain';
import { periodStart, type Period } from '@seller-console/domain/statistics';
import { sql } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import { placeAmong } from './figures';

/** The days from `from` to `until`, both included. `from` is the first day of a period. */
export interface SalesWindow {
  period: Period;
  from: LocalDate;
  until: LocalDate;
}

export interface DatedSales {
  start: LocalDate;
  sales: Minor;
}

export interface SalesBreakdown {
  /** Some cover only a part of their period. */
  dated: DatedSales[];
  places: { key: string; sales: Minor; orders: number; lat: number; lng: number }[];
  categories: { id: string; name: string; sales: Minor }[];
}

/** Each date's sales, in the order given. */
export async function salesOnDates({ db, seller }: SellerScope, dates: LocalDate[]): Promise<Minor[]> {
  const { rows } = await sql<DatedSales>`
    select start, sum(sales) as sales from sales_figures
    where seller_id = ${seller.id} and period = 'day' and start = any(${dates}::date[]) and kind = 'place'
    group by start`.execute(db);
  const sales = new Map(rows.map((row) => [row.start, row.sales]));
  return dates.map((date) => sales.get(date) ?? 0);
}

/** Covers a window with the fewest summary rows: finished periods whole, and the running one in smaller ones. */
function cover({ period, from, until }: SalesWindow): SalesWindow[] {
  if (period === 'day') return [{ period, from, until }];
  const running = periodStart(period, until);
  const rest = cover({ period: period === 'year' ? 'month' : 'day', from: running, until });
  return [{ period, from, until: addDays(running, -1) }, ...rest];
}

export async function salesBreakdown(
  { db, seller }: SellerScope,
  window: SalesWindow,
): Promise<SalesBreakdown> {
  const spans = cover(window).map(
    ({ period, from, until }) => sql`
      select start, kind, key, sales, orders, lat_sum, lng_sum from sales_figures
      where seller_id = ${seller.id} and period = ${sql.lit(period)} and start between ${from} and ${until}`,
  );
  const { rows } = await sql<SalesBreakdown>`
    with figures as (${sql.join(spans, sql` union all `)})
    select array_to_json(array(select dated from (
        select start, sum(sales) as sales from figures where kind = 'place' group by start
      ) as dated)) as dated,
      array_to_json(array(select place from (
        select key, sum(sales) as sales, sum(orders) as orders,
          round(sum(lat_sum) / sum(orders)) as lat, round(sum(lng_sum) / sum(orders)) as lng
        from figures where kind = 'place' group by key having sum(orders) > 0
      ) as place order by sales desc, key)) as places,
      array_to_json(array(select category from (
        select key as id, (select name from categories where id = key::uuid), sum(sales) as sales
        from figures where kind = 'category' group by key having sum(sales) > 0
      ) as category order by sales desc, name)) as categories`.execute(db);
  return rows[0] ?? { dated: [], places: [], categories: [] };
}

/** One product's sales in the periods that begin on `starts`, read from one index. */
export async function productSales(
  { db, seller }: SellerScope,
  productId: string,
  starts: LocalDate[],
  { from, until }: SalesWindow,
): Promise<DatedSales[]> {
  const { timeZone } = seller;
  const [, { rows }] = await Promise.all([
    db
      .selectFrom('products')
      .select('id')
      .where('seller_id', '=', seller.id)
      .where('id', '=', productId)
      .executeTakeFirstOrThrow(() => notFound('product')),
    sql<DatedSales>`
      select (${starts}::date[])[${placeAmong(starts, timeZone)}] as start, sum(line_total) as sales
      from order_lines where seller_id = ${seller.id} and product_id = ${productId} and not cancelled
        and placed_at >= ${startOfDate(from, timeZone)} and placed_at < ${endOfDate(until, timeZone)}
      group by 1`.execute(db),
  ]);
  return rows;
}

/** When the seller, or one of its products, first sold anything. */
export async function firstSale(
  { db, seller }: SellerScope,
  productId?: string,
): Promise<Instant | undefined> {
  const sold = productId
    ? sql`order_lines where product_id = ${productId} and not cancelled and line_total > 0`
    : sql`orders where status <> 'cancelled' and subtotal > 0`;
  const { rows } = await sql<{ placed_at: Instant }>`
    select placed_at from ${sold} and seller_id = ${seller.id} order by placed_at limit 1`.execute(db);
  return rows[0]?.placed_at;
}
