import { paymentApi, payoutApi } from '@seller-console/domain/payments';
import type { Area } from '../../platform/area';
import { inSnapshot } from '../../platform/database/transaction';
import { sellerById, sellerOwning } from '../../platform/seller-scope';
import { paymentsSummary } from './balance';
import { failPayout, payPayout, schedulePayout } from './payouts';
import { getPayout, listPayoutLines, listPayouts, presentPayout } from './reading';

export const paymentsArea: Area = {
  routes(router, { db, pool }) {
    router.read(paymentApi.summary, ({ seller }) =>
      inSnapshot(pool, (db) => paymentsSummary({ db, seller })),
    );

    router.read(payoutApi.list, (scope, { query }) => listPayouts(scope, query));
    router.read(payoutApi.get, ({ seller }, { params, query }) =>
      inSnapshot(pool, (db) => getPayout({ db, seller }, params.id, query.brief)),
    );
    router.read(payoutApi.lines, (scope, { params, query }) => listPayoutLines(scope, params.id, query));

    router.handle(payoutApi.schedule, async (call) => {
      const seller = await sellerById(db, call.body.sellerId);
      return call.write(async (tx) => presentPayout(tx, await schedulePayout(tx, call.body)), seller);
    });
    router.handle(payoutApi.pay, async (call) => {
      const { id } = call.params;
      const seller = await sellerOwning(db, 'payouts', id, 'payout');
      return call.write(async (tx) => presentPayout(tx, await payPayout(tx, id, call.body.paidAt)), seller);
    });
    router.handle(payoutApi.fail, async (call) => {
      const { id } = call.params;
      const seller = await sellerOwning(db, 'payouts', id, 'payout');
      return call.write(async (tx) => presentPayout(tx, await failPayout(tx, id, call.body.reason)), seller);
    });
  },
};
