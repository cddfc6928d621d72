import type { Page } from '@seller-console/domain';
import type { MarketplaceEvent } from '@seller-console/domain/events';
import { sql } from 'kysely';
import type pg from 'pg';
import { transact } from '../../platform/database/transaction';

/**
 * Transactions commit out of id order, so a reader following ids would skip the slow ones. Events get their
 * place in the feed only once they are committed, from one reader at a time.
 */
export function readFeed(pool: pg.Pool, after: number, limit: number): Promise<Page<MarketplaceEvent>> {
  return transact(pool, async ({ db }) => {
    await sql`select pg_advisory_xact_lock(hashtextextended('events', 0))`.execute(db);
    await sql`
      with waiting as (select id from events where position is null order by id limit 1000),
      placed as (select id, row_number() over (order by id) as place from waiting)
      update events set position = (select coalesce(max(position), 0) from events) + placed.place
      from placed where events.id = placed.id and position is null`.execute(db);
    const { rows } = await sql<MarketplaceEvent>`
      select position as id, type, seller_id as "sellerId", data, at from events
      where position > ${after} order by position limit ${limit + 1}`.execute(db);
    const items = rows.slice(0, limit);
    return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.id) : null };
  });
}
