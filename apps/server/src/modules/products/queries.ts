import { foldCase, formatAmount, id, notFound, text, type Page } from '@seller-console/domain';
import type { Product, ProductCounts, ProductQuery } from '@seller-console/domain/products';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { containing } from '../../platform/database/connection';
import { limitTo, readCursor, toPage } from '../../platform/database/paging';
import { allOf, mayContain } from '../../platform/database/searching';
import type { SellerScope } from '../../platform/seller-scope';
import type { SellerTransaction } from '../../platform/seller-transaction';
import type { ProductRow } from './tables';

const nameCursor = z.tuple([text(0, 500), id]);

const PRESENTED_COLUMNS = [
  'id',
  'seller_id',
  'name',
  'category_id',
  'description',
  'image_ids',
  'unit_price',
  'moq',
  'sku',
  'stock',
  'low_stock_threshold',
  'stock_level',
  'status',
  'featured_position',
  'updated_at',
] as const;
const PRESENTED = sql.raw(PRESENTED_COLUMNS.join(', '));
type PresentedRow = Pick<ProductRow, (typeof PRESENTED_COLUMNS)[number]>;

export function presentProduct(row: PresentedRow, currency: string): Product {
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

export async function hasProducts({ db, seller }: SellerScope): Promise<boolean> {
  const rows = await db
    .selectFrom('products')
    .select('id')
    .where('seller_id', '=', seller.id)
    .limit(1)
    .execute();
  return rows.length > 0;
}

/** Shorter words are in most names, so a list soon fills by reading it in order. */
const SHORTEST_INDEXED_WORD = 3;

/** What follows `from` to read products whose name or SKU holds every word. Filter it on the seller. */
function productsContaining(scope: SellerScope, words: string[]): RawBuilder<unknown> {
  const text = sql`name_key || ' ' || sku_key`;
  const matches = sql`${text} like all(${words.map(containing)}::text[])`;
  const indexed = words.filter((word) => word.length >= SHORTEST_INDEXED_WORD);
  // `coalesce` stops the planner from guessing that few match, and `offset 0` from passing over the index.
  return indexed.length === 0
    ? sql`(select * from products where coalesce(${matches}, false)) as products`
    : sql`(select * from products where ${mayContain(scope, text, indexed)} and ${matches} offset 0) as products`;
}

export async function listProducts(scope: SellerScope, query: ProductQuery): Promise<Page<Product>> {
  const { db, seller } = scope;
  const { status, featured, q } = query;
  const after = readCursor(query.cursor, nameCursor);
  const where = [sql`seller_id = ${seller.id}`, status ? sql`status = ${status}` : sql`status <> 'archived'`];
  if (featured !== undefined) where.push(sql`(featured_position is not null) = ${sql.lit(featured)}`);
  if (after) where.push(sql`(name_key, id) > (${after[0]}, ${after[1]})`);
  const { rows } = await sql<PresentedRow & Pick<ProductRow, 'name_key'>>`
    select ${PRESENTED}, name_key from ${q ? productsContaining(scope, foldCase(q).split(/\s+/)) : sql`products`}
    where ${allOf(where)} order by name_key, id ${limitTo(query.limit + 1)}`.execute(db);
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
