import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface StackParams {
    Featured: undefined;
  }
}

export const featuringScreens: Screens = {
  Featured: { path: 'featured', load: () => import('./FeaturedScreen') },
};
