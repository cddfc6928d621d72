import { accountsArea } from './modules/accounts/area';
import { mediaArea } from './modules/media/area';
import { productsArea } from './modules/products/area';
import { offersArea } from './modules/offers/area';
import { featuringArea } from './modules/featuring/area';
import { inventoryArea } from './modules/inventory/area';
import { sheetsArea } from './modules/sheets/area';
import { ordersArea } from './modules/orders/area';
import { returnsArea } from './modules/returns/area';
import { paymentsArea } from './modules/payments/area';
import { statisticsArea } from './modules/statistics/area';
import { homeArea } from './modules/home/area';
import { inboxArea } from './modules/inbox/area';
import { notificationsArea } from './modules/notifications/area';
import { eventsArea } from './modules/events/area';
import type { Area } from './platform/area';

export const AREAS: readonly Area[] = [
  accountsArea,
  mediaArea,
  productsArea,
  offersArea,
  featuringArea,
  inventoryArea,
  sheetsArea,
  ordersArea,
  returnsArea,
  paymentsArea,
  statisticsArea,
  homeArea,
  inboxArea,
  notificationsArea,
  eventsArea,
];
