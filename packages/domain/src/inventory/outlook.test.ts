import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stockOutlook } from './outlook';

test('days left are of the stock that placed orders leave', () => {
  const facts = { stock: 50, lowStockThreshold: 5, demand: 10, recentlySold: 120 };
  expect(stockOutlook(facts)).toEqual({ daysLeft: 10, suggestedReorder: 86 });
});

test('a well stocked product needs no reorder, and one that does not sell has no days left', () => {
  const facts = { stock: 500, lowStockThreshold: 5, demand: 0, recentlySold: 0 };
  expect(stockOutlook(facts)).toEqual({ daysLeft: null, suggestedReorder: 0 });
});

test('following a suggestion leaves nothing more to reorder', () => {
  const units = fc.nat(100_000);
  const anyFacts = fc.record({ stock: units, lowStockThreshold: units, demand: units, recentlySold: units });
  const property = fc.property(anyFacts, (facts) => {
    const { suggestedReorder } = stockOutlook(facts);
    expect(suggestedReorder).toBeGreaterThanOrEqual(0);
    expect(stockOutlook({ ...facts, stock: facts.stock + suggestedReorder }).suggestedReorder).toBe(0);
  });
  fc.assert(property, { seed: 7 });
});
