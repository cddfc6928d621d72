import { MAX_BATCH, orderBatchApi, readPastedShipments } from '@seller-console/domain/orders';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, Text } from '@/components';
import { TextField } from '@/components/fields';
import { useAction } from '@/hooks/useAction';
import { toast } from '@/services/toast';

/** Stays mounted while closed, so that closing it loses nothing that was pasted. */
export function ShipManySheet({ visible, onClose }: { visible: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [pasted, setPasted] = useState('');
  const [carrier, setCarrier] = useState('');
  const [failures, setFailures] = useState<string[]>([]);
  const { shipments, unreadable } = useMemo(() => readPastedShipments(pasted), [pasted]);
  const ship = useAction(orderBatchApi.ship);

  function submit(): void {
    const body = {
      shipments: shipments.map(({ order, trackingNo, carrier: own }) => ({
        order,
        trackingNo,
        carrier: own ?? carrier,
      })),
    };
    ship.mutate(
      { body },
      {
        onSuccess({ results }) {
          const refused = shipments.filter((_shipment, index) => results[index]?.refusal);
          const count = shipments.length - refused.length;
          if (count > 0) toast.success(t('orders.shipMany.done', { count }));
          setPasted(refused.map((shipment) => shipment.line).join('\n'));
          setFailures(results.flatMap(({ refusal }) => refusal?.message ?? []));
          if (refused.length === 0) onClose();
        },
      },
    );
  }

  const tooMany =
    shipments.length > MAX_BATCH ? t('orders.shipMany.tooMany', { limit: MAX_BATCH }) : undefined;
  const fault = unreadable[0] ? t('orders.shipMany.unreadable', { line: unreadable[0] }) : tooMany;
  return (
    <Sheet
      visible={visible}
      title={t('orders.shipMany.title')}
      onClose={onClose}
      footer={
        <Button
          grow
          writes="member"
          label={t('orders.shipMany.submit', { count: shipments.length })}
          disabled={shipments.length === 0 || fault !== undefined}
          busy={ship.isPending}
          onPress={submit}
        />
      }
    >
      {failures.length > 0 && (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          title={t('orders.shipMany.failed', { count: failures.length })}
          message={failures.join('\n')}
        />
      )}
      <Text>{t('orders.shipMany.hint')}</Text>
      <TextField
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        editable={!ship.isPending}
        label={t('orders.shipMany.rows')}
        placeholder={t('orders.shipMany.example')}
        error={fault}
        value={pasted}
        onChange={setPasted}
        style={{ height: 160 }}
      />
      <TextField label={t('orders.shipMany.carrier')} value={carrier} onChange={setCarrier} />
    </Sheet>
  );
}
