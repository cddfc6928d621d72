import { countryName, formatAmount, toMinor } from '@seller-console/domain';
import type { SalesLocation } from '@seller-console/domain/statistics';
import { COUNTRY_CENTRES } from './country-centres';
import type { Ranked } from './Ranking';

const MAX_MARKERS = 200;

export interface SalesMarker {
  key: string;
  lat: number;
  lng: number;
  country: string;
  sales: string;
  /** Its sales beside the largest marker's, from 0 to 1. */
  weight: number;
}

export interface SalesMapProps {
  markers: SalesMarker[];
}

/** The largest locations, which come first. Orders without coordinates go to the centre of their country. */
export function markersOf(locations: SalesLocation[]): SalesMarker[] {
  const largest = Number(locations[0]?.sales) || 1;
  return locations.slice(0, MAX_MARKERS).flatMap(({ country, lat, lng, sales }) => {
    const position = lat === null || lng === null ? COUNTRY_CENTRES.get(country) : { lat, lng };
    const marker = { key: `${country} ${lat} ${lng}`, country, sales, weight: Number(sales) / largest };
    return position ? [{ ...marker, ...position }] : [];
  });
}

export function salesByCountry(locations: SalesLocation[], currency: string): Ranked[] {
  const totals = new Map<string, number>();
  for (const { country, sales } of locations)
    totals.set(country, (totals.get(country) ?? 0) + toMinor(sales, currency));
  return [...totals]
    .sort(([, one], [, other]) => other - one)
    .map(([country, sales]) => ({ name: countryName(country), sales: formatAmount(sales, currency) }));
}
