import type { Page } from '@seller-console/domain';
import {
  mergeMessages,
  threadApi,
  type Message,
  type Thread,
  type ThreadDetail,
} from '@seller-console/domain/inbox';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { keyOf } from '@/hooks/useApi';
import { queryClient } from '@/services/query-cache';

export const transcriptKey = (id: string): QueryKey => keyOf(threadApi.messages, { params: { id } });

/** A thread that was never opened holds nothing, and fetches its messages when it is. */
export function holdMessages(threadId: string, messages: Message[]): void {
  queryClient.setQueryData<Message[]>(
    transcriptKey(threadId),
    (held) => held && mergeMessages(held, messages),
  );
}

export function holdThread(thread: Thread): void {
  queryClient.setQueryData<ThreadDetail>(keyOf(threadApi.get, { params: { id: thread.id } }), (held) =>
    held && held.version < thread.version ? { ...held, ...thread } : undefined,
  );
}

/** The newest copy in any list, so that a thread opens at once, and also offline. */
export function listedThread(id: string): Thread | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Thread>>>({ queryKey: keyOf(threadApi.list) })
    .flatMap(
      ([, list]) => list?.pages.flatMap((page) => page.items.filter((thread) => thread.id === id)) ?? [],
    )
    .sort((a, b) => b.version - a.version)[0];
}
