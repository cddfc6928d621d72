import { foldCase, MAX_QUANTITY } from '@seller-console/domain';
import { newId } from '../../platform/ids';
import { RowFault, type Entry } from './entries';
import { excerpt, HEADINGS } from './headings';
import { DETAILS, markOf, type Detail, type Details, type Stamp } from './stamps';
import { countedStockEdit, exportedStockEdit, type StockEdit } from './stock-edits';
import type { Receipt, Stored, StoredProduct } from './stored';

/** What one row does to one product. */
export interface Step {
  row: number;
  productId: string;
  sku: string;
  /** Absent for a new product. */
  before?: StoredProduct;
  after: Details;
  changed: Detail[];
  delta: number;
  receipt?: { source: string; applied: Receipt };
  notices: string[];
  repeatedCount: boolean;
}

export interface PlanContext {
  stored: Stored;
  sellerMark: string;
  fileMark: string;
  recount: boolean;
}

const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;

/** Spreadsheets open "0017" as 17 and a barcode as 4.00638E+12. */
function readAsNumber(sku: string, cell: string): boolean {
  if (!/^[\d.e]+$/i.test(sku)) return false;
  return ROUNDED_NUMBER.test(cell) || Number(sku) === Number(cell.replace(',', '.'));
}

function findProduct({ sku }: Entry, stamp: Stamp | undefined, stored: Stored): StoredProduct | undefined {
  if (!stamp) {
    const product = stored.bySku.get(foldCase(sku));
    if (product || !ROUNDED_NUMBER.test(sku)) return product;
    throw new RowFault(
      `SKU "${sku}": The spreadsheet rounded this. Format the column as text and enter it again.`,
    );
  }
  const product = stored.byId.get(stamp.productId);
  const advice = `To match this row by its SKU alone, empty its ${HEADINGS.stamp} cell.`;
  if (!product) throw new RowFault(`This product was deleted after the export. ${advice}`);
  const key = foldCase(sku);
  if (markOf(key) === stamp.marks.sku || key === product.skuKey || readAsNumber(product.sku, sku))
    return product;
  throw new RowFault(`This row was exported for SKU "${product.sku}". ${advice}`);
}

/** Shops write paths and lists, such as "Home > Kitchen, Gifts". The most specific known name wins. */
function knownCategory(text: string, { categories }: Stored): string | undefined {
  const names = [
    text,
    ...text
      .slice(0, 1000)
      .split(',')
      .flatMap((path) => path.split('>').reverse()),
  ];
  return names.map((name) => categories.get(foldCase(name.trim()))?.name).find(Boolean);
}

function newDetails(
  { sku, details: { name, unitPrice } }: Entry,
  { defaultCategory: category }: Stored,
): Details {
  if (name === undefined || unitPrice === undefined) {
    const missing = [name === undefined && 'a name', unitPrice === undefined && 'a price'].filter(Boolean);
    throw new RowFault(`No product has the SKU "${sku}", and a new one needs ${missing.join(' and ')}.`);
  }
  if (!category) throw new RowFault('The marketplace has no categories yet.');
  return { name, unitPrice, category, description: '', moq: 1, lowStockThreshold: 0 };
}

/** In an exported row, only a value that differs from the export, and was not imported before, is an edit. */
function editsIn(details: Partial<Details>, stamp: Stamp | undefined, receipt: Receipt): Partial<Details> {
  const edited = DETAILS.filter((detail) => {
    const value = details[detail];
    if (value === undefined) return false;
    return !stamp || ![stamp.marks[detail], receipt.marks?.[detail]].includes(markOf(value));
  });
  return Object.fromEntries(edited.map((detail) => [detail, details[detail]]));
}

function nextReceipt(receipt: Receipt, stock: StockEdit, markedEdits: Partial<Details>): Receipt | undefined {
  const marks = Object.entries(markedEdits).map(([detail, value]) => [detail, markOf(value)] as const);
  if (marks.length === 0 && !stock.receipt) return undefined;
  return { ...receipt, ...stock.receipt, marks: { ...receipt.marks, ...Object.fromEntries(marks) } };
}

/** Throws a RowFault where the row cannot be applied to what is stored. */
export function planRow(entry: Entry, context: PlanContext): Step {
  const { stored } = context;
  // Another seller's export is a sheet like any other.
  const stamp = entry.stamp?.marks.seller === context.sellerMark ? entry.stamp : undefined;
  const before = findProduct(entry, stamp, stored);
  const productId = before?.id ?? newId();
  const source = stamp?.exportId ?? '';
  const receipt = stored.receipt(productId, source);

  const base = before ?? newDetails(entry, stored);
  const written = entry.details.category;
  const category = written && knownCategory(written, stored);
  const edits = editsIn({ ...entry.details, category }, stamp, receipt);
  const after = { ...base, ...edits };
  const changed = DETAILS.filter((detail) => after[detail] !== base[detail]);
  const stock =
    stamp && before
      ? exportedStockEdit(entry, stamp, before, receipt)
      : countedStockEdit(entry, before ?? { stock: 0, toShip: 0 }, receipt, context);

  if (before?.status === 'archived' && (changed.length > 0 || stock.delta !== 0)) {
    throw new RowFault(`${before.name} is archived. Restore it first.`);
  }
  if ((before?.stock ?? 0) + stock.delta > MAX_QUANTITY)
    throw new RowFault(`Stock can be at most ${MAX_QUANTITY}.`);
  const applied = nextReceipt(receipt, stock, stamp ? edits : {});
  const unknownCategory =
    written &&
    !category &&
    `There is no category "${excerpt(written)}", so this product is in ${after.category}.`;
  return {
    row: entry.row,
    productId,
    sku: before?.sku ?? entry.sku,
    before,
    after,
    changed,
    delta: stock.delta,
    receipt: applied && { source, applied },
    notices: [unknownCategory, stock.notice].flatMap((notice) => notice || []),
    repeatedCount: stock.repeated ?? false,
  };
}
