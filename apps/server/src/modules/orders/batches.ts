import { conflict, notFound, Refusal } from '@seller-console/domain';
import {
  MAX_BATCH,
  type BatchOutcome,
  type BatchResult,
  type NamedShipment,
  type PickList,
  type SeenOrder,
} from '@seller-console/domain/orders';
import { sql } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { lockStock } from '../inventory';
import { demandOf } from './demand';
import { readLockedOrders } from './reading';
import type { OrderHead, OrderWithLines } from './tables';
import { acceptOrder, shipOrder } from './transitions';

type LockedOrders = Map<string, OrderWithLines>;

async function lockAll(tx: SellerTransaction, ids: string[]): Promise<LockedOrders> {
  return new Map((await readLockedOrders(tx, ids)).map((order) => [order.id, order]));
}

const unmatched = (refusal: Refusal): BatchOutcome => ({ id: null, number: null, refusal: refusal.toJSON() });

/** Keeps `orders` current, so an order that is named twice is acted on once. */
async function attempt(
  orders: LockedOrders,
  id: string,
  action: (order: OrderWithLines) => OrderWithLines | Promise<OrderWithLines>,
): Promise<BatchOutcome> {
  const order = orders.get(id);
  if (!order) return { ...unmatched(notFound('order')), id };
  const number = String(order.number);
  try {
    orders.set(id, await action(order));
    return { id, number, refusal: null };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { id, number, refusal: error.toJSON() };
  }
}

export async function acceptMany(tx: SellerTransaction, seen: SeenOrder[]): Promise<BatchResult> {
  const orders = await lockAll(
    tx,
    seen.map((order) => order.id),
  );
  // All at once: taking each order's products in turn would break the lock order.
  const productIds = [...orders.values()].flatMap((order) => order.lines.map((line) => line.product_id));
  await lockStock(tx, [...new Set(productIds)]);

  const age = ({ id }: SeenOrder): string => `${orders.get(id)?.placed_at} ${id}`;
  const oldestFirst = [...seen.entries()].sort(
    ([, a], [, b]) => Number(age(a) > age(b)) - Number(age(a) < age(b)),
  );
  const results: BatchOutcome[] = [];
  for (const [index, { id, revision }] of oldestFirst) {
    results[index] = await attempt(orders, id, (order) => acceptOrder(tx, order, revision));
  }
  return { results };
}

/** For each name, the orders that have it as their number or their ref. A leading "#" means the number. */
async function ordersNamed({ db, seller }: SellerScope, names: string[]): Promise<string[][]> {
  const numbers = names.map((name) => /^#?([1-9]\d{0,14})$/.exec(name)?.[1] ?? null);
  const { rows } = await sql<{ ids: string[] }>`
    select to_json(array(
      select id from orders where seller_id = ${seller.id} and number = given.number
      union select id from orders where seller_id = ${seller.id} and ref = given.name
    )) as ids
    from unnest(${names}::text[], ${numbers}::bigint[]) with ordinality as given (name, number, position)
    order by position`.execute(db);
  return rows.map((row) => row.ids);
}

export async function shipMany(tx: SellerTransaction, shipments: NamedShipment[]): Promise<BatchResult> {
  const matches = await ordersNamed(
    tx,
    shipments.map((shipment) => shipment.order),
  );
  const orders = await lockAll(tx, matches.flat());
  const results: BatchOutcome[] = [];
  for (const [index, shipment] of shipments.entries()) {
    const [id, another] = matches[index] ?? [];
    if (!id) {
      results.push(
        unmatched(new Refusal(404, { code: 'not_found', message: `There is no order ${shipment.order}.` })),
      );
    } else if (another) {
      const message = `${shipment.order} is one order's number and another's reference. Ship it from its own page.`;
      results.push(unmatched(conflict('ambiguous_order', message)));
    } else {
      results.push(await attempt(orders, id, (order) => shipOrder(tx, order, shipment)));
    }
  }
  return { results };
}

/** Deals the stock out to the oldest orders first, passing over any that what is left cannot cover. */
export async function ordersInStock(
  scope: SellerScope,
  oldestFirst: AsyncIterable<OrderHead[]>,
): Promise<SeenOrder[]> {
  const covered: SeenOrder[] = [];
  const left = new Map<string, number>();
  for await (const orders of oldestFirst) {
    const demand = await demandOf(
      scope,
      orders.map((order) => order.id),
    );
    for (const { id, revision } of orders) {
      const after = (demand.get(id) ?? []).map(
        ({ productId, needed, available }) =>
          [productId, (left.get(productId) ?? available) - needed] as const,
      );
      if (after.some(([, stock]) => stock < 0)) continue;
      for (const [productId, stock] of after) left.set(productId, stock);
      if (covered.push({ id, revision }) === MAX_BATCH) return covered;
    }
  }
  return covered;
}

/** Goods are named as the shelf names them now, whatever they were called when ordered. */
export async function pickListOf({ db, seller }: SellerScope, orderIds: string[]): Promise<PickList> {
  const [orders, items] = await Promise.all([
    sql<Pick<OrderHead, 'number' | 'status'>>`
      select number, status from orders
      where seller_id = ${seller.id} and id = any(${orderIds}::uuid[]) order by number`.execute(db),
    sql<PickList['items'][number]>`
      select id as "productId", sku, name, qty, orders from products join (
        select product_id as id, sum(qty) as qty, count(distinct order_id) as orders from order_lines
        where seller_id = ${seller.id} and order_id = any(${orderIds}::uuid[]) and not cancelled
        group by product_id
      ) as goods using (id)
      where seller_id = ${seller.id} order by sku_key`.execute(db),
  ]);
  if (orders.rows.length < new Set(orderIds).size) throw notFound('order');
  const picked = orders.rows.filter((order) => order.status !== 'cancelled');
  return { orderNumbers: picked.map((order) => String(order.number)), items: items.rows };
}
