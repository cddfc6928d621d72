import { sql } from 'kysely';
import type { Job } from '../../platform/jobs';
import { SESSION_LAPSED } from './sessions';

/** Only frees space: every reader checks for expiry itself. */
export const forgetExpiredJob: Job = {
  name: 'forget-expired-sign-ins',
  everyMs: 3_600_000,
  async run({ db }) {
    await db.deleteFrom('sessions').where(SESSION_LAPSED).execute();
    await db.deleteFrom('rate_limits').where('expire', '<', Date.now()).execute();
    await sql`delete from one_time_codes where expires_at < now()`.execute(db);
    await sql`delete from invitations where expires_at < now()`.execute(db);
  },
};
