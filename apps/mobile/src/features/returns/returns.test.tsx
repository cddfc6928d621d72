import { refundApi, refundSettingsApi, returnApi, type ReturnDetail } from '@seller-console/domain/returns';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { goBack } from '@/services/navigation';
import { refreshTopics } from '@/services/query-cache';
import { press, typeInto } from '../../../test/gestures';
import { refuse, renderApp, serve, testAccount } from '../../../test/render-app';
import { receivedReturn, testRefund, testRefundSettings, testReturn } from '../../../test/return-records';

const shows = async (text: string | RegExp) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function openReturn(item: ReturnDetail): Promise<void> {
  serve(returnApi.get, item);
  await renderApp(`/returns/${item.id}`);
}

async function confirmFullRefund(): Promise<void> {
  await openReturn(receivedReturn);
  await press('Refund');
  await press('Review refund');
  await press('Refund $90.00');
}

beforeEach(() => void serve(refundSettingsApi.get, testRefundSettings));

describe('the refund sheet', () => {
  test('check 6: 95 is lowered to the cap of 90.00, and waits to be confirmed', async () => {
    const sent = serve(refundApi.create, testRefund('succeeded'));
    await openReturn(receivedReturn);
    await press('Refund');
    const amount = await screen.findByLabelText('Amount (USD)');
    expect(amount).toHaveDisplayValue('90.00');
    fireEvent.changeText(amount, '95');
    await press('Review refund');
    await shows(/The most you can refund is \$90\.00/);
    expect(amount).toHaveDisplayValue('90.00');
    expect(sent).toEqual([]);

    await press('Review refund');
    await press('Refund $90.00');
    await shows('Refund paid');
    expect(sent).toMatchObject([{ body: { returnId: receivedReturn.id, amount: '90.00' } }]);
  });

  test('check 7: a failure shows its error, and the retry is a new refund', async () => {
    const failed = serve(refundApi.create, testRefund('failed'));
    await confirmFullRefund();
    await shows('The card is closed. Nothing was paid.');
    await shows('Received');
    const retried = serve(refundApi.create, testRefund('succeeded', 2002));
    await press('Try again');
    await shows('Refund paid');
    expect(retried[0]!.headers.get('idempotency-key')).not.toBe(failed[0]!.headers.get('idempotency-key'));
  });

  test('with no clear answer, trying again sends the same key although the cap has fallen', async () => {
    const lost = serve(refundApi.create, () => {
      serve(returnApi.get, { ...receivedReturn, maxRefund: '0.00', refunds: [testRefund('succeeded')] });
      return refuse(500, { code: 'internal', message: 'Something went wrong.' });
    });
    await confirmFullRefund();
    await shows('No answer came');
    await shows('Paid');
    const again = serve(refundApi.create, testRefund('succeeded'));
    await press('Try again');
    await shows('Refund paid');
    expect(again[0]!.headers.get('idempotency-key')).toBe(lost[0]!.headers.get('idempotency-key'));
  });

  test('closing asks before a typed note is lost, but not once the refund is sent', async () => {
    const sent = serve(refundApi.create, testRefund('succeeded'));
    await openReturn(receivedReturn);
    await press('Refund');
    await typeInto('Note (optional)', 'Two were cracked');
    await press('Close');
    await press('Keep editing');
    await press('Review refund');
    await press('Refund $90.00');
    await shows('Refund paid');
    await press('Close');
    expect(screen.queryByText('Refund the buyer')).toBeNull();
    expect(sent).toMatchObject([{ body: { note: 'Two were cracked' } }]);
  });

  test('a pending refund turns into its outcome by itself', async () => {
    serve(refundApi.create, testRefund('pending'));
    await confirmFullRefund();
    await shows('Refund pending');
    serve(returnApi.get, { ...receivedReturn, refunds: [testRefund('succeeded')] });
    await act(() => refreshTopics(['returns']));
    await shows('Refund paid');
  });

  test("a cap that fell meanwhile lowers the amount to the server's", async () => {
    serve(
      refundApi.create,
      refuse(400, { code: 'refund_over_cap', message: 'Too much.', details: { maxRefund: '10.00' } }),
    );
    await confirmFullRefund();
    expect(await screen.findByLabelText('Amount (USD)')).toHaveDisplayValue('10.00');
    await shows(/The most you can refund is \$10\.00/);
  });
});

