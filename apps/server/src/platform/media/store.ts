import type { Settings } from '../settings';
import { folderStore } from './folder-store';
import { s3Store } from './s3-store';

/** Files by key. A key always names the same bytes, so writing one again is harmless. */
export interface MediaStore {
  /** Resolves once the file is durable. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer>;
}

export function openMediaStore(settings: Settings): MediaStore {
  const { S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = settings;
  const wantsS3 = S3_ENDPOINT ?? S3_BUCKET ?? S3_ACCESS_KEY_ID ?? S3_SECRET_ACCESS_KEY;
  return wantsS3 ? s3Store(settings) : folderStore(settings.DATA_DIR);
}
