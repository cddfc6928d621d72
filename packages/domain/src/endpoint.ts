import type * as z from 'zod';
import type { Topic } from './live';

/**
 * Who may call: anyone; a signed-in user, with or without a business; a seller's owner or staff;
 * the owner alone; or the holder of the marketplace key.
 */
export type Access = 'public' | 'user' | 'member' | 'owner' | 'marketplace';

/** One route, declared once for the server's validation, the typed clients and the OpenAPI file. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` for parameters. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodType;
  /** The JSON body or, with `upload`, the form's text fields. */
  body?: z.ZodType;
  /** Absent when the answer is a file of the type `produces`. */
  response?: z.ZodType;
  produces?: string;
  upload?: { maxFiles: number; maxBytes: number };
  /** A write that a suspended seller may still make, such as marking as read. */
  allowSuspended?: boolean;
  /** For a read, what makes its answer stale. For a write, what it changes. */
  topics?: readonly Topic[];
}

export function endpoint<const Definition extends Endpoint>(definition: Definition): Definition {
  return definition;
}

type Part = 'params' | 'query' | 'body';
type Sent<E, Key extends Part> =
  E extends Record<Key, infer Schema extends z.ZodType>
    ? object extends z.input<Schema>
      ? Partial<Record<Key, z.input<Schema>>>
      : Record<Key, z.input<Schema>>
    : Partial<Record<Key, undefined>>;

/** What a client sends. */
export type RequestOf<E> = Sent<E, 'params'> & Sent<E, 'query'> & Sent<E, 'body'>;
/** A part of the request once it has been validated. */
export type Received<E, Key extends Part> =
  E extends Record<Key, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;
export type ResponseOf<E> = E extends { response: infer Schema extends z.ZodType }
  ? z.output<Schema>
  : unknown;

export interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

export function requestPath(target: Endpoint, { params, query }: RequestParts = {}): string {
  const values = (params ?? {}) as Record<string, string>;
  const path = target.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(values[name] ?? ''),
  );
  const pairs = Object.entries(query ?? {})
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return `/api${path}${pairs.length > 0 ? `?${pairs.join('&')}` : ''}`;
}
