import type { LocalDate, Minor } from '@seller-console/domain';
import { sql } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';

/** Each date's sales, in the order given. */
export async function salesOnDates({ db, seller }: SellerScope, dates: LocalDate[]): Promise<Minor[]> {
  const { rows } = await sql<{ start: LocalDate; sales: Minor }>`
    select start, sum(sales) as sales from sales_figures
    where seller_id = ${seller.id} and period = 'day' and start = any(${dates}::date[]) and kind = 'place'
    group by start`.execute(db);
  const sales = new Map(rows.map((row) => [row.start, row.sales]));
  return dates.map((date) => sales.get(date) ?? 0);
}
