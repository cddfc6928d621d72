import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface TabParams {
    /** `id` is the order that stands beside the list on a desktop. */
    Orders: { status?: string; id?: string; from?: string; to?: string; country?: string } | undefined;
  }
  interface StackParams {
    Order: { id: string };
    OrderLines: { id: string };
  }
}

export const ordersScreens: Screens = {
  Orders: { path: 'orders' },
  Order: { path: 'orders/:id', under: 'Orders' },
  OrderLines: { path: 'orders/:id/lines', under: 'Orders' },
};
