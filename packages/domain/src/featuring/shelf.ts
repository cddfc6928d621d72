import * as z from 'zod';
import { id, wholeNumber } from '../fields';
import { conflict } from '../refusal';

export const MAX_FEATURED = 24;

/** A place on the shelf, counted from 0. One past the end means last. */
const position = wholeNumber(0, MAX_FEATURED);

/** An edit says what the seller meant, so it can be applied to a shelf that another device has changed. */
export const shelfEdit = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('add'),
    productIds: z.array(id).min(1, 'Choose a product.').max(1000),
    position: position.optional(),
  }),
  z.object({ action: z.literal('remove'), productId: id }),
  z.object({ action: z.literal('move'), productId: id, position }),
  z.object({ action: z.literal('swap'), productId: id, replacementId: id }),
]);
export type ShelfEdit = z.infer<typeof shelfEdit>;

function inserted(shelf: readonly string[], productIds: string[], at = shelf.length): string[] {
  const added = new Set(productIds.filter((productId) => !shelf.includes(productId)));
  return [...shelf.slice(0, at), ...added, ...shelf.slice(at)];
}

/** The product ids in display order after an edit. The result may be over the limit: see `checkRoom`. */
export function applyShelfEdit(shelf: readonly string[], edit: ShelfEdit): string[] {
  if (edit.action === 'add') return inserted(shelf, edit.productIds, edit.position);
  const place = shelf.indexOf(edit.productId);
  const others = shelf.filter((productId) => productId !== edit.productId);
  switch (edit.action) {
    case 'remove':
      return others;
    case 'move':
      return place < 0 ? others : inserted(others, [edit.productId], edit.position);
    case 'swap':
      return inserted(others, [edit.replacementId], place < 0 ? undefined : place);
  }
}

export function checkRoom(before: readonly string[], after: readonly string[]): void {
  if (after.length <= MAX_FEATURED) return;
  const free = MAX_FEATURED - before.length;
  const left = free === 0 ? 'no place is' : free === 1 ? 'only 1 place is' : `only ${free} places are`;
  throw conflict('shelf_full', `You can feature ${MAX_FEATURED} products, and ${left} free.`, { free });
}
