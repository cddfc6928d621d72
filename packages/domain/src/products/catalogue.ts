import * as z from 'zod';
import { endpoint } from '../endpoint';
import { decimal, id, pageQuery, pageSchema } from '../fields';
import { offerSchema } from '../offers';
import { productSchema } from './products';

export const catalogueItemSchema = productSchema.extend({
  currency: z.string(),
  /** What a unit costs today at the minimum order quantity; null if no offer covers that quantity. */
  offerPrice: decimal.nullable(),
  /** Today's offers, by quantity. The last band has no `maxQty`. */
  offers: z.array(offerSchema.extend({ maxQty: z.number().nullable() })),
});
export type CatalogueItem = z.infer<typeof catalogueItemSchema>;

const catalogueQuery = pageQuery.extend({ sellerId: id.optional() });
export type CatalogueQuery = z.output<typeof catalogueQuery>;

export const catalogueApi = {
  list: endpoint({
    method: 'GET',
    path: '/marketplace/catalogue',
    summary: 'Active products of active sellers, featured first in their order, with offer prices',
    access: 'marketplace',
    query: catalogueQuery,
    response: pageSchema(catalogueItemSchema),
  }),
};
