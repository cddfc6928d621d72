import { movementApi, type StockMovement } from '@seller-console/domain/inventory';
import { categoryApi, productApi } from '@seller-console/domain/products';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refreshTopics } from '@/services/query-cache';
import { fakeSocket } from '../../../test/fake-socket';
import { press, typeInto } from '../../../test/gestures';
import { KITCHEN, testProduct } from '../../../test/products';
import { refuse, renderApp, serve, testAccount } from '../../../test/render-app';

const mug = testProduct();

beforeEach(() => void serve(categoryApi.list, { items: [KITCHEN], nextCursor: null }));

test('a seller with no products is invited to add the first', async () => {
  serve(productApi.list, { items: [], nextCursor: null });
  await renderApp('/products');
  await screen.findByText('Add your first product');
  await press('New product');
  expect(await screen.findByLabelText('Name')).toBeTruthy();
});

test('the list shows price and stock, and asks the server for the search and the filter', async () => {
  const lists = serve(productApi.list, {
    items: [testProduct({ stock: 4, lowStock: true })],
    nextCursor: null,
  });
  serve(productApi.counts, { draft: 0, active: 1, paused: 2, archived: 0, featured: 0 });
  await renderApp('/products');
  await screen.findByText('Low: 4');
  expect(screen.getByText('$12.50')).toBeTruthy();
  fireEvent.press(await screen.findByText('Paused (2)'));
  await typeInto('Search name or SKU', 'mug');
  await waitFor(() => expect(lists.at(-1)?.query).toEqual({ q: 'mug', status: 'paused' }));
});

test('check 2: publishing under review is refused with "Awaiting approval", and the product stays a draft', async () => {
  const draft = testProduct({ status: 'draft' });
  const created = serve(productApi.create, draft);
  serve(productApi.get, draft);
  serve(productApi.publish, refuse(403, { code: 'awaiting_approval', message: 'Awaiting approval' }));
  await renderApp('/products/new', testAccount({ status: 'pending_review', categoryFocusId: KITCHEN.id }));
  await typeInto('Name', 'Enamel mug');
  await typeInto('SKU', 'MUG-1');
  await typeInto('Unit price (USD)', '12.5');
  await press('Publish');
  await screen.findByText('Awaiting approval');
  await screen.findByText('Draft');
  expect(created.map(({ body }) => body)).toMatchObject([{ name: 'Enamel mug', unitPrice: '12.50' }]);
});

test('faults show beside their fields, whether the app or the server finds them', async () => {
  serve(productApi.get, mug);
  const message = 'Another product has this SKU.';
  const updates = serve(
    productApi.update,
    refuse(400, { code: 'sku_taken', message, fields: { sku: message } }),
  );
  await renderApp(`/products/${mug.id}`);
  await typeInto('Name', 'ab');
  await typeInto('Unit price (USD)', '0');
  await press('Save');
  await screen.findByText('Enter at least 3 characters.');
  expect(screen.getByText('The price must be more than 0.')).toBeTruthy();
  expect(updates).toEqual([]);

  await typeInto('Name', mug.name);
  await typeInto('Unit price (USD)', '12.50');
  await typeInto('SKU', 'TAKEN');
  await press('Save');
  await screen.findByText(message);
  expect(updates.map(({ body }) => body)).toEqual([{ sku: 'TAKEN' }]);
});

describe('when a sale takes the stock from 10 to 6 while the editor is open', () => {
  async function editDuringSale(label: string, text: string) {
    serve(productApi.get, mug);
    const updates = serve(productApi.update, { ...mug, stock: 6 });
    const movements = serve(movementApi.create, { stockAfter: 11 } as StockMovement);
    await renderApp(`/products/${mug.id}`);
    await typeInto(label, text);
    serve(productApi.get, { ...mug, stock: 6, description: 'Changed elsewhere' });
    act(() => fakeSocket.receive('data:changed', { topics: ['stock'] }));
    await screen.findByDisplayValue('Changed elsewhere');
    await press('Save');
    await screen.findByText('Saved');
    return { updates: updates.map(({ body }) => body), movements: movements.map(({ body }) => body) };
  }

  test('saving another field leaves the stock alone', async () => {
    expect(await editDuringSale('Minimum order', '3')).toEqual({ updates: [{ moq: 3 }], movements: [] });
  });

  test('a stock typed as 15 adds 5, and does not undo the sale', async () => {
    expect(await editDuringSale('Stock', '15')).toMatchObject({ updates: [], movements: [{ delta: 5 }] });
  });
});

test('leaving with unsaved changes asks first', async () => {
  serve(productApi.get, mug);
  await renderApp(`/products/${mug.id}`);
  await typeInto('Name', 'Half-typed');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Half-typed')).toBeTruthy();
  await press('Back');
  await press('Discard');
  await waitFor(() => expect(screen.queryByDisplayValue('Half-typed')).toBeNull());
});

test('staff can read a product but not change it', async () => {
  serve(productApi.get, mug);
  await renderApp(`/products/${mug.id}`, testAccount({}, { role: 'staff' }));
  await screen.findByText('Only the owner can change products.');
  for (const name of ['Pause', 'Delete', 'Add photos'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a sale made while the stock is being edited shows in what saving will come to', async () => {
  const product = testProduct({ stock: 10 });
  serve(productApi.get, product);
  await renderApp(`/products/${product.id}`);
  await typeInto('Stock', '15');
  await screen.findByText('Saving adds 5, making 15.');
  serve(productApi.get, { ...product, stock: 4 });
  await act(() => refreshTopics(['products']));
  expect(await screen.findByText('Saving adds 5, making 9.')).toBeOnTheScreen();
});
