import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components';
import { useTheme } from '@/hooks/useTheme';
import { sharedStyle } from '@/lib/shared-style';

const TONES = ['blue', 'green', 'purple', 'orange', 'navy', 'amber'] as const;
const SIZE = 40;

const discStyle = sharedStyle((backgroundColor: string) => ({
  width: SIZE,
  height: SIZE,
  borderRadius: SIZE / 2,
  backgroundColor,
  alignItems: 'center' as const,
  justifyContent: 'center' as const,
}));

/** A buyer keeps one colour, so their threads can be found at a glance. */
export function BuyerInitials({ name }: { name: string }): ReactElement {
  const tone =
    TONES[[...name].reduce((total, letter) => total + letter.charCodeAt(0), 0) % TONES.length] ?? 'blue';
  const initials = name
    .split(/\s+/)
    .map(([first = '']) => first)
    .filter((first) => /[\p{L}\p{N}]/u.test(first));
  return (
    <View aria-hidden style={discStyle(useTheme().tones[tone].tint)}>
      <Text variant="label" ink={tone} numberOfLines={1}>
        {initials.slice(0, 2).join('').toUpperCase()}
      </Text>
    </View>
  );
}
