import { date, id, type Page, type PageQuery } from '@seller-console/domain';
import type { Offer } from '@seller-console/domain/offers';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Db } from '../../platform/database/connection';
import { readCursor, toPage } from '../../platform/database/paging';
import type { SellerScope } from '../../platform/seller-scope';
import { readProduct } from '../products';
import { presentOffer } from './presenting';
import { OFFER_COLUMNS } from './tables';

const endCursor = z.tuple([date, id]);

export async function listOffers(
  scope: SellerScope,
  productId: string,
  query: PageQuery,
): Promise<Page<Offer>> {
  const after = readCursor(query.cursor, endCursor);
  let select = scope.db
    .selectFrom('offers')
    .select(OFFER_COLUMNS)
    .where('seller_id', '=', scope.seller.id)
    .where('product_id', '=', productId)
    .orderBy('ends_at', 'desc')
    .orderBy('id', 'desc')
    .limit(query.limit + 1);
  if (after) select = select.where(sql<boolean>`(ends_at, id) < (${after[0]}, ${after[1]})`);
  const [product, offers] = await Promise.all([readProduct(scope, productId), select.execute()]);
  return toPage(
    offers,
    query.limit,
    (offer) => [offer.endsAt, offer.id],
    (offer) => presentOffer(offer, product.unit_price, scope.seller.currency),
  );
}

/** A constraint could say this only with an extension that an operator's database may lack. */
export async function findOverlaps(db: Db): Promise<string[]> {
  const { rows } = await sql<{ first: string; second: string }>`
    select a.id as first, b.id as second
    from offers a join offers b using (seller_id, product_id, min_qty)
    where a.id < b.id and a.active and b.active and a.starts_at <= b.ends_at and b.starts_at <= a.ends_at
  `.execute(db);
  return rows.map(({ first, second }) => `Offers ${first} and ${second} price the same quantity on one day.`);
}
