import { conflict, formatAmount, invalidField, parseAmount, Refusal } from '@seller-console/domain';
import { refundObstacle, type NewRefund, type RefundObstacle } from '@seller-console/domain/returns';
import type { refundApi } from '@seller-console/domain/returns';
import { sql } from 'kysely';
import type { Call } from '../../platform/http/call';
import { newId } from '../../platform/ids';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { requirePaymentService } from './payment-service';
import { returnNumber, stateOf } from './presenting';
import { capOf, readLockedReturn, readRefund } from './reading';
import { readSettings } from './settings';
import { FIRST_ANSWER_MS, pursueRefund } from './settling';
import type { RefundRow } from './tables';

const OBSTACLES: Record<RefundObstacle, string> = {
  undecided: 'has to be approved before it can be refunded',
  ended: 'was ended, so it cannot be refunded',
  not_received: 'has to be received before it can be refunded',
};

/** Stores the refund as pending, which takes its amount out of the cap until it fails. */
async function openRefund(tx: SellerTransaction, request: NewRefund): Promise<RefundRow> {
  const { id: sellerId, currency } = tx.seller;
  const amount = parseAmount(request.amount, currency);
  if (amount <= 0) throw invalidField('amount', 'Enter an amount above 0.');
  const [row, settings] = await Promise.all([readLockedReturn(tx, request.returnId), readSettings(tx)]);
  const obstacle = refundObstacle(stateOf(row), settings.require_return);
  if (obstacle) throw conflict('invalid_status', `Return ${returnNumber(row)} ${OBSTACLES[obstacle]}.`);
  const { max } = capOf(row, settings);
  if (amount > max) {
    const maxRefund = formatAmount(max, currency);
    const message = `The most that can be refunded is ${maxRefund} ${currency}.`;
    throw new Refusal(400, {
      code: 'refund_over_cap',
      message,
      fields: { amount: message },
      details: { maxRefund },
    });
  }
  requirePaymentService(tx.services);

  const refund: RefundRow = {
    seller_id: sellerId,
    id: newId(),
    return_id: row.id,
    order_id: row.order_id,
    payment_ref: row.payment_ref,
    amount,
    status: 'pending',
    provider_ref: null,
    error: null,
    note: request.note || null,
    actor: tx.actor,
    created_at: new Date().toISOString(),
    settled_at: null,
  };
  const write = sql`
    with claim as (
      update returns set claimed = claimed + ${amount} where seller_id = ${sellerId} and id = ${row.id}
    )
    insert into refunds (seller_id, id, return_id, order_id, payment_ref, amount, note, actor, created_at, retry_at)
    values (${sellerId}, ${refund.id}, ${row.id}, ${row.order_id}, ${row.payment_ref}, ${amount},
      ${refund.note}, ${tx.actor}, ${refund.created_at},
      clock_timestamp() + ${FIRST_ANSWER_MS} * interval '1 millisecond')`;
  tx.defer(write.compile(tx.db));
  tx.changed('returns');
  return refund;
}

/** The refund is durable before any money moves, so whatever happens next, a job can finish it. */
export async function issueRefund(call: Call<typeof refundApi.create>): Promise<RefundRow> {
  let opened = undefined as RefundRow | undefined;
  const id = await call.write(async (tx) => (opened = await openRefund(tx, call.body)).id);
  // A repeated Idempotency-Key opens nothing, and names the refund that it opened the first time.
  const refund = opened ?? (await readRefund(call.scope, id));
  if (refund.status !== 'pending') return refund;
  return pursueRefund(call.services, call.scope.seller, refund, {
    timeoutMs: FIRST_ANSWER_MS,
    watched: true,
  });
}
