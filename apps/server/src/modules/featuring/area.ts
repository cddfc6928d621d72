import type { Area } from '../../platform/area';

export const featuringArea: Area = {
  routes: () => undefined,
};
