import type { LocalDate } from '@seller-console/domain';
import type { OfferTerms, OfferType } from '@seller-console/domain/offers';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection' {
  interface Tables {
    offers: {
      seller_id: string;
      id: string;
      product_id: string;
      type: OfferType;
      units: number;
      min_qty: number;
      starts_at: LocalDate;
      ends_at: LocalDate;
      active: Generated<boolean>;
    };
  }
}

export const OFFER_COLUMNS = [
  'id',
  'product_id as productId',
  'type',
  'units',
  'min_qty as minQty',
  'starts_at as startsAt',
  'ends_at as endsAt',
  'active',
] as const;

export interface StoredOffer extends OfferTerms {
  id: string;
  productId: string;
  active: boolean;
}
