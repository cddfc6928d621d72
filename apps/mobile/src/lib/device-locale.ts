import type { DecimalMark } from '@seller-console/domain';
import { getLocales } from 'expo-localization';

export function deviceLocale(): { tag: string; mark: DecimalMark } {
  const [locale] = getLocales();
  return { tag: locale.languageTag, mark: locale.decimalSeparator === ',' ? ',' : '.' };
}
