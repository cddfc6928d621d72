import type { Instant, Minor } from '@seller-console/domain';
import type { ProductStatus } from '@seller-console/domain/products';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

declare module '../../platform/database/connection' {
  interface Tables {
    categories: { id: string; name: string; name_key: string };
    products: ProductsTable;
  }
}

export interface ProductsTable {
  seller_id: string;
  id: string;
  name: string;
  name_key: string;
  sku: string;
  sku_key: string;
  category_id: string;
  description: Generated<string>;
  image_ids: Generated<string[]>;
  unit_price: Minor;
  moq: number;
  stock: Generated<number>;
  low_stock_threshold: number;
  /** 0 out of stock, 1 low, 2 enough. */
  stock_level: GeneratedAlways<number>;
  status: Generated<ProductStatus>;
  featured_position: number | null;
  updated_at: Generated<Instant>;
}
export type ProductRow = Selectable<ProductsTable>;
