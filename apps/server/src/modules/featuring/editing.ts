import { conflict, invalidField, notFound, type Instant } from '@seller-console/domain';
import { applyShelfEdit, checkRoom, type ShelfEdit } from '@seller-console/domain/featuring';
import { sql } from 'kysely';
import { lockFor, type SellerTransaction } from '../../platform/seller-transaction';
import { readProduct, type ProductRow } from '../products';
import { ON_SHELF, shelfRows } from './reading';

/** A product put back this soon carries on with its start and its end date. */
const RESUMED = sql`(unfeatured_at > now() - interval '10 minutes' and coalesce(featured_ends_at > now(), true))`;

type Positions = Map<string, number | null>;

/** Positions may have gaps, so that adding or removing a product locks no other product's row. */
function changedPositions(shelf: ProductRow[], wanted: string[]): Positions {
  const current = new Map(shelf.map((row) => [row.id, row.featured_position]));
  const changes: Positions = new Map(shelf.map((row) => [row.id, null]));
  let previous = -1;
  for (const id of wanted) {
    previous = Math.max(previous + 1, current.get(id) ?? 0);
    if (previous === current.get(id)) changes.delete(id);
    else changes.set(id, previous);
  }
  return changes;
}

async function savePositions(tx: SellerTransaction, positions: Positions): Promise<void> {
  if (positions.size === 0) return;
  const ids = [...positions.keys()];
  const products = await tx.db
    .selectFrom('products')
    .select(['id', 'name', 'status'])
    .where('seller_id', '=', tx.seller.id)
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (products.length < ids.length) throw notFound('product');
  const hidden = products.find(({ id, status }) => status !== 'active' && positions.get(id) !== null);
  if (hidden) throw conflict('not_active', `Publish "${hidden.name}" before you feature it.`);

  const goesOn = sql`(${ON_SHELF} or ${RESUMED})`;
  await sql`
    update products set
      featured_position = place,
      featured_at = case when ${goesOn} then featured_at else now() end,
      featured_ends_on = case when ${goesOn} then featured_ends_on end,
      featured_ends_at = case when ${goesOn} then featured_ends_at end,
      unfeatured_at = case when place is null then now() end
    from unnest(${ids}::uuid[], ${[...positions.values()]}::integer[]) as change (product_id, place)
    where seller_id = ${tx.seller.id} and id = product_id`.execute(tx.db);
  tx.changed('products');
}

async function changeShelf(tx: SellerTransaction, change: (shelf: string[]) => string[]): Promise<void> {
  await lockFor(tx, 'shelf');
  const shelf = await shelfRows(tx);
  const before = shelf.map((row) => row.id);
  const after = change(before);
  checkRoom(before, after);
  await savePositions(tx, changedPositions(shelf, after));
}

export function editShelf(tx: SellerTransaction, edit: ShelfEdit): Promise<void> {
  return changeShelf(tx, (shelf) => applyShelfEdit(shelf, edit));
}

export function replaceShelf(
  tx: SellerTransaction,
  { productIds, expected }: { productIds: string[]; expected?: string[] },
): Promise<void> {
  return changeShelf(tx, (shelf) => {
    if (expected && expected.join() !== shelf.join()) {
      throw conflict('shelf_changed', 'The featured products were changed elsewhere.', { productIds: shelf });
    }
    return productIds;
  });
}

/** Takes the shelf's lock, so call it before locking the product. */
export async function unfeature(tx: SellerTransaction, productId: string): Promise<void> {
  await lockFor(tx, 'shelf');
  const product = await readProduct(tx, productId);
  if (product.featured_position !== null) await savePositions(tx, new Map([[productId, null]]));
}

/** Takes the shelf's lock, so call it before locking the product. */
export function setFeatured(tx: SellerTransaction, productId: string, featured: boolean): Promise<void> {
  return featured ? editShelf(tx, { action: 'add', productIds: [productId] }) : unfeature(tx, productId);
}

export async function amendFeature(
  tx: SellerTransaction,
  productId: string,
  columns: Partial<Pick<ProductRow, 'featured_at' | 'featured_ends_on' | 'featured_ends_at'>>,
): Promise<void> {
  await Promise.all([lockFor(tx, 'shelf'), readProduct(tx, productId)]);
  await tx.db
    .updateTable('products')
    .set(columns)
    .where('seller_id', '=', tx.seller.id)
    .where('id', '=', productId)
    .where(ON_SHELF)
    .returning('id')
    .executeTakeFirstOrThrow(() => conflict('not_featured', 'That product is not featured.'));
  tx.changed('products');
}

export function backdateFeature(tx: SellerTransaction, productId: string, start: Instant): Promise<void> {
  if (Date.parse(start) > Date.now()) throw invalidField('featuredAt', 'Enter a time in the past.');
  return amendFeature(tx, productId, { featured_at: new Date(start).toISOString() });
}
