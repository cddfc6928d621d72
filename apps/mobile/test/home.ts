import type { Home } from '@seller-console/domain/home';

export const testHome = (fields: Partial<Home> = {}): Home => ({
  date: new Date().toISOString().slice(0, 10),
  todaySales: '0.00',
  lastWeekSales: '0.00',
  recentSales: [],
  ordersWaiting: 0,
  ordersToShip: 0,
  returnsWaiting: 0,
  lowStock: 0,
  unreadMessages: 0,
  unreadNotifications: 0,
  hasProducts: true,
  featured: [],
  nextPayout: null,
  oldestOrders: [],
  ...fields,
});
