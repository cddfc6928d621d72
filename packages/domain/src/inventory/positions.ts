import * as z from 'zod';
import { endpoint } from '../endpoint';
import { flag, id, idParams, pageQuery, pageSchema, searchText } from '../fields';
import { productStatus } from '../products';

export const inventoryItemSchema = z.object({
  id,
  name: z.string(),
  sku: z.string(),
  imageId: id.nullable(),
  status: productStatus,
  stock: z.number(),
  lowStockThreshold: z.number(),
  lowStock: z.boolean(),
  /** Units in placed orders. */
  demand: z.number(),
  /** Units in processing orders: taken from stock, but still on the shelf. */
  toShip: z.number(),
  recentlySold: z.number(),
  daysLeft: z.number().nullable(),
  suggestedReorder: z.number(),
});
export type InventoryItem = z.infer<typeof inventoryItemSchema>;

export const stockPositionSchema = inventoryItemSchema.extend({
  /** What a count should find: `stock` plus `toShip`. */
  onShelf: z.number(),
  /** Rises with every movement of the product. */
  revision: z.number(),
});
export type StockPosition = z.infer<typeof stockPositionSchema>;

export const inventoryQuery = pageQuery.extend({ q: searchText.optional(), low: flag.optional() });
export type InventoryQuery = z.output<typeof inventoryQuery>;

export const inventoryCountsSchema = z.object({
  products: z.number(),
  /** Active and paused products at or below their threshold, those that are out included. */
  low: z.number(),
  out: z.number(),
  units: z.number(),
});
export type InventoryCounts = z.infer<typeof inventoryCountsSchema>;

export const inventoryApi = {
  list: endpoint({
    method: 'GET',
    path: '/inventory',
    summary: 'Products by stock: out of stock, then low, then the rest, and drafts last',
    access: 'member',
    query: inventoryQuery,
    response: pageSchema(inventoryItemSchema),
    topics: ['products', 'stock', 'orders'],
  }),
  counts: endpoint({
    method: 'GET',
    path: '/inventory/counts',
    summary: 'How many products and units there are, and how many products are low or out',
    access: 'member',
    response: inventoryCountsSchema,
    topics: ['products', 'stock'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/products/:id/stock',
    summary: "One product's stock, with what open orders ask of it",
    access: 'member',
    params: idParams,
    response: stockPositionSchema,
    topics: ['products', 'stock', 'orders'],
  }),
};
