import { productApi } from '@seller-console/domain/products';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import type { ReactNode } from 'react';
import { queryClient } from '@/services/query-cache';
import { keepTokens } from '@/services/tokens';
import { serve } from '../../test/render-app';
import { keyOf, useApiList } from './useApi';

const wrapper = ({ children }: { children: ReactNode }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

test('reaching the end of a stale list brings its first page up to date as well', async () => {
  await keepTokens({ accessToken: 'access', refreshToken: 'refresh' });
  const input = { query: {} };
  const stored = { pages: [{ items: [{ id: 'mugs', stock: 9 }], nextCursor: 'next' }], pageParams: [null] };
  queryClient.setQueryData([...keyOf(productApi.list, input), 'pages'], stored, { updatedAt: 1 });
  serve(productApi.list, ({ query }) =>
    HttpResponse.json(
      query.cursor
        ? { items: [{ id: 'jugs', stock: 1 }], nextCursor: null }
        : { items: [{ id: 'mugs', stock: 4 }], nextCursor: 'next' },
    ),
  );

  const { result } = renderHook(() => useApiList(productApi.list, input), { wrapper });
  await act(() => result.current.fetchNextPage());

  await waitFor(() => expect(result.current.items.map(({ stock }) => stock)).toEqual([4, 1]));
});
