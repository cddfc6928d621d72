import { foldCase, type Page } from '@seller-console/domain';
import type { Category } from '@seller-console/domain/products';
import type { Db } from '../../platform/database/connection';
import { newId } from '../../platform/ids';

export async function listCategories(db: Db): Promise<Page<Category>> {
  const items = await db.selectFrom('categories').select(['id', 'name']).orderBy('name_key').execute();
  return { items, nextCursor: null };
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
