import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface StackParams {
    Settings: undefined;
    BusinessProfile: undefined;
    Team: undefined;
  }
}

export const settingsScreens: Screens = {
  Settings: { path: 'settings', load: () => import('./SettingsScreen') },
  BusinessProfile: { path: 'settings/profile', load: () => import('./BusinessProfileScreen') },
  Team: { path: 'settings/team', load: () => import('./TeamScreen') },
};
