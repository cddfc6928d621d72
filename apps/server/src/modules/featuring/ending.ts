import { endOfDate, invalidField, today, type LocalDate } from '@seller-console/domain';
import { sql, type NotNull } from 'kysely';
import type { Job } from '../../platform/jobs';
import { sellerById } from '../../platform/seller-scope';
import { lockFor, pinSeller, SYSTEM_ACTOR, transactForSeller } from '../../platform/seller-transaction';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { amendFeature } from './editing';

const LAPSED = sql<boolean>`featured_position is not null and featured_ends_at <= now()`;

export async function setFeatureEnd(
  tx: SellerTransaction,
  productId: string,
  endsOn: LocalDate | null,
): Promise<void> {
  await pinSeller(tx);
  const { timeZone } = tx.seller;
  if (endsOn && endsOn < today(timeZone)) throw invalidField('endsOn', 'Choose today or a later day.');
  await amendFeature(tx, productId, {
    featured_ends_on: endsOn,
    featured_ends_at: endsOn && endOfDate(endsOn, timeZone),
  });
}

/** Keeps each end date on the seller's calendar. Call it once `tx.seller` has the new time zone. */
export async function moveFeatureEnds(tx: SellerTransaction): Promise<void> {
  await lockFor(tx, 'shelf');
  const rows = await tx.db
    .selectFrom('products')
    .select(['id', 'featured_ends_on'])
    .where('seller_id', '=', tx.seller.id)
    .where(sql<boolean>`featured_ends_at > now()`)
    .orderBy('id')
    .$narrowType<{ featured_ends_on: NotNull }>()
    .execute();
  for (const { id, featured_ends_on } of rows) {
    await tx.db
      .updateTable('products')
      .set({ featured_ends_at: endOfDate(featured_ends_on, tx.seller.timeZone) })
      .where('seller_id', '=', tx.seller.id)
      .where('id', '=', id)
      .execute();
  }
}

async function clearLapsed(tx: SellerTransaction): Promise<void> {
  await lockFor(tx, 'shelf');
  await sql`
    update products set featured_position = null
    where seller_id = ${tx.seller.id} and id in (
      select id from products where seller_id = ${tx.seller.id} and ${LAPSED} order by id for no key update
    )`.execute(tx.db);
  tx.changed('products');
}

export const lapseFeatures: Job = {
  name: 'lapse-features',
  everyMs: 10_000,
  async run(services) {
    const due = await services.db
      .selectFrom('products')
      .select('seller_id')
      .distinct()
      .where(LAPSED)
      .execute();
    for (const { seller_id } of due) {
      const seller = await sellerById(services.db, seller_id);
      await transactForSeller(services, { seller, actor: SYSTEM_ACTOR }, clearLapsed);
    }
  },
};
