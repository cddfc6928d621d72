import type { Area } from '../../platform/area';

export const offersArea: Area = {
  routes: () => undefined,
};
