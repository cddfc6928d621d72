import names from 'countries-list/minimal/countries.en.min.json';

const NAMES = new Map<string, string>(Object.entries(names));

export const COUNTRY_CODES: readonly string[] = [...NAMES.keys()];

export function isCountry(code: string): boolean {
  return NAMES.has(code);
}

export function countryName(code: string): string {
  return NAMES.get(code) ?? code;
}
