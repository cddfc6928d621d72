import { currencyScale } from './currencies';
import { invalidField } from './refusal';

/** A whole number of a currency's smallest unit. Never fractional. */
export type Minor = number;
/** Hundredths of a percent: 1250 is 12.5%. */
export type BasisPoints = number;

/** The most that one price, line or order may come to. Sums of them stay exact up to 2^53. */
export const MAX_AMOUNT: Minor = 10 ** 13;
export const WHOLE: BasisPoints = 10_000;

const DECIMAL = /^(-?)(\d+)(?:\.(\d+))?$/;

/** Shifts a decimal string by `scale` places; null if it is not a number or a digit would be lost. */
export function scaleDecimal(text: string, scale: number): number | null {
  const [, sign, whole, fraction = ''] = DECIMAL.exec(text) ?? [];
  if (whole === undefined || /[1-9]/.test(fraction.slice(scale))) return null;
  const units = Number(whole + fraction.slice(0, scale).padEnd(scale, '0'));
  return sign && units > 0 ? -units : units;
}

export function formatDecimal(units: number, scale: number): string {
  if (!Number.isSafeInteger(units)) throw new RangeError(`${units} is not a whole number of units`);
  const digits = String(Math.abs(units)).padStart(scale + 1, '0');
  const text = scale === 0 ? digits : `${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
  return units < 0 ? `-${text}` : text;
}

export function tooManyDecimals(currency: string): string {
  const scale = currencyScale(currency);
  return scale === 0 ? `${currency} has no decimals.` : `${currency} takes at most ${scale} decimals.`;
}

/** Reads an amount that a caller sent, refusing in the name of `field`. */
export function parseAmount(text: string, currency: string, field = 'amount'): Minor {
  if (!DECIMAL.test(text)) throw invalidField(field, 'Enter an amount such as 12.50.');
  const amount = scaleDecimal(text, currencyScale(currency));
  if (amount === null) throw invalidField(field, tooManyDecimals(currency));
  return withinAmountLimit(amount, currency, field);
}

export function withinAmountLimit(amount: Minor, currency: string, field: string): Minor {
  if (Math.abs(amount) <= MAX_AMOUNT) return amount;
  throw invalidField(field, `An amount can be at most ${formatAmount(MAX_AMOUNT, currency)} ${currency}.`);
}

/** Reads an amount that the server wrote, which may be a total beyond `MAX_AMOUNT`. */
export function toMinor(text: string, currency: string): Minor {
  const amount = scaleDecimal(text, currencyScale(currency));
  if (amount === null) throw new RangeError(`${text} is not an amount of ${currency}`);
  return amount;
}

/** The API's form of an amount: "12.50", "849", "3.702". */
export function formatAmount(amount: Minor, currency: string): string {
  return formatDecimal(amount, currencyScale(currency));
}

export function parsePercent(text: string, field = 'percent'): BasisPoints {
  const rate = scaleDecimal(text, 2);
  if (rate === null || rate < 0 || rate > WHOLE) {
    throw invalidField(field, 'Enter a percentage from 0 to 100, with at most 2 decimals.');
  }
  return rate;
}

export function formatPercent(rate: BasisPoints): string {
  return formatDecimal(rate, 2).replace(/\.?0+$/, '');
}

/** `amount × numerator ÷ denominator` for values of 0 or more, exact at any size. */
export function shareOf(
  amount: Minor,
  numerator: number,
  denominator: number,
  rounding: 'half-up' | 'down',
): Minor {
  const divisor = BigInt(denominator);
  const doubled = 2n * BigInt(amount) * BigInt(numerator) + (rounding === 'half-up' ? divisor : 0n);
  return Number(doubled / (2n * divisor));
}

export function percentOf(amount: Minor, rate: BasisPoints, rounding: 'half-up' | 'down'): Minor {
  return shareOf(amount, rate, WHOLE, rounding);
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
