import { refundApi, refundSettingsApi, returnApi, type ReturnRequest } from '@seller-console/domain/returns';
import type { Area } from '../../platform/area';
import { inSnapshot } from '../../platform/database/transaction';
import { sellerOwning, type SellerScope } from '../../platform/seller-scope';
import { auditReturns } from './audit';
import { approveReturn, approveReturns, endReturn, receiveReturn } from './deciding';
import { returnDetail } from './detail';
import { countReturns, listReturns, returnsOfOrder } from './listing';
import { presentRefund, presentReturn } from './presenting';
import { readRefund } from './reading';
import { issueRefund } from './refunding';
import { requestReturn } from './requesting';
import { presentSettings, readSettings, updateSettings } from './settings';
import { refundJobs } from './settling';
import type { ReturnRow } from './tables';

async function record(scope: SellerScope, row: Promise<ReturnRow>): Promise<ReturnRequest> {
  return presentReturn(await row, scope.seller.currency);
}

export const returnsArea: Area = {
  routes(router, { db, pool }) {
    router.read(returnApi.list, (scope, { query }) => listReturns(scope, query));
    router.read(returnApi.counts, countReturns);
    router.read(returnApi.get, ({ seller }, { params }) =>
      inSnapshot(pool, (snapshot) => returnDetail({ db: snapshot, seller }, params.id)),
    );
    router.read(returnApi.ofOrder, (scope, { params, query }) => returnsOfOrder(scope, params.id, query));

    router.write(returnApi.approve, (tx, { params, body }) =>
      record(tx, approveReturn(tx, params.id, body.instructions)),
    );
    router.write(returnApi.approveMany, (tx, { body }) => approveReturns(tx, body.ids, body.instructions));
    router.write(returnApi.end, (tx, { params, body }) => record(tx, endReturn(tx, params.id, body.reason)));
    router.write(returnApi.receive, (tx, { params, body }) => record(tx, receiveReturn(tx, params.id, body)));
    router.handle(returnApi.request, async (call) => {
      const seller = await sellerOwning(db, 'order_lines', call.body.orderLineId, 'order line');
      return call.write((tx) => record(tx, requestReturn(tx, call.body)), seller);
    });

    router.handle(refundApi.create, async (call) =>
      presentRefund(await issueRefund(call), call.scope.seller.currency),
    );
    router.read(refundApi.get, async (scope, { params }) =>
      presentRefund(await readRefund(scope, params.id), scope.seller.currency),
    );

    router.read(refundSettingsApi.get, async (scope) => presentSettings(scope, await readSettings(scope)));
    router.write(refundSettingsApi.update, async (tx, { body }) =>
      presentSettings(tx, await updateSettings(tx, body)),
    );
  },
  jobs: refundJobs,
  audit: auditReturns,
};
