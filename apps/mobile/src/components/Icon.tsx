import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { radius, type ToneName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { inkColor, type Ink } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

export function Icon(props: { name: IconName; size?: number; ink?: Ink; color?: string }): ReactElement {
  const { name, size = 20, ink = 'muted', color } = props;
  const theme = useTheme();
  return (
    <View aria-hidden style={[centred, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={color ?? inkColor(theme, ink)} />
    </View>
  );
}

export function IconTile(props: { name: IconName; tone?: ToneName; size?: number }): ReactElement {
  const { name, tone = 'navy', size = 40 } = props;
  const { tint, solid } = useTheme().tones[tone];
  return (
    <View style={[centred, { width: size, height: size, borderRadius: radius.tile, backgroundColor: tint }]}>
      <Icon name={name} size={Math.round(size * 0.54)} color={solid} />
    </View>
  );
}
