import { useCallback, useEffect, useRef, type ReactElement, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { useCanWrite, type Writer } from '@/hooks/usePermissions';
import { themedStyles } from '@/hooks/useTheme';
import { deviceLocale } from '@/lib/device-locale';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

const withCount = ({ label, count }: Option<unknown>): string =>
  count === undefined ? label : `${label} (${count.toLocaleString(deviceLocale().tag)})`;

/** Scrolls a strip so that its chosen option shows, with a part of the next one. */
function useChosenInSight(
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

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A bare box for selecting rows; `label` is for screen readers. */
export function Checkbox({ label, value, onChange }: ToggleProps): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={useStyles().target}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={24} ink={value ? 'navy' : 'muted'} />
    </Tappable>
  );
}

export function Toggle({
  label,
  hint,
  value,
  onChange,
  writes,
}: ToggleProps & { hint?: string; writes?: Writer }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={!useCanWrite(writes)}
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      <Column gap="none" grow>
        <Text variant="strong">{label}</Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  fill: { flexGrow: 1 },
  fixed: { flexGrow: 0, flexShrink: 0 },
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

  target: { minHeight: size.touch, minWidth: size.touch, alignItems: 'center', justifyContent: 'center' },
  chip: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  chosen: { backgroundColor: theme.primary, borderColor: theme.primary },
  toggle: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: theme.controlBorder },
  trackOn: { backgroundColor: theme.primary, alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: theme.card },
}));
