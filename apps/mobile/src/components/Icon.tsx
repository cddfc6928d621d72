import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { radius, type ToneName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { sharedStyle } from '@/lib/shared-style';
import { Box, Words } from './primitives';
import { inkColor, type Ink } from './Text';

export type IconName = keyof typeof glyphs;

/** An icon keeps its size when a phone's text grows. In a browser, no such prop keeps it a bare element. */
const growsWithText = Platform.OS === 'web' ? undefined : false;

const glyphStyle = sharedStyle((size: number, color: string) => ({
  fontFamily: 'Ionicons',
  fontSize: size,
  lineHeight: size,
  width: size,
  height: size,
  color,
  flexShrink: 0,
  textAlign: 'center' as const,
  includeFontPadding: false,
  userSelect: 'none' as const,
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
  return (
    <Words
      aria-hidden
      allowFontScaling={growsWithText}
      style={glyphStyle(size, color ?? inkColor(theme, ink))}
    >
      {String.fromCodePoint(glyphs[name])}
    </Words>
  );
}

export function IconTile(props: { name: IconName; tone?: ToneName; size?: number }): ReactElement {
  const { name, tone = 'navy', size = 40 } = props;
  const { tint, solid } = useTheme().tones[tone];
  return (
    <Box style={tileStyle(size, tint)}>
      <Icon name={name} size={Math.round(size * 0.54)} color={solid} />
    </Box>
  );
}
