import { conflict, notFound } from '@seller-console/domain';
import type { Role, Team } from '@seller-console/domain/accounts';
import { sql } from 'kysely';
import { sellerRoom, userRoom } from '../../platform/live';
import type { SellerScope } from '../../platform/seller-scope';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { endSessions } from './sessions';

export const UNEXPIRED = sql<boolean>`expires_at > now()`;

export async function getTeam({ db, seller }: SellerScope): Promise<Team> {
  const [members, invitations] = await Promise.all([
    db
      .selectFrom('members')
      .innerJoin('users', 'users.id', 'members.user_id')
      .select(['user_id as userId', 'email', 'role'])
      .where('seller_id', '=', seller.id)
      .orderBy('role')
      .orderBy('email')
      .execute(),
    db
      .selectFrom('invitations')
      .select(['id', 'email', 'expires_at as expiresAt'])
      .where('seller_id', '=', seller.id)
      .where(UNEXPIRED)
      .orderBy('email')
      .execute(),
  ]);
  return { members, invitations };
}

export async function addMember(tx: SellerTransaction, userId: string, role: Role): Promise<void> {
  await tx.db
    .insertInto('members')
    .values({ seller_id: tx.seller.id, user_id: userId, role })
    .onConflict((clash) => clash.doNothing())
    .returning('role')
    .executeTakeFirstOrThrow(() => conflict('already_registered', 'This account already has a business.'));
  tx.afterCommit(() => tx.services.live.io.in(userRoom(userId)).socketsJoin(sellerRoom(tx.seller.id)));
}

/** Their sign-ins end too, which drops their sockets and makes their devices wipe what they cached. */
export async function removeStaff(tx: SellerTransaction, userId: string): Promise<void> {
  const { role } = await tx.db
    .deleteFrom('members')
    .where('seller_id', '=', tx.seller.id)
    .where('user_id', '=', userId)
    .returning('role')
    .executeTakeFirstOrThrow(() => notFound('team member'));
  if (role === 'owner') throw conflict('owner_stays', 'The owner cannot be removed.');
  await endSessions(tx, tx.services.live, { user_id: userId });
  tx.changed('team');
}
