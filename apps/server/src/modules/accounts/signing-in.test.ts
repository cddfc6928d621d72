import { authApi, sellerApi, teamApi } from '@seller-console/domain/accounts';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { askForCode, newAddress, signInByCode } from '../../../test/support/accounts';
import { mailFor } from '../../../test/support/mailbox';
import { refusalOf, testServer } from '../../../test/support/test-server';
import { apiClient } from '../../client/api-client';

const server = await testServer();
const { settings, db } = server.services;
const twin = await testServer({ DATABASE_URL: server.databaseUrl, SIGNING_KEY: settings.SIGNING_KEY });
const { anonymous } = server;

const password = 'a long password';
const login = (email: string, given = password, via = anonymous) =>
  via(authApi.login, { body: { email, password: given } });
const verify = (email: string, code: string) => anonymous(authApi.verify, { body: { email, code } });
const another = (code: string) => (code === '000000' ? '111111' : '000000');

describe('passwords', () => {
  test('an address signs in whatever its letter case, and registers once', async () => {
    const { email } = await server.newSeller();
    const { accessToken } = await login(` ${email.toUpperCase()} `);
    expect(await apiClient(server.url, accessToken)(sellerApi.account, {})).toMatchObject({ email });
    expect((await refusalOf(anonymous(authApi.register, { body: { email, password } }))).status).toBe(409);
  });

  test('a wrong password, an unknown address and an account with no password get one answer', async () => {
    const emails = [(await server.newSeller()).email, newAddress(), (await signInByCode(server)).email];
    const refusals = await Promise.all(emails.map((email) => refusalOf(login(email, 'not it'))));
    expect(new Set(refusals.map((refusal) => JSON.stringify([refusal.status, refusal]))).size).toBe(1);
    expect(refusals[0]!.status).toBe(401);
  });

  test('ten wrong passwords, on any servers and all at once, stop an address until a reset', async () => {
    const { email } = await server.newSeller();
    const guesses = Array.from({ length: 16 }, (_, n) =>
      refusalOf(login(email, `guess ${n}`, n % 2 ? anonymous : twin.anonymous)),
    );
    expect((await Promise.all(guesses)).filter(({ status }) => status === 401)).toHaveLength(10);
    expect(await refusalOf(login(email))).toMatchObject({ status: 429, code: 'too_many_attempts' });

    await anonymous(authApi.reset, { body: { email, code: await askForCode(server, email), password } });
    await expect(login(email)).resolves.toHaveProperty('accessToken');
  });

  test('right passwords are never limited', async () => {
    const { email } = await server.newSeller();
    const tokens = await Promise.all(Array.from({ length: 14 }, () => login(email)));
    expect(new Set(tokens.map((each) => each.refreshToken)).size).toBe(14);
  });

  test('a reset ends the old password and every other sign-in', async () => {
    const user = await signInByCode(server);
    const { email } = user;
    for (const next of ['the first password', 'the second password']) {
      await anonymous(authApi.reset, {
        body: { email, code: await askForCode(server, email), password: next },
      });
    }
    expect((await refusalOf(user.api(sellerApi.account, {}))).status).toBe(401);
    expect((await refusalOf(login(email, 'the first password'))).status).toBe(401);
    await expect(login(email, 'the second password')).resolves.toHaveProperty('accessToken');
  });
});

describe('one-time codes', () => {
  test('a code works once, even when sent twice at the same moment', async () => {
    const email = newAddress();
    const code = await askForCode(server, email);
    const outcomes = await Promise.allSettled([verify(email, code), verify(email, code)]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test.each([
    [4, 'fulfilled'],
    [5, 'rejected'],
  ])('after %i wrong tries the right code is %s', async (tries, outcome) => {
    const email = newAddress();
    const code = await askForCode(server, email);
    await Promise.all(Array.from({ length: tries }, () => refusalOf(verify(email, another(code)))));
    expect((await Promise.allSettled([verify(email, code)]))[0].status).toBe(outcome);
  });

  test('a code expires after ten minutes', async () => {
    const email = newAddress();
    const code = await askForCode(server, email);
    await sql`update one_time_codes set expires_at = expires_at - interval '10 minutes 1 second'`.execute(db);
    expect((await refusalOf(verify(email, code))).code).toBe('wrong_code');
  });

  test('an address gets ten codes in a quarter of an hour', async () => {
    const email = newAddress();
    for (let sent = 0; sent < 10; sent++) await askForCode(server, email);
    expect((await refusalOf(twin.anonymous(authApi.code, { body: { email } }))).status).toBe(429);
  });

  test('the first code sign-in ends the password, sign-ins and sockets made before it', async () => {
    const squatter = await server.newSeller();
    const socket = await squatter.connect();
    const dropped = new Promise((resolve) => socket.once('disconnect', resolve));
    const owner = await signInByCode(server, squatter.email);

    expect(await dropped).toBe('io server disconnect');
    expect((await refusalOf(squatter.api(sellerApi.get, {}))).status).toBe(401);
    expect((await refusalOf(login(squatter.email))).status).toBe(401);
    await signInByCode(server, squatter.email);
    expect((await owner.api(sellerApi.get, {})).id).toBe(squatter.id);
  });

  test('proving the address while signed in keeps the password', async () => {
    const { api, email } = await server.newSeller();
    const code = await askForCode(server, email);
    expect((await refusalOf(api(teamApi.proveAddress, { body: { code: another(code) } }))).status).toBe(400);
    await api(teamApi.proveAddress, { body: { code } });
    await signInByCode(server, email);
    expect(await api(teamApi.standing, {})).toMatchObject({ addressProved: true, hasPassword: true });
  });
});

describe('Idempotency-Key', () => {
  test('gives the same tokens again, and stores neither them nor the password', async () => {
    const request = { body: { email: newAddress(), password }, idempotencyKey: 'first' };
    const tokens = await anonymous(authApi.register, request);
    expect(await twin.anonymous(authApi.register, request)).toEqual(tokens);
    expect((await refusalOf(anonymous(authApi.login, request))).code).toBe('idempotency_key_reused');

    const stored = JSON.stringify((await sql`select * from idempotency_keys, sessions`.execute(db)).rows);
    for (const secret of [password, tokens.accessToken, tokens.refreshToken!]) {
      expect(stored).not.toContain(secret.split('.').at(-1));
    }
    const stranger = { ...request, body: { email: newAddress(), password } };
    expect(await anonymous(authApi.register, stranger)).not.toEqual(tokens);
  });

  test('sends one code, and repeats the answer to a code that is now spent', async () => {
    const email = newAddress();
    const asking = { body: { email }, idempotencyKey: 'ask' };
    await anonymous(authApi.code, asking);
    await anonymous(authApi.code, asking);
    expect(await mailFor(settings.DATA_DIR, email)).toHaveLength(1);

    const request = { body: { email, code: await askForCode(server, email) }, idempotencyKey: 'verify' };
    const tokens = await anonymous(authApi.verify, request);
    expect(await anonymous(authApi.verify, request)).toEqual(tokens);
  });
});
