import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_RETURN_PHOTOS,
  returnApi,
  returnReceipt,
  type ReturnRequest,
} from '@seller-console/domain/returns';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components';
import { Toggle } from '@/components/choices';
import { Bound, TextField } from '@/components/fields';
import { PhotoField } from '@/features/media';
import { useAction } from '@/hooks/useAction';
import { toast } from '@/services/toast';
import { reportFailedDecision, type DecisionSheetProps } from './decision-sheets';

const receiptForm = returnReceipt.required();

export function ReceiveSheet({
  item,
  visible,
  onClose,
}: DecisionSheetProps & { item: ReturnRequest }): ReactElement {
  const { t } = useTranslation();
  const [uploading, setUploading] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(receiptForm),
    defaultValues: { restock: true, note: '', photoIds: [] },
  });
  const receive = useAction(returnApi.receive, {
    onSuccess() {
      toast.success(t('returns.receive.done'));
      onClose();
    },
    onError: (error) => reportFailedDecision(error, onClose),
  });

  const confirm = (
    <Button
      grow
      writes="member"
      label={t('returns.receive.confirm')}
      busy={receive.isPending}
      disabled={uploading}
      onPress={handleSubmit((body) => receive.mutate({ params: { id: item.id }, body }))}
    />
  );
  return (
    <Sheet
      {...{ visible, onClose }}
      title={t('returns.receive.title')}
      subtitle={item.productName}
      footer={confirm}
    >
      <Bound control={control} name="restock">
        {(field) => (
          <Toggle
            label={t('returns.receive.restock')}
            hint={t('returns.receive.restockHint', { count: item.qty })}
            {...field}
          />
        )}
      </Bound>
      <Bound control={control} name="note">
        {(field) => <TextField label={t('returns.receive.note')} {...field} />}
      </Bound>
      <Bound control={control} name="photoIds">
        {(field) => (
          <PhotoField
            label={t('returns.receive.photos')}
            max={MAX_RETURN_PHOTOS}
            onBusyChange={setUploading}
            {...field}
          />
        )}
      </Bound>
    </Sheet>
  );
}
