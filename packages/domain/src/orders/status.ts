import * as z from 'zod';
import type { Minor } from '../money';

export const orderStatus = z.enum(['placed', 'processing', 'shipped', 'delivered', 'cancelled']);
export type OrderStatus = z.infer<typeof orderStatus>;

/** Every way in which an order's status can change, named as the timeline names it. */
export const ORDER_TRANSITIONS = {
  accepted: { from: ['placed'], to: 'processing' },
  shipped: { from: ['processing'], to: 'shipped' },
  delivered: { from: ['shipped'], to: 'delivered' },
  cancelled: { from: ['placed', 'processing'], to: 'cancelled' },
} as const satisfies Record<string, { from: readonly OrderStatus[]; to: OrderStatus }>;
export type OrderTransition = keyof typeof ORDER_TRANSITIONS;

export function orderCanBe(transition: OrderTransition, status: OrderStatus): boolean {
  return (ORDER_TRANSITIONS[transition].from as readonly OrderStatus[]).includes(status);
}

/** A refund does not give the fee back, so a fully refunded order comes out negative. */
export function amountDue(order: {
  status: OrderStatus;
  subtotal: Minor;
  fee: Minor;
  refunded: Minor;
}): Minor {
  return order.status === 'cancelled' ? 0 : order.subtotal - order.fee - order.refunded;
}
