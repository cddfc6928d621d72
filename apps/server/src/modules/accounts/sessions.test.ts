import { authApi, sellerApi, type Tokens } from '@seller-console/domain/accounts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { refusalOf, testServer } from '../../../test/support/test-server';
import { apiClient } from '../../client/api-client';

const server = await testServer();

const refresh = ({ refreshToken }: Tokens) => server.anonymous(authApi.refresh, { body: { refreshToken } });
const use = ({ accessToken }: Tokens) => apiClient(server.url, accessToken)(sellerApi.get, {});
const letPass = (time: string) =>
  sql`update sessions set renewed_at = renewed_at - ${time}::interval,
        received_at = received_at - ${time}::interval`.execute(server.services.db);

async function browserPost(path: string, body: object, cookie = '') {
  const response = await fetch(`${server.url}/api/auth/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', cookie },
    body: JSON.stringify(body),
  });
  const header = response.headers.get('set-cookie') ?? '';
  return { status: response.status, body: await response.json(), header, cookie: header.split(';')[0] };
}

test('a refresh token rotates, and one from two rotations ago ends the sign-in', async () => {
  const first = await server.newSeller();
  const second = await refresh(first);
  const third = await refresh(second);
  expect(new Set([first, second, third].map((tokens) => tokens.refreshToken)).size).toBe(3);
  await use(third);

  expect((await refusalOf(refresh(first))).status).toBe(401);
  expect((await refusalOf(refresh(third))).status).toBe(401);
  expect((await refusalOf(use(third))).status).toBe(401);
});

test('the previous token ends the sign-in once its successor has been in use', async () => {
  const stolen = await server.newSeller();
  const current = await refresh(stolen);
  await use(current);
  await letPass('1 minute');
  expect((await refusalOf(refresh(stolen))).status).toBe(401);
  expect((await refusalOf(use(current))).status).toBe(401);
});

test('a lost answer signs nobody out, however late the next try comes', async () => {
  const seller = await server.newSeller();
  await refresh(seller);
  await letPass('20 days');
  expect((await use(await refresh(await refresh(seller)))).id).toBe(seller.id);
});

test('five refreshes at the same moment get one new token', async () => {
  const seller = await server.newSeller();
  const answers = await Promise.all(Array.from({ length: 5 }, () => refresh(seller)));
  expect(new Set(answers.map((tokens) => tokens.refreshToken)).size).toBe(1);
  expect((await use(await refresh(answers[0]!))).id).toBe(seller.id);
});

test('a sign-in lapses after 90 days without a refresh', async () => {
  const seller = await server.newSeller();
  await letPass('89 days');
  const renewed = await refresh(seller);
  await letPass('91 days');
  expect((await refusalOf(refresh(renewed))).status).toBe(401);
});

test('a token that the server did not sign is refused and ends nothing', async () => {
  const seller = await server.newSeller();
  for (const refreshToken of [
    '',
    'a.b.c',
    '\0',
    seller.refreshToken.replace('.0.', '.7.'),
    seller.accessToken.slice(0, 200),
  ]) {
    expect((await refusalOf(refresh({ accessToken: '', refreshToken }))).status).toBe(401);
  }
  expect((await use(seller)).id).toBe(seller.id);
});

test('signing out ends that sign-in and its socket, and no other', async () => {
  const seller = await server.newSeller();
  const elsewhere = await server.anonymous(authApi.login, {
    body: { email: seller.email, password: seller.password },
  });
  const socket = await seller.connect();
  const dropped = new Promise((resolve) => socket.once('disconnect', resolve));
  await server.anonymous(authApi.logout, { body: { refreshToken: seller.refreshToken } });
  expect(await dropped).toBe('io server disconnect');
  expect((await refusalOf(use(seller))).status).toBe(401);
  expect((await use(elsewhere)).id).toBe(seller.id);
});

test("a browser's token stays in its cookie, and tabs that open together all stay signed in", async () => {
  const { email, password } = await server.newSeller();
  const signedIn = await browserPost('login', { email, password, useCookie: true });
  expect(signedIn.header).toMatch(/HttpOnly; SameSite=Strict/);

  const firstTab = await browserPost('refresh', { useCookie: false }, signedIn.cookie);
  const secondTab = await browserPost('refresh', {}, firstTab.cookie);
  const slowTab = await browserPost('refresh', {}, signedIn.cookie);
  expect(firstTab.cookie).not.toBe(signedIn.cookie);
  for (const tab of [firstTab, secondTab, slowTab]) {
    expect(tab).toMatchObject({ status: 200, cookie: firstTab.cookie });
    expect(Object.keys(tab.body as object)).toEqual(['accessToken']);
  }

  expect((await browserPost('logout', {}, firstTab.cookie)).cookie).toBe('refresh_token=');
  expect((await browserPost('refresh', {}, firstTab.cookie)).status).toBe(401);
});
