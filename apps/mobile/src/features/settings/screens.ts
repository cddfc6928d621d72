import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface StackParams {
    Settings: undefined;
    BusinessProfile: undefined;
    Team: undefined;
  }
}

export const settingsScreens: Screens = {
  Settings: { path: 'settings' },
  BusinessProfile: { path: 'settings/profile', under: 'Settings' },
  Team: { path: 'settings/team', under: 'Settings' },
};
