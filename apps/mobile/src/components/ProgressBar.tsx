import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function ProgressBar({ label, share }: { label: string; share: number }): ReactElement {
  const theme = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  const bar = { height: 6, borderRadius: radius.pill };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: theme.border }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: theme.chart }]} />
    </View>
  );
}
