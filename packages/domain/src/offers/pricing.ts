import type { LocalDate } from '../calendar';
import { formatAmount, formatPercent, parseAmount, percentOf, scaleDecimal, WHOLE } from '../money';
import type { Minor } from '../money';
import { invalidField } from '../refusal';

export type OfferType = 'percent' | 'fixed';

export interface Discount {
  type: OfferType;
  /** Basis points for a percent offer, minor units for a fixed one. */
  units: number;
}

export interface OfferDates {
  startsAt: LocalDate;
  endsAt: LocalDate;
}

export interface OfferTerms extends Discount, OfferDates {
  minQty: number;
}

export type OfferPhase = 'scheduled' | 'running' | 'ended' | 'off';

const LEAST_PERCENT = 100;
const MOST_PERCENT = 9000;

/** Reads an offer's `value`, refusing one that its product's price does not allow. */
export function parseDiscount(type: OfferType, value: string, listPrice: Minor, currency: string): Discount {
  if (type === 'percent') {
    const units = scaleDecimal(value, 2);
    if (units !== null && units >= LEAST_PERCENT && units <= MOST_PERCENT) return { type, units };
    throw invalidField('value', 'Enter a percentage from 1 to 90, with at most 2 decimals.');
  }
  const discount = { type, units: parseAmount(value, currency, 'value') };
  if (discount.units <= 0) throw invalidField('value', 'The discount must be more than 0.');
  if (fitsPrice(discount, listPrice)) return discount;
  const price = `${formatAmount(listPrice, currency)} ${currency}`;
  throw invalidField('value', `The discount must be below the unit price of ${price}.`);
}

export function formatDiscount({ type, units }: Discount, currency: string): string {
  return type === 'percent' ? formatPercent(units) : formatAmount(units, currency);
}

export function fitsPrice({ type, units }: Discount, listPrice: Minor): boolean {
  return type === 'percent' || units < listPrice;
}

/** Rounds half up, but never makes a unit free. */
export function discountedPrice(listPrice: Minor, { type, units }: Discount): Minor {
  return Math.max(1, type === 'percent' ? percentOf(listPrice, WHOLE - units, 'half-up') : listPrice - units);
}

export function offerPhase(offer: OfferDates & { active: boolean }, day: LocalDate): OfferPhase {
  if (day > offer.endsAt) return 'ended';
  if (!offer.active) return 'off';
  return day < offer.startsAt ? 'scheduled' : 'running';
}

export interface PriceBand<Terms> {
  offer: Terms;
  /** Null for the last band. */
  maxQty: number | null;
  unitPrice: Minor;
}

/**
 * The bands that one product's active offers make on `day`, by quantity. An ended offer does not hold the
 * price up, so a backdated order can meet a fixed offer that no longer fits. It is passed over.
 */
export function priceBands<Terms extends OfferTerms>(
  offers: readonly Terms[],
  listPrice: Minor,
  day: LocalDate,
): PriceBand<Terms>[] {
  const running = offers
    .filter((offer) => offer.startsAt <= day && day <= offer.endsAt && fitsPrice(offer, listPrice))
    .sort((first, second) => first.minQty - second.minQty);
  return running.map((offer, index) => {
    const next = running[index + 1];
    return { offer, maxQty: next ? next.minQty - 1 : null, unitPrice: discountedPrice(listPrice, offer) };
  });
}

export function bandFor<Terms extends OfferTerms>(
  bands: readonly PriceBand<Terms>[],
  qty: number,
): PriceBand<Terms> | undefined {
  return bands.find(({ offer, maxQty }) => offer.minQty <= qty && qty <= (maxQty ?? qty));
}
