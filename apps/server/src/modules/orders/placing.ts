import {
  conflict,
  invalidField,
  parseAmount,
  shareOf,
  WHOLE,
  withinAmountLimit,
  type Instant,
  type Minor,
} from '@seller-console/domain';
import type { NewOrder, OrderTimelineEntry } from '@seller-console/domain/orders';
import { sql } from 'kysely';
import { arrayOf } from '../../platform/database/connection';
import { newId } from '../../platform/ids';
import { indexForSearch } from '../../platform/search-entries';
import { pinSeller, type SellerTransaction } from '../../platform/seller-transaction';
import { alertToDecision } from '../notifications';
import { offerPrices } from '../offers';
import type { ProductRow } from '../products';
import { recordSales } from '../statistics';
import { needsOf, searchKeyOf, summaryOf } from './derived';
import { readOrder } from './reading';
import { ORDER_ROW, type LineRow, type OrderRow, type OrderWithLines } from './tables';

type Orderable = Pick<ProductRow, 'id' | 'name' | 'sku' | 'category_id' | 'unit_price' | 'moq' | 'status'> & {
  image_id: string | null;
};

export async function orderableProducts(
  tx: SellerTransaction,
  ids: string[],
): Promise<Map<string, Orderable>> {
  const { rows } = await sql<Orderable>`
    select id, name, sku, category_id, unit_price, moq, status, image_ids[1] as image_id from products
    where seller_id = ${tx.seller.id} and id = any(${arrayOf('uuid', ids)})
    order by id for key share`.execute(tx.db);
  return new Map(rows.map((product) => [product.id, product]));
}

export function requireOnSale(product: Orderable, field: string): void {
  if (product.status !== 'active') throw invalidField(field, `${product.name} is not on sale.`);
}

export function requireMinimum(product: Orderable, qty: number, field: string): void {
  if (qty < product.moq) throw invalidField(field, `The minimum order of ${product.name} is ${product.moq}.`);
}

async function priceLines(
  tx: SellerTransaction,
  order: NewOrder,
  products: Map<string, Orderable>,
  placedAt: Instant,
): Promise<LineRow[]> {
  const { currency } = tx.seller;
  const lines = order.lines.map(({ productId, qty, unitPrice }, position): LineRow => {
    const field = `lines.${position}`;
    const product = products.get(productId);
    if (!product) throw invalidField(`${field}.productId`, 'This seller has no such product.');
    requireOnSale(product, `${field}.productId`);
    requireMinimum(product, qty, `${field}.qty`);
    const { name, sku, category_id, image_id } = product;
    const unit_price = unitPrice
      ? parseAmount(unitPrice, currency, `${field}.unitPrice`)
      : product.unit_price;
    return {
      id: newId(),
      position,
      product_id: productId,
      category_id,
      name,
      sku,
      image_id,
      qty,
      unit_price,
      line_total: 0,
    };
  });

  const atListPrice = lines.filter((line) => !order.lines[line.position]?.unitPrice);
  const offered = await offerPrices(
    tx,
    atListPrice.map((line) => ({ productId: line.product_id, qty: line.qty, listPrice: line.unit_price })),
    placedAt,
  );
  for (const [index, line] of atListPrice.entries()) line.unit_price = offered[index] ?? line.unit_price;
  for (const line of lines) {
    line.line_total = withinAmountLimit(line.unit_price * line.qty, currency, `lines.${line.position}.qty`);
  }
  return lines;
}

function feeOn(
  tx: SellerTransaction,
  subtotal: Minor,
  feeAmount?: string,
): Pick<OrderRow, 'fee' | 'fee_part' | 'fee_whole'> {
  if (!feeAmount) {
    const rate = tx.services.settings.feeRate;
    return { fee: shareOf(subtotal, rate, WHOLE, 'half-up'), fee_part: rate, fee_whole: WHOLE };
  }
  const fee = parseAmount(feeAmount, tx.seller.currency, 'feeAmount');
  if (fee > subtotal) throw invalidField('feeAmount', 'The fee cannot be more than the subtotal.');
  return { fee, fee_part: fee, fee_whole: Math.max(subtotal, 1) };
}

async function placedBefore(tx: SellerTransaction, ref: string): Promise<OrderWithLines | undefined> {
  const { rows } = await sql<{ id: string }>`
    select id from orders where seller_id = ${tx.seller.id} and ref = ${ref}`.execute(tx.db);
  return rows[0] && readOrder(tx, rows[0].id);
}

export async function placeOrder(tx: SellerTransaction, order: NewOrder): Promise<OrderWithLines> {
  const productIds = order.lines.map((line) => line.productId);
  const [, earlier, products] = await Promise.all([
    pinSeller(tx),
    placedBefore(tx, order.ref),
    orderableProducts(tx, productIds),
  ]);
  if (earlier) return earlier;
  const { id: sellerId, currency, status } = tx.seller;
  if (status !== 'active') throw conflict('seller_not_active', 'This seller is not taking orders.');

  const placedAt = new Date(order.placedAt ?? Date.now()).toISOString();
  const lines = await priceLines(tx, order, products, placedAt);
  const summary = summaryOf(lines, currency);
  const placed: OrderTimelineEntry = { event: 'placed', actor: order.buyerCompany, note: null, at: placedAt };

  const insert = tx.db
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
      ...summary,
      ...needsOf(lines),
      ...feeOn(tx, summary.subtotal, order.feeAmount),
      search_key: searchKeyOf({ ref: order.ref, buyer_company: order.buyerCompany, tracking_no: null }),
      payment_ref: order.paymentRef,
      placed_at: placedAt,
      timeline: JSON.stringify([placed]),
    })
    .onConflict((clash) => clash.columns(['seller_id', 'ref']).doNothing())
    .modifyEnd(sql`returning ${ORDER_ROW}`);
  const [row] = (await tx.db.executeQuery<OrderRow>(insert.compile())).rows;
  // A twin request won the race, and has now committed.
  if (!row) return placeOrder(tx, order);

  const body = `#${row.number} from ${row.buyer_company}`;
  tx.defer(
    sql`
      insert into order_lines (seller_id, order_id, placed_at,
        id, position, product_id, category_id, name, sku, image_id, qty, unit_price, line_total)
      select ${sellerId}, ${row.id}, ${placedAt},
        id, position, product_id, category_id, name, sku, image_id, qty, unit_price, line_total
      from json_populate_recordset(null::order_lines, ${JSON.stringify(lines)})`.compile(tx.db),
  );
  indexForSearch(tx, 'orders', row.id);
  alertToDecision(tx, { kind: 'order', recordId: row.id, title: 'New order', body });
  recordSales(tx, { ...row, lines }, 1);
  tx.count('orders.placed', 1);
  tx.count('sales', row.subtotal);
  tx.changed('orders');
  return { ...row, lines };
}
