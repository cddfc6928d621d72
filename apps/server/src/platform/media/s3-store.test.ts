import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import type { Settings } from '../settings';
import { openMediaStore } from './store';

// A stand-in that shows how answers are handled. It does not check signatures.
const objects = new Map<string | undefined, Buffer>();
const bucket = createServer(async (request, response) => {
  const body = await buffer(request);
  const signed = /Credential=reader-writer\/\d+\/eu-west-1\/s3\//.test(request.headers.authorization ?? '');
  if (signed && request.method === 'PUT') objects.set(request.url, body);
  response.statusCode = !signed ? 403 : objects.has(request.url) ? 200 : 404;
  response.end(request.method === 'GET' ? objects.get(request.url) : undefined);
}).listen(0, '127.0.0.1');
await once(bucket, 'listening');
afterAll(() => void bucket.close());

const settings = {
  S3_ENDPOINT: `http://127.0.0.1:${(bucket.address() as AddressInfo).port}/`,
  S3_BUCKET: 'pictures',
  S3_REGION: 'eu-west-1',
  S3_ACCESS_KEY_ID: 'reader-writer',
  S3_SECRET_ACCESS_KEY: 'not a real secret',
} as Settings;

test('files go to the bucket by path and come back whole', async () => {
  const store = openMediaStore(settings);
  const bytes = Buffer.from([0, 255, 128, 10]);
  await store.put('abc-full', bytes);
  expect([...objects.keys()]).toEqual(['/pictures/abc-full']);
  expect(await store.get('abc-full')).toEqual(bytes);
});

test("the store's refusal is an error, never a stored file or an image", async () => {
  await expect(openMediaStore(settings).get('absent')).rejects.toThrow('404');
  const stranger = openMediaStore({ ...settings, S3_ACCESS_KEY_ID: 'stranger' });
  await expect(stranger.put('abc-thumb', Buffer.from('x'))).rejects.toThrow('403');
});

test('half of the S3 settings stop the server, rather than leave media on one machine', () => {
  expect(() => openMediaStore({ ...settings, S3_BUCKET: undefined })).toThrow('S3_BUCKET');
});
