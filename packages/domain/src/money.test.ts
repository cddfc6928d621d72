import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatAmount,
  formatPercent,
  MAX_AMOUNT,
  parseAmount,
  parsePercent,
  percentOf,
  WHOLE,
} from './money';
import { readTypedNumber } from './typed-numbers';

const seeded = { seed: 2, numRuns: 500 };
const amounts = fc.integer({ min: 0, max: MAX_AMOUNT });
const rates = fc.integer({ min: 0, max: WHOLE });

test('an amount survives being written and read, at every scale', () => {
  const signed = fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT });
  fc.assert(
    fc.property(signed, fc.constantFrom('JPY', 'USD', 'KWD'), (amount, currency) => {
      expect(parseAmount(formatAmount(amount, currency), currency)).toBe(amount);
    }),
    seeded,
  );
  expect([formatAmount(1250, 'USD'), formatAmount(849, 'JPY'), formatAmount(-2, 'KWD')]).toEqual([
    '12.50',
    '849',
    '-0.002',
  ]);
});

test('an amount with too many decimals, or past the limit, is refused', () => {
  expect(() => parseAmount('10.5', 'JPY')).toThrow('JPY has no decimals.');
  expect(() => parseAmount('1.005', 'USD')).toThrow('at most 2 decimals');
  expect(() => parseAmount('100000000000.01', 'USD')).toThrow('at most 100000000000.00 USD');
});

test('a percentage survives being written and read', () => {
  fc.assert(
    fc.property(rates, (rate) => parsePercent(formatPercent(rate)) === rate),
    seeded,
  );
});

test('a share is rounded as asked, at any size', () => {
  fc.assert(
    fc.property(amounts, rates, (amount, rate) => {
      const excess = (rounding: 'half-up' | 'down') =>
        BigInt(percentOf(amount, rate, rounding)) * 10_000n - BigInt(amount) * BigInt(rate);
      expect(excess('half-up') > -5000n && excess('half-up') <= 5000n).toBe(true);
      expect(excess('down') > -10_000n && excess('down') <= 0n).toBe(true);
    }),
    seeded,
  );
  expect([percentOf(5, 1000, 'half-up'), percentOf(3333, 8500, 'down')]).toEqual([1, 2833]);
});

test.each([
  ['en-US', '.'],
  ['en-IN', '.'],
  ['de-DE', ','],
  ['de-CH', '.'],
  ['fr-FR', ','],
  ['ar-EG', '.'],
] as const)('an amount written as in %s is read back', (locale, mark) => {
  const written = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  fc.assert(
    fc.property(amounts, (units) => {
      expect(readTypedNumber(written.format(formatAmount(units, 'USD') as never), mark, 2)).toEqual({
        ok: true,
        units,
      });
    }),
    seeded,
  );
});

test.each([
  ['12,34', '.', 2, 'ambiguous'],
  ['12.34', ',', 2, 'ambiguous'],
  ['1.234', ',', 3, 'ambiguous'],
  ['1.000', '.', 2, 'too_many_decimals'],
  ['1e3', '.', 2, 'not_a_number'],
] as const)('%s with the mark %s at scale %i is not guessed at', (typed, mark, scale, fault) => {
  expect(readTypedNumber(typed, mark, scale)).toEqual({ ok: false, fault });
});
