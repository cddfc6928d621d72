import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useIsSuspended } from '@/hooks/usePermissions';
import { Notice } from './Notice';

/** Says why the buttons are off. Home explains it in full. */
export function SuspendedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const onHome = useRoute().name === 'Home';
  if (!useIsSuspended() || onHome) return null;
  return (
    <View style={{ marginTop: space.sm, marginHorizontal: gutter }}>
      <Notice tone="red" icon="lock-closed-outline" title={t('common.suspended')} />
    </View>
  );
}
