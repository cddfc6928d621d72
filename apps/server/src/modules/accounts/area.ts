import { authApi, sellerApi, type Tokens } from '@seller-console/domain/accounts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Area } from '../../platform/area';
import { newId } from '../../platform/ids';
import { sellerById } from '../../platform/seller-scope';
import { checkPassword, createUser } from './passwords';
import { getAccount, getSeller, registerSeller, setSellerStatus } from './sellers';
import { endSession, refreshSession, startSession } from './sessions';

interface AuthCall {
  body: { useCookie?: boolean; refreshToken?: string };
  request: FastifyRequest;
  reply: FastifyReply;
}

const COOKIE = 'refresh_token';
const cookieOptions = { httpOnly: true, sameSite: 'strict', secure: 'auto', path: '/api/auth' } as const;

function deliver({ body, reply }: AuthCall, tokens: Required<Tokens>): Tokens {
  if (!body.useCookie) return tokens;
  void reply.setCookie(COOKIE, tokens.refreshToken, { ...cookieOptions, maxAge: 90 * 86_400 });
  return { accessToken: tokens.accessToken };
}

function heldToken({ body, request }: AuthCall): string {
  return body.refreshToken ?? request.server.parseCookie(request.headers.cookie ?? '')[COOKIE] ?? '';
}

export const accountsArea: Area = {
  routes(router, services) {
    const { db } = services;
    router.handle(authApi.register, async (call) =>
      deliver(call, await startSession(services, await createUser(db, call.body.email, call.body.password))),
    );
    router.handle(authApi.login, async (call) =>
      deliver(
        call,
        await startSession(services, await checkPassword(db, call.body.email, call.body.password)),
      ),
    );
    router.handle(authApi.refresh, async (call) =>
      deliver(call, await refreshSession(services, heldToken(call))),
    );
    router.handle(authApi.logout, async (call) => {
      await endSession(services, heldToken(call));
      void call.reply.clearCookie(COOKIE, cookieOptions);
      return {};
    });

    router.handle(sellerApi.account, ({ identity }) => getAccount(db, identity));
    router.handle(sellerApi.create, (call) => {
      const { currency, timeZone } = call.body;
      const seller = { id: newId(), status: 'pending_review', currency, timeZone } as const;
      return call.write((tx) => registerSeller(tx, call.identity.userId, call.body), seller);
    });
    router.read(sellerApi.get, getSeller);
    router.handle(sellerApi.setStatus, async (call) =>
      call.write((tx) => setSellerStatus(tx, call.body.status), await sellerById(db, call.params.id)),
    );
  },
};
