import { formatAmount, type Minor } from '@seller-console/domain';
import { discountedPrice, fitsPrice, formatDiscount, type Offer } from '@seller-console/domain/offers';
import type { StoredOffer } from './tables';

export function presentOffer(offer: StoredOffer, listPrice: Minor, currency: string): Offer {
  const { units, ...fields } = offer;
  return {
    ...fields,
    value: formatDiscount(offer, currency),
    unitPrice: fitsPrice(offer, listPrice) ? formatAmount(discountedPrice(listPrice, offer), currency) : null,
  };
}

/** How refusals name an offer: "5.00 USD off from 10 units, 2026-03-01 to 2026-03-31". */
export function describeOffer(offer: StoredOffer, currency: string): string {
  const discount = formatDiscount(offer, currency) + (offer.type === 'percent' ? '%' : ` ${currency}`);
  const quantity = `${offer.minQty} ${offer.minQty === 1 ? 'unit' : 'units'}`;
  return `${discount} off from ${quantity}, ${offer.startsAt} to ${offer.endsAt}`;
}
