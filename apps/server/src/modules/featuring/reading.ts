import type { Instant, Page } from '@seller-console/domain';
import { MAX_FEATURED, type FeaturedProduct } from '@seller-console/domain/featuring';
import type { CatalogueItem } from '@seller-console/domain/products';
import { sql, type NotNull } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import { listCatalogue, presentProduct, type ProductRow } from '../products';

/** The job that clears lapsed features may not have had its turn yet. */
export const ON_SHELF = sql<boolean>`(featured_position is not null and coalesce(featured_ends_at > now(), true))`;

/** The featured products in display order. */
export function shelfRows({ db, seller }: SellerScope): Promise<(ProductRow & { featured_at: Instant })[]> {
  return db
    .selectFrom('products')
    .selectAll()
    .where('seller_id', '=', seller.id)
    .where(ON_SHELF)
    .orderBy('featured_position')
    .$narrowType<{ featured_at: NotNull }>()
    .execute();
}

export async function listFeatured(scope: SellerScope): Promise<Page<FeaturedProduct>> {
  const items = (await shelfRows(scope)).map((row) => ({
    ...presentProduct(row, scope.seller.currency),
    featuredAt: row.featured_at,
    endsOn: row.featured_ends_on,
  }));
  return { items, nextCursor: null };
}

/** Read from the catalogue itself, so that it cannot differ from what buyers get. */
export async function previewShelf({ db, seller }: SellerScope): Promise<Page<CatalogueItem>> {
  const { items } = await listCatalogue(db, { sellerId: seller.id, limit: MAX_FEATURED });
  return { items: items.filter((item) => item.featured), nextCursor: null };
}
