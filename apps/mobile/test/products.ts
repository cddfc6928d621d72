import type { Product } from '@seller-console/domain/products';

export const KITCHEN = { id: '00000000-0000-7000-8000-0000000000c1', name: 'Kitchen' };

export function testProduct(fields: Partial<Product> = {}): Product {
  return {
    id: '00000000-0000-7000-8000-0000000000a1',
    sellerId: '00000000-0000-7000-8000-000000000002',
    name: 'Enamel mug',
    sku: 'MUG-1',
    categoryId: KITCHEN.id,
    description: '',
    imageIds: [],
    unitPrice: '12.50',
    moq: 1,
    stock: 10,
    lowStockThreshold: 5,
    lowStock: false,
    status: 'active',
    featured: false,
    updatedAt: '2026-03-01T00:00:00.000Z',
    ...fields,
  };
}
