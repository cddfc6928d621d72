import { placeApi, sellerApi, teamApi } from '@seller-console/domain/accounts';
import type { Area } from '../../platform/area';
import type { Call } from '../../platform/http/call';
import type { Router } from '../../platform/http/router';
import { newId } from '../../platform/ids';
import { sellerById } from '../../platform/seller-scope';
import type { Services } from '../../platform/services';
import { authRoutes } from './auth-routes';
import { confirmUser } from './confirming';
import {
  acceptInvitation,
  closeInvitation,
  getStanding,
  invite,
  invitingSellerId,
  mailInvitationsJob,
  proveAddress,
} from './invitations';
import { limitOn } from './limits';
import type { Claimant } from './passwords';
import { countryFacts, listTimeZones } from './places';
import {
  getAccount,
  getSeller,
  getSellerInFull,
  registerSeller,
  setSellerStatus,
  updateSeller,
} from './sellers';
import { forgetExpiredJob } from './sweeping';
import { getTeam, removeStaff } from './team';

function signedInClaimant({ identity, request }: Pick<Call, 'identity' | 'request'>): Claimant {
  return { email: identity.email, ip: request.ip };
}

function sellerRoutes(router: Router, services: Services): void {
  const { db } = services;
  router.handle(sellerApi.account, ({ identity }) => getAccount(db, identity));
  router.handle(sellerApi.create, (call) => {
    const { currency, timeZone } = call.body;
    const seller = { id: newId(), status: 'pending_review', currency, timeZone } as const;
    return call.write((tx) => registerSeller(tx, call.identity.userId, call.body), seller);
  });
  router.read(sellerApi.get, getSeller);
  router.handle(sellerApi.update, async (call) => {
    const { password, code, ...changes } = call.body;
    const confirm =
      changes.payoutAccountRef && (await confirmUser(services, signedInClaimant(call), { password, code }));
    return call.write(async (tx) => {
      if (confirm) await confirm(tx.db);
      return updateSeller(tx, changes);
    });
  });
  router.handle(sellerApi.marketplaceGet, async ({ params }) =>
    getSellerInFull({ db, seller: await sellerById(db, params.id) }),
  );
  router.handle(sellerApi.setStatus, async (call) =>
    call.write((tx) => setSellerStatus(tx, call.body.status), await sellerById(db, call.params.id)),
  );
  router.handle(placeApi.timeZones, async () => ({ items: listTimeZones(), nextCursor: null }));
  router.handle(placeApi.country, async ({ params }) => countryFacts(params.code));
}

function teamRoutes(router: Router, services: Services): void {
  const { db } = services;
  router.read(teamApi.get, getTeam);
  router.handle(teamApi.invite, async (call) => {
    await limitOn(services, 'invitationsBySeller', call.scope.seller.id).spend();
    return call.write((tx) => invite(tx, call.body.email));
  });
  router.write(teamApi.withdraw, (tx, { params }) => closeInvitation(tx, params.id).then(() => ({})));
  router.write(teamApi.remove, (tx, { params }) => removeStaff(tx, params.id).then(() => ({})));

  router.handle(teamApi.standing, ({ identity }) => getStanding(db, identity));
  router.handle(teamApi.proveAddress, async (call) => {
    const confirm = await confirmUser(services, signedInClaimant(call), call.body);
    return call.transact(async (transaction) => {
      await confirm(transaction.db);
      return proveAddress(transaction.db, call.identity);
    });
  });
  router.handle(teamApi.accept, async (call) => {
    const { identity, params } = call;
    const seller = await sellerById(db, await invitingSellerId(db, identity, params.id));
    return call.write((tx) => acceptInvitation(tx, identity, params.id).then(() => getSeller(tx)), seller);
  });
}

export const accountsArea: Area = {
  routes(router, services) {
    authRoutes(router, services);
    sellerRoutes(router, services);
    teamRoutes(router, services);
  },
  jobs: [mailInvitationsJob, forgetExpiredJob],
};
