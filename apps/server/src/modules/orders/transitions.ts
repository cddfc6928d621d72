import { conflict } from '@seller-console/domain';
import {
  ORDER_TRANSITIONS,
  orderCanBe,
  type OrderTransition,
  type Shipment,
} from '@seller-console/domain/orders';
import { pinSeller, type SellerTransaction } from '../../platform/seller-transaction';
import { moveStock, type StockChange } from '../inventory';
import { recordDelivery } from '../payments';
import { readLockedOrder } from './reading';
import type { OrderRow, OrderWithLines } from './tables';

type Fields = Partial<
  Pick<OrderRow, 'tracking_no' | 'carrier' | 'cancel_reason' | 'shipped_at' | 'delivered_at'>
>;

async function lockFor(tx: SellerTransaction, id: string, event: OrderTransition): Promise<OrderWithLines> {
  const order = await readLockedOrder(tx, id);
  if (orderCanBe(event, order.status)) return order;
  throw conflict('invalid_status', `Order #${order.number} is ${order.status}, so it cannot be ${event}.`);
}

async function transition(
  tx: SellerTransaction,
  order: OrderWithLines,
  event: OrderTransition,
  {
    fields = {},
    note = null,
    at = new Date().toISOString(),
  }: { fields?: Fields; note?: string | null; at?: string },
): Promise<OrderWithLines> {
  const status = ORDER_TRANSITIONS[event].to;
  const timeline = [...order.timeline, { event, actor: tx.actor, note, at }];
  await tx.db
    .updateTable('orders')
    .set({ ...fields, status, timeline: JSON.stringify(timeline) })
    .where('seller_id', '=', tx.seller.id)
    .where('id', '=', order.id)
    .execute();
  tx.count(`orders.${order.status}`, -1);
  tx.count(`orders.${status}`, 1);
  tx.changed('orders');
  return { ...order, ...fields, status, timeline };
}

function goodsOf(order: OrderWithLines, direction: 1 | -1): StockChange[] {
  return order.lines.map((line) => ({ productId: line.product_id, delta: direction * line.qty }));
}

export async function acceptOrder(
  tx: SellerTransaction,
  id: string,
  revision?: number,
): Promise<OrderWithLines> {
  const order = await lockFor(tx, id, 'accepted');
  if (revision !== undefined && revision !== order.revision) {
    throw conflict('order_changed', `The buyer changed order #${order.number}. Check it before accepting.`);
  }
  await moveStock(tx, goodsOf(order, -1), { reason: 'order', orderId: id });
  tx.announce('order.accepted', { orderId: id, ref: order.ref });
  return transition(tx, order, 'accepted', {});
}

export async function shipOrder(
  tx: SellerTransaction,
  id: string,
  shipment: Shipment,
): Promise<OrderWithLines> {
  const order = await lockFor(tx, id, 'shipped');
  const { trackingNo } = shipment;
  const carrier = shipment.carrier || null;
  const at = new Date().toISOString();
  tx.announce('order.shipped', { orderId: id, ref: order.ref, trackingNo, carrier });
  const fields = { tracking_no: trackingNo, carrier, shipped_at: at };
  return transition(tx, order, 'shipped', { fields, note: trackingNo, at });
}

export async function cancelOrder(
  tx: SellerTransaction,
  id: string,
  reason: string,
): Promise<OrderWithLines> {
  await pinSeller(tx);
  const order = await lockFor(tx, id, 'cancelled');
  if (order.status === 'processing') {
    await moveStock(tx, goodsOf(order, 1), { reason: 'order', orderId: id, note: 'Order cancelled' });
  }
  await tx.db
    .updateTable('order_lines')
    .set({ cancelled: true })
    .where('seller_id', '=', tx.seller.id)
    .where('order_id', '=', id)
    .execute();
  tx.count('sales', -order.subtotal);
  tx.announce('order.cancelled', { orderId: id, ref: order.ref, reason });
  return transition(tx, order, 'cancelled', { fields: { cancel_reason: reason }, note: reason });
}

export async function deliverOrder(
  tx: SellerTransaction,
  id: string,
  deliveredAt?: string,
): Promise<OrderWithLines> {
  const order = await lockFor(tx, id, 'delivered');
  const at = new Date(deliveredAt ?? Date.now()).toISOString();
  await recordDelivery(tx, order);
  return transition(tx, order, 'delivered', { fields: { delivered_at: at }, at });
}
