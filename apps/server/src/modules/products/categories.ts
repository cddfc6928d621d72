import { foldCase, text, type Page } from '@seller-console/domain';
import type { Category, CategoryQuery } from '@seller-console/domain/products';
import type { Db } from '../../platform/database/connection';
import { readCursor, toPage } from '../../platform/database/paging';
import { newId } from '../../platform/ids';

export async function listCategories(db: Db, { cursor, limit }: CategoryQuery): Promise<Page<Category>> {
  const rows = await db
    .selectFrom('categories')
    .select(['id', 'name', 'name_key'])
    .where('name_key', '>', readCursor(cursor, text(0, 500)) ?? '')
    .orderBy('name_key')
    .execute();
  return toPage(
    rows,
    limit ?? rows.length,
    (row) => row.name_key,
    ({ id, name }) => ({ id, name }),
  );
}

export async function ensureCategory(db: Db, name: string): Promise<Category> {
  const key = foldCase(name);
  await db
    .insertInto('categories')
    .values({ id: newId(), name, name_key: key })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return db
    .selectFrom('categories')
    .select(['id', 'name'])
    .where('name_key', '=', key)
    .executeTakeFirstOrThrow();
}
