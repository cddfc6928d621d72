import { notFound } from '@seller-console/domain';
import type { OrderStanding } from '@seller-console/domain/orders';
import { sql, type RawBuilder } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { payoutCarrying } from '../payments';
import { shortagesOf } from './demand';
import { presentOrderDetail } from './presenting';
import type { OrderWithLines } from './tables';

function selectWithLines<Row>(
  { seller }: SellerScope,
  ids: RawBuilder<unknown>,
  extra = sql``,
): RawBuilder<Row> {
  return sql`
    select orders.*, (
      select json_agg(line) from (
        select id, position, product_id, category_id, name, sku, image_id, qty, unit_price, line_total
        from order_lines where seller_id = orders.seller_id and order_id = orders.id order by position
      ) as line
    ) as lines ${extra}
    from orders where seller_id = ${seller.id} and id = ${ids}`;
}

export async function readOrder(scope: SellerScope, id: string): Promise<OrderWithLines> {
  const { rows } = await selectWithLines<OrderWithLines>(scope, sql`${id}`).execute(scope.db);
  if (!rows[0]) throw notFound('order');
  return rows[0];
}

export async function readOrderStanding(scope: SellerScope, id: string): Promise<OrderStanding> {
  const payout = sql`, case when status = 'delivered' then ${payoutCarrying(sql.ref('orders.id'))} end as payout`;
  type Row = OrderWithLines & Pick<OrderStanding, 'payout'>;
  const [order] = (await selectWithLines<Row>(scope, sql`${id}`, payout).execute(scope.db)).rows;
  if (!order) throw notFound('order');
  const shortages = (await shortagesOf(scope, [order])).get(id) ?? [];
  return { ...presentOrderDetail(order, scope.seller.currency), payout: order.payout, shortages };
}

export async function lockOrder({ db, seller }: SellerTransaction, id: string): Promise<void> {
  await sql`select from orders where seller_id = ${seller.id} and id = ${id} for no key update`.execute(db);
}

/** Two statements, because one that had waited for the lock would still see the lines from before. */
export async function readLockedOrder(tx: SellerTransaction, id: string): Promise<OrderWithLines> {
  const [, order] = await Promise.all([lockOrder(tx, id), readOrder(tx, id)]);
  return order;
}

/** Leaves out ids that are not this seller's. */
export async function readLockedOrders(tx: SellerTransaction, ids: string[]): Promise<OrderWithLines[]> {
  const anyId = sql`any(${ids}::uuid[])`;
  await sql`
    select from orders where seller_id = ${tx.seller.id} and id = ${anyId} order by id for no key update`.execute(
    tx.db,
  );
  return (await selectWithLines<OrderWithLines>(tx, anyId).execute(tx.db)).rows;
}
