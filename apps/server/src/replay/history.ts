import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';
import * as z from 'zod';
import { OperatorError } from '../platform/operator-error';

const filled = z.string('is missing').min(1, 'is empty');
const whole = filled.regex(/^\d+$/, 'is not a whole number').transform(Number);

const productRow = z.object({
  sku: filled,
  name: filled,
  category: filled,
  unitPrice: filled,
  stock: whole,
  lowStockThreshold: whole,
});
const orderRow = z.object({ ref: filled, placedAt: filled, buyerCompany: filled, buyerCountry: filled });
const lineRow = z.object({ ref: filled, sku: filled, qty: whole, unitPrice: filled });
const returnRow = z.object({ ref: filled, lineNo: whole, qty: whole, refund: filled });

export type PastOrder = z.output<typeof orderRow> & { lines: z.output<typeof lineRow>[] };

export interface History {
  products: z.output<typeof productRow>[];
  orders: PastOrder[];
  returns: z.output<typeof returnRow>[];
  expected: Record<string, unknown>;
}

function readTable<Row extends z.ZodType>(
  folder: string,
  name: string,
  row: Row,
): z.output<Row>[] | undefined {
  const file = [`${name}.csv`, `${name}.csv.gz`].map((each) => path.join(folder, each)).find(existsSync);
  if (!file) return undefined;
  const bytes = readFileSync(file);
  const text = (file.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
  return Papa.parse(text, { header: true, skipEmptyLines: 'greedy' }).data.map((cells, index) => {
    const parsed = row.safeParse(cells);
    if (parsed.success) return parsed.data;
    const faults = parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new OperatorError(`${file}, row ${index + 2}: ${faults.join(', ')}.`);
  });
}

function fail(message: string): never {
  throw new OperatorError(message);
}

/** Reads and cross-checks the whole folder first, so that a bad one stores nothing. */
export function readHistory(folder: string): History {
  const required = <Row extends z.ZodType>(name: string, row: Row): z.output<Row>[] =>
    readTable(folder, name, row) ?? fail(`${folder} has no ${name}.csv or ${name}.csv.gz.`);

  const products = required('products', productRow);
  const skus = new Set(products.map((product) => product.sku));
  const orders = new Map<string, PastOrder>();
  for (const order of required('orders', orderRow)) {
    if (orders.has(order.ref)) fail(`Order ${order.ref} is listed twice.`);
    orders.set(order.ref, { ...order, lines: [] });
  }
  for (const line of required('lines', lineRow)) {
    if (!skus.has(line.sku)) fail(`A line of order ${line.ref} has the unknown SKU ${line.sku}.`);
    (orders.get(line.ref) ?? fail(`A line belongs to the unknown order ${line.ref}.`)).lines.push(line);
  }
  const returns = readTable(folder, 'returns', returnRow) ?? [];
  for (const { ref, lineNo } of returns) {
    if (!orders.get(ref)?.lines[lineNo - 1])
      fail(`A return names line ${lineNo} of order ${ref}, which does not exist.`);
  }
  const expectedFile = path.join(folder, 'expected.json');
  const expected = existsSync(expectedFile)
    ? (JSON.parse(readFileSync(expectedFile, 'utf8')) as History['expected'])
    : {};
  return { products, orders: [...orders.values()], returns, expected };
}
