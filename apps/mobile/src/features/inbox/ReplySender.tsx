import type { Message } from '@seller-console/domain/inbox';
import { useEffect } from 'react';
import { useSession } from '@/services/session-store';
import { socket } from '@/services/socket';
import { holdMessages, holdThread } from './cache';
import { keepSending } from './outbox';
import { useDrafts, useOutbox } from './stores';

function followThreads(): () => void {
  const holdMessage = (message: Message): void => holdMessages(message.threadId, [message]);
  socket.on('message:new', holdMessage).on('thread:update', holdThread);
  return () => void socket.off('message:new', holdMessage).off('thread:update', holdThread);
}

/** Sends the signed-in user's queued replies and keeps threads current, whichever screen is open. */
export function ReplySender(): null {
  const userId = useSession((session) => session.account?.userId);
  useEffect(() => {
    if (!userId) return;
    const stops = [keepSending(), followThreads(), useOutbox.attach(userId), useDrafts.attach(userId)];
    return () => stops.forEach((stop) => stop());
  }, [userId]);
  return null;
}
