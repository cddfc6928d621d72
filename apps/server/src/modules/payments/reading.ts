import { date, formatAmount, id, notFound } from '@seller-console/domain';
import type { LocalDate, Minor, Page, PageQuery } from '@seller-console/domain';
import type { CarryingPayout, Payout, PayoutDetail, PayoutLine } from '@seller-console/domain/payments';
import { sql, type Expression, type RawBuilder } from 'kysely';
import * as z from 'zod';
import type { Db } from '../../platform/database/connection';
import { readCursor, toPage } from '../../platform/database/paging';
import type { SellerScope } from '../../platform/seller-scope';
import type { PayoutRow } from './tables';

const BEFORE_ALL_IDS = '00000000-0000-0000-0000-000000000000';

/** The scheduled or paid payout that pays for an order's delivery, as JSON. */
export function payoutCarrying(orderId: Expression<unknown>): RawBuilder<CarryingPayout | null> {
  return sql`(
    select json_build_object('id', carrier.id, 'status', carrier.status, 'scheduledFor', carrier.scheduled_for)
    from payout_entries as held
    join payouts as carrier on carrier.seller_id = held.seller_id and carrier.id = held.payout_id
    where held.order_id = ${orderId} and held.amount >= 0 and not held.released)`;
}

export function readPayout({ db, seller }: SellerScope, payoutId: string): Promise<PayoutRow> {
  return db
    .selectFrom('payouts')
    .selectAll()
    .where('seller_id', '=', seller.id)
    .where('id', '=', payoutId)
    .executeTakeFirstOrThrow(() => notFound('payout'));
}

async function orderIdsOf({ db, seller }: SellerScope, payoutId: string): Promise<string[]> {
  const { rows } = await sql<{ ids: string[] }>`
    select array_to_json(array(
      select order_id from payout_entries
      where seller_id = ${seller.id} and payout_id = ${payoutId} and amount >= 0 order by order_id
    )) as ids`.execute(db);
  return rows[0]?.ids ?? [];
}

function presentBrief(row: PayoutRow, currency: string): Payout {
  return {
    id: row.id,
    sellerId: row.seller_id,
    status: row.status,
    scheduledFor: row.scheduled_for,
    amount: formatAmount(row.amount, currency),
    subtotal: formatAmount(row.subtotal, currency),
    fees: formatAmount(row.fees, currency),
    refunds: formatAmount(row.refunds, currency),
    currency,
    orderCount: row.order_count,
    failureReason: row.failure_reason,
    paidAt: row.paid_at,
    createdAt: row.created_at,
  };
}

export async function presentPayout(scope: SellerScope, row: PayoutRow, brief = false): Promise<Payout> {
  const payout = presentBrief(row, scope.seller.currency);
  return brief ? payout : { ...payout, orderIds: await orderIdsOf(scope, row.id) };
}

const placeByDate = z.tuple([date, id]);
const placeOf = (row: PayoutRow): z.input<typeof placeByDate> => [row.scheduled_for, row.id];

/** What the back office has to pay, for all sellers. */
export async function listDuePayouts(
  db: Db,
  { cursor, limit, dueBy }: PageQuery & { dueBy?: LocalDate },
): Promise<Page<Payout>> {
  const [afterDate, afterId] = readCursor(cursor, placeByDate) ?? ['-infinity', BEFORE_ALL_IDS];
  const { rows } = await sql<PayoutRow & { currency: string }>`
    select *, (select currency from sellers where sellers.id = seller_id) from payouts
    where status = 'scheduled' and (scheduled_for, id) > (${afterDate}, ${afterId})
      and scheduled_for <= ${dueBy ?? 'infinity'}
    order by scheduled_for, id limit ${limit + 1}`.execute(db);
  return toPage(rows, limit, placeOf, (row) => presentBrief(row, row.currency));
}

export async function listPayouts(
  scope: SellerScope,
  { cursor, limit, brief }: PageQuery & { brief: boolean },
): Promise<Page<Payout>> {
  const after = readCursor(cursor, placeByDate);
  const { rows } = await sql<PayoutRow>`
    select * from payouts where seller_id = ${scope.seller.id}
      ${after ? sql`and (scheduled_for, id) < (${after[0]}, ${after[1]})` : sql``}
    order by scheduled_for desc, id desc limit ${limit + 1}`.execute(scope.db);
  const { items, nextCursor } = toPage(rows, limit, placeOf, (row) => presentPayout(scope, row, brief));
  return { items: await Promise.all(items), nextCursor };
}

interface LineRow {
  order_id: string;
  number: number;
  buyer_company: string;
  net: Minor;
  fee: Minor;
  refunds: Minor;
}

async function linesOf(
  { db, seller }: SellerScope,
  payoutId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PayoutLine>> {
  const after = readCursor(cursor, id) ?? BEFORE_ALL_IDS;
  const { rows } = await sql<LineRow>`
    select line.*, number, buyer_company
    from (
      select order_id, sum(amount) as net, sum(fee) as fee, -sum(least(amount, 0)) as refunds
      from payout_entries where seller_id = ${seller.id} and payout_id = ${payoutId} and order_id > ${after}
      group by order_id order by order_id limit ${limit + 1}
    ) as line,
    lateral (select number, buyer_company from orders where seller_id = ${seller.id} and id = order_id limit 1) o
    order by order_id`.execute(db);
  const money = (amount: Minor): string => formatAmount(amount, seller.currency);
  return toPage(
    rows,
    limit,
    (row) => row.order_id,
    (row) => ({
      orderId: row.order_id,
      orderNumber: String(row.number),
      buyerCompany: row.buyer_company,
      subtotal: money(row.net + row.fee + row.refunds),
      fee: money(row.fee),
      refunds: money(row.refunds),
      net: money(row.net),
    }),
  );
}

export async function listPayoutLines(
  scope: SellerScope,
  payoutId: string,
  query: PageQuery,
): Promise<Page<PayoutLine>> {
  const [, lines] = await Promise.all([readPayout(scope, payoutId), linesOf(scope, payoutId, query)]);
  return lines;
}

export async function getPayout(
  scope: SellerScope,
  payoutId: string,
  { brief, limit }: { brief: boolean; limit: number },
): Promise<PayoutDetail> {
  const [row, lines] = await Promise.all([readPayout(scope, payoutId), linesOf(scope, payoutId, { limit })]);
  return { ...(await presentPayout(scope, row, brief)), lines: lines.items, linesCursor: lines.nextCursor };
}
