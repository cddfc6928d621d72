import { type ReturnDetail, type ReturnStep } from '@seller-console/domain/returns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, IconTile, Row, Text, type IconName } from '@/components';
import { space, type ToneName } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { replaceWith } from '@/services/navigation';
import { ReturnPill } from './ReturnLines';

const MARKS: Record<ReturnStep, { name: IconName; tone: ToneName }> = {
  decide: { name: 'help-circle-outline', tone: 'blue' },
  receive: { name: 'cube-outline', tone: 'orange' },
  refund: { name: 'cash-outline', tone: 'purple' },
  await_refund: { name: 'time-outline', tone: 'amber' },
  none: { name: 'checkmark-done-outline', tone: 'grey' },
};

export function NextStepCard({ item }: { item: ReturnDetail }): ReactElement {
  const { t } = useTranslation();
  const { money, since } = useFormat();
  const { wide } = useLayout();
  const { nextStep, nextWaitingId } = item;
  const doneForNow = nextStep !== 'decide' && nextStep !== 'refund';
  const error = item.status === 'ended' ? null : item.refunds.at(-1)?.error;
  const hints: Record<ReturnStep, string> = {
    decide: t('returns.stepHint.decide', { time: since(item.createdAt) }),
    receive: t('returns.stepHint.receive'),
    refund: item.canRefund
      ? t('returns.stepHint.refund', { max: money(item.maxRefund) })
      : t('returns.stepHint.capUsed'),
    await_refund: t('returns.stepHint.await_refund'),
    none: item.endReason ?? t('returns.stepHint.refunded', { amount: money(item.refundedAmount) }),
  };
  return (
    <Card style={[{ padding: space.md }, wide && { flexDirection: 'row', alignItems: 'center' }]}>
      <Row gap="md" grow={wide} aria-live="polite">
        <IconTile {...MARKS[item.nextStep]} />
        <Column gap="none" grow>
          <Row justify={wide ? 'flex-start' : 'space-between'} wrap style={{ rowGap: 0 }}>
            <Text variant="heading">{t(`returns.step.${item.nextStep}`)}</Text>
            <ReturnPill status={item.status} />
          </Row>
          <Text variant="caption" ink={error ? 'red' : 'muted'} numberOfLines={4}>
            {error ? t('returns.stepHint.failed', { error }) : hints[item.nextStep]}
          </Text>
        </Column>
      </Row>
      {doneForNow && nextWaitingId && (
        <Button
          kind="accent"
          icon="arrow-forward"
          label={t('returns.nextWaiting')}
          onPress={() => replaceWith('Return', { id: nextWaitingId })}
        />
      )}
    </Card>
  );
}
