import path from 'node:path';
import { mediaApi } from '@seller-console/domain/media';
import { expect, test } from 'vitest';
import { apiClient } from '../src/client/api-client';
import { PICTURE } from './support/sample-requests';
import { command, dataFolder, serveProcess } from './support/server-process';
import { createDatabase } from './support/test-server';

// TEST_S3_BUCKET and its siblings name a throw-away bucket, and stand in for the S3_* settings.
const store = Object.fromEntries(
  Object.entries(process.env).flatMap(([name, value]) =>
    name.startsWith('TEST_S3_') ? [[name.slice(5), value!]] : [],
  ),
);

test.runIf(store.S3_BUCKET)(
  'two servers share their media through a real S3 store, and a backup takes it along',
  async () => {
    const shared = { ...store, DATABASE_URL: await createDatabase() };
    const one = await serveProcess({ ...shared, DATA_DIR: await dataFolder() });
    const two = await serveProcess({ ...shared, DATA_DIR: await dataFolder() });
    const seller = await one.newSeller();
    const { id } = await seller.api(mediaApi.upload, { files: [PICTURE] });
    const imageAt = (url: string) => apiClient(url, seller.accessToken)(mediaApi.get, { params: { id } });
    const image = await imageAt(one.url);
    one.child.kill('SIGKILL');
    expect(await imageAt(two.url)).toEqual(image);

    const local = { DATA_DIR: await dataFolder(), DATABASE_URL: await createDatabase() };
    const file = path.join(local.DATA_DIR, 'backup.tgz');
    await command(['backup', file], { ...shared, DATA_DIR: local.DATA_DIR }).ended;
    await command(['restore', file], local).ended;
    expect(await imageAt((await serveProcess(local)).url)).toEqual(image);
  },
);
