import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextReturnStep, refundCap } from '.';
import { MAX_AMOUNT, WHOLE } from '../money';

test('the cap is the largest whole amount that keeps both the return and its line within their limits', () => {
  const amount = fc.maxSafeNat().map((value) => value % MAX_AMOUNT);
  const goods = fc.record({ value: amount, earlier: fc.oneof(fc.constant(0), amount) });
  const property = fc.property(goods, goods, fc.nat(WHOLE), (returned, line, feeRate) => {
    const allows = (refund: number): boolean =>
      [returned, line].every(
        ({ value, earlier }) =>
          BigInt(earlier + refund) * BigInt(WHOLE) <= BigInt(value) * BigInt(WHOLE - feeRate),
      );
    const { max, value, fee, earlier } = refundCap(returned, line, feeRate);
    expect(max === 0 || allows(max)).toBe(true);
    expect(allows(max + 1)).toBe(false);
    expect(max).toBe(Math.max(0, value - fee - earlier));
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
});

const at = '2026-03-31T15:30:00.000Z';
test.each([
  ['requested', null, false, 'decide'],
  ['approved', null, false, 'receive'],
  ['received', at, false, 'refund'],
  ['received', at, true, 'await_refund'],
  ['refunded', null, false, 'receive'],
  ['refunded', at, false, 'none'],
  ['ended', null, false, 'none'],
] as const)('%s, received at %s, refund pending %s: next is %s', (status, receivedAt, pending, step) => {
  expect(nextReturnStep({ status, receivedAt }, pending)).toBe(step);
});
