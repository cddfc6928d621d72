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
import { pageOfRows, readCursor } from '../../platform/database/paging';
import { firstRows } from '../../platform/database/searching';
import { firstRowsContaining, type SearchedList } from '../../platform/search-entries';
import type { SellerScope } from '../../platform/seller-scope';
import { readTotals } from '../../platform/totals';
import { presentRefund, presentReturn } from './presenting';
import { refundsOf } from './reading';
import type { ReturnRow } from './tables';

type ListedRow = ReturnRow & { image_id: string | null };

interface Selection {
  filters: RawBuilder<unknown>[];
  words?: string[];
  oldestFirst: boolean;
}

const MAX_SEARCH_WORDS = 6;
const sortKey = z.tuple([instant.transform((at) => new Date(at).toISOString()), z.int()]);

async function pageOfReturns(
  scope: SellerScope,
  { cursor, limit }: PageQuery,
  { filters, words = [], oldestFirst }: Selection,
): Promise<Page<ListedRow>> {
  const after = readCursor(cursor, sortKey);
  const list: SearchedList = {
    table: 'returns',
    where: [sql`seller_id = ${scope.seller.id}`, ...filters],
    sortedBy: ['created_at', 'number'],
    direction: oldestFirst ? 'asc' : 'desc',
    limit: limit + 1,
  };
  const beyond = oldestFirst ? sql`>` : sql`<`;
  if (after) list.where.push(sql`(created_at, number) ${beyond} (${after[0]}, ${after[1]})`);
  const page = words.length > 0 ? await firstRowsContaining(scope, list, words) : firstRows(list);
  const { rows } = await sql<ListedRow>`
    select *, (
      select image_ids[1] from products where seller_id = returns.seller_id and id = returns.product_id
    ) as image_id ${page}`.execute(scope.db);
  return pageOfRows(rows, limit, (row) => [row.created_at, row.number]);
}

/** Each word must be found in the return's or the order's number, the buyer, the product's name or its SKU. */
export async function listReturns(scope: SellerScope, query: ReturnQuery): Promise<Page<ReturnSummary>> {
  const { items, nextCursor } = await pageOfReturns(scope, query, {
    filters: query.status ? [sql`status = ${sql.lit(query.status)}`] : [],
    words: foldCase(query.q ?? '')
      .match(/\S+/g)
      ?.slice(0, MAX_SEARCH_WORDS),
    oldestFirst: isWaiting(query.status),
  });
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
    pageOfReturns(scope, query, { filters: [sql`order_id = ${orderId}`], oldestFirst: true }),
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
