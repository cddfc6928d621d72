import { zodResolver } from '@hookform/resolvers/zod';
import { orderApi, shipment, type Order } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, Sheet } from '@/components';
import { Chips } from '@/components/choices';
import { Bound, showRefusal, TextField } from '@/components/fields';
import { useAction } from '@/hooks/useAction';
import { useSeller } from '@/services/session-store';
import { toast } from '@/services/toast';
import { LabelScanner } from './LabelScanner';

export interface OrderSheetProps {
  order: Order;
  /** How many more orders wait for this sheet. */
  following: number;
  visible: boolean;
  onDone(): void;
  onClose(): void;
}

const CARRIERS = ['DHL', 'UPS', 'FedEx', 'DPD'].map((name) => ({ value: name, label: name }));

/** Each seller's latest carrier. Most send everything with one, so it is filled in for the next order. */
const lastCarriers = new Map<string, string>();

/** Ships an order, or corrects the tracking of one that has shipped. */
export function ShipSheet({ order, following, visible, onDone, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const { number } = order;
  const sellerId = useSeller().id;
  const correcting = order.trackingNo !== null;
  const form = useForm({
    resolver: zodResolver(shipment),
    defaultValues: {
      trackingNo: order.trackingNo ?? '',
      carrier: (correcting ? order.carrier : lastCarriers.get(sellerId)) ?? '',
    },
  });
  const ship = useAction(correcting ? orderApi.correctTracking : orderApi.ship, {
    onError: (error) => showRefusal(form, error),
    onSuccess({ carrier }) {
      if (!correcting) lastCarriers.set(sellerId, carrier ?? '');
      toast.success(correcting ? t('orders.ship.corrected') : t('orders.ship.done', { number }));
      onDone();
    },
  });
  const submit = form.handleSubmit(
    (body) => ship.isPending || ship.mutate({ params: { id: order.id }, body }),
  );

  return (
    <Sheet
      visible={visible}
      title={correcting ? t('orders.ship.correctTitle') : t('orders.ship.named', { number })}
      subtitle={order.buyerCompany}
      onClose={onClose}
      footer={
        <Button
          grow
          writes="member"
          label={correcting ? t('common.save') : t('orders.ship.submit', { count: following })}
          busy={ship.isPending}
          onPress={submit}
        />
      }
    >
      <Bound control={form.control} name="trackingNo">
        {(field) => (
          <TextField
            {...field}
            label={t('orders.ship.trackingNo')}
            autoFocus
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={() => void submit()}
          />
        )}
      </Bound>
      <LabelScanner onScan={(code) => form.setValue('trackingNo', code, { shouldValidate: true })} />
      <Bound control={form.control} name="carrier">
        {(field) => (
          <Column gap="xs">
            <TextField
              {...field}
              value={field.value ?? ''}
              label={t('orders.ship.carrierOptional')}
              onSubmitEditing={() => void submit()}
            />
            <Chips
              wrap
              label={t('orders.ship.carriers')}
              options={CARRIERS}
              value={field.value ?? ''}
              onChange={field.onChange}
            />
          </Column>
        )}
      </Bound>
    </Sheet>
  );
}
