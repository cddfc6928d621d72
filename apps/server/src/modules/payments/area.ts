import { paymentApi, payoutApi, statementApi } from '@seller-console/domain/payments';
import type { Area } from '../../platform/area';
import { inSnapshot } from '../../platform/database/transaction';
import { sellerById, sellerOwning } from '../../platform/seller-scope';
import { auditPayments } from './audit';
import { paymentsSummary } from './balance';
import { listOverdueOrders } from './overdue';
import { failPayout, payPayout, schedulePayout } from './payouts';
import { getPayout, listDuePayouts, listPayoutLines, listPayouts, presentPayout } from './reading';
import { statementLines, statementSummary } from './statement';
import { statementFile } from './statement-file';

export const paymentsArea: Area = {
  routes(router, { db, pool }) {
    router.read(paymentApi.summary, ({ seller }) =>
      inSnapshot(pool, (db) => paymentsSummary({ db, seller })),
    );
    router.read(paymentApi.overdue, (scope, { query }) => listOverdueOrders(scope, query));

    router.read(statementApi.summary, ({ seller }, { query }) =>
      inSnapshot(pool, (db) => statementSummary({ db, seller }, query)),
    );
    router.read(statementApi.lines, ({ seller }, { query }) =>
      inSnapshot(pool, (db) => statementLines({ db, seller }, query)),
    );
    router.read(statementApi.export, (scope, { query, reply }) => statementFile(pool, scope, query, reply));

    router.read(payoutApi.list, (scope, { query }) => listPayouts(scope, query));
    router.read(payoutApi.get, ({ seller }, { params, query }) =>
      inSnapshot(pool, (db) => getPayout({ db, seller }, params.id, query)),
    );
    router.read(payoutApi.lines, (scope, { params, query }) => listPayoutLines(scope, params.id, query));

    router.handle(payoutApi.due, ({ query }) => listDuePayouts(db, query));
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
  audit: auditPayments,
};
