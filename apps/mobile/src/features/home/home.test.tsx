import { homeApi } from '@seller-console/domain/home';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/services/navigation';
import { testHome } from '../../../test/home';
import { renderApp, serve, testAccount } from '../../../test/render-app';

test('check 1: a new seller sees the review banner and "Add your first product"', async () => {
  serve(homeApi.get, testHome({ hasProducts: false }));
  await renderApp('/', testAccount({ status: 'pending_review' }));
  expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
  expect(screen.getByText('Your account is under review')).toBeOnTheScreen();
});

test('a suspended seller is told why everything is read-only', async () => {
  serve(homeApi.get, testHome({ hasProducts: false }));
  await renderApp('/', testAccount({ status: 'suspended' }));
  expect(await screen.findByLabelText('Add product')).toBeDisabled();
  expect(screen.getByText(/suspended this business, so everything is read-only/)).toBeOnTheScreen();
});

test.each([
  ['150.00', '50% ahead'],
  ['40.00', '40% of that so far'],
])('sales of %s against 100.00 last week read "%s"', async (todaySales, verdict) => {
  serve(homeApi.get, testHome({ todaySales, lastWeekSales: '100.00' }));
  await renderApp('/');
  expect(await screen.findByText(verdict)).toBeOnTheScreen();
});

test("an earlier day's figure is not called today's", async () => {
  serve(homeApi.get, testHome({ date: '2026-03-31' }));
  await renderApp('/');
  expect(await screen.findByText('Sales on 31 Mar 2026')).toBeOnTheScreen();
});

test.each([
  ['Orders waiting', 'Orders', { status: 'placed' }],
  ['Returns waiting', 'Returns', { status: 'requested' }],
  ['Low stock', 'Inventory', { filter: 'low' }],
  ['Unread inbox', 'Inbox', { filter: 'unread' }],
])('the %s tile opens %s, already filtered', async (tile, name, params) => {
  serve(homeApi.get, testHome());
  await renderApp('/');
  fireEvent.press(await screen.findByText(tile));
  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params }));
});
