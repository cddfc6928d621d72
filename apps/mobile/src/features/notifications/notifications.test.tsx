import notifee from '@notifee/react-native';
import { notificationApi, type SellerNotification } from '@seller-console/domain/notifications';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/services/navigation';
import { fakeSocket } from '../../../test/fake-socket';
import { renderApp, serve } from '../../../test/render-app';

let mockAuthorization = 1;
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    getNotificationSettings: async () => ({ authorizationStatus: mockAuthorization }),
    requestPermission: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    cancelAllNotifications: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const preferences = { message: true, order: true, low_stock: true, return: true, payout: false };
const notification = (id: string, kind: SellerNotification['kind'], title: string): SellerNotification => ({
  id,
  kind,
  title,
  body: 'Details',
  recordId: `record-${id}`,
  read: false,
  at: '2026-03-02T09:00:00.000Z',
});
const displayed = jest.mocked(notifee.displayNotification);
const pushes = () => displayed.mock.calls.map(([{ title }]) => title);
const raise = (...alerts: SellerNotification[]) =>
  act(async () => alerts.forEach((alert) => fakeSocket.receive('notification:new', alert)));

beforeEach(() => {
  mockAuthorization = 1;
  displayed.mockClear();
  serve(notificationApi.list, { items: [], nextCursor: null });
});

test('missed alerts are grouped and shown once, and a kind that is off raises none', async () => {
  const latest = notification('b', 'order', 'New order');
  const asked = serve(notificationApi.missed, ({ query }) => ({
    groups: query.after ? [] : [{ count: 3, latest }],
    preferences,
  }));
  const devices = serve(notificationApi.registerDevice, {
    pushToken: 'token',
    platform: 'ios',
    userId: 'user',
  });
  await renderApp('/notifications');
  expect(await screen.findByText('While you were away')).toBeOnTheScreen();
  await waitFor(() => expect(devices).toMatchObject([{ body: { platform: 'ios' } }]));

  act(() => void fakeSocket.drop('transport close').connect());
  await raise(
    latest,
    notification('c', 'payout', 'Payout paid'),
    notification('d', 'low_stock', 'Low stock'),
  );
  await waitFor(() => expect(pushes()).toEqual(['3 order alerts', 'Low stock']));
  expect(asked.at(-1)?.query).toEqual({ after: 'b' });

  const onEvent = jest.mocked(notifee.onForegroundEvent).mock.calls[0]![0];
  await act(async () => onEvent({ type: 1, detail: { notification: displayed.mock.calls[1]![0] } }));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Movements',
    params: { productId: 'record-d' },
  });
});

test('with pushes denied, an alert still shows in the app', async () => {
  mockAuthorization = 0;
  const asked = serve(notificationApi.missed, { groups: [], preferences });
  await renderApp('/notifications');
  await waitFor(() => expect(asked).toHaveLength(1));
  await raise(notification('a', 'low_stock', 'Low stock'));
  expect(await screen.findByText('Low stock')).toBeOnTheScreen();
  expect(pushes()).toEqual([]);
});

test('the centre marks all read, and a row opens its record', async () => {
  const row = notification('a', 'return', 'Return requested');
  serve(notificationApi.list, { items: [row], nextCursor: null });
  const all = serve(notificationApi.markAllRead, { marked: 1 });
  const one = serve(notificationApi.markRead, { ...row, read: true });
  await renderApp('/notifications');
  fireEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));
  fireEvent.press(await screen.findByText('Return requested'));
  await waitFor(() => expect([all.length, one[0]?.params.id]).toEqual([1, 'a']));
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Return', params: { id: 'record-a' } });
});
