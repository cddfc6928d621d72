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
  BusinessProfile: { path: 'settings/profile' },
  Team: { path: 'settings/team' },
};
