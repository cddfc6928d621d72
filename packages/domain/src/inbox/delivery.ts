import type { Message } from './records';
import type { Acknowledgement, PayloadOf } from './socket-events';

export type QueuedReply = PayloadOf<'message:send'> & {
  /** Why the server refused it. It then waits for the seller to retry or discard it. */
  failure?: string;
};

export interface Outbox {
  /** Oldest first. */
  replies(): readonly QueuedReply[];
  /** Rejects when no acknowledgement comes. */
  send(reply: QueuedReply): Promise<Acknowledgement<'message:send'>>;
  delivered(message: Message): void;
  refused(reply: QueuedReply, reason: string): void;
}

/** A refused reply holds back the later ones of its own thread, which might make no sense without it. */
export function nextReply(replies: readonly QueuedReply[]): QueuedReply | undefined {
  const heldBack = new Set<string>();
  return replies.find(({ threadId, failure }) => {
    if (failure) heldBack.add(threadId);
    return !heldBack.has(threadId);
  });
}

/**
 * Sends one reply at a time, each only once the one before is stored. Sending again is always safe, since
 * the server knows a reply by its `clientId`, so whatever is in doubt stays queued.
 */
export async function drainOutbox(outbox: Outbox): Promise<'drained' | 'interrupted'> {
  for (let reply = nextReply(outbox.replies()); reply; reply = nextReply(outbox.replies())) {
    const answer = await outbox.send(reply).catch(() => null);
    if (!answer) return 'interrupted';
    if ('message' in answer) outbox.delivered(answer.message);
    else if (answer.error.status === 401 || answer.error.status >= 500) return 'interrupted';
    else outbox.refused(reply, answer.error.message);
  }
  return 'drained';
}
