import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { TranscriptRow } from './transcript-rows';

const NEAR_END = 80;

type Following = Pick<FlashListProps<TranscriptRow>, 'onScroll' | 'onLayout'>;

/**
 * Keeps up with the conversation for someone who is at its end, and leaves alone anyone who is reading back.
 * It stops at the first new message, so that a burst of them is not scrolled past and counted as read.
 */
export function useFollowing(
  list: RefObject<FlashListRef<TranscriptRow> | null>,
  rows: readonly TranscriptRow[],
  watching: boolean,
): Following {
  const distanceFromEnd = useRef(0);
  const earlierRows = useRef(rows);
  const height = useRef(Infinity);

  useEffect(() => {
    const known = new Set(earlierRows.current.map(({ key }) => key));
    earlierRows.current = rows;
    const firstKnown = rows.findIndex(({ key }) => known.has(key));
    const index = rows.findIndex(({ key }, place) => place > firstKnown && !known.has(key));
    const firstNew = rows[index];
    if (!firstNew || !watching || !list.current) return;
    if ('reply' in firstNew) return void list.current.scrollToEnd({ animated: false });
    const atEnd =
      distanceFromEnd.current < NEAR_END && list.current.computeVisibleIndices().endIndex >= index - 1;
    if (atEnd) void list.current.scrollToIndex({ index, animated: false });
  }, [list, rows, watching]);

  return {
    onScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
      distanceFromEnd.current = contentSize.height - contentOffset.y - layoutMeasurement.height;
    },
    // The keyboard or a growing reply box takes room from the bottom, so the list moves up with it.
    onLayout({ nativeEvent: { layout } }) {
      const lost = height.current - layout.height;
      height.current = layout.height;
      if (!list.current || layout.height === 0 || !(lost > 0 && lost < Infinity)) return;
      list.current.scrollToOffset({
        offset: list.current.getAbsoluteLastScrollOffset() + lost,
        animated: false,
      });
    },
  };
}
