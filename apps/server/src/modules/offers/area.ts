import { offerApi } from '@seller-console/domain/offers';
import type { Area } from '../../platform/area';
import { createOffer, switchOffer } from './editing';
import { findOverlaps, listOffers } from './queries';

export const offersArea: Area = {
  routes(router) {
    router.read(offerApi.list, (scope, { params, query }) => listOffers(scope, params.id, query));
    router.write(offerApi.create, (tx, { params, body }) => createOffer(tx, params.id, body));
    router.write(offerApi.update, (tx, { params, body }) => switchOffer(tx, params.id, body.active));
  },
  audit: findOverlaps,
};
