import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { useOnline } from '@/services/connectivity';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const backgroundColor = useTheme().tones.amber.tint;
  const { gutter } = useLayout();
  if (useOnline()) return null;
  return (
    <Row
      role="status"
      justify="center"
      wrap
      style={{
        backgroundColor,
        borderRadius: radius.tile,
        padding: space.sm,
        rowGap: 0,
        marginTop: space.sm,
        marginHorizontal: gutter,
      }}
    >
      <Icon name="cloud-offline-outline" size={16} ink="amber" />
      <Text variant="label" ink="amber">
        {t('common.offline')}
      </Text>
      <Text variant="caption" ink="body">
        {t('common.offlineHint')}
      </Text>
    </Row>
  );
}
