import type { Area } from '../../platform/area';

export const statisticsArea: Area = {
  routes: () => undefined,
};
