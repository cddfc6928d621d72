import type { Endpoint, Page, RequestOf, RequestParts, ResponseOf } from '@seller-console/domain';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, QueryKey, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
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
export type ApiList<E> = Pick<Paged<E>, ListState | 'refetch' | 'fetchNextPage'> & { items: ItemOf<E>[] };

/** False inside a tab that is drawn ahead of its first visit: it shows what is cached, and fetches nothing. */
export const VisitedContext = createContext(true);

/** With no input, the prefix of every key of that endpoint. A paged list's key ends in "pages". */
export function keyOf(endpoint: Endpoint, { params, query }: RequestParts = {}): QueryKey {
  return params || query ? [endpoint.path, { params, query }] : [endpoint.path];
}

/** A cached read that follows the endpoint's topics live. */
export function useApi<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  { enabled, keepPrevious }: ReadOptions = {},
): UseQueryResult<ResponseOf<E>> {
  const online = useOnline();
  return useQuery<ResponseOf<E>>({
    queryKey: keyOf(endpoint, input),
    queryFn: () => api(endpoint, input as ApiInput<E>),
    meta: { topics: endpoint.topics },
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
  const list = useInfiniteQuery({
    queryKey: [...keyOf(endpoint, input), 'pages'],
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
    subscribed: useContext(VisitedContext),
  });
  const pages = list.data?.pages as Page<ItemOf<E>>[] | undefined;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  // A query draws again for each property that was read, so spreading it would redraw the rows at every fetch.
  const { data, error, isPlaceholderData, hasNextPage, isFetchingNextPage, refetch, fetchNextPage } = list;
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
