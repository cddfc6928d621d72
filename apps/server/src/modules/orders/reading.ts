import { notFound } from '@seller-console/domain';
import { sql } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import type { SellerTransaction } from '../../platform/seller-transaction';
import type { OrderWithLines } from './tables';

export async function readOrder({ db, seller }: SellerScope, id: string): Promise<OrderWithLines> {
  const { rows } = await sql<OrderWithLines>`
    select orders.*, (
      select json_agg(line) from (
        select id, position, product_id, category_id, name, sku, qty, unit_price, line_total from order_lines
        where seller_id = orders.seller_id and order_id = orders.id order by position
      ) as line
    ) as lines
    from orders where seller_id = ${seller.id} and id = ${id}`.execute(db);
  if (!rows[0]) throw notFound('order');
  return rows[0];
}

export async function lockOrder({ db, seller }: SellerTransaction, id: string): Promise<void> {
  await sql`select from orders where seller_id = ${seller.id} and id = ${id} for no key update`.execute(db);
}

/** Two statements, because one that had waited for the lock would still see the lines from before. */
export async function readLockedOrder(tx: SellerTransaction, id: string): Promise<OrderWithLines> {
  await lockOrder(tx, id);
  return readOrder(tx, id);
}
