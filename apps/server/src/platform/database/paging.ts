import { DEFAULT_PAGE, invalidField, type Page } from '@seller-console/domain';
import { sql, type RawBuilder } from 'kysely';
import type * as z from 'zod';

/** Reads the sort key that `pageOfRows` wrote. */
export function readCursor<Key extends z.ZodType>(
  cursor: string | undefined,
  key: Key,
): z.output<Key> | null {
  if (!cursor) return null;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'This cursor does not belong to this list. Start again without it.');
  }
}

/**
 * A `limit` clause. PostgreSQL plans a statement again on every call if its limit is a parameter, so that of the
 * usual page, with its extra row, is written out.
 */
export function limitTo(rows: number): RawBuilder<unknown> {
  return sql`limit ${rows === DEFAULT_PAGE + 1 ? sql.lit(rows) : rows}`;
}

/** Takes up to `limit + 1` rows: the extra one shows that there is a next page. */
export function pageOfRows<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}

export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const { items, nextCursor } = pageOfRows(rows, limit, keyOf);
  return { items: items.map((row) => present(row)), nextCursor };
}
