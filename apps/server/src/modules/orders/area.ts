import { orderApi, type OrderDetail } from '@seller-console/domain/orders';
import type { Area } from '../../platform/area';
import { sellerById, sellerOwning, type SellerScope } from '../../platform/seller-scope';
import { placeOrder } from './placing';
import { presentOrderDetail } from './presenting';
import { readOrder } from './reading';
import type { OrderWithLines } from './tables';
import { acceptOrder, cancelOrder, deliverOrder, shipOrder } from './transitions';

async function detail(scope: SellerScope, order: Promise<OrderWithLines>): Promise<OrderDetail> {
  return presentOrderDetail(await order, scope.seller.currency);
}

export const ordersArea: Area = {
  routes(router, { db }) {
    router.read(orderApi.get, (scope, { params }) => detail(scope, readOrder(scope, params.id)));
    router.write(orderApi.accept, (tx, { params, body }) =>
      detail(tx, acceptOrder(tx, params.id, body.revision)),
    );
    router.write(orderApi.ship, (tx, { params, body }) => detail(tx, shipOrder(tx, params.id, body)));
    router.write(orderApi.cancel, (tx, { params, body }) =>
      detail(tx, cancelOrder(tx, params.id, body.reason)),
    );

    router.handle(orderApi.place, async (call) =>
      call.write((tx) => detail(tx, placeOrder(tx, call.body)), await sellerById(db, call.body.sellerId)),
    );
    router.handle(orderApi.deliver, async (call) => {
      const { id } = call.params;
      const seller = await sellerOwning(db, 'orders', id, 'order');
      return call.write((tx) => detail(tx, deliverOrder(tx, id, call.body.deliveredAt)), seller);
    });
  },
};
