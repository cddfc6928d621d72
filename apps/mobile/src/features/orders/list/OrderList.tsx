import type { ListedOrder, orderApi } from '@seller-console/domain/orders';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components';
import { List } from '@/components/List';
import type { ApiList } from '@/hooks/useApi';
import { useLayout } from '@/hooks/useLayout';
import { useMinuteTick } from '@/hooks/useMinuteTick';
import { open } from '@/services/navigation';
import { useShortcuts } from '../useShortcuts';
import type { OrderWork } from '../useOrderWork';
import { OrderCard } from './OrderCard';
import type { OrderView } from './useOrderView';
import type { Selection } from './useSelection';

interface OrderListProps {
  list: ApiList<typeof orderApi.list>;
  view: OrderView;
  work: OrderWork;
  selection?: Selection;
}

function NoOrders({ view }: { view: OrderView }): ReactElement {
  const { t } = useTranslation();
  const { status, ...narrowing } = view.filter;
  const filtered = Object.values(narrowing).some(Boolean);
  const kind = filtered ? 'filtered' : view.segment;
  return (
    <EmptyState
      icon={filtered ? 'search-outline' : 'receipt-outline'}
      tone="orange"
      title={t(`orders.empty.${kind}.title`)}
      hint={t(`orders.empty.${kind}.hint`)}
      action={
        filtered &&
        status && <Button label={t('orders.empty.searchAll')} onPress={() => view.showSegment('all')} />
      }
    />
  );
}

export function OrderList({ list, view, work, selection }: OrderListProps): ReactElement {
  const { desktop } = useLayout();
  const { items, isPlaceholderData } = list;
  const { openId, setOpenId } = view;
  const scroller = useRef<FlashListRef<ListedOrder>>(null);
  useMinuteTick();

  // The first order is opened by its id, so that a change to the list never swaps the order under a key press.
  const toOpen = desktop && !openId && !isPlaceholderData ? items[0]?.id : undefined;
  useEffect(() => {
    if (toOpen) setOpenId(toOpen);
  }, [toOpen, setOpenId]);

  const openIndex = items.findIndex((order) => order.id === openId);
  const lastOpenIndex = useRef(0);
  useEffect(() => {
    if (openIndex >= 0) lastOpenIndex.current = openIndex;
  }, [openIndex]);

  function move(step: 1 | -1): void {
    // Once the open order has left the list, the next one stands where it stood.
    const wanted = openIndex >= 0 ? openIndex + step : lastOpenIndex.current + Math.min(step, 0);
    const index = Math.max(0, Math.min(wanted, items.length - 1));
    if (!items[index]) return;
    setOpenId(items[index].id);
    void scroller.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }
  const toggleOpen = () => items[openIndex] && selection?.toggle(items[openIndex]);
  useShortcuts(desktop ? { j: () => move(1), k: () => move(-1), x: toggleOpen } : {});

  return (
    <List
      ref={scroller}
      flush={desktop}
      source={list}
      empty={<NoOrders view={view} />}
      row={(order) => (
        <OrderCard
          order={order}
          work={work}
          selection={selection}
          isOpen={desktop && order.id === openId}
          onOpen={() => (desktop ? setOpenId(order.id) : open('Order', { id: order.id }))}
        />
      )}
    />
  );
}
