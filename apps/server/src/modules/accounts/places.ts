import type { CountryFacts, TimeZone } from '@seller-console/domain/accounts';
import { currencyOfCountry } from '@seller-console/domain/country-currencies';
import moment from 'moment-timezone';
import zoneTable from 'moment-timezone/data/meta/latest.json';
import { timeZoneNames } from '../../platform/time-zones';

export function listTimeZones(): TimeZone[] {
  return timeZoneNames().map((name) => ({ name, offset: moment.tz(name).format('Z') }));
}

export function countryFacts(code: string): CountryFacts {
  const population = (name: string): number => moment.tz.zone(name)?.population ?? 0;
  // A zone also lists the neighbours that share its clocks, after the country that it lies in.
  const timeZones = Object.values(zoneTable.zones)
    .filter(({ countries }) => countries[0] === code)
    .map(({ name }) => name)
    .sort((a, b) => population(b) - population(a));
  return { currency: currencyOfCountry(code), timeZones };
}
