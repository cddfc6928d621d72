import { currencyScale, formatAmount, inZone } from '@seller-console/domain';
import type { PayoutStatus } from '@seller-console/domain/payments';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { notify } from '../notifications';
import type { PayoutRow } from './tables';

/** Tells the seller that a payout has reached its present status. */
export function announcePayout(tx: SellerTransaction, payout: PayoutRow): void {
  const { currency } = tx.seller;
  const scale = currencyScale(currency);
  const digits = { minimumFractionDigits: scale, maximumFractionDigits: scale };
  const money = new Intl.NumberFormat('en', { style: 'currency', currency, ...digits });
  const amount = money.format(formatAmount(payout.amount, currency) as Intl.StringNumericLiteral);
  const day = inZone(payout.scheduled_for, 'UTC').format('D MMMM YYYY');
  const alerts: Record<PayoutStatus, [title: string, body: string]> = {
    scheduled: ['Payout scheduled', `${amount} will be paid on ${day}.`],
    paid: ['Payout sent', `${amount} is on its way to your account.`],
    failed: ['Payout failed', `${amount} stays in your balance. ${payout.failure_reason}`],
    withdrawn: ['Payout withdrawn', `Refunds used up the payout that was due on ${day}.`],
  };
  const [title, body] = alerts[payout.status];
  notify(tx, [{ kind: 'payout', recordId: payout.id, title, body }]);
  tx.changed('payments');
}
