import { invalidField, notFound } from '@seller-console/domain';
import type { Uploaded } from '@seller-console/domain/media';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/connection';
import { newId } from '../../platform/ids';
import { MARKETPLACE_ACTOR, type SellerTransaction } from '../../platform/seller-transaction';
import type { StoredImage } from './files';

/** A seller's id, or null for the marketplace. */
export type MediaUser = string | null;

export async function recordImages(db: Db, sellerId: MediaUser, images: StoredImage[]): Promise<Uploaded> {
  const id = newId();
  const ids = images.map((_image, index) => (index === 0 ? id : newId()));
  const digests = images.map((image) => image.digest);
  const types = images.map((image) => image.content_type);
  await sql`
    with added as (
      insert into media (id, digest, content_type, from_marketplace)
      select *, ${sellerId === null} from unnest(${ids}::uuid[], ${digests}::text[], ${types}::text[])
      returning id, from_marketplace
    )
    insert into seller_media (seller_id, media_id)
    select ${sellerId}, id from added where not from_marketplace`.execute(db);
  return { id, ids };
}

export function findImage(db: Db, sellerId: MediaUser, id: string): Promise<StoredImage> {
  return db
    .selectFrom('media')
    .select(['digest', 'content_type'])
    .where('id', '=', id)
    .$if(sellerId !== null, (select) =>
      select.innerJoin('seller_media', 'media_id', 'id').where('seller_id', '=', sellerId),
    )
    .executeTakeFirstOrThrow(() => notFound('image'));
}

/**
 * Call before storing image ids on a record: it refuses, in the name of `field`, any that the seller may not
 * see. When the marketplace acts, its own uploads become visible to this seller.
 */
export async function claimMedia(
  tx: SellerTransaction,
  ids: readonly string[] | undefined,
  field: string,
): Promise<void> {
  if (!ids?.length) return;
  if (tx.actor === MARKETPLACE_ACTOR) {
    await sql`
      insert into seller_media (seller_id, media_id)
      select ${tx.seller.id}, id from media where id = any(${ids}::uuid[]) and from_marketplace order by id
      on conflict do nothing`.execute(tx.db);
  }
  const { rows } = await sql`
    select from seller_media where seller_id = ${tx.seller.id} and media_id = any(${ids}::uuid[])`.execute(
    tx.db,
  );
  if (rows.length < new Set(ids).size) throw invalidField(field, 'An image was not found. Upload it again.');
}
