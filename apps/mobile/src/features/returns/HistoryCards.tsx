import type { ReturnHistory } from '@seller-console/domain/returns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, Fact, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { open } from '@/services/navigation';
import { ReturnLink } from './ReturnLines';

/** How this buyer and this product have behaved before. */
export function HistoryCards({ history }: { history: ReturnHistory }): ReactElement {
  const { t } = useTranslation();
  const { money, number, date } = useFormat();
  const { buyer, product } = history;
  const none = t('returns.history.none');
  const orders = t('returns.history.ordersWorth', {
    orders: number(buyer.otherOrders),
    amount: money(buyer.otherSales),
  });
  const returns =
    buyer.endedReturns > 0
      ? t('returns.history.returnsEnded', {
          returns: number(buyer.otherReturns),
          ended: number(buyer.endedReturns),
        })
      : number(buyer.otherReturns);
  const percent = number(Math.round((1000 * product.unitsReturned) / product.unitsSold) / 10);
  const returned = t('returns.history.unitsShare', { units: number(product.unitsReturned), percent });
  const period = <Text variant="caption">{t('returns.history.since', { date: date(history.since) })}</Text>;
  return (
    <>
      <Card title={t('returns.history.buyer')} icon="business-outline" tone="blue">
        <Column gap="sm">
          <Fact label={t('returns.history.otherOrders')} value={buyer.otherOrders > 0 ? orders : none} />
          <Fact label={t('returns.history.otherReturns')} value={buyer.otherReturns > 0 ? returns : none} />
          {buyer.otherReturns > 0 && (
            <Fact label={t('returns.history.refunded')} value={money(buyer.refunded)} />
          )}
          {period}
        </Column>
        {buyer.latestReturns.length > 0 && <Divider />}
        {buyer.latestReturns.map((other) => (
          <ReturnLink key={other.id} item={other} onPress={() => open('Return', { id: other.id })} />
        ))}
      </Card>
      <Card title={t('returns.history.product')} icon="pricetag-outline" tone="purple">
        <Column gap="sm">
          <Fact label={t('returns.history.unitsSold')} value={number(product.unitsSold)} />
          <Fact
            label={t('returns.history.unitsReturned')}
            value={product.unitsReturned > 0 ? returned : none}
          />
          <Fact
            label={t('returns.history.otherReturns')}
            value={product.otherReturns > 0 ? number(product.otherReturns) : none}
          />
          {period}
        </Column>
      </Card>
    </>
  );
}
