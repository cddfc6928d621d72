import * as z from 'zod';
import { id } from '../fields';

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
