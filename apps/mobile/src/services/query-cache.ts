import { Refusal, type Topic } from '@seller-console/domain/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { accountStorage } from './account-storage';
import { useSession } from './session-store';

export const CACHE_KEY = 'cache';
/** Raise it when an answer's shape changes, so that no screen is fed the old one. */
const CACHE_FORMAT = '1';
const CACHE_AGE_MS = 14 * 86_400_000;
/** Android refuses a stored value over 2 MB. */
export const MAX_CACHE_CHARACTERS = 1_000_000;
const PAGES_KEPT = 2;
const STORE_AFTER_MS = 150;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: CACHE_AGE_MS,
      retry: (failures, error) => failures < 2 && !(error instanceof Refusal),
    },
    // The default would hold a write made offline and replay it later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

const staleTopics = new Set<Topic>();
let refetching: Promise<void> | undefined;

async function refetchStaleTopics(): Promise<void> {
  while (staleTopics.size > 0) {
    const topics = [...staleTopics];
    staleTopics.clear();
    const predicate = (query: Query): boolean =>
      ((query.meta?.topics ?? []) as Topic[]).some((topic) => topics.includes(topic));
    // An answer already on its way may be from before the change.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
  }
}

/** Fetches again what depends on these topics, one round at a time, so a stream of changes starves nothing. */
export function refreshTopics(topics: readonly Topic[]): Promise<void> {
  topics.forEach((topic) => staleTopics.add(topic));
  refetching ??= refetchStaleTopics().finally(() => (refetching = undefined));
  return refetching;
}

/** Fetches everything again, after a time in which changes went unheard. */
export async function refreshAll(): Promise<void> {
  // An answer on its way may be from that time. If a screen waits for it, it is shown first and then replaced.
  const awaited = queryClient.getQueryCache().findAll({ type: 'active', fetchStatus: 'fetching' });
  await queryClient.cancelQueries({ type: 'inactive' });
  await queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  await queryClient.invalidateQueries({ predicate: (query) => awaited.includes(query) });
}

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) }
    : data;
}

/** Keeps the most recently fetched answers that fit. Each is stored as stale, to be fetched again when shown. */
function serializeCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const { timestamp, buster } = client;
  const envelope = (queries: string[]): string =>
    `{"timestamp":${timestamp},"buster":"${buster}","clientState":{"mutations":[],"queries":[${queries.join()}]}}`;
  const kept: string[] = [];
  let room = MAX_CACHE_CHARACTERS - envelope([]).length;
  for (const { state, promise, ...query } of newestFirst) {
    const settled = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
    const text = JSON.stringify({ ...query, state: { ...state, ...settled, data: firstPages(state.data) } });
    if (text.length >= room) continue;
    room -= text.length + ','.length;
    kept.push(text);
  }
  return envelope(kept);
}

/** Opening a screen changes the cache, and must not wait for it to be stored. */
async function serializeSoon(client: PersistedClient): Promise<string> {
  const currentSeller = (): string | undefined => useSession.getState().account?.seller?.id;
  const seller = currentSeller();
  await new Promise((resolve) => setTimeout(resolve, STORE_AFTER_MS));
  // Someone who has left a team meanwhile keeps none of its records.
  const queries = currentSeller() === seller ? client.clientState.queries : [];
  return serializeCache({ ...client, clientState: { ...client.clientState, queries } });
}

export function persistenceFor(userId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: accountStorage(userId),
      key: CACHE_KEY,
      serialize: serializeSoon,
      throttleTime: 500,
    }),
    maxAge: CACHE_AGE_MS,
    buster: CACHE_FORMAT,
    // Also those whose last fetch failed, or one start without a server would empty the cache.
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
