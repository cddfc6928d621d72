import { accounts } from './accounts';
import { common } from './common';
import { featuring } from './featuring';
import { home } from './home';
import { inbox } from './inbox';
import { inventory } from './inventory';
import { media } from './media';
import { notifications } from './notifications';
import { offers } from './offers';
import { orders } from './orders';
import { payments } from './payments';
import { products } from './products';
import { returns } from './returns';
import { settings } from './settings';
import { sheets } from './sheets';
import { statistics } from './statistics';

export const en = {
  common,
  accounts,
  settings,
  home,
  featuring,
  products,
  offers,
  media,
  inventory,
  sheets,
  orders,
  returns,
  payments,
  statistics,
  inbox,
  notifications,
};
