import { conflict } from '@seller-console/domain';
import {
  ORDER_TRANSITIONS,
  orderCanBe,
  type OrderStatus,
  type OrderTransition,
  type Shipment,
} from '@seller-console/domain/orders';
import { sql } from 'kysely';
import { pinSeller, type SellerTransaction } from '../../platform/seller-transaction';
import { moveStock, type StockChange } from '../inventory';
import { recordDelivery } from '../payments';
import { recordSales } from '../statistics';
import { searchKeyOf } from './derived';
import { readLockedOrder } from './reading';
import { saveOrder } from './saving';
import type { OrderRow, OrderWithLines } from './tables';

// Accepting and shipping take an order that is already locked, and refuse before they write anything.
// That is what lets one order of a batch fail alone.

function statusAfter(order: OrderRow, event: OrderTransition): OrderStatus {
  if (orderCanBe(event, order.status)) return ORDER_TRANSITIONS[event].to;
  throw conflict('invalid_status', `Order #${order.number} is ${order.status}, so it cannot be ${event}.`);
}

function goodsOf(order: OrderWithLines, direction: 1 | -1): StockChange[] {
  return order.lines.map((line) => ({ productId: line.product_id, delta: direction * line.qty }));
}

export async function acceptOrder(
  tx: SellerTransaction,
  order: OrderWithLines,
  revision?: number,
): Promise<OrderWithLines> {
  const status = statusAfter(order, 'accepted');
  if (revision !== undefined && revision !== order.revision) {
    throw conflict('order_changed', `The buyer changed order #${order.number}. Check it before accepting.`);
  }
  await moveStock(tx, goodsOf(order, -1), { reason: 'order', orderId: order.id });
  tx.announce('order.accepted', { orderId: order.id, ref: order.ref });
  return saveOrder(tx, order, { status }, { event: 'accepted' });
}

function track(
  tx: SellerTransaction,
  order: OrderWithLines,
  shipment: Shipment,
  event: 'shipped' | 'tracking_corrected',
): OrderWithLines {
  const { trackingNo } = shipment;
  const carrier = shipment.carrier || null;
  const at = new Date().toISOString();
  const departure = event === 'shipped' ? { status: statusAfter(order, event), shipped_at: at } : {};
  const search_key = searchKeyOf({ ...order, tracking_no: trackingNo });
  const note = carrier ? `${carrier} ${trackingNo}` : trackingNo;
  tx.announce(`order.${event}`, { orderId: order.id, ref: order.ref, trackingNo, carrier });
  return saveOrder(
    tx,
    order,
    { ...departure, tracking_no: trackingNo, carrier, search_key },
    { event, note, at },
  );
}

export function shipOrder(tx: SellerTransaction, order: OrderWithLines, shipment: Shipment): OrderWithLines {
  return track(tx, order, shipment, 'shipped');
}

/** A carrier that is left out stays as it is; null or "" removes it. */
export async function correctTracking(
  tx: SellerTransaction,
  id: string,
  shipment: Shipment,
): Promise<OrderWithLines> {
  const order = await readLockedOrder(tx, id);
  if (order.tracking_no === null) {
    throw conflict(
      'invalid_status',
      `Order #${order.number} has not shipped, so it has no tracking to correct.`,
    );
  }
  const carrier = shipment.carrier === undefined ? order.carrier : shipment.carrier || null;
  if (shipment.trackingNo === order.tracking_no && carrier === order.carrier) return order;
  return track(tx, order, { ...shipment, carrier }, 'tracking_corrected');
}

export async function cancelOrder(
  tx: SellerTransaction,
  id: string,
  reason: string,
): Promise<OrderWithLines> {
  await pinSeller(tx);
  const order = await readLockedOrder(tx, id);
  const status = statusAfter(order, 'cancelled');
  if (order.status === 'processing') {
    await moveStock(tx, goodsOf(order, 1), { reason: 'order', orderId: id, note: 'Order cancelled' });
  }
  await sql`update order_lines set cancelled = true where seller_id = ${tx.seller.id} and order_id = ${id}`.execute(
    tx.db,
  );
  recordSales(tx, order, -1);
  tx.count('sales', -order.subtotal);
  tx.announce('order.cancelled', { orderId: id, ref: order.ref, reason });
  return saveOrder(tx, order, { status, cancel_reason: reason }, { event: 'cancelled', note: reason });
}

export async function deliverOrder(
  tx: SellerTransaction,
  id: string,
  deliveredAt?: string,
): Promise<OrderWithLines> {
  const order = await readLockedOrder(tx, id);
  const status = statusAfter(order, 'delivered');
  const at = new Date(deliveredAt ?? Date.now()).toISOString();
  recordDelivery(tx, order, at);
  return saveOrder(tx, order, { status, delivered_at: at }, { event: 'delivered', at });
}
