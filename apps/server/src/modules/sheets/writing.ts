import { conflict, foldCase } from '@seller-console/domain';
import { sql } from 'kysely';
import { violates } from '../../platform/database/connection';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { moveStock, type StockChange } from '../inventory';
import type { Step } from './planning';
import type { Stored } from './stored';

function productRows(steps: Step[], { categories }: Stored): string {
  return JSON.stringify(
    steps.map(({ productId, sku, after }) => ({
      id: productId,
      sku,
      sku_key: foldCase(sku),
      name: after.name,
      name_key: foldCase(after.name),
      category_id: categories.get(foldCase(after.category))?.id,
      description: after.description,
      unit_price: after.unitPrice,
      moq: after.moq,
      low_stock_threshold: after.lowStockThreshold,
    })),
  );
}

async function writeProducts(tx: SellerTransaction, steps: Step[], stored: Stored): Promise<void> {
  const rows = productRows(
    steps.filter((step) => !step.before || step.changed.length > 0),
    stored,
  );
  // An upsert, because a join against a table that this very import is filling would be badly planned.
  await sql`
    insert into products
      (seller_id, id, sku, sku_key, name, name_key, category_id, description, unit_price, moq, low_stock_threshold)
    select ${tx.seller.id}, id, sku, sku_key, name, name_key, category_id, description, unit_price, moq, low_stock_threshold
    from json_populate_recordset(null::products, ${rows})
    on conflict (seller_id, id) do update set
      name = excluded.name, name_key = excluded.name_key, category_id = excluded.category_id,
      description = excluded.description, unit_price = excluded.unit_price, moq = excluded.moq,
      low_stock_threshold = excluded.low_stock_threshold, updated_at = now()`
    .execute(tx.db)
    .catch((error: unknown) => {
      if (!violates(error, 'products_sku')) throw error;
      throw conflict(
        'sku_taken',
        'One of these SKUs was just given to another product. Import the sheet again.',
      );
    });
}

async function writeReceipts(tx: SellerTransaction, steps: Step[]): Promise<void> {
  const receipts = steps.flatMap((step) =>
    step.receipt ? { product_id: step.productId, ...step.receipt } : [],
  );
  await sql`
    insert into sheet_receipts (seller_id, product_id, source, applied)
    select ${tx.seller.id}, product_id, source, applied
    from json_populate_recordset(null::sheet_receipts, ${JSON.stringify(receipts)})
    on conflict (seller_id, product_id, source) do update set applied = excluded.applied`.execute(tx.db);
}

const stockChanges = (steps: Step[]): StockChange[] =>
  steps.map(({ productId, delta }) => ({ productId, delta }));

/** Call with the steps' products locked. */
export async function writeSteps(tx: SellerTransaction, steps: Step[], stored: Stored): Promise<void> {
  const created = steps.filter((step) => !step.before);
  const moved = steps.filter((step) => step.before && step.delta !== 0);
  await writeProducts(tx, steps, stored);
  await moveStock(tx, stockChanges(created), { reason: 'restock', note: 'Opening stock' });
  await moveStock(tx, stockChanges(moved), { reason: 'correction', note: 'Sheet import' });
  await writeReceipts(tx, steps);
}
