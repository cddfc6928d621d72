import AsyncStorage from '@react-native-async-storage/async-storage';
import { authApi, sellerApi, teamApi } from '@seller-console/domain/accounts';
import { productApi } from '@seller-console/domain/products';
import { screen, waitFor } from '@testing-library/react-native';
import { fakeSocket } from '../../../test/fake-socket';
import { press, typeInto } from '../../../test/gestures';
import { refuse, renderApp, serve, testAccount } from '../../../test/render-app';

const { userId, seller } = testAccount();

test('the profile sends only what changed, and its currency is fixed once there are products', async () => {
  serve(productApi.counts, { draft: 1, active: 0, paused: 0, archived: 0, featured: 0 });
  const changes = serve(sellerApi.update, { ...seller!, phone: '+1 555 0199' });
  await renderApp('/settings/profile');
  await waitFor(() => expect(screen.getByLabelText('Currency: USD')).toBeDisabled());
  await typeInto('Phone', '+1 555 0199');
  await press('Save');
  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
  expect(changes.map(({ body }) => body)).toEqual([{ phone: '+1 555 0199' }]);
});

test('a wrong password for the payout account shows by its field, and a code does instead', async () => {
  const fields = { password: 'This password is wrong.' };
  serve(sellerApi.update, refuse(400, { code: 'wrong_password', message: 'Refused', fields }));
  serve(authApi.code, {});
  await renderApp('/settings');
  await press(/^Payout account/);
  await typeInto('New account number or IBAN', 'GB33BUKB20201555555555');
  await typeInto('Your password', 'not it');
  await press('Save');
  expect(await screen.findByText(fields.password)).toBeOnTheScreen();

  const changes = serve(sellerApi.update, seller!);
  await press('Use a code instead');
  await press('Send code');
  await typeInto('One-time code', '123456');
  await press('Save');
  expect(await screen.findByText('Payout account saved')).toBeOnTheScreen();
  expect(changes.map(({ body }) => body)).toEqual([
    { payoutAccountRef: 'GB33BUKB20201555555555', code: '123456' },
  ]);
});

test('closing the payout account asks before a typed number is lost', async () => {
  await renderApp('/settings');
  await press(/^Payout account/);
  await typeInto('New account number or IBAN', 'GB33BUKB');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByLabelText('New account number or IBAN')).toHaveDisplayValue('GB33BUKB');
});

test('removing staff asks first', async () => {
  serve(teamApi.get, {
    members: [{ userId: seller!.id, email: 'desk@example.test', role: 'staff' }],
    invitations: [],
  });
  const removals = serve(teamApi.remove, {});
  await renderApp('/settings/team');
  await press('Remove desk@example.test');
  await screen.findByText('Remove from the team?');
  expect(removals).toEqual([]);
  await press('Remove');
  expect(await screen.findByText('Removed from the team')).toBeOnTheScreen();
  expect(removals.map(({ params }) => params.id)).toEqual([seller!.id]);
});

test("staff are offered none of the owner's settings", async () => {
  await renderApp('/settings', testAccount({}, { role: 'staff' }));
  expect(await screen.findByText(/^Only the owner can change/)).toBeOnTheScreen();
  expect(screen.queryByText('Payout account')).toBeNull();
});

test('signing out warns of an unsent reply, then wipes it', async () => {
  const reply = {
    clientId: userId,
    threadId: seller!.id,
    body: 'On its way',
    at: '2026-01-01T00:00:00.000Z',
  };
  const outbox = `account:${userId}:outbox`;
  await AsyncStorage.setItem(outbox, JSON.stringify({ state: { replies: [reply] }, version: 0 }));
  fakeSocket.reachable = false;
  serve(authApi.logout, {});
  await renderApp('/settings');
  await press('Sign out');
  expect(await screen.findByText('1 reply has not been sent. Signing out deletes it.')).toBeOnTheScreen();
  await press('Sign out anyway');
  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  await waitFor(async () => expect(await AsyncStorage.getItem(outbox)).toBeNull());
});
