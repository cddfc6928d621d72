import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, idParams, instant, MAX_QUANTITY, pageQuery, pageSchema, text, wholeNumber } from '../fields';

export const movementReason = z.enum(['restock', 'correction', 'order', 'return']);
export type MovementReason = z.infer<typeof movementReason>;

/** The `details` of an `insufficient_stock` refusal list one of these for each short product. */
export const shortageSchema = z.object({
  productId: id,
  name: z.string(),
  sku: z.string(),
  needed: z.number(),
  available: z.number(),
});
export type Shortage = z.infer<typeof shortageSchema>;

export const movementSchema = z.object({
  id,
  productId: id,
  delta: z.number(),
  stockAfter: z.number(),
  reason: movementReason,
  orderId: id.nullable(),
  orderNumber: z.string().nullable(),
  note: z.string().nullable(),
  actor: z.string(),
  at: instant,
});
export type StockMovement = z.infer<typeof movementSchema>;

/** The other reasons belong to orders and returns, which write their own movements. */
export const adjustmentReason = z.enum(['restock', 'correction'], 'Choose restock or correction.');

export const movementNote = text(0, 500);

export const adjustmentFields = z.object({
  delta: wholeNumber(-MAX_QUANTITY).refine((delta) => delta !== 0, 'Enter a change other than 0.'),
  reason: adjustmentReason,
  note: movementNote.optional(),
});
export type Adjustment = z.output<typeof adjustmentFields>;

/** The product's `onShelf` and `revision` when the counting began. */
export const countBasis = z.object({
  onShelf: wholeNumber(0, Number.MAX_SAFE_INTEGER),
  revision: wholeNumber(0, Number.MAX_SAFE_INTEGER),
});

export const countFields = z.object({
  counted: wholeNumber(0),
  basis: countBasis.optional(),
  reason: adjustmentReason.default('correction'),
  note: movementNote.optional(),
});
export type ShelfCount = z.output<typeof countFields>;

export const movementApi = {
  list: endpoint({
    method: 'GET',
    path: '/products/:id/movements',
    summary: "A product's stock movements, newest first",
    access: 'member',
    params: idParams,
    query: pageQuery,
    response: pageSchema(movementSchema),
    topics: ['stock'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/products/:id/movements',
    summary: 'Add to or take from stock',
    access: 'owner',
    params: idParams,
    body: adjustmentFields,
    response: movementSchema,
    topics: ['stock'],
  }),
  count: endpoint({
    method: 'POST',
    path: '/products/:id/counts',
    summary: 'Set stock from a shelf count, allowing for accepted goods and for sales since `basis`',
    access: 'owner',
    params: idParams,
    body: countFields,
    response: movementSchema,
    topics: ['stock'],
  }),
};
