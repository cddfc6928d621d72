import { orderApi, orderBatchApi, type OrderStanding } from '@seller-console/domain/orders';
import { act, screen } from '@testing-library/react-native';
import { formatsFor } from '@/lib/formats';
import { refreshTopics } from '@/services/query-cache';
import { press, typeInto } from '../../../test/gestures';
import { goOffline, refuse, renderApp, serve } from '../../../test/render-app';
import { packingSlip } from './printing';

const uuid = (n: number): string => `00000000-0000-7000-8000-${String(n).padStart(12, '0')}`;
const placedAt = '2026-03-02T10:00:00.000Z';
const mugs = { productId: uuid(90), name: 'Mugs', sku: 'MUG' };

function anOrder(n: number, changes: Partial<OrderStanding> = {}): OrderStanding {
  const id = uuid(n);
  return {
    ...{
      id,
      sellerId: uuid(2),
      number: String(n),
      ref: `ref-${n}`,
      paymentRef: 'pay',
      status: 'placed',
      revision: 1,
    },
    ...{ buyerCompany: 'Harbour Stores', buyerCountry: 'GB', buyerLat: null, buyerLng: null, address: null },
    ...{ lineCount: 1, units: 3, firstItemName: 'Mugs', firstItemImageId: null, currency: 'USD' },
    ...{ subtotal: '30.00', feeAmount: '3.00', refundedAmount: '0.00', payoutAmount: '27.00', payout: null },
    ...{ trackingNo: null, carrier: null, cancelReason: null, placedAt, shippedAt: null, deliveredAt: null },
    lines: [
      {
        ...mugs,
        id: uuid(80),
        orderId: id,
        categoryId: uuid(70),
        imageId: null,
        qty: 3,
        unitPrice: '10.00',
        lineTotal: '30.00',
      },
    ],
    timeline: [{ event: 'placed', actor: 'Harbour Stores', note: null, at: placedAt }],
    shortages: [],
    ...changes,
  };
}

function serveList(orders: OrderStanding[]): void {
  const items = orders.map((order) => ({ ...order, shortProducts: order.shortages.length }));
  serve(orderApi.list, { items, nextCursor: null });
  serve(orderApi.counts, {
    placed: items.length,
    processing: 0,
    shipped: 0,
    delivered: 0,
    cancelled: 0,
    all: items.length,
  });
}

test('check 4: an accept that stock cannot cover is blocked, naming the product', async () => {
  const shortages = [{ ...mugs, needed: 3, available: 2 }];
  const order = anOrder(11, { shortages });
  serve(orderApi.get, order);
  serveList([order]);
  serve(
    orderApi.accept,
    refuse(409, { code: 'insufficient_stock', message: 'Not enough stock.', details: { shortages } }),
  );
  await renderApp('/orders');

  await press('Accept order #11');
  expect(await screen.findByText('3 needed, 2 available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Adjust stock of Mugs' })).toBeEnabled();
});

test('check 5: cancelling a processing order needs a reason, and moves it to Cancelled', async () => {
  let order = anOrder(11, { status: 'processing' });
  serve(orderApi.get, () => order);
  const sent = serve(
    orderApi.cancel,
    () => (order = { ...order, status: 'cancelled', cancelReason: 'Out of stock', payoutAmount: '0.00' }),
  );
  await renderApp(`/orders/${order.id}`);

  await press('Cancel order');
  await press('Cancel this order');
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  await press('Out of stock', 'radio');
  await press('Cancel this order');
  expect(await screen.findByText('$0.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark shipped' })).toBeNull();
  expect(sent.map((request) => request.body)).toEqual([{ reason: 'Out of stock' }]);
});

test('a batch leaves out changed orders, sends revisions, and says which order failed and why', async () => {
  const [first, second] = [anOrder(11), anOrder(12)];
  serveList([first, second]);
  serve(orderBatchApi.inStock, {
    orders: [
      { id: first.id, revision: 1 },
      { id: second.id, revision: 1 },
      { id: uuid(13), revision: 2 },
    ],
  });
  const refusal = { code: 'order_changed', message: 'The buyer changed order #12.' };
  const sent = serve(orderBatchApi.accept, {
    results: [
      { id: first.id, number: '11', refusal: null },
      { id: second.id, number: '12', refusal },
    ],
  });
  await renderApp('/orders');

  await press('Select in stock');
  await press('Accept 2');
  expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
  expect(screen.getByText('1 order accepted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pick list' })).toBeEnabled();
  expect(sent[0]?.body).toEqual({
    orders: [
      { id: first.id, revision: 1 },
      { id: second.id, revision: 1 },
    ],
  });
});

test('a change that arrives while the order is open is put as a question before accepting', async () => {
  let order = anOrder(11);
  serve(orderApi.get, () => order);
  const sent = serve(orderApi.accept, () => ({ ...order, status: 'processing' as const }));
  await renderApp(`/orders/${order.id}`);
  await screen.findByRole('button', { name: 'Accept' });

  const amended = { event: 'amended', actor: 'Harbour Stores', note: 'Mugs: 3 → 30', at: placedAt } as const;
  order = { ...order, revision: 2, timeline: [...order.timeline, amended] };
  await act(() => refreshTopics(['orders']));
  await screen.findByText('The buyer changed this order');
  await press('Accept');
  await press('Accept the new quantities');
  await screen.findByText('Order #11 accepted');
  expect(sent.map((request) => request.body)).toEqual([{ revision: 2 }]);
});

test('offline, orders stay readable and cannot be accepted', async () => {
  serveList([anOrder(11)]);
  await renderApp('/orders');
  const accept = await screen.findByRole('button', { name: 'Accept order #11' });
  goOffline();
  expect(accept).toBeDisabled();
  expect(screen.getByText('$30.00')).toBeOnTheScreen();
});

test('a packing slip keeps names as text and shows no prices', () => {
  const page = packingSlip(
    anOrder(11, { buyerCompany: '<b>x</b>' }),
    'Test Wholesale',
    formatsFor('USD', 'Etc/UTC'),
  );
  expect(page).toContain('&#60;b&#62;x&#60;/b&#62;');
  expect(page).not.toContain('30.00');
});

test('a changed order cannot be ticked into a batch unseen', async () => {
  serveList([anOrder(11, { revision: 2 })]);
  await renderApp('/orders');
  await press('Select order #11', 'checkbox');
  expect(await screen.findByText(/left out because the buyer changed it/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Select order #11' })).not.toBeChecked();
});

test('an order that a colleague handles leaves the selection, and so the batch', async () => {
  const [first, second] = [anOrder(11), anOrder(12)];
  serveList([first, second]);
  const sent = serve(orderBatchApi.accept, { results: [{ id: second.id, number: '12', refusal: null }] });
  await renderApp('/orders');
  await press('Select all');
  expect(screen.getByText('2 selected')).toBeOnTheScreen();

  serveList([second]);
  await act(() => refreshTopics(['orders']));
  await press('Accept 1');
  await screen.findByText('1 order accepted');
  expect(sent[0]?.body).toEqual({ orders: [{ id: second.id, revision: 1 }] });
});

test('pasted shipments outlast a look at another segment', async () => {
  serveList([anOrder(11, { status: 'processing' })]);
  await renderApp('/orders?status=processing');
  await press('Ship many');
  await typeInto('Orders and tracking numbers', '11, 1Z999');
  await press('Close');
  await press(/^Shipped/, 'tab');
  await press(/^Processing/, 'tab');
  await press('Ship many');
  expect(screen.getByLabelText('Orders and tracking numbers')).toHaveDisplayValue('11, 1Z999');
});
