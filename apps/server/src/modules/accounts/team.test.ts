import { authApi, sellerApi, teamApi } from '@seller-console/domain/accounts';
import { orderApi } from '@seller-console/domain/orders';
import { productApi } from '@seller-console/domain/products';
import { sql } from 'kysely';
import { io } from 'socket.io-client';
import { expect, test, vi } from 'vitest';
import { askForCode, newAddress, newStaff, signInByCode } from '../../../test/support/accounts';
import { mailFor } from '../../../test/support/mailbox';
import { refusalOf, testServer } from '../../../test/support/test-server';
import { apiClient } from '../../client/api-client';

const server = await testServer();
const { settings, db } = server.services;
const twin = await testServer({ DATABASE_URL: server.databaseUrl, SIGNING_KEY: settings.SIGNING_KEY });

test('only an account that has proved the address sees and takes up an invitation', async () => {
  const owner = await server.newSeller({ businessName: 'Quay Supplies' });
  const email = newAddress();
  const { id } = await owner.api(teamApi.invite, { body: { email } });
  await vi.waitFor(
    async () => expect((await mailFor(settings.DATA_DIR, email))[0]).toContain('Quay Supplies'),
    10_000,
  );

  const tokens = await server.anonymous(authApi.register, { body: { email, password: 'a long password' } });
  const api = apiClient(server.url, tokens.accessToken);
  const accepting = { params: { id }, idempotencyKey: 'join' };
  expect((await api(teamApi.standing, {})).invitations).toEqual([]);
  expect((await refusalOf(api(teamApi.accept, accepting))).code).toBe('address_not_proved');
  expect((await refusalOf((await signInByCode(server)).api(teamApi.accept, accepting))).status).toBe(404);

  const standing = await api(teamApi.proveAddress, { body: { code: await askForCode(server, email) } });
  expect(standing.invitations).toEqual([{ id, businessName: 'Quay Supplies' }]);
  const joined = await api(teamApi.accept, accepting);
  expect(await api(teamApi.accept, accepting)).toEqual(joined);
  expect(await owner.api(teamApi.get, {})).toMatchObject({
    members: [{ role: 'owner' }, { email, role: 'staff' }],
    invitations: [],
  });
});

test('a withdrawn or expired invitation cannot be taken up, and inviting again renews it', async () => {
  const owner = await server.newSeller();
  const user = await signInByCode(server);
  const invite = async () => ({
    params: { id: (await owner.api(teamApi.invite, { body: { email: user.email } })).id },
  });

  const withdrawn = await invite();
  expect((await refusalOf((await server.newSeller()).api(teamApi.withdraw, withdrawn))).status).toBe(404);
  await owner.api(teamApi.withdraw, withdrawn);
  expect((await refusalOf(user.api(teamApi.accept, withdrawn))).status).toBe(404);

  const expired = await invite();
  await sql`update invitations set expires_at = now() - interval '1 second'`.execute(db);
  expect((await refusalOf(user.api(teamApi.accept, expired))).status).toBe(404);
  expect((await user.api(teamApi.accept, await invite())).id).toBe(owner.id);
  expect((await refusalOf(invite())).code).toBe('already_member');
});

test('an account belongs to one business', async () => {
  const [first, second] = [await server.newSeller(), await server.newSeller()];
  const staff = await newStaff(server, first);
  const { id } = await second.api(teamApi.invite, { body: { email: staff.email } });
  expect((await refusalOf(staff.api(teamApi.accept, { params: { id } }))).code).toBe('already_registered');
});

test("staff handle orders, but products, the profile and the team are the owner's", async () => {
  const owner = await server.newSeller();
  const { api, email, userId } = await newStaff(server, owner);
  const product = await owner.product();
  const order = await api(orderApi.accept, { params: { id: (await owner.order([[product, 1]])).id } });
  expect(JSON.stringify(order.timeline)).toContain(email);

  const refusals = await Promise.all([
    refusalOf(api(productApi.pause, { params: { id: product.id } })),
    refusalOf(api(sellerApi.update, { body: { businessName: 'Mine Now' } })),
    refusalOf(api(teamApi.invite, { body: { email: newAddress() } })),
    refusalOf(api(teamApi.remove, { params: { id: userId } })),
  ]);
  expect(refusals.map(({ code }) => code)).toEqual(Array(4).fill('owner_only'));
});

test('removed staff lose their sign-in, and their socket on another server', async () => {
  const owner = await server.newSeller();
  const staff = await newStaff(server, owner);
  const socket = io(twin.url, {
    auth: { token: staff.accessToken },
    transports: ['websocket'],
    reconnection: false,
  });
  await new Promise<void>((resolve) => socket.once('connect', resolve));
  const dropped = new Promise((resolve) => socket.once('disconnect', resolve));

  const removal = { params: { id: staff.userId } };
  expect((await refusalOf((await server.newSeller()).api(teamApi.remove, removal))).status).toBe(404);
  await owner.api(teamApi.remove, removal);
  expect(await dropped).toBe('io server disconnect');
  expect((await refusalOf(staff.api(sellerApi.get, {}))).status).toBe(401);
  expect((await (await signInByCode(server, staff.email)).api(sellerApi.account, {})).seller).toBeNull();
});

test('the owner cannot be removed', async () => {
  const { api } = await server.newSeller();
  const { userId } = await api(sellerApi.account, {});
  expect((await refusalOf(api(teamApi.remove, { params: { id: userId } }))).code).toBe('owner_stays');
  expect((await api(sellerApi.account, {})).role).toBe('owner');
});
