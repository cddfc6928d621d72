import { foldCase, forbidden, invalidField, parseAmount } from '@seller-console/domain';
import type { Product, ProductFields } from '@seller-console/domain/products';
import { violates } from '../../platform/database/connection';
import { newId } from '../../platform/ids';
import { pinSeller, type SellerTransaction } from '../../platform/seller-transaction';
import { moveStock } from '../inventory';
import { getProduct } from './queries';

export async function createProduct(tx: SellerTransaction, fields: ProductFields): Promise<Product> {
  await pinSeller(tx);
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
      description: fields.description ?? '',
      image_ids: fields.imageIds ?? [],
      unit_price: parseAmount(fields.unitPrice, tx.seller.currency, 'unitPrice'),
      moq: fields.moq,
      low_stock_threshold: fields.lowStockThreshold,
    })
    .execute()
    .catch((error: unknown) => {
      if (violates(error, 'products_sku'))
        throw invalidField('sku', 'Another product has this SKU.', 'sku_taken');
      if (violates(error, 'products_category')) throw invalidField('categoryId', 'Choose a category.');
      throw error;
    });
  await moveStock(tx, [{ productId: id, delta: fields.stock }], { reason: 'restock', note: 'Opening stock' });
  tx.changed('products');
  return getProduct(tx, id);
}

export async function publishProduct(tx: SellerTransaction, id: string): Promise<Product> {
  await tx.db
    .updateTable('products')
    .set({ status: 'active', updated_at: new Date().toISOString() })
    .where('seller_id', '=', tx.seller.id)
    .where('id', '=', id)
    .execute();
  const product = await getProduct(tx, id);
  if (tx.seller.status !== 'active') throw forbidden('awaiting_approval', 'Awaiting approval');
  tx.changed('products');
  return product;
}
