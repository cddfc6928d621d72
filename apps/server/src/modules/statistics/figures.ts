// How orders become rows of sales figures: for one order as it changes, and for a seller's whole history.
import { addDays, endOfDate, localDate, startOfDate } from '@seller-console/domain';
import type { Instant, LocalDate } from '@seller-console/domain';
import { sql, type RawBuilder } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';

export const UNITS_PER_DEGREE = 1_000_000;

/** Where clocks go back across midnight, a day that has begun does not give way to the one before. */
export function salesDay(placedAt: Instant, timeZone: string): LocalDate {
  const date = localDate(placedAt, timeZone);
  return Date.parse(placedAt) < Date.parse(endOfDate(date, timeZone)) ? date : addDays(date, 1);
}

/** The place in `starts`, counted from 1, of the last date that had begun by `placed_at`. */
export function placeAmong(starts: LocalDate[], timeZone: string): RawBuilder<number> {
  return sql`width_bucket(placed_at, ${starts.map((date) => startOfDate(date, timeZone))}::timestamptz[])`;
}

/**
 * Rows of (day, kind, key, sales, orders, lat_sum, lng_sum), from `orders` (day, country, lat, lng, subtotal)
 * and `lines` (day, category_id, line_total).
 */
export function figuresOf(orders: RawBuilder<unknown>, lines: RawBuilder<unknown>): RawBuilder<unknown> {
  const units = (degrees: string) =>
    sql`coalesce(sum(round(${sql.ref(degrees)} * ${sql.lit(UNITS_PER_DEGREE)})::bigint)
      filter (where lat + lng is not null), 0)`;
  return sql`
    select day, 'place' as kind, concat_ws(' ', country, floor(lat)::int || ' ' || floor(lng)::int) as key,
      sum(subtotal) as sales, count(*) as orders, ${units('lat')} as lat_sum, ${units('lng')} as lng_sum
    from (${orders}) as sold (day, country, lat, lng, subtotal) group by 1, 3
    union all
    select day, 'category', category_id::text, sum(line_total), 0, 0, 0
    from (${lines}) as sold (day, category_id, line_total) group by day, category_id`;
}

/** Sums figures by day into rows shaped as `sales_summaries`, without the seller. */
export function byPeriod(figures: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select period, start, kind, key, sum(sales) as sales, sum(orders) as orders,
      sum(lat_sum) as lat_sum, sum(lng_sum) as lng_sum
    from (${figures}) as figures, periods_holding(day) group by period, start, kind, key`;
}

/** What the seller's summaries should hold, from the orders themselves. */
export async function summariesFromOrders({ db, seller }: SellerScope): Promise<RawBuilder<unknown>> {
  const { rows } = await sql<{ day: LocalDate }>`
    select distinct (placed_at at time zone 'UTC')::date + shift as day
    from orders, generate_series(-1, 1) as shift where seller_id = ${seller.id} order by day`.execute(db);
  // No zone is a whole day from UTC, so these are all the days that an order can fall on.
  const days = rows.map((row) => row.day);
  const day = sql`(${days}::date[])[${placeAmong(days, seller.timeZone)}]`;
  return byPeriod(
    figuresOf(
      sql`select ${day}, buyer_country, buyer_lat, buyer_lng, subtotal from orders
          where seller_id = ${seller.id} and status <> 'cancelled'`,
      sql`select ${day}, category_id, line_total from order_lines
          where seller_id = ${seller.id} and not cancelled`,
    ),
  );
}
