import { formatAmount, id, instant, type Instant, type Minor, type PageQuery } from '@seller-console/domain';
import { OVERDUE_AFTER_DAYS, type OverdueOrders } from '@seller-console/domain/payments';
import { sql } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import type { SellerScope } from '../../platform/seller-scope';
import type { OrderRow } from '../orders';

const DAY_MS = 86_400_000;

type OverdueRow = Pick<OrderRow, 'id' | 'number' | 'buyer_company'> & {
  tracking_no: string;
  shipped_at: Instant;
  due: Minor;
};

/** Orders that are long on their way, with the money that their delivery would make payable. */
export async function listOverdueOrders(
  { db, seller }: SellerScope,
  { cursor, limit }: PageQuery,
): Promise<OverdueOrders> {
  const after = readCursor(cursor, z.tuple([instant, id]));
  const now = Date.now();
  const overdue = sql`orders where seller_id = ${seller.id} and status = 'shipped'
    and shipped_at < ${new Date(now - OVERDUE_AFTER_DAYS * DAY_MS).toISOString()}`;
  const [{ rows }, totals] = await Promise.all([
    sql<OverdueRow>`
      select id, number, buyer_company, tracking_no, shipped_at, subtotal - fee as due from ${overdue}
        ${after ? sql`and (shipped_at, id) > (${new Date(after[0]).toISOString()}, ${after[1]})` : sql``}
      order by shipped_at, id limit ${limit + 1}`.execute(db),
    sql<{ count: number; due: Minor }>`
      select count(*), coalesce(sum(subtotal - fee), 0) as due from ${overdue}`.execute(db),
  ]);
  const { count = 0, due = 0 } = totals.rows[0] ?? {};
  const page = toPage(
    rows,
    limit,
    (row) => [row.shipped_at, row.id],
    (row) => ({
      id: row.id,
      number: String(row.number),
      buyerCompany: row.buyer_company,
      trackingNo: row.tracking_no,
      shippedAt: row.shipped_at,
      daysSinceShipped: Math.floor((now - Date.parse(row.shipped_at)) / DAY_MS),
      payoutAmount: formatAmount(row.due, seller.currency),
    }),
  );
  return { ...page, count, heldUp: formatAmount(due, seller.currency) };
}
