import * as z from 'zod';

export const productStatus = z.enum(['draft', 'active', 'paused', 'archived']);
export type ProductStatus = z.infer<typeof productStatus>;

export type ProductAction = 'publish' | 'pause' | 'archive' | 'restore';

export const PRODUCT_ACTIONS: Record<ProductAction, { from: readonly ProductStatus[]; to: ProductStatus }> = {
  publish: { from: ['draft', 'paused'], to: 'active' },
  pause: { from: ['active'], to: 'paused' },
  archive: { from: ['draft', 'active', 'paused'], to: 'archived' },
  restore: { from: ['archived'], to: 'draft' },
};

export function productAllows(status: ProductStatus, action: ProductAction): boolean {
  return PRODUCT_ACTIONS[action].from.includes(status);
}
