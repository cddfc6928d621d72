import { conflict, invalidField } from '@seller-console/domain';
import {
  countTooLow,
  type Adjustment,
  type ShelfCount,
  type StockMovement,
} from '@seller-console/domain/inventory';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { lockStock, moveStock } from './move-stock';
import { presentMovement } from './movements';
import { getPosition } from './positions';
import type { Movement } from './tables';

export async function adjustStock(
  tx: SellerTransaction,
  productId: string,
  { delta, ...cause }: Adjustment,
): Promise<StockMovement> {
  const [movement] = await moveStock(tx, [{ productId, delta }], cause);
  return presentMovement(movement as Movement);
}

/** Nobody can tell whether a count took in a delivery or another count, so the seller is asked to look again. */
async function refuseIfAdjusted(tx: SellerTransaction, productId: string, revision: number): Promise<void> {
  const adjustment = await tx.db
    .selectFrom('stock_movements')
    .select('seq')
    .where('seller_id', '=', tx.seller.id)
    .where('product_id', '=', productId)
    .where('seq', '>', revision)
    .where('reason', '<>', 'order')
    .limit(1)
    .executeTakeFirst();
  if (!adjustment) return;
  throw conflict(
    'stock_adjusted',
    'This stock was adjusted while you counted. Check the count and save again.',
  );
}

/**
 * Applies the difference between the count and what the shelf should have held when the counting began. Orders
 * accepted or shipped since then keep their effect.
 */
export async function countStock(
  tx: SellerTransaction,
  productId: string,
  { counted, basis, reason, note }: ShelfCount,
): Promise<StockMovement> {
  await lockStock(tx, [productId]);
  const position = await getPosition(tx, productId);
  if (basis) await refuseIfAdjusted(tx, productId, basis.revision);
  const delta = counted - (basis ?? position).onShelf;
  const left = position.stock + delta;
  if (left < 0) throw invalidField('counted', countTooLow(counted, counted - left), 'insufficient_stock');
  return adjustStock(tx, productId, { delta, reason, note: `Counted ${counted}${note ? `: ${note}` : ''}` });
}
