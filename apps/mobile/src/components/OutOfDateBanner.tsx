import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useOnline } from '@/services/connectivity';
import { Button } from './Button';
import { retryFailedReads, useRefreshFailed } from './failed-reads';
import { Notice } from './Notice';

export function OutOfDateBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const online = useOnline();
  if (!useRefreshFailed() || !online) return null;
  const refresh = <Button kind="outline" label={t('common.refresh')} onPress={retryFailedReads} />;
  return (
    <View role="status" style={{ marginTop: space.sm, marginHorizontal: gutter }}>
      <Notice icon="warning-outline" title={t('common.outOfDate')} action={refresh} />
    </View>
  );
}
