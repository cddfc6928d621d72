import type { Area } from '../../platform/area';

export const paymentsArea: Area = {
  routes: () => undefined,
};
