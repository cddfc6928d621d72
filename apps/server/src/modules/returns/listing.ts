import { foldCase, instant, notFound, type Page, type PageQuery } from '@seller-console/domain';
import { isWaiting, returnStatus } from '@seller-console/domain/returns';
import type {
  ReturnQuery,
  ReturnStatus,
  ReturnSummary,
  ReturnWithRefunds,
} from '@seller-console/domain/returns';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { containing } from '../../platform/database/connection';
import { pageOfRows, readCursor } from '../../platform/database/paging';
import type { SellerScope } from '../../platform/seller-scope';
import { readTotals } from '../../platform/totals';
import { presentRefund, presentReturn } from './presenting';
import { refundsOf } from './reading';
import type { ReturnRow } from './tables';

type ListedRow = ReturnRow & { image_id: string | null };

const MAX_SEARCH_WORDS = 6;
const sortKey = z.tuple([instant.transform((at) => new Date(at).toISOString()), z.int()]);

async function pageOfReturns(
  { db, seller }: SellerScope,
  { cursor, limit }: PageQuery,
  filters: RawBuilder<unknown>[],
  oldestFirst: boolean,
): Promise<Page<ListedRow>> {
  const after = readCursor(cursor, sortKey);
  const [direction, beyond] = oldestFirst ? [sql`asc`, sql`>`] : [sql`desc`, sql`<`];
  const conditions = [sql`seller_id = ${seller.id}`, ...filters];
  if (after) conditions.push(sql`(created_at, number) ${beyond} (${after[0]}, ${after[1]})`);
  const { rows } = await sql<ListedRow>`
    select *, (
      select image_ids[1] from products where seller_id = returns.seller_id and id = returns.product_id
    ) as image_id
    from returns where ${sql.join(conditions, sql` and `)}
    order by created_at ${direction}, number ${direction} limit ${limit + 1}`.execute(db);
  return pageOfRows(rows, limit, (row) => [row.created_at, row.number]);
}

/** Each word must be found in the return's or the order's number, the buyer, the product's name or its SKU. */
export async function listReturns(scope: SellerScope, query: ReturnQuery): Promise<Page<ReturnSummary>> {
  const words = foldCase(query.q ?? '').match(/\S+/g) ?? [];
  const filters = words.slice(0, MAX_SEARCH_WORDS).map((word) => sql`search_text like ${containing(word)}`);
  if (query.status) filters.push(sql`status = ${sql.lit(query.status)}`);
  const { items, nextCursor } = await pageOfReturns(scope, query, filters, isWaiting(query.status));
  const { currency } = scope.seller;
  return {
    items: items.map((row) => Object.assign(presentReturn(row, currency), { productImageId: row.image_id })),
    nextCursor,
  };
}

export async function returnsOfOrder(
  scope: SellerScope,
  orderId: string,
  query: PageQuery,
): Promise<Page<ReturnWithRefunds>> {
  const { id: sellerId, currency } = scope.seller;
  const [, { items, nextCursor }] = await Promise.all([
    scope.db
      .selectFrom('orders')
      .select('id')
      .where('seller_id', '=', sellerId)
      .where('id', '=', orderId)
      .executeTakeFirstOrThrow(() => notFound('order')),
    pageOfReturns(scope, query, [sql`order_id = ${orderId}`], true),
  ]);
  const ids = items.map((row) => row.id);
  const refunds = (await refundsOf(scope, ids)).map((refund) => presentRefund(refund, currency));
  const present = (row: ReturnRow): ReturnWithRefunds => ({
    ...presentReturn(row, currency),
    refunds: refunds.filter((refund) => refund.returnId === row.id),
  });
  return { items: items.map(present), nextCursor };
}

export async function countReturns(scope: SellerScope): Promise<Record<ReturnStatus, number>> {
  const total = await readTotals(scope);
  const counts = returnStatus.options.map((status) => [status, total(`returns.${status}`)]);
  return Object.fromEntries(counts) as Record<ReturnStatus, number>;
}
