import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { radius, size } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Row } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { withCount, type ChoiceProps } from './options';
import { useChosenInSight } from './useChosenInSight';

/** Tabs over a list, with an orange underline. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      {...useChosenInSight(options, value)}
      style={styles.segments}
      contentContainerStyle={styles.fill}
    >
      <Row role="tablist" aria-label={label} gap="none" style={styles.fill}>
        {options.map((option) => (
          <Tappable
            key={option.label}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.segment, option.value === value && styles.underlined]}
          >
            <Text variant="label" ink={option.value === value ? 'orange' : 'muted'}>
              {withCount(option)}
            </Text>
          </Tappable>
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  fill: { flexGrow: 1 },
  segments: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: theme.card,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: theme.border,
    boxShadow: theme.shadow,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.touch,
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  underlined: { borderColor: theme.accent },
}));
