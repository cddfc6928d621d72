import { id, instant, type Page, type PageQuery } from '@seller-console/domain';
import {
  orderStatus,
  type ListedOrder,
  type OrderCounts,
  type OrderFilter,
} from '@seller-console/domain/orders';
import { sql } from 'kysely';
import type pg from 'pg';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { EXPORT_BATCH } from '../../platform/http/csv';
import type { SellerScope } from '../../platform/seller-scope';
import { readTotals } from '../../platform/totals';
import { SHORT_PRODUCTS } from './demand';
import { presentOrder } from './presenting';
import { firstOrders, plannedFor, type SortKey } from './selecting';
import { HEAD, type OrderHead } from './tables';

const sortKey = z.tuple([instant, id]);
const keyOf = (order: OrderHead): SortKey => [order.placed_at, order.id];

export async function listOrders(
  scope: SellerScope,
  query: OrderFilter & PageQuery,
): Promise<Page<ListedOrder>> {
  const orders = await firstOrders(scope, query, readCursor(query.cursor, sortKey), query.limit + 1);
  const { rows } = await sql<OrderHead & { short_products: number }>`
    select ${HEAD}, case when status = 'placed' then ${SHORT_PRODUCTS} else 0 end as short_products
    ${orders}`.execute(scope.db);
  return toPage(rows, query.limit, keyOf, (row) =>
    Object.assign(presentOrder(row, scope.seller), { shortProducts: row.short_products }),
  );
}

/** Every order that matches, in the list's order. No connection is held between batches. */
export async function* orderBatches(
  pool: pg.Pool,
  scope: SellerScope,
  filter: OrderFilter,
): AsyncGenerator<OrderHead[]> {
  let last: OrderHead | undefined;
  do {
    const after = last ? keyOf(last) : null;
    const { rows } = await plannedFor(pool, scope, filter, async (planned) =>
      sql<OrderHead>`select ${HEAD} ${await firstOrders(planned, filter, after, EXPORT_BATCH)}`.execute(
        planned.db,
      ),
    );
    yield rows;
    last = rows[EXPORT_BATCH - 1];
  } while (last);
}

export async function countOrders(scope: SellerScope): Promise<OrderCounts> {
  const total = await readTotals(scope);
  const counts = { all: 0 } as OrderCounts;
  for (const status of orderStatus.options) {
    counts[status] = total(`orders.${status}`);
    counts.all += counts[status];
  }
  return counts;
}
