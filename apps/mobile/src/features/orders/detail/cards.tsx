import { countryName, toMinor } from '@seller-console/domain';
import type { OrderStanding } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Divider, Fact, LinkRow, Text } from '@/components';
import { TimelineEntry, type TimelineMark } from '@/components/TimelineEntry';
import { MessageBuyerButton } from '@/features/inbox';
import { useFormat } from '@/hooks/useFormat';
import { open } from '@/services/navigation';
import { useCounted } from '../useCounted';
import { LineRow } from './LineRow';

interface Props {
  order: OrderStanding;
}

/** A longer order has a screen of its own, so that its totals and history stay within reach. */
const LINES_SHOWN = 12;

export function ItemsCard({ order }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const size = `${counted('lines', order.lineCount)} · ${counted('units', order.units)}`;
  return (
    <Card
      title={t('orders.detail.items')}
      icon="cube-outline"
      tone="purple"
      action={<Text variant="caption">{size}</Text>}
    >
      {order.lines.slice(0, LINES_SHOWN).map((line) => (
        <LineRow key={line.id} line={line} />
      ))}
      {order.lineCount > LINES_SHOWN && (
        <Button
          kind="outline"
          label={t('orders.detail.allLines', { shown: format.number(order.lineCount) })}
          onPress={() => open('OrderLines', { id: order.id })}
        />
      )}
    </Card>
  );
}

export function PaymentCard({ order }: Props): ReactElement {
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

export function BuyerCard({ order }: Props): ReactElement {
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

export function ShippingCard({ order, onCorrect }: Props & { onCorrect(): void }): ReactElement | null {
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

const DONE: TimelineMark = { name: 'checkmark', tone: 'navy' };
const CANCELLED: TimelineMark = { name: 'close', tone: 'red' };

export function HistoryCard({ order }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('orders.detail.history')} icon="time-outline" tone="orange">
      {order.timeline.map(({ event, ...entry }, index) => (
        <TimelineEntry
          key={index}
          mark={event === 'cancelled' ? CANCELLED : DONE}
          title={t(`orders.events.${event}`)}
          entry={entry}
        />
      ))}
    </Card>
  );
}
