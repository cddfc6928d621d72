import type { OrderStanding } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, ORDER_TONES, Pill, Row, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { Steps } from './Steps';

export function OrderProgress(props: { order: OrderStanding; title: string; buyer?: string }): ReactElement {
  const { order, title, buyer } = props;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Row align="flex-start">
        <Column gap="none" grow>
          <Text variant="heading" role="heading" aria-level={2} numberOfLines={4}>
            {title}
          </Text>
          <Text variant="caption">
            {[buyer, format.dateTime(order.placedAt)].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Pill label={t(`orders.status.${order.status}`)} tone={ORDER_TONES[order.status]} />
      </Row>
      {order.cancelReason === null ? (
        <Steps order={order} />
      ) : (
        <Text ink="red">{t('orders.cancel.because', { reason: order.cancelReason })}</Text>
      )}
    </Card>
  );
}
