import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface StackParams {
    Offers: { productId: string };
  }
}

export const offersScreens: Screens = {
  Offers: { path: 'products/:productId/offers', under: 'Products' },
};
