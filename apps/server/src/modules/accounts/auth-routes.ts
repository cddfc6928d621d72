import { unauthorized } from '@seller-console/domain';
import { authApi, type Tokens } from '@seller-console/domain/accounts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { transact, type Transaction } from '../../platform/database/transaction';
import { fingerprintOf, once, readIdempotencyKey } from '../../platform/http/idempotency';
import type { Router } from '../../platform/http/router';
import type { Services } from '../../platform/services';
import { signAccessToken, type Grant } from './access-tokens';
import { issueCode, limitCodeRequests, mailCode, tryCode } from './codes';
import { limitOn } from './limits';
import { hashPassword, matchPassword, type Claimant } from './passwords';
import { readRefreshToken, signRefreshToken, type RefreshClaims } from './refresh-tokens';
import { endSessions, renewSession, SESSION_DAYS } from './sessions';
import { createAccount, signInWithCode, signInWithPassword } from './signing-in';

interface AuthCall<Body = object> {
  body: Body & { email?: string; useCookie?: boolean; refreshToken?: string };
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
}

const COOKIE = 'refresh_token';

function setCookie({ request, reply }: AuthCall, token: string, maxAge: number): void {
  const secure = request.protocol === 'https';
  const options = { httpOnly: true, sameSite: 'strict', secure, path: '/api/auth', maxAge } as const;
  void reply.header('set-cookie', request.server.serializeCookie(COOKIE, token, options));
}

function claimantOf({ body, request }: AuthCall<{ email: string }>): Claimant {
  return { email: body.email, ip: request.ip };
}

function heldToken({ body, request, services }: AuthCall): RefreshClaims | null {
  const token = body.refreshToken ?? request.server.parseCookie(request.headers.cookie ?? '')[COOKIE];
  return readRefreshToken(services.settings, token ?? '');
}

/** Nobody is signed in yet, so an Idempotency-Key belongs to the address or sign-in that the request names. */
function transactAs<Answer>(
  { services, request, body }: AuthCall,
  subject: string,
  work: (transaction: Transaction) => Promise<Answer>,
): Promise<Answer> {
  const key = readIdempotencyKey(request.headers['idempotency-key']);
  return transact(services.pool, (transaction) => {
    if (!key) return work(transaction);
    const fingerprint = fingerprintOf(services.settings.SIGNING_KEY, [request.routeOptions.url, body], []);
    return once(transaction, { caller: `auth:${subject}`, key, fingerprint }, () => work(transaction));
  });
}

async function deliver(call: AuthCall, grant: Grant, inCookie = call.body.useCookie): Promise<Tokens> {
  const { settings } = call.services;
  const accessToken = await signAccessToken(settings, grant);
  const refreshToken = signRefreshToken(settings, grant);
  if (!inCookie) return { accessToken, refreshToken };
  setCookie(call, refreshToken, SESSION_DAYS * 86_400);
  return { accessToken };
}

/** What an Idempotency-Key stores is the grant, from which the same tokens are made again. */
async function signIn(
  call: AuthCall<{ email: string }>,
  work: (transaction: Transaction) => Promise<Grant>,
): Promise<Tokens> {
  return deliver(call, await transactAs(call, call.body.email, work));
}

export function authRoutes(router: Router, services: Services): void {
  const { live } = services;

  router.handle(authApi.register, async (call) => {
    await limitOn(services, 'newAccountsByClient', call.request.ip).spend();
    const passwordHash = await hashPassword(call.body.password);
    return signIn(call, ({ db }) => createAccount(db, call.body.email, passwordHash));
  });

  router.handle(authApi.login, async (call) => {
    const matchedHash = await matchPassword(services, claimantOf(call), call.body.password);
    return signIn(call, ({ db }) => signInWithPassword(db, call.body.email, matchedHash));
  });

  router.handle(authApi.code, async (call) => {
    const { email } = call.body;
    await limitCodeRequests(services, claimantOf(call));
    await transactAs(call, email, ({ db }) => issueCode(db, email).then(() => null));
    await mailCode(services, email);
    return {};
  });

  router.handle(authApi.verify, async (call) => {
    const { email, code } = call.body;
    const spendCode = await tryCode(services, claimantOf(call), code);
    return signIn(call, (transaction) => signInWithCode(transaction, live, { email, spendCode }));
  });

  router.handle(authApi.reset, async (call) => {
    const { email, code, password } = call.body;
    const spendCode = await tryCode(services, claimantOf(call), code);
    const claim = { email, spendCode, newPasswordHash: await hashPassword(password) };
    const tokens = await signIn(call, (transaction) => signInWithCode(transaction, live, claim));
    await limitOn(services, 'wrongPasswordsByAddress', email).clear();
    return tokens;
  });

  router.handle(authApi.refresh, async (call) => {
    const held = heldToken(call);
    if (!held) throw unauthorized();
    // A token that came in the cookie goes back in it, whatever a script on the page asks for.
    const inCookie = call.body.refreshToken === undefined || call.body.useCookie === true;
    const grant = await transactAs(call, held.sessionId, async (transaction) => {
      const renewed = await renewSession(transaction.db, held, inCookie);
      if (!renewed) await endSessions(transaction, live, { id: held.sessionId });
      return renewed;
    });
    if (!grant) throw unauthorized();
    return deliver(call, grant, inCookie);
  });

  router.handle(authApi.logout, async (call) => {
    const held = heldToken(call);
    if (held) {
      await transactAs(call, held.sessionId, (transaction) =>
        endSessions(transaction, live, { id: held.sessionId }).then(() => null),
      );
    }
    setCookie(call, '', 0);
    return {};
  });
}
