import { sql } from 'kysely';
import type { Db } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { newId } from '../../platform/ids';
import { sessionRoom, type Live } from '../../platform/live';
import type { Grant } from './access-tokens';
import type { RefreshClaims } from './refresh-tokens';

/** A sign-in ends after this long without a refresh. */
export const SESSION_DAYS = 90;
export const SESSION_LAPSED = sql<boolean>`renewed_at < now() - make_interval(days => ${SESSION_DAYS})`;
/** Time for requests that were already on their way when the token rotated. */
const OVERLAP = sql`interval '30 seconds'`;

function grantOf(userId: string, sessionId: string, generation: number): Grant {
  return { userId, sessionId, generation, issuedAt: Math.floor(Date.now() / 1000) };
}

export async function startSession(db: Db, userId: string): Promise<Grant> {
  const id = newId();
  await db.insertInto('sessions').values({ id, user_id: userId }).execute();
  return grantOf(userId, id, 0);
}

/**
 * Gives null if the sign-in is over, or the token is a spent one that only a thief would still hold.
 * The token before the newest stays good until the newest has reached the device, so a lost answer signs
 * nobody out. A browser's tabs share one cookie, so a burst of them shares one rotation.
 */
export async function renewSession(db: Db, held: RefreshClaims, inCookie: boolean): Promise<Grant | null> {
  const { sessionId } = held;
  const { rows } = await sql<{
    userId: string;
    generation: number;
    justRotated: boolean;
    inTransit: boolean;
  }>`
    select user_id as "userId", generation, generation > 0 and renewed_at > now() - ${OVERLAP} as "justRotated",
      received_at is null or received_at > now() - ${OVERLAP} as "inTransit"
    from sessions where id = ${sessionId} and not ${SESSION_LAPSED}
    for no key update`.execute(db);
  const session = rows[0];
  if (!session) return null;
  const { userId } = session;

  // Below 0 after the database is restored from a backup.
  const behind = session.generation - held.generation;
  if (behind > 0)
    return behind === 1 && session.inTransit ? grantOf(userId, sessionId, session.generation) : null;
  if (behind === 0 && inCookie && session.justRotated) return grantOf(userId, sessionId, session.generation);

  const generation = held.generation + 1;
  await sql`
    update sessions set generation = ${generation}, renewed_at = now(), received_at = null
    where id = ${sessionId}`.execute(db);
  return grantOf(userId, sessionId, generation);
}

/** Ends one sign-in or all of a user's, and drops their sockets on every server. */
export async function endSessions(
  { db, afterCommit }: Transaction,
  live: Live,
  which: { id: string } | { user_id: string },
): Promise<void> {
  const ended = await db
    .deleteFrom('sessions')
    .where((where) => where.and(which))
    .returning('id')
    .execute();
  // No rooms at all would mean every socket.
  if (ended.length > 0)
    afterCommit(() => live.io.in(ended.map(({ id }) => sessionRoom(id))).disconnectSockets());
}
