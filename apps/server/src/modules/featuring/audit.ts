import { endOfDate } from '@seller-console/domain';
import { MAX_FEATURED } from '@seller-console/domain/featuring';
import { sql, type NotNull } from 'kysely';
import type { Db } from '../../platform/database/connection';
import { ON_SHELF } from './reading';

export async function auditShelves(db: Db): Promise<string[]> {
  const [crowded, ending] = await Promise.all([
    sql<{ seller_id: string; products: number; places: number }>`
      select seller_id, count(*) as products, count(distinct featured_position) as places
      from products where ${ON_SHELF} group by seller_id
      having count(*) > least(${MAX_FEATURED}, count(distinct featured_position))`.execute(db),
    db
      .selectFrom('products')
      .innerJoin('sellers', 'sellers.id', 'products.seller_id')
      .select(['products.id', 'featured_ends_on', 'featured_ends_at', 'time_zone'])
      .where(ON_SHELF)
      .where('featured_ends_on', 'is not', null)
      .$narrowType<{ featured_ends_on: NotNull }>()
      .execute(),
  ]);
  return [
    ...crowded.rows.map(
      (row) => `Seller ${row.seller_id} features ${row.products} products in ${row.places} places`,
    ),
    ...ending
      .filter((row) => row.featured_ends_at !== endOfDate(row.featured_ends_on, row.time_zone))
      .map(
        (row) =>
          `Product ${row.id} is featured until ${row.featured_ends_on} but lapses at ${row.featured_ends_at}`,
      ),
  ];
}
