import fc from 'fast-check';
import moment from 'moment';
import { describe, expect, test } from 'vitest';
import { addDays } from '../calendar';
import { forecastSales, period, periodStart, seriesStarts } from '.';

const seeded = { seed: 7, numRuns: 500 };

describe('periods', () => {
  const dates = fc.integer({ min: 0, max: 84_000 }).map((days) => addDays('1970-01-01', days));
  const units = fc.constantFrom(...period.options);

  test('start where a calendar with Monday weeks starts them', () => {
    const property = fc.property(units, dates, fc.integer({ min: -30, max: 2 }), (unit, date, offset) => {
      const start = moment.utc(date).startOf(unit === 'week' ? 'isoWeek' : unit);
      expect(periodStart(unit, date, offset)).toBe(start.add(offset, unit).format('YYYY-MM-DD'));
    });
    fc.assert(property, seeded);
  });

  test('a series ends with the running period, across a year end too', () => {
    expect(seriesStarts('week', '2027-01-03').slice(-2)).toEqual(['2026-12-21', '2026-12-28']);
    expect(seriesStarts('month', '2027-01-31')).toHaveLength(13);
    expect(seriesStarts('month', '2027-01-31').slice(-2)).toEqual(['2026-12-01', '2027-01-01']);
  });
});

describe('the forecast', () => {
  test.each([
    ['continues a rise', [0, 0, 100, 200, 300, 0], [400, 500]],
    ['never falls below 0', [300, 200, 100, 0], [0, 0]],
    ['counts the running period as data but does not fit it', [100, 200, 5], [300, 400]],
    ['takes an empty period as 0', [300, 0, 300, 1], [200, 200]],
    ['looks back 8 finished periods only', [9999, 1, 2, 3, 4, 5, 6, 7, 8, 0], [9, 10]],
    ['fits empty periods that follow an older sale', [1, 0, 0, 0, 0, 0, 84, 84, 84, 0], [99, 114]],
    ['rounds half up', [1, 1, 1, 2, 0], [2, 2]],
    ['needs sales in 3 periods', [0, 100, 200, 0], null],
    ['does not count sales older than it looks', [5, 0, 0, 0, 0, 0, 0, 100, 200, 0], null],
  ])('%s', (_name, series, forecast) => {
    expect(forecastSales(series, false)).toEqual(forecast);
  });

  test('fits all 8 periods when the first sale came before the series', () => {
    expect(forecastSales([0, 0, 0, 0, 0, 84, 84, 84, 0], true)).toEqual([99, 114]);
  });

  test('extends a straight line exactly, at any size', () => {
    const amounts = fc.integer({ min: 1, max: 10 ** 14 });
    const property = fc.property(
      amounts,
      amounts,
      fc.integer({ min: 3, max: 12 }),
      (base, step, finished) => {
        const line = Array.from({ length: finished + 2 }, (_, index) => base + step * index);
        expect(forecastSales([...line.slice(0, finished), 0], false)).toEqual(line.slice(finished));
      },
    );
    fc.assert(property, seeded);
  });
});
