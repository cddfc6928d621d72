import { authApi, sellerApi } from '@seller-console/domain/accounts';
import { buyerThreadApi } from '@seller-console/domain/inbox';
import { orderApi } from '@seller-console/domain/orders';
import { payoutApi } from '@seller-console/domain/payments';
import { categoryApi, productApi } from '@seller-console/domain/products';
import { test } from 'vitest';
import { apiClient } from '../apps/server/src/client/api-client';
import { newAddress } from '../apps/server/test/support/accounts';
import { sandboxSettings } from '../apps/server/test/support/paying-server';
import { returnFixtures } from '../apps/server/test/support/returns';
import { DESKTOP, expect, journeys, PHONE } from './support/browser';

const app = await journeys((await sandboxSettings()).environment);

const SHEET = 'SKU,Name,Price,Stock\nMUG,Enamel mug,4.50,40\nJUG,Water jug,12.00,10\n';

test.each([
  ['phone', PHONE],
  ['desktop', DESKTOP],
])('a new seller goes from signing up to a first payout on a %s, with no reload', async (_, viewport) => {
  const credentials = { email: newAddress(), password: 'a long password' };
  await app.marketplace(categoryApi.create, { body: { name: 'Kitchen' } });
  const newYork = { geolocation: { latitude: 40.7, longitude: -74 }, permissions: ['geolocation'] };
  const page = await app.open(null, '/', { ...newYork, viewport, timezoneId: 'America/New_York' });
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last().click();
  const fill = (label: string, text: string) => page.getByLabel(label, { exact: true }).fill(text);
  const openTab = (name: string) => page.getByRole('link', { name }).click();
  const backOnPhone = async () => viewport === PHONE && (await press('Back'));
  const sees = (text: string) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

  await press('Create account');
  await fill('E-mail address', credentials.email);
  await fill('Password', credentials.password);
  await press('Create account');
  await fill('Business name', 'Quay Supplies');
  await fill('Contact name', 'Sales desk');
  await fill('Phone', '+1 555 0100');
  await press('Use my location');
  await sees('USD');
  await press('Register business');
  await sees('Your account is under review');

  const api = apiClient(app.url, (await app.anonymous(authApi.login, { body: credentials })).accessToken);
  const sellerId = (await api(sellerApi.account, {})).seller!.id;
  await app.marketplace(sellerApi.setStatus, { params: { id: sellerId }, body: { status: 'active' } });

  await openTab('Products');
  await press('Import');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose a file')]);
  await chooser.setFiles({ name: 'range.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) });
  await press('Import 2 products');
  await press('Open drafts');
  await press('Select');
  await press('Select all');
  await press('Publish 2 drafts');
  await page.getByRole('switch', { name: 'Feature Enamel mug' }).click();

  const [mugs] = (await api(productApi.list, { query: { q: 'MUG' } })).items;
  const buyer = { sellerId, buyerCompany: 'Harbour Stores' };
  const lines = [{ productId: mugs!.id, qty: 20 }];
  const terms = { ref: 'first', buyerCountry: 'GB', paymentRef: 'paid', feeAmount: '9.00', lines };
  const order = await app.marketplace(orderApi.place, { body: { ...buyer, ...terms } });
  await openTab('Orders');
  await press(`Accept order #${order.number}`);
  await page.getByRole('tab', { name: 'Processing (1)' }).click();
  await press(`Ship order #${order.number}`);
  await fill('Tracking number', '1Z999');
  await press('Mark shipped');
  await sees('Shipped (1)');

  const question = { ...buyer, kind: 'message', body: 'Has it left yet?' } as const;
  await app.marketplace(buyerThreadApi.start, { body: question });
  await openTab('Inbox');
  await press(/Harbour Stores.*1 unread/);
  await expect(page.getByRole('textbox', { name: 'Reply' })).toBeFocused();
  await page.keyboard.type('This morning.');
  await press('Send');
  await backOnPhone();

  await app.marketplace(orderApi.deliver, { params: { id: order.id }, body: {} });
  const request = await returnFixtures(app).request(order, { qty: 2 });
  await openTab('Home');
  await press(/Returns waiting/);
  await press(new RegExp(`^${request.number}`));
  await press('Approve');
  await press('Approve return');
  await press('Mark received');
  await press('Confirm receipt');
  await press('Refund');
  await press('Review refund');
  await press('Refund $9.00');
  await sees('Refund paid');
  await press('Done');
  await backOnPhone();
  await backOnPhone();
  await openTab('Home');

  await app.marketplace(payoutApi.schedule, { body: { sellerId, scheduledFor: '2099-02-05' } });
  await press(/Next payout.*\$72\.00/);
  await sees('Thursday 5 February 2099');
  expect(await api(productApi.get, { params: { id: mugs!.id } })).toMatchObject({
    stock: 22,
    featured: true,
  });
  const logged = (await page.consoleMessages()).map((message) => message.text());
  expect(logged.filter((text) => !text.endsWith('blocked by Playwright'))).toEqual([]);
});
