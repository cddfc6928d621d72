import { parseInput } from '@seller-console/domain';
import type * as z from 'zod';

type Fields = Record<PropertyKey, unknown>;

function dropIfNull(input: unknown, [key, ...rest]: PropertyKey[]): void {
  if (key === undefined || typeof input !== 'object' || input === null) return;
  const fields = input as Fields;
  if (rest.length > 0) dropIfNull(fields[key], rest);
  else if (fields[key] === null && !Array.isArray(input)) Reflect.deleteProperty(fields, key);
}

/** Many languages write a field that is not set as null. Where null means nothing else, it counts as left out. */
export function parseBody<Schema extends z.ZodType>(schema: Schema, body: unknown): z.output<Schema> {
  const input = body ?? {};
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  for (const { path } of result.error.issues) dropIfNull(input, path);
  return parseInput(schema, input);
}

/** Forms and query builders send a field that is not set as an empty value. */
export function withoutBlanks(fields: unknown): Fields {
  return Object.fromEntries(Object.entries(fields as Fields).filter(([, value]) => value !== ''));
}
