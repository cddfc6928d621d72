import { today } from '@seller-console/domain/core';
import type { Home } from '@seller-console/domain/home';
import { useIsRestoring, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { queryOf, useApi } from '@/hooks/useApi';
import { useMinuteTick } from '@/hooks/useMinuteTick';
import { firstApi } from '@/services/first-api';
import { queryClient } from '@/services/query-cache';
import { useSeller, useSession } from '@/services/session-store';

export function prefetchHome(): void {
  if (useSession.getState().account?.seller) void queryClient.prefetchQuery(queryOf(firstApi.home, {}));
}

/** No event announces midnight or a longer wait, so Home also looks at the clock each minute. */
export function useHome(): UseQueryResult<Home> {
  const query = useApi(firstApi.home, {});
  const { timeZone } = useSeller();
  const ticks = useMinuteTick();
  const { data, refetch } = query;
  const date = data?.date;
  useEffect(() => {
    if (ticks > 0 && date !== today(timeZone)) void refetch();
  }, [ticks, date, timeZone, refetch]);
  return query;
}

/** True from the frame after Home's figures, or word that there are none, could first be shown. */
export function useHomePainted(): boolean {
  const restoring = useIsRestoring();
  const { isLoading } = useApi(firstApi.home, {});
  return useAfterPaint(!restoring && !isLoading);
}
