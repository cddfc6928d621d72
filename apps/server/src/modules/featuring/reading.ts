import type { Page } from '@seller-console/domain';
import type { FeaturedProduct } from '@seller-console/domain/featuring';
import { sql } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import { presentProduct, type ProductRow } from '../products';

/** The job that clears lapsed features may not have had its turn yet. */
export const ON_SHELF = sql<boolean>`(featured_position is not null and coalesce(featured_ends_at > now(), true))`;

/** The featured products in display order. */
export function shelfRows({ db, seller }: SellerScope): Promise<ProductRow[]> {
  return db
    .selectFrom('products')
    .selectAll()
    .where('seller_id', '=', seller.id)
    .where(ON_SHELF)
    .orderBy('featured_position')
    .execute();
}

export async function listFeatured(scope: SellerScope): Promise<Page<FeaturedProduct>> {
  const items = (await shelfRows(scope)).map((row) => ({
    ...presentProduct(row, scope.seller.currency),
    featuredAt: row.featured_at!,
    endsOn: row.featured_ends_on,
  }));
  return { items, nextCursor: null };
}
