import type * as z from 'zod';
import type { refusalSchema } from './fields';

export type RefusalBody = z.infer<typeof refusalSchema>;

/** An expected "no". The server throws it to roll back and answer; clients throw it on such an answer. */
export class Refusal extends Error {
  readonly code: string;
  readonly fields?: Record<string, string>;
  readonly details?: unknown;

  constructor(
    readonly status: number,
    body: RefusalBody,
  ) {
    super(body.message);
    this.name = 'Refusal';
    this.code = body.code;
    this.fields = body.fields;
    this.details = body.details;
  }

  toJSON(): RefusalBody {
    return { code: this.code, message: this.message, fields: this.fields, details: this.details };
  }
}

export function invalidField(field: string, message: string, code = 'invalid_input'): Refusal {
  return new Refusal(400, { code, message, fields: { [field]: message } });
}

/** Names each field at fault, so the message stands alone for a caller with no form. */
export function invalidInput(error: z.ZodError): Refusal {
  const faults = error.issues.slice(0, 20).map((issue) => [issue.path.join('.'), issue.message] as const);
  const message = faults.map(([field, fault]) => (field ? `${field}: ${fault}` : fault)).join(' ');
  return new Refusal(400, { code: 'invalid_input', message, fields: Object.fromEntries(faults.reverse()) });
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw invalidInput(result.error);
  return result.data;
}

export function unauthorized(message = 'Sign in to continue.', code = 'unauthorized'): Refusal {
  return new Refusal(401, { code, message });
}

export function forbidden(code: string, message: string): Refusal {
  return new Refusal(403, { code, message });
}

export function notFound(record: string): Refusal {
  return new Refusal(404, { code: 'not_found', message: `That ${record} was not found.` });
}

export function conflict(code: string, message: string, details?: unknown): Refusal {
  return new Refusal(409, { code, message, details });
}
