import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface TabParams {
    Home: undefined;
  }
}

export const homeScreens: Screens = {
  Home: { path: '' },
};
