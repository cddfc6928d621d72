import type { Instant, Minor } from '@seller-console/domain';
import type { OrderStatus, OrderTimelineEntry } from '@seller-console/domain/orders';
import { sql, type Generated, type GeneratedAlways, type JSONColumnType, type Selectable } from 'kysely';

declare module '../../platform/database/connection' {
  interface Tables {
    orders: OrdersTable;
    order_lines: OrderLinesTable;
  }
}

export interface OrdersTable {
  seller_id: string;
  id: string;
  number: GeneratedAlways<number>;
  ref: string;
  buyer_company: string;
  buyer_country: string;
  buyer_lat: number | null;
  buyer_lng: number | null;
  address: string | null;
  status: Generated<OrderStatus>;
  revision: Generated<number>;
  line_count: number;
  units: number;
  first_item_name: string;
  first_item_image_id: string | null;
  subtotal: Minor;
  fee: Minor;
  fee_part: number;
  fee_whole: number;
  refunded: Generated<Minor>;
  tracking_no: string | null;
  carrier: string | null;
  cancel_reason: string | null;
  payment_ref: string;
  placed_at: Instant;
  shipped_at: Instant | null;
  delivered_at: Instant | null;
  timeline: JSONColumnType<OrderTimelineEntry[]>;
  search_key: string;
  needed_products: string[];
  needed_units: number[];
}
/** What a placed order wants of each product. Only SQL reads it. */
export type Needs = Pick<OrdersTable, 'needed_products' | 'needed_units'>;
export type OrderRow = Omit<Selectable<OrdersTable>, keyof Needs>;

/** What a list needs of an order. */
export type OrderHead = Omit<
  OrderRow,
  'seller_id' | 'timeline' | 'address' | 'search_key' | 'fee_part' | 'fee_whole'
>;

export const HEAD = sql`
  id, number, ref, buyer_company, buyer_country, buyer_lat, buyer_lng, status, revision,
  line_count, units, first_item_name, first_item_image_id, subtotal, fee, refunded,
  tracking_no, carrier, cancel_reason, payment_ref, placed_at, shipped_at, delivered_at`;
export const ORDER_ROW = sql`${HEAD}, seller_id, timeline, address, search_key, fee_part, fee_whole`;

export interface OrderLinesTable {
  seller_id: string;
  order_id: string;
  id: string;
  position: number;
  product_id: string;
  category_id: string;
  name: string;
  sku: string;
  image_id: string | null;
  qty: number;
  unit_price: Minor;
  line_total: Minor;
  placed_at: Instant;
  cancelled: Generated<boolean>;
}
export type LineRow = Omit<Selectable<OrderLinesTable>, 'seller_id' | 'order_id' | 'placed_at' | 'cancelled'>;
export type OrderWithLines = OrderRow & { lines: LineRow[] };
