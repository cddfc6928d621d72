import { formatAmount } from '@seller-console/domain';
import { sql } from 'kysely';
import type { Job } from '../../platform/jobs';
import { sellerById, type SellerContext } from '../../platform/seller-scope';
import { SYSTEM_ACTOR, transactForSeller, type SellerTransaction } from '../../platform/seller-transaction';
import type { Services } from '../../platform/services';
import { notify } from '../notifications';
import { lockOrder } from '../orders';
import { lockForRefund, recordRefund } from '../payments';
import { askToPay, type PaymentOutcome } from './payment-service';
import { readRefund } from './reading';
import type { RefundRow, ReturnRow } from './tables';

/** How long the seller's own request waits for the payment service. */
export const FIRST_ANSWER_MS = 3000;
const RETRY_BATCH = 50;

type Settled = RefundRow & { return_was: ReturnRow['status'] };

/** Null when another asker has stored the outcome first. */
async function storeOutcome(
  tx: SellerTransaction,
  refund: RefundRow,
  outcome: PaymentOutcome,
): Promise<Settled | null> {
  const paid = outcome.status === 'succeeded';
  const theReturn = sql`seller_id = ${refund.seller_id} and id = ${refund.return_id}`;
  const change = paid
    ? sql`status = 'refunded', refunded = refunded + ${refund.amount}`
    : sql`claimed = claimed - ${refund.amount}`;
  const [, { rows }] = await Promise.all([
    lockOrder(tx, refund.order_id),
    sql<Settled>`
      with settled as (
        update refunds set status = ${outcome.status}, settled_at = ${new Date().toISOString()},
          provider_ref = ${paid ? outcome.ref : null}, error = ${paid ? null : outcome.message}
        where seller_id = ${refund.seller_id} and id = ${refund.id} and settled_at is null
        returning *
      ), changed as (
        update returns set ${change} where ${theReturn} and exists (select from settled)
      )
      select *, (select status from returns where ${theReturn}) as return_was from settled`.execute(tx.db),
  ]);
  return rows[0] ?? null;
}

async function settle(
  tx: SellerTransaction,
  refund: RefundRow,
  outcome: PaymentOutcome,
  watched: boolean,
): Promise<RefundRow> {
  const [settled, scheduled] = await Promise.all([
    storeOutcome(tx, refund, outcome),
    outcome.status === 'succeeded' ? lockForRefund(tx) : [],
  ]);
  if (!settled) return readRefund(tx, refund.id);
  const { currency } = tx.seller;
  const amount = formatAmount(refund.amount, currency);
  if (outcome.status === 'succeeded') {
    await recordRefund(tx, { id: refund.id, orderId: refund.order_id, amount: refund.amount }, scheduled);
    if (settled.return_was !== 'refunded') {
      tx.count(`returns.${settled.return_was}`, -1);
      tx.count('returns.refunded', 1);
    }
  } else if (!watched) {
    const body = `The refund of ${amount} ${currency} was not paid. ${outcome.message}`;
    notify(tx, [{ kind: 'return', recordId: refund.return_id, title: 'Refund failed', body }]);
  }
  const subject = { refundId: refund.id, returnId: refund.return_id, orderId: refund.order_id };
  tx.announce(`refund.${outcome.status}`, { ...subject, amount, currency, note: refund.note });
  tx.changed('returns');
  return settled;
}

/**
 * Asks the payment service about a pending refund and stores a clear answer. Anything else leaves it pending.
 * A failure raises a notification unless it is `watched`, that is, shown to a seller who is waiting for it.
 */
export async function pursueRefund(
  services: Services,
  seller: SellerContext,
  refund: RefundRow,
  { timeoutMs, watched }: { timeoutMs: number; watched: boolean },
): Promise<RefundRow> {
  const outcome = await askToPay(services, refund, seller.currency, timeoutMs);
  if (!outcome) return refund;
  return transactForSeller(services, { seller, actor: SYSTEM_ACTOR }, (tx) =>
    settle(tx, refund, outcome, watched),
  ).catch((err: unknown) => {
    services.log.error({ err, refundId: refund.id }, 'the outcome of a refund could not be stored');
    return refund;
  });
}

/** Waits 2, 4, 8 and 16 seconds between tries and 30 from then on, for as long as it takes. */
function retryJob(name: string, { first, timeoutMs }: { first: boolean; timeoutMs: number }): Job {
  return {
    name,
    everyMs: 1000,
    async run(services) {
      const { rows } = await sql<RefundRow>`
        update refunds
        set retries = retries + 1, retry_at = now() + least(2 ^ least(retries + 1, 5), 30) * interval '1 second'
        where (seller_id, id) in (
          select seller_id, id from refunds
          where status = 'pending' and retry_at <= now() and (retries = 0) = ${first}
          order by retry_at limit ${RETRY_BATCH} for no key update skip locked
        )
        returning *`.execute(services.db);
      await Promise.all(
        rows.map(async (refund) => {
          const seller = await sellerById(services.db, refund.seller_id);
          await pursueRefund(services, seller, refund, { timeoutMs, watched: false });
        }),
      );
      if (rows.length === RETRY_BATCH) services.wakeJob(name);
    },
  };
}

/** Two jobs, so that patience with a slow service never puts off a first retry beyond 10 seconds. */
export const refundJobs: Job[] = [
  retryJob('retry-new-refunds', { first: true, timeoutMs: 4000 }),
  retryJob('retry-old-refunds', { first: false, timeoutMs: 20_000 }),
];
