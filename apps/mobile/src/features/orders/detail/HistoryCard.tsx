import type { OrderStanding } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components';
import { TimelineEntry, type TimelineMark } from '@/components/TimelineEntry';

const DONE: TimelineMark = { name: 'checkmark', tone: 'navy' };

const CANCELLED: TimelineMark = { name: 'close', tone: 'red' };

export function HistoryCard({ order }: { order: OrderStanding }): ReactElement {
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
