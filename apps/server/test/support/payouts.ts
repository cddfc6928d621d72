import { parseAmount } from '@seller-console/domain';
import { paymentApi, payoutApi } from '@seller-console/domain/payments';
import { lockOrder } from '../../src/modules/orders';
import { recordRefund } from '../../src/modules/payments';
import { newId } from '../../src/platform/ids';
import { sellerById } from '../../src/platform/seller-scope';
import { SYSTEM_ACTOR, transactForSeller } from '../../src/platform/seller-transaction';
import type { TestServer } from './test-server';

/** A new seller, with short ways to earn, refund and pay out. */
export async function earningSeller(server: TestServer, profile?: Parameters<TestServer['newSeller']>[0]) {
  const seller = await server.newSeller(profile);
  const product = await seller.product({ stock: 1_000_000 });
  const context = await sellerById(server.services.db, seller.id);
  return {
    ...seller,
    /** A delivered order, with no fee unless told otherwise. */
    earn: (subtotal: string, fields?: Parameters<typeof seller.deliveredOrder>[1]) =>
      seller.deliveredOrder([[product, 1, subtotal]], { feeAmount: '0', ...fields }),
    /** The ledger's side of a refund that the payment service has paid. */
    refund: (order: { id: string }, amount: string) =>
      transactForSeller(server.services, { seller: context, actor: SYSTEM_ACTOR }, async (tx) => {
        await lockOrder(tx, order.id);
        await recordRefund(tx, {
          id: newId(),
          orderId: order.id,
          amount: parseAmount(amount, context.currency),
        });
      }),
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
