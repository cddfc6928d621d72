import type { BatchOutcome } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LinkRow, Sheet } from '@/components';
import { open } from '@/services/navigation';

export function FailuresSheet({
  results,
  onClose,
}: {
  results: BatchOutcome[];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const failures = results.filter((result) => result.refusal);
  function openOrder(id: string | null): void {
    onClose();
    if (id) open('Order', { id });
  }
  return (
    <Sheet
      visible={failures.length > 0}
      title={t('orders.selection.failed', { count: failures.length })}
      subtitle={t('orders.selection.accepted', { count: results.length - failures.length })}
      onClose={onClose}
      footer={<Button grow label={t('common.done')} onPress={onClose} />}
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
