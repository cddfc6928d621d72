import { COUNTRY_CODES } from '@seller-console/domain';
import { seriesStarts, statisticsApi, type Period, type Statistics } from '@seller-console/domain/statistics';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, serve } from '../../../test/render-app';
import { chartGeometry, chartPeriods, PLOT } from './chart-geometry';
import { COUNTRY_CENTRES } from './country-centres';
import { markersOf } from './locations';

/** Statistics on 10 April 2026, with `recent` as the sales of the last periods. */
function statsOf(recent: string[], fields: Partial<Statistics> = {}, period: Period = 'month'): Statistics {
  const starts = seriesStarts(period, '2026-04-10');
  const series = starts.map((start, index) => ({
    start,
    sales: recent[index - starts.length + recent.length] ?? '0.00',
  }));
  const totals = { lifetimeSales: recent.length > 0 ? '600.00' : '0.00', paidOut: '0.00', balance: '0.00' };
  return { period, series, forecast: null, locations: [], topCategories: [], ...totals, ...fields };
}

const rising = statsOf(['100.00', '200.00', '300.00', '0.00'], {
  forecast: [
    { start: '2026-04-01', sales: '400.00' },
    { start: '2026-05-01', sales: '500.00' },
  ],
  locations: [
    { country: 'FR', lat: null, lng: null, sales: '250.00', orders: 1 },
    { country: 'BR', lat: -23.6, lng: -46.7, sales: '200.10', orders: 1 },
    { country: 'BR', lat: null, lng: null, sales: '149.90', orders: 1 },
  ],
});

test('check 9: with two months of sales, "Not enough data" stands in for the forecast', async () => {
  serve(statisticsApi.get, statsOf(['100.00', '200.00', '0.00']));
  await renderApp('/statistics?period=month');
  expect(await screen.findByText('Not enough data')).toBeTruthy();
  expect(screen.queryByText('Forecast')).toBeNull();
});

test("each period's figure can be read, the forecast's too, and places add up by country", async () => {
  serve(statisticsApi.get, rising);
  await renderApp('/statistics');
  await screen.findByText('April 2026, so far');
  fireEvent.press(screen.getByRole('button', { name: 'Later period' }));
  expect(screen.root).toHaveTextContent(/\$500\.00May 2026, forecast/);

  const { x } = chartGeometry(chartPeriods(rising), 280);
  const touch = { nativeEvent: { locationX: x(10) + 3 } };
  fireEvent(screen.getByLabelText(/Sales chart/), 'responderGrant', touch);
  expect(screen.root).toHaveTextContent(/\$200\.00February 2026/);
  await screen.findByText('Brazil');
  expect(screen.root).toHaveTextContent(/Brazil\$350\.00France\$250\.00/);
});

test('a new account sees zeros and a hint, in whichever period', async () => {
  serve(statisticsApi.get, ({ query }) => statsOf([], {}, query.period as Period));
  await renderApp('/statistics?period=nonsense');
  await screen.findByText('No sales yet');
  fireEvent.press(screen.getByRole('tab', { name: 'Week' }));
  expect(await screen.findByText('Week of 6 Apr 2026, so far')).toBeTruthy();
});

test('a chart of zeros draws its line along the axis', () => {
  const chart = chartGeometry(chartPeriods(statsOf([])), 300);
  expect(chart.salesLine).toMatch(/^M[\d.,C]+$/);
  expect([chart.y(0), chart.ticks]).toEqual([PLOT.bottom, [0, 1, 2, 3, 4]]);
});

test('orders without coordinates are marked in their country, whichever it is', () => {
  expect(markersOf(rising.locations).slice(0, 2)).toMatchObject([{ lat: 46.6, lng: 2.5 }, { lat: -23.6 }]);
  expect(COUNTRY_CODES.filter((code) => !COUNTRY_CENTRES.has(code))).toEqual([]);
});
