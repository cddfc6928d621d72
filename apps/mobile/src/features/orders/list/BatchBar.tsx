import {
  orderBatchApi,
  type BatchOutcome,
  type ListedOrder,
  type SeenOrder,
} from '@seller-console/domain/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row, Text } from '@/components';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useTask } from '@/hooks/useTask';
import { api } from '@/services/api';
import { printPage } from '@/services/documents';
import { toast } from '@/services/toast';
import { pickListPage } from '../printing';
import { FailuresSheet } from './FailuresSheet';
import type { OrderView } from './useOrderView';
import type { Selection } from './useSelection';

interface BatchBarProps {
  view: OrderView;
  shown: ListedOrder[];
  /** More orders match than have been loaded. */
  hasMore: boolean;
  selection: Selection;
  onShipMany(): void;
}

/** Selecting many orders, and what can be done with them. It shows in the Placed and Processing segments. */
export function BatchBar({ view, shown, hasMore, selection, onShipMany }: BatchBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [results, setResults] = useState<BatchOutcome[]>([]);
  const { status, ...query } = view.filter;
  const { orders } = selection;

  const printPickList = (orderIds: string[]): Promise<void> =>
    api(orderBatchApi.pickList, { body: { orderIds } })
      .then((list) => printPage(pickListPage(list, format)))
      .catch(toast.error);

  const placed = status === 'placed';
  /** An order that the buyer changed is never swept up with the rest: the seller may not have seen the change. */
  function selectMany(candidates: SeenOrder[]): void {
    const unchanged = candidates.filter((order) => !placed || order.revision === 1);
    const leftOut = candidates.length - unchanged.length;
    if (leftOut > 0) toast.info(t('orders.selection.changed', { count: leftOut }));
    selection.replace(unchanged);
  }

  const selectInStock = useTask(async () => {
    const covered = (await api(orderBatchApi.inStock, { query })).orders;
    if (covered.length === 0) toast.info(t('orders.selection.noneInStock'));
    selectMany(covered);
  });

  const accept = useAction(orderBatchApi.accept, {
    onSuccess(answer) {
      const ids = answer.results.flatMap(({ id, refusal }) => (id && !refusal ? id : []));
      const action = { label: t('orders.print.pickList'), onPress: () => void printPickList(ids) };
      if (ids.length === answer.results.length)
        toast.success(t('orders.selection.accepted', { count: ids.length }), { action });
      setResults(answer.results);
      selection.replace([]);
    },
  });

  const count = orders.length;
  const pickList = {
    kind: 'outline',
    icon: 'print-outline',
    writes: 'anyone',
    label: t('orders.print.pickList'),
    onPress: () => printPickList(orders.map((order) => order.id)),
  } as const;
  return (
    <>
      {count === 0 && shown.length > 0 && (
        <Row wrap justify="space-between" gap="none">
          <Button
            kind="plain"
            label={hasMore ? t('orders.selection.first', { count: shown.length }) : t('orders.selection.all')}
            onPress={() => selectMany(shown)}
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
      )}
      {count > 0 && (
        <Row wrap gap="xs">
          <IconButton
            icon="close"
            label={t('orders.selection.clear')}
            onPress={() => selection.replace([])}
          />
          <Text variant="label" grow>
            {t('orders.selection.count', { count })}
          </Text>
          {placed ? <IconButton {...pickList} /> : <Button {...pickList} />}
          {placed && (
            <Button
              kind="accent"
              writes="member"
              label={t('orders.selection.accept', { count })}
              busy={accept.isPending}
              onPress={() => accept.mutate({ body: { orders } })}
            />
          )}
        </Row>
      )}
      <FailuresSheet results={results} onClose={() => setResults([])} />
    </>
  );
}
