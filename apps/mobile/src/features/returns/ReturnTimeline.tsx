import type { ReturnTimelineEntry } from '@seller-console/domain/returns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, Row, Text, type IconName } from '@/components';
import type { ToneName } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

const MARKS: Record<ReturnTimelineEntry['event'], { name: IconName; tone: ToneName }> = {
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
  const { money, dateTime } = useFormat();
  return (
    <Card title={t('returns.detail.timeline')} icon="time-outline">
      {entries.map(({ event, amount, actor, note, at }, index) => (
        <Row key={index} gap="md" align="flex-start">
          <IconTile {...MARKS[event]} size={32} />
          <Column gap="none" grow>
            <Text variant="strong">
              {t(`returns.event.${event}`, { amount: amount ? money(amount) : '' })}
            </Text>
            <Text variant="caption">{`${dateTime(at)} · ${actor}`}</Text>
            {note !== null && <Text selectable>{note}</Text>}
          </Column>
        </Row>
      ))}
    </Card>
  );
}
