import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Row } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { withCount, type ChoiceProps } from './options';
import { useChosenInSight } from './useChosenInSight';

/** One choice among a few. It scrolls sideways unless told to wrap. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }): ReactElement {
  const styles = useStyles();
  const strip = useChosenInSight(options, value);
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wrap} style={{ rowGap: 0 }}>
      {options.map((option) => (
        <Tappable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.chip, option.value === value && styles.chosen]}>
            <Text variant="label" ink={option.value === value ? 'onPrimary' : 'body'}>
              {withCount(option)}
            </Text>
          </View>
        </Tappable>
      ))}
    </Row>
  );
  return wrap ? (
    chips
  ) : (
    <ScrollView {...strip} style={styles.fixed}>
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  fixed: { flexGrow: 0, flexShrink: 0 },
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    paddingVertical: space.xxs,
    justifyContent: 'center',
  },
  chip: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  chosen: { backgroundColor: theme.primary, borderColor: theme.primary },
}));
