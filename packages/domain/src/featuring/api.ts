import * as z from 'zod';
import { endpoint } from '../endpoint';
import { date, decimal, id, idParams, instant, pageSchema } from '../fields';
import { catalogueItemSchema, productSchema } from '../products';
import { MAX_FEATURED, shelfEdit } from './shelf';

/** How far back suggestions look. */
export const SUGGESTION_DAYS = 30;

export const featuredProductSchema = productSchema.extend({
  featuredAt: instant,
  /** The last day on the shelf, on the seller's calendar. */
  endsOn: date.nullable(),
});
export type FeaturedProduct = z.infer<typeof featuredProductSchema>;

const sold = z.object({ units: z.number(), sales: decimal });

export const featureResultSchema = z.object({
  productId: id,
  /** Whole days since it was featured. */
  days: z.number(),
  since: sold,
  /** The same length of time before. Null under a day, or if the product is not that old. */
  before: sold.nullable(),
});
export type FeatureResult = z.infer<typeof featureResultSchema>;

export const suggestionSchema = z.object({
  product: productSchema,
  reason: z.enum(['selling_well', 'slow']),
  /** Sold in the last `SUGGESTION_DAYS`. */
  units: z.number(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

const shelfOrder = z
  .array(id)
  .max(MAX_FEATURED, `You can feature at most ${MAX_FEATURED} products.`)
  .refine((ids) => new Set(ids).size === ids.length, 'Name each product once.');

const shelf = pageSchema(featuredProductSchema);
const change = { path: '/featured', access: 'owner', response: shelf, topics: ['products'] } as const;

export const featuringApi = {
  list: endpoint({
    method: 'GET',
    path: '/featured',
    summary: 'Featured products in display order',
    access: 'member',
    response: shelf,
    topics: ['products', 'stock'],
  }),
  replace: endpoint({
    ...change,
    method: 'PUT',
    summary: 'Set the whole shelf; with `expected`, only if it is still that list',
    body: z.object({ productIds: shelfOrder, expected: shelfOrder.optional() }),
  }),
  edit: endpoint({
    ...change,
    method: 'PATCH',
    summary: 'Add, remove, move or swap, keeping whatever else has changed on the shelf',
    body: shelfEdit,
  }),
  setEnd: endpoint({
    ...change,
    method: 'PATCH',
    path: '/featured/:id',
    summary: "Set or clear a featured product's last day",
    params: idParams,
    body: z.object({ endsOn: date.nullable() }),
  }),
  preview: endpoint({
    method: 'GET',
    path: '/featured/preview',
    summary: 'The shelf as the marketplace catalogue serves it to buyers',
    access: 'member',
    response: pageSchema(catalogueItemSchema),
    topics: ['seller', 'products', 'stock', 'offers'],
  }),
  results: endpoint({
    method: 'GET',
    path: '/featured/results',
    summary: "Each featured product's sales since it was featured, and for as long before",
    access: 'member',
    response: pageSchema(featureResultSchema),
    topics: ['products', 'orders'],
  }),
  suggestions: endpoint({
    method: 'GET',
    path: '/featured/suggestions',
    summary: 'Products worth featuring, each with its reason',
    access: 'member',
    response: pageSchema(suggestionSchema),
    topics: ['products', 'stock'],
  }),
  backdate: endpoint({
    method: 'POST',
    path: '/marketplace/sellers/:sellerId/featured/:id/backdate',
    summary: 'Record that a feature began earlier, for a shelf carried over from another system',
    access: 'marketplace',
    params: idParams.extend({ sellerId: id }),
    body: z.object({ featuredAt: instant }),
    response: shelf,
  }),
};
