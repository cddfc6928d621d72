import type { ResponseOf } from '@seller-console/domain';
import { homeApi } from '@seller-console/domain/home';
import { useApi } from './useApi';

type Badge = 'ordersWaiting' | 'returnsWaiting' | 'lowStock' | 'unreadMessages' | 'unreadNotifications';
export type Badges = Partial<Pick<ResponseOf<typeof homeApi.get>, Badge>>;

/** Home's answer carries every count, so the badges cost no request of their own. */
export function useBadges(): Badges {
  return useApi(homeApi.get, {}).data ?? {};
}
