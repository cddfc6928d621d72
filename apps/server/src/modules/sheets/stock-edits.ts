import { countTooLow } from '@seller-console/domain/inventory';
import { RowFault, type Entry } from './entries';
import { HEADINGS } from './headings';
import type { Stamp } from './stamps';
import type { Receipt, StoredProduct } from './stored';

const FILES_REMEMBERED = 20;

export interface StockEdit {
  delta: number;
  /** What to remember, so that the same row does not move stock again. */
  receipt?: Receipt;
  notice?: string;
  repeated?: boolean;
}

/** An exported row moves stock by the seller's edit, less what earlier imports of that export have moved. */
export function exportedStockEdit(
  entry: Entry,
  stamp: Stamp,
  product: StoredProduct,
  receipt: Receipt,
): StockEdit {
  const typed = (entry.stock ?? stamp.stock) - stamp.stock;
  const counted = entry.counted === undefined ? undefined : entry.counted - stamp.toShip - stamp.stock;
  if (typed !== 0 && counted !== undefined && counted !== typed) {
    throw new RowFault(`Change either ${HEADINGS.stock} or ${HEADINGS.counted}, not both.`);
  }
  const applied = receipt.delta ?? 0;
  if (typed === 0 && counted === undefined) {
    const notice = `An earlier import of this export changed the stock by ${applied}. That change stays.`;
    return { delta: 0, notice: applied === 0 ? undefined : notice };
  }
  const edit = counted ?? typed;
  const delta = edit - applied;
  if (product.stock + delta < 0) {
    throw new RowFault(`This takes ${-delta} from stock, and only ${product.stock} are left now.`);
  }
  return { delta, receipt: { delta: edit } };
}

/**
 * In any other sheet the stock is a shelf count. One that was imported before is old news, and applying it again
 * would bring back what has been sold since.
 */
export function countedStockEdit(
  entry: Entry,
  { stock, toShip }: Pick<StoredProduct, 'stock' | 'toShip'>,
  { count: earlier, files = [] }: Receipt,
  sheet: { fileMark: string; recount: boolean },
): StockEdit {
  const count = entry.counted ?? entry.stock;
  if (count === undefined) return { delta: 0 };
  const delta = count - toShip - stock;
  if (delta !== 0 && !sheet.recount && (count === earlier || files.includes(sheet.fileMark))) {
    return {
      delta: 0,
      repeated: true,
      notice: `The count of ${count} was imported before, so stock stays at ${stock}.`,
    };
  }
  if (count < toShip) throw new RowFault(countTooLow(count, toShip));
  return {
    delta,
    receipt: { count, files: [...new Set([sheet.fileMark, ...files])].slice(0, FILES_REMEMBERED) },
    notice:
      toShip > 0
        ? `${count} counted, less ${toShip} accepted and not yet shipped, leaves ${count - toShip} to sell.`
        : undefined,
  };
}
