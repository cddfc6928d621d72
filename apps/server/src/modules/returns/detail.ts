import { formatAmount, formatPercent, type Instant, type Minor } from '@seller-console/domain';
import { amountDue } from '@seller-console/domain/orders';
import { refundObstacle, statusAfter } from '@seller-console/domain/returns';
import type { Refund, ReturnDetail, ReturnTimelineEntry } from '@seller-console/domain/returns';
import { sql } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import type { OrderRow } from '../orders';
import { nextPayout } from '../payments';
import { historyOf } from './history';
import { presentRefund, presentReturn, stateOf } from './presenting';
import { capOf, readReturn, refundsOf } from './reading';
import { readSettings } from './settings';
import type { ReturnRow } from './tables';

interface Surroundings extends Pick<OrderRow, 'status' | 'subtotal' | 'fee' | 'refunded'> {
  delivered_at: Instant;
  image_id: string | null;
  next_waiting_id: string | null;
}

async function surroundingsOf({ db, seller }: SellerScope, row: ReturnRow): Promise<Surroundings> {
  const { rows } = await sql<Surroundings>`
    select status, subtotal, fee, refunded, delivered_at,
      (select image_ids[1] from products where seller_id = ${seller.id} and id = ${row.product_id}) as image_id,
      (
        select id from returns where seller_id = ${seller.id} and status = 'requested' and id <> ${row.id}
        order by created_at, number limit 1
      ) as next_waiting_id
    from orders where seller_id = ${seller.id} and id = ${row.order_id}`.execute(db);
  return rows[0] as Surroundings;
}

function timelineOf(row: ReturnRow, refunds: Refund[]): ReturnTimelineEntry[] {
  const payments = refunds.map((refund): ReturnTimelineEntry => ({
    event: `refund_${refund.status}`,
    actor: refund.actor,
    note: refund.error ?? refund.note,
    amount: refund.amount,
    at: refund.settledAt ?? refund.createdAt,
  }));
  return [...row.timeline, ...payments].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

/** Call it in a snapshot: the cap, the refunds and the payout must agree. */
export async function returnDetail(scope: SellerScope, id: string): Promise<ReturnDetail> {
  const { currency } = scope.seller;
  const money = (amount: Minor): string => formatAmount(amount, currency);
  const [row, settings, refundRows, payout] = await Promise.all([
    readReturn(scope, id),
    readSettings(scope),
    refundsOf(scope, [id]),
    nextPayout(scope),
  ]);
  const [around, history] = await Promise.all([surroundingsOf(scope, row), historyOf(scope, row)]);
  const refunds = refundRows.map((refund) => presentRefund(refund, currency));
  const cap = capOf(row, settings);
  return {
    ...presentReturn(row, currency),
    productImageId: around.image_id,
    lineTotal: money(row.line_qty * row.unit_price),
    refunds,
    maxRefund: money(row.status === 'ended' ? 0 : cap.max),
    cap: { basis: cap.basis, value: money(cap.value), fee: money(cap.fee), earlier: money(cap.earlier) },
    restockingFeePct: formatPercent(settings.fee_rate),
    canRefund: cap.max > 0 && refundObstacle(stateOf(row), settings.require_return) === null,
    canEnd: row.claimed === 0 && statusAfter('ended', stateOf(row)) !== null,
    deliveredAt: around.delivered_at,
    windowEndsOn: row.window_ends_on,
    orderPayoutAmount: money(amountDue(around)),
    nextPayout: payout,
    history,
    timeline: timelineOf(row, refunds),
    nextWaitingId: around.next_waiting_id,
  };
}
