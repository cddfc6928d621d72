import type { OrderDetail } from '@seller-console/domain/orders';
import { returnApi, type NewReturn, type ReturnRequest } from '@seller-console/domain/returns';
import type { Marketplace, TestSeller } from './marketplace';

export interface ReturnFixtures {
  /** A request to return the order's first line. */
  request(order: OrderDetail, fields?: Partial<NewReturn>): Promise<ReturnRequest>;
  /** A request to return one delivered unit of a new product. */
  requested(seller: TestSeller, unitPrice?: string): Promise<ReturnRequest>;
  /** Approves and receives it. */
  receive(seller: TestSeller, request: ReturnRequest): Promise<ReturnRequest>;
  received(seller: TestSeller, unitPrice?: string): Promise<ReturnRequest>;
}

export function returnFixtures({ marketplace }: Marketplace): ReturnFixtures {
  const fixtures: ReturnFixtures = {
    request: (order, fields) =>
      marketplace(returnApi.request, {
        body: { orderLineId: order.lines[0]!.id, reason: 'Arrived cracked', ...fields },
      }),
    requested: async (seller, unitPrice = '100') =>
      fixtures.request(await seller.deliveredOrder([[await seller.product({ unitPrice }), 1]])),
    async receive(seller, { id }) {
      await seller.api(returnApi.approve, { params: { id } });
      return seller.api(returnApi.receive, { params: { id }, body: { restock: false } });
    },
    received: async (seller, unitPrice) =>
      fixtures.receive(seller, await fixtures.requested(seller, unitPrice)),
  };
  return fixtures;
}
