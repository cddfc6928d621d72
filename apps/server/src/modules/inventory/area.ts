import type { Area } from '../../platform/area';

export const inventoryArea: Area = {
  routes: () => undefined,
};
