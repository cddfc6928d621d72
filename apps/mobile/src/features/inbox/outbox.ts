import { drainOutbox, nextReply, type Outbox, type QueuedReply } from '@seller-console/domain/inbox';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { create } from 'zustand';
import { socket } from '@/services/socket';
import { toast } from '@/services/toast';
import { holdMessages } from './cache';
import { ask } from './live';
import { addToDraft, useOutbox } from './stores';

const RETRY_MS = 2000;

/** The reply that is on its way now. */
export const useSending = create<{ clientId?: string }>(() => ({}));

function setFailure(clientId: string, failure: string | undefined): void {
  useOutbox.setState(({ replies }) => ({
    replies: replies.map((reply) => (reply.clientId === clientId ? { ...reply, failure } : reply)),
  }));
}

export function dropReply(clientId: string | null): void {
  useOutbox.setState(({ replies }) => ({ replies: replies.filter((reply) => reply.clientId !== clientId) }));
}

/** Rejects if the device cannot store the reply, which then lasts only while the app stays open. */
export async function queueReply(reply: Omit<QueuedReply, 'clientId'>): Promise<void> {
  const replies = [...useOutbox.getState().replies, { ...reply, clientId: randomUUID() }];
  // The persisted store answers with its write.
  await (useOutbox.setState({ replies }) as unknown as Promise<void>);
}

export const retryReply = ({ clientId }: QueuedReply): void => setFailure(clientId, undefined);

export function takeBackReply({ threadId, clientId, body }: QueuedReply): void {
  addToDraft(threadId, body);
  dropReply(clientId);
}

const outbox: Outbox = {
  replies: () => useOutbox.getState().replies,
  send(reply) {
    useSending.setState({ clientId: reply.clientId });
    return ask('message:send', reply).finally(() => useSending.setState({ clientId: undefined }));
  },
  delivered(message) {
    holdMessages(message.threadId, [message]);
    dropReply(message.clientId);
  },
  refused({ clientId }, reason) {
    setFailure(clientId, reason);
    toast.error(t('inbox.replyFailed'), { detail: reason });
  },
};

/** Sends whatever is queued whenever there is a connection, until it is stopped. */
export function keepSending(): () => void {
  let draining = false;
  let stopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function drain(): Promise<void> {
    if (draining || stopped || !socket.connected || !nextReply(outbox.replies())) return;
    draining = true;
    const outcome = await drainOutbox(outbox);
    draining = false;
    clearTimeout(retry);
    if (outcome === 'drained') void drain();
    else if (!stopped) retry = setTimeout(drain, RETRY_MS);
  }

  socket.on('connect', drain);
  const unsubscribe = useOutbox.subscribe(() => void drain());
  return () => {
    stopped = true;
    clearTimeout(retry);
    socket.off('connect', drain);
    unsubscribe();
  };
}
