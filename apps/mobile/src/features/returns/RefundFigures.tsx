import { formatAmount, toMinor, type Minor } from '@seller-console/domain';
import type { ReturnDetail } from '@seller-console/domain/returns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Fact, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';

/** How the maximum is reached. */
export function CapBreakdown({ item }: { item: ReturnDetail }): ReactElement {
  const { t } = useTranslation();
  const { money, deduction, number } = useFormat();
  const { basis, value, fee, earlier } = item.cap;
  const less = (label: string, amount: string): ReactElement | false =>
    toMinor(amount, item.currency) > 0 && <Fact label={label} value={deduction(amount)} />;
  const further = toMinor(earlier, item.currency) > 0;
  const max = (
    <Fact total label={t(further ? 'returns.cap.left' : 'returns.cap.max')} value={money(item.maxRefund)} />
  );
  if (basis === 'return' && value === item.maxRefund) return max;
  return (
    <Column gap="sm">
      <Fact label={t(`returns.cap.${basis}`)} value={money(value)} />
      {less(t('returns.cap.fee', { percent: number(Number(item.restockingFeePct)) }), fee)}
      {less(t('returns.cap.earlier'), earlier)}
      <Divider />
      {max}
    </Column>
  );
}

/** What refunding `amount` would do to the order and to the next payout. */
export function PayoutEffect({ item, amount }: { item: ReturnDetail; amount: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency, nextPayout: payout } = item;
  const lowered = (before: string): Minor => toMinor(before, currency) - toMinor(amount, currency);
  const change = (before: string, after: Minor): string =>
    t('returns.detail.change', {
      from: format.money(before),
      to: format.money(formatAmount(after, currency)),
    });
  return (
    <Column gap="sm">
      <Fact
        label={t('returns.detail.orderPays')}
        value={change(item.orderPayoutAmount, lowered(item.orderPayoutAmount))}
      />
      {payout && (
        <Fact
          label={t(`returns.detail.${payout.estimated ? 'estimatedPayout' : 'nextPayout'}`, {
            date: format.date(payout.date, 'D MMM'),
          })}
          value={change(payout.amount, Math.max(0, lowered(payout.amount)))}
        />
      )}
      {!payout && <Text variant="caption">{t('returns.detail.noPayout')}</Text>}
      {payout && lowered(payout.amount) <= 0 && (
        <Text variant="caption">{t('returns.detail.payoutUsedUp')}</Text>
      )}
    </Column>
  );
}
