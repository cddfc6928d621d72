import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';

/** Words with a figure or a button at their right, which drops to a line of its own before it crowds them. */
export const ends = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: 0 },
  spacedRow: { flexWrap: 'wrap', rowGap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', maxWidth: '100%' },
  shortWords: { flexGrow: 1, flexShrink: 1, flexBasis: '25%', maxWidth: '100%' },
  figure: { marginLeft: 'auto', maxWidth: '100%' },
});
