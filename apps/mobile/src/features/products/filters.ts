import type { ProductCounts, ProductQuery } from '@seller-console/domain/products';

export const FILTERS = ['all', 'featured', 'active', 'draft', 'paused', 'archived'] as const;
export type Filter = (typeof FILTERS)[number];

export function filterNamed(name: string | undefined): Filter {
  return FILTERS.find((filter) => filter === name) ?? 'all';
}

export function queryFor(filter: Filter): Pick<ProductQuery, 'status' | 'featured'> {
  if (filter === 'all') return {};
  return filter === 'featured' ? { featured: true } : { status: filter };
}

export function countFor(filter: Filter, counts: ProductCounts): number {
  return filter === 'all' ? counts.draft + counts.active + counts.paused : counts[filter];
}
