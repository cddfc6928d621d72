import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Theme, ToneName } from '@/constants/theme';
import { typography, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { sharedStyle } from '@/lib/shared-style';

export type Ink =
  ToneName | 'strong' | 'body' | 'muted' | 'link' | 'onHeader' | 'onHeaderMuted' | 'onPrimary' | 'onAccent';

export function inkColor(theme: Theme, ink: Ink): string {
  return ink in theme.tones ? theme.tones[ink as ToneName].text : theme[ink as Exclude<Ink, ToneName>];
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  ink?: Ink;
  align?: 'center' | 'right';
  grow?: boolean;
}

const textStyle = sharedStyle(
  (variant: TextVariant, color: string, textAlign: TextProps['align'], grow?: boolean) => ({
    ...typography[variant],
    color,
    textAlign,
    ...(grow && { flex: 1 }),
  }),
);
const DEFAULT_INK: Partial<Record<TextVariant, Ink>> = { body: 'body', caption: 'muted' };

export function Text({ variant = 'body', ink, align, grow, style, ...rest }: TextProps): ReactElement {
  const color = inkColor(useTheme(), ink ?? DEFAULT_INK[variant] ?? 'strong');
  return <NativeText style={[textStyle(variant, color, align, grow), style]} {...rest} />;
}
