import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components';
import { size, space } from '@/constants/theme';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { haptics } from '@/services/haptics';
import { placeAfterDrag, stepAside } from './drag-geometry';

/** Holding a row this near the window's top or bottom scrolls the list. */
const EDGE = { top: 150, bottom: 70 };
const SCROLL_POINTS_PER_MS = 0.8;
const FRAME_MS = 16;
const ROWS_IN_FIRST_FRAME = 4;

interface HandleEvents {
  onStart(): void;
  onMove(distance: number, pointerY: number): void;
  onEnd(dropped: boolean): void;
}

// The last three are for browsers, which would otherwise scroll or select text instead.
const grip = {
  width: size.touch,
  height: size.touch,
  marginHorizontal: -space.sm,
  alignItems: 'center',
  justifyContent: 'center',
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
} as unknown as ViewStyle;

/** Hidden from screen readers, which have the move buttons. */
function DragHandle(events: HandleEvents): ReactElement {
  const latest = useRef(events);
  latest.current = events;
  const [responder] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => latest.current.onStart(),
      onPanResponderMove: (_event, { dy, moveY }) => latest.current.onMove(dy, moveY),
      onPanResponderRelease: () => latest.current.onEnd(true),
      onPanResponderTerminate: () => latest.current.onEnd(false),
    }),
  );
  return (
    <View aria-hidden testID="drag-handle" style={grip} {...responder.panHandlers}>
      <Icon name="reorder-three" size={24} />
    </View>
  );
}

interface SortableListProps<Item> {
  items: Item[];
  sortable: boolean;
  row(item: Item, index: number, handle: ReactNode): ReactNode;
  onMove(item: Item, position: number): void;
  header?: ReactNode;
  footer?: ReactNode;
  style?: ViewStyle;
}

export function SortableList<Item extends { id: string }>(props: SortableListProps<Item>): ReactElement {
  const { sortable, row, onMove, header, footer, style } = props;
  // The list is held still during a drag, whatever another device does to it.
  const [drag, setDrag] = useState<{ items: Item[]; from: number; to: number } | null>(null);
  const [offset] = useState(() => new Animated.Value(0));
  const [heights] = useState(() => new Map<string, number>());
  const scroller = useRef<ScrollView>(null);
  const scrollY = useRef(0);
  const gesture = useRef({ startScrollY: 0, distance: 0, edge: 0, to: 0 });
  const windowHeight = useWindowDimensions().height;
  const items = drag?.items ?? props.items;
  const drawn = useAfterPaint() || drag ? items : items.slice(0, ROWS_IN_FIRST_FRAME);
  const heightAt = (index: number): number => heights.get(items[index]?.id ?? '') ?? 0;

  const dragging = drag !== null;
  useEffect(() => {
    if (!dragging) return;
    let lastFrame = Date.now();
    const timer = setInterval(() => {
      const step = gesture.current.edge * (Date.now() - lastFrame) * SCROLL_POINTS_PER_MS;
      lastFrame = Date.now();
      if (step) scroller.current?.scrollTo({ y: Math.max(0, scrollY.current + step), animated: false });
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [dragging]);

  function follow(from: number): void {
    const distance = gesture.current.distance + scrollY.current - gesture.current.startScrollY;
    const rows = items.map((_item, index) => heightAt(index));
    const to = placeAfterDrag(rows, from, distance);
    const span = (part: number[]): number => part.reduce((total, height) => total + height, space.lg);
    // A row dragged past the end would lengthen the list, and scroll it for ever.
    offset.setValue(Math.min(distance, span(rows.slice(from + 1))));
    if (to === gesture.current.to) return;
    gesture.current.to = to;
    haptics.tick();
    setDrag({ items, from, to });
  }

  const handleFor = (item: Item, from: number): ReactElement => (
    <DragHandle
      onStart={() => {
        gesture.current = { startScrollY: scrollY.current, distance: 0, edge: 0, to: from };
        offset.setValue(0);
        setDrag({ items, from, to: from });
      }}
      onMove={(distance, pointerY) => {
        const edge = Number(pointerY > windowHeight - EDGE.bottom) - Number(pointerY < EDGE.top);
        Object.assign(gesture.current, { distance, edge });
        follow(from);
      }}
      onEnd={(dropped) => {
        setDrag(null);
        if (dropped && gesture.current.to !== from) onMove(item, gesture.current.to);
      }}
    />
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      scrollEventThrottle={FRAME_MS}
      onScroll={({ nativeEvent }) => {
        scrollY.current = nativeEvent.contentOffset.y;
        if (drag) follow(drag.from);
      }}
      canCancelContentTouches={!dragging}
      contentContainerStyle={style}
    >
      {header}
      <View role="list">
        {drawn.map((item, index) => {
          const lifted = drag?.from === index;
          const aside = drag ? stepAside(index, drag.from, drag.to) * heightAt(drag.from) : 0;
          return (
            <Animated.View
              key={item.id}
              role="listitem"
              onLayout={({ nativeEvent }) => heights.set(item.id, nativeEvent.layout.height)}
              style={{
                paddingBottom: space.sm,
                zIndex: lifted ? 1 : 0,
                transform: [{ translateY: lifted ? offset : aside }, { scale: lifted ? 1.02 : 1 }],
              }}
            >
              {row(item, index, sortable && handleFor(item, index))}
            </Animated.View>
          );
        })}
      </View>
      {footer}
    </ScrollView>
  );
}
