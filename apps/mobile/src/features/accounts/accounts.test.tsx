import { authApi, placeApi, sellerApi, teamApi } from '@seller-console/domain/accounts';
import { homeApi } from '@seller-console/domain/home';
import { productApi } from '@seller-console/domain/products';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Text } from '@/components';
import { locateCountry } from '@/services/location';
import { press, typeInto } from '../../../test/gestures';
import { testHome } from '../../../test/home';
import { refuse, renderApp, serve, testAccount } from '../../../test/render-app';
import { CrashBoundary } from './CrashBoundary';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function deviceIs(position: { latitude: number; longitude: number } | 'denied') {
  const status = position === 'denied' ? 'denied' : 'granted';
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ status } as never);
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords: position } as never);
}

const tokens = { accessToken: 'access', refreshToken: 'refresh' };
const standing = { addressProved: true, hasPassword: true, invitations: [] };
const nothing = { items: [], nextCursor: null };

beforeEach(() => {
  serve(sellerApi.account, testAccount(null));
  serve(teamApi.standing, standing);
  serve(placeApi.country, ({ params }) => ({
    currency: params.code === 'DE' ? 'EUR' : 'JPY',
    timeZones: [],
  }));
});

test('check 1: a new account registers, then sees the review banner and the empty Products', async () => {
  const registered = testAccount({ status: 'pending_review' });
  serve(homeApi.get, testHome({ hasProducts: false }));
  serve(productApi.list, nothing);
  serve(productApi.counts, { draft: 0, active: 0, paused: 0, archived: 0, featured: 0 });
  serve(authApi.register, tokens);
  const registrations = serve(sellerApi.create, () => {
    serve(sellerApi.account, registered);
    return registered.seller!;
  });
  deviceIs({ latitude: 52.52, longitude: 13.4 });

  await renderApp('/', null);
  await typeInto('E-mail address', 'owner@example.test');
  await press('Create account');
  await typeInto('Password', 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
  await typeInto('Business name', 'Spree Handel');
  await press('Use my location');
  await screen.findByLabelText('Currency: EUR');
  await typeInto('Contact name', 'Sales desk');
  await typeInto('Phone', '+49 30 123456');
  fireEvent.press(screen.getByRole('button', { name: 'Register business' }));

  expect(await screen.findByText('Your account is under review')).toBeOnTheScreen();
  expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
  expect(registrations.map(({ body }) => body)).toMatchObject([
    { businessName: 'Spree Handel', country: 'DE', currency: 'EUR', timeZone: 'America/New_York' },
  ]);
});

test('with location denied the country is chosen by hand, and a chosen currency stays', async () => {
  deviceIs('denied');
  await renderApp('/', testAccount(null));
  await press('Use my location');
  expect(await screen.findByText(/Location is turned off/)).toBeOnTheScreen();
  for (const [field, choice] of [
    ['Currency', 'USD'],
    ['Country', 'Japan'],
  ] as const) {
    fireEvent.press(screen.getByLabelText(`${field}: Choose`));
    await typeInto('Search', choice);
    await press(choice);
  }
  await press('Register business');
  expect(await screen.findByText('Enter at least 2 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Country: Japan')).toBeOnTheScreen();
  expect(screen.getByLabelText('Currency: USD')).toBeOnTheScreen();
});

test.each([
  ['Hong Kong', 22.3, 114.17, { country: 'HK' }],
  ['Tenerife', 28.29, -16.62, { country: 'ES' }],
  ['London', 51.5, -0.12, { country: 'GB' }],
  ['the open Atlantic', 30, -40, { problem: 'unknown' }],
])('a position in %s gives its country', async (_place, latitude, longitude, fix) => {
  deviceIs({ latitude, longitude });
  expect(await locateCountry()).toEqual(fix);
});

test('a wrong password is explained, and a code resets it', async () => {
  serve(authApi.login, refuse(401, { code: 'wrong_credentials', message: 'The password is wrong.' }));
  serve(authApi.code, {});
  const resets = serve(authApi.reset, tokens);
  await renderApp('/', null);
  await typeInto('E-mail address', 'Owner@example.test');
  await typeInto('Password', 'not it');
  await press('Sign in');
  expect(await screen.findByText('The password is wrong.')).toBeOnTheScreen();

  await press('Forgot password?');
  await press('Send code');
  await typeInto('One-time code', ' 123 456');
  await press('Set password');
  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  await typeInto('New password', 'a new password');
  await press('Set password');
  expect(await screen.findByText('Register your business')).toBeOnTheScreen();
  expect(resets.map(({ body }) => body)).toMatchObject([
    { email: 'owner@example.test', code: '123456', password: 'a new password' },
  ]);
});

test('a crashed screen offers a way back', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('broken');
    return <Text>Mended</Text>;
  }
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  logged.mockRestore();
});
