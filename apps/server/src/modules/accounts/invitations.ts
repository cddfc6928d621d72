import { conflict, forbidden, invalidField, notFound } from '@seller-console/domain';
import { INVITATION_DAYS, MAX_TEAM_SIZE } from '@seller-console/domain/accounts';
import type { Invitation, Standing } from '@seller-console/domain/accounts';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/connection';
import type { Identity } from '../../platform/identity';
import { newId } from '../../platform/ids';
import type { Job } from '../../platform/jobs';
import { sendMail } from '../../platform/mail/send-mail';
import { pinSeller, type SellerTransaction } from '../../platform/seller-transaction';
import { invitationMail } from './mails';
import { addMember, getTeam, UNEXPIRED } from './team';

const MAIL_TRIES = 10;

export const mailInvitationsJob: Job = {
  name: 'mail-invitations',
  everyMs: 60_000,
  async run({ db, settings, log }) {
    const unsent = await db
      .selectFrom('invitations')
      .innerJoin('sellers', 'sellers.id', 'invitations.seller_id')
      .select(['seller_id', 'invitations.id', 'email', 'business_name', 'mail_tries_left'])
      .where('mail_tries_left', '>', 0)
      .orderBy('mail_tries_left', 'desc')
      .limit(100)
      .execute();
    for (const invitation of unsent) {
      const triesLeft = await sendMail(
        settings,
        invitationMail(invitation.email, invitation.business_name),
      ).then(
        () => 0,
        (err: unknown) => {
          log.error({ err }, 'mail failed');
          return invitation.mail_tries_left - 1;
        },
      );
      await db
        .updateTable('invitations')
        .set({ mail_tries_left: triesLeft })
        .where('seller_id', '=', invitation.seller_id)
        .where('id', '=', invitation.id)
        .execute();
    }
  },
};

/** The answer is the same whether or not the address has an account. */
export async function invite(tx: SellerTransaction, email: string): Promise<Invitation> {
  // Invitations take turns, so that together they cannot pass the limit.
  await tx.db.selectFrom('sellers').select('id').where('id', '=', tx.seller.id).forNoKeyUpdate().execute();
  const { members, invitations } = await getTeam(tx);
  if (members.some((member) => member.email === email)) {
    throw invalidField('email', 'This address is already on your team.', 'already_member');
  }
  if (members.length + invitations.filter((other) => other.email !== email).length >= MAX_TEAM_SIZE) {
    throw conflict('team_full', `A team has at most ${MAX_TEAM_SIZE} people, counting invitations.`);
  }
  const fresh = {
    mail_tries_left: MAIL_TRIES,
    expires_at: sql<string>`now() + make_interval(days => ${INVITATION_DAYS})`,
  };
  tx.changed('team');
  tx.afterCommit(() => tx.services.wakeJob(mailInvitationsJob.name));
  return tx.db
    .insertInto('invitations')
    .values({ seller_id: tx.seller.id, id: newId(), email, ...fresh })
    .onConflict((clash) => clash.columns(['seller_id', 'email']).doUpdateSet(fresh))
    .returning(['id', 'email', 'expires_at as expiresAt'])
    .executeTakeFirstOrThrow();
}

export async function closeInvitation(tx: SellerTransaction, id: string): Promise<void> {
  await tx.db
    .deleteFrom('invitations')
    .where('seller_id', '=', tx.seller.id)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('invitation'));
  tx.changed('team');
}

export async function getStanding(db: Db, { userId, email }: Identity): Promise<Standing> {
  const [user, invitations] = await Promise.all([
    db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(),
    db
      .selectFrom('invitations')
      .innerJoin('sellers', 'sellers.id', 'invitations.seller_id')
      .select(['invitations.id', 'business_name as businessName'])
      .where('email', '=', email)
      .where(UNEXPIRED)
      .orderBy('expires_at', 'desc')
      .limit(50)
      .execute(),
  ]);
  const addressProved = user.proved_at !== null;
  return {
    addressProved,
    hasPassword: user.password_hash !== null,
    invitations: addressProved ? invitations : [],
  };
}

/** Whoever is signed in and holds the code also made the password, so it stays. */
export async function proveAddress(db: Db, identity: Identity): Promise<Standing> {
  await sql`update users set proved_at = coalesce(proved_at, now()) where id = ${identity.userId}`.execute(
    db,
  );
  return getStanding(db, identity);
}

/** Falls back on the user's own seller, where a repeated request finds the answer to the first. */
export async function invitingSellerId(db: Db, { email, seller }: Identity, id: string): Promise<string> {
  const invitation = await db
    .selectFrom('invitations')
    .select('seller_id')
    .where('email', '=', email)
    .where('id', '=', id)
    .executeTakeFirst();
  const sellerId = invitation?.seller_id ?? seller?.id;
  if (!sellerId) throw notFound('invitation');
  return sellerId;
}

export async function acceptInvitation(tx: SellerTransaction, identity: Identity, id: string): Promise<void> {
  await pinSeller(tx);
  const { addressProved, invitations } = await getStanding(tx.db, identity);
  if (!addressProved && !identity.seller) {
    throw forbidden('address_not_proved', 'Confirm your e-mail address with a one-time code first.');
  }
  if (!invitations.some((invitation) => invitation.id === id)) throw notFound('invitation');
  if (tx.seller.status === 'suspended') {
    throw forbidden('suspended', 'This business is suspended, so nobody can join it.');
  }
  await closeInvitation(tx, id);
  await addMember(tx, identity.userId, 'staff');
}
