import type { Instant, LocalDate, Minor } from '@seller-console/domain';
import type { PayoutStatus } from '@seller-console/domain/payments';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

declare module '../../platform/database/connection' {
  interface Tables {
    payouts: PayoutsTable;
  }
}

export interface PayoutsTable {
  seller_id: string;
  id: string;
  status: Generated<PayoutStatus>;
  scheduled_for: LocalDate;
  subtotal: Minor;
  fees: Minor;
  refunds: Minor;
  amount: GeneratedAlways<Minor>;
  order_count: number;
  failure_reason: string | null;
  paid_at: Instant | null;
  created_at: Generated<Instant>;
}
export type PayoutRow = Selectable<PayoutsTable>;
