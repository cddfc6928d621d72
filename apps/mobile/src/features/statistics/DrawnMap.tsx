import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useOnline } from '@/services/connectivity';
import type { SalesMapProps } from './locations';

/** A world map that needs no map service. Its outline is fetched when it is first shown. */
export function DrawnMap({ markers }: SalesMapProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const online = useOnline();
  const [world, setWorld] = useState<typeof import('./world')>();
  // If it cannot be fetched, the list below still has every figure, and reconnecting tries again.
  useEffect(() => void import('./world').then(setWorld, () => undefined), [online]);
  return (
    <View
      accessible
      role="img"
      aria-label={t('statistics.map')}
      style={{
        aspectRatio: 1000 / 450,
        borderRadius: radius.tile,
        backgroundColor: theme.field,
        overflow: 'hidden',
      }}
    >
      {world && (
        <Svg viewBox={world.VIEW_BOX} width="100%" height="100%">
          <Path d={world.landOutline} fill={theme.controlBorder} fillOpacity={0.35} />
          {markers.map(({ key, lat, lng, weight }) => (
            <Circle
              key={key}
              {...world.project(lat, lng)}
              r={5 + 14 * Math.sqrt(weight)}
              fill={theme.accent}
              fillOpacity={0.7}
              stroke={theme.card}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
