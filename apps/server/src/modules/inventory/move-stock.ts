import { randomUUID } from 'node:crypto';
import { conflict, invalidField, MAX_QUANTITY, notFound } from '@seller-console/domain';
import type { MovementReason, Shortage } from '@seller-console/domain/inventory';
import { sql } from 'kysely';
import { arrayOf } from '../../platform/database/connection';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { notify } from '../notifications';
import type { ProductRow } from '../products';
import type { Movement } from './tables';

export interface StockChange {
  productId: string;
  delta: number;
}

export interface MovementCause {
  reason: MovementReason;
  orderId?: string;
  note?: string | null;
}

type LockedStock = Pick<ProductRow, 'id' | 'name' | 'sku' | 'stock' | 'low_stock_threshold' | 'status'>;

export async function lockStock(tx: SellerTransaction, productIds: string[]): Promise<LockedStock[]> {
  const { rows } = await sql<LockedStock>`
    select id, name, sku, stock, low_stock_threshold, status from products
    where seller_id = ${tx.seller.id} and id = any(${arrayOf('uuid', productIds)})
    order by id for no key update`.execute(tx.db);
  return rows;
}

function refuseShortages(products: LockedStock[], deltaOf: (product: LockedStock) => number): void {
  const shortages = products
    .filter((product) => product.stock + deltaOf(product) < 0)
    .map((product): Shortage => {
      const { id, name, sku, stock } = product;
      return { productId: id, name, sku, needed: -deltaOf(product), available: stock };
    });
  if (shortages.length === 0) return;
  const list = shortages.map(
    (short) => `${short.name} (${short.needed} needed, ${short.available} available)`,
  );
  throw conflict('insufficient_stock', `Not enough stock: ${list.join('; ')}.`, { shortages });
}

/** Fires on crossing the threshold and again on reaching 0, so going back above it re-arms the alert. */
function raisesAlert({ status, stock, low_stock_threshold: threshold }: LockedStock, after: number): boolean {
  const onSale = status === 'active' || status === 'paused';
  return onSale && ((stock > threshold && after <= threshold) || (stock > 0 && after === 0));
}

/** The only way that stock changes: one movement for each product, all or nothing. It refuses before it writes. */
export async function moveStock(
  tx: SellerTransaction,
  changes: StockChange[],
  cause: MovementCause,
): Promise<Movement[]> {
  const deltas = new Map<string, number>();
  for (const { productId, delta } of changes) deltas.set(productId, (deltas.get(productId) ?? 0) + delta);
  const products = await lockStock(tx, [...deltas.keys()]);
  if (products.length < deltas.size) throw notFound('product');

  const deltaOf = (product: LockedStock): number => deltas.get(product.id) ?? 0;
  const after = (product: LockedStock): number => product.stock + deltaOf(product);
  refuseShortages(products, deltaOf);
  if (products.some((product) => after(product) > MAX_QUANTITY)) {
    throw invalidField('delta', `Stock can be at most ${MAX_QUANTITY}.`);
  }

  const alerts = products
    .filter((product) => raisesAlert(product, after(product)))
    .map((product) => ({
      kind: 'low_stock' as const,
      recordId: product.id,
      title: after(product) === 0 ? 'Out of stock' : 'Low stock',
      body: `${product.name} has ${after(product)} left.`,
    }));
  const shared = {
    reason: cause.reason,
    order_id: cause.orderId ?? null,
    note: cause.note || null,
    actor: tx.actor,
    at: new Date().toISOString(),
  };
  const movements = products.map((product) => ({
    id: randomUUID(),
    product_id: product.id,
    delta: deltaOf(product),
    stock_after: after(product),
    ...shared,
  }));
  const column = (name: 'id' | 'product_id' | 'delta') =>
    arrayOf(
      name === 'delta' ? 'integer' : 'uuid',
      movements.map((movement) => movement[name]),
    );
  const write = sql`
    with moved as (
      update products set stock = stock + change.delta
      from unnest(${column('id')}, ${column('product_id')}, ${column('delta')}) as change (id, product_id, delta)
      where seller_id = ${tx.seller.id} and products.id = change.product_id
      returning seller_id, change.*, stock
    )
    insert into stock_movements (seller_id, id, product_id, delta, stock_after, reason, order_id, note, actor, at)
    select *, ${shared.reason}, ${shared.order_id}, ${shared.note}, ${shared.actor}, ${shared.at} from moved`;
  tx.defer(write.compile(tx.db));
  notify(tx, alerts);
  tx.changed('stock');
  return movements;
}
