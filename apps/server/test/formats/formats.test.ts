import path from 'node:path';
import { authApi } from '@seller-console/domain/accounts';
import { threadApi } from '@seller-console/domain/inbox';
import { mediaApi } from '@seller-console/domain/media';
import { orderApi, orderBatchApi } from '@seller-console/domain/orders';
import { paymentApi } from '@seller-console/domain/payments';
import { productApi } from '@seller-console/domain/products';
import { returnApi } from '@seller-console/domain/returns';
import pg from 'pg';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../../src/client/api-client';
import { LATEST_FORMAT, storedFormat } from '../../src/platform/database/migrate';
import { MIGRATIONS } from '../../src/platform/migrations';
import { UNDOING } from '../../src/platform/migrations/undoing';
import { command, dataFolder, serveProcess, type Command, type Environment } from '../support/server-process';
import { createDatabase } from '../support/test-server';

// Each file is a backup of one `furnishedSeller`, written by the release that brought in its format.
const OWNER = { email: 'owner@example.test', password: 'a long password' };

test.each(Object.keys(MIGRATIONS))('data stored in format %s opens whole', async (format) => {
  const environment = { DATA_DIR: await dataFolder(), DATABASE_URL: await createDatabase() };
  const backup = path.join(import.meta.dirname, `${format}.backup`);
  expect(await command(['restore', backup], environment).ended).toMatchObject({ status: 0 });
  expect(await command(['audit'], environment).ended).toMatchObject({ status: 0 });

  const server = await serveProcess(environment);
  const api = apiClient(server.url, (await server.anonymous(authApi.login, { body: OWNER })).accessToken);
  const figures = { lifetimeSales: '110.00', fees: '9.00', refunds: '1.00', balance: '80.00' };
  expect(await api(paymentApi.summary, {})).toMatchObject({ ...figures, nextPayout: { amount: '80.00' } });
  const { items: products } = await api(productApi.list, { query: { q: 'goods' } });
  expect(products).toMatchObject([{ name: 'Stored Goods', stock: 91, featured: true }]);
  expect((await api(returnApi.list, {})).items).toMatchObject([{ status: 'refunded', qty: 2 }]);
  expect((await api(threadApi.list, {})).items).toMatchObject([
    { buyerCompany: 'Stored Goods', unreadCount: 1 },
  ]);
  const { items: waiting } = await api(orderApi.list, { query: { status: 'placed' } });
  expect((await api(orderBatchApi.inStock, {})).orders).toMatchObject([{ id: waiting[0]!.id }]);
  const image = await api(mediaApi.get, { params: { id: products[0]!.imageIds[0]! } });
  expect(await sharp(image as Buffer).metadata()).toMatchObject({ width: 8, height: 8 });
});

test.each(Object.keys(MIGRATIONS))(
  'format %s restores whole into a database that was opened before',
  async (format) => {
    const environment = { DATA_DIR: await dataFolder(), DATABASE_URL: await createDatabase() };
    const backup = path.join(import.meta.dirname, `${format}.backup`);
    expect(await command(['audit'], environment).ended).toMatchObject({ status: 0 });
    expect(await command(['restore', backup], environment).ended).toMatchObject({ status: 0 });
    expect(await command(['audit'], environment).ended).toMatchObject({ output: 'The audit is clean.\n' });
  },
);

/** A running server whose database is then taken back to format 0001, as the first release's would be. */
async function olderServer(environment: Environment, pool: pg.Pool): Promise<Command> {
  const server = await serveProcess(environment);
  for (const statements of Object.values(UNDOING).reverse()) await pool.query(statements);
  await pool.query(`delete from kysely_migration where name > '0001'`);
  return server;
}

const REFUSED = { status: 1, output: expect.stringContaining('Stop every server') };

test('no command migrates a database under an older server', async () => {
  const environment = { DATA_DIR: await dataFolder(), DATABASE_URL: await createDatabase() };
  const pool = new pg.Pool({ connectionString: environment.DATABASE_URL });
  onTestFinished(() => pool.end());
  const server = await olderServer(environment, pool);

  const backup = path.join(environment.DATA_DIR, 'before-upgrade');
  expect(await command(['backup', backup], environment).ended).toMatchObject({ status: 0 });
  expect(await command(['audit'], environment).ended).toEqual(REFUSED);
  await expect(serveProcess(environment)).rejects.toThrow('Stop every server');
  expect(await storedFormat(pool)).toBe('0001');

  server.child.kill('SIGTERM');
  await server.ended;
  await Promise.all([serveProcess(environment), serveProcess(environment)]);
  expect(await storedFormat(pool)).toBe(LATEST_FORMAT);
  const elsewhere = { ...environment, DATABASE_URL: await createDatabase() };
  expect(await command(['restore', backup], elsewhere).ended).toMatchObject({ status: 0 });
});

test('an older backup is not restored under a running server', async () => {
  const environment = { DATA_DIR: await dataFolder(), DATABASE_URL: await createDatabase() };
  const server = await serveProcess(environment);
  const backup = path.join(import.meta.dirname, '0001.backup');
  expect(await command(['restore', backup], environment).ended).toEqual(REFUSED);
  const seller = await server.newSeller();
  expect(await seller.order([[await seller.product(), 1]])).toMatchObject({ status: 'placed' });
});
