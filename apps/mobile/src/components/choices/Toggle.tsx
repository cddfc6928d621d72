import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { useCanWrite, type Writer } from '@/hooks/usePermissions';
import { themedStyles } from '@/hooks/useTheme';
import { Column } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { ToggleProps } from './options';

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
  toggle: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: theme.controlBorder },
  trackOn: { backgroundColor: theme.primary, alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: theme.card },
}));
