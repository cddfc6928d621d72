import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_AMOUNT } from '../money';
import { bandFor, discountedPrice, offerPhase, priceBands, type OfferTerms } from './pricing';

const MARCH = { startsAt: '2026-03-01', endsAt: '2026-03-31' };

test('the discounted price rounds half up, and a unit is never free', () => {
  expect(discountedPrice(105, { type: 'percent', units: 1000 })).toBe(95);
  expect(discountedPrice(999, { type: 'percent', units: 1500 })).toBe(849);
  expect(discountedPrice(1, { type: 'percent', units: 9000 })).toBe(1);
});

test('a percent price is within half a unit of the exact one, at any size', () => {
  const property = fc.property(
    fc.integer({ min: 5, max: MAX_AMOUNT }),
    fc.integer({ min: 100, max: 9000 }),
    (price, units) => {
      const error =
        BigInt(discountedPrice(price, { type: 'percent', units })) * 10_000n -
        BigInt(price) * BigInt(10_000 - units);
      return error > -5000n && error <= 5000n;
    },
  );
  fc.assert(property, { seed: 1 });
});

test('a quantity falls in the band of the highest minimum that it reaches', () => {
  const quantity = fc.integer({ min: 1, max: 40 });
  const property = fc.property(fc.uniqueArray(quantity), quantity, (minimums, qty) => {
    const offers = minimums.map((minQty): OfferTerms => ({ type: 'percent', units: 500, minQty, ...MARCH }));
    const reached = minimums.filter((minQty) => minQty <= qty);
    const band = bandFor(priceBands(offers, 1000, '2026-03-15'), qty);
    return band?.offer.minQty === (reached.length > 0 ? Math.max(...reached) : undefined);
  });
  fc.assert(property, { seed: 1 });
});

test('an offer runs on its first and last days', () => {
  const days = ['2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01'];
  expect(days.map((day) => offerPhase({ ...MARCH, active: true }, day))).toEqual([
    'scheduled',
    'running',
    'running',
    'ended',
  ]);
  expect(offerPhase({ ...MARCH, active: false }, '2026-03-15')).toBe('off');
});
