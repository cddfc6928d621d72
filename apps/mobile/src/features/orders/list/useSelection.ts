import { MAX_BATCH, type SeenOrder } from '@seller-console/domain/orders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/services/toast';

/** Orders as they were when selected: if the buyer changes one afterwards, accepting it is refused. */
export interface Selection {
  orders: SeenOrder[];
  has(id: string): boolean;
  toggle(order: SeenOrder): void;
  replace(orders: SeenOrder[]): void;
}

/**
 * Nothing out of sight stays selected: it empties when `viewKey` changes, and an order that leaves the list,
 * whoever handled it, leaves the selection. Only orders on pages that are still to be loaded count unseen.
 */
export function useSelection(viewKey: string, shown: readonly SeenOrder[], hasMore: boolean): Selection {
  const { t } = useTranslation();
  const [state, setState] = useState({ viewKey, chosen: [] as SeenOrder[], unloaded: [] as string[] });
  const listed = new Set(shown.map(({ id }) => id));
  const unloaded = state.unloaded.filter((id) => hasMore && !listed.has(id));
  if (state.viewKey !== viewKey) setState({ viewKey, chosen: [], unloaded: [] });
  else if (unloaded.length < state.unloaded.length) setState({ ...state, unloaded });
  const orders = state.chosen.filter(({ id }) => listed.has(id) || unloaded.includes(id));

  const has = (id: string): boolean => orders.some((order) => order.id === id);
  function replace(wanted: SeenOrder[]): void {
    if (wanted.length > MAX_BATCH) toast.info(t('orders.selection.full', { limit: MAX_BATCH }));
    const chosen = wanted.slice(0, MAX_BATCH).map(({ id, revision }) => ({ id, revision }));
    setState({ viewKey, chosen, unloaded: chosen.map(({ id }) => id).filter((id) => !listed.has(id)) });
  }
  const toggle = (order: SeenOrder): void =>
    replace(has(order.id) ? orders.filter(({ id }) => id !== order.id) : [...orders, order]);
  return { orders, has, replace, toggle };
}
