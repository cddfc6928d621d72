import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface TabParams {
    Orders: { status?: string; id?: string } | undefined;
  }
  interface StackParams {
    Order: { id: string };
  }
}

export const ordersScreens: Screens = {
  Orders: { path: 'orders', load: () => import('./OrdersScreen') },
  Order: { path: 'orders/:id', load: () => import('./OrderScreen'), under: 'Orders' },
};
