import { conflict, forbidden } from '@seller-console/domain';
import { PRODUCT_ACTIONS, productAllows } from '@seller-console/domain/products';
import type { Product, ProductAction } from '@seller-console/domain/products';
import { sql } from 'kysely';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { unfeature } from '../featuring';
import { lockProduct, presentProduct } from './queries';
import type { ProductRow } from './tables';

const WRONG_STATUS: Record<ProductAction, string> = {
  publish: 'This product is archived. Restore it before publishing it.',
  pause: 'Only an active product can be paused.',
  archive: 'This product cannot be archived.',
  restore: 'Only an archived product can be restored.',
};

/** A product that is already where the action leads is left as it is, so a second tap does no harm. */
async function act(tx: SellerTransaction, product: ProductRow, action: ProductAction): Promise<Product> {
  const { to: status } = PRODUCT_ACTIONS[action];
  if (product.status === status) return presentProduct(product, tx.seller.currency);
  if (!productAllows(product.status, action)) throw conflict('invalid_status', WRONG_STATUS[action]);
  const change = { status, updated_at: new Date().toISOString() };
  await tx.db
    .updateTable('products')
    .set(change)
    .where('seller_id', '=', tx.seller.id)
    .where('id', '=', product.id)
    .execute();
  tx.changed('products');
  return presentProduct({ ...product, ...change }, tx.seller.currency);
}

/** The shelf comes before products in the lock order. */
async function lockOffShelf(tx: SellerTransaction, id: string): Promise<ProductRow> {
  await unfeature(tx, id);
  return lockProduct(tx, id);
}

export async function publishProduct(tx: SellerTransaction, id: string): Promise<Product> {
  const product = await lockProduct(tx, id);
  if (tx.seller.status !== 'active') throw forbidden('awaiting_approval', 'Awaiting approval');
  return act(tx, product, 'publish');
}

export async function pauseProduct(tx: SellerTransaction, id: string): Promise<Product> {
  return act(tx, await lockOffShelf(tx, id), 'pause');
}

export async function restoreProduct(tx: SellerTransaction, id: string): Promise<Product> {
  return act(tx, await lockProduct(tx, id), 'restore');
}

export async function removeProduct(
  tx: SellerTransaction,
  id: string,
): Promise<Product & { deleted: boolean }> {
  const product = await lockOffShelf(tx, id);
  const { numAffectedRows } = await sql`
    delete from products where seller_id = ${tx.seller.id} and id = ${id}
    and not exists (select from order_lines where seller_id = ${tx.seller.id} and product_id = ${id})
  `.execute(tx.db);
  if (numAffectedRows === 0n) return { ...(await act(tx, product, 'archive')), deleted: false };
  tx.changed('products');
  return { ...presentProduct(product, tx.seller.currency), deleted: true };
}
