import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  grow?: boolean;
  wrap?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, wrap, style, ...rest }: StackProps): ReactElement {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return (
    <View style={[layout, grow && { flex: 1, minWidth: 0 }, wrap && { flexWrap: 'wrap' }, style]} {...rest} />
  );
}

export function Row({ gap = 'sm', align = 'center', style, ...rest }: StackProps): ReactElement {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...rest} />;
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().border }} />;
}
