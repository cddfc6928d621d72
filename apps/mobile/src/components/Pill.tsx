import type { OrderStatus } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, space, type ToneName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { sharedStyle } from '@/lib/shared-style';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export const ORDER_TONES: Record<OrderStatus, ToneName> = {
  placed: 'blue',
  processing: 'orange',
  shipped: 'purple',
  delivered: 'green',
  cancelled: 'red',
};

const pillStyle = sharedStyle((backgroundColor: string) => ({
  backgroundColor,
  borderRadius: radius.pill,
  paddingHorizontal: space.sm,
  paddingVertical: 3,
  flexShrink: 1,
}));

const styles = StyleSheet.create({ label: { flexShrink: 1 } });

const badgeStyle = sharedStyle((backgroundColor: string) => ({
  backgroundColor,
  borderRadius: radius.pill,
  minWidth: 18,
  paddingHorizontal: 5,
  paddingVertical: 1,
}));

export function Pill({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: ToneName;
  icon?: IconName;
}): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row gap="xs" style={pillStyle(backgroundColor)}>
      {icon && <Icon name={icon} size={13} ink={tone} />}
      <Text variant="tag" ink={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

/** A count on a tab or an icon. Its control says the count in its own accessible name. */
export function Badge({ count = 0, style }: { count?: number; style?: ViewStyle }): ReactElement | null {
  const backgroundColor = useTheme().accent;
  if (count === 0) return null;
  return (
    <View style={[badgeStyle(backgroundColor), style]}>
      <Text variant="tag" ink="onAccent" align="center">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
