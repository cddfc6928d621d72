import { localDate, today, type Instant, type LocalDate, type Minor } from '@seller-console/domain';
import { bandFor, fitsPrice, priceBands } from '@seller-console/domain/offers';
import { sql } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import { describeOffer } from './presenting';
import { OFFER_COLUMNS, type StoredOffer } from './tables';

/** By product, the offers that are switched on and have not ended before `day`. */
export async function activeOffers(
  { db, seller }: SellerScope,
  productIds: string[],
  day: LocalDate,
): Promise<Map<string, StoredOffer[]>> {
  const offers = await db
    .selectFrom('offers')
    .select(OFFER_COLUMNS)
    .where('seller_id', '=', seller.id)
    .where(sql<boolean>`product_id = any(${productIds}::uuid[]) and active`)
    .where('ends_at', '>=', day)
    .execute();
  const byProduct = new Map<string, StoredOffer[]>();
  for (const offer of offers)
    byProduct.set(offer.productId, [...(byProduct.get(offer.productId) ?? []), offer]);
  return byProduct;
}

/** Each line's unit price, under the offers of the seller's day at `at`. */
export async function offerPrices(
  scope: SellerScope,
  lines: readonly { productId: string; qty: number; listPrice: Minor }[],
  at: Instant,
): Promise<Minor[]> {
  if (lines.length === 0) return [];
  const day = localDate(at, scope.seller.timeZone);
  const productIds = lines.map((line) => line.productId);
  const offers = await activeOffers(scope, productIds, day);
  return lines.map(({ productId, qty, listPrice }) => {
    const bands = priceBands(offers.get(productId) ?? [], listPrice, day);
    return bandFor(bands, qty)?.unitPrice ?? listPrice;
  });
}

/**
 * For each new price that a running or coming fixed offer rules out, a message that names the offer. Lock the
 * products first: offers are written under that lock.
 */
export async function pricesBreakingOffers(
  scope: SellerScope,
  prices: readonly { productId: string; unitPrice: Minor }[],
): Promise<Map<string, string>> {
  const { currency, timeZone } = scope.seller;
  const productIds = prices.map((price) => price.productId);
  const offers = await activeOffers(scope, productIds, today(timeZone));
  const messages = new Map<string, string>();
  for (const { productId, unitPrice } of prices) {
    const broken = offers.get(productId)?.find((offer) => !fitsPrice(offer, unitPrice));
    if (!broken) continue;
    const offer = describeOffer(broken, currency);
    messages.set(productId, `The price must stay above the offer of ${offer}. Switch that offer off first.`);
  }
  return messages;
}
