import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { typography } from '@/constants/typography';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { CHART_HEIGHT, chartGeometry, PLOT, type ChartPeriod } from './chart-geometry';

export const FORECAST_DASHES = '6 5';

const MAGNITUDES = [
  [1e9, 'billions'],
  [1e6, 'millions'],
  [1e3, 'thousands'],
] as const;

interface SalesChartProps {
  periods: ChartPeriod[];
  /** How the axis writes a period's first day. */
  datePattern: string;
  selected: number;
  onSelect(index: number): void;
}

export function SalesChart({ periods, datePattern, selected, onSelect }: SalesChartProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(280);
  const chart = useMemo(() => chartGeometry(periods, width), [periods, width]);
  const { sales, forecast } = periods[selected] ?? {};

  const touch = (event: GestureResponderEvent): void => onSelect(chart.indexAt(event.nativeEvent.locationX));
  const short = (amount: number): string => {
    const [unit, name] = MAGNITUDES.find(([least]) => amount >= least) ?? [];
    return unit ? t(`statistics.${name}`, { value: format.number(amount / unit) }) : format.number(amount);
  };
  const label = {
    fill: theme.muted,
    fontFamily: typography.caption.fontFamily,
    fontSize: typography.tag.fontSize,
  };
  const stroke = { fill: 'none', strokeWidth: 2.5, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  const dot = { cx: chart.x(selected), r: 5, stroke: theme.card, strokeWidth: 2 };

  return (
    <View
      accessible
      role="img"
      aria-label={t('statistics.chart')}
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
      onPointerMove={(event) => onSelect(chart.indexAt(event.nativeEvent.offsetX))}
    >
      <View style={{ position: 'absolute', pointerEvents: 'none' }}>
        <Svg width={width} height={CHART_HEIGHT}>
          {chart.ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={PLOT.left}
                x2={width - PLOT.right}
                y1={chart.y(tick)}
                y2={chart.y(tick)}
                stroke={theme.border}
              />
              <SvgText {...label} x={PLOT.left - 8} y={chart.y(tick) + 4} textAnchor="end">
                {short(tick)}
              </SvgText>
            </G>
          ))}
          {periods.map(
            ({ start }, index) =>
              chart.labelled.includes(index) && (
                <SvgText key={start} {...label} x={chart.x(index)} y={CHART_HEIGHT - 6} textAnchor="middle">
                  {format.date(start, datePattern)}
                </SvgText>
              ),
          )}
          <Path d={chart.salesArea} fill={theme.chart} fillOpacity={0.12} />
          <Line x1={dot.cx} x2={dot.cx} y1={PLOT.top} y2={PLOT.bottom} stroke={theme.controlBorder} />
          <Path {...stroke} d={chart.salesLine} stroke={theme.chart} />
          <Path
            {...stroke}
            d={chart.runningLine}
            stroke={theme.chart}
            strokeOpacity={0.45}
            strokeDasharray="0.1 6"
          />
          {chart.forecastLine && (
            <Path
              {...stroke}
              d={chart.forecastLine}
              stroke={theme.tones.orange.solid}
              strokeDasharray={FORECAST_DASHES}
            />
          )}
          {forecast && <Circle {...dot} cy={chart.y(forecast)} fill={theme.tones.orange.solid} />}
          {sales && <Circle {...dot} cy={chart.y(sales)} fill={theme.chart} />}
        </Svg>
      </View>
    </View>
  );
}
