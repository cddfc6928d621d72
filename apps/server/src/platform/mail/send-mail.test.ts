import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { authApi } from '@seller-console/domain/accounts';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { codeIn } from '../../../test/support/mailbox';
import { refusalOf, testServer } from '../../../test/support/test-server';

const received: { to: string[]; message: string }[] = [];
let accepting = true;

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
  async onData(stream, { envelope }, done) {
    const message = await text(stream);
    if (!accepting) return done(new Error('Try later'));
    received.push({ to: envelope.rcptTo.map(({ address }) => address), message });
    done();
  },
});
await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)));

const { anonymous } = await testServer({
  SMTP_URL: `smtp://console:p%40ss@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
  MAIL_FROM: 'Sellers <sellers@example.test>',
  LOG_LEVEL: 'silent',
});

test('a code goes out over SMTP, a failure is reported, and the same request then succeeds', async () => {
  const email = 'desk@example.test';
  const request = { body: { email }, idempotencyKey: 'code' };
  accepting = false;
  expect(await refusalOf(anonymous(authApi.code, request))).toMatchObject({
    status: 500,
    code: 'mail_failed',
  });

  accepting = true;
  await anonymous(authApi.code, request);
  expect(received).toEqual([
    { to: [email], message: expect.stringContaining('From: Sellers <sellers@example.test>') },
  ]);
  const code = codeIn(received.map(({ message }) => message));
  await expect(anonymous(authApi.verify, { body: { email, code } })).resolves.toHaveProperty('accessToken');
});
