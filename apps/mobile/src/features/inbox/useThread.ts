import { Refusal } from '@seller-console/domain';
import { threadApi, type ThreadDetail } from '@seller-console/domain/inbox';
import { useMemo } from 'react';
import type { Loadable } from '@/components/States';
import { useApi } from '@/hooks/useApi';
import { listedThread } from './cache';

/** The freshest copy at hand, whether from the list or from an earlier visit, while the server is asked. */
export function useThread(id: string): Loadable<ThreadDetail> {
  const { data: detail, error, refetch } = useApi(threadApi.get, { params: { id } });
  const data = useMemo(() => {
    const listed = listedThread(id);
    return listed && listed.version > (detail?.version ?? 0)
      ? { ...listed, order: detail?.order ?? null }
      : detail;
  }, [id, detail]);
  return { data: error instanceof Refusal && error.status === 404 ? undefined : data, error, refetch };
}
