import type { Area } from '../../platform/area';

export const homeArea: Area = {
  routes: () => undefined,
};
