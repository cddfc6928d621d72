import { createHmac, randomUUID } from 'node:crypto';
import { Refusal } from '@seller-console/domain';
import { CODE_DIGITS, CODE_MINUTES, CODE_TRIES } from '@seller-console/domain/accounts';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/connection';
import { sendMail } from '../../platform/mail/send-mail';
import type { Services } from '../../platform/services';
import type { Settings } from '../../platform/settings';
import { limitOn } from './limits';
import { codeMail } from './mails';
import type { Claimant } from './passwords';

export const WRONG_CODE = 'This code is wrong or has expired. Check it, or ask for a new one.';

/** Uses the code up within a transaction. False if it was wrong, or another request used it first. */
export type SpendCode = (db: Db) => Promise<boolean>;

/** Only the seed is stored, so a copy of the database gives no code away. */
function codeFrom(settings: Settings, seed: string): string {
  const number = createHmac('sha256', settings.SIGNING_KEY).update(`code:${seed}`).digest().readUIntBE(0, 6);
  return String(number % 10 ** CODE_DIGITS).padStart(CODE_DIGITS, '0');
}

export async function limitCodeRequests(services: Services, { email, ip }: Claimant): Promise<void> {
  await limitOn(services, 'codesByClient', ip).spend();
  await limitOn(services, 'codesByAddress', email).spend();
  await limitOn(services, 'dailyCodesByAddress', email).spend();
}

/** Replaces any earlier code. It never looks for an account, so neither answer nor timing can reveal one. */
export async function issueCode(db: Db, email: string): Promise<void> {
  await sql`
    insert into one_time_codes (email, seed, expires_at)
    values (${email}, ${randomUUID()}, now() + make_interval(mins => ${CODE_MINUTES}))
    on conflict (email) do update
    set seed = excluded.seed, expires_at = excluded.expires_at, tries = 0, mailed = false`.execute(db);
}

/** Mails the address's code unless that has been done, so a repeated request sends one message. */
export async function mailCode({ db, settings, log }: Services, email: string): Promise<void> {
  const codes = db.updateTable('one_time_codes').where('email', '=', email);
  const unsent = await codes
    .set({ mailed: true })
    .where('mailed', '=', false)
    .returning('seed')
    .executeTakeFirst();
  if (!unsent) return;
  try {
    await sendMail(settings, codeMail(email, codeFrom(settings, unsent.seed)));
  } catch (err) {
    log.error({ err }, 'mail failed');
    await codes.set({ mailed: false }).where('seed', '=', unsent.seed).execute();
    // Not a 503, which the app would show as being offline.
    throw new Refusal(500, { code: 'mail_failed', message: 'The e-mail could not be sent. Try again.' });
  }
}

/** Counts the try before any transaction begins, since a refusal would roll the count back. */
export async function tryCode(services: Services, { email, ip }: Claimant, code: string): Promise<SpendCode> {
  await limitOn(services, 'codeTriesByClient', ip).spend();
  const { rows } = await sql<{ seed: string }>`
    update one_time_codes set tries = tries + 1
    where email = ${email} and tries < ${CODE_TRIES} and expires_at > now()
    returning seed`.execute(services.db);
  const match = rows.find(({ seed }) => codeFrom(services.settings, seed) === code);
  return async (db) => {
    if (!match) return false;
    const { numDeletedRows } = await db
      .deleteFrom('one_time_codes')
      .where('email', '=', email)
      .where('seed', '=', match.seed)
      .executeTakeFirstOrThrow();
    return numDeletedRows === 1n;
  };
}
