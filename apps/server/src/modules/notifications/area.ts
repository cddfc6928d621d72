import type { Area } from '../../platform/area';

export const notificationsArea: Area = {
  routes: () => undefined,
};
