import { requestPath, type Endpoint } from '@seller-console/domain';
import { CLIENT_EVENTS } from '@seller-console/domain/inbox';
import { orderApi } from '@seller-console/domain/orders';
import { productApi } from '@seller-console/domain/products';
import { expect, test } from 'vitest';
import { apiClient } from '../src/client/api-client';
import { sandboxSettings } from './support/paying-server';
import { furnishedSeller, routeName, sampleFields, sampleRequest } from './support/sample-requests';
import { testServer } from './support/test-server';

const server = await testServer((await sandboxSettings()).environment);
const seller = await furnishedSeller(server, 'Sample Goods');
const tokenFor = ({ access }: Endpoint) =>
  access === 'marketplace' ? server.services.settings.MARKETPLACE_KEY : seller.accessToken;

const cursorOf = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');
const BAD_TEXT = [
  '',
  'a\0b',
  '%\\_\'"',
  '9'.repeat(19),
  '-1',
  '1e400',
  '0000-00-00',
  '2199-12-31',
  '2199-12-31T23:59:59Z',
  '__proto__',
  'x'.repeat(3000),
];
const BAD_CURSORS = [
  '!',
  cursorOf([]),
  cursorOf(1e30),
  cursorOf(['\0', '\0']),
  cursorOf([1e30, 1e30, 1e30]),
  cursorOf(['9999-99-99', seller.id]),
];
const BAD_VALUES = [
  ...BAD_TEXT,
  '\ud800',
  null,
  true,
  -1,
  0.5,
  999_999_999,
  2 ** 31,
  2 ** 53,
  1e300,
  [],
  [null],
  {},
];

/** The value with each of its parts in turn replaced by something bad. */
function spoiled(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return BAD_VALUES;
  const inner = Object.entries(value).flatMap(([key, part]) =>
    spoiled(part).map((bad) =>
      Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: bad }),
    ),
  );
  return [...BAD_VALUES, ...inner];
}

test.each(server.endpoints.map((endpoint) => [routeName(endpoint), endpoint] as const))(
  '%s answers bad input with a refusal, never a fault',
  async (_name, endpoint) => {
    const good = sampleRequest(endpoint, seller);
    const queryNames = Object.keys((endpoint.query as { shape?: object } | undefined)?.shape ?? {});
    const requests = [
      good,
      ...Object.keys(good.params).flatMap((name) =>
        BAD_TEXT.map((bad) => ({ ...good, params: { ...good.params, [name]: bad } })),
      ),
      ...queryNames.flatMap((name) =>
        [...BAD_TEXT, ...(name === 'cursor' ? BAD_CURSORS : [])].map((bad) => ({
          ...good,
          query: { ...good.query, [name]: bad },
        })),
      ),
      ...(good.body ? spoiled(good.body).map((body) => ({ ...good, body })) : []),
      ...(good.files
        ? [Buffer.alloc(0), Buffer.alloc(500), Buffer.from('PK\x03\x04broken')].map((bytes) => ({
            ...good,
            files: [{ name: 'file', bytes }],
          }))
        : []),
    ];
    const call = apiClient(server.url, tokenFor(endpoint));
    const faults: string[] = [];
    for (const request of requests) {
      await call(endpoint, request as never).catch(({ status, code, message }) => {
        if (!(status >= 400 && status < 500 && code && message))
          faults.push(`${status} ${JSON.stringify(request).slice(0, 400)}`);
      });
    }
    expect(faults).toEqual([]);
  },
);

test('socket events answer bad input with a refusal, never a fault', async () => {
  const socket = await seller.connect();
  const { threadId, clientId, body, upToSeq } = sampleFields(seller);
  for (const event of Object.keys(CLIENT_EVENTS)) {
    for (const payload of spoiled({ threadId, clientId, body, upToSeq })) {
      expect((await socket.emitWithAck(event, payload)).error?.status ?? 200).toBeLessThan(500);
    }
  }
  socket.close();
});

test.each([
  ['broken JSON', '{"name":', 400],
  ['deeply nested JSON', '['.repeat(200_000) + ']'.repeat(200_000), 400],
  ['a body over the limit', JSON.stringify({ name: 'x'.repeat(1_100_000) }), 413],
])('%s is refused', async (_name, body, status) => {
  const headers = { authorization: `Bearer ${seller.accessToken}`, 'content-type': 'application/json' };
  const response = await fetch(server.url + requestPath(productApi.create), {
    method: 'POST',
    headers,
    body,
  });
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual(
    expect.objectContaining({ code: expect.any(String), message: expect.any(String) }),
  );
  expect(response.headers.get('x-content-type-options')).toBe('nosniff');
});

test('the limits are above real use: 1,112 lines, and a quantity of 80,995', async () => {
  const fresh = await server.newSeller();
  const product = await fresh.product({ stock: 100_000 });
  const order = await fresh.order([
    [product, 80_995],
    ...Array.from({ length: 1111 }, () => [product, 1] as [typeof product, number]),
  ]);
  await fresh.api(orderApi.accept, { params: { id: order.id } });
  expect(await fresh.stockOf(product)).toBe(100_000 - 80_995 - 1111);
});
