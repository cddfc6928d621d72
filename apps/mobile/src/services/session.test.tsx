import { authApi } from '@seller-console/domain/accounts';
import { paymentApi } from '@seller-console/domain/payments';
import { act, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { refuse, renderApp, serve } from '../../test/render-app';
import { api } from './api';
import { Unreachable } from './http';
import { useSession } from './session-store';
import { tokenVault } from './token-vault';

const expired = () => refuse(401, { code: 'unauthorized', message: 'Sign in to continue.' });
const balance = () => api(paymentApi.summary, {});

test('five calls that get a 401 together share one refresh, and the seller stays signed in', async () => {
  await renderApp();
  const refreshes = serve(authApi.refresh, { accessToken: 'new-access', refreshToken: 'new-refresh' });
  serve(paymentApi.summary, ({ headers }) =>
    headers.get('authorization') === 'Bearer new-access' ? HttpResponse.json({ balance: '1.00' }) : expired(),
  );

  const answers = await act(() => Promise.all([1, 2, 3, 4, 5].map(balance)));
  expect(answers.map((answer) => answer.balance)).toEqual(Array(5).fill('1.00'));
  expect(refreshes).toHaveLength(1);
  expect((await tokenVault.read()).refreshToken).toBe('new-refresh');
  expect(useSession.getState().account).not.toBeNull();
});

test('a refresh that gets no answer signs nobody out; one that is refused returns to Sign in', async () => {
  await renderApp();
  serve(paymentApi.summary, expired);
  serve(authApi.refresh, () => new HttpResponse('Bad gateway', { status: 502 }));
  await act(() => expect(balance()).rejects.toBeInstanceOf(Unreachable));
  expect(useSession.getState().account).not.toBeNull();

  serve(authApi.refresh, expired);
  await act(() => expect(balance()).rejects.toMatchObject({ status: 401 }));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await tokenVault.read()).toEqual({});
});
