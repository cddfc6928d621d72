import { foldCase, id, notFound, wholeNumber, type Page } from '@seller-console/domain';
import { SALES_WINDOW_DAYS, stockOutlook } from '@seller-console/domain/inventory';
import type {
  InventoryCounts,
  InventoryItem,
  InventoryQuery,
  StockPosition,
} from '@seller-console/domain/inventory';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { containing } from '../../platform/database/connection';
import { readCursor, toPage } from '../../platform/database/paging';
import { allOf } from '../../platform/database/searching';
import type { SellerScope } from '../../platform/seller-scope';
import { unitsInOpenOrders } from './open-orders';

type PositionRow = Omit<InventoryItem, 'daysLeft' | 'suggestedReorder'> & {
  urgency: number;
  revision: number;
};

/** A draft is not for sale, so it cannot run out. */
const RUNNING_LOW = sql`stock_level < 2 and status in ('active', 'paused')`;
const URGENCY = sql`case when status = 'draft' then 3 else stock_level end`;
const urgencyCursor = z.tuple([wholeNumber(0, 3), wholeNumber(0), id]);

async function readPositions(
  { db, seller }: SellerScope,
  filters: RawBuilder<unknown>[],
  limit: number,
): Promise<PositionRow[]> {
  const since = new Date(Date.now() - SALES_WINDOW_DAYS * 86_400_000).toISOString();
  const { rows } = await sql<PositionRow>`
    with page as (
      select seller_id, id, name, sku, image_ids, status, stock, stock_level, low_stock_threshold,
        ${URGENCY} as urgency
      from products where seller_id = ${seller.id} and ${allOf(filters)}
      order by urgency, stock, id limit ${limit}
    )
    select id, name, sku, image_ids[1] as "imageId", status, stock, urgency,
      low_stock_threshold as "lowStockThreshold", stock_level < 2 as "lowStock",
      coalesce(demand, 0) as demand, coalesce(to_ship, 0) as "toShip",
      (select coalesce(sum(qty), 0) from order_lines
        where seller_id = page.seller_id and product_id = page.id and placed_at >= ${since} and not cancelled
      ) as "recentlySold",
      (select coalesce(max(seq), 0) from stock_movements
        where seller_id = page.seller_id and product_id = page.id
      ) as revision
    from page left join ${unitsInOpenOrders(seller.id, sql`select id from page`)} as open on product_id = id
    order by urgency, stock, id`.execute(db);
  return rows;
}

function presentItem({ urgency, revision, ...item }: PositionRow): InventoryItem {
  return { ...item, ...stockOutlook(item) };
}

export async function listInventory(scope: SellerScope, query: InventoryQuery): Promise<Page<InventoryItem>> {
  const after = readCursor(query.cursor, urgencyCursor);
  const filters = [query.low ? RUNNING_LOW : sql`status <> 'archived'`];
  if (query.q) {
    const pattern = containing(foldCase(query.q));
    filters.push(sql`(name_key like ${pattern} or sku_key like ${pattern})`);
  }
  if (after) filters.push(sql`(${URGENCY}, stock, id) > (${sql.join(after)})`);
  const rows = await readPositions(scope, filters, query.limit + 1);
  return toPage(rows, query.limit, (row) => [row.urgency, row.stock, row.id], presentItem);
}

export async function getPosition(scope: SellerScope, productId: string): Promise<StockPosition> {
  const [row] = await readPositions(scope, [sql`id = ${productId}`], 1);
  if (!row) throw notFound('product');
  return { ...presentItem(row), onShelf: row.stock + row.toShip, revision: row.revision };
}

export function countInventory({ db, seller }: SellerScope): Promise<InventoryCounts> {
  return db
    .selectFrom('products')
    .select([
      sql<number>`count(*)`.as('products'),
      sql<number>`count(*) filter (where ${RUNNING_LOW})`.as('low'),
      sql<number>`count(*) filter (where ${RUNNING_LOW} and stock = 0)`.as('out'),
      sql<number>`coalesce(sum(stock), 0)`.as('units'),
    ])
    .where('seller_id', '=', seller.id)
    .where('status', '<>', 'archived')
    .executeTakeFirstOrThrow();
}

/** The number of rows under Inventory's low filter, read from the index of low products alone. */
export async function countLowStock({ db, seller }: SellerScope): Promise<number> {
  const { rows } = await sql<{ low: number }>`
    select count(*) as low from products where seller_id = ${seller.id} and ${RUNNING_LOW}`.execute(db);
  return rows[0]?.low ?? 0;
}
