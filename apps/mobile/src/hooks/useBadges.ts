import type { ResponseOf } from '@seller-console/domain';
import { firstApi } from '@/services/first-api';
import { useApi } from './useApi';

type Badge = 'ordersWaiting' | 'returnsWaiting' | 'lowStock' | 'unreadMessages' | 'unreadNotifications';
export type Badges = Partial<Pick<ResponseOf<typeof firstApi.home>, Badge>>;

/** Home's answer carries every count, so the badges cost no request of their own. */
export function useBadges(): Badges {
  return useApi(firstApi.home, {}).data ?? {};
}
