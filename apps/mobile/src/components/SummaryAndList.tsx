import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { List } from './List';
import { SplitView } from './SplitView';
import { Column } from './Stack';
import { Text } from './Text';

type Props<Item extends { id: string }> = Pick<
  ComponentProps<typeof List<Item>>,
  'source' | 'row' | 'empty'
> & {
  summary: ReactNode;
  listTitle: string;
};

/** Figures and the list that explains them: side by side on a desktop, and one above the other elsewhere. */
export function SummaryAndList<Item extends { id: string }>({
  summary,
  listTitle,
  ...list
}: Props<Item>): ReactElement {
  const { desktop } = useLayout();
  const header = (
    <Column style={{ paddingTop: space.xs, paddingBottom: space.sm }}>
      {!desktop && summary}
      <Text variant="title" role="heading" aria-level={2} style={{ marginTop: space.xs }}>
        {listTitle}
      </Text>
    </Column>
  );
  const rows = <List {...list} flush={desktop} ListHeaderComponent={header} />;
  if (!desktop) return rows;
  const side = (
    <ScrollView tabIndex={0} contentContainerStyle={{ gap: space.md, paddingVertical: space.lg }}>
      {summary}
    </ScrollView>
  );
  return <SplitView list={side} detail={rows} />;
}