describe('deciding', () => {
  test('the detail shows what a refund would do and how often the product comes back', async () => {
    await openReturn(testReturn());
    await shows('$250.00 → $160.00');
    await shows('2 (2.5%)');
  });

  test('ending needs a reason, and whoever comes second is told what happened', async () => {
    const message = 'Return R1001 was already approved by desk@example.test.';
    const sent = serve(returnApi.end, refuse(409, { code: 'invalid_status', message }));
    await openReturn(testReturn());
    await press('End return');
    await press('End this return');
    await shows('This is required.');
    await press('Used or opened', 'radio');
    await press('End this return');
    await shows(message);
    expect(sent).toMatchObject([{ body: { reason: 'The goods have been used or opened.' } }]);
    expect(screen.queryByText('End this return')).toBeNull();
  });

  test('the ticked returns are approved together, with the remembered instructions', async () => {
    const items = [1001, 1002, 1003].map((serial) => testReturn({}, serial));
    serve(returnApi.list, { items, nextCursor: null });
    const sent = serve(returnApi.approveMany, { approved: items.slice(1), refused: [] });
    await renderApp('/returns');
    await press('Select');
    await press('Select all');
    await press('Select return R1001', 'checkbox');
    await press('Approve 2');
    await screen.findByDisplayValue('Send to dock 4');
    await press('Approve 2 returns');
    await shows('2 returns approved');
    expect(sent[0]!.body).toEqual({ ids: [items[1]!.id, items[2]!.id], instructions: 'Send to dock 4' });
  });
});

describe('refund settings', () => {
  test('a fee above 100% is refused, and a fee that is off is sent as 0', async () => {
    const sent = serve(refundSettingsApi.update, { ...testRefundSettings, restockingFeePct: '0' });
    await renderApp('/settings/refunds');
    fireEvent.changeText(await screen.findByLabelText('Restocking fee (%)'), '120');
    await press('Save');
    await shows('Enter a percentage above 0 and up to 100.');
    await press('Restocking fee', 'switch');
    await press('Save');
    await waitFor(() =>
      expect(sent).toMatchObject([{ body: { returnWindowDays: 30, restockingFeePct: '0' } }]),
    );
  });

  test('staff can read them and not save them', async () => {
    await renderApp('/settings/refunds', testAccount({}, { role: 'staff' }));
    expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

test("Back from a buyer's earlier return leads to the one being decided", async () => {
  const earlier = testReturn({ productName: 'Oak tray' }, 900);
  const waiting = testReturn();
  waiting.history.buyer.latestReturns = [earlier];
  serve(returnApi.get, ({ params }) => (params.id === earlier.id ? earlier : waiting));
  await renderApp(`/returns/${waiting.id}`);
  fireEvent.press(await screen.findByText(/Oak tray/));
  await shows('Return R900');
  act(goBack);
  await shows('Return R1001');
});

test('a segment that is still loading is not called empty', async () => {
  const none = { items: [], nextCursor: null };
  let answer = (): void => undefined;
  const held = new Promise<typeof none>((resolve) => (answer = () => resolve(none)));
  serve(returnApi.list, ({ query }) => (query.status === 'requested' ? none : held));
  await renderApp('/returns');
  await shows('No returns are waiting');
  await press(/^Refunded/, 'tab');
  expect(screen.queryByText('No refunds yet')).toBeNull();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  answer();
  await shows('No refunds yet');
});
