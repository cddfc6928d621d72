import {
  conflict,
  invalidField,
  parseAmount,
  percentOf,
  sum,
  withinAmountLimit,
} from '@seller-console/domain';
import type { NewOrder, OrderTimelineEntry } from '@seller-console/domain/orders';
import { sql } from 'kysely';
import { newId } from '../../platform/ids';
import { pinSeller, type SellerTransaction } from '../../platform/seller-transaction';
import { notify } from '../notifications';
import type { ProductRow } from '../products';
import { readOrder } from './reading';
import type { LineRow, OrderWithLines } from './tables';

type Orderable = Pick<ProductRow, 'id' | 'name' | 'sku' | 'category_id' | 'unit_price' | 'moq' | 'status'>;

async function priceLines(tx: SellerTransaction, order: NewOrder): Promise<LineRow[]> {
  const { currency } = tx.seller;
  const { rows } = await sql<Orderable>`
    select id, name, sku, category_id, unit_price, moq, status from products
    where seller_id = ${tx.seller.id} and id = any(${order.lines.map((line) => line.productId)}::uuid[])
    order by id for key share`.execute(tx.db);
  const products = new Map(rows.map((product) => [product.id, product]));

  return order.lines.map(({ productId, qty, unitPrice }, position) => {
    const field = `lines.${position}`;
    const product = products.get(productId);
    if (!product) throw invalidField(`${field}.productId`, 'This seller has no such product.');
    const { name, sku, category_id, moq } = product;
    if (product.status !== 'active') throw invalidField(`${field}.productId`, `${name} is not on sale.`);
    if (qty < moq) throw invalidField(`${field}.qty`, `The minimum order of ${name} is ${moq}.`);
    const unit_price = unitPrice
      ? parseAmount(unitPrice, currency, `${field}.unitPrice`)
      : product.unit_price;
    const line_total = withinAmountLimit(unit_price * qty, currency, `${field}.qty`);
    return {
      id: newId(),
      position,
      product_id: productId,
      category_id,
      name,
      sku,
      qty,
      unit_price,
      line_total,
    };
  });
}

async function placedBefore(tx: SellerTransaction, ref: string): Promise<OrderWithLines | undefined> {
  const { rows } = await sql<{ id: string }>`
    select id from orders where seller_id = ${tx.seller.id} and ref = ${ref}`.execute(tx.db);
  return rows[0] && readOrder(tx, rows[0].id);
}

export async function placeOrder(tx: SellerTransaction, order: NewOrder): Promise<OrderWithLines> {
  const [, earlier] = await Promise.all([pinSeller(tx), placedBefore(tx, order.ref)]);
  if (earlier) return earlier;
  const { id: sellerId, currency, status } = tx.seller;
  if (status !== 'active') throw conflict('seller_not_active', 'This seller is not taking orders.');

  const lines = await priceLines(tx, order);
  const subtotal = withinAmountLimit(sum(lines.map((line) => line.line_total)), currency, 'lines');
  const fee = order.feeAmount
    ? parseAmount(order.feeAmount, currency, 'feeAmount')
    : percentOf(subtotal, tx.services.settings.feeRate, 'half-up');
  if (fee > subtotal) throw invalidField('feeAmount', 'The fee cannot be more than the subtotal.');
  const placedAt = new Date(order.placedAt ?? Date.now()).toISOString();
  const placed: OrderTimelineEntry = { event: 'placed', actor: order.buyerCompany, note: null, at: placedAt };

  const row = await tx.db
    .insertInto('orders')
    .values({
      seller_id: sellerId,
      id: newId(),
      ref: order.ref,
      buyer_company: order.buyerCompany,
      buyer_country: order.buyerCountry,
      buyer_lat: order.buyerLat ?? null,
      buyer_lng: order.buyerLng ?? null,
      address: order.address || null,
      subtotal,
      fee,
      payment_ref: order.paymentRef,
      placed_at: placedAt,
      timeline: JSON.stringify([placed]),
    })
    .onConflict((clash) => clash.columns(['seller_id', 'ref']).doNothing())
    .returningAll()
    .executeTakeFirst();
  // A twin request won the race, and has now committed.
  if (!row) return placeOrder(tx, order);

  const body = `#${row.number} from ${row.buyer_company}`;
  await Promise.all([
    sql`
      insert into order_lines (seller_id, order_id, placed_at,
        id, position, product_id, category_id, name, sku, qty, unit_price, line_total)
      select ${sellerId}, ${row.id}, ${placedAt},
        id, position, product_id, category_id, name, sku, qty, unit_price, line_total
      from json_populate_recordset(null::order_lines, ${JSON.stringify(lines)})`.execute(tx.db),
    notify(tx, [{ kind: 'order', recordId: row.id, title: 'New order', body }]),
  ]);
  tx.count('orders.placed', 1);
  tx.count('sales', subtotal);
  tx.changed('orders');
  return { ...row, lines };
}
