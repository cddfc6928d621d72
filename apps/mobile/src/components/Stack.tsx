import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { sharedStyle } from '@/lib/shared-style';

type Gap = keyof typeof space | 'none';

interface StackProps extends ViewProps {
  gap?: Gap;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  grow?: boolean;
  wrap?: boolean;
}

const stackStyle = sharedStyle(
  (
    flexDirection: 'row' | 'column',
    gap: Gap,
    alignItems: StackProps['align'],
    justifyContent: StackProps['justify'],
    grow?: boolean,
    wrap?: boolean,
  ) => ({
    flexDirection,
    gap: gap === 'none' ? 0 : space[gap],
    alignItems,
    justifyContent,
    ...(grow && { flex: 1, minWidth: 0 }),
    ...(wrap && { flexWrap: 'wrap' as const }),
  }),
);

export function Column({ gap = 'md', align, justify, grow, wrap, style, ...rest }: StackProps): ReactElement {
  return <View style={[stackStyle('column', gap, align, justify, grow, wrap), style]} {...rest} />;
}

export function Row(props: StackProps): ReactElement {
  const { gap = 'sm', align = 'center', justify, grow, wrap, style, ...rest } = props;
  return <View style={[stackStyle('row', gap, align, justify, grow, wrap), style]} {...rest} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((theme) => ({ divider: { height: 1, backgroundColor: theme.border } }));
