import { COUNTRY_CODES, countryName } from '@seller-console/domain';

export const COUNTRIES = COUNTRY_CODES.map((value) => ({ value, label: countryName(value) })).sort((a, b) =>
  a.label.localeCompare(b.label),
);
