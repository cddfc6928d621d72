import type { Moment } from 'moment';
// Without zone data: the server loads every zone, and the app is sent the one that it needs.
import moment from 'moment-timezone/moment-timezone.js';

/** A day on the seller's calendar, as YYYY-MM-DD. */
export type LocalDate = string;
/** An instant, as ISO 8601 in UTC. */
export type Instant = string;

const DATE = 'YYYY-MM-DD';

export function inZone(instant: Instant | Date | number, timeZone: string): Moment {
  return moment.tz(new Date(instant), timeZone);
}

export function localDate(instant: Instant | Date | number, timeZone: string): LocalDate {
  return inZone(instant, timeZone).format(DATE);
}

export function today(timeZone: string): LocalDate {
  return localDate(Date.now(), timeZone);
}

export function startOfDate(date: LocalDate, timeZone: string): Instant {
  return moment.tz(date, DATE, timeZone).toISOString();
}

/** The first instant after `date`, for ranges that include their last day. */
export function endOfDate(date: LocalDate, timeZone: string): Instant {
  return startOfDate(addDays(date, 1), timeZone);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);
}

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** Teaches this process one zone, in moment-timezone's packed form. */
export function addTimeZone(packedRules: string): void {
  moment.tz.add(packedRules);
}
