import { conflict, unauthorized } from '@seller-console/domain';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { newId } from '../../platform/ids';
import type { Live } from '../../platform/live';
import type { Grant } from './access-tokens';
import { WRONG_CODE, type SpendCode } from './codes';
import { endSessions, startSession } from './sessions';

export async function createAccount(db: Db, email: string, passwordHash: string): Promise<Grant> {
  const user = await db
    .insertInto('users')
    .values({ id: newId(), email, password_hash: passwordHash })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => conflict('email_taken', 'This address already has an account. Sign in.'));
  return startSession(db, user.id);
}

/** Holds the matched password still, so that a reset under way cannot miss this sign-in. */
export async function signInWithPassword(db: Db, email: string, matchedHash: string | null): Promise<Grant> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('password_hash', '=', matchedHash)
    .forShare()
    .executeTakeFirstOrThrow(() =>
      unauthorized('The e-mail address or password is wrong.', 'wrong_credentials'),
    );
  return startSession(db, user.id);
}

/**
 * Anyone can create an account under any address. So the first proof of the address ends the password and
 * the sign-ins that came before it, as a new password always does.
 */
export async function signInWithCode(
  transaction: Transaction,
  live: Live,
  claim: { email: string; spendCode: SpendCode; newPasswordHash?: string },
): Promise<Grant> {
  const { db } = transaction;
  const { email, spendCode, newPasswordHash = null } = claim;
  if (!(await spendCode(db))) throw unauthorized(WRONG_CODE, 'wrong_code');
  const user = await db
    .insertInto('users')
    .values({ id: newId(), email })
    .onConflict((clash) => clash.column('email').doUpdateSet({ email }))
    .returning(['id', 'proved_at'])
    .executeTakeFirstOrThrow();
  if (!user.proved_at || newPasswordHash) {
    await sql`
      update users set password_hash = ${newPasswordHash}, proved_at = coalesce(proved_at, now())
      where id = ${user.id}`.execute(db);
    await endSessions(transaction, live, { user_id: user.id });
  }
  return startSession(db, user.id);
}
