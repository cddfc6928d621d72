import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface StackParams {
    Inventory: { filter?: string } | undefined;
    Movements: { productId: string };
  }
}

export const inventoryScreens: Screens = {
  Inventory: { path: 'inventory' },
  Movements: { path: 'inventory/:productId', under: 'Inventory' },
};
