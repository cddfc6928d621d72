import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Endpoint, RefusalBody, ResponseOf } from '@seller-console/domain';
import { sellerApi, type Account, type Seller } from '@seller-console/domain/accounts';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure, render, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { Linking } from 'react-native';
import { App } from '@/app/App';
// Compiled here, so that no test waits for it.
import '@/app/later-code';
import { setOnline } from '@/services/connectivity';
import { queryClient } from '@/services/query-cache';
import { SERVER_ORIGIN } from '@/services/server-address';
import { restoreSession } from '@/services/session';
import { useSession } from '@/services/session-store';
import { dropTokens, keepTokens } from '@/services/tokens';
import { fakeSocket } from './fake-socket';

// The first screen of a run is compiled while the test waits for it.
configure({ asyncUtilTimeout: 90_000 });

// Answers and timers come between a test's steps, and React is told of each as it is of a tap.
notifyManager.setNotifyFunction((notify) => void act(notify));
const startTimer = setTimeout;
Object.assign(globalThis, {
  setTimeout: (run: (...args: unknown[]) => void, ms?: number, ...args: unknown[]) =>
    startTimer(() => act(() => void run(...args)), ms),
});

export const refuse = (status: number, body: RefusalBody) => HttpResponse.json(body, { status });

const unserved = { code: 'not_found', message: 'This test serves no such route.' };
export const mockServer = setupServer(
  http.get(`${SERVER_ORIGIN}/api/health`, () => HttpResponse.json({ status: 'ok' })),
  http.all(`${SERVER_ORIGIN}/*`, () => refuse(404, unserved)),
);

beforeAll(() => {
  mockServer.listen({ onUnhandledRequest: 'error' });
  Object.assign(globalThis, (globalThis as never)['nodeNetwork']);
  // Its timers would keep Jest alive for days.
  queryClient.setDefaultOptions({
    ...queryClient.getDefaultOptions(),
    queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  });
});
afterEach(async () => {
  cleanup();
  mockServer.resetHandlers();
  queryClient.clear();
  useSession.setState({ ready: false, account: null });
  fakeSocket.reachable = true;
  setOnline(true);
  await Promise.all([dropTokens(), AsyncStorage.clear()]);
});
afterAll(() => mockServer.close());

export interface SeenRequest {
  params: Record<string, unknown>;
  query: Record<string, string>;
  body: unknown;
  headers: Headers;
}
type Answer<E> = ResponseOf<E> | Response;

/** Answers an endpoint, and gives the list that its requests are added to. The latest `serve` that matches wins. */
export function serve<E extends Endpoint>(
  endpoint: E,
  answer: Answer<E> | ((request: SeenRequest) => Answer<E> | Promise<Answer<E>>),
): SeenRequest[] {
  const seen: SeenRequest[] = [];
  const route = http[endpoint.method.toLowerCase() as 'get'];
  mockServer.use(
    route(`${SERVER_ORIGIN}/api${endpoint.path}`, async ({ request, params }) => {
      const text = await request.text();
      const query = Object.fromEntries(new URL(request.url).searchParams);
      const received = { params, query, body: text ? JSON.parse(text) : undefined, headers: request.headers };
      seen.push(received);
      const result = typeof answer === 'function' ? await answer(received) : answer;
      return result instanceof Response ? result.clone() : HttpResponse.json(result);
    }),
  );
  return seen;
}

/** The server stops answering its health check too, or the app would come back online by itself. */
export function goOffline(): void {
  mockServer.use(http.get(`${SERVER_ORIGIN}/api/health`, () => HttpResponse.error()));
  act(() => setOnline(false));
}

export function testAccount(seller: Partial<Seller> | null = {}, account: Partial<Account> = {}): Account {
  const userId = '00000000-0000-7000-8000-000000000001';
  return {
    userId,
    email: 'owner@example.test',
    role: seller && 'owner',
    timeZoneRules: 'Etc/UTC|UTC|0|0|',
    seller: seller && {
      id: '00000000-0000-7000-8000-000000000002',
      ownerUserId: userId,
      businessName: 'Test Wholesale',
      country: 'US',
      currency: 'USD',
      timeZone: 'Etc/UTC',
      categoryFocusId: null,
      contactName: 'Sales desk',
      phone: '+1 555 0100',
      status: 'active',
      payoutAccountRef: null,
      createdAt: '2026-01-01T00:00:00.000Z',
      ...seller,
    },
    ...account,
  };
}

/** Starts the whole app at `path`, signed in as `account`, or signed out if that is null. */
export async function renderApp(path = '/', account: Account | null = testAccount()): Promise<void> {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`sellerconsole://${path.slice(1)}`);
  if (account) {
    serve(sellerApi.account, account);
    await keepTokens({ accessToken: 'access', refreshToken: 'refresh' });
    await AsyncStorage.setItem('session', JSON.stringify(account));
  }
  await restoreSession();
  render(<App />);
  await screen.findAllByRole('heading');
}
