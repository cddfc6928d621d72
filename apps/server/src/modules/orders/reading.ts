import { notFound, type Minor } from '@seller-console/domain';
import type { OrderStanding } from '@seller-console/domain/orders';
import { sql, type RawBuilder } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { payoutCarrying } from '../payments';
import { SHORTAGES } from './demand';
import { presentOrderDetail } from './presenting';
import { ORDER_ROW, type LineRow, type OrderRow, type OrderWithLines } from './tables';

/**
 * Lists of values cost PostgreSQL half as much to write as objects do. The limit cuts nothing off: it steadies the
 * estimate, which otherwise swings enough as the table grows to have the statement planned on every call.
 */
const LINES = sql`(
  select json_agg(json_build_array(id, position, product_id, category_id, name, sku, image_id, qty, unit_price, line_total))
  from (
    select * from order_lines where seller_id = orders.seller_id and order_id = orders.id limit orders.line_count
  ) as line)`;
type PackedLine = [string, number, string, string, string, string, string | null, number, Minor, Minor];

function unpack(line: PackedLine): LineRow {
  const [id, position, product_id, category_id, name, sku, image_id, qty, unit_price, line_total] = line;
  return { id, position, product_id, category_id, name, sku, image_id, qty, unit_price, line_total };
}

async function readWithLines<Extra = object>(
  { db, seller }: SellerScope,
  ids: RawBuilder<unknown>,
  extra = sql``,
): Promise<(OrderWithLines & Extra)[]> {
  const { rows } = await sql<OrderRow & Extra & { packed: PackedLine[] }>`
    select ${ORDER_ROW}, ${LINES} as packed ${extra}
    from orders where seller_id = ${seller.id} and id = ${ids}`.execute(db);
  return rows.map((row) =>
    Object.assign(row, { lines: row.packed.map(unpack).sort((a, b) => a.position - b.position) }),
  );
}

export async function readOrder(scope: SellerScope, id: string): Promise<OrderWithLines> {
  const [order] = await readWithLines(scope, sql`${id}`);
  if (!order) throw notFound('order');
  return order;
}

export async function readOrderStanding(scope: SellerScope, id: string): Promise<OrderStanding> {
  const standing = sql`,
    case when status = 'delivered' then ${payoutCarrying(sql.ref('orders.id'))} end as payout,
    ${SHORTAGES} as shortages`;
  const [order] = await readWithLines<Pick<OrderStanding, 'payout' | 'shortages'>>(
    scope,
    sql`${id}`,
    standing,
  );
  if (!order) throw notFound('order');
  const { payout, shortages } = order;
  return Object.assign(presentOrderDetail(order, scope.seller), { payout, shortages });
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
  return readWithLines(tx, anyId);
}
