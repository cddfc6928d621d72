import { foldCase } from '@seller-console/domain';
import { FORMULA } from '../../platform/http/csv';
import { cellText, isFilled, type Cell, type GridRow } from './grid';
import { HEADINGS, type Column, type Layout } from './headings';

const MAX_HTML_LENGTH = 100_000;

/** One product's cells. A column that the sheet lacks is absent. */
export interface SheetRecord {
  row: number;
  cells: Partial<Record<Column, Cell>>;
  /** The row has more cells than there are headings, so its values may have slipped sideways. */
  overflows: boolean;
}

/** Takes off the wrappings that keep a spreadsheet from running or reformatting text: '=1+1 and ="0017". */
function unwrap(cell: Cell | undefined): Cell {
  if (typeof cell !== 'string') return cell ?? '';
  if (cell.startsWith("'") && FORMULA.test(cell)) return cell.slice(1);
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
}

function recordReader(layout: Layout): (row: GridRow) => SheetRecord {
  const ours = { counted: layout.find(HEADINGS.counted), stamp: layout.find(HEADINGS.stamp) };
  const columns = Object.entries({ ...ours, ...layout.columns }).filter(([, at]) => at !== undefined);
  return ({ number, cells }) => ({
    row: number,
    cells: Object.fromEntries(columns.map(([column, at = 0]) => [column, unwrap(cells[at])])),
    overflows: cells.slice(layout.headings.length).some(isFilled),
  });
}

function textReader(layout: Layout, ...titles: string[]): (row: GridRow) => string {
  const at = layout.find(...titles);
  return (row) => (at === undefined ? '' : cellText(unwrap(row.cells[at])));
}

async function htmlReader(): Promise<(html: Cell | undefined) => string> {
  const { compile } = await import('html-to-text');
  const plainHeadings = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
    selector,
    options: { uppercase: false },
  }));
  const convert = compile({
    wordwrap: false,
    limits: { maxDepth: 100 },
    selectors: [{ selector: 'a', format: 'inline' }, { selector: 'img', format: 'skip' }, ...plainHeadings],
  });
  return (cell) => {
    const html = cellText(cell);
    // An outsize one is not worth parsing: left as it is, its row is rejected for its length.
    return html === '' || html.length > MAX_HTML_LENGTH ? html : convert(html).trim();
  };
}

/** Shopify names a product on its first row only. The rows after it are its variants, or just its images. */
async function shopifyRecords(layout: Layout): Promise<SheetRecord[]> {
  const [read, plainText] = [recordReader(layout), await htmlReader()];
  const writtenHandle = textReader(layout, 'Handle', 'URL handle');
  const handleOf = (row: GridRow): string => foldCase(writtenHandle(row));
  const optionsOf = [1, 2, 3].map((number) => textReader(layout, `Option${number} Value`));
  const products = new Map<string, SheetRecord['cells']>();
  return layout.rows.flatMap((row) => {
    const record = read(row);
    const { name, sku, unitPrice, stock, category, description } = record.cells;
    if (isFilled(name)) products.set(handleOf(row), { name, category, description: plainText(description) });
    const options = optionsOf
      .map((optionOf) => optionOf(row))
      .filter((value) => value && value !== 'Default Title');
    if (![name, sku, unitPrice, stock, ...options].some(isFilled)) return [];
    const product = products.get(handleOf(row));
    const variant = product &&
      options.length > 0 && { name: `${cellText(product.name)} - ${options.join(' / ')}` };
    return { ...record, cells: { ...record.cells, ...product, ...variant } };
  });
}

/** WooCommerce lists a variable product, which is not for sale itself, apart from its variations. */
async function wooCommerceRecords(layout: Layout): Promise<SheetRecord[]> {
  const [read, plainText] = [recordReader(layout), await htmlReader()];
  const [typeOf, idOf, parentOf] = [
    textReader(layout, 'Type'),
    textReader(layout, 'ID'),
    textReader(layout, 'Parent'),
  ];
  const isGroup = (row: GridRow): boolean => /^(variable|grouped)\b/.test(typeOf(row));
  const groups = new Map<string, SheetRecord['cells']>();
  for (const row of layout.rows.filter(isGroup)) {
    const { cells } = read(row);
    for (const key of [`id:${idOf(row)}`, cellText(cells.sku)]) if (key) groups.set(key, cells);
  }
  return layout.rows
    .filter((row) => !isGroup(row))
    .map((row) => {
      const { cells, ...record } = read(row);
      const parent = groups.get(parentOf(row));
      // It writes a line break in a description as a backslash and an n.
      const html = cellText(cells.description || parent?.description).replace(/\n?\\n|\n/g, '<br>');
      return {
        ...record,
        cells: { ...cells, category: cells.category || parent?.category, description: plainText(html) },
      };
    });
}

export async function toRecords(layout: Layout): Promise<SheetRecord[]> {
  const has = (...titles: string[]): boolean => layout.find(...titles) !== undefined;
  if (has('Handle', 'URL handle')) return shopifyRecords(layout);
  if (has('Regular price') && has('Type')) return wooCommerceRecords(layout);
  return layout.rows.map(recordReader(layout));
}
