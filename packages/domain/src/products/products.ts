import * as z from 'zod';
import { endpoint } from '../endpoint';
import { decimal, flag, id, idParams, instant, pageQuery, pageSchema, searchText } from '../fields';
import { text, wholeNumber } from '../fields';

export const MAX_PRODUCT_IMAGES = 8;

export const productStatus = z.enum(['draft', 'active', 'paused', 'archived']);
export type ProductStatus = z.infer<typeof productStatus>;

export const productFields = z.object({
  name: text(3, 120),
  categoryId: id,
  description: text(0, 10_000).optional(),
  imageIds: z.array(id).max(MAX_PRODUCT_IMAGES, `Add at most ${MAX_PRODUCT_IMAGES} images.`).optional(),
  unitPrice: decimal.regex(/^[\d.]*[1-9]/, 'The price must be more than 0.'),
  moq: wholeNumber(1),
  sku: text(1, 64),
  stock: wholeNumber(0),
  lowStockThreshold: wholeNumber(0),
});
export type ProductFields = z.output<typeof productFields>;

export const productSchema = productFields.required().extend({
  id,
  sellerId: id,
  status: productStatus,
  lowStock: z.boolean(),
  featured: z.boolean(),
  updatedAt: instant,
});
export type Product = z.infer<typeof productSchema>;

export const productQuery = pageQuery.extend({
  q: searchText.optional(),
  status: productStatus.optional(),
  featured: flag.optional(),
});
export type ProductQuery = z.output<typeof productQuery>;

export const productApi = {
  list: endpoint({
    method: 'GET',
    path: '/products',
    summary: 'Products by name; archived ones only when asked for',
    access: 'member',
    query: productQuery,
    response: pageSchema(productSchema),
    topics: ['products', 'stock'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/products/:id',
    summary: 'One product',
    access: 'member',
    params: idParams,
    response: productSchema,
    topics: ['products', 'stock'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/products',
    summary: 'Create a draft with its opening stock',
    access: 'owner',
    body: productFields,
    response: productSchema,
    topics: ['products'],
  }),
  publish: endpoint({
    method: 'POST',
    path: '/products/:id/publish',
    summary: 'Show a product to buyers',
    access: 'owner',
    params: idParams,
    response: productSchema,
    topics: ['products'],
  }),
};
