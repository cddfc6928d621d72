import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import type { Account } from '@seller-console/domain/accounts';
import { accountStorage } from './account-storage';
import { CACHE_KEY, MAX_CACHE_CHARACTERS, persistenceFor } from './query-cache';
import { useSession } from './session-store';

const USER = 'user-1';
const newClient = (): QueryClient => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

async function afterRestart(before: QueryClient): Promise<QueryClient> {
  const after = newClient();
  await persistQueryClientSave({ queryClient: before, ...persistenceFor(USER) });
  await persistQueryClientRestore({ queryClient: after, ...persistenceFor(USER) });
  return after;
}

beforeEach(() => useSession.setState({ account: { userId: USER } as Account }));

test('the stored cache stays under its bound, and the oldest answers give way', async () => {
  const client = newClient();
  for (let order = 1; order <= 3000; order += 1)
    client.setQueryData(['order', order], 'x'.repeat(500), { updatedAt: order });
  client.setQueryData(['too large'], 'x'.repeat(MAX_CACHE_CHARACTERS));

  const restored = await afterRestart(client);

  const stored = await accountStorage(USER).getItem(CACHE_KEY);
  expect(stored!.length).toBeLessThanOrEqual(MAX_CACHE_CHARACTERS);
  expect(stored!.length).toBeGreaterThan(MAX_CACHE_CHARACTERS * 0.99);
  expect(restored.getQueryData(['order', 3000])).toHaveLength(500);
  expect(restored.getQueryData(['order', 1])).toBeUndefined();
  expect(restored.getQueryData(['too large'])).toBeUndefined();
});

test('an answer whose last fetch failed is kept, to be fetched again', async () => {
  const client = newClient();
  client.setQueryData(['home'], { todaySales: '12.00' });
  await client.prefetchQuery({ queryKey: ['home'], queryFn: () => Promise.reject(new Error('No answer')) });
  expect(client.getQueryState(['home'])?.status).toBe('error');

  expect((await afterRestart(client)).getQueryState(['home'])).toMatchObject({
    data: { todaySales: '12.00' },
    status: 'success',
    error: null,
    isInvalidated: true,
  });
});

test('a long list keeps its first two pages', async () => {
  const client = newClient();
  client.setQueryData(['orders'], { pages: ['a', 'b', 'c'], pageParams: [null, 'after a', 'after b'] });
  expect((await afterRestart(client)).getQueryData(['orders'])).toEqual({
    pages: ['a', 'b'],
    pageParams: [null, 'after a'],
  });
});

test("a team's records are not stored once the user has left it", async () => {
  useSession.setState({ account: { userId: USER, seller: { id: 'former' } } as Account });
  const client = newClient();
  client.setQueryData(['orders'], ['an order']);

  const restored = afterRestart(client);
  await new Promise((resolve) => setTimeout(resolve));
  useSession.setState({ account: { userId: USER, seller: null } as Account });

  expect((await restored).getQueryData(['orders'])).toBeUndefined();
});
