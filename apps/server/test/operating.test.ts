import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { authApi } from '@seller-console/domain/accounts';
import { buyerThreadApi } from '@seller-console/domain/inbox';
import { mediaApi } from '@seller-console/domain/media';
import { orderApi } from '@seller-console/domain/orders';
import { paymentApi } from '@seller-console/domain/payments';
import { productApi } from '@seller-console/domain/products';
import { refundApi } from '@seller-console/domain/returns';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { apiClient } from '../src/client/api-client';
import { sandboxSettings } from './support/paying-server';
import { returnFixtures } from './support/returns';
import { PICTURE } from './support/sample-requests';
import { command, dataFolder, freePort, serveProcess } from './support/server-process';
import { createDatabase, refusalOf } from './support/test-server';

const { sandbox, environment: payments } = await sandboxSettings();
const PATIENCE = { timeout: 60_000 };

async function runSql(url: string, text: string) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

test('a second server on the same data folder, or on the same port, is told why it cannot start', async () => {
  const first = { DATA_DIR: await dataFolder(), PORT: await freePort() };
  const server = await serveProcess(first);
  const sameFolder = await command(['serve'], { ...first, PORT: await freePort() }).ended;
  const samePort = await command(['serve'], { ...first, DATA_DIR: await dataFolder() }).ended;
  expect(sameFolder).toEqual({ status: 1, output: expect.stringContaining(`is using ${first.DATA_DIR}`) });
  expect(samePort).toEqual({ status: 1, output: expect.stringContaining(`Port ${first.PORT} is in use`) });
  expect((await fetch(`${server.url}/api/health`)).status).toBe(200);
});

test('SIGTERM lets a request finish, then stops the database; the log holds no secret or message', async () => {
  const DATA_DIR = await dataFolder();
  const server = await serveProcess({ ...payments, DATA_DIR, LOG_LEVEL: 'debug' });
  const seller = await server.newSeller();
  await seller.connect();
  await server.marketplace(buyerThreadApi.start, {
    body: { sellerId: seller.id, buyerCompany: 'Quay Stores', kind: 'message', body: 'Private words' },
  });
  const { id: returnId } = await returnFixtures(server).received(seller);
  sandbox.behave(async () => {
    server.child.kill('SIGTERM');
    await new Promise((resolve) => setTimeout(resolve, 300));
    return 'succeed';
  });
  expect((await seller.api(refundApi.create, { body: { returnId, amount: '5' } })).status).toBe('succeeded');
  sandbox.behave('succeed');

  await vi.waitFor(() => expect(server.child.exitCode).toBe(0), PATIENCE);
  const { output } = await server.ended;
  expect(existsSync(path.join(DATA_DIR, 'postgres/postmaster.pid'))).toBe(false);
  for (const line of output.trim().split('\n')) expect(JSON.parse(line)).toHaveProperty('level');
  for (const secret of ['Private words', seller.password, seller.accessToken, sandbox.key])
    expect(output).not.toContain(secret);
});

test('two servers started together share one database, its live events, its jobs and its limits', async () => {
  const shared = { ...payments, DATABASE_URL: await createDatabase() };
  const start = async () => serveProcess({ ...shared, DATA_DIR: await dataFolder() });
  const [one, two] = await Promise.all([start(), start()]);
  const seller = await one.newSeller();
  const throughTwo = apiClient(two.url, seller.accessToken);

  const heard: string[] = [];
  const socket = (await seller.connect()).on('data:changed', ({ topics }) => heard.push(...topics));
  const order = await seller.order([[await seller.product(), 1]]);
  await vi.waitFor(() => expect(heard).toContain('orders'), PATIENCE);
  await throughTwo(orderApi.accept, { params: { id: order.id } });
  await two.marketplace(buyerThreadApi.start, {
    body: { sellerId: seller.id, buyerCompany: 'Quay Stores', kind: 'message', body: 'Hello' },
  });
  await vi.waitFor(() => expect(heard).toContain('threads'), PATIENCE);
  socket.close();

  const guess = { body: { email: 'nobody@example.test', password: 'a wrong guess' } };
  for (let tries = 0; tries < 10; tries++) await refusalOf(one.anonymous(authApi.login, guess));
  expect((await refusalOf(two.anonymous(authApi.login, guess))).status).toBe(429);

  const { id: returnId } = await returnFixtures(one).received(seller);
  const paidBefore = sandbox.payments().length;
  sandbox.behave(() => (one.child.kill('SIGKILL'), 'drop'));
  await expect(seller.api(refundApi.create, { body: { returnId, amount: '7' } })).rejects.toThrow();
  sandbox.behave('succeed');
  await vi.waitFor(
    async () => expect((await throughTwo(paymentApi.summary, {})).refunds).toBe('7.00'),
    PATIENCE,
  );
  expect(sandbox.payments()).toHaveLength(paidBefore + 1);
});

test('a backup taken while serving restores to the same figures and images, and only into an empty place', async () => {
  const [source, target] = [{ DATA_DIR: await dataFolder() }, { DATA_DIR: await dataFolder() }];
  const file = path.join(await dataFolder(), 'backup.tgz');
  const server = await serveProcess(source);
  const seller = await server.newSeller();
  const image = await seller.api(mediaApi.upload, { files: [PICTURE] });
  const product = await seller.product({ name: 'Tab\tand \\ ünï 🙂', imageIds: [image.id] });
  const order = await seller.deliveredOrder([[product, 3]]);
  const view = (api: typeof seller.api) =>
    Promise.all([
      api(paymentApi.summary, {}),
      api(productApi.list, {}),
      api(orderApi.get, { params: { id: order.id } }),
      api(mediaApi.get, { params: { id: image.id } }),
    ]);

  expect(await command(['backup', file], source).ended).toMatchObject({ status: 0 });
  expect(await command(['restore', file], target).ended).toMatchObject({ status: 0 });
  const restored = await serveProcess(target);
  expect(await view(apiClient(restored.url, seller.accessToken))).toEqual(await view(seller.api));
  const newcomer = await restored.newSeller();
  expect(Number((await newcomer.order([[await newcomer.product(), 1]])).number)).toBeGreaterThan(
    Number(order.number),
  );

  expect(await command(['restore', file], source).ended).toEqual({
    status: 1,
    output: expect.stringContaining('already holds data'),
  });
  writeFileSync(file, 'not a backup');
  expect(await command(['restore', file], target).ended).toEqual({
    status: 1,
    output: expect.stringContaining('not a whole'),
  });
});

test('the audit exits 1 on a difference, and a database from a newer version is refused untouched', async () => {
  const environment = { DATABASE_URL: await createDatabase(), DATA_DIR: await dataFolder() };
  await (await (await serveProcess(environment)).newSeller()).product({ stock: 7 });
  await runSql(environment.DATABASE_URL, 'update products set stock = 8');
  expect((await command(['audit'], environment).ended).status).toBe(1);

  await runSql(
    environment.DATABASE_URL,
    "insert into kysely_migration values ('9999', '2100-01-01T00:00:00.000Z')",
  );
  const refused = await command(['serve'], { ...environment, PORT: await freePort() }).ended;
  expect(refused).toEqual({ status: 1, output: expect.stringContaining('newer Seller Console') });
  expect(await runSql(environment.DATABASE_URL, 'select stock from products')).toEqual([{ stock: 8 }]);
});
