import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyShelfEdit, type ShelfEdit } from './shelf';

const IDS = [...'abcdefgh'];
const productId = fc.constantFrom(...IDS);
const position = fc.nat(10);
const edits: fc.Arbitrary<ShelfEdit> = fc.oneof(
  fc.record({ action: fc.constant('add'), productIds: fc.array(productId), position }),
  fc.record({ action: fc.constant('remove'), productId }),
  fc.record({ action: fc.constant('move'), productId, position }),
  fc.record({ action: fc.constant('swap'), productId, replacementId: productId }),
);

function namedBy(edit: ShelfEdit): string[] {
  if (edit.action === 'add') return edit.productIds;
  return edit.action === 'swap' ? [edit.productId, edit.replacementId] : [edit.productId];
}

test('an edit repeats no product, and leaves the ones that it does not name in their order', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(IDS), edits, (shelf, edit) => {
      const after = applyShelfEdit(shelf, edit);
      const unnamed = (ids: string[]) => ids.filter((id) => !namedBy(edit).includes(id));
      expect(new Set(after).size).toBe(after.length);
      expect(unnamed(after)).toEqual(unnamed(shelf));
    }),
    { seed: 24 },
  );
});

test.each<[ShelfEdit, string]>([
  [{ action: 'move', productId: 'a', position: 2 }, 'bca'],
  [{ action: 'move', productId: 'x', position: 0 }, 'abc'],
  [{ action: 'swap', productId: 'b', replacementId: 'x' }, 'axc'],
  [{ action: 'swap', productId: 'y', replacementId: 'x' }, 'abcx'],
  [{ action: 'add', productIds: ['x', 'c'], position: 0 }, 'xabc'],
])('%j turns abc into %s', (edit, expected) => {
  expect(applyShelfEdit([...'abc'], edit).join('')).toBe(expected);
});
