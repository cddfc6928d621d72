import { statusAfter, type ReturnDetail, type ReturnStep } from '@seller-console/domain/returns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, IconTile, Row, Text, type IconName } from '@/components';
import { space, type ToneName } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { replaceWith } from '@/services/navigation';
import { ReturnPill } from './ReturnLines';

export type ReturnAction = 'approve' | 'end' | 'receive' | 'refund';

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
    <Card style={{ padding: space.md }}>
      <Row gap="md" aria-live="polite">
        <IconTile {...MARKS[item.nextStep]} />
        <Column gap="none" grow>
          <Row justify="space-between" wrap>
            <Text variant="heading">{t(`returns.step.${item.nextStep}`)}</Text>
            <ReturnPill status={item.status} />
          </Row>
          <Text variant="caption" ink={error ? 'red' : 'muted'} numberOfLines={2}>
            {error ? t('returns.stepHint.failed', { error }) : hints[item.nextStep]}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

/** What the return allows, with its next step last. */
function actionsOf(item: ReturnDetail): ReturnAction[] {
  const allowed: Record<ReturnAction, boolean> = {
    end: item.canEnd,
    refund: item.canRefund,
    receive: statusAfter('received', item) !== null,
    approve: statusAfter('approved', item) !== null,
  };
  return (Object.keys(allowed) as ReturnAction[]).filter((action) => allowed[action]);
}

/** Once this return needs nothing from the seller for now. */
function offersNext({ nextStep }: ReturnDetail): boolean {
  return nextStep !== 'decide' && nextStep !== 'refund';
}

export function hasActions(item: ReturnDetail): boolean {
  return actionsOf(item).length > 0 || (offersNext(item) && item.nextWaitingId !== null);
}

export function ReturnActions({
  item,
  onAction,
}: {
  item: ReturnDetail;
  onAction(action: ReturnAction): void;
}): ReactElement {
  const { t } = useTranslation();
  const grow = !useLayout().wide;
  const { nextWaitingId, nextStep, status } = item;
  const retrying = item.refunds.at(-1)?.status === 'failed';
  const labelOf = (action: ReturnAction): string =>
    action === 'refund' && (retrying || status === 'refunded')
      ? t(`returns.refund.${retrying ? 'retry' : 'more'}`)
      : t(`returns.${action}.action`);
  const isNext = (action: ReturnAction): boolean => action === nextStep || action === 'approve';
  return (
    <>
      {offersNext(item) && nextWaitingId && (
        <Button
          kind="accent"
          icon="arrow-forward"
          style={grow && { width: '100%' }}
          label={t('returns.nextWaiting')}
          onPress={() => replaceWith('Return', { id: nextWaitingId })}
        />
      )}
      {actionsOf(item).map((action) => (
        <Button
          key={action}
          grow={grow}
          writes="member"
          kind={action === 'end' ? 'danger' : isNext(action) ? 'primary' : 'outline'}
          label={labelOf(action)}
          onPress={() => onAction(action)}
        />
      ))}
    </>
  );
}
