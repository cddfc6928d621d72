import type { SystemTray } from './types';

/** Where the system shows no notifications, the app's own notices and badges remain. */
export const absentTray: SystemTray = {
  mayAskUnprompted: false,
  permission: () => Promise.resolve('unavailable'),
  askPermission: () => Promise.resolve(),
  show: () => Promise.resolve(),
  onOpen: () => () => undefined,
  clear: () => Promise.resolve(),
};
