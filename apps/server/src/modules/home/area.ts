import { homeApi } from '@seller-console/domain/home';
import type { Area } from '../../platform/area';
import { inSnapshot } from '../../platform/database/transaction';
import { readHome } from './reading';

export const homeArea: Area = {
  routes(router, services) {
    router.read(homeApi.get, ({ seller }) => inSnapshot(services.pool, (db) => readHome({ db, seller })));
  },
};
