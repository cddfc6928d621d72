import { countryName } from '@seller-console/domain';
import type { OrderStanding } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Fact, Text } from '@/components';
import { MessageBuyerButton } from '@/features/inbox';

export function BuyerCard({ order }: { order: OrderStanding }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('orders.detail.buyer')} icon="business-outline" tone="blue">
      <Column gap="xxs">
        <Text variant="strong" selectable>
          {order.buyerCompany}
        </Text>
        <Text selectable>{[order.address, countryName(order.buyerCountry)].filter(Boolean).join('\n')}</Text>
        {order.address === null && <Text variant="caption">{t('orders.detail.noAddress')}</Text>}
      </Column>
      <Fact label={t('orders.detail.ref')} value={order.ref} />
      <MessageBuyerButton orderId={order.id} />
    </Card>
  );
}
