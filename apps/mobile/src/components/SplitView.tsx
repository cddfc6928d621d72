import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '@/constants/theme';
import { Box } from './primitives';
import { Row } from './Stack';

/** A list beside the record chosen in it, for a desktop. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  return (
    <Row gap="lg" align="stretch" grow style={styles.split}>
      <Box style={styles.listPane}>{list}</Box>
      <Box style={styles.fill}>{detail}</Box>
    </Row>
  );
}

const styles = StyleSheet.create({
  split: { paddingHorizontal: space.xl },
  listPane: { width: '42%', maxWidth: size.listPane },
  fill: { flex: 1, minWidth: 0 },
});
