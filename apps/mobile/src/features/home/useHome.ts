import { today } from '@seller-console/domain';
import { homeApi, type Home } from '@seller-console/domain/home';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { useApi } from '@/hooks/useApi';
import { useSeller } from '@/services/session-store';

/** No event announces midnight or a longer wait, so Home also looks at the clock each minute. */
export function useHome(): UseQueryResult<Home> {
  const query = useApi(homeApi.get, {});
  const { timeZone } = useSeller();
  const [, repaint] = useReducer((minutes: number) => minutes + 1, 0);
  const { data, refetch } = query;
  const date = data?.date;
  useEffect(() => {
    const timer = setInterval(() => (date === today(timeZone) ? repaint() : void refetch()), 60_000);
    return () => clearInterval(timer);
  }, [date, timeZone, refetch]);
  return query;
}
