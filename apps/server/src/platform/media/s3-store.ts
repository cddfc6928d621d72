import { AwsClient } from 'aws4fetch';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import type { MediaStore } from './store';

const TIMEOUT_MS = 30_000;

/** Addresses the bucket by path, which every S3-compatible server understands. */
export function s3Store(settings: Settings): MediaStore {
  const { S3_ENDPOINT: endpoint, S3_BUCKET: bucket, S3_REGION: region } = settings;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  if (!endpoint || !bucket || !accessKeyId || !secretAccessKey) {
    throw new OperatorError(
      'To keep media in S3, set all of S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.',
    );
  }
  const client = new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3', retries: 3 });
  const bucketUrl = `${endpoint.replace(/\/+$/, '')}/${bucket}`;

  async function send(method: 'GET' | 'PUT', key: string, body?: Uint8Array<ArrayBuffer>): Promise<Buffer> {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await client.fetch(`${bucketUrl}/${key}`, { method, body, signal });
    const answer = Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw new Error(`The S3 store answered ${response.status} to ${method} ${key}`);
    return answer;
  }

  return {
    put: async (key, bytes) => void (await send('PUT', key, new Uint8Array(bytes))),
    get: (key) => send('GET', key),
  };
}
