import type { OrderStanding } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Fact } from '@/components';

export function ShippingCard({
  order,
  onCorrect,
}: {
  order: OrderStanding;
  onCorrect(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (order.trackingNo === null) return null;
  const correct = (
    <Button
      kind="plain"
      writes="member"
      label={t('orders.ship.correct')}
      aria-label={t('orders.ship.correctTitle')}
      onPress={onCorrect}
    />
  );
  return (
    <Card title={t('orders.detail.shipping')} icon="airplane-outline" tone="purple" action={correct}>
      <Fact label={t('orders.ship.trackingNo')} value={order.trackingNo} />
      {order.carrier !== null && <Fact label={t('orders.ship.carrier')} value={order.carrier} />}
    </Card>
  );
}
