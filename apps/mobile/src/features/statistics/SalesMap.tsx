import { countryName } from '@seller-console/domain';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { radius } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { DrawnMap } from './DrawnMap';
import type { SalesMapProps } from './locations';

const HEIGHT = 240;

function PlatformMap({ markers }: SalesMapProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const format = useFormat();
  const { lat = 0, lng = 0 } = markers[0] ?? {};
  return (
    <View style={{ height: HEIGHT, borderRadius: radius.tile, overflow: 'hidden' }}>
      <MapView
        aria-label={t('statistics.map')}
        style={{ flex: 1 }}
        initialRegion={{ latitude: lat, longitude: lng, latitudeDelta: 60, longitudeDelta: 90 }}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
      >
        {markers.map((marker) => (
          <Marker
            key={marker.key}
            coordinate={{ latitude: marker.lat, longitude: marker.lng }}
            title={countryName(marker.country)}
            description={format.money(marker.sales)}
            pinColor={theme.accent}
          />
        ))}
      </MapView>
    </View>
  );
}

/** Android's map needs a Google key at build time. */
export const SalesMap =
  Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasMapsKey ? DrawnMap : PlatformMap;
