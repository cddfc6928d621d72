import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal, toMinor } from '@seller-console/domain';
import { newRefund, refundApi } from '@seller-console/domain/returns';
import type { NewRefund, Refund, ReturnDetail } from '@seller-console/domain/returns';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showRefusal } from '@/components/fields';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

/** `unanswered` means that the app heard nothing, so the refund may or may not exist. */
export type RefundOutcome = Refund['status'] | 'unanswered';

export interface RefundFlow {
  stage: 'editing' | 'reviewing' | RefundOutcome;
  form: UseFormReturn<NewRefund>;
  /** The payment service's reason for a failure. */
  failure: string | null;
  sending: boolean;
  review(): void;
  edit(): void;
  send(): void;
}

export function useRefundFlow(item: ReturnDetail, close: () => void): RefundFlow {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [stage, setStage] = useState<RefundFlow['stage']>('editing');
  const lastSeen = useRef(item.refunds.at(-1)?.id ?? 'first');
  const form = useForm<NewRefund>({
    resolver: zodResolver(newRefund),
    defaultValues: { returnId: item.id, amount: item.maxRefund, note: '' },
  });

  function lowerTo(max: string): void {
    form.setValue('amount', max);
    form.setError('amount', { message: t('returns.refund.lowered', { max: money(max) }) });
  }

  const refund = useAction(refundApi.create, {
    onSuccess({ id, status }) {
      lastSeen.current = id;
      setStage(status);
      if (status === 'succeeded') haptics.success();
      if (status === 'failed') haptics.error();
    },
    onError(error) {
      if (!(error instanceof Refusal) || error.status >= 500) return setStage('unanswered');
      setStage('editing');
      if (error.code === 'refund_over_cap')
        return lowerTo((error.details as { maxRefund: string }).maxRefund);
      if (error.code !== 'idempotency_key_reused') return showRefusal(form, error);
      toast.error(t('returns.refund.alreadySent'));
      close();
    },
  });
  // A pending refund is settled by the server, and the return then arrives with its outcome.
  const latest = item.refunds.find(({ id }) => id === refund.data?.id) ?? refund.data;

  return {
    stage: stage === 'pending' ? (latest?.status ?? stage) : stage,
    form,
    failure: latest?.error ?? null,
    sending: refund.isPending,
    edit: () => setStage('editing'),
    review: form.handleSubmit(({ amount }) => {
      const wanted = toMinor(amount, item.currency);
      if (wanted <= 0) form.setError('amount', { message: t('returns.refund.aboveZero') });
      else if (wanted > toMinor(item.maxRefund, item.currency)) lowerTo(item.maxRefund);
      else setStage('reviewing');
    }),
    send() {
      const body = form.getValues();
      // The key stays the same, even after a restart, until the seller has seen a newer refund of this return.
      refund.mutate({ body, idempotencyKey: `refund:${item.id}:${lastSeen.current}:${body.amount}` });
    },
  };
}
