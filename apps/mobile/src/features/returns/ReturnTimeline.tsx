import type { ReturnTimelineEntry } from '@seller-console/domain/returns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components';
import { TimelineEntry, type TimelineMark } from '@/components/TimelineEntry';
import { useFormat } from '@/hooks/useFormat';

const MARKS: Record<ReturnTimelineEntry['event'], TimelineMark> = {
  requested: { name: 'arrow-undo', tone: 'blue' },
  approved: { name: 'checkmark', tone: 'orange' },
  ended: { name: 'close', tone: 'red' },
  received: { name: 'cube-outline', tone: 'purple' },
  refund_pending: { name: 'time-outline', tone: 'amber' },
  refund_succeeded: { name: 'cash-outline', tone: 'green' },
  refund_failed: { name: 'alert', tone: 'red' },
};

export function ReturnTimeline({ entries }: { entries: ReturnTimelineEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Card title={t('orders.detail.history')} icon="time-outline" tone="orange">
      {entries.map(({ event, amount, ...entry }, index) => (
        <TimelineEntry
          key={index}
          mark={MARKS[event]}
          title={t(`returns.event.${event}`, { amount: amount ? money(amount) : '' })}
          entry={entry}
        />
      ))}
    </Card>
  );
}
