import { createSecretKey } from 'node:crypto';
import DataLoader from 'dataloader';
import { jwtVerify, SignJWT } from 'jose';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { arrayOf, type Db } from '../../platform/database/connection';
import type { Identify, Identity } from '../../platform/identity';
import type { Settings } from '../../platform/settings';

type SignIn = Omit<Identity, 'expiresAt'>;

interface Claims {
  sid: string;
  gen: number;
  exp: number;
}

/** All that a pair of tokens is made from, with the signing key. It is no secret, so it can be stored. */
export interface Grant {
  userId: string;
  sessionId: string;
  generation: number;
  /** In seconds since 1970. */
  issuedAt: number;
}

export function signAccessToken(settings: Settings, grant: Grant): Promise<string> {
  return new SignJWT({ sub: grant.userId, sid: grant.sessionId, gen: grant.generation })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(grant.issuedAt + settings.ACCESS_TOKEN_SECONDS)
    .sign(createSecretKey(settings.SIGNING_KEY, 'utf8'));
}

async function noteReceived(db: Db, { sid, gen }: Claims): Promise<void> {
  await sql`
    update sessions set received_at = now()
    where id = ${sid} and generation = ${gen} and received_at is null`.execute(db);
}

async function readSignIns(db: Db, sessionIds: readonly string[]): Promise<(SignIn | undefined)[]> {
  const { rows } = await sql<SignIn>`
    select sessions.id as "sessionId", users.id as "userId", email, role,
      (select json_build_object('id', id, 'status', status, 'currency', currency, 'timeZone', time_zone)
       from sellers where id = members.seller_id) as seller
    from sessions
    join users on users.id = sessions.user_id
    left join members on members.user_id = users.id
    where sessions.id = any(${arrayOf('uuid', sessionIds)})`.execute(db);
  const bySession = new Map(rows.map((row) => [row.sessionId, row]));
  return sessionIds.map((id) => bySession.get(id));
}

/** A token only names a sign-in. The rest is read afresh, so signing out or a suspension takes effect at once. */
export function tokenIdentifier(db: Db, settings: Settings): Identify {
  const key = createSecretKey(settings.SIGNING_KEY, 'utf8');
  const verified = new LRUCache<string, Claims>({ max: 5000 });
  // Requests that arrive together share one query; nothing is remembered between them.
  const signIns = new DataLoader<string, SignIn | undefined>((ids) => readSignIns(db, ids), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  return async (token) => {
    let claims = verified.get(token);
    if (!claims) {
      const checking = jwtVerify<Claims>(token, key, { algorithms: ['HS256'] });
      claims = (await checking.catch(() => null))?.payload;
      if (claims && claims.gen > 0) await noteReceived(db, claims);
      if (claims) verified.set(token, claims);
    }
    if (!claims || claims.exp * 1000 <= Date.now()) return null;
    const signIn = await signIns.load(claims.sid);
    return signIn ? { ...signIn, expiresAt: claims.exp * 1000 } : null;
  };
}
