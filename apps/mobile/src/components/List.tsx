import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { space } from '@/constants/theme';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useLayout } from '@/hooks/useLayout';
import { Missing, type Loadable } from './States';

interface ListSource<Item> extends Loadable<unknown> {
  items: readonly Item[];
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
}

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  /** The result of `useApiList`, or a query with its `items`. */
  source: ListSource<Item>;
  /** Rows are recycled, so they keep no state of their own. */
  row(item: Item, index: number): ReactElement;
  empty: ReactElement;
  /** Leaves out the page's side margins, inside a pane or a sheet. */
  flush?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

const Gap = (): ReactElement => <View style={{ height: space.sm }} />;
const keepAtTop = { disabled: true };

export function List<Item extends { id: string }>({
  source,
  row,
  empty,
  flush,
  ...rest
}: ListProps<Item>): ReactElement {
  const { gutter } = useLayout();
  return (
    <FlashList
      data={source.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => row(item, index)}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={source.data === undefined ? <Missing query={source} /> : empty}
      onEndReached={() => source.hasNextPage && !source.isFetchingNextPage && void source.fetchNextPage?.()}
      onEndReachedThreshold={2}
      drawDistance={useAfterPaint() ? 600 : 0}
      maintainVisibleContentPosition={keepAtTop}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: flush ? 0 : gutter,
        paddingTop: space.sm,
        paddingBottom: space.xl,
      }}
      {...rest}
    />
  );
}
