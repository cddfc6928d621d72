import { randomBytes } from 'node:crypto';
import { Refusal, today } from '@seller-console/domain';
import { authApi, sellerApi } from '@seller-console/domain/accounts';
import { orderApi } from '@seller-console/domain/orders';
import { paymentApi, payoutApi } from '@seller-console/domain/payments';
import { categoryApi, productApi } from '@seller-console/domain/products';
import { refundApi, returnApi } from '@seller-console/domain/returns';
import pLimit from 'p-limit';
import type { Progress } from '../cli/progress';
import { apiClient } from '../client/api-client';
import { OperatorError } from '../platform/operator-error';
import { compare, readFigures, type Check } from './figures';
import type { History } from './history';

const CLIENTS = 8;
const BUSINESS = {
  businessName: 'Replayed Wholesale',
  country: 'GB',
  currency: 'GBP',
  timeZone: 'Europe/London',
  contactName: 'Sales desk',
  phone: '+44 20 7946 0000',
};

export interface ReplayTarget {
  url: string;
  marketplaceKey: string;
  progressBar(label: string): Progress;
}

async function playEach<Item>(
  progress: Progress,
  items: Item[],
  nameOf: (item: Item) => string,
  play: (item: Item) => Promise<void>,
): Promise<void> {
  const limit = pLimit(CLIENTS);
  let done = 0;
  const playOne = async (item: Item): Promise<void> => {
    await play(item).catch((error: unknown) => {
      limit.clearQueue();
      throw error instanceof Refusal
        ? new OperatorError(`${nameOf(item)} was refused: ${error.message}`)
        : error;
    });
    progress.update(++done, items.length);
  };
  await Promise.all(items.map((item) => limit(playOne, item))).finally(progress.stop);
}

export async function playHistory(
  history: History,
  { url, marketplaceKey, progressBar }: ReplayTarget,
): Promise<{ checks: Check[]; signIn: { email: string; password: string } }> {
  const marketplace = apiClient(url, marketplaceKey);
  const signIn = {
    email: `replay-${randomBytes(3).toString('hex')}@example.test`,
    password: randomBytes(9).toString('hex'),
  };
  const seller = apiClient(url, (await apiClient(url)(authApi.register, { body: signIn })).accessToken);
  const { id: sellerId } = await seller(sellerApi.create, { body: BUSINESS });
  await marketplace(sellerApi.setStatus, { params: { id: sellerId }, body: { status: 'active' } });

  const categoryIds = new Map<string, string>();
  for (const name of new Set(history.products.map((product) => product.category))) {
    categoryIds.set(name, (await marketplace(categoryApi.create, { body: { name } })).id);
  }

  const productIds = new Map<string, string>();
  await playEach(
    progressBar('Products'),
    history.products,
    ({ sku }) => `Product ${sku}`,
    async ({ category, ...product }) => {
      const body = { ...product, moq: 1, categoryId: categoryIds.get(category) as string };
      const { id } = await seller(productApi.create, { body });
      await seller(productApi.publish, { params: { id } });
      productIds.set(product.sku, id);
    },
  );

  const lineIds = new Map<string, string[]>();
  await playEach(
    progressBar('Orders'),
    history.orders,
    ({ ref }) => `Order ${ref}`,
    async (order) => {
      const lines = order.lines.map(({ sku, qty, unitPrice }) => ({
        productId: productIds.get(sku) as string,
        qty,
        unitPrice,
      }));
      const placed = await marketplace(orderApi.place, {
        body: { ...order, sellerId, lines, paymentRef: `replay-${order.ref}` },
      });
      const params = { id: placed.id };
      await seller(orderApi.accept, { params });
      await seller(orderApi.ship, { params, body: { trackingNo: `TR${order.ref}` } });
      await marketplace(orderApi.deliver, { params });
      lineIds.set(
        order.ref,
        placed.lines.map((line) => line.id),
      );
    },
  );

  const { earnings: earningsBeforeReturns } = await seller(paymentApi.summary, {});
  let refunded = 0;
  await playEach(
    progressBar('Returns'),
    history.returns,
    ({ ref }) => `A return on order ${ref}`,
    async ({ ref, lineNo, qty, refund }) => {
      const orderLineId = lineIds.get(ref)?.[lineNo - 1] as string;
      const { id } = await marketplace(returnApi.request, {
        body: { orderLineId, qty, reason: 'Sent back by the buyer' },
      });
      await seller(returnApi.approve, { params: { id } });
      await seller(returnApi.receive, { params: { id }, body: { restock: true } });
      const { status } = await seller(refundApi.create, { body: { returnId: id, amount: refund } });
      if (status === 'succeeded') refunded += 1;
    },
  );

  if ((await seller(paymentApi.summary, {})).nextPayout) {
    const payout = await marketplace(payoutApi.schedule, {
      body: { sellerId, scheduledFor: today(BUSINESS.timeZone) },
    });
    await marketplace(payoutApi.pay, { params: { id: payout.id } });
  }

  const lines = [...lineIds.values()].flat().length;
  const figures = {
    ...(await readFigures(seller, history)),
    earningsBeforeReturns,
    lines,
    returns: refunded,
  };
  return { checks: compare(history.expected, figures), signIn };
}
