import { conflict, foldCase, invalidField, localDate, notFound, type Instant } from '@seller-console/domain';
import { lastReturnDay, type NewReturn, type ReturnTimelineEntry } from '@seller-console/domain/returns';
import { newId } from '../../platform/ids';
import { indexForSearch } from '../../platform/search-entries';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { claimMedia } from '../media';
import { alertToDecision } from '../notifications';
import { readSettings } from './settings';
import type { ReturnRow } from './tables';

function lockLine({ db, seller }: SellerTransaction, lineId: string) {
  return db
    .selectFrom('order_lines as line')
    .innerJoin('orders', (on) =>
      on.onRef('orders.seller_id', '=', 'line.seller_id').onRef('orders.id', '=', 'line.order_id'),
    )
    .select(['order_id', 'number', 'buyer_company', 'orders.placed_at', 'delivered_at', 'status'])
    .select(['line.id', 'product_id', 'name', 'sku', 'qty', 'unit_price'])
    .where('line.seller_id', '=', seller.id)
    .where('line.id', '=', lineId)
    .forNoKeyUpdate('orders')
    .executeTakeFirstOrThrow(() => notFound('order line'));
}
type Line = Awaited<ReturnType<typeof lockLine>>;

async function refuseExcess({ db, seller }: SellerTransaction, line: Line, qty: number): Promise<void> {
  const { taken } = await db
    .selectFrom('returns')
    .select(({ fn }) => fn.sum<number | null>('qty').as('taken'))
    .where('seller_id', '=', seller.id)
    .where('order_id', '=', line.order_id)
    .where('order_line_id', '=', line.id)
    .where('status', '<>', 'ended')
    .executeTakeFirstOrThrow();
  const returnable = line.qty - (taken ?? 0);
  if (qty <= returnable) return;
  const message = `${returnable} of the ${line.qty} on this line can still be returned.`;
  throw conflict('return_exceeds_line', message, { returnable });
}

function timeOfRequest(requestedAt: Instant | undefined, deliveredAt: Instant): Instant {
  const now = new Date().toISOString();
  if (requestedAt === undefined) return now;
  const at = new Date(requestedAt).toISOString();
  if (at >= deliveredAt && at <= now) return at;
  throw invalidField('requestedAt', 'Give a time between the delivery and now.');
}

export async function requestReturn(tx: SellerTransaction, request: NewReturn): Promise<ReturnRow> {
  const [line, settings] = await Promise.all([lockLine(tx, request.orderLineId), readSettings(tx)]);
  if (line.delivered_at === null) {
    throw conflict('not_delivered', `Order #${line.number} is ${line.status}, so nothing can be returned.`);
  }
  const at = timeOfRequest(request.requestedAt, line.delivered_at);
  const lastDay = lastReturnDay(line.delivered_at, settings.window_days, tx.seller.timeZone);
  if (localDate(at, tx.seller.timeZone) > lastDay) {
    throw conflict('return_window_closed', `The last day to ask for a return was ${lastDay}.`, { lastDay });
  }
  const qty = request.qty ?? line.qty;
  const photoIds = [...new Set(request.photoIds)];
  await Promise.all([refuseExcess(tx, line, qty), claimMedia(tx, photoIds, 'photoIds')]);

  const id = newId();
  const asked: ReturnTimelineEntry = { event: 'requested', actor: line.buyer_company, note: null, at };
  const body = `${line.buyer_company} asks to return ${qty} × ${line.name}.`;
  const row = await tx.db
    .insertInto('returns')
    .values({
      seller_id: tx.seller.id,
      id,
      order_id: line.order_id,
      order_line_id: line.id,
      order_number: line.number,
      order_placed_at: line.placed_at,
      buyer_company: line.buyer_company,
      product_id: line.product_id,
      product_name: line.name,
      sku: line.sku,
      line_qty: line.qty,
      unit_price: line.unit_price,
      search_key: foldCase(`#${line.number} ${line.buyer_company} ${line.name} ${line.sku}`),
      qty,
      reason: request.reason,
      photo_ids: photoIds,
      window_ends_on: lastDay,
      timeline: JSON.stringify([asked]),
      created_at: at,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  indexForSearch(tx, 'returns', id);
  alertToDecision(tx, { kind: 'return', recordId: id, title: 'Return requested', body });
  tx.count('returns.requested', 1);
  tx.changed('returns');
  return row;
}
