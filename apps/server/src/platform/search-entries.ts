// The text of orders and returns, indexed year by year so that a search stops at the year that fills its page.
import { sql, type RawBuilder } from 'kysely';
import { containing, type Db } from './database/connection';
import { limitTo } from './database/paging';
import { allOf, firstRowsByReading, inOrder, isQuickToRead, mayContain, orderOf } from './database/searching';
import type { List } from './database/searching';
import type { SellerScope } from './seller-scope';
import type { SellerTransaction } from './seller-transaction';

const SEARCHED = {
  orders: { kind: 'order', at: sql`placed_at`, text: sql`(number::text || ' ' || search_key)` },
  returns: { kind: 'return', at: sql`created_at`, text: sql`search_text` },
};
type SearchedTable = keyof typeof SEARCHED;
export type SearchedList = List & { table: SearchedTable };

function entriesOf(table: SearchedTable): RawBuilder<unknown> {
  const { kind, at, text } = SEARCHED[table];
  return sql`select seller_id, id, ${sql.lit(kind)}, ${at}, ${text} from ${sql.raw(table)}`;
}

/** Call it after writing a record's text. */
export function indexForSearch(tx: SellerTransaction, table: SearchedTable, id: string): void {
  const write = sql`
    insert into search_entries ${entriesOf(table)} where seller_id = ${tx.seller.id} and id = ${id}
    on conflict (seller_id, record_id) do update set words = excluded.words`;
  tx.defer(write.compile(tx.db));
}

/** Each `offset 0` keeps a step whole and lazy: the years in turn, their entries in order, then each record. */
function firstRowsByIndex(
  scope: SellerScope,
  list: SearchedList,
  words: string[],
  matches: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const { kind, at } = SEARCHED[list.table];
  const { direction, sortedBy, limit } = list;
  const table = sql.raw(list.table);
  const yearAt = (end: List['direction']) =>
    sql`(select utc_year(${at}) ${inOrder({ ...list, direction: end })} limit 1)`;
  const years =
    direction === 'asc'
      ? sql`${yearAt('asc')}, ${yearAt('desc')}`
      : sql`${yearAt('desc')}, ${yearAt('asc')}, -1`;
  const part = {
    ofRow: sql`left(kind, 1) || utc_year(at)::text`,
    wanted: sql`${sql.lit(kind[0])} || year::text`,
  };
  return sql`from (
    select found.* from generate_series(${years}) as year, lateral (
      select record.* from (
        select record_id, at from search_entries where ${mayContain(scope, sql`words`, words, part)}
        order by at ${sql.raw(direction)} offset 0
      ) as entry, lateral (
        select * from ${table} where id = entry.record_id and ${allOf([...list.where, matches])} offset 0
      ) as record
      ${orderOf({ sortedBy: ['entry.at', sortedBy[1]], direction })} ${limitTo(limit)}
    ) as found ${limitTo(limit)}
  ) as ${table} ${orderOf(list)}`;
}

/** What follows `select ...` to read the list's first rows whose text contains every one of `words`. */
export async function firstRowsContaining(
  scope: SellerScope,
  list: SearchedList,
  words: string[],
): Promise<RawBuilder<unknown>> {
  const matches = sql`${SEARCHED[list.table].text} like all(${words.map(containing)}::text[])`;
  return (await isQuickToRead(scope, list, matches))
    ? firstRowsByReading(list, matches)
    : firstRowsByIndex(scope, list, words, matches);
}

export async function auditSearchEntries(db: Db, table: SearchedTable): Promise<string[]> {
  const { kind } = SEARCHED[table];
  const { rows } = await sql<{ record_id: string }>`
    select distinct record_id from (
      select * from search_entries where kind = ${kind} union all ${entriesOf(table)}
    ) as both_sides
    group by seller_id, record_id, at, words having count(*) <> 2`.execute(db);
  return rows.map((row) => `The search entry of ${kind} ${row.record_id} does not match it.`);
}
