import { expect, test } from 'vitest';
import { nextPayoutDay } from '.';

test.each([
  ['2026-12-31', '2027-01-01'],
  ['2027-01-01', '2027-01-08'],
  ['2027-01-02', '2027-01-08'],
  ['2027-01-03', '2027-01-08'],
])('the payout day after %s is %s', (today, friday) => {
  expect(nextPayoutDay(today)).toBe(friday);
});
