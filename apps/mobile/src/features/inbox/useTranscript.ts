import { MAX_PAGE } from '@seller-console/domain';
import {
  beforeFirstGap,
  fetchMissed,
  mergeMessages,
  threadApi,
  type Message,
  type Thread,
} from '@seller-console/domain/inbox';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-cache';
import { holdMessages, holdThread, transcriptKey } from './cache';
import { ask, useConnectionId } from './live';

const PAGE = 50;
/** Messages shown above the first unread one. */
const CONTEXT = 10;

export interface Transcript {
  /** In order and without gaps. Undefined until the first answer. */
  messages: readonly Message[] | undefined;
  /** The thread has messages that are not here yet. */
  behind: boolean;
  error: Error | null;
  retry(): void;
  loadOlder(): void;
}

async function fetchTranscript(thread: Thread): Promise<Message[]> {
  const params = { id: thread.id };
  const held = (): Message[] => queryClient.getQueryData<Message[]>(transcriptKey(thread.id)) ?? [];
  const end = beforeFirstGap(held()).at(-1);
  if (end && thread.lastSeq - end.seq <= MAX_PAGE) {
    const missed = await fetchMissed(held(), (query) => api(threadApi.messages, { params, query }));
    return mergeMessages(held(), missed);
  }
  const limit = Math.min(MAX_PAGE, Math.max(PAGE, thread.lastSeq - thread.readSeq + CONTEXT));
  return (await api(threadApi.messages, { params, query: { limit } })).items.reverse();
}

/** How many views show each thread: an order can open one that the inbox also has open. */
const viewers = new Map<string, number>();

/** The server forgets rooms with each connection. Joining answers with the thread, which reveals any gap. */
function useThreadRoom(threadId: string): void {
  const connectionId = useConnectionId();
  useEffect(() => {
    if (!connectionId) return;
    viewers.set(threadId, (viewers.get(threadId) ?? 0) + 1);
    ask('thread:join', { threadId }).then(
      (answer) => 'thread' in answer && holdThread(answer.thread),
      () => undefined,
    );
    return () => {
      const left = (viewers.get(threadId) ?? 1) - 1;
      viewers.set(threadId, left);
      if (left === 0) ask('thread:leave', { threadId }).catch(() => undefined);
    };
  }, [threadId, connectionId]);
}

export function useTranscript(thread: Thread): Transcript {
  useThreadRoom(thread.id);
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: transcriptKey(thread.id),
    queryFn: () => fetchTranscript(thread),
  });
  const messages = useMemo(() => data && beforeFirstGap(data), [data]);
  const lastSeq = messages?.at(-1)?.seq ?? 0;
  const behind = lastSeq < Math.max(thread.lastSeq, data?.at(-1)?.seq ?? 0);
  useEffect(() => {
    if (behind && fetchStatus === 'idle' && !error) void refetch();
  }, [behind, fetchStatus, error, refetch]);

  const older = useMutation({
    mutationFn: (before: number) =>
      api(threadApi.messages, { params: { id: thread.id }, query: { before, limit: PAGE } }),
    onSuccess: ({ items }) => holdMessages(thread.id, items),
  });
  const firstSeq = messages?.[0]?.seq ?? 1;
  return {
    messages,
    behind,
    error,
    retry: () => void refetch(),
    loadOlder: () => void (firstSeq > 1 && !older.isPending && older.mutate(firstSeq)),
  };
}
