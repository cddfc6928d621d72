import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface StackParams {
    Statistics: { period?: string; productId?: string } | undefined;
  }
}

export const statisticsScreens: Screens = {
  Statistics: { path: 'statistics' },
};
