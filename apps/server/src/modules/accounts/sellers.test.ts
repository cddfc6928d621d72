import { placeApi, sellerApi, type SellerChanges } from '@seller-console/domain/accounts';
import { productApi } from '@seller-console/domain/products';
import { statisticsApi } from '@seller-console/domain/statistics';
import { expect, test } from 'vitest';
import { askForCode } from '../../../test/support/accounts';
import type { TestSeller } from '../../../test/support/marketplace';
import { refusalOf, testServer } from '../../../test/support/test-server';

const server = await testServer();
const change = (seller: TestSeller, body: SellerChanges) => seller.api(sellerApi.update, { body });

test('a change touches only the fields that it names', async () => {
  const seller = await server.newSeller();
  const before = await change(seller, {});
  expect(await change(seller, { phone: '+44 20 7946 0000' })).toEqual({
    ...before,
    phone: '+44 20 7946 0000',
  });
  expect((await change(seller, { categoryFocusId: null })).categoryFocusId).toBeNull();
  expect((await refusalOf(change(seller, { timeZone: 'Mars/Olympus' }))).fields).toHaveProperty('timeZone');
  expect((await refusalOf(change(seller, { categoryFocusId: seller.id }))).fields).toHaveProperty(
    'categoryFocusId',
  );
});

test('a seller cannot approve itself, and a suspended one changes nothing', async () => {
  const seller = await server.newSeller({ approved: false });
  expect((await change(seller, { status: 'active' } as SellerChanges)).status).toBe('pending_review');
  await server.marketplace(sellerApi.setStatus, { params: { id: seller.id }, body: { status: 'suspended' } });
  expect((await refusalOf(change(seller, { businessName: 'Other Name' }))).code).toBe('suspended');
});

test('the currency is fixed once a product exists', async () => {
  const seller = await server.newSeller();
  expect((await change(seller, { currency: 'JPY' })).currency).toBe('JPY');
  await seller.draft();
  expect((await refusalOf(change(seller, { currency: 'USD' }))).code).toBe('currency_fixed');
  expect((await change(seller, { currency: 'JPY' })).currency).toBe('JPY');
});

test('a product made while the currency changes keeps the price that was typed', async () => {
  for (let round = 0; round < 5; round++) {
    const seller = await server.newSeller();
    const [{ id }] = await Promise.all([
      seller.draft({ unitPrice: '10' }),
      change(seller, { currency: 'JPY' }).catch(() => null),
    ]);
    expect(Number((await seller.api(productApi.get, { params: { id } })).unitPrice)).toBe(10);
  }
});

test('a new time zone regroups the sales, orders that arrive meanwhile included', async () => {
  const seller = await server.newSeller({ timeZone: 'America/Los_Angeles' });
  const product = await seller.product();
  const order = () => seller.order([[product, 1]], { placedAt: '2026-03-31T15:30:00Z' });
  await order();
  await Promise.all([order(), order(), change(seller, { timeZone: 'Asia/Tokyo' }), order(), order()]);
  const { series } = await seller.api(statisticsApi.get, { query: { period: 'day', until: '2026-04-01' } });
  expect(series.slice(-2)).toMatchObject([
    { start: '2026-03-31', sales: '0.00' },
    { start: '2026-04-01', sales: '50.00' },
  ]);
});

test('the payout account needs the password or a code, and only the marketplace reads it whole', async () => {
  const seller = await server.newSeller();
  const payoutAccountRef = 'GB33BUKB20201555555555';
  for (const proof of [{}, { password: 'not it' }, { code: '123456' }]) {
    expect((await refusalOf(change(seller, { payoutAccountRef, ...proof }))).status).toBe(400);
  }
  expect((await seller.api(sellerApi.get, {})).payoutAccountRef).toBeNull();

  expect((await change(seller, { payoutAccountRef, password: seller.password })).payoutAccountRef).toBe(
    '••••5555',
  );
  await change(seller, { contactName: 'Front desk' });
  const whole = await server.marketplace(sellerApi.marketplaceGet, { params: { id: seller.id } });
  expect(whole.payoutAccountRef).toBe(payoutAccountRef);

  const byCode = { payoutAccountRef: 'AB12', code: await askForCode(server, seller.email) };
  expect((await change(seller, byCode)).payoutAccountRef).toBe('••••12');
  expect((await refusalOf(change(seller, byCode))).code).toBe('wrong_code');
});

test('zones are listed, and a country suggests its currency and main zone', async () => {
  const { api } = await server.newSeller();
  expect((await api(placeApi.timeZones, {})).items).toContainEqual({
    name: 'Asia/Kolkata',
    offset: '+05:30',
  });
  const suggestions = await Promise.all(
    ['US', 'DE', 'NO', 'GB', 'JP', 'AU', 'CA', 'BV'].map(async (code) => {
      const { currency, timeZones } = await api(placeApi.country, { params: { code } });
      return `${currency} ${timeZones[0]}`;
    }),
  );
  expect(suggestions).toEqual([
    'USD America/New_York',
    'EUR Europe/Berlin',
    'NOK Europe/Oslo',
    'GBP Europe/London',
    'JPY Asia/Tokyo',
    'AUD Australia/Sydney',
    'CAD America/Toronto',
    'NOK undefined',
  ]);
});
