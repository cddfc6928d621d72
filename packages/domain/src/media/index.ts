import * as z from 'zod';
import { FIRST_ROUTES } from '../core';
import { endpoint } from '../endpoint';
import { id, idParams } from '../fields';

export const MAX_IMAGES_PER_UPLOAD = 8;
export const MAX_IMAGE_BYTES = 15 * 2 ** 20;
export const MAX_IMAGE_PIXELS = 60_000_000;

export const mediaSize = z.enum(['full', 'thumb']);
export type MediaSize = z.infer<typeof mediaSize>;

/** The longest edge that is kept of each size, in pixels. */
export const IMAGE_EDGE: Record<MediaSize, number> = { full: 2048, thumb: 320 };

const uploadedSchema = z.object({ id, ids: z.array(id) });
export type Uploaded = z.infer<typeof uploadedSchema>;

const upload = {
  method: 'POST',
  summary: 'Store JPEG, PNG, WebP or GIF images, upright and without their metadata; `id` is the first',
  upload: { maxFiles: MAX_IMAGES_PER_UPLOAD, maxBytes: MAX_IMAGE_BYTES },
  response: uploadedSchema,
} as const;

const download = {
  method: 'GET',
  summary: 'An image or its thumbnail',
  params: idParams,
  query: z.object({ size: mediaSize.default('full') }),
  produces: 'image/*',
} as const;

export const mediaApi = {
  upload: endpoint({ ...upload, path: '/media', access: 'member' }),
  get: endpoint({ ...download, ...FIRST_ROUTES.image }),
  marketplaceUpload: endpoint({ ...upload, path: '/marketplace/media', access: 'marketplace' }),
  marketplaceGet: endpoint({ ...download, path: '/marketplace/media/:id', access: 'marketplace' }),
};
