import type { Statistics } from '@seller-console/domain/statistics';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

export const CHART_HEIGHT = 220;
export const PLOT = { left: 46, right: 22, top: 10, bottom: CHART_HEIGHT - 26 };
const LABEL_WIDTH = 64;
/** Keeps the ticks whole, and gives a chart of zeros an axis. */
const LOWEST_CEILING = 4;

/** One period on the chart. The running one has both figures, and the one after it only a forecast. */
export interface ChartPeriod {
  start: string;
  sales?: string;
  forecast?: string;
}

export function chartPeriods({ series, forecast }: Statistics): ChartPeriod[] {
  const periods = new Map<string, ChartPeriod>(series.map((point) => [point.start, point]));
  for (const { start, sales } of forecast ?? [])
    periods.set(start, { ...periods.get(start), start, forecast: sales });
  return [...periods.values()];
}

export interface ChartGeometry {
  x(index: number): number;
  y(amount: string | number): number;
  indexAt(x: number): number;
  ticks: number[];
  /** The periods that there is room to name, counted back from the running one. */
  labelled: number[];
  /** The finished periods. The running one is drawn apart, so that it does not read as a fall. */
  salesLine: string;
  runningLine: string;
  salesArea: string;
  forecastLine: string | null;
}

/** Amounts become floats here, only to be drawn. */
export function chartGeometry(periods: ChartPeriod[], width: number): ChartGeometry {
  const amounts = periods.flatMap(({ sales = 0, forecast = 0 }) => [Number(sales), Number(forecast)]);
  const x = scaleLinear([0, periods.length - 1], [PLOT.left, width - PLOT.right]).clamp(true);
  const y = scaleLinear([0, Math.max(LOWEST_CEILING, ...amounts)], [PLOT.bottom, PLOT.top]).nice(4);
  const pointsOf = (figure: 'sales' | 'forecast'): [number, number][] =>
    periods.flatMap((period, index) => (period[figure] ? [[x(index), y(Number(period[figure]))]] : []));
  const [sales, forecast] = [pointsOf('sales'), pointsOf('forecast')];
  const finished = sales.slice(0, -1);
  const every = Math.ceil(LABEL_WIDTH / Math.max(1, x(1) - x(0)));
  return {
    x,
    y: (amount) => y(Number(amount)),
    indexAt: (position) => Math.round(x.invert(position)),
    ticks: y.ticks(4),
    labelled: [...periods.keys()].filter((index) => (sales.length - 1 - index) % every === 0),
    salesLine: line().curve(curveMonotoneX)(finished) ?? '',
    runningLine: line()(sales.slice(-2)) ?? '',
    salesArea: area().y0(PLOT.bottom).curve(curveMonotoneX)(finished) ?? '',
    // It sets out from the last finished period, since the running one is still short of its total.
    forecastLine: forecast.length > 0 ? line()([...finished.slice(-1), ...forecast]) : null,
  };
}
