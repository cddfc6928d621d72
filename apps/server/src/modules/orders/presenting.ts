import { formatAmount } from '@seller-console/domain';
import { amountDue, type Order, type OrderDetail } from '@seller-console/domain/orders';
import type { SellerContext } from '../../platform/seller-scope';
import type { OrderHead, OrderWithLines } from './tables';

export function presentOrder(row: OrderHead, { id: sellerId, currency }: SellerContext): Order {
  return {
    id: row.id,
    sellerId,
    number: String(row.number),
    ref: row.ref,
    buyerCompany: row.buyer_company,
    buyerCountry: row.buyer_country,
    buyerLat: row.buyer_lat,
    buyerLng: row.buyer_lng,
    status: row.status,
    revision: row.revision,
    lineCount: row.line_count,
    units: row.units,
    firstItemName: row.first_item_name,
    firstItemImageId: row.first_item_image_id,
    subtotal: formatAmount(row.subtotal, currency),
    feeAmount: formatAmount(row.fee, currency),
    refundedAmount: formatAmount(row.refunded, currency),
    payoutAmount: formatAmount(amountDue(row), currency),
    currency,
    trackingNo: row.tracking_no,
    carrier: row.carrier,
    cancelReason: row.cancel_reason,
    paymentRef: row.payment_ref,
    placedAt: row.placed_at,
    shippedAt: row.shipped_at,
    deliveredAt: row.delivered_at,
  };
}

export function presentOrderDetail(order: OrderWithLines, seller: SellerContext): OrderDetail {
  const { currency } = seller;
  return Object.assign(presentOrder(order, seller), {
    address: order.address,
    timeline: order.timeline,
    lines: order.lines.map((line) => ({
      id: line.id,
      orderId: order.id,
      productId: line.product_id,
      categoryId: line.category_id,
      name: line.name,
      sku: line.sku,
      imageId: line.image_id,
      qty: line.qty,
      unitPrice: formatAmount(line.unit_price, currency),
      lineTotal: formatAmount(line.line_total, currency),
    })),
  });
}
