import { zodResolver } from '@hookform/resolvers/zod';
import { cancellation, orderApi } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '@/components';
import { Bound, PresetField, showRefusal } from '@/components/fields';
import { useAction } from '@/hooks/useAction';
import { toast } from '@/services/toast';
import type { OrderSheetProps } from './ShipSheet';

const PRESETS = ['stock', 'buyer', 'address', 'price'] as const;

export function CancelSheet({ order, visible, onDone, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const { number } = order;
  const form = useForm({ resolver: zodResolver(cancellation), defaultValues: { reason: '' } });
  const cancel = useAction(orderApi.cancel, {
    onError: (error) => showRefusal(form, error),
    onSuccess() {
      toast.success(t('orders.cancel.done', { number }));
      onDone();
    },
  });
  const submit = form.handleSubmit((body) => cancel.mutate({ params: { id: order.id }, body }));
  const presets = PRESETS.map((key) => t(`orders.cancel.reasons.${key}`)).map((label) => ({
    value: label as string,
    label,
  }));

  return (
    <Sheet
      visible={visible}
      title={t('orders.cancel.title', { number })}
      subtitle={order.buyerCompany}
      onClose={onClose}
      footer={
        <>
          <Button grow kind="outline" label={t('orders.cancel.keep')} onPress={onClose} />
          <Button
            grow
            kind="danger"
            writes="member"
            label={t('orders.cancel.confirm')}
            busy={cancel.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Text>{t(order.status === 'processing' ? 'orders.cancel.processing' : 'orders.cancel.placed')}</Text>
      <Bound control={form.control} name="reason">
        {(field) => (
          <PresetField
            label={t('orders.cancel.reason')}
            presets={presets}
            presetsLabel={t('orders.cancel.presets')}
            {...field}
          />
        )}
      </Bound>
    </Sheet>
  );
}
