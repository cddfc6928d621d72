import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, pageQuery, pageSchema, text } from '../fields';

export const categorySchema = z.object({ id, name: z.string() });
export type Category = z.infer<typeof categorySchema>;

const categoryQuery = pageQuery.extend({ limit: pageQuery.shape.limit.unwrap().optional() });
export type CategoryQuery = z.output<typeof categoryQuery>;

export const categoryApi = {
  list: endpoint({
    method: 'GET',
    path: '/categories',
    summary: "The marketplace's categories, by name; all of them unless `limit` is given",
    access: 'user',
    query: categoryQuery,
    response: pageSchema(categorySchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/marketplace/categories',
    summary: 'Add a category; the same name gives the same category',
    access: 'marketplace',
    body: z.object({ name: text(1, 80) }),
    response: categorySchema,
  }),
};
