import { featuringScreens } from '@/features/featuring/screens';
import { homeScreens } from '@/features/home/screens';
import { inboxScreens } from '@/features/inbox/screens';
import { inventoryScreens } from '@/features/inventory/screens';
import { notificationsScreens } from '@/features/notifications/screens';
import { offersScreens } from '@/features/offers/screens';
import { ordersScreens } from '@/features/orders/screens';
import { paymentsScreens } from '@/features/payments/screens';
import { productsScreens } from '@/features/products/screens';
import { returnsScreens } from '@/features/returns/screens';
import { settingsScreens } from '@/features/settings/screens';
import { sheetsScreens } from '@/features/sheets/screens';
import { statisticsScreens } from '@/features/statistics/screens';
import type { Screens } from '@/lib/routes';

export const SCREENS: Screens = {
  ...homeScreens,
  ...productsScreens,
  ...offersScreens,
  ...featuringScreens,
  ...inventoryScreens,
  ...sheetsScreens,
  ...ordersScreens,
  ...returnsScreens,
  ...paymentsScreens,
  ...statisticsScreens,
  ...inboxScreens,
  ...notificationsScreens,
  ...settingsScreens,
};
