import { toMinor } from '@seller-console/domain';
import type { OrderStanding } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, Fact, LinkRow, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { open } from '@/services/navigation';

export function PaymentCard({ order }: { order: OrderStanding }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { payout, status, currency } = order;

  return (
    <Card title={t('orders.detail.payment')} icon="wallet-outline" tone="green">
      <Column gap="sm">
        <Fact label={t('orders.detail.subtotal')} value={format.money(order.subtotal)} />
        {status === 'cancelled' ? (
          <Fact label={t('orders.status.cancelled')} value={format.deduction(order.subtotal)} />
        ) : (
          <Fact label={t('orders.detail.fee')} value={format.deduction(order.feeAmount)} />
        )}
        {toMinor(order.refundedAmount, currency) !== 0 && (
          <Fact label={t('orders.detail.refunds')} value={format.deduction(order.refundedAmount)} />
        )}
        <Divider />
        <Fact total label={t('orders.detail.due')} value={format.money(order.payoutAmount)} />
      </Column>
      {payout && (
        <LinkRow
          title={t(`orders.detail.payout.${payout.status === 'paid' ? 'paid' : 'scheduled'}`, {
            date: format.date(payout.scheduledFor),
          })}
          onPress={() => open('Payout', { id: payout.id })}
        />
      )}
      {!payout && status !== 'cancelled' && (
        <Text variant="caption">
          {t(status === 'delivered' ? 'orders.detail.payableNow' : 'orders.detail.payableLater')}
        </Text>
      )}
    </Card>
  );
}
