import { createHash } from 'node:crypto';
import { mediaSize, type MediaSize } from '@seller-console/domain/media';
import type { Db } from '../../platform/database/connection';
import type { UploadedFile } from '../../platform/http/uploads';
import type { MediaStore } from '../../platform/media/store';
import { renderImage, type Renditions } from './images';

export interface StoredImage {
  digest: string;
  content_type: string;
}

export function mediaKey(digest: string, size: MediaSize): string {
  return `${digest}-${size}`;
}

/**
 * Stores nothing unless every file is a good image. Files are named by their content, so an upload that is
 * sent again leaves no second copy.
 */
export async function storeImages(store: MediaStore, files: UploadedFile[]): Promise<StoredImage[]> {
  const images: Renditions[] = [];
  for (const file of files) images.push(await renderImage(file.bytes));
  return Promise.all(
    images.map(async (image) => {
      const digest = createHash('sha256').update(image.full).digest('hex');
      await Promise.all(mediaSize.options.map((size) => store.put(mediaKey(digest, size), image[size])));
      return { digest, content_type: image.contentType };
    }),
  );
}

/** Every key that the database refers to. Files are written first and never removed, so each one exists. */
export async function storedMediaKeys(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('media').select('digest').distinct().execute();
  return rows.flatMap(({ digest }) => mediaSize.options.map((size) => mediaKey(digest, size)));
}
