import { useMemo } from 'react';
import { formatsFor, type Formats } from '@/lib/formats';
import { useSeller } from '@/services/session-store';

/** Formats in the seller's currency and time zone, with the device's separators. */
export function useFormat(): Formats {
  const { currency, timeZone } = useSeller();
  return useMemo(() => formatsFor(currency, timeZone), [currency, timeZone]);
}
