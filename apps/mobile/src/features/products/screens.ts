import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface TabParams {
    Products: { filter?: string } | undefined;
  }
  interface StackParams {
    ProductEditor: { id: string };
  }
}

export const productsScreens: Screens = {
  Products: { path: 'products' },
  ProductEditor: { path: 'products/:id', under: 'Products' },
};
