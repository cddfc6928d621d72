import { foldCase, formatAmount, id, notFound, text, type Page } from '@seller-console/domain';
import type { Product, ProductCounts, ProductQuery } from '@seller-console/domain/products';
import { sql } from 'kysely';
import * as z from 'zod';
import { containing } from '../../platform/database/connection';
import { readCursor, toPage } from '../../platform/database/paging';
import type { SellerScope } from '../../platform/seller-scope';
import type { SellerTransaction } from '../../platform/seller-transaction';
import type { ProductRow } from './tables';

const nameCursor = z.tuple([text(0, 500), id]);

export function presentProduct(row: ProductRow, currency: string): Product {
  return {
    id: row.id,
    sellerId: row.seller_id,
    name: row.name,
    categoryId: row.category_id,
    description: row.description,
    imageIds: row.image_ids,
    unitPrice: formatAmount(row.unit_price, currency),
    moq: row.moq,
    sku: row.sku,
    stock: row.stock,
    lowStockThreshold: row.low_stock_threshold,
    lowStock: row.stock_level < 2,
    status: row.status,
    featured: row.featured_position !== null,
    updatedAt: row.updated_at,
  };
}

function selectProduct({ db, seller }: SellerScope, productId: string) {
  return db.selectFrom('products').selectAll().where('seller_id', '=', seller.id).where('id', '=', productId);
}

export function readProduct(scope: SellerScope, productId: string): Promise<ProductRow> {
  return selectProduct(scope, productId).executeTakeFirstOrThrow(() => notFound('product'));
}

/** Also waits for orders that are being placed, so none is priced halfway through a change. */
export function lockProduct(tx: SellerTransaction, productId: string): Promise<ProductRow> {
  return selectProduct(tx, productId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('product'));
}

export async function getProduct(scope: SellerScope, productId: string): Promise<Product> {
  return presentProduct(await readProduct(scope, productId), scope.seller.currency);
}

export async function listProducts({ db, seller }: SellerScope, query: ProductQuery): Promise<Page<Product>> {
  const after = readCursor(query.cursor, nameCursor);
  let select = db.selectFrom('products').selectAll().where('seller_id', '=', seller.id);
  select = query.status
    ? select.where('status', '=', query.status)
    : select.where('status', '<>', 'archived');
  if (query.featured !== undefined) {
    select = select.where('featured_position', query.featured ? 'is not' : 'is', null);
  }
  if (query.q) {
    const words = foldCase(query.q).split(/\s+/).map(containing);
    // `coalesce` stops the planner from guessing that few match, so it reads in name order and stops at a page.
    select = select.where(
      sql<boolean>`coalesce(name_key || ' ' || sku_key like all(${words}::text[]), false)`,
    );
  }
  if (after) select = select.where(sql<boolean>`(name_key, id) > (${after[0]}, ${after[1]})`);
  const rows = await select
    .orderBy('name_key')
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  return toPage(
    rows,
    query.limit,
    (row) => [row.name_key, row.id],
    (row) => presentProduct(row, seller.currency),
  );
}

export async function countProducts({ db, seller }: SellerScope): Promise<ProductCounts> {
  const { rows } = await sql<{ status: ProductRow['status']; products: number; featured: number }>`
    select status, count(*) as products, count(featured_position) as featured
    from products where seller_id = ${seller.id} group by status`.execute(db);
  const counts: ProductCounts = { draft: 0, active: 0, paused: 0, archived: 0, featured: 0 };
  for (const row of rows) {
    counts[row.status] = row.products;
    counts.featured += row.featured;
  }
  return counts;
}
