import { MAX_BATCH, type SeenOrder } from '@seller-console/domain/orders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/services/toast';

/** Orders as they were when selected: if the buyer changes one afterwards, accepting it is refused. */
export interface Selection {
  orders: SeenOrder[];
  has(id: string): boolean;
  toggle(order: SeenOrder): void;
  drop(order: SeenOrder): void;
  replace(orders: SeenOrder[]): void;
}

/** Empties when `viewKey` changes, so nothing out of sight stays selected. */
export function useSelection(viewKey: string): Selection {
  const { t } = useTranslation();
  const [state, setState] = useState({ viewKey, orders: [] as SeenOrder[] });
  if (state.viewKey !== viewKey) setState({ viewKey, orders: [] });
  const { orders } = state;

  const has = (id: string): boolean => orders.some((order) => order.id === id);
  const drop = ({ id }: SeenOrder): void =>
    setState((last) => ({ ...last, orders: last.orders.filter((order) => order.id !== id) }));
  function replace(chosen: SeenOrder[]): void {
    if (chosen.length > MAX_BATCH) toast.info(t('orders.selection.full', { limit: MAX_BATCH }));
    setState({ viewKey, orders: chosen.slice(0, MAX_BATCH).map(({ id, revision }) => ({ id, revision })) });
  }
  return {
    orders,
    has,
    drop,
    replace,
    toggle: (order) => (has(order.id) ? drop(order) : replace([...orders, order])),
  };
}
