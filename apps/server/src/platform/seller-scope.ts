import { notFound } from '@seller-console/domain';
import type { SellerStatus } from '@seller-console/domain/accounts';
import { sql } from 'kysely';
import type { Db, Tables } from './database/connection';

export interface SellerContext {
  id: string;
  status: SellerStatus;
  currency: string;
  timeZone: string;
}

/** Every query made through a scope filters on `seller.id`. */
export interface SellerScope {
  db: Db;
  seller: SellerContext;
}

export const SELLER_CONTEXT = ['sellers.id', 'sellers.status', 'currency', 'time_zone as timeZone'] as const;

export async function sellerById(db: Db, id: string): Promise<SellerContext> {
  return db
    .selectFrom('sellers')
    .select(SELLER_CONTEXT)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('seller'));
}

/** The marketplace names records by id alone, so `table` needs an index on `id`. */
export async function sellerOwning(
  db: Db,
  table: keyof Tables,
  id: string,
  record: string,
): Promise<SellerContext> {
  return db
    .selectFrom('sellers')
    .select(SELLER_CONTEXT)
    .where('id', '=', sql<string>`(select seller_id from ${sql.table(table)} where id = ${id})`)
    .executeTakeFirstOrThrow(() => notFound(record));
}
