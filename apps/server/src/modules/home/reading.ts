import { addDays, formatAmount, today } from '@seller-console/domain';
import type { Home, HomeProduct } from '@seller-console/domain/home';
import type { SellerScope } from '../../platform/seller-scope';
import { readTotals } from '../../platform/totals';
import { shelfRows } from '../featuring';
import { countUnread } from '../inbox';
import { countLowStock } from '../inventory';
import { countUnreadNotifications } from '../notifications';
import { listOrders } from '../orders';
import { nextPayout } from '../payments';
import { hasProducts, presentProduct } from '../products';
import { salesOnDates } from '../statistics';

const RECENT_DAYS = 14;
const OLDEST_ORDERS = 5;

async function recentSales(
  scope: SellerScope,
): Promise<Pick<Home, 'date' | 'todaySales' | 'lastWeekSales' | 'recentSales'>> {
  const date = today(scope.seller.timeZone);
  const dates = Array.from({ length: RECENT_DAYS }, (_, index) => addDays(date, index + 1 - RECENT_DAYS));
  const sales = await salesOnDates(scope, dates);
  const salesAt = (index: number): string => formatAmount(sales.at(index) ?? 0, scope.seller.currency);
  return {
    date,
    todaySales: salesAt(-1),
    lastWeekSales: salesAt(-8),
    recentSales: dates.map((day, index) => ({ date: day, sales: salesAt(index) })),
  };
}

async function featuredProducts(scope: SellerScope): Promise<HomeProduct[]> {
  return (await shelfRows(scope)).map((row) => {
    const { id, name, imageIds, unitPrice, stock, lowStock } = presentProduct(row, scope.seller.currency);
    return { id, name, imageIds: imageIds.slice(0, 1), unitPrice, stock, lowStock };
  });
}

export async function readHome(scope: SellerScope): Promise<Home> {
  const [sales, total, lowStock, unreadMessages, unreadNotifications, anyProducts, featured, payout, orders] =
    await Promise.all([
      recentSales(scope),
      readTotals(scope),
      countLowStock(scope),
      countUnread(scope),
      countUnreadNotifications(scope),
      hasProducts(scope),
      featuredProducts(scope),
      nextPayout(scope),
      listOrders(scope, { status: 'placed', limit: OLDEST_ORDERS }),
    ]);
  return {
    ...sales,
    ordersWaiting: total('orders.placed'),
    ordersToShip: total('orders.processing'),
    returnsWaiting: total('returns.requested'),
    lowStock,
    unreadMessages,
    unreadNotifications,
    hasProducts: anyProducts,
    featured,
    nextPayout: payout,
    oldestOrders: orders.items,
  };
}
