import { orderBatchApi, type SeenOrder } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '@/components';
import { useTask } from '@/hooks/useTask';
import { api } from '@/services/api';
import { toast } from '@/services/toast';
import type { OrderView } from './useOrderView';

export interface SelectLinksProps {
  view: OrderView;
  shown: SeenOrder[];
  /** More orders match than have been loaded. */
  hasMore: boolean;
  onSelect(orders: SeenOrder[]): void;
  onShipMany(): void;
}

/** The ways to start a batch. */
export function SelectLinks({ view, shown, hasMore, onSelect, onShipMany }: SelectLinksProps): ReactElement {
  const { t } = useTranslation();
  const { status, ...query } = view.filter;
  const placed = status === 'placed';

  /** An order that the buyer changed is never swept up with the rest: the seller may not have seen the change. */
  function select(candidates: SeenOrder[]): void {
    const unchanged = candidates.filter((order) => !placed || order.revision === 1);
    const leftOut = candidates.length - unchanged.length;
    if (leftOut > 0) toast.info(t('orders.selection.changed', { count: leftOut }));
    onSelect(unchanged);
  }

  const selectInStock = useTask(async () => {
    const covered = (await api(orderBatchApi.inStock, { query })).orders;
    if (covered.length === 0) toast.info(t('orders.selection.noneInStock'));
    select(covered);
  });

  return (
    <Row wrap justify="space-between" gap="none">
      <Button
        kind="plain"
        label={hasMore ? t('orders.selection.first', { count: shown.length }) : t('orders.selection.all')}
        onPress={() => select(shown)}
      />
      {placed ? (
        <Button
          kind="plain"
          icon="checkmark-done-outline"
          writes="member"
          label={t('orders.selection.inStock')}
          busy={selectInStock.busy}
          onPress={selectInStock.start}
        />
      ) : (
        <Button
          kind="plain"
          icon="clipboard-outline"
          writes="member"
          label={t('orders.shipMany.title')}
          onPress={onShipMany}
        />
      )}
    </Row>
  );
}
