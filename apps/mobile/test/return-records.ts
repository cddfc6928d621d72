import type { Refund, RefundSettings, ReturnDetail } from '@seller-console/domain/returns';

const uuid = (serial: number): string => `00000000-0000-7000-8000-${String(serial).padStart(12, '0')}`;
const at = '2026-03-02T10:00:00.000Z';

/** A request to return a 100.00 line, under a restocking fee of 10%. */
export function testReturn(fields: Partial<ReturnDetail> = {}, serial = 1001): ReturnDetail {
  return {
    id: uuid(serial),
    number: `R${serial}`,
    orderId: uuid(10),
    orderNumber: '100001',
    orderLineId: uuid(11),
    buyerCompany: 'Harbour Stores',
    productId: uuid(12),
    productName: 'Enamel teapot',
    productImageId: null,
    sku: 'TEA-1',
    qty: 4,
    lineQty: 4,
    unitPrice: '25.00',
    value: '100.00',
    lineTotal: '100.00',
    refundedAmount: '0.00',
    currency: 'USD',
    reason: 'Arrived cracked',
    photoIds: [],
    conditionPhotoIds: [],
    status: 'requested',
    nextStep: 'decide',
    instructions: null,
    endReason: null,
    restocked: false,
    createdAt: at,
    receivedAt: null,
    refunds: [],
    maxRefund: '90.00',
    cap: { basis: 'return', value: '100.00', fee: '10.00', earlier: '0.00' },
    restockingFeePct: '10',
    canRefund: false,
    canEnd: true,
    deliveredAt: at,
    windowEndsOn: '2026-04-01',
    orderPayoutAmount: '90.00',
    nextPayout: { date: '2026-03-06', amount: '250.00', estimated: false, payoutId: uuid(13) },
    history: {
      since: at,
      buyer: {
        otherOrders: 0,
        otherSales: '0.00',
        otherReturns: 0,
        endedReturns: 0,
        refunded: '0.00',
        latestReturns: [],
      },
      product: { unitsSold: 80, unitsReturned: 2, otherReturns: 1 },
    },
    timeline: [{ event: 'requested', actor: 'Harbour Stores', note: null, at }],
    nextWaitingId: null,
    ...fields,
  };
}

export const receivedReturn = testReturn({
  status: 'received',
  nextStep: 'refund',
  receivedAt: at,
  canRefund: true,
  canEnd: false,
});

export function testRefund(status: Refund['status'], serial = 2001): Refund {
  return {
    id: uuid(serial),
    returnId: receivedReturn.id,
    orderId: receivedReturn.orderId,
    amount: '90.00',
    currency: 'USD',
    status,
    providerRef: status === 'succeeded' ? 're_1' : null,
    error: status === 'failed' ? 'The card is closed.' : null,
    note: null,
    actor: 'owner@example.test',
    createdAt: at,
    settledAt: status === 'pending' ? null : at,
  };
}

export const testRefundSettings: RefundSettings = {
  sellerId: uuid(2),
  returnWindowDays: 30,
  requireReturnBeforeRefund: true,
  restockingFeePct: '10',
  returnInstructions: 'Send to dock 4',
};
