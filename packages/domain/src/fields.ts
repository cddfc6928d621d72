import * as z from 'zod';
import { isCountry } from './countries';
import { isCurrency } from './currencies';

export const MAX_QUANTITY = 1_000_000_000;
export const DEFAULT_PAGE = 50;
export const MAX_PAGE = 200;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export function isStorable(value: string): boolean {
  return !UNSTORABLE.test(value);
}

/** Text from a person: trimmed, bounded and storable. */
export function text(min: number, max: number): z.ZodString {
  return z
    .string({ error: (issue) => (issue.input === undefined ? 'This is required.' : 'Enter text.') })
    .trim()
    .min(min, min === 1 ? 'This is required.' : `Enter at least ${min} characters.`)
    .max(max, `Enter at most ${max} characters.`)
    .refine(isStorable, 'This contains a character that cannot be stored.');
}

export function wholeNumber(min: number, max: number = MAX_QUANTITY): z.ZodNumber {
  return z
    .number('Enter a whole number.')
    .int('Enter a whole number.')
    .min(min, `Enter ${min} or more.`)
    .max(max, `Enter at most ${max}.`);
}

const inRange = (value: string): boolean => value >= '1970' && value < '2200';
const OUT_OF_RANGE = 'Enter a date from 1970 to 2199.';

export const id = z.guid('This is not a valid id.').toLowerCase();
export const idParams = z.object({ id });
/** An amount or a percentage. The currency decides how many decimals an amount may have. */
export const decimal = z
  .string('Give the amount as a decimal string, such as "12.50".')
  .regex(/^-?\d{1,20}(\.\d{1,20})?$/, 'Enter an amount such as 12.50.');
export const date = z.iso.date('Enter a date as YYYY-MM-DD.').refine(inRange, OUT_OF_RANGE);
export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a time in ISO 8601, such as 2026-03-31T15:30:00Z.' })
  .refine(inRange, OUT_OF_RANGE);
export const country = z.string('Choose a country.').toUpperCase().refine(isCountry, 'Choose a country.');
export const currency = z.string('Choose a currency.').toUpperCase().refine(isCurrency, 'Choose a currency.');
/** A yes or no in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()], 'Give true or false.');
export const searchText = text(0, 200);
export const noFields = z.object({});

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number<number>().pipe(wholeNumber(1, MAX_PAGE)).default(DEFAULT_PAGE),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each field at fault, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** Facts that let a client offer a way forward; the shape depends on `code`. */
  details: z.unknown().optional(),
});
