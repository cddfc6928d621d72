import { conflict, invalidField, shareOf, withinAmountLimit } from '@seller-console/domain';
import type { Amendment } from '@seller-console/domain/orders';
import { sql } from 'kysely';
import { pinSeller, type SellerTransaction } from '../../platform/seller-transaction';
import { notify } from '../notifications';
import { recordSales } from '../statistics';
import { summaryOf } from './derived';
import { orderableProducts, requireMinimum, requireOnSale } from './placing';
import { readLockedOrder } from './reading';
import { saveOrder } from './saving';
import type { LineRow, OrderWithLines } from './tables';

interface Change {
  before: LineRow;
  after: LineRow;
}

/** Only the lines whose quantity really changes. Each keeps the unit price that it was placed at. */
async function changesIn(
  tx: SellerTransaction,
  order: OrderWithLines,
  amendment: Amendment,
): Promise<Change[]> {
  const unnamed = new Map(order.lines.map((line) => [line.id, line]));
  const products = await orderableProducts(
    tx,
    order.lines.map((line) => line.product_id),
  );
  return amendment.lines.flatMap(({ id, qty }, index) => {
    const before = unnamed.get(id);
    const product = before && products.get(before.product_id);
    if (!before || !product) throw invalidField(`lines.${index}.id`, 'Name lines of this order, each once.');
    unnamed.delete(id);
    if (qty === before.qty) return [];
    const field = `lines.${index}.qty`;
    if (qty > before.qty) requireOnSale(product, field);
    if (qty > 0) requireMinimum(product, qty, field);
    const line_total = withinAmountLimit(qty * before.unit_price, tx.seller.currency, field);
    return [{ before, after: { ...before, qty, line_total } }];
  });
}

export async function amendOrder(
  tx: SellerTransaction,
  id: string,
  amendment: Amendment,
): Promise<OrderWithLines> {
  await pinSeller(tx);
  const order = await readLockedOrder(tx, id);
  if (order.status !== 'placed') {
    throw conflict('invalid_status', `Order #${order.number} is ${order.status}, so it cannot be amended.`);
  }
  const changes = await changesIn(tx, order, amendment);
  if (changes.length === 0) return order;

  const changed = new Map(changes.map(({ after }) => [after.id, after]));
  const lines = order.lines.map((line) => changed.get(line.id) ?? line).filter((line) => line.qty > 0);
  const summary = summaryOf(lines, tx.seller.currency);
  const fee = shareOf(summary.subtotal, order.fee_part, order.fee_whole, 'half-up');
  const note = changes.map(({ before, after }) => `${before.name}: ${before.qty} → ${after.qty}`).join('\n');
  const body = `${order.buyer_company} changed #${order.number}.`;

  const amended = saveOrder(
    tx,
    { ...order, lines },
    { ...summary, fee, revision: order.revision + 1 },
    { event: 'amended', actor: order.buyer_company, note },
  );
  await sql`
      with change as (
        select id, qty, line_total from json_populate_recordset(null::order_lines, ${JSON.stringify([...changed.values()])})
      ), removed as (
        delete from order_lines
        where seller_id = ${tx.seller.id} and order_id = ${id} and id in (select id from change where qty = 0)
      )
      update order_lines set qty = change.qty, line_total = change.line_total from change
      where seller_id = ${tx.seller.id} and order_id = ${id} and order_lines.id = change.id and change.qty > 0`.execute(
    tx.db,
  );
  recordSales(tx, order, -1);
  recordSales(tx, { ...order, lines }, 1);
  notify(tx, [{ kind: 'order', recordId: id, title: 'Order changed', body }]);
  tx.count('sales', summary.subtotal - order.subtotal);
  return amended;
}
