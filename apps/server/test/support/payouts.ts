import type { OrderDetail } from '@seller-console/domain/orders';
import { paymentApi, payoutApi } from '@seller-console/domain/payments';
import { refundApi, type ReturnRequest } from '@seller-console/domain/returns';
import type { Marketplace } from './marketplace';
import { returnFixtures } from './returns';

/** A new seller, with short ways to earn, refund and pay out. */
export async function earningSeller(server: Marketplace, profile?: Parameters<Marketplace['newSeller']>[0]) {
  const seller = await server.newSeller(profile);
  const product = await seller.product({ stock: 1_000_000 });
  const returns = returnFixtures(server);
  const received = new Map<string, Promise<ReturnRequest>>();
  return {
    ...seller,
    /** A delivered order, with no fee unless told otherwise. */
    earn: (subtotal: string, fields?: Parameters<typeof seller.deliveredOrder>[1]) =>
      seller.deliveredOrder([[product, 1, subtotal]], { feeAmount: '0', ...fields }),
    /** Needs a payment service. The first refund on an order has it returned. */
    async refund(order: OrderDetail, amount: string) {
      if (!received.has(order.id)) {
        const request = returns.request(order, { requestedAt: order.deliveredAt! });
        received.set(
          order.id,
          request.then((requested) => returns.receive(seller, requested)),
        );
      }
      const { id: returnId } = await received.get(order.id)!;
      return seller.api(refundApi.create, { body: { returnId, amount } });
    },
    schedule: (scheduledFor = '2027-02-05', orders?: { id: string }[]) =>
      server.marketplace(payoutApi.schedule, {
        body: { sellerId: seller.id, scheduledFor, orderIds: orders?.map((order) => order.id) },
      }),
    pay: ({ id }: { id: string }, paidAt?: string) =>
      server.marketplace(payoutApi.pay, { params: { id }, body: { paidAt } }),
    fail: ({ id }: { id: string }, reason = 'The account is closed.') =>
      server.marketplace(payoutApi.fail, { params: { id }, body: { reason } }),
    payout: ({ id }: { id: string }) => seller.api(payoutApi.get, { params: { id } }),
    payments: () => seller.api(paymentApi.summary, {}),
  };
}
