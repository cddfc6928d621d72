import type { BatchOutcome } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LinkRow, Sheet } from '@/components';
import { open } from '@/services/navigation';

interface FailuresSheetProps {
  results: BatchOutcome[];
  onPickList(orderIds: string[]): unknown;
  onClose(): void;
}

export const acceptedIn = (results: BatchOutcome[]): string[] =>
  results.flatMap(({ id, refusal }) => (id && !refusal ? id : []));

export function FailuresSheet({ results, onPickList, onClose }: FailuresSheetProps): ReactElement {
  const { t } = useTranslation();
  const failures = results.filter((result) => result.refusal);
  const accepted = acceptedIn(results);
  function openOrder(id: string | null): void {
    onClose();
    if (id) open('Order', { id });
  }
  return (
    <Sheet
      visible={failures.length > 0}
      title={t('orders.selection.failed', { count: failures.length })}
      subtitle={t('orders.selection.accepted', { count: accepted.length })}
      onClose={onClose}
      footer={
        <>
          {accepted.length > 0 && (
            <Button
              grow
              kind="outline"
              icon="print-outline"
              writes="anyone"
              label={t('orders.print.pickList')}
              onPress={() => onPickList(accepted)}
            />
          )}
          <Button grow label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      {failures.map(({ id, number, refusal }) => (
        <LinkRow
          key={id}
          icon="alert-circle-outline"
          tone="red"
          title={number ? t('orders.numbered', { number }) : t('orders.order')}
          subtitle={refusal?.message}
          onPress={() => openOrder(id)}
        />
      ))}
    </Sheet>
  );
}
