import { formatAmount } from '@seller-console/domain';
import { nextReturnStep } from '@seller-console/domain/returns';
import type { Refund, ReturnRequest, ReturnState } from '@seller-console/domain/returns';
import type { RefundRow, ReturnRow } from './tables';

export function returnNumber(row: Pick<ReturnRow, 'number'>): string {
  return `R${row.number}`;
}

export function stateOf(row: ReturnRow): ReturnState {
  return { status: row.status, receivedAt: row.received_at };
}

export function presentReturn(row: ReturnRow, currency: string): ReturnRequest {
  return {
    id: row.id,
    status: row.status,
    receivedAt: row.received_at,
    number: returnNumber(row),
    orderId: row.order_id,
    orderNumber: String(row.order_number),
    orderLineId: row.order_line_id,
    buyerCompany: row.buyer_company,
    productId: row.product_id,
    productName: row.product_name,
    sku: row.sku,
    qty: row.qty,
    lineQty: row.line_qty,
    unitPrice: formatAmount(row.unit_price, currency),
    value: formatAmount(row.qty * row.unit_price, currency),
    refundedAmount: formatAmount(row.refunded, currency),
    currency,
    reason: row.reason,
    photoIds: row.photo_ids,
    nextStep: nextReturnStep(stateOf(row), row.claimed > row.refunded),
    instructions: row.instructions,
    endReason: row.end_reason,
    restocked: row.restocked,
    conditionPhotoIds: row.condition_photo_ids,
    createdAt: row.created_at,
  };
}

export function presentRefund(row: RefundRow, currency: string): Refund {
  return {
    id: row.id,
    returnId: row.return_id,
    orderId: row.order_id,
    amount: formatAmount(row.amount, currency),
    currency,
    status: row.status,
    providerRef: row.provider_ref,
    error: row.error,
    note: row.note,
    actor: row.actor,
    createdAt: row.created_at,
    settledAt: row.settled_at,
  };
}
