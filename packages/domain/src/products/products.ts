import * as z from 'zod';
import { endpoint } from '../endpoint';
import { decimal, flag, id, idParams, instant, pageQuery, pageSchema, searchText } from '../fields';
import { text, wholeNumber } from '../fields';
import { productStatus } from './status';

export const MAX_PRODUCT_IMAGES = 8;

export const productFields = z.object({
  name: text(3, 120),
  categoryId: z.guid('Choose a category.').toLowerCase(),
  description: text(0, 10_000).optional(),
  imageIds: z.array(id).max(MAX_PRODUCT_IMAGES, `Add at most ${MAX_PRODUCT_IMAGES} images.`).optional(),
  unitPrice: decimal.regex(/^[\d.]*[1-9]/, 'The price must be more than 0.'),
  moq: wholeNumber(1),
  sku: text(1, 64),
  stock: wholeNumber(0),
  lowStockThreshold: wholeNumber(0),
});
export type ProductFields = z.output<typeof productFields>;

/** Stock is absent, because it changes only through movements. */
export const productChanges = productFields
  .omit({ stock: true })
  .extend({ featured: z.boolean('Give true or false.') })
  .partial();
export type ProductChanges = z.output<typeof productChanges>;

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

const productCountsSchema = z.record(z.enum([...productStatus.options, 'featured']), z.number());
export type ProductCounts = z.infer<typeof productCountsSchema>;

const statusChange = {
  method: 'POST',
  access: 'owner',
  params: idParams,
  response: productSchema,
  topics: ['products'],
} as const;

export const productApi = {
  list: endpoint({
    method: 'GET',
    path: '/products',
    summary: 'Products by name, with every word of `q` in the name or SKU; archived ones only when asked for',
    access: 'member',
    query: productQuery,
    response: pageSchema(productSchema),
    topics: ['products', 'stock'],
  }),
  counts: endpoint({
    method: 'GET',
    path: '/products/counts',
    summary: 'How many products have each status, and how many are featured',
    access: 'member',
    response: productCountsSchema,
    topics: ['products'],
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
  update: endpoint({
    method: 'PATCH',
    path: '/products/:id',
    summary: 'Change the given fields; never the stock',
    access: 'owner',
    params: idParams,
    body: productChanges,
    response: productSchema,
    topics: ['products'],
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/products/:id',
    summary: 'Delete a product or, if it has orders, archive it',
    access: 'owner',
    params: idParams,
    response: productSchema.extend({ deleted: z.boolean() }),
    topics: ['products'],
  }),
  publish: endpoint({ ...statusChange, path: '/products/:id/publish', summary: 'Show a product to buyers' }),
  pause: endpoint({ ...statusChange, path: '/products/:id/pause', summary: 'Take a product off sale' }),
  restore: endpoint({
    ...statusChange,
    path: '/products/:id/restore',
    summary: 'Make an archived product a draft',
  }),
};
