import { foldCase } from '@seller-console/domain';
import type { Category, ProductStatus } from '@seller-console/domain/products';
import { sql, type RawBuilder } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import { unitsInOpenOrders } from '../inventory';
import type { Entry } from './entries';
import type { Detail, Details } from './stamps';

export interface StoredProduct extends Details {
  id: string;
  sku: string;
  skuKey: string;
  status: ProductStatus;
  stock: number;
  toShip: number;
}

/** What earlier imports applied to one product: from one export, or from all other sheets. */
export interface Receipt {
  /** The change in stock that an export's row has made so far. */
  delta?: number;
  marks?: Partial<Record<Detail, string>>;
  /** The latest count from a sheet that is no export, and the latest such files. */
  count?: number;
  files?: string[];
}

/** All that is stored about a sheet's rows. */
export interface Stored {
  bySku: Map<string, StoredProduct>;
  byId: Map<string, StoredProduct>;
  receipt(productId: string, source: string): Receipt;
  categories: Map<string, Category>;
  defaultCategory: string | undefined;
}

/** `selection` follows `where seller_id = … and`. */
export async function readProducts(
  { db, seller }: SellerScope,
  selection: RawBuilder<unknown>,
): Promise<StoredProduct[]> {
  const { rows } = await sql<StoredProduct>`
    with chosen as (select * from products where seller_id = ${seller.id} and ${selection})
    select chosen.id, sku, sku_key as "skuKey", chosen.name, categories.name as category, description, status,
      unit_price as "unitPrice", moq, low_stock_threshold as "lowStockThreshold", stock,
      coalesce(to_ship, 0) as "toShip"
    from chosen join categories on categories.id = category_id
      left join ${unitsInOpenOrders(seller.id, sql`select id from chosen`)} as open on product_id = chosen.id
    order by sku_key`.execute(db);
  return rows;
}

async function namedProducts(
  { db, seller }: SellerScope,
  entries: Entry[],
  lock: boolean,
): Promise<string[]> {
  const skus = entries.map((entry) => foldCase(entry.sku));
  const ids = entries.flatMap((entry) => entry.stamp?.productId ?? []);
  const { rows } = await sql<{ id: string }>`
    select id from products where seller_id = ${seller.id}
      and (sku_key in (select unnest(${skus}::text[])) or id in (select unnest(${ids}::uuid[])))
    order by id ${lock ? sql`for update` : sql``}`.execute(db);
  return rows.map((row) => row.id);
}

export async function readStored(
  scope: SellerScope,
  entries: Entry[],
  { lock }: { lock: boolean },
): Promise<Stored> {
  const { db, seller } = scope;
  const ids = await namedProducts(scope, entries, lock);
  const sources = [...new Set(entries.map((entry) => entry.stamp?.exportId ?? ''))];
  const [products, { rows: receipts }, categories, profile] = await Promise.all([
    readProducts(scope, sql`id = any(${ids}::uuid[])`),
    sql<{ key: string; applied: Receipt }>`
      select product_id || source as key, applied from sheet_receipts
      where seller_id = ${seller.id} and product_id = any(${ids}::uuid[]) and source = any(${sources}::text[])
    `.execute(db),
    db.selectFrom('categories').select(['id', 'name']).orderBy('name_key').execute(),
    db
      .selectFrom('sellers')
      .select('category_focus_id')
      .where('id', '=', seller.id)
      .executeTakeFirstOrThrow(),
  ]);
  const applied = new Map(receipts.map((receipt) => [receipt.key, receipt.applied]));
  return {
    bySku: new Map(products.map((product) => [product.skuKey, product])),
    byId: new Map(products.map((product) => [product.id, product])),
    receipt: (productId, source) => applied.get(productId + source) ?? {},
    categories: new Map(categories.map((category) => [foldCase(category.name), category])),
    defaultCategory: (categories.find(({ id }) => id === profile.category_focus_id) ?? categories[0])?.name,
  };
}
