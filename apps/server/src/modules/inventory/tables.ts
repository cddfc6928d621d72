import type { Instant } from '@seller-console/domain';
import type { MovementReason } from '@seller-console/domain/inventory';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

declare module '../../platform/database/connection' {
  interface Tables {
    stock_movements: StockMovementsTable;
  }
}

export interface StockMovementsTable {
  seller_id: string;
  product_id: string;
  seq: GeneratedAlways<number>;
  id: Generated<string>;
  delta: number;
  stock_after: number;
  reason: MovementReason;
  order_id: string | null;
  note: string | null;
  actor: string;
  at: Generated<Instant>;
}
export type MovementRow = Selectable<StockMovementsTable>;
export type Movement = Omit<MovementRow, 'seller_id' | 'seq'>;
