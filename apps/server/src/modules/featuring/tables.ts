import type { Instant, LocalDate } from '@seller-console/domain';

declare module '../products/tables' {
  interface ProductsTable {
    featured_at: Instant | null;
    featured_ends_on: LocalDate | null;
    featured_ends_at: Instant | null;
    unfeatured_at: Instant | null;
  }
}
