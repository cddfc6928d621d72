import { conflict, formatAmount } from '@seller-console/domain';
import { Agent, request } from 'undici';
import * as z from 'zod';
import type { Services } from '../../platform/services';
import type { RefundRow } from './tables';

const dispatcher = new Agent({ maxResponseSize: 1 << 20 });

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
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);
  try {
    const { statusCode, body } = await request(
      `${settings.PAYMENT_SERVICE_URL?.replace(/\/$/, '')}/refunds`,
      {
        dispatcher,
        method: 'POST',
        headers: {
          authorization: `Bearer ${settings.PAYMENT_SERVICE_KEY}`,
          'content-type': 'application/json',
          'idempotency-key': refund.id,
        },
        body: JSON.stringify({ paymentRef: refund.payment_ref, amount, currency }),
        signal: deadline.signal,
      },
    );
    const outcome = outcomeSchema.parse(await body.json());
    if (outcome.status === 'failed' || statusCode < 300) return outcome;
    throw new Error(`A success came with the HTTP status ${statusCode}`);
  } catch (err) {
    log.warn({ err, refundId: refund.id }, 'the payment service gave no clear answer');
    return null;
  } finally {
    clearTimeout(timer);
  }
}
