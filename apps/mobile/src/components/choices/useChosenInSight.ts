import { useCallback, useEffect, useRef, type Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { size } from '@/constants/theme';
import type { Option } from './options';

/** Scrolls a strip so that its chosen option shows, with a part of the next one. */
export function useChosenInSight(
  options: readonly Option<unknown>[],
  value: unknown,
): ScrollViewProps & { ref: Ref<ScrollView> } {
  const ref = useRef<ScrollView>(null);
  const widths = useRef({ strip: 0, content: 0 });
  const middle = (options.findIndex((option) => option.value === value) + 0.5) / options.length;
  const reveal = useCallback(() => {
    const { strip, content } = widths.current;
    if (strip > 0 && content > strip)
      ref.current?.scrollTo({ x: Math.max(0, middle * content - strip / 2), animated: false });
  }, [middle]);
  useEffect(reveal, [reveal]);
  return {
    ref,
    horizontal: true,
    showsHorizontalScrollIndicator: false,
    onLayout({ nativeEvent }) {
      widths.current.strip = nativeEvent.layout.width;
      reveal();
    },
    onContentSizeChange(width) {
      // Counts that arrive widen it; one that ticks must not pull it from under a finger.
      const widened = width - widths.current.content > size.touch;
      widths.current.content = width;
      if (widened) reveal();
    },
  };
}
