import { mediaApi, type Uploaded } from '@seller-console/domain/media';
import type { Area } from '../../platform/area';
import type { Call } from '../../platform/http/call';
import { openMediaStore } from '../../platform/media/store';
import { mediaKey, storeImages } from './files';
import { findImage, recordImages, type MediaUser } from './records';

type Download = Pick<Call<typeof mediaApi.get>, 'params' | 'query' | 'reply'>;

export const mediaArea: Area = {
  routes(router, { db, settings }) {
    const store = openMediaStore(settings);

    async function upload(call: Pick<Call, 'files' | 'transact'>, sellerId: MediaUser): Promise<Uploaded> {
      const images = await storeImages(store, call.files);
      return call.transact((transaction) => recordImages(transaction.db, sellerId, images));
    }

    async function download({ params, query, reply }: Download, sellerId: MediaUser): Promise<Buffer> {
      const image = await findImage(db, sellerId, params.id);
      const bytes = await store.get(mediaKey(image.digest, query.size));
      void reply.type(image.content_type).header('cache-control', 'private, max-age=31536000, immutable');
      return bytes;
    }

    router.handle(mediaApi.upload, (call) => upload(call, call.scope.seller.id));
    router.handle(mediaApi.get, (call) => download(call, call.scope.seller.id));
    router.handle(mediaApi.marketplaceUpload, (call) => upload(call, null));
    router.handle(mediaApi.marketplaceGet, (call) => download(call, null));
  },
};
