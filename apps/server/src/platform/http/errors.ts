import { Refusal } from '@seller-console/domain';
import type { FastifyBaseLogger } from 'fastify';

/** A lost or refused database connection, by PostgreSQL's codes and Node's. */
const DATABASE_AWAY = /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE|ENOENT)$/;

/** Only these fields: PostgreSQL's `detail` quotes the row, which may hold a message or an address. */
export function describeError(error: unknown): {
  type: string;
  message: string;
  stack: string;
  code?: string;
} {
  const { name = 'Error', message = '', stack = '', code } = (error ?? {}) as NodeJS.ErrnoException;
  return { type: name, message, stack, code };
}

/** What a caller is told about any failure. Faults of the server's own are logged, not revealed. */
export function toRefusal(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  const {
    statusCode = 500,
    code = '',
    message = '',
  } = error as Partial<Error & { statusCode: number; code: string }>;
  if (statusCode >= 400 && statusCode < 500) {
    return new Refusal(statusCode, { code: statusCode === 413 ? 'too_large' : 'bad_request', message });
  }
  log.error({ err: error }, 'request failed');
  if (DATABASE_AWAY.test(code) || /Connection terminated|not queryable|timeout exceeded/.test(message)) {
    return new Refusal(503, {
      code: 'unavailable',
      message: 'The server is not available. Try again shortly.',
    });
  }
  return new Refusal(500, { code: 'internal', message: 'Something went wrong on the server.' });
}
