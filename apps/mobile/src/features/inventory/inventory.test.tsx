import {
  inventoryApi,
  movementApi,
  stockOutlook,
  type StockMovement,
  type StockPosition,
} from '@seller-console/domain/inventory';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { t } from 'i18next';
import { http, HttpResponse } from 'msw';
import { fakeSocket } from '../../../test/fake-socket';
import { goOffline, mockServer, refuse, renderApp, serve, testAccount } from '../../../test/render-app';

const id = '00000000-0000-7000-8000-0000000000a1';

/** Serves one product, and gives the function that changes it as the server would. */
function serveProduct(start: Partial<StockPosition> = {}): (changes: Partial<StockPosition>) => void {
  const names = { id, name: 'Stone mug', sku: 'MUG-1', imageId: null, status: 'active' } as const;
  let facts = {
    ...names,
    stock: 10,
    lowStockThreshold: 5,
    demand: 0,
    toShip: 0,
    recentlySold: 0,
    revision: 1,
    ...start,
  };
  const position = (): StockPosition => ({
    ...facts,
    ...stockOutlook(facts),
    lowStock: facts.stock <= facts.lowStockThreshold,
    onShelf: facts.stock + facts.toShip,
  });
  serve(inventoryApi.get, position);
  serve(inventoryApi.list, ({ query }) => ({
    items: query.low === 'true' && !position().lowStock ? [] : [position()],
    nextCursor: null,
  }));
  serve(inventoryApi.counts, () => ({
    products: 1,
    low: Number(position().lowStock),
    out: 0,
    units: facts.stock,
  }));
  return (changes) => {
    facts = { ...facts, ...changes };
    act(() => fakeSocket.receive('data:changed', { topics: ['stock'] }));
  };
}

const movement = (fields: Partial<StockMovement>): StockMovement => ({
  ...{
    id: 'm1',
    productId: id,
    delta: 5,
    stockAfter: 15,
    reason: 'restock',
    orderId: null,
    orderNumber: null,
  },
  ...{ note: null, actor: 'owner@example.test', at: '2026-03-02T09:30:00.000Z' },
  ...fields,
});

async function openSheet(mode: string): Promise<void> {
  await renderApp('/inventory');
  fireEvent.press(await screen.findByLabelText('Adjust stock of Stone mug'));
  fireEvent.press(await screen.findByRole('tab', { name: mode }));
}
const save = (): void => fireEvent.press(screen.getByRole('button', { name: 'Save' }));

test('check 3: once an order of 6 is accepted, stock shows 4, flagged low, and the alert arrives', async () => {
  const change = serveProduct({ demand: 6 });
  await renderApp('/inventory');
  await screen.findByText('Low stock (0)');
  expect(screen.queryByText('Low stock')).toBeNull();

  change({ stock: 4, demand: 0, toShip: 6 });
  await screen.findByText('Low stock (1)');
  expect(await screen.findByText('4')).toBeOnTheScreen();
  expect(screen.getByText('Low stock')).toBeOnTheScreen();

  const alert = {
    id: 'n1',
    kind: 'low_stock',
    title: 'Low stock',
    body: 'Stone mug has 4 left.',
    recordId: id,
  };
  act(() => fakeSocket.receive('notification:new', { ...alert, read: false, at: new Date().toISOString() }));
  expect(await screen.findByText('Stone mug has 4 left.')).toBeOnTheScreen();
});

test('the low filter opens from its address', async () => {
  serveProduct();
  await renderApp('/inventory?filter=low');
  expect(await screen.findByText('Nothing is running low')).toBeOnTheScreen();
});

test('a removal is previewed, kept within stock, and sent as a change', async () => {
  serveProduct();
  const sent = serve(movementApi.create, movement({ delta: -3, stockAfter: 7 }));
  await openSheet('Remove');
  fireEvent.changeText(screen.getByLabelText('Units to remove'), '11');
  save();
  await screen.findByText('Only 10 in stock.');

  fireEvent.changeText(screen.getByLabelText('Units to remove'), '3');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Chipped');
  expect(await screen.findByText('7')).toBeOnTheScreen();
  save();
  await screen.findByText('Stone mug: 7 in stock');
  expect(sent.map((request) => request.body)).toEqual([{ delta: -3, reason: 'correction', note: 'Chipped' }]);
});

