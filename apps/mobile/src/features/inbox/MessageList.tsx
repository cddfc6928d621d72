import type { Message, Thread } from '@seller-console/domain/inbox';
import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Column, EmptyState } from '@/components';
import { radius, space } from '@/constants/theme';
import { useDebounced } from '@/hooks/useDebounced';
import { useSeller } from '@/services/session-store';
import { TranscriptEntry } from './Bubbles';
import { dropReply } from './outbox';
import { useUnsentReplies } from './stores';
import { transcriptRows, type TranscriptRow } from './transcript-rows';
import { useFollowing } from './useFollowing';
import { useReading, useWatching } from './useReading';

const FROM_BOTTOM = { startRenderingFromBottom: true };
/** A message counts as on screen once about a line of it shows. */
const ON_SCREEN = { viewAreaCoveragePercentThreshold: 4, minimumViewTime: 100 };

interface Props {
  thread: Thread;
  messages: readonly Message[];
  loadOlder(): void;
}

export function MessageList({ thread, messages, loadOlder }: Props): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useSeller();
  const list = useRef<FlashListRef<TranscriptRow>>(null);
  const replies = useUnsentReplies(thread.id);
  // Fixed when the thread opens, so that the marker stays while its messages are read.
  const [opening] = useState(() => {
    const index = messages.findIndex(({ from, seq }) => from === 'buyer' && seq > thread.readSeq);
    return index === -1 ? undefined : { index, seq: messages[index]?.seq };
  });
  const rows = useMemo(
    () => transcriptRows(messages, replies, { timeZone, firstUnreadSeq: opening?.seq }),
    [messages, replies, timeZone, opening],
  );

  const [lastVisibleIndex, setLastVisibleIndex] = useState(-1);
  const noteVisible = useCallback(({ viewableItems }: { viewableItems: ViewToken<TranscriptRow>[] }) => {
    setLastVisibleIndex(Math.max(-1, ...viewableItems.map(({ index }) => index ?? -1)));
  }, []);
  const visibleSeq = messages[Math.min(lastVisibleIndex, messages.length - 1)]?.seq ?? 0;
  useReading(thread, visibleSeq);
  const following = useFollowing(list, rows, useWatching());

  // A reply whose acknowledgement was lost may be refused when it is sent again, though it was stored.
  useEffect(() => {
    for (const { clientId, failure } of replies) {
      if (failure && messages.some((message) => message.clientId === clientId)) dropReply(clientId);
    }
  }, [messages, replies]);

  if (rows.length === 0) {
    return (
      <Column grow justify="center">
        <EmptyState icon="chatbubble-outline" title={t('inbox.empty.all')} hint={t('inbox.startHint')} />
      </Column>
    );
  }
  const unreadBelow = messages.filter(
    ({ from, seq }) => from === 'buyer' && seq > Math.max(visibleSeq, thread.readSeq),
  ).length;
  return (
    <View style={{ flex: 1 }} onLayout={following.onLayout}>
      <FlashList
        ref={list}
        role="region"
        aria-label={t('inbox.messages')}
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row.key}
        renderItem={({ item }) => <TranscriptEntry row={item} />}
        initialScrollIndex={opening?.index}
        maintainVisibleContentPosition={FROM_BOTTOM}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        viewabilityConfig={ON_SCREEN}
        onViewableItemsChanged={noteVisible}
        onScroll={following.onScroll}
        keyboardShouldPersistTaps="handled"
      />
      <NewBelow
        count={lastVisibleIndex === -1 ? 0 : unreadBelow}
        onPress={() => list.current?.scrollToEnd({ animated: false })}
      />
    </View>
  );
}

function NewBelow({ count, onPress }: { count: number; onPress(): void }): ReactElement | null {
  const { t } = useTranslation();
  // A message that is scrolled into view as it arrives should not make the button flash.
  const lasting = useDebounced(count > 0, 400);
  if (count === 0 || !lasting) return null;
  return (
    <Button
      kind="accent"
      icon="arrow-down"
      label={t('inbox.newBelow', { count })}
      onPress={onPress}
      style={{ position: 'absolute', bottom: space.md, alignSelf: 'center', borderRadius: radius.sheet }}
    />
  );
}
