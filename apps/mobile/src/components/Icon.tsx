import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { radius, type ToneName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { sharedStyle } from '@/lib/shared-style';
import { inkColor, type Ink } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

const glyphStyle = sharedStyle((size: number, color: string) => ({
  fontSize: size,
  lineHeight: size,
  width: size,
  height: size,
  color,
  flexShrink: 0,
  textAlign: 'center' as const,
  includeFontPadding: false,
}));

const tileStyle = sharedStyle((size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  backgroundColor,
  borderRadius: radius.tile,
  alignItems: 'center' as const,
  justifyContent: 'center' as const,
}));

export function Icon(props: { name: IconName; size?: number; ink?: Ink; color?: string }): ReactElement {
  const { name, size = 20, ink = 'muted', color } = props;
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} style={glyphStyle(size, color ?? inkColor(theme, ink))} />;
}

export function IconTile(props: { name: IconName; tone?: ToneName; size?: number }): ReactElement {
  const { name, tone = 'navy', size = 40 } = props;
  const { tint, solid } = useTheme().tones[tone];
  return (
    <View style={tileStyle(size, tint)}>
      <Icon name={name} size={Math.round(size * 0.54)} color={solid} />
    </View>
  );
}
