import type { OrderTimelineEntry } from '@seller-console/domain/orders';
import { indexForSearch } from '../../platform/search-entries';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { settleDecisionAlert } from '../notifications';
import { needsOf } from './derived';
import type { OrderRow, OrderWithLines } from './tables';

export type OrderChanges = Partial<Omit<OrderRow, 'seller_id' | 'id' | 'number' | 'timeline'>>;

/** Changes a locked order and writes its timeline entry, keeping the counts by status in step. */
export function saveOrder(
  tx: SellerTransaction,
  order: OrderWithLines,
  changes: OrderChanges,
  entry: Pick<OrderTimelineEntry, 'event'> & Partial<OrderTimelineEntry>,
): OrderWithLines {
  const timeline = [
    ...order.timeline,
    { actor: tx.actor, note: null, at: new Date().toISOString(), ...entry },
  ];
  const stillPlaced = (changes.status ?? order.status) === 'placed';
  const needs = order.status === 'placed' && needsOf(stillPlaced ? order.lines : []);
  const update = tx.db
    .updateTable('orders')
    .set({ ...changes, ...needs, timeline: JSON.stringify(timeline) })
    .where('seller_id', '=', tx.seller.id)
    .where('id', '=', order.id);
  tx.defer(update.compile());
  if (changes.search_key) indexForSearch(tx, 'orders', order.id);
  if (changes.status) {
    tx.count(`orders.${order.status}`, -1);
    tx.count(`orders.${changes.status}`, 1);
    if (order.status === 'placed') settleDecisionAlert(tx, order.id);
  }
  tx.changed('orders');
  return { ...order, ...changes, timeline };
}
