import type { Statistics } from '@seller-console/domain/statistics';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components';
import { SideBySide } from '@/components/SideBySide';
import { useLayout } from '@/hooks/useLayout';
import { useSeller } from '@/services/session-store';
import { markersOf, salesByCountry } from './locations';
import { Ranking } from './Ranking';
import { SalesMap } from './SalesMap';

export function Breakdown({ stats }: { stats: Statistics }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useSeller();
  const { desktop } = useLayout();
  const markers = useMemo(() => markersOf(stats.locations), [stats.locations]);
  const covered = (
    <Text variant="caption">{t(`statistics.window.${stats.period}`, { count: stats.series.length })}</Text>
  );

  return (
    <SideBySide>
      <Card
        title={t('statistics.locations')}
        icon="earth-outline"
        tone="blue"
        action={covered}
        style={desktop && { flex: 3 }}
      >
        {markers.length > 0 && <SalesMap markers={markers} />}
        <Ranking rows={salesByCountry(stats.locations, currency)} />
      </Card>
      <Card
        title={t('statistics.categories')}
        icon="pricetags-outline"
        tone="green"
        action={covered}
        style={desktop && { flex: 2 }}
      >
        <Ranking rows={stats.topCategories} />
      </Card>
    </SideBySide>
  );
}
