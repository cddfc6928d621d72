import { wholeNumber } from '@seller-console/domain';
import { adjustmentReason, movementNote, type StockPosition } from '@seller-console/domain/inventory';
import * as z from 'zod';

export const adjustmentMode = z.enum(['add', 'remove', 'count']);
export type AdjustmentMode = z.infer<typeof adjustmentMode>;

const common = { reason: adjustmentReason, note: movementNote };

// Phones' number pads have no minus sign, so the direction is a choice and the quantity is never negative.
export const adjustmentForm = z.discriminatedUnion('mode', [
  z.object({ mode: z.enum(['add', 'remove']), quantity: wholeNumber(1), ...common }),
  z.object({ mode: z.literal('count'), quantity: wholeNumber(0), ...common }),
]);
export type AdjustmentForm = z.infer<typeof adjustmentForm>;

/** The movement that the form comes to. `basis` is the product as it stood when the counting began. */
export function deltaOf(
  { mode, quantity }: Pick<AdjustmentForm, 'mode' | 'quantity'>,
  basis: StockPosition,
): number {
  return { add: quantity, remove: -quantity, count: quantity - basis.onShelf }[mode];
}

export function signed(units: number, format: (value: number) => string): string {
  return `${units > 0 ? '+' : units < 0 ? '−' : ''}${format(Math.abs(units))}`;
}
