import { offerApi, type Offer } from '@seller-console/domain/offers';
import { productApi } from '@seller-console/domain/products';
import { screen } from '@testing-library/react-native';
import { press, typeInto } from '../../../test/gestures';
import { testProduct } from '../../../test/products';
import { renderApp, serve } from '../../../test/render-app';

// The platform's date picker is native, so a text field stands in for it.
jest.mock('@/components/fields/DateField', () => ({
  DateField: jest.requireActual('@/components/fields/TextField').TextField,
}));

const product = testProduct({ unitPrice: '100.00' });
const terms = {
  type: 'percent',
  value: '10.00',
  minQty: 11,
  startsAt: '2026-03-10',
  endsAt: '2199-01-01',
} as const;
const offer: Offer = {
  ...terms,
  id: 'offer-1',
  productId: product.id,
  value: '10',
  active: true,
  unitPrice: '90.00',
};

async function openOffers(items: Offer[]): Promise<void> {
  serve(productApi.get, product);
  serve(offerApi.list, () => ({ items, nextCursor: null }));
  await renderApp(`/products/${product.id}/offers`);
}

test('check 8: an end date before the start date shows the error, and nothing is stored until it is mended', async () => {
  const stored: Offer[] = [];
  const created = serve(offerApi.create, () => (stored.push(offer), offer));
  await openOffers(stored);
  await press('New offer');
  await typeInto('Discount (%)', '10');
  await typeInto('Minimum quantity', '11');
  await typeInto('Start date', terms.startsAt);
  await typeInto('End date', '2026-03-09');
  expect(screen.getByText('$90.00')).toBeTruthy();
  await press('Save offer');
  await screen.findByText('The end date must be after the start date.');
  expect(created).toEqual([]);

  await typeInto('End date', terms.endsAt);
  await press('Save offer');
  await screen.findByText('10% off');
  expect(created.map(({ body }) => body)).toEqual([terms]);
});

test('a running offer can be switched off', async () => {
  const stored = [{ ...offer, startsAt: '2020-01-01' }];
  const updates = serve(offerApi.update, () => Object.assign(stored[0]!, { active: false }));
  await openOffers(stored);
  await screen.findByText('Running');
  await press(/^Switch off/);
  await screen.findByText('Off');
  expect(updates).toMatchObject([{ params: { id: offer.id }, body: { active: false } }]);
});
