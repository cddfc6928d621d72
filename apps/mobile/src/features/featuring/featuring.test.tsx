import { applyShelfEdit, featuringApi, MAX_FEATURED } from '@seller-console/domain/featuring';
import type { FeaturedProduct, ShelfEdit } from '@seller-console/domain/featuring';
import { productApi } from '@seller-console/domain/products';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refuse, renderApp, serve, testAccount } from '../../../test/render-app';
import { placeAfterDrag } from './drag-geometry';

const product = (name: string, fields: Partial<FeaturedProduct> = {}): FeaturedProduct => ({
  id: name,
  sellerId: 'seller',
  name,
  sku: name,
  categoryId: 'kitchen',
  description: '',
  imageIds: [],
  unitPrice: '10.00',
  moq: 1,
  stock: 50,
  lowStockThreshold: 5,
  lowStock: false,
  status: 'active',
  featured: true,
  featuredAt: '2026-01-01T00:00:00.000Z',
  endsOn: null,
  updatedAt: '2026-01-01T00:00:00.000Z',
  ...fields,
});
const page = <Item,>(items: Item[]) => ({ items, nextCursor: null });
const shown = () => screen.getAllByText(/^\d+\. /).map((row) => row.props.children);

function serveShelf(names: string[]) {
  serve(featuringApi.list, () => page(names.map((name) => product(name))));
  return serve(featuringApi.edit, ({ body }) => {
    names = applyShelfEdit(names, body as ShelfEdit);
    return page(names.map((name) => product(name)));
  });
}

test("a move shows before the server answers, and falls back with the server's message", async () => {
  serveShelf(['Mug', 'Jug']);
  serve(featuringApi.edit, refuse(403, { code: 'suspended', message: 'This account is read-only.' }));
  await renderApp('/featured');
  fireEvent.press(await screen.findByLabelText('Move Jug up'));
  expect(shown()).toEqual(['1. Jug', '2. Mug']);
  await screen.findByText('This account is read-only.');
  await waitFor(() => expect(shown()).toEqual(['1. Mug', '2. Jug']));
});

test('undo puts a removed product back in its place', async () => {
  const edits = serveShelf(['Mug', 'Jug', 'Bowl']);
  await renderApp('/featured');
  fireEvent.press(await screen.findByLabelText('Remove Jug'));
  expect(shown()).toEqual(['1. Mug', '2. Bowl']);
  fireEvent.press(await screen.findByLabelText('Undo'));
  await waitFor(() => expect(edits[1]?.body).toEqual({ action: 'add', productIds: ['Jug'], position: 1 }));
  expect(shown()).toEqual(['1. Mug', '2. Jug', '3. Bowl']);
});

test('the star in Products turns on at once, and a full shelf turns it back and offers a swap', async () => {
  const whisk = product('Whisk', { featured: false });
  serve(productApi.get, whisk);
  serve(productApi.list, page([whisk]));
  serveShelf(Array.from({ length: MAX_FEATURED }, (_, index) => `Mug ${index}`));
  serve(featuringApi.edit, refuse(409, { code: 'shelf_full', message: 'No place is free.' }));
  await renderApp('/products');
  const star = () => screen.findByRole('switch', { name: 'Feature Whisk' });
  fireEvent.press(await star());
  expect(screen.getByRole('switch', { name: 'Feature Whisk' })).toBeChecked();
  await screen.findByText('No place is free.');
  await waitFor(async () => expect(await star()).not.toBeChecked());
  fireEvent.press(screen.getByLabelText('Swap'));
  expect(await screen.findByLabelText('Swap out Mug 3')).toBeOnTheScreen();
});

test('rows show their figures or say that history is short, and staff can only look', async () => {
  serve(featuringApi.list, page([product('Mug'), product('Jug', { stock: 0, lowStock: true })]));
  const since = { units: 12, sales: '30.00' };
  serve(
    featuringApi.results,
    page([
      { productId: 'Mug', days: 10, since, before: { units: 1, sales: '2.50' } },
      { productId: 'Jug', days: 0, since, before: null },
    ]),
  );
  await renderApp('/featured', testAccount({}, { role: 'staff' }));
  await screen.findByText('10 days before');
  expect(screen.getByText('1 unit · $2.50')).toBeOnTheScreen();
  expect(screen.getByText('Too little history to compare')).toBeOnTheScreen();
  expect(screen.getByText('Out of stock')).toBeOnTheScreen();
  expect(screen.getByLabelText('Restock Jug')).toBeDisabled();
  expect(screen.getByLabelText('Remove Mug')).toBeDisabled();
});

test.each([
  [0, 99, 0],
  [0, 101, 1],
  [0, 251, 2],
  [0, 9999, 2],
  [2, -251, 0],
  [1, 0, 1],
])('among rows of 100, 200 and 100, row %i dragged by %i lands at %i', (from, distance, place) => {
  expect(placeAfterDrag([100, 200, 100], from, distance)).toBe(place);
});
