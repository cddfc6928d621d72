import { foldCase, invalidField, sum, withinAmountLimit } from '@seller-console/domain';
import type { LineRow, OrderRow } from './tables';

type LineSummary = Pick<
  OrderRow,
  'subtotal' | 'line_count' | 'units' | 'first_item_name' | 'first_item_image_id'
>;

/** What an order's row keeps of its lines. */
export function summaryOf(lines: LineRow[], currency: string): LineSummary {
  const [first] = lines;
  if (!first) throw invalidField('lines', 'An order needs a line. The seller can cancel it instead.');
  return {
    subtotal: withinAmountLimit(sum(lines.map((line) => line.line_total)), currency, 'lines'),
    line_count: lines.length,
    units: sum(lines.map((line) => line.qty)),
    first_item_name: first.name,
    first_item_image_id: first.image_id,
  };
}

/** Drops spaces, because a tracking number is printed in groups and scanned without them. */
export function searchForm(text: string): string {
  return foldCase(text).replace(/\s+/g, '');
}

export function searchKeyOf(order: Pick<OrderRow, 'ref' | 'buyer_company' | 'tracking_no'>): string {
  return [order.ref, order.buyer_company, order.tracking_no ?? ''].map(searchForm).join(' ');
}
