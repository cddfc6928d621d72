import type { OrderStanding } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AfterPaint, Card, Column, Notice, Row } from '@/components';
import { OrderReturns } from '@/features/returns';
import { Shortages } from '../Shortages';
import type { OrderWork } from '../useOrderWork';
import { BuyerCard } from './BuyerCard';
import { HistoryCard } from './HistoryCard';
import { ItemsCard } from './ItemsCard';
import { PaymentCard } from './PaymentCard';
import { ShippingCard } from './ShippingCard';

export const lastAmendment = (order: OrderStanding): string | undefined =>
  order.timeline.filter((entry) => entry.event === 'amended').at(-1)?.note ?? undefined;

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
