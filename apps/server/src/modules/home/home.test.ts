import { addDays, startOfDate, today } from '@seller-console/domain';
import { homeApi } from '@seller-console/domain/home';
import { buyerThreadApi } from '@seller-console/domain/inbox';
import { orderApi } from '@seller-console/domain/orders';
import { productApi } from '@seller-console/domain/products';
import { returnApi } from '@seller-console/domain/returns';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/support/test-server';

const { newSeller, marketplace } = await testServer();

test("Home sets today against the same weekday last week, on the seller's calendar", async () => {
  const timeZone = 'Asia/Tokyo';
  const seller = await newSeller({ timeZone });
  const product = await seller.product();
  const date = today(timeZone);
  const sell = (qty: number, daysAgo: number, offsetMs = 0) => {
    const placedAt = new Date(Date.parse(startOfDate(addDays(date, -daysAgo), timeZone)) + offsetMs);
    return seller.order([[product, qty]], { placedAt: placedAt.toISOString() });
  };
  await Promise.all([sell(1, 0), sell(2, 0, -1), sell(4, 7), sell(8, 7, -1)]);
  await seller.api(orderApi.cancel, { params: await sell(16, 0), body: { reason: 'Ordered twice' } });

  const home = await seller.api(homeApi.get, {});
  expect(home).toMatchObject({ date, todaySales: '10.00', lastWeekSales: '40.00', ordersWaiting: 4 });
  expect(home.recentSales.at(-2)).toEqual({ date: addDays(date, -1), sales: '20.00' });
  expect(home.oldestOrders.map((order) => order.subtotal)).toEqual(['80.00', '40.00', '20.00', '10.00']);
});

test("Home counts what is waiting, and shows a new seller nothing of another's", async () => {
  const seller = await newSeller();
  const product = await seller.product({ name: 'Camp mug', stock: 10 });
  await seller.api(productApi.update, { params: product, body: { featured: true } });
  const { lines } = await seller.deliveredOrder([[product, 5]]);
  await seller.api(orderApi.accept, { params: await seller.order([[product, 1]]) });
  await marketplace(returnApi.request, { body: { orderLineId: lines[0]!.id, reason: 'Chipped' } });
  await marketplace(buyerThreadApi.start, {
    body: { sellerId: seller.id, buyerCompany: 'Harbour Stores', kind: 'message', body: 'Any in blue?' },
  });

  const counts = { ordersToShip: 1, returnsWaiting: 1, lowStock: 1, unreadMessages: 1 };
  expect(await seller.api(homeApi.get, {})).toMatchObject({
    ...counts,
    hasProducts: true,
    featured: [{ name: 'Camp mug', stock: 4, lowStock: true }],
    nextPayout: { amount: '45.00', estimated: true },
  });
  const newcomer = await newSeller({ approved: false });
  expect(await newcomer.api(homeApi.get, {})).toMatchObject({
    ...Object.fromEntries(Object.keys(counts).map((name) => [name, 0])),
    todaySales: '0.00',
    hasProducts: false,
    featured: [],
    nextPayout: null,
    oldestOrders: [],
  });
});
