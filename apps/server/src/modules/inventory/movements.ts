import { wholeNumber, type Page, type PageQuery } from '@seller-console/domain';
import type { StockMovement } from '@seller-console/domain/inventory';
import { sql } from 'kysely';
import { readCursor, toPage } from '../../platform/database/paging';
import type { SellerScope } from '../../platform/seller-scope';
import { readProduct } from '../products';
import type { Movement, MovementRow } from './tables';

const seqCursor = wholeNumber(0, Number.MAX_SAFE_INTEGER);

export function presentMovement(row: Movement & { order_number?: string | null }): StockMovement {
  return {
    id: row.id,
    productId: row.product_id,
    delta: row.delta,
    stockAfter: row.stock_after,
    reason: row.reason,
    orderId: row.order_id,
    orderNumber: row.order_number ?? null,
    note: row.note,
    actor: row.actor,
    at: row.at,
  };
}

export async function listMovements(
  scope: SellerScope,
  productId: string,
  query: PageQuery,
): Promise<Page<StockMovement>> {
  const before = readCursor(query.cursor, seqCursor) ?? Number.MAX_SAFE_INTEGER;
  const [{ rows }] = await Promise.all([
    sql<MovementRow & { order_number: string | null }>`
      select *, (select number::text from orders where seller_id = m.seller_id and id = m.order_id) as order_number
      from stock_movements m
      where seller_id = ${scope.seller.id} and product_id = ${productId} and seq < ${before}
      order by seq desc limit ${query.limit + 1}`.execute(scope.db),
    readProduct(scope, productId),
  ]);
  return toPage(rows, query.limit, (row) => row.seq, presentMovement);
}
