import * as z from 'zod';
import { endpoint } from '../endpoint';
import { country, currency, pageSchema } from '../fields';

export const timeZoneSchema = z.object({
  name: z.string(),
  /** As it is now, such as "+05:30". */
  offset: z.string(),
});
export type TimeZone = z.infer<typeof timeZoneSchema>;

export const countryFactsSchema = z.object({
  currency: currency.nullable(),
  /** The most populous first. */
  timeZones: z.array(z.string()),
});
export type CountryFacts = z.infer<typeof countryFactsSchema>;

export const placeApi = {
  timeZones: endpoint({
    method: 'GET',
    path: '/time-zones',
    summary: 'Every time zone that a seller can choose, in one page',
    access: 'user',
    response: pageSchema(timeZoneSchema),
  }),
  country: endpoint({
    method: 'GET',
    path: '/countries/:code',
    summary: 'The currency and time zones to suggest for a country',
    access: 'user',
    params: z.object({ code: country }),
    response: countryFactsSchema,
  }),
};
