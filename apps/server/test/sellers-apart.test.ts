import { Refusal, type Endpoint } from '@seller-console/domain';
import { sellerApi, teamApi } from '@seller-console/domain/accounts';
import { CLIENT_EVENTS } from '@seller-console/domain/inbox';
import { decodeJwt, SignJWT } from 'jose';
import { io, type Socket } from 'socket.io-client';
import { describe, expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../src/client/api-client';
import { newStaff } from './support/accounts';
import { sandboxSettings } from './support/paying-server';
import {
  furnishedSeller,
  routeName,
  sampleFields,
  sampleRequest,
  type SampleRequest,
} from './support/sample-requests';
import { storedRowsOf } from './support/stored-rows';
import { testServer } from './support/test-server';

// Every case comes from the server's own route table, so a new route is tested the moment it exists.
const SECRET = 'Secret Goods';
const server = await testServer((await sandboxSettings()).environment);
const { pool, settings } = server.services;
const victim = await furnishedSeller(server, SECRET);
const other = await furnishedSeller(server, 'Other Goods');
const suspended = await furnishedSeller(server, 'Suspended Goods');
await server.marketplace(sellerApi.setStatus, {
  params: { id: suspended.id },
  body: { status: 'suspended' },
});
const removed = await newStaff(server, victim);
await victim.api(teamApi.remove, { params: { id: removed.userId } });
const expired = await new SignJWT({ ...decodeJwt(victim.accessToken), exp: 1 })
  .setProtectedHeader({ alg: 'HS256' })
  .sign(Buffer.from(settings.SIGNING_KEY));

const guarded = server.endpoints.filter(({ access }) => access !== 'public');
const forSellers = guarded.filter(({ access }) => access === 'member' || access === 'owner');
const named = (endpoints: readonly Endpoint[]) =>
  endpoints.map((endpoint) => [routeName(endpoint), endpoint] as const);

async function outcome(token: string | undefined, endpoint: Endpoint, request: SampleRequest) {
  const answer = await apiClient(server.url, token)(endpoint, request as never).catch(
    (error: Refusal) => error,
  );
  const text = Buffer.isBuffer(answer) ? answer.toString() : JSON.stringify(answer);
  return answer instanceof Refusal
    ? { status: answer.status, code: answer.code, text }
    : { status: 200, text };
}

async function expectUntouched(sellerId: string, attempt: () => Promise<void>) {
  const before = await storedRowsOf(pool, sellerId);
  await attempt();
  expect(await storedRowsOf(pool, sellerId)).toEqual(before);
}

test('only signing in, health and the API description are public', () => {
  const paths = server.endpoints.filter(({ access }) => access === 'public').map(({ path }) => path);
  expect(paths.filter((path) => !path.startsWith('/auth/')).sort()).toEqual(['/health', '/openapi.json']);
});

test.each(named(guarded))(
  '%s refuses no token, an expired one and the wrong kind',
  async (_name, endpoint) => {
    const wrongKind = endpoint.path.startsWith('/marketplace/')
      ? victim.accessToken
      : settings.MARKETPLACE_KEY;
    for (const token of [undefined, expired, wrongKind]) {
      expect(await outcome(token, endpoint, sampleRequest(endpoint, victim))).toMatchObject({ status: 401 });
    }
  },
);

describe.each(named(forSellers))('%s', (name, endpoint) => {
  const { method, path } = endpoint;

  test('refuses a removed member of staff', async () => {
    expect([401, 403]).toContain(
      (await outcome(removed.accessToken, endpoint, sampleRequest(endpoint, victim))).status,
    );
  });

  test("neither shows nor changes another seller's records, named in the path or in the body", () =>
    expectUntouched(victim.id, async () => {
      const byPath = await outcome(other.accessToken, endpoint, sampleRequest(endpoint, victim, other));
      const byBody = await outcome(other.accessToken, endpoint, sampleRequest(endpoint, other, victim));
      if (path.includes(':')) expect(byPath.status).toBe(404);
      expect(byBody.status).toBeLessThan(500);
      expect(byPath.text + byBody.text).not.toContain(SECRET);
      const victimIds = [victim.item, victim.image, victim.placed, victim.request].map((record) => record.id);
      const stored = (await storedRowsOf(pool, other.id)).join();
      expect(victimIds.filter((id) => stored.includes(id))).toEqual([]);
    }));

  const changesOwnersThings =
    method !== 'GET' && /^\/(products|offers|featured|sellers|refund-settings)/.test(path);
  const ownersOnly = changesOwnersThings || path.startsWith('/team');
  test(`is ${ownersOnly ? 'closed' : 'open'} to staff`, async () => {
    const { code } = await outcome(suspended.staff.accessToken, endpoint, sampleRequest(endpoint, suspended));
    expect(code === 'owner_only').toBe(ownersOnly);
  });

  const onlyReads = method === 'GET' || /\/(read|unread|pick-list)$/.test(name);
  test(`is ${onlyReads ? 'open' : 'closed'} to a suspended seller`, async () => {
    const { status, code } = await outcome(
      suspended.accessToken,
      endpoint,
      sampleRequest(endpoint, suspended),
    );
    expect(onlyReads ? status : code).toBe(onlyReads ? 200 : 'suspended');
  });
});

function connect(token: string | undefined): Promise<Socket> {
  const socket = io(server.url, { auth: { token }, transports: ['websocket'], reconnection: false });
  onTestFinished(() => void socket.close());
  return new Promise((resolve, reject) =>
    socket.once('connect', () => resolve(socket)).once('connect_error', reject),
  );
}

test('a socket needs a live token', async () => {
  for (const token of [undefined, expired, settings.MARKETPLACE_KEY]) {
    await expect(connect(token)).rejects.toThrow('unauthorized');
  }
});

describe.each(Object.keys(CLIENT_EVENTS))('the socket event %s', (event) => {
  test('gives another seller and removed staff nothing', () =>
    expectUntouched(victim.id, async () => {
      const stranger = await connect(other.accessToken);
      const formerStaff = await connect(removed.accessToken).catch(() => stranger);
      for (const socket of [stranger, formerStaff]) {
        const answer = await socket.emitWithAck(event, sampleFields(victim));
        expect(JSON.stringify(answer)).not.toContain(SECRET);
        if (event !== 'thread:leave') expect([403, 404]).toContain(answer.error.status);
      }
    }));

  test('works for staff, and lets a suspended seller only read', async () => {
    const staff = await connect((await newStaff(server, other)).accessToken);
    expect(await staff.emitWithAck(event, sampleFields(other))).not.toHaveProperty('error');
    const answer = await (await connect(suspended.accessToken)).emitWithAck(event, sampleFields(suspended));
    expect(answer.error?.code).toBe(event === 'message:send' ? 'suspended' : undefined);
  });
});
