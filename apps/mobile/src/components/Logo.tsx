import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';

export function Logo({ size = 38 }: { size?: number }): ReactElement {
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: useTheme().accent };
  return (
    <View style={[circle, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name="cube" size={Math.round(size * 0.58)} ink="onAccent" />
    </View>
  );
}
