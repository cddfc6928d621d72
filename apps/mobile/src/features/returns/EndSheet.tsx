import { zodResolver } from '@hookform/resolvers/zod';
import { returnApi, returnEnding, type ReturnRequest } from '@seller-console/domain/returns';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components';
import { Bound, PresetField } from '@/components/fields';
import { useAction } from '@/hooks/useAction';
import { toast } from '@/services/toast';
import { reportFailedDecision, type DecisionSheetProps } from './decision-sheets';

const PRESETS = ['used', 'asOrdered', 'replaced', 'withdrawn'] as const;

export function EndSheet({
  item,
  visible,
  onClose,
}: DecisionSheetProps & { item: ReturnRequest }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(returnEnding), defaultValues: { reason: '' } });
  const end = useAction(returnApi.end, {
    onSuccess() {
      toast.success(t('returns.end.done'));
      onClose();
    },
    onError: (error) => reportFailedDecision(error, onClose),
  });
  const presets = (item.status === 'approved' ? (['neverCame', ...PRESETS] as const) : PRESETS).map(
    (name) => ({
      label: t(`returns.end.preset.${name}.label`),
      value: t(`returns.end.preset.${name}.text`) as string,
    }),
  );

  const confirm = (
    <Button
      grow
      kind="danger"
      writes="member"
      label={t('returns.end.confirm')}
      busy={end.isPending}
      onPress={form.handleSubmit((body) => end.mutate({ params: { id: item.id }, body }))}
    />
  );
  return (
    <Sheet
      {...{ visible, onClose }}
      title={t('returns.end.title')}
      subtitle={item.buyerCompany}
      footer={confirm}
    >
      <Bound control={form.control} name="reason">
        {(field) => (
          <PresetField
            label={t('returns.end.reason')}
            hint={t('returns.end.hint')}
            presets={presets}
            presetsLabel={t('returns.end.presets')}
            {...field}
          />
        )}
      </Bound>
    </Sheet>
  );
}
