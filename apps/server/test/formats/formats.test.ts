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
import { expect, test } from 'vitest';
import { apiClient } from '../../src/client/api-client';
import { migrate, storedFormat } from '../../src/platform/database/migrate';
import { MIGRATIONS } from '../../src/platform/migrations';
import { command, dataFolder, serveProcess } from '../support/server-process';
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

test('neither backup nor audit migrates a database under an older server', async () => {
  const environment = { DATA_DIR: await dataFolder(), DATABASE_URL: await createDatabase() };
  const olderServer = new pg.Pool({ connectionString: environment.DATABASE_URL, idleTimeoutMillis: 0 });
  await migrate(olderServer, '0001');

  const backup = path.join(environment.DATA_DIR, 'before-upgrade');
  expect(await command(['backup', backup], environment).ended).toMatchObject({ status: 0 });
  expect((await command(['audit'], environment).ended).output).toContain('in format 0001 and in use');
  expect(await storedFormat(olderServer)).toBe('0001');

  await olderServer.end();
  expect(await command(['audit'], environment).ended).toMatchObject({ status: 0 });
  const elsewhere = { ...environment, DATABASE_URL: await createDatabase() };
  expect(await command(['restore', backup], elsewhere).ended).toMatchObject({ status: 0 });
});
