import { inZone, type Instant } from '@seller-console/domain';
import type { Order } from '@seller-console/domain/orders';
import type { CsvRow } from '../../platform/http/csv';
import type { SellerContext } from '../../platform/seller-scope';
import { presentOrder } from './presenting';
import type { OrderHead } from './tables';

type Cell = (order: Order, localTime: (at: Instant | null) => string | null) => CsvRow[number];

const COLUMNS: Record<string, Cell> = {
  Order: (order) => order.number,
  Reference: (order) => order.ref,
  Status: (order) => order.status,
  Placed: (order, localTime) => localTime(order.placedAt),
  Buyer: (order) => order.buyerCompany,
  Country: (order) => order.buyerCountry,
  Lines: (order) => order.lineCount,
  Units: (order) => order.units,
  Currency: (order) => order.currency,
  Subtotal: (order) => order.subtotal,
  Fee: (order) => order.feeAmount,
  Refunded: (order) => order.refundedAmount,
  'Amount due': (order) => order.payoutAmount,
  'Tracking number': (order) => order.trackingNo,
  Carrier: (order) => order.carrier,
  Shipped: (order, localTime) => localTime(order.shippedAt),
  Delivered: (order, localTime) => localTime(order.deliveredAt),
  'Cancel reason': (order) => order.cancelReason,
};

export const EXPORT_HEADINGS = Object.keys(COLUMNS);

export async function* exportRows(
  batches: AsyncIterable<OrderHead[]>,
  seller: SellerContext,
): AsyncGenerator<CsvRow[]> {
  const cells = Object.values(COLUMNS);
  const localTime = (at: Instant | null) => at && inZone(at, seller.timeZone).format('YYYY-MM-DD HH:mm');
  for await (const rows of batches) {
    yield rows
      .map((row) => presentOrder(row, seller))
      .map((order) => cells.map((cell) => cell(order, localTime)));
  }
}
