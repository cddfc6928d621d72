import { foldCase, invalidField, sum, withinAmountLimit } from '@seller-console/domain';
import type { LineRow, Needs, OrderRow } from './tables';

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

export function needsOf(lines: LineRow[]): Needs {
  const units = new Map<string, number>();
  for (const { product_id, qty } of lines) units.set(product_id, (units.get(product_id) ?? 0) + qty);
  return { needed_products: [...units.keys()], needed_units: [...units.values()] };
}

/** Drops spaces, because a tracking number is printed in groups and scanned without them. */
export function searchForm(text: string): string {
  return foldCase(text).replace(/\s+/g, '');
}

export function searchKeyOf(order: Pick<OrderRow, 'ref' | 'buyer_company' | 'tracking_no'>): string {
  return [order.ref, order.buyer_company, order.tracking_no ?? ''].map(searchForm).join(' ');
}
