import { paymentApi, payoutApi, statementApi } from '@seller-console/domain/payments';
import type { PaymentsSummary, Payout, PayoutLine } from '@seller-console/domain/payments';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printPage } from '@/services/documents';
import { queryClient, refreshTopics } from '@/services/query-cache';
import { press } from '../../../test/gestures';
import { refuse, renderApp, serve } from '../../../test/render-app';

jest.mock('@/services/documents', () => ({ printPage: jest.fn(), saveCsv: jest.fn() }));

const page = <Item,>(...items: Item[]) => ({ items, nextCursor: null });
const row = (name: RegExp) => screen.findByRole('button', { name });

const broken = refuse(500, { code: 'internal', message: 'Something went wrong.' });
const summary: PaymentsSummary = {
  lifetimeSales: '400.00',
  undelivered: '50.00',
  fees: '35.00',
  refunds: '15.00',
  earnings: '300.00',
  paidOut: '200.00',
  balance: '100.00',
  nextPayout: { date: '2027-01-08', amount: '100.00', estimated: true, payoutId: null },
};
const payout: Payout = {
  id: 'payout-1',
  sellerId: 'seller-1',
  status: 'paid',
  scheduledFor: '2027-01-01',
  amount: '200.00',
  subtotal: '240.00',
  fees: '25.00',
  refunds: '15.00',
  currency: 'USD',
  orderCount: 1,
  failureReason: null,
  paidAt: '2027-01-01T09:00:00.000Z',
  createdAt: '2026-12-30T09:00:00.000Z',
};
const order = { orderId: 'order-1', orderNumber: '100001', buyerCompany: '<b>x</b>' };
const line: PayoutLine = { ...order, subtotal: '240.00', fee: '25.00', refunds: '15.00', net: '200.00' };

test('check 10: Payments shows a balance of 100 and earnings of 300', async () => {
  serve(paymentApi.summary, summary);
  serve(payoutApi.list, page(payout));
  await renderApp('/payments');

  expect(await row(/1 Jan 2027/)).toHaveTextContent(/1 order\$200\.00Paid/);
  expect(screen.root).toHaveTextContent(/\$100\.00Balance\$300\.00Earnings to date/);
  expect(screen.root).toHaveTextContent(/Next payoutEstimate\$100\.00Friday 8 January 2027/);
  expect(screen.root).toHaveTextContent(/\$400\.00.*-\$50\.00.*-\$35\.00.*-\$15\.00.*\$300\.00.*-\$200\.00/);
});

test('a negative balance is explained in place of a next payout', async () => {
  serve(paymentApi.summary, { ...summary, balance: '-30.00', nextPayout: null });
  serve(payoutApi.list, page());
  await renderApp('/payments');
  expect(await screen.findByText(/comes off your next payout/)).toBeTruthy();
  expect(await screen.findByText('No payouts yet')).toBeTruthy();
});

test('a balance that could not be refreshed is marked as out of date until it is', async () => {
  serve(paymentApi.summary, summary);
  serve(payoutApi.list, page());
  await renderApp('/payments');
  await screen.findByText('No payouts yet');

  serve(paymentApi.summary, broken);
  await act(() => refreshTopics(paymentApi.summary.topics));
  expect(await screen.findByText('Figures may be out of date')).toBeOnTheScreen();
  serve(paymentApi.summary, { ...summary, balance: '55.00' });
  await press('Refresh');
  await screen.findAllByText('$55.00');
  expect(screen.queryByText('Figures may be out of date')).toBeNull();
});

test('one retry brings back every part of a screen that failed', async () => {
  serve(paymentApi.summary, broken);
  serve(payoutApi.list, broken);
  await renderApp('/payments');
  await screen.findByText('This could not be loaded');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  serve(paymentApi.summary, summary);
  serve(payoutApi.list, page(payout));
  await press('Try again');
  expect(await row(/1 Jan 2027/)).toBeOnTheScreen();
});

test('figures that fail to load can be asked for again', async () => {
  serve(paymentApi.summary, refuse(400, { code: 'bad_request', message: 'Not now.' }));
  await renderApp('/payments');
  await screen.findByText('Not now.');
  serve(paymentApi.summary, summary);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('From sales to balance')).toBeTruthy();
});

test('overdue deliveries show their age and the money that they hold up', async () => {
  const shipped = { trackingNo: 'T1', shippedAt: '2026-12-01T09:00:00.000Z', daysSinceShipped: 36 };
  const late = { id: 'order-2', number: '100002', buyerCompany: 'Harbour Stores', payoutAmount: '45.00' };
  serve(paymentApi.summary, summary);
  serve(paymentApi.overdue, { ...page({ ...late, ...shipped }), count: 1, heldUp: '45.00' });
  await renderApp('/payments');
  fireEvent.press(await screen.findByText('1 order holds up $45.00'));
  expect(await row(/#100002/)).toHaveTextContent(/T1\$45\.0036 days/);
});

test('a failed payout gives its reason and keeps its lines', async () => {
  const failed = { status: 'failed', failureReason: 'The account is closed.' } as const;
  serve(payoutApi.get, { ...payout, ...failed, lines: [line], linesCursor: null });
  serve(payoutApi.lines, page(line));
  await renderApp('/payouts/payout-1');
  expect(await screen.findByText('The account is closed.')).toBeTruthy();
  const figures = /Subtotal.\$240\.00.*Fee.\$25\.00.*Refunds.\$15\.00.*\$200\.00/;
  expect(await row(/#100001/)).toHaveTextContent(figures);
});

test('a printed statement has every page of lines between its balances, with names as text', async () => {
  const totals = { sales: '20.00', fees: '2.00', refunds: '0.00', paidOut: '0.00', lineCount: 2 };
  const balances = { openingBalance: '5.00', closingBalance: '23.00' };
  serve(statementApi.summary, { from: '2027-01-01', to: '2027-01-06', ...totals, ...balances });
  const entry = { ...order, date: '2027-01-02', kind: 'delivery', payoutId: null } as const;
  const sold = { ...entry, subtotal: '10.00', fee: '1.00', amount: '9.00' };
  serve(statementApi.lines, ({ query }) =>
    query.cursor
      ? page({ ...sold, id: '2', balance: '23.00' })
      : { items: [{ ...sold, id: '1', balance: '14.00' }], nextCursor: 'more' },
  );
  await renderApp('/payments/statement');
  fireEvent.press(await screen.findByRole('button', { name: 'Print' }));

  await waitFor(() => expect(printPage).toHaveBeenCalled());
  const printed = jest.mocked(printPage).mock.calls[0]![0];
  expect(printed).toMatch(/Opening balance.*\$5\.00.*\$14\.00.*\$23\.00.*Closing balance.*\$23\.00/s);
  expect(printed).toContain('&#60;b&#62;x');
  expect(printed).not.toContain('<b>x');
});
