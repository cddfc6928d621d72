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
  Products: { path: 'products', load: () => import('./ProductsScreen') },
  ProductEditor: { path: 'products/:id', load: () => import('./ProductEditorScreen'), under: 'Products' },
};
