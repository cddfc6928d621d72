import type { Seller } from '@seller-console/domain/accounts';
import { formatsFor, type Formats } from '@/lib/formats';
import { useSeller } from '@/services/session-store';

/** Number formats are slow to build, and every row of a list wants them. */
const built = new WeakMap<Seller, Formats>();

/** Formats in the seller's currency and time zone, with the device's separators. */
export function useFormat(): Formats {
  const seller = useSeller();
  const formats = built.get(seller) ?? formatsFor(seller.currency, seller.timeZone);
  built.set(seller, formats);
  return formats;
}
