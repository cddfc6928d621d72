import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { orderApi } from '@seller-console/domain/orders';
import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';
import { reportCrash, reportFailedCall, startCrashReports } from './crash-reports';

const PRIVATE = ['Harbour Stores', 'Please send 40 more', 'secret-token', 'buyer@example.test'];

const envelopes: string[] = [];
const receiver = createServer(async (request, response) => {
  envelopes.push(await text(request));
  response.end('{}');
});

beforeAll(async () => {
  Object.assign(globalThis, (globalThis as never)['nodeNetwork'], { __DEV__: false });
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
});
afterAll(async () => {
  await Sentry.close();
  receiver.closeAllConnections();
  receiver.close();
});

test('without a DSN nothing is started', async () => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  startCrashReports(Promise.resolve());
  reportCrash(new Error('unreported'));
  await new Promise(setImmediate);
  expect(Sentry.getClient()).toBeUndefined();
});

test('errors and failed calls are reported, with no message body, token or buyer detail', async () => {
  ErrorUtils.setGlobalHandler(() => undefined);
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${(receiver.address() as AddressInfo).port}/1`;
  const app = new EventEmitter();
  startCrashReports(once(app, 'started'));
  reportFailedCall(orderApi.accept, 500);
  await new Promise(setImmediate);
  expect(Sentry.getClient()).toBeUndefined();
  app.emit('started');
  await waitFor(() => expect(Sentry.getClient()).toBeDefined());
  Sentry.setUser({ email: 'buyer@example.test' });
  Sentry.setExtra('authorization', 'Bearer secret-token');
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: '/api/orders?q=Harbour Stores' } });

  ErrorUtils.getGlobalHandler()(new TypeError(`Cannot show\n${PRIVATE.join('\n')}`), false);
  reportCrash(new RangeError('Harbour Stores', { cause: new Error('Please send 40 more') }));
  reportCrash({ body: 'Please send 40 more' });

  await waitFor(() => expect(envelopes).toHaveLength(4), { timeout: 20_000 });
  const sent = envelopes.join('\n');
  for (const expected of ['TypeError', 'RangeError', '"lineno":', 'POST /orders/:id/accept failed: 500']) {
    expect(sent).toContain(expected);
  }
  for (const secret of PRIVATE) expect(sent).not.toContain(secret);
});
