import { featuringApi } from '@seller-console/domain/featuring';
import type { Area } from '../../platform/area';
import { sellerById } from '../../platform/seller-scope';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { auditShelves } from './audit';
import { backdateFeature, editShelf, replaceShelf } from './editing';
import { lapseFeatures, setFeatureEnd } from './ending';
import { listFeatured, previewShelf } from './reading';
import { featureResults } from './results';
import { suggestFeatures } from './suggestions';

async function shelfAfter(tx: SellerTransaction, change: Promise<void>): ReturnType<typeof listFeatured> {
  await change;
  return listFeatured(tx);
}

export const featuringArea: Area = {
  routes(router, services) {
    router.read(featuringApi.list, listFeatured);
    router.read(featuringApi.preview, previewShelf);
    router.read(featuringApi.results, featureResults);
    router.read(featuringApi.suggestions, suggestFeatures);
    router.write(featuringApi.replace, (tx, { body }) => shelfAfter(tx, replaceShelf(tx, body)));
    router.write(featuringApi.edit, (tx, { body }) => shelfAfter(tx, editShelf(tx, body)));
    router.write(featuringApi.setEnd, (tx, { params, body }) =>
      shelfAfter(tx, setFeatureEnd(tx, params.id, body.endsOn)),
    );
    router.handle(featuringApi.backdate, async (call) =>
      call.write(
        (tx) => shelfAfter(tx, backdateFeature(tx, call.params.id, call.body.featuredAt)),
        await sellerById(services.db, call.params.sellerId),
      ),
    );
  },
  jobs: [lapseFeatures],
  audit: auditShelves,
};
