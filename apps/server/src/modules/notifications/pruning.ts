import { sql } from 'kysely';
import type { Job } from '../../platform/jobs';

const KEPT_DAYS = 90;
export const KEPT_PER_SELLER = 5000;

export const pruneNotifications: Job = {
  name: 'prune notifications',
  everyMs: 3_600_000,
  async run({ db }) {
    for (const seller of await db.selectFrom('sellers').select('id').execute()) {
      // Skips locked rows, so that it never waits on a seller's own work.
      await sql`
        delete from notifications where seller_id = ${seller.id} and id in (
          select id from notifications
          where seller_id = ${seller.id} and (
            at < now() - make_interval(days => ${KEPT_DAYS})
            or id <= (select id from notifications where seller_id = ${seller.id}
                      order by id desc offset ${KEPT_PER_SELLER} limit 1))
          for update skip locked)`.execute(db);
    }
  },
};
