import { today } from '@seller-console/domain';
import { orderApi, orderBatchApi, type OrderDetail } from '@seller-console/domain/orders';
import type { Area } from '../../platform/area';
import { csvFile } from '../../platform/http/csv';
import { sellerById, sellerOwning, type SellerScope } from '../../platform/seller-scope';
import { amendOrder } from './amending';
import { auditOrders } from './audit';
import { acceptMany, ordersInStock, pickListOf, shipMany } from './batches';
import { EXPORT_HEADINGS, exportRows } from './exporting';
import { countOrders, listOrders, orderBatches } from './listing';
import { placeOrder } from './placing';
import { presentOrderDetail } from './presenting';
import { readLockedOrder, readOrderStanding } from './reading';
import { plannedFor } from './selecting';
import type { OrderWithLines } from './tables';
import { acceptOrder, cancelOrder, correctTracking, deliverOrder, shipOrder } from './transitions';

async function detail(
  scope: SellerScope,
  order: OrderWithLines | Promise<OrderWithLines>,
): Promise<OrderDetail> {
  return presentOrderDetail(await order, scope.seller);
}

export const ordersArea: Area = {
  routes(router, { db, pool }) {
    router.read(orderApi.list, (scope, { query }) =>
      plannedFor(pool, scope, query, (planned) => listOrders(planned, query)),
    );
    router.read(orderApi.counts, countOrders);
    router.read(orderApi.get, (scope, { params }) => readOrderStanding(scope, params.id));
    router.read(orderApi.export, (scope, { query, reply }) => {
      const name = `orders-${query.status ?? 'all'}-${today(scope.seller.timeZone)}.csv`;
      const batches = exportRows(orderBatches(pool, scope, query), scope.seller);
      return Promise.resolve(csvFile(reply, { name, headings: EXPORT_HEADINGS, batches }));
    });

    router.write(orderApi.accept, async (tx, { params, body }) =>
      detail(tx, acceptOrder(tx, await readLockedOrder(tx, params.id), body.revision)),
    );
    router.write(orderApi.ship, async (tx, { params, body }) =>
      detail(tx, shipOrder(tx, await readLockedOrder(tx, params.id), body)),
    );
    router.write(orderApi.correctTracking, (tx, { params, body }) =>
      detail(tx, correctTracking(tx, params.id, body)),
    );
    router.write(orderApi.cancel, (tx, { params, body }) =>
      detail(tx, cancelOrder(tx, params.id, body.reason)),
    );

    router.read(orderBatchApi.inStock, async (scope, { query }) => ({
      orders: await ordersInStock(scope, orderBatches(pool, scope, { ...query, status: 'placed' })),
    }));
    router.read(orderBatchApi.pickList, (scope, { body }) => pickListOf(scope, body.orderIds));
    router.write(orderBatchApi.accept, (tx, { body }) => acceptMany(tx, body.orders));
    router.write(orderBatchApi.ship, (tx, { body }) => shipMany(tx, body.shipments));

    router.handle(orderApi.place, async (call) =>
      call.write((tx) => detail(tx, placeOrder(tx, call.body)), await sellerById(db, call.body.sellerId)),
    );
    const sellerOf = (id: string) => sellerOwning(db, 'orders', id, 'order');
    router.handle(orderApi.amend, async (call) =>
      call.write(
        (tx) => detail(tx, amendOrder(tx, call.params.id, call.body)),
        await sellerOf(call.params.id),
      ),
    );
    router.handle(orderApi.deliver, async (call) =>
      call.write(
        (tx) => detail(tx, deliverOrder(tx, call.params.id, call.body.deliveredAt)),
        await sellerOf(call.params.id),
      ),
    );
  },
  audit: auditOrders,
};
