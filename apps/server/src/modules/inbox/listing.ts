import { foldCase, id, instant, wholeNumber, type Page } from '@seller-console/domain';
import type { Message, MessageQuery, Thread, ThreadFilter, ThreadQuery } from '@seller-console/domain/inbox';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { containing } from '../../platform/database/connection';
import { limitTo, pageOfRows, readCursor, toPage } from '../../platform/database/paging';
import {
  allOf,
  firstRows,
  firstRowsByReading,
  isQuickToRead,
  mayContain,
  orderOf,
  type List,
} from '../../platform/database/searching';
import type { SellerScope } from '../../platform/seller-scope';
import { presentThread, previewOf } from './presenting';
import { MESSAGE, type ThreadRow } from './tables';
import { readThread } from './threads';

/** Written out, so that a prepared statement still matches the partial indexes. */
export const IN_FILTER: Record<ThreadFilter, RawBuilder<boolean>> = {
  all: sql`last_seq > 0`,
  unread: sql`unread_count > 0`,
  needs_reply: sql`waiting_since is not null`,
  enquiries: sql`kind = 'enquiry'`,
};

type ListedRow = ThreadRow & { match?: string | null };

const threadKey = z.tuple([instant.transform((at) => new Date(at).toISOString()), id]);
const messageKey = wholeNumber(0);

/** The list's first threads that have `phrase` in their heading or a message, with the latest such message. */
async function selectContaining(
  scope: SellerScope,
  list: List,
  phrase: string,
): Promise<RawBuilder<ListedRow>> {
  const hasPhrase = sql`search_key like ${containing(phrase)}`;
  const latestMatch = sql`(
    select body from messages where seller_id = threads.seller_id and thread_id = threads.id and ${hasPhrase}
    order by seq desc limit 1)`;
  const matches = sql`(${hasPhrase} or ${latestMatch} is not null)`;
  if (await isQuickToRead(scope, list, matches)) {
    return sql`select *, ${latestMatch} as match ${firstRowsByReading(list, matches)}`;
  }
  const found = sql`${mayContain(scope, sql`search_key`, phrase.match(/ ?[^ ]+/g) ?? [])} and ${hasPhrase}`;
  return sql`
    select *, ${latestMatch} as match from (
      select thread.* from (
        select seller_id, id from threads where ${found}
        union select seller_id, thread_id from messages where ${found}
      ) as found, lateral (
        select * from threads where seller_id = found.seller_id and id = found.id and ${allOf(list.where)} limit 1
      ) as thread
      ${orderOf(list)} ${limitTo(list.limit)}
    ) as threads ${orderOf(list)}`;
}

export async function listThreads(
  scope: SellerScope,
  { filter, q, orderId, cursor, limit }: ThreadQuery,
): Promise<Page<Thread>> {
  const last = readCursor(cursor, threadKey);
  const list: List = {
    table: 'threads',
    where: [sql`seller_id = ${scope.seller.id}`, IN_FILTER[filter]],
    sortedBy: ['last_at', 'id'],
    direction: 'desc',
    limit: limit + 1,
  };
  if (orderId) list.where.push(sql`order_id = ${orderId}`);
  if (last) list.where.push(sql`(last_at, id) < (${last[0]}, ${last[1]})`);
  const phrase = foldCase(q ?? '');
  const query = phrase
    ? await selectContaining(scope, list, phrase)
    : sql<ListedRow>`select * ${firstRows(list)}`;
  return toPage(
    (await query.execute(scope.db)).rows,
    limit,
    (row) => [row.last_at, row.id],
    (row) => presentThread(row.match ? { ...row, preview: previewOf(row.match, phrase) } : row),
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
