import { productApi } from '@seller-console/domain/products';
import { period as periodName, statisticsApi, type Statistics } from '@seller-console/domain/statistics';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AfterPaint,
  Button,
  Card,
  Fact,
  Figure,
  Loaded,
  Notice,
  Row,
  Screen,
  Segments,
  Text,
} from '@/components';
import { SideBySide } from '@/components/SideBySide';
import { ProductPicker } from '@/features/products';
import { useApi } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { open, useParams, useSetParams } from '@/services/navigation';
import { useSeller } from '@/services/session-store';
import { markersOf, salesByCountry } from './locations';
import { Ranking } from './Ranking';
import { SalesMap } from './SalesMap';
import { SalesTrend } from './SalesTrend';

const FIGURES = [
  { name: 'lifetimeSales', icon: 'trending-up-outline', tone: 'purple' },
  { name: 'paidOut', icon: 'business-outline', tone: 'navy' },
  { name: 'balance', icon: 'wallet-outline', tone: 'orange' },
] as const;

function Lifetime({ stats }: { stats: Statistics }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (!useLayout().wide) {
    return (
      <Card onPress={() => open('Payments')}>
        {FIGURES.map(({ name }) => (
          <Fact
            key={name}
            label={t(`payments.${name}`)}
            value={format.money(stats[name])}
            total={name === 'balance'}
          />
        ))}
      </Card>
    );
  }
  return (
    <Row wrap gap="md" align="stretch">
      {FIGURES.map(({ name, icon, tone }) => (
        <Figure
          key={name}
          label={t(`payments.${name}`)}
          value={format.money(stats[name])}
          icon={icon}
          tone={tone}
          onPress={() => open('Payments')}
        />
      ))}
    </Row>
  );
}

function Breakdown({ stats }: { stats: Statistics }): ReactElement {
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

export default function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const { productId, period: asked } = useParams<'Statistics'>();
  const setParams = useSetParams<'Statistics'>();
  const period = periodName.catch('month').parse(asked);
  const query = useApi(statisticsApi.get, { query: { period, productId } });
  const product = useApi(
    productApi.get,
    { params: { id: productId ?? '' } },
    { enabled: Boolean(productId) },
  );
  const [picking, setPicking] = useState(false);

  const pickButton = (
    <Button
      kind="plain"
      icon="search-outline"
      label={t('statistics.productTrend')}
      onPress={() => setPicking(true)}
    />
  );
  return (
    <Screen
      title={t('statistics.title')}
      subtitle={t('statistics.subtitle')}
      level="section"
      icon="stats-chart-outline"
      overlap={
        <Segments
          label={t('statistics.period')}
          options={periodName.options.map((value) => ({ value, label: t(`statistics.periods.${value}`) }))}
          value={period}
          onChange={(value) => setParams({ period: value })}
        />
      }
    >
      {productId && (
        <Row justify="space-between" wrap>
          <Button
            kind="plain"
            icon="arrow-back"
            label={t('statistics.allProducts')}
            onPress={() => setParams({ productId: undefined })}
          />
          {pickButton}
        </Row>
      )}
      <Loaded query={query}>
        {(stats) => (
          <>
            {Number(stats.lifetimeSales) === 0 && (
              <Notice tone="blue" title={t('statistics.noSales')} message={t('statistics.noSalesHint')} />
            )}
            <Card
              title={product.data?.name ?? t('statistics.sales')}
              icon="pulse-outline"
              tone="purple"
              action={!productId && pickButton}
            >
              <SalesTrend key={`${period} ${productId}`} stats={stats} />
            </Card>
            {!productId && <Lifetime stats={stats} />}
            <AfterPaint>{!productId && <Breakdown stats={stats} />}</AfterPaint>
          </>
        )}
      </Loaded>
      <ProductPicker
        visible={picking}
        title={t('statistics.productTrend')}
        none={t('statistics.noProducts')}
        onPick={({ id }) => {
          setPicking(false);
          setParams({ productId: id });
        }}
        onClose={() => setPicking(false)}
      />
    </Screen>
  );
}
