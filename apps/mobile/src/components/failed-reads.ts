import { Refusal } from '@seller-console/domain/core';
import { notifyManager, type Query } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { queryClient } from '@/services/query-cache';

const TOO_MANY_REQUESTS = 429;
const CHANGES = ['updated', 'observerAdded', 'observerRemoved'];

/** A screen's counts and totals fail with its list, so one retry asks for them all. */
export function retryFailedReads(): Promise<void> {
  const predicate = (query: Query): boolean => query.state.status === 'error';
  return queryClient.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false });
}

/** Other refusals are final, and no answer at all shows as being offline. */
function showsOldAnswer(query: Query): boolean {
  const { data, error } = query.state;
  const passing = error instanceof Refusal && (error.status >= 500 || error.status === TOO_MANY_REQUESTS);
  return passing && data !== undefined && query.isActive();
}

function followReads(changed: () => void): () => void {
  return queryClient.getQueryCache().subscribe(({ type }) => {
    if (CHANGES.includes(type)) notifyManager.schedule(changed);
  });
}

/** Whether an earlier answer is still in use because the server failed to give a new one. */
export function useRefreshFailed(): boolean {
  return useSyncExternalStore(followReads, () => queryClient.getQueryCache().getAll().some(showsOldAnswer));
}
