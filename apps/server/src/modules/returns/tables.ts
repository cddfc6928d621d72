import type { BasisPoints, Instant, LocalDate, Minor } from '@seller-console/domain';
import type { Refund, ReturnStatus, ReturnTimelineEntry } from '@seller-console/domain/returns';
import type { Generated, GeneratedAlways, JSONColumnType, Selectable } from 'kysely';

declare module '../../platform/database/connection' {
  interface Tables {
    refund_settings: SettingsRow & { seller_id: string };
    returns: ReturnsTable;
    refunds: RefundsTable;
  }
}

export interface SettingsRow {
  window_days: number;
  require_return: boolean;
  fee_rate: BasisPoints;
  instructions: string;
}

export interface ReturnsTable {
  seller_id: string;
  id: string;
  number: GeneratedAlways<number>;
  order_id: string;
  order_line_id: string;
  order_number: number;
  order_placed_at: Instant;
  buyer_company: string;
  product_id: string;
  product_name: string;
  sku: string;
  line_qty: number;
  unit_price: Minor;
  search_key: string;
  search_text: GeneratedAlways<string>;
  qty: number;
  reason: string;
  photo_ids: string[];
  window_ends_on: LocalDate;
  status: Generated<ReturnStatus>;
  instructions: string | null;
  end_reason: string | null;
  received_at: Instant | null;
  restocked: Generated<boolean>;
  condition_photo_ids: Generated<string[]>;
  claimed: Generated<Minor>;
  refunded: Generated<Minor>;
  timeline: JSONColumnType<ReturnTimelineEntry[]>;
  created_at: Instant;
}
export type ReturnRow = Selectable<ReturnsTable>;

export interface RefundsTable {
  seller_id: string;
  id: string;
  return_id: string;
  order_id: string;
  payment_ref: string;
  amount: Minor;
  status: Generated<Refund['status']>;
  provider_ref: string | null;
  error: string | null;
  note: string | null;
  actor: string;
  retries: Generated<number>;
  retry_at: Instant;
  created_at: Instant;
  settled_at: Instant | null;
}
export type RefundRow = Omit<Selectable<RefundsTable>, 'retries' | 'retry_at'>;
