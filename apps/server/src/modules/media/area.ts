import type { Area } from '../../platform/area';

export const mediaArea: Area = {
  routes: () => undefined,
};
