import type { Endpoint, Page, RequestOf, RequestParts, ResponseOf } from '@seller-console/domain';
import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import type {
  FetchQueryOptions,
  InfiniteData,
  QueryKey,
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';
import { api, type ApiInput } from '@/services/api';
import { useOnline } from '@/services/connectivity';

interface ReadOptions {
  enabled?: boolean;
  /** Shows the last answer until the new one comes, as while typing a search. Offline, none would come. */
  keepPrevious?: boolean;
}

export type ItemOf<E> = ResponseOf<E> extends Page<infer Item> ? Item : never;
type Paged<E> = UseInfiniteQueryResult<InfiniteData<ResponseOf<E>>>;
type ListState = 'data' | 'error' | 'isPlaceholderData' | 'hasNextPage' | 'isFetchingNextPage';
export type ApiList<E> = Pick<Paged<E>, ListState | 'refetch'> & {
  items: ItemOf<E>[];
  fetchNextPage(): Promise<void>;
};

/** False inside a tab that is drawn ahead of its first visit: it shows what is cached, and fetches nothing. */
export const VisitedContext = createContext(true);

/** With no input, the prefix of every key of that endpoint. A paged list's key ends in "pages". */
export function keyOf(endpoint: Endpoint, { params, query }: RequestParts = {}): QueryKey {
  return params || query ? [endpoint.path, { params, query }] : [endpoint.path];
}

export function queryOf<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
): FetchQueryOptions<ResponseOf<E>> {
  return {
    queryKey: keyOf(endpoint, input),
    queryFn: () => api(endpoint, input as ApiInput<E>),
    meta: { topics: endpoint.topics },
  };
}

/** A cached read that follows the endpoint's topics live. */
export function useApi<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  { enabled, keepPrevious }: ReadOptions = {},
): UseQueryResult<ResponseOf<E>> {
  const online = useOnline();
  return useQuery<ResponseOf<E>>({
    ...queryOf(endpoint, input),
    placeholderData: keepPrevious && online ? (keepPreviousData as never) : undefined,
    enabled,
    subscribed: useContext(VisitedContext),
  });
}

/** The same for a list that pages by cursor. */
export function useApiList<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  { enabled, keepPrevious }: ReadOptions = {},
): ApiList<E> {
  const online = useOnline();
  const visited = useContext(VisitedContext);
  const client = useQueryClient();
  const queryKey = [...keyOf(endpoint, input), 'pages'];
  const list = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      api(endpoint, {
        ...input,
        query: { ...((input as RequestParts).query as object), cursor: pageParam },
      } as ApiInput<E>),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    meta: { topics: endpoint.topics },
    placeholderData: keepPrevious && online ? keepPreviousData : undefined,
    enabled,
    subscribed: visited,
  });
  const pages = list.data?.pages as Page<ItemOf<E>>[] | undefined;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  // A query draws again for each property that was read, so spreading it would redraw the rows at every fetch.
  const { data, error, isPlaceholderData, isFetchingNextPage, refetch } = list;
  const hasNextPage = visited && list.hasNextPage;

  // Adding a page makes the whole list count as fresh, so the pages before it are brought up to date first.
  async function fetchNextPage(): Promise<void> {
    const state = client.getQueryState(queryKey);
    const stale = state?.isInvalidated || state?.fetchStatus === 'fetching';
    if (stale && (await refetch({ cancelRefetch: false })).isError) return;
    await list.fetchNextPage({ cancelRefetch: false });
  }
  return {
    items,
    data,
    error,
    isPlaceholderData,
    hasNextPage,
    isFetchingNextPage,
    refetch,
    fetchNextPage,
  } as ApiList<E>;
}
