import type { Area } from '../../platform/area';
import { foldSalesJob } from './recording';

export const statisticsArea: Area = {
  routes: () => undefined,
  jobs: [foldSalesJob],
};
