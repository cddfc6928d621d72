import { orderBatchApi, type BatchOutcome, type ListedOrder } from '@seller-console/domain/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row, Text } from '@/components';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { api } from '@/services/api';
import { printPage } from '@/services/documents';
import { toast } from '@/services/toast';
import { pickListPage } from '../printing';
import { acceptedIn, FailuresSheet } from './FailuresSheet';
import { SelectLinks, type SelectLinksProps } from './SelectLinks';
import type { Selection } from './useSelection';

interface BatchBarProps extends Omit<SelectLinksProps, 'onSelect'> {
  shown: ListedOrder[];
  selection: Selection;
  onShip(...orders: ListedOrder[]): void;
}

/** What can be done with the selected orders. It shows in the Placed and Processing segments. */
export function BatchBar({ shown, selection, onShip, ...links }: BatchBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [results, setResults] = useState<BatchOutcome[]>([]);
  const placed = links.view.segment === 'placed';
  const { orders } = selection;

  const printPickList = (orderIds: string[]): Promise<void> =>
    api(orderBatchApi.pickList, { body: { orderIds } })
      .then((list) => printPage(pickListPage(list, format)))
      .catch(toast.error);

  const accept = useAction(orderBatchApi.accept, {
    onSuccess(answer) {
      const ids = acceptedIn(answer.results);
      const action = { label: t('orders.print.pickList'), onPress: () => void printPickList(ids) };
      if (ids.length === answer.results.length)
        toast.success(t('orders.selection.accepted', { count: ids.length }), { action });
      setResults(answer.results);
      selection.replace([]);
    },
  });

  const count = orders.length;

  return (
    <>
      {count === 0 && shown.length > 0 && (
        <SelectLinks {...links} shown={shown} onSelect={selection.replace} />
      )}
      {count > 0 && (
        <Row wrap justify="flex-end">
          <IconButton
            icon="close"
            label={t('orders.selection.clear')}
            onPress={() => selection.replace([])}
          />
          <Text variant="label" grow>
            {t('orders.selection.count', { count })}
          </Text>
          <IconButton
            kind="outline"
            icon="print-outline"
            writes="anyone"
            label={t('orders.print.pickList')}
            onPress={() => printPickList(orders.map(({ id }) => id))}
          />
          {placed ? (
            <Button
              kind="accent"
              writes="member"
              label={t('orders.selection.accept', { count })}
              busy={accept.isPending}
              onPress={() => accept.mutate({ body: { orders } })}
            />
          ) : (
            <Button
              kind="accent"
              writes="member"
              label={t('orders.selection.ship', { count })}
              onPress={() => onShip(...shown.filter(({ id }) => selection.has(id)))}
            />
          )}
        </Row>
      )}
      <FailuresSheet results={results} onPickList={printPickList} onClose={() => setResults([])} />
    </>
  );
}
