import type { OrderStatus } from '@seller-console/domain/orders';
import { sql, type RawBuilder } from 'kysely';
import type { SellerScope } from './seller-scope';

/** Counts by status, and amounts in minor units. `sales` is of orders that are not cancelled. */
export type TotalName =
  | `orders.${OrderStatus}`
  | `returns.${'requested' | 'approved' | 'ended' | 'received' | 'refunded'}`
  | 'sales'
  | 'delivered_sales'
  | 'delivered_fees'
  | 'refunds'
  | 'paid_out';

export type Totals = (name: TotalName) => number;

/** Each total is spread over slots, one per connection in the main, so writers rarely wait for each other. */
export function additionToTotals(sellerId: string, deltas: Map<TotalName, number>): RawBuilder<unknown> {
  return sql`
    insert into totals (seller_id, name, slot, value)
    select ${sellerId}, name, pg_backend_pid() % 16, delta
    from unnest(${[...deltas.keys()]}::text[], ${[...deltas.values()]}::bigint[]) as change (name, delta)
    order by name
    on conflict (seller_id, name, slot) do update set value = totals.value + excluded.value`;
}

/** All of a seller's totals at one instant, at a cost that history does not raise. */
export async function readTotals({ db, seller }: SellerScope): Promise<Totals> {
  const { rows } = await sql<{ name: TotalName; value: number }>`
    select name, sum(value) as value from totals where seller_id = ${seller.id} group by name`.execute(db);
  const values = new Map(rows.map((row) => [row.name, row.value]));
  return (name) => values.get(name) ?? 0;
}
