import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { useCanWrite, type Writer } from '@/hooks/usePermissions';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Badge } from './Pill';
import { Tappable, type TappableProps } from './Tappable';
import { inkColor, Text, type Ink } from './Text';

const INKS = {
  primary: 'onPrimary',
  accent: 'onAccent',
  outline: 'navy',
  danger: 'red',
  plain: 'link',
  header: 'onHeader',
} as const;

interface ControlProps extends Omit<TappableProps, 'onPress'> {
  label: string;
  onPress(): unknown;
  kind?: keyof typeof INKS;
  /** Marks a control that writes, which is then disabled offline and for those who may not. */
  writes?: Writer;
}

export function Button(
  props: ControlProps & { icon?: IconName; busy?: boolean; grow?: boolean },
): ReactElement {
  const { label, onPress, kind = 'primary', icon, busy, grow, writes, disabled, style, ...rest } = props;
  const styles = useStyles();
  const theme = useTheme();
  const allowed = useCanWrite(writes);
  const ink = INKS[kind];
  return (
    <Tappable
      aria-label={label}
      onPress={() => void onPress()}
      disabled={disabled || busy || !allowed}
      style={[styles.control, styles.labelled, styles[kind], grow && styles.grow, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={inkColor(theme, ink)} />
      ) : (
        icon && <Icon name={icon} size={18} ink={ink} />
      )}
      <Text variant="strong" ink={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton(
  props: ControlProps & { icon: IconName; ink?: Ink; badge?: number },
): ReactElement {
  const { label, onPress, kind = 'plain', icon, ink, badge, writes, disabled, style, ...rest } = props;
  const styles = useStyles();
  const allowed = useCanWrite(writes);
  return (
    <Tappable
      aria-label={badge ? `${label}, ${badge}` : label}
      onPress={() => void onPress()}
      disabled={disabled || !allowed}
      style={[styles.control, styles[kind], (kind === 'header' || kind === 'accent') && styles.round, style]}
      {...rest}
    >
      <Icon name={icon} size={22} ink={ink ?? (kind === 'plain' ? 'body' : INKS[kind])} />
      <Badge count={badge} style={styles.badge} />
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  control: {
    minHeight: size.touch,
    minWidth: size.touch,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  labelled: { maxWidth: '100%', gap: 6, paddingHorizontal: space.lg, paddingVertical: space.xs },
  label: { flexShrink: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  round: { borderRadius: size.touch / 2 },
  badge: { position: 'absolute', bottom: 26, left: 25 },
  primary: { backgroundColor: theme.primary },
  accent: { backgroundColor: theme.accent },
  outline: { borderWidth: 1, borderColor: theme.primary, backgroundColor: theme.card },
  danger: { borderWidth: 1, borderColor: theme.tones.red.text, backgroundColor: theme.card },
  plain: { paddingHorizontal: space.sm },
  header: { backgroundColor: theme.headerControl },
}));
