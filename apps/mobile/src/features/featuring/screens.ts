import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface StackParams {
    /** `add` is a product that found the shelf full, and asks for a swap. */
    Featured: { add?: string } | undefined;
  }
}

export const featuringScreens: Screens = {
  Featured: { path: 'featured' },
};
