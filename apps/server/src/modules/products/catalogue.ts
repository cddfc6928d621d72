import { formatAmount, id, isStorable, today, wholeNumber, type Page } from '@seller-console/domain';
import { bandFor, priceBands } from '@seller-console/domain/offers';
import type { CatalogueItem, CatalogueQuery } from '@seller-console/domain/products';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import type { Db } from '../../platform/database/connection';
import { pageOfRows, readCursor } from '../../platform/database/paging';
import { allOf } from '../../platform/database/searching';
import { sellerById } from '../../platform/seller-scope';
import { ON_SHELF } from '../featuring';
import { activeOffers, presentOffer } from '../offers';
import { presentProduct } from './queries';
import type { ProductRow } from './tables';

/** The seller, the place on the shelf or else the name, and the product. */
const catalogueCursor = z.tuple([id, z.union([wholeNumber(0), z.string().refine(isStorable)]), id]);
type Key = z.output<typeof catalogueCursor>;

/** The featured products and the others are each read in the order of an index. */
async function readPart(
  db: Db,
  query: CatalogueQuery,
  featured: boolean,
  after: Key | null,
): Promise<ProductRow[]> {
  const order = sql`seller_id, ${sql.ref(featured ? 'featured_position' : 'name_key')}, id`;
  const conditions: RawBuilder<unknown>[] = [featured ? ON_SHELF : sql`not ${ON_SHELF}`];
  if (query.sellerId) conditions.push(sql`seller_id = ${query.sellerId}`);
  if (after) conditions.push(sql`(${order}) > (${sql.join(after)})`);
  const { rows } = await sql<ProductRow>`
    select * from products
    where status = 'active' and seller_id in (select id from sellers where status = 'active')
      and ${allOf(conditions)}
    order by ${order} limit ${query.limit + 1}`.execute(db);
  return featured ? rows : rows.map((row) => ({ ...row, featured_position: null }));
}

async function priceForSeller(db: Db, sellerId: string, rows: ProductRow[]): Promise<CatalogueItem[]> {
  const seller = await sellerById(db, sellerId);
  const { currency } = seller;
  const day = today(seller.timeZone);
  const productIds = rows.map((row) => row.id);
  const offers = await activeOffers({ db, seller }, productIds, day);
  return rows.map((row) => {
    const bands = priceBands(offers.get(row.id) ?? [], row.unit_price, day);
    const atMinimum = bandFor(bands, row.moq);
    return {
      ...presentProduct(row, currency),
      currency,
      offerPrice: atMinimum ? formatAmount(atMinimum.unitPrice, currency) : null,
      offers: bands.map(({ offer, maxQty }) => ({
        ...presentOffer(offer, row.unit_price, currency),
        maxQty,
      })),
    };
  });
}

export async function listCatalogue(db: Db, query: CatalogueQuery): Promise<Page<CatalogueItem>> {
  const after = readCursor(query.cursor, catalogueCursor);
  const pastShelf = typeof after?.[1] === 'string';
  const parts = await Promise.all([
    pastShelf ? [] : readPart(db, query, true, after),
    readPart(db, query, false, pastShelf ? after : null),
  ]);
  const keyOf = (row: ProductRow): Key => [row.seller_id, row.featured_position ?? row.name_key, row.id];
  const { items: rows, nextCursor } = pageOfRows(parts.flat(), query.limit, keyOf);

  const priced = await Promise.all(
    [...new Set(rows.map((row) => row.seller_id))].map((sellerId) =>
      priceForSeller(
        db,
        sellerId,
        rows.filter((row) => row.seller_id === sellerId),
      ),
    ),
  );
  const items = new Map(priced.flat().map((item) => [item.id, item]));
  return { items: rows.flatMap((row) => items.get(row.id) ?? []), nextCursor };
}
