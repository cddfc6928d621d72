import { statisticsApi } from '@seller-console/domain/statistics';
import type { Area } from '../../platform/area';
import { inSnapshot } from '../../platform/database/transaction';
import { auditSales } from './audit';
import { foldSalesJob } from './recording';
import { salesReport } from './report';

export const statisticsArea: Area = {
  routes(router, { pool }) {
    router.read(statisticsApi.get, ({ seller }, { query }) =>
      inSnapshot(pool, (db) => salesReport({ db, seller }, query)),
    );
  },
  jobs: [foldSalesJob],
  audit: auditSales,
};
