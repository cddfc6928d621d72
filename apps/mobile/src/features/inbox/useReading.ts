import { useIsFocused } from '@react-navigation/native';
import type { Thread } from '@seller-console/domain/inbox';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { PushService } from '@/services/push';
import { holdThread } from './cache';
import { ask, useConnectionId } from './live';

function onAppStateChange(handler: () => void): () => void {
  const subscription = AppState.addEventListener('change', handler);
  return () => subscription.remove();
}

/** Whether someone can see this screen: it is on top, and the app is in front. */
export function useWatching(): boolean {
  const inFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
  return useIsFocused() && inFront;
}

/** Marks a thread read up to `visibleSeq`, and keeps its alerts quiet, but only while someone can see it. */
export function useReading(
  { id: threadId, readSeq, lastSeq, unreadCount }: Thread,
  visibleSeq: number,
): void {
  const watching = useWatching();
  const connectionId = useConnectionId();
  // What was once read is not reported again, so a view that still shows it does not undo "mark unread".
  const reported = useRef(0);
  useEffect(() => {
    reported.current = Math.max(reported.current, unreadCount === 0 ? lastSeq : readSeq);
  }, [unreadCount, lastSeq, readSeq]);

  useEffect(() => (watching ? PushService.silence(threadId) : undefined), [watching, threadId]);
  useEffect(() => {
    if (!watching || !connectionId || unreadCount === 0 || visibleSeq <= reported.current) return;
    ask('thread:read', { threadId, upToSeq: visibleSeq }).then(
      (answer) => 'thread' in answer && holdThread(answer.thread),
      () => undefined,
    );
  }, [watching, connectionId, threadId, unreadCount, visibleSeq]);
}
