import { sql } from 'kysely';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { notify, type Alert } from './notify';

/** For a record made just now that waits for the seller. The alert shares its id, and so is found by its key. */
export function alertToDecision(tx: SellerTransaction, alert: Alert): void {
  notify(tx, [{ id: alert.recordId, ...alert }]);
}

/** Takes a handled record off the bell. Whoever holds the row's lock is already reading or removing it. */
export function settleDecisionAlert(tx: SellerTransaction, recordId: string): void {
  const update = sql`
    update notifications set read = true where seller_id = ${tx.seller.id} and id = (
      select id from notifications where seller_id = ${tx.seller.id} and id = ${recordId} and not read
      for update skip locked)`;
  tx.defer(update.compile(tx.db));
  tx.changed('notifications');
}
