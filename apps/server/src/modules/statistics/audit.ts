import { sql } from 'kysely';
import type { Db } from '../../platform/database/connection';
import { SELLER_CONTEXT, type SellerScope } from '../../platform/seller-scope';
import { summariesFromOrders } from './figures';

async function differencesOf(scope: SellerScope): Promise<string[]> {
  const { rows } = await sql<{ difference: string }>`
    select format('Seller %s: the %s of %s for %s %s is off by %s in sales and %s in orders, or in its position',
      ${scope.seller.id}::text, period, start, kind, key, sum(sales), sum(orders)) as difference
    from (
      select period, start, kind, key, sales, orders, lat_sum, lng_sum
      from sales_figures where seller_id = ${scope.seller.id}
      union all
      select period, start, kind, key, -sales, -orders, -lat_sum, -lng_sum
      from (${await summariesFromOrders(scope)}) as expected
    ) as both_sides
    group by period, start, kind, key
    having (sum(sales), sum(orders), sum(lat_sum), sum(lng_sum)) <> (0, 0, 0, 0)`.execute(scope.db);
  return rows.map((row) => row.difference);
}

export async function auditSales(db: Db): Promise<string[]> {
  const differences: string[][] = [];
  for (const seller of await db.selectFrom('sellers').select(SELLER_CONTEXT).execute()) {
    differences.push(await differencesOf({ db, seller }));
  }
  return differences.flat();
}
