import type { IconName } from '@/components';
import type { ToneName } from '@/constants/theme';
import type { Badges } from '@/hooks/useBadges';

interface Destination {
  /** The filled icon; its outline shows while the destination is not the current one. */
  icon: IconName;
  tone: ToneName;
  badge?: keyof Badges;
}

const destinations = {
  Home: { icon: 'home', tone: 'blue' },
  Orders: { icon: 'receipt', tone: 'orange', badge: 'ordersWaiting' },
  Returns: { icon: 'arrow-undo', tone: 'red', badge: 'returnsWaiting' },
  Inbox: { icon: 'chatbubbles', tone: 'green', badge: 'unreadMessages' },
  Products: { icon: 'bag-handle', tone: 'purple' },
  Inventory: { icon: 'layers', tone: 'blue', badge: 'lowStock' },
  Featured: { icon: 'star', tone: 'amber' },
  Payments: { icon: 'wallet', tone: 'green' },
  Statistics: { icon: 'stats-chart', tone: 'purple' },
  Notifications: { icon: 'notifications', tone: 'orange', badge: 'unreadNotifications' },
  Settings: { icon: 'settings', tone: 'grey' },
} satisfies Record<string, Destination>;

export type DestinationName = keyof typeof destinations;
export const DESTINATIONS: Record<DestinationName, Destination> = destinations;

export const SIDEBAR_GROUPS = [
  { heading: 'selling', names: ['Home', 'Orders', 'Returns', 'Inbox'] },
  { heading: 'catalogue', names: ['Products', 'Inventory', 'Featured'] },
  { heading: 'money', names: ['Payments', 'Statistics'] },
  { heading: 'account', names: ['Notifications', 'Settings'] },
] as const;
