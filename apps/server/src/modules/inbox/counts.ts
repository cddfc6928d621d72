import { MAX_COUNTED_THREADS, type ThreadFilter } from '@seller-console/domain/inbox';
import { sql } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import { IN_FILTER } from './listing';

interface Tally {
  threads: number;
  unreadMessages: number;
}

async function tally({ db, seller }: SellerScope, filter: ThreadFilter): Promise<Tally> {
  const { rows } = await sql<Tally>`
    select count(*) as threads, coalesce(sum(unread_count), 0) as "unreadMessages" from (
      select unread_count from threads where seller_id = ${seller.id} and ${IN_FILTER[filter]}
      order by last_at desc limit ${sql.lit(MAX_COUNTED_THREADS)}
    ) as latest`.execute(db);
  return rows[0] ?? { threads: 0, unreadMessages: 0 };
}

/** Unread messages, in the latest 1,000 threads that have any. */
export async function countUnread(scope: SellerScope): Promise<number> {
  return (await tally(scope, 'unread')).unreadMessages;
}

export async function countThreads(scope: SellerScope): Promise<{ unread: number; needsReply: number }> {
  const [unread, waiting] = await Promise.all([tally(scope, 'unread'), tally(scope, 'needs_reply')]);
  return { unread: unread.threads, needsReply: waiting.threads };
}
