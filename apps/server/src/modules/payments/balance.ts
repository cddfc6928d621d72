import { formatAmount, today, type Minor } from '@seller-console/domain';
import { nextPayoutDay, type NextPayout, type PaymentsSummary } from '@seller-console/domain/payments';
import { sql } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import { readTotals } from '../../platform/totals';
import type { PayoutRow } from './tables';

export type BalanceFigures = Record<Exclude<keyof PaymentsSummary, 'nextPayout'>, Minor>;

/** Every step from lifetime sales to the balance. They come from one reading, so they always add up. */
export async function balanceFigures(scope: SellerScope): Promise<BalanceFigures> {
  const total = await readTotals(scope);
  const earnings = total('delivered_sales') - total('delivered_fees') - total('refunds');
  return {
    lifetimeSales: total('sales'),
    undelivered: total('sales') - total('delivered_sales'),
    fees: total('delivered_fees'),
    refunds: total('refunds'),
    earnings,
    paidOut: total('paid_out'),
    balance: earnings - total('paid_out'),
  };
}

async function earliestScheduled({ db, seller }: SellerScope): Promise<NextPayout | null> {
  const { rows } = await sql<Pick<PayoutRow, 'id' | 'scheduled_for' | 'amount'>>`
    select id, scheduled_for, amount from payouts where seller_id = ${seller.id} and status = 'scheduled'
    order by scheduled_for, id limit 1`.execute(db);
  if (!rows[0]) return null;
  const { id, scheduled_for, amount } = rows[0];
  return {
    date: scheduled_for,
    amount: formatAmount(amount, seller.currency),
    estimated: false,
    payoutId: id,
  };
}

/** With no payout scheduled, the whole balance is payable. */
function estimate({ seller }: SellerScope, balance: Minor): NextPayout | null {
  if (balance <= 0) return null;
  const date = nextPayoutDay(today(seller.timeZone));
  return { date, amount: formatAmount(balance, seller.currency), estimated: true, payoutId: null };
}

export async function paymentsSummary(scope: SellerScope): Promise<PaymentsSummary> {
  const [figures, scheduled] = await Promise.all([balanceFigures(scope), earliestScheduled(scope)]);
  const money = (name: keyof BalanceFigures): string => formatAmount(figures[name], scope.seller.currency);
  return {
    balance: money('balance'),
    earnings: money('earnings'),
    paidOut: money('paidOut'),
    lifetimeSales: money('lifetimeSales'),
    undelivered: money('undelivered'),
    fees: money('fees'),
    refunds: money('refunds'),
    nextPayout: scheduled ?? estimate(scope, figures.balance),
  };
}

export async function nextPayout(scope: SellerScope): Promise<NextPayout | null> {
  return (await paymentsSummary(scope)).nextPayout;
}
