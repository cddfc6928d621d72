import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { Row } from './Stack';

/** A list and, on a desktop, the record chosen in it. The list keeps its state when a tablet is turned. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  const { desktop } = useLayout();
  return (
    <Row gap="lg" align="stretch" grow style={desktop && styles.split}>
      <View style={desktop ? styles.listPane : styles.fill}>{list}</View>
      {desktop && <View style={styles.fill}>{detail}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  split: { paddingHorizontal: space.xl },
  listPane: { width: '42%', maxWidth: size.listPane },
  fill: { flex: 1, minWidth: 0 },
});
