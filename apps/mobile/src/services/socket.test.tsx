import { paymentApi } from '@seller-console/domain/payments';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import type { ReactNode } from 'react';
import { useApi } from '@/hooks/useApi';
import { serve } from '../../test/render-app';
import { queryClient } from './query-cache';
import { connectLive } from './socket';
import { keepTokens } from './tokens';

const wrapper = ({ children }: { children: ReactNode }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

let disconnect: (() => void) | undefined;
afterEach(() => disconnect?.());

test('an answer that was read before the socket connected, and arrives after, is fetched again', async () => {
  await keepTokens({ accessToken: 'access', refreshToken: 'refresh' });
  let balance = '1.00';
  serve(paymentApi.summary, () => {
    const answer = HttpResponse.json({ balance });
    // No event tells of this change, because nothing listens yet.
    balance = '2.00';
    disconnect ??= connectLive();
    return answer;
  });

  const { result } = renderHook(() => useApi(paymentApi.summary, {}).data, { wrapper });

  await waitFor(() => expect(result.current?.balance).toBe('2.00'), { timeout: 20_000 });
});
