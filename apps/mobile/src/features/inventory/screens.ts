import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface StackParams {
    Inventory: { filter?: string } | undefined;
    Movements: { productId: string };
  }
}

export const inventoryScreens: Screens = {
  Inventory: { path: 'inventory', load: () => import('./InventoryScreen') },
  Movements: { path: 'inventory/:productId', load: () => import('./MovementsScreen'), under: 'Inventory' },
};
