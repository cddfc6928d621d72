import { FORECAST_LOOKS_BACK, FORECAST_NEEDS_PERIODS } from '@seller-console/domain/statistics';
import type { Period, Statistics } from '@seller-console/domain/statistics';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';
import { Column, FittedAmount, IconButton, Notice, Row, Text } from '@/components';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { useSeller } from '@/services/session-store';
import { chartPeriods } from './chart-geometry';
import { FORECAST_DASHES, SalesChart } from './SalesChart';

const DATE_PATTERNS: Record<Period, { axis: string; full: string }> = {
  day: { axis: 'D MMM', full: 'ddd D MMM YYYY' },
  week: { axis: 'D MMM', full: 'D MMM YYYY' },
  month: { axis: 'MMM ’YY', full: 'MMMM YYYY' },
  year: { axis: 'YYYY', full: 'YYYY' },
};

function Key({ label, color, dashes }: { label: string; color: string; dashes?: string }): ReactElement {
  return (
    <Row style={{ flexShrink: 1 }}>
      <Svg width={18} height={4}>
        <Line x1={0} x2={18} y1={2} y2={2} stroke={color} strokeWidth={2.5} strokeDasharray={dashes} />
      </Svg>
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

/** The sales line and its forecast, with the figure of the period that is touched. */
export function SalesTrend({ stats }: { stats: Statistics }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const format = useFormat();
  const { currency } = useSeller();
  const periods = useMemo(() => chartPeriods(stats), [stats]);
  const running = stats.series.length - 1;
  const [chosen, choose] = useState(running);
  const selected = Math.min(chosen, periods.length - 1);
  const { start = '', sales, forecast } = periods[selected] ?? {};

  const patterns = DATE_PATTERNS[stats.period];
  const nameOf = (date: string): string =>
    t(`statistics.point.${stats.period}`, { date: format.date(date, patterns.full) });
  const period = nameOf(start);
  return (
    <>
      <Row gap="none">
        <Column gap="none" grow aria-live="polite">
          <FittedAmount variant="hero">{format.money(sales ?? forecast ?? '0')}</FittedAmount>
          <Text variant="caption">
            {selected < running
              ? period
              : t(sales ? 'statistics.soFar' : 'statistics.forecastFor', { period })}
          </Text>
        </Column>
        <IconButton
          icon="chevron-back"
          label={t('statistics.earlier')}
          disabled={selected === 0}
          onPress={() => choose(selected - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('statistics.later')}
          disabled={selected === periods.length - 1}
          onPress={() => choose(selected + 1)}
        />
      </Row>
      <SalesChart periods={periods} datePattern={patterns.axis} selected={selected} onSelect={choose} />
      <Row wrap gap="lg" style={{ rowGap: space.xs }}>
        <Key label={t('statistics.salesIn', { currency })} color={theme.chart} />
        {stats.forecast && (
          <Key label={t('statistics.forecast')} color={theme.tones.orange.solid} dashes={FORECAST_DASHES} />
        )}
        {stats.forecast?.map((point) => (
          <Text key={point.start} variant="caption">
            {`${t('statistics.forecastFor', { period: nameOf(point.start) })}: `}
            <Text variant="label">{format.money(point.sales)}</Text>
          </Text>
        ))}
      </Row>
      {!stats.forecast && (
        <Notice
          tone="grey"
          title={t('statistics.notEnoughData')}
          message={t('statistics.notEnoughDataHint', {
            needed: FORECAST_NEEDS_PERIODS,
            lookedAt: FORECAST_LOOKS_BACK + 1,
          })}
        />
      )}
    </>
  );
}
