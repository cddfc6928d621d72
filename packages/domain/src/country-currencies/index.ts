// An entry of its own, so that the whole country table stays out of the app's bundle.
import { countries, type TCountryCode } from 'countries-list';
import { isCurrency } from '../currencies';

export function currencyOfCountry(code: string): string | null {
  return countries[code as TCountryCode]?.currency.find(isCurrency) ?? null;
}
