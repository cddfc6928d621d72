// Finding text in a history of any length. A common word is found by reading the list in its order, and a rare
// one through an index of suffixes. Either way gives the whole answer, so the choice decides only the speed.
import { sql, type RawBuilder } from 'kysely';
import type { SellerScope } from '../seller-scope';
import { limitTo } from './paging';

/** A word is common if this many rows are enough to fill a page. */
export const SAMPLE_ROWS = 1000;

export interface List {
  table: 'orders' | 'returns' | 'threads';
  /** The seller, the filters and the cursor. */
  where: RawBuilder<unknown>[];
  /** A time, and a column that settles ties. */
  sortedBy: [string, string];
  direction: 'asc' | 'desc';
  limit: number;
}

export const allOf = (conditions: RawBuilder<unknown>[]): RawBuilder<unknown> =>
  sql.join(conditions, sql` and `);

export function orderOf({ sortedBy, direction }: Pick<List, 'sortedBy' | 'direction'>): RawBuilder<unknown> {
  return sql.raw(`order by ${sortedBy[0]} ${direction}, ${sortedBy[1]} ${direction}`);
}

/** What follows `select ...` to read the whole list. */
export function inOrder(list: List): RawBuilder<unknown> {
  return sql`from ${sql.raw(list.table)} where ${allOf(list.where)} ${orderOf(list)}`;
}

/** What follows `select ...` to read the list's first rows that also meet `conditions`. */
export function firstRows(list: List, ...conditions: RawBuilder<unknown>[]): RawBuilder<unknown> {
  return sql`${inOrder({ ...list, where: [...list.where, ...conditions] })} ${limitTo(list.limit)}`;
}

/** `firstRows`, where the planner cannot guess that few match, so that it reads in order and stops at a page. */
export function firstRowsByReading(list: List, matches: RawBuilder<unknown>): RawBuilder<unknown> {
  return firstRows(list, sql`coalesce(${matches}, false)`);
}

/** True if reading in order will soon fill a page, or come to the end. */
export async function isQuickToRead(
  { db }: SellerScope,
  list: List,
  matches: RawBuilder<unknown>,
): Promise<boolean> {
  const sample = sql.lit(SAMPLE_ROWS);
  const { rows } = await sql<{ quick: boolean }>`
    select not exists (select ${inOrder(list)} offset ${sample}) or exists (
      select from (select * ${inOrder(list)} limit ${sample}) as ${sql.raw(list.table)}
      where ${matches} offset ${list.limit - 1}
    ) as quick`.execute(db);
  return rows[0]?.quick === true;
}

/**
 * A condition for an index of suffixes. It holds for all the rows that contain every word, and for a few more,
 * so test the text and the seller again. A word may begin with a space. `part` names a part of the seller's keys,
 * for the row and as wanted.
 */
export function mayContain(
  { seller }: SellerScope,
  text: RawBuilder<unknown>,
  words: string[],
  part = { ofRow: sql`''`, wanted: sql`''` },
): RawBuilder<unknown> {
  return sql`suffixes(search_scope(seller_id, ${part.ofRow}), ${text})
    @@ suffix_query(search_scope(${seller.id}, ${part.wanted}), ${words}::text[])`;
}
