import type { Area } from '../../platform/area';

export const returnsArea: Area = {
  routes: () => undefined,
};
