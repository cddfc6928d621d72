import { productApi } from '@seller-console/domain/products';
import { period as periodName, statisticsApi } from '@seller-console/domain/statistics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AfterPaint, Button, Card, Loaded, Notice, Row, Screen } from '@/components';
import { Segments } from '@/components/choices';
import { ProductPicker } from '@/features/products';
import { useApi } from '@/hooks/useApi';
import { useParams, useSetParams } from '@/services/navigation';
import { Breakdown } from './Breakdown';
import { Lifetime } from './Lifetime';
import { SalesTrend } from './SalesTrend';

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
