import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { conflict, foldCase } from '@seller-console/domain';
import { SHEET_LIMITS, SHEET_PROGRESS } from '@seller-console/domain/sheets';
import type { ImportOptions, ImportReport, SheetLayout, SheetProgress } from '@seller-console/domain/sheets';
import { sellerRoom } from '../../platform/live';
import type { SellerScope } from '../../platform/seller-scope';
import { lockFor, pinSeller, type SellerTransaction } from '../../platform/seller-transaction';
import { pricesBreakingOffers } from '../offers';
import { encodingNotice, foreignSignNotice } from './doubts';
import { readEntry, RowFault, type Entry } from './entries';
import { tooManyRows, unreadable, type Grid } from './grid';
import { matchColumns, Vocabulary } from './headings';
import { decimalMarkOf } from './numbers';
import { planRow, type Step } from './planning';
import { toRecords } from './records';
import { describeSteps } from './reporting';
import { markOf } from './stamps';
import { readStored, type Stored } from './stored';
import { writeSteps } from './writing';

const BATCH = 1000;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

type Faults = Map<number, RowFault>;

export interface Sheet {
  entries: Entry[];
  faults: Faults;
  layout: SheetLayout;
  options: ImportOptions;
  currency: string;
  fileMark: string;
  guessedEncoding?: string;
}

/** Notes each row's fault and goes on. It pauses between batches, so that other requests are served meanwhile. */
async function mapRows<Row extends { row: number }, Result>(
  rows: Row[],
  faults: Faults,
  work: (row: Row) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, row] of rows.entries()) {
    if (index % BATCH === 0) await setImmediate();
    try {
      results.push(work(row));
    } catch (error) {
      if (!(error instanceof RowFault)) throw error;
      faults.set(row.row, error);
    }
  }
  return results;
}

/** The parsers load on first use: most server processes never see a sheet. */
async function readGrid(bytes: Buffer, vocabulary: Vocabulary): Promise<Grid> {
  if (bytes.length === 0) throw unreadable('This file is empty.');
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
    ? (await import('./read-xlsx')).readXlsx(bytes)
    : (await import('./read-csv')).readCsv(bytes, vocabulary.has);
}

/** Everything that needs no database, done before any lock is taken. */
export async function readSheet(bytes: Buffer, options: ImportOptions, currency: string): Promise<Sheet> {
  const choices = options.columns ?? {};
  const vocabulary = new Vocabulary(choices, currency);
  const grid = await readGrid(bytes, vocabulary);
  const layout = matchColumns(grid, choices, vocabulary);
  if (layout.rows.length > SHEET_LIMITS.rows) throw tooManyRows();
  const records = await toRecords(layout);
  const numbers = records.flatMap(({ cells }) => [cells.unitPrice ?? '', cells.stock ?? '']);
  const style = { currency, mark: options.decimalMark ?? decimalMarkOf(numbers, grid.delimiter) };
  const faults: Faults = new Map();
  return {
    entries: await mapRows(records, faults, (record) => readEntry(record, style)),
    faults,
    layout: { headings: layout.headings, columns: layout.columns },
    options,
    currency,
    fileMark: hash('sha256', bytes, 'base64url').slice(0, 10),
    guessedEncoding: grid.guessedEncoding,
  };
}

async function plan(
  scope: SellerScope,
  sheet: Sheet,
  stored: Stored,
): Promise<{ steps: Step[]; report: ImportReport }> {
  const { fileMark, currency, layout } = sheet;
  const faults = new Map(sheet.faults);
  const context = {
    stored,
    fileMark,
    sellerMark: markOf(scope.seller.id),
    recount: sheet.options.recount ?? false,
  };
  const firstRows = new Map<string, number>();
  const planned = await mapRows(sheet.entries, faults, (entry) => {
    const step = planRow(entry, context);
    const first = firstRows.get(foldCase(step.sku));
    if (first) throw new RowFault(`SKU "${entry.sku}" is repeated: it is already on row ${first}.`);
    firstRows.set(foldCase(step.sku), entry.row);
    return step;
  });

  const repriced = planned.filter((step) => step.before && step.changed.includes('unitPrice'));
  const prices = repriced.map(({ productId, after }) => ({ productId, unitPrice: after.unitPrice }));
  const objections = await pricesBreakingOffers(scope, prices);
  const steps = await mapRows(planned, faults, (step) => {
    const objection = objections.get(step.productId);
    if (objection) throw new RowFault(objection);
    return step;
  });

  const rejected = [...faults].map(([row, { message }]) => ({ row, message })).sort((a, b) => a.row - b.row);
  const needsDecimalMark = [...faults.values()].some((fault) => fault.needsDecimalMark);
  const report = { ...describeSteps(steps, currency), rejected, needsDecimalMark, layout };
  report.notices.unshift(
    ...encodingNotice(sheet.entries, sheet.guessedEncoding),
    ...foreignSignNotice(sheet.entries, currency),
  );
  return { steps, report };
}

export async function previewSheet(scope: SellerScope, sheet: Sheet): Promise<ImportReport> {
  return (await plan(scope, sheet, await readStored(scope, sheet.entries, { lock: false }))).report;
}

/** Stores every row that is not rejected, or nothing. */
export async function applySheet(tx: SellerTransaction, sheet: Sheet): Promise<ImportReport> {
  await pinSeller(tx);
  if (tx.seller.currency !== sheet.currency) {
    throw conflict('currency_changed', 'Your currency was just changed. Import the sheet again.');
  }
  // New SKUs have no row to lock, so one seller's imports take turns.
  await lockFor(tx, 'shelf');
  const stored = await readStored(tx, sheet.entries, { lock: true });
  const { steps, report } = await plan(tx, sheet, stored);

  const { importId } = sheet.options;
  for (let start = 0; start < steps.length; start += BATCH) {
    await writeSteps(tx, steps.slice(start, start + BATCH), stored);
    if (!importId) continue;
    const progress: SheetProgress = {
      importId,
      done: Math.min(start + BATCH, steps.length),
      total: steps.length,
    };
    tx.services.live.io.to(sellerRoom(tx.seller.id)).emit(SHEET_PROGRESS, progress);
  }
  tx.changed('products');
  return report;
}
