import { conflict, notFound, Refusal } from '@seller-console/domain';
import { formatDiscount, parseDiscount, type Offer, type OfferFields } from '@seller-console/domain/offers';
import { newId } from '../../platform/ids';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { lockProduct } from '../products';
import { describeOffer, presentOffer } from './presenting';
import { activeOffers } from './pricing';
import { OFFER_COLUMNS, type StoredOffer } from './tables';

/** Call with the product locked, which makes the writers of its offers take turns. */
async function refuseOverlap(tx: SellerTransaction, offer: StoredOffer): Promise<void> {
  const others = (await activeOffers(tx, [offer.productId], offer.startsAt)).get(offer.productId);
  const clash = others?.find(
    (other) => other.id !== offer.id && other.minQty === offer.minQty && other.startsAt <= offer.endsAt,
  );
  if (!clash) return;
  const message = `This overlaps the offer of ${describeOffer(clash, tx.seller.currency)}. Change the quantity or the dates, or switch that offer off.`;
  throw new Refusal(409, { code: 'offer_overlap', message, fields: { minQty: message } });
}

export async function createOffer(
  tx: SellerTransaction,
  productId: string,
  { type, value, ...terms }: OfferFields,
): Promise<Offer> {
  const { id: sellerId, currency } = tx.seller;
  const product = await lockProduct(tx, productId);
  if (product.status === 'archived') throw conflict('invalid_status', 'An archived product takes no offers.');
  const discount = parseDiscount(type, value, product.unit_price, currency);
  const offer: StoredOffer = { id: newId(), productId, active: true, ...discount, ...terms };
  await refuseOverlap(tx, offer);
  await tx.db
    .insertInto('offers')
    .values({
      seller_id: sellerId,
      id: offer.id,
      product_id: productId,
      ...discount,
      min_qty: offer.minQty,
      starts_at: offer.startsAt,
      ends_at: offer.endsAt,
    })
    .execute();
  tx.changed('offers');
  return presentOffer(offer, product.unit_price, currency);
}

export async function switchOffer(tx: SellerTransaction, id: string, active: boolean): Promise<Offer> {
  const { id: sellerId, currency } = tx.seller;
  const offer = await tx.db
    .selectFrom('offers')
    .select(OFFER_COLUMNS)
    .where('seller_id', '=', sellerId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('offer'));
  const { unit_price: listPrice } = await lockProduct(tx, offer.productId);
  if (active) {
    // The price and the other offers may have changed while this one was off.
    parseDiscount(offer.type, formatDiscount(offer, currency), listPrice, currency);
    await refuseOverlap(tx, offer);
  }
  await tx.db
    .updateTable('offers')
    .set({ active })
    .where('seller_id', '=', sellerId)
    .where('id', '=', id)
    .execute();
  tx.changed('offers');
  return presentOffer({ ...offer, active }, listPrice, currency);
}
