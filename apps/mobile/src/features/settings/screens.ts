import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface StackParams {
    Settings: undefined;
  }
}

export const settingsScreens: Screens = {
  Settings: { path: 'settings', load: () => import('./SettingsScreen') },
};
