import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface StackParams {
    ImportSheet: undefined;
  }
}

export const sheetsScreens: Screens = {
  ImportSheet: { path: 'import', under: 'Inventory' },
};
