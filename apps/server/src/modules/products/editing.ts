import { foldCase, invalidField, parseAmount, type Minor } from '@seller-console/domain';
import type { Product, ProductChanges, ProductFields } from '@seller-console/domain/products';
import { violates } from '../../platform/database/connection';
import { newId } from '../../platform/ids';
import { pinSeller, type SellerTransaction } from '../../platform/seller-transaction';
import { setFeatured } from '../featuring';
import { moveStock } from '../inventory';
import { claimMedia } from '../media';
import { pricesBreakingOffers } from '../offers';
import { getProduct, lockProduct, presentProduct } from './queries';

function explainConstraint(error: unknown): never {
  if (violates(error, 'products_sku'))
    throw invalidField('sku', 'Another product has this SKU.', 'sku_taken');
  if (violates(error, 'products_category')) throw invalidField('categoryId', 'Choose a category.');
  throw error;
}

export async function createProduct(tx: SellerTransaction, fields: ProductFields): Promise<Product> {
  await Promise.all([pinSeller(tx), claimMedia(tx, fields.imageIds, 'imageIds')]);
  const id = newId();
  await tx.db
    .insertInto('products')
    .values({
      seller_id: tx.seller.id,
      id,
      name: fields.name,
      name_key: foldCase(fields.name),
      sku: fields.sku,
      sku_key: foldCase(fields.sku),
      category_id: fields.categoryId,
      description: fields.description,
      image_ids: fields.imageIds,
      unit_price: parseAmount(fields.unitPrice, tx.seller.currency, 'unitPrice'),
      moq: fields.moq,
      low_stock_threshold: fields.lowStockThreshold,
    })
    .execute()
    .catch(explainConstraint);
  await moveStock(tx, [{ productId: id, delta: fields.stock }], { reason: 'restock', note: 'Opening stock' });
  tx.changed('products');
  return getProduct(tx, id);
}

async function checkedPrice(tx: SellerTransaction, productId: string, price: string): Promise<Minor> {
  const unitPrice = parseAmount(price, tx.seller.currency, 'unitPrice');
  const objection = (await pricesBreakingOffers(tx, [{ productId, unitPrice }])).get(productId);
  if (objection) throw invalidField('unitPrice', objection, 'breaks_offer');
  return unitPrice;
}

/** Writes only the fields given, so that two people who edit different fields both keep their change. */
export async function updateProduct(
  tx: SellerTransaction,
  id: string,
  { featured, ...changes }: ProductChanges,
): Promise<Product> {
  if (featured !== undefined) await setFeatured(tx, id, featured);
  if (Object.keys(changes).length === 0) return getProduct(tx, id);

  await Promise.all([lockProduct(tx, id), claimMedia(tx, changes.imageIds, 'imageIds')]);
  const row = await tx.db
    .updateTable('products')
    .set({
      name: changes.name,
      name_key: changes.name && foldCase(changes.name),
      sku: changes.sku,
      sku_key: changes.sku && foldCase(changes.sku),
      category_id: changes.categoryId,
      description: changes.description,
      image_ids: changes.imageIds,
      unit_price: changes.unitPrice ? await checkedPrice(tx, id, changes.unitPrice) : undefined,
      moq: changes.moq,
      low_stock_threshold: changes.lowStockThreshold,
      updated_at: new Date().toISOString(),
    })
    .where('seller_id', '=', tx.seller.id)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(explainConstraint);
  tx.changed('products');
  return presentProduct(row, tx.seller.currency);
}
