import { conflict, formatAmount } from '@seller-console/domain';
import { Agent } from 'undici';
import * as z from 'zod';
import { exchange } from '../../platform/http/exchange';
import type { Services } from '../../platform/services';
import type { RefundRow } from './tables';

const dispatcher = new Agent({ maxResponseSize: 1 << 20 });
/** It drops a byte order mark, which `JSON.parse` would refuse. */
const utf8 = new TextDecoder();

/** A clear answer must never be lost because the database would refuse a character of it. */
const storable = z.string().transform((value) => value.slice(0, 500).replace(/[\0\p{Surrogate}]/gu, ''));

const outcomeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('succeeded'), ref: storable }),
  z.object({ status: z.literal('failed'), message: storable }),
]);
export type PaymentOutcome = z.output<typeof outcomeSchema>;

export function requirePaymentService({ settings }: Services): void {
  const missing = (['PAYMENT_SERVICE_URL', 'PAYMENT_SERVICE_KEY'] as const).filter((name) => !settings[name]);
  if (missing.length === 0) return;
  throw conflict(
    'refunds_unavailable',
    `Refunds are off until the server is given ${missing.join(' and ')}.`,
  );
}

/** The refund's id is the key, so asking again never pays again. Null means that the outcome is unknown. */
export async function askToPay(
  { settings, log }: Services,
  refund: RefundRow,
  currency: string,
  timeoutMs: number,
): Promise<PaymentOutcome | null> {
  const amount = formatAmount(refund.amount, currency);
  try {
    const { origin, pathname, search } = new URL(
      `${settings.PAYMENT_SERVICE_URL?.replace(/\/$/, '')}/refunds`,
    );
    const request = {
      origin,
      path: pathname + search,
      method: 'POST' as const,
      headers: {
        authorization: `Bearer ${settings.PAYMENT_SERVICE_KEY}`,
        'content-type': 'application/json',
        'idempotency-key': refund.id,
      },
      body: JSON.stringify({ paymentRef: refund.payment_ref, amount, currency }),
    };
    const { status, body } = await exchange(dispatcher, request, timeoutMs);
    const outcome = outcomeSchema.parse(JSON.parse(utf8.decode(body)));
    if (outcome.status === 'failed' || status < 300) return outcome;
    throw new Error(`A success came with the HTTP status ${status}`);
  } catch (err) {
    log.warn({ err, refundId: refund.id }, 'the payment service gave no clear answer');
    return null;
  }
}
