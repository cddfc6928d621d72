import * as z from 'zod';
import { addDays, type LocalDate } from '../calendar';

export const period = z.enum(['day', 'week', 'month', 'year']);
export type Period = z.infer<typeof period>;

/** How many periods a series has, the running one included. None is shorter than the forecast needs. */
export const SERIES_LENGTH: Record<Period, number> = { day: 30, week: 12, month: 13, year: 9 };

/** The first day of the period that holds `date`, or of the one `offset` periods later. Weeks start on Monday. */
export function periodStart(unit: Period, date: LocalDate, offset = 0): LocalDate {
  const day = new Date(date);
  const firstOf = (year: number, month: number): LocalDate =>
    new Date(Date.UTC(year, month)).toISOString().slice(0, 10);
  switch (unit) {
    case 'day':
      return addDays(date, offset);
    case 'week':
      return addDays(date, 7 * offset - ((day.getUTCDay() + 6) % 7));
    case 'month':
      return firstOf(day.getUTCFullYear(), day.getUTCMonth() + offset);
    case 'year':
      return firstOf(day.getUTCFullYear() + offset, 0);
  }
}

/** The first day of each period in the series that ends with the one holding `until`. */
export function seriesStarts(unit: Period, until: LocalDate): LocalDate[] {
  const length = SERIES_LENGTH[unit];
  return Array.from({ length }, (_, index) => periodStart(unit, until, index + 1 - length));
}
