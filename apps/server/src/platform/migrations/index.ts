import { accounts } from './format-1/accounts';
import { featuring } from './format-1/featuring';
import { inbox } from './format-1/inbox';
import { inventory } from './format-1/inventory';
import { media } from './format-1/media';
import { notifications } from './format-1/notifications';
import { offers } from './format-1/offers';
import { orders } from './format-1/orders';
import { payments } from './format-1/payments';
import { platform } from './format-1/platform';
import { products } from './format-1/products';
import { returns } from './format-1/returns';
import { sheets } from './format-1/sheets';
import { statistics } from './format-1/statistics';
import { format2 } from './format-2';

/** Run in the order of their names. A released entry never changes: a new format is a new entry. */
export const MIGRATIONS: Record<string, string> = {
  '0001': [
    platform,
    accounts,
    media,
    products,
    offers,
    featuring,
    orders,
    inventory,
    sheets,
    returns,
    payments,
    statistics,
    inbox,
    notifications,
  ].join('\n'),
  '0002': format2,
};
