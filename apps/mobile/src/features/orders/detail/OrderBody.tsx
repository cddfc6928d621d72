import type { OrderStanding } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AfterPaint, Card, Column, Notice, ORDER_TONES, Pill, Row, Text } from '@/components';
import { OrderReturns } from '@/features/returns';
import { useFormat } from '@/hooks/useFormat';
import { Shortages } from '../Shortages';
import type { OrderWork } from '../useOrderWork';
import { BuyerCard, HistoryCard, ItemsCard, PaymentCard, ShippingCard } from './cards';
import { Steps } from './Steps';

export const lastAmendment = (order: OrderStanding): string | undefined =>
  order.timeline.filter((entry) => entry.event === 'amended').at(-1)?.note ?? undefined;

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
      {order.cancelReason === null ? <Steps order={order} /> : <Text ink="red">{order.cancelReason}</Text>}
    </Card>
  );
}

export function OrderBody({
  order,
  work,
  twoColumns,
}: {
  order: OrderStanding;
  work: OrderWork;
  twoColumns?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const amendment = order.status === 'placed' ? lastAmendment(order) : undefined;
  const goods = (
    <>
      {amendment !== undefined && (
        <Notice icon="create-outline" title={t('orders.accept.changedNotice')} message={amendment} />
      )}
      {order.shortages.length > 0 && (
        <Card title={t('orders.shortage.title')} icon="alert-circle-outline" tone="red">
          <Shortages order={order} shortages={order.shortages} onAdjust={work.adjustStock} />
        </Card>
      )}
      <ItemsCard order={order} />
      {order.status === 'delivered' && <OrderReturns orderId={order.id} />}
    </>
  );
  const payment = <PaymentCard order={order} />;
  const facts = (
    <>
      <ShippingCard order={order} onCorrect={() => work.ship(order)} />
      <BuyerCard order={order} />
    </>
  );
  const history = <HistoryCard order={order} />;
  if (!twoColumns)
    return (
      <Column>
        {goods}
        {payment}
        <AfterPaint>
          {facts}
          {history}
        </AfterPaint>
      </Column>
    );
  return (
    <Row gap="lg" align="flex-start">
      <Column style={{ flex: 3 }}>
        {goods}
        {history}
      </Column>
      <Column style={{ flex: 2 }}>
        {payment}
        {facts}
      </Column>
    </Row>
  );
}
