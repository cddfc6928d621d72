import { foldCase, Refusal } from '@seller-console/domain';
import {
  sheetField,
  type ColumnChoices,
  type SheetField,
  type SheetLayout,
} from '@seller-console/domain/sheets';
import { cellText, isFilled, TOP_ROWS, unreadable, type Grid, type GridRow } from './grid';

/** The export's headings, which also name a field in messages. */
export const HEADINGS = {
  sku: 'SKU',
  name: 'Name',
  category: 'Category',
  unitPrice: 'Unit price',
  moq: 'Minimum order',
  lowStockThreshold: 'Low-stock threshold',
  stock: 'Stock',
  counted: 'Counted on shelf',
  description: 'Description',
  stamp: 'Export ref',
} as const;
export type Column = keyof typeof HEADINGS;

/** After our own heading: Shopify's, WooCommerce's and everyday ones, the best match first. */
const OTHER_HEADINGS: Record<SheetField, string> = {
  sku: 'variant sku, product sku, sku code, product code, item code, stock code, item number, item no, part number, code',
  name: 'product name, title, product title, item name, product, item',
  category: 'categories, category name, product type, product category',
  unitPrice: 'variant price, regular price, price, wholesale price, trade price, list price, price each',
  moq: 'moq, minimum order quantity, min order qty, min order, minimum quantity, min qty',
  lowStockThreshold: 'low stock amount, reorder level, reorder point, threshold',
  stock:
    'variant inventory qty, inventory quantity, qty in stock, quantity in stock, stock quantity, stock qty, ' +
    'stock level, stock count, on hand, qty on hand, quantity, qty, in stock, inventory, count, counted',
  description: 'body html, product description, short description',
};

export interface Layout extends SheetLayout {
  /** The rows below the headings. */
  rows: GridRow[];
  /** Finds a column by any of these headings. */
  find(...titles: string[]): number | undefined;
}

/** "Unit price ($)" and "unit_price" are one heading. The question mark stays: "In stock?" is no quantity. */
const keyOf = (title: string): string => foldCase(title).replace(/[^\p{L}\p{N}?]/gu, '');

/** The headings that this import understands, by field. */
export class Vocabulary {
  private readonly known: Set<string>;

  constructor(
    private readonly choices: ColumnChoices,
    private readonly currency: string,
  ) {
    this.known = new Set(sheetField.options.flatMap((field) => this.keysOf(field)));
  }

  readonly has = (title: string): boolean => this.known.has(keyOf(title));

  keysOf(field: SheetField): string[] {
    const choice = this.choices[field];
    if (typeof choice === 'string') return [keyOf(choice)];
    const keys = [HEADINGS[field], ...OTHER_HEADINGS[field].split(',')].map(keyOf);
    // A price column in another currency is left for the seller to match.
    return field === 'unitPrice' ? keys.flatMap((key) => [key, keyOf(key + this.currency)]) : keys;
  }
}

/** The row with the most known headings or, failing two of those, the first that is about as full as any. */
function headingRow(rows: GridRow[], vocabulary: Vocabulary): GridRow | undefined {
  const top = rows.slice(0, TOP_ROWS);
  const known = top.map((row) => row.cells.filter((cell) => vocabulary.has(cellText(cell))).length);
  if (Math.max(...known) >= 2) return top[known.indexOf(Math.max(...known))];
  const filled = top.map((row) => row.cells.filter(isFilled).length);
  return top[filled.findIndex((count) => count > Math.max(...filled) * 0.6)];
}

export function matchColumns(grid: Grid, choices: ColumnChoices, vocabulary: Vocabulary): Layout {
  const header = headingRow(grid.rows, vocabulary);
  if (!header) throw unreadable('This sheet is empty.');
  const titles = header.cells.map(cellText);
  const keys = titles.map(keyOf);
  // Long lists repeat their headings on each printed page.
  const rows = grid.rows.filter(
    (row) => row.number > header.number && titles.some((title, at) => cellText(row.cells[at]) !== title),
  );
  const sampleOf = (at: number): string => cellText(rows.find((row) => isFilled(row.cells[at]))?.cells[at]);
  const headings = titles.map((title, at) => ({ title: excerpt(title), sample: excerpt(sampleOf(at)) }));
  const find: Layout['find'] = (...wanted) =>
    wanted.map((title) => keys.indexOf(keyOf(title))).find((at) => at >= 0);

  const columns: SheetLayout['columns'] = {};
  const faults: string[] = [];
  // The seller's own choices come first, so that a guess never takes their column.
  const chosenFirst = [...sheetField.options].sort((a, b) => Number(b in choices) - Number(a in choices));
  for (const field of chosenFirst) {
    const choice = choices[field];
    if (choice === null) continue;
    const shopifyType = field === 'category' && !choice && find('Handle', 'URL handle') !== undefined;
    const at =
      typeof choice === 'number'
        ? choice
        : find(...(shopifyType ? ['Type'] : []), ...vocabulary.keysOf(field));
    const taken = Object.values(columns).some((other) => other === at);
    if (at === undefined || at >= titles.length || taken) {
      if (choice !== undefined) faults.push(`${HEADINGS[field]} needs a column of its own in this sheet.`);
    } else if (typeof choice !== 'number' && keys.filter((key) => key === keys[at]).length > 1) {
      faults.push(`Two columns are headed "${headings[at]?.title}". Choose the one for ${HEADINGS[field]}.`);
    } else columns[field] = at;
  }
  if (columns.sku === undefined && faults.length === 0) faults.push('Choose the column that holds the SKU.');
  else if (Object.keys(columns).length < 2 && find(HEADINGS.counted) === undefined && faults.length === 0)
    faults.push('Choose a column to import besides the SKU.');
  if (faults.length > 0) {
    const message = faults.join(' ');
    throw new Refusal(400, {
      code: 'columns_needed',
      message,
      fields: { columns: message },
      details: { headings, columns },
    });
  }
  return { headings, columns, rows, find };
}

/** Enough of a cell to recognise it by. */
export function excerpt(text: string): string {
  const characters = [...text.slice(0, 200).replace(/\s+/g, ' ')];
  return characters.length > 60 ? `${characters.slice(0, 59).join('')}…` : characters.join('');
}
