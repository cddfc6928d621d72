import type { ReturnDetail } from '@seller-console/domain/returns';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, FittedAmount, IconTile, Sheet, Text, type IconName } from '@/components';
import { AmountField, Bound, TextField } from '@/components/fields';
import { closeUnlessKept } from '@/components/sheet/closing';
import { useFormat } from '@/hooks/useFormat';
import { CapBreakdown, PayoutEffect } from './RefundFigures';
import { REFUND_TONES } from './ReturnLines';
import { useRefundFlow, type RefundOutcome } from './useRefundFlow';

const OUTCOME_ICONS: Record<RefundOutcome, IconName> = {
  succeeded: 'checkmark-circle-outline',
  pending: 'time-outline',
  failed: 'close-circle-outline',
  unanswered: 'cloud-offline-outline',
};

function Outcome({ outcome, message }: { outcome: RefundOutcome; message: string }): ReactElement {
  const { t } = useTranslation();
  const tone = REFUND_TONES[outcome === 'unanswered' ? 'pending' : outcome];
  return (
    <Column role="alert" align="center" gap="sm">
      <IconTile name={OUTCOME_ICONS[outcome]} tone={tone} size={56} />
      <Text variant="title" ink={tone}>
        {t(`returns.refund.result.${outcome}`)}
      </Text>
      <Text align="center">{message}</Text>
    </Column>
  );
}

/** Mount it for each opening, so that it starts from the current maximum. */
export function RefundSheet({ item, onClose }: { item: ReturnDetail; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { stage, form, failure, sending, review, edit, send } = useRefundFlow(item, onClose);
  const unsent = form.formState.isDirty && !sending && (stage === 'editing' || stage === 'reviewing');
  const sheet = (footer: ReactNode, content: ReactNode): ReactElement => (
    <Sheet
      visible
      title={t('returns.refund.title')}
      subtitle={`${item.number} · ${item.buyerCompany}`}
      footer={footer}
      onClose={() => closeUnlessKept(unsent, onClose)}
    >
      {content}
    </Sheet>
  );

  if (stage === 'editing') {
    return sheet(
      <Button grow writes="member" label={t('returns.refund.review')} onPress={review} />,
      <>
        <CapBreakdown item={item} />
        <Bound control={form.control} name="amount">
          {(field) => (
            <AmountField
              selectTextOnFocus
              onSubmitEditing={() => review()}
              label={t('returns.refund.amount', { currency: item.currency })}
              {...field}
            />
          )}
        </Bound>
        <Bound control={form.control} name="note">
          {(field) => (
            <TextField
              label={t('returns.refund.note')}
              onSubmitEditing={() => review()}
              {...field}
              value={field.value ?? ''}
            />
          )}
        </Bound>
      </>,
    );
  }

  const amount = form.getValues('amount');
  const words = { amount: money(amount), buyer: item.buyerCompany, error: failure ?? '' };
  const actions = (sendLabel: string): ReactElement => (
    <>
      {stage !== 'unanswered' && (
        <Button grow kind="outline" label={t('returns.refund.change')} disabled={sending} onPress={edit} />
      )}
      <Button grow writes="member" label={sendLabel} busy={sending} onPress={send} />
    </>
  );
  if (stage === 'reviewing') {
    return sheet(
      actions(t('returns.refund.confirm', words)),
      <>
        <Column align="center" gap="xs">
          <FittedAmount variant="display" ink="navy" align="center">
            {words.amount}
          </FittedAmount>
          <Text align="center">{t('returns.refund.final', words)}</Text>
        </Column>
        {!sending && <PayoutEffect item={item} amount={amount} />}
      </>,
    );
  }
  return sheet(
    stage === 'failed' || stage === 'unanswered' ? (
      actions(t('common.retry'))
    ) : (
      <Button grow label={t('common.done')} onPress={onClose} />
    ),
    <Outcome outcome={stage} message={t(`returns.refund.resultHint.${stage}`, words)} />,
  );
}
