import type { Topic } from '@seller-console/domain';
import type { MarketplaceEventType } from '@seller-console/domain/events';
import { sql } from 'kysely';
import { transact, type Transaction } from './database/transaction';
import { sellerRoom } from './live';
import { sellerById, type SellerContext, type SellerScope } from './seller-scope';
import type { Services } from './services';
import { additionToTotals, type TotalName } from './totals';

/** Who is acting, as timelines name them: a user's e-mail address, or one of these. */
export const MARKETPLACE_ACTOR = 'Marketplace';
export const SYSTEM_ACTOR = 'System';

/**
 * One seller's unit of work. To rule out deadlocks, locks are always taken in this order, and rows of one
 * table by id: the seller (`pinSeller`), the shelf, orders, returns, refunds, products, the ledger, threads,
 * sales summaries, totals.
 */
export interface SellerTransaction extends SellerScope, Transaction {
  services: Services;
  actor: string;
  /** Adds to one of the seller's running totals. */
  count(total: TotalName, delta: number): void;
  /** Adds an event to the marketplace's feed. */
  announce(type: MarketplaceEventType, data: Record<string, unknown>): void;
  /** Tells the seller's devices, after the commit, what to fetch again. */
  changed(...topics: Topic[]): void;
  /** Sends a socket event after the commit, by default to all the seller's devices. */
  emit(event: string, payload: unknown, room?: string): void;
}

export async function actForSeller<Result>(
  services: Services,
  transaction: Transaction,
  who: { seller: SellerContext; actor: string },
  work: (tx: SellerTransaction) => Promise<Result>,
): Promise<Result> {
  const { db, defer, afterCommit } = transaction;
  const sellerId = who.seller.id;
  const totals = new Map<TotalName, number>();
  const events: { type: MarketplaceEventType; data: unknown }[] = [];
  const result = await work({
    ...transaction,
    ...who,
    services,
    count: (total, delta) => void totals.set(total, (totals.get(total) ?? 0) + delta),
    announce: (type, data) => void events.push({ type, data }),
    changed: (...topics) => afterCommit(() => services.live.changed(sellerId, topics)),
    emit: (event, payload, room = sellerRoom(sellerId)) =>
      afterCommit(() => services.live.io.to(room).emit(event, payload)),
  });
  if (events.length > 0) {
    defer(
      sql`insert into events (seller_id, type, data)
          select ${sellerId}, event ->> 'type', event -> 'data'
          from jsonb_array_elements(${JSON.stringify(events)}) as event`.compile(db),
    );
  }
  if (totals.size > 0) defer(additionToTotals(sellerId, totals).compile(db));
  return result;
}

/** For work that no HTTP request carries: jobs, socket events and the steps after an outside call. */
export function transactForSeller<Result>(
  services: Services,
  who: { seller: SellerContext; actor: string },
  work: (tx: SellerTransaction) => Promise<Result>,
): Promise<Result> {
  return transact(services.pool, (transaction) => actForSeller(services, transaction, who, work));
}

/**
 * Holds the seller's currency and time zone still until the commit. Changing them takes `lockFor(tx, 'profile')`.
 * It is no row lock, because foreign keys lock the seller's row at any point, outside the lock order.
 */
export async function pinSeller(tx: SellerTransaction): Promise<void> {
  const { db, seller } = tx;
  [, tx.seller] = await Promise.all([
    sql`select pg_advisory_xact_lock_shared(hashtextextended(${`profile:${seller.id}`}, 0))`.execute(db),
    sellerById(db, seller.id),
  ]);
}

/** Makes one seller's transactions take turns at something that is no single row. */
export async function lockFor(tx: SellerTransaction, subject: 'profile' | 'shelf'): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`${subject}:${tx.seller.id}`}, 0))`.execute(
    tx.db,
  );
}
