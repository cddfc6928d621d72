import { hash } from 'node:crypto';
import { foldCase, type Minor } from '@seller-console/domain';

/** What a sheet can set on a product, stock aside. */
export interface Details {
  name: string;
  category: string;
  description: string;
  unitPrice: Minor;
  moq: number;
  lowStockThreshold: number;
}
export type Detail = keyof Details;
export const DETAILS: Detail[] = ['name', 'category', 'description', 'unitPrice', 'moq', 'lowStockThreshold'];

/**
 * What an exported row said, carried in the row's last cell. It lets an import tell the seller's edits from
 * what has changed in the app since, however the rows were sorted or thinned out.
 */
export interface Stamp {
  exportId: string;
  productId: string;
  stock: number;
  toShip: number;
  /** A fingerprint of each value. */
  marks: Record<string, string>;
}

const MARKED = ['seller', 'sku', ...DETAILS] as const;
const MARK_LENGTH = 6;
// It starts with a letter, so that no spreadsheet takes it for a formula or a number.
const STAMP = new RegExp(
  `^x([\\w-]{8})\\.([\\w-]{22})\\.(\\d{1,10})\\.(\\d{1,15})\\.([\\w-]{${MARKED.length * MARK_LENGTH}})$`,
);

/** Spreadsheets rewrite line ends, and that is no edit. */
export function markOf(value: string | number): string {
  return hash('sha256', String(value).replace(/\r\n?/g, '\n'), 'base64url').slice(0, MARK_LENGTH);
}

export function writeStamp(
  exportId: string,
  seller: string,
  product: Details & { id: string; sku: string; stock: number; toShip: number },
): string {
  const values = { ...product, seller, sku: foldCase(product.sku) };
  const productId = Buffer.from(product.id.replaceAll('-', ''), 'hex').toString('base64url');
  const marks = MARKED.map((name) => markOf(values[name])).join('');
  return `x${[exportId, productId, product.stock, product.toShip, marks].join('.')}`;
}

export function readStamp(text: string): Stamp | null {
  const [, exportId, productId = '', stock, toShip, marks = ''] = STAMP.exec(text) ?? [];
  if (!exportId) return null;
  const hex = Buffer.from(productId, 'base64url').toString('hex');
  return {
    exportId,
    productId: hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    stock: Number(stock),
    toShip: Number(toShip),
    marks: Object.fromEntries(
      MARKED.map((name, at) => [name, marks.slice(at * MARK_LENGTH, (at + 1) * MARK_LENGTH)]),
    ),
  };
}
