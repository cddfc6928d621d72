import type { Area } from '../../platform/area';

export const sheetsArea: Area = {
  routes: () => undefined,
};
