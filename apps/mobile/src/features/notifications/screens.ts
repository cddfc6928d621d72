import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface StackParams {
    Notifications: undefined;
  }
}

export const notificationsScreens: Screens = {
  Notifications: { path: 'notifications' },
};
