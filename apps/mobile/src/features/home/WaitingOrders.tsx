import type { Home } from '@seller-console/domain/home';
import type { ListedOrder } from '@seller-console/domain/orders';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, ends, LinkRow, Pill, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { open } from '@/services/navigation';
import { HeadingLink } from './HeadingLink';

function WaitingOrder({ order }: { order: ListedOrder }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <LinkRow
      title={order.buyerCompany}
      titleLines={1}
      subtitle={t('home.orders.line', { number: order.number, time: format.since(order.placedAt) })}
      onPress={() => open('Order', { id: order.id })}
      action={
        <Column gap="xxs" align="flex-end" style={ends.figure}>
          <Text variant="strong" ink="navy">
            {format.money(order.subtotal)}
          </Text>
          {order.shortProducts > 0 && <Pill tone="red" label={t('home.orders.short')} />}
        </Column>
      }
    />
  );
}

export function WaitingOrders({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const seeAll = (): void => open('Orders', { status: 'placed' });
  return (
    <Card
      title={t('home.orders.title')}
      action={<HeadingLink label={t('home.orders.all')} name={t('home.orders.allNamed')} onPress={seeAll} />}
      style={useLayout().desktop && { flexGrow: 1 }}
    >
      <Column gap="sm">
        {home.oldestOrders.length === 0 && <Text ink="muted">{t('home.orders.none')}</Text>}
        {home.oldestOrders.map((order, index) => (
          <Fragment key={order.id}>
            {index > 0 && <Divider />}
            <WaitingOrder order={order} />
          </Fragment>
        ))}
        {home.ordersToShip > 0 && (
          <>
            <Divider />
            <LinkRow
              icon="cube-outline"
              tone="purple"
              title={t('home.orders.toShip', { count: home.ordersToShip })}
              onPress={() => open('Orders', { status: 'processing' })}
            />
          </>
        )}
      </Column>
    </Card>
  );
}
