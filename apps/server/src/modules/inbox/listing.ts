import { foldCase, id, instant, wholeNumber, type Page } from '@seller-console/domain';
import type { Message, MessageQuery, Thread, ThreadFilter, ThreadQuery } from '@seller-console/domain/inbox';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { containing } from '../../platform/database/connection';
import { pageOfRows, readCursor, toPage } from '../../platform/database/paging';
import type { SellerScope } from '../../platform/seller-scope';
import { presentThread, previewOf } from './presenting';
import { MESSAGE } from './tables';
import { readThread } from './threads';

/** Written out, so that a prepared statement still matches the partial indexes. */
export const IN_FILTER: Record<ThreadFilter, RawBuilder<boolean>> = {
  all: sql`last_seq > 0`,
  unread: sql`unread_count > 0`,
  needs_reply: sql`waiting_since is not null`,
  enquiries: sql`kind = 'enquiry'`,
};

const threadKey = z.tuple([instant.transform((at) => new Date(at).toISOString()), id]);
const messageKey = wholeNumber(0);

export async function listThreads(
  { db, seller }: SellerScope,
  { filter, q, orderId, cursor, limit }: ThreadQuery,
): Promise<Page<Thread>> {
  const last = readCursor(cursor, threadKey);
  const searchKey = foldCase(q ?? '');
  const pattern = containing(searchKey);
  const matching = sql`from messages where messages.seller_id = ${seller.id} and messages.search_key like ${pattern}`;
  const match = q
    ? sql<string | null>`(select body ${matching} and thread_id = threads.id order by seq desc limit 1)`
    : sql<null>`null`;

  let query = db
    .selectFrom('threads')
    .selectAll()
    .select(match.as('match'))
    .where('seller_id', '=', seller.id)
    .where(IN_FILTER[filter]);
  if (orderId) query = query.where('order_id', '=', orderId);
  if (q)
    query = query.where(sql<boolean>`(search_key like ${pattern} or id in (select thread_id ${matching}))`);
  if (last) query = query.where(sql<boolean>`(last_at, id) < (${last[0]}, ${last[1]})`);
  const rows = await query
    .orderBy('last_at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => [row.last_at, row.id],
    (row) => presentThread(row.match ? { ...row, preview: previewOf(row.match, searchKey) } : row),
  );
}

export async function listMessages(
  scope: SellerScope,
  threadId: string,
  { after, before, cursor, limit }: MessageQuery,
): Promise<Page<Message>> {
  const forwards = after !== undefined;
  const last = readCursor(cursor, messageKey);
  const [above, below] = forwards ? [last ?? after, before] : [0, last ?? before];
  const [rows] = await Promise.all([
    scope.db
      .selectFrom('messages')
      .select(MESSAGE)
      .where('seller_id', '=', scope.seller.id)
      .where('thread_id', '=', threadId)
      .where('seq', '>', above)
      .where('seq', '<', below ?? 2 ** 31 - 1)
      .orderBy('seq', forwards ? 'asc' : 'desc')
      .limit(limit + 1)
      .execute(),
    readThread(scope, threadId),
  ]);
  return pageOfRows(rows, limit, (row) => row.seq);
}