test('a count allows for accepted goods, and keeps a sale made while counting', async () => {
  const change = serveProduct({ stock: 30, toShip: 6 });
  const sent = serve(movementApi.count, movement({ delta: -1, stockAfter: 25 }));
  await openSheet('Count');
  fireEvent.changeText(screen.getByLabelText('Units on the shelf'), '35');
  await screen.findByText('29');
  expect(screen.getByText('1 fewer than expected')).toBeOnTheScreen();

  change({ stock: 26, revision: 2 });
  await screen.findByText('Changed since you began');
  expect(screen.getByText('25')).toBeOnTheScreen();
  save();
  await screen.findByText('Stone mug: 25 in stock');
  expect(sent[0]?.body).toMatchObject({ counted: 35, basis: { onShelf: 36, revision: 1 } });
});

test("after someone else's adjustment the count is kept, and compared with the new shelf", async () => {
  const change = serveProduct();
  const message = 'This stock was adjusted while you counted.';
  const sent = serve(movementApi.count, refuse(409, { code: 'stock_adjusted', message }));
  await openSheet('Count');
  fireEvent.changeText(screen.getByLabelText('Units on the shelf'), '12');
  change({ stock: 12, revision: 2 });
  save();
  await screen.findByText(message);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  save();
  await waitFor(() =>
    expect(sent[1]?.body).toMatchObject({ counted: 12, basis: { onShelf: 12, revision: 2 } }),
  );
});

test('staff read the history, with its orders and running total, and cannot adjust', async () => {
  serveProduct();
  const sale = movement({ delta: -6, stockAfter: 4, reason: 'order', orderId: id, orderNumber: '100007' });
  serve(movementApi.list, { items: [sale], nextCursor: null });
  await renderApp(`/inventory/${id}`, testAccount({}, { role: 'staff' }));
  await screen.findByText('Order #100007');
  expect(screen.getByText('−6')).toBeOnTheScreen();
  expect(screen.getByText('4 left')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Adjust stock' })).toBeDisabled();
});

test('saving again after a long outage and a refusal to listen still counts as the same adjustment', async () => {
  serveProduct();
  const lost = serve(movementApi.create, refuse(500, { code: 'internal', message: 'No answer.' }));
  await openSheet('Add');
  fireEvent.changeText(screen.getByLabelText('Units to add'), '5');
  save();
  await screen.findByText('No answer.');

  const realNow = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 3_600_000);
  try {
    serve(movementApi.create, refuse(429, { code: 'rate_limited', message: 'Wait a moment.' }));
    save();
    await screen.findByText('Wait a moment.');
    const retried = serve(movementApi.create, movement({}));
    save();
    await screen.findByText('Stone mug: 15 in stock');
    expect(retried[0]!.headers.get('idempotency-key')).toBe(lost[0]!.headers.get('idempotency-key'));
  } finally {
    clock.mockRestore();
  }
});

test('offline, a filter that was never loaded does not show the rows of another', async () => {
  serveProduct();
  await renderApp('/inventory');
  await screen.findByText('Stone mug');
  mockServer.use(http.all('*', () => HttpResponse.error()));
  fakeSocket.reachable = false;
  goOffline();
  fireEvent.press(await screen.findByRole('tab', { name: 'Low stock (0)' }));
  await screen.findByText(t('common.notSaved'));
  expect(screen.queryByText('Stone mug')).toBeNull();
});

test('a suspended seller is told why stock cannot be adjusted', async () => {
  serveProduct();
  await renderApp('/inventory', testAccount({ status: 'suspended' }));
  expect(await screen.findByLabelText(/^Adjust stock of/)).toBeDisabled();
  expect(screen.getByText(t('common.suspended'))).toBeOnTheScreen();
});
