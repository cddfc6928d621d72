import {
  currencyScale,
  formatAmount,
  isCurrency,
  MAX_AMOUNT,
  tooManyDecimals,
  type DecimalMark,
} from '@seller-console/domain';
import { productFields } from '@seller-console/domain/products';
import type * as z from 'zod';
import { cellText, isFilled, type Cell } from './grid';
import { excerpt, HEADINGS, type Column } from './headings';
import { readNumber, splitCurrency } from './numbers';
import type { SheetRecord } from './records';
import { readStamp, type Details, type Stamp } from './stamps';

/** A row's values, each valid by itself. An empty cell gives none. */
export interface Entry {
  row: number;
  sku: string;
  details: Partial<Details>;
  stock?: number;
  counted?: number;
  stamp?: Stamp;
  currencySign?: string;
}

/** Why one row is rejected. It is no Error: thousands of stack traces would slow a bad sheet down. */
export class RowFault {
  constructor(
    readonly message: string,
    readonly needsDecimalMark = false,
  ) {}
}

export interface NumberStyle {
  currency: string;
  mark: DecimalMark | null;
}

const RULES = productFields.shape;

function fault(column: Column, cell: Cell, problem: string, needsDecimalMark = false): RowFault {
  return new RowFault(`${HEADINGS[column]} "${excerpt(cellText(cell))}": ${problem}`, needsDecimalMark);
}

function checked<Value>(column: Column, cell: Cell, rule: z.ZodType<Value>, value: unknown): Value {
  if (cell instanceof Date)
    throw fault(column, cell, 'The spreadsheet made this a date. Format the column as text.');
  const result = rule.safeParse(value);
  if (result.success) return result.data;
  throw fault(column, cell, result.error.issues[0]?.message ?? 'This is not valid.');
}

function units(column: Column, cell: Cell, { currency, mark }: NumberStyle): number {
  const isPrice = column === 'unitPrice';
  const { number, sign } = splitCurrency(cell);
  if (sign && !isPrice) throw fault(column, cell, 'This is an amount of money, not a quantity.');
  const reading = readNumber(number, mark, isPrice ? currencyScale(currency) : 0);
  if (reading.ok) return reading.units;
  const problems = {
    not_a_number: 'This is not a number. Use plain digits.',
    too_many_decimals: isPrice ? `Too many decimals. ${tooManyDecimals(currency)}` : 'Enter a whole number.',
    ambiguous: 'This could mean two numbers. Choose the decimal mark, or leave out thousands separators.',
  };
  throw fault(column, cell, problems[reading.fault], reading.fault === 'ambiguous');
}

function price(cell: Cell, style: NumberStyle): number {
  const { sign } = splitCurrency(cell);
  if (sign && isCurrency(sign) && sign !== style.currency) {
    throw fault('unitPrice', cell, `Your prices are in ${style.currency}.`);
  }
  const amount = units('unitPrice', cell, style);
  if (Math.abs(amount) > MAX_AMOUNT) throw fault('unitPrice', cell, 'This is too large.');
  checked('unitPrice', cell, RULES.unitPrice, formatAmount(amount, style.currency));
  return amount;
}

function stampIn(cell: Cell): Stamp {
  const stamp = readStamp(cellText(cell));
  if (stamp) return stamp;
  throw fault('stamp', cell, 'This cell was changed. Export a new sheet, or empty the cell.');
}

/** Throws a RowFault for the first cell that breaks a rule of products. */
export function readEntry({ row, cells, overflows }: SheetRecord, style: NumberStyle): Entry {
  if (overflows)
    throw new RowFault(
      'This row has more cells than there are headings. Put quotes round text that holds a separator.',
    );
  const given = <Value>(column: Column, read: (cell: Cell) => Value): Value | undefined =>
    isFilled(cells[column]) ? read(cells[column] ?? '') : undefined;
  const text = (column: 'sku' | 'name' | 'description'): string | undefined =>
    given(column, (cell) => checked(column, cell, RULES[column], cellText(cell)));
  const quantity = (column: Column, rule: z.ZodNumber): number | undefined =>
    given(column, (cell) => checked(column, cell, rule, units(column, cell, style)));

  const sku = text('sku');
  if (!sku) throw new RowFault('This row has no SKU.');
  const stamp = given('stamp', stampIn);
  // In an exported row an emptied description is an edit. In any other sheet an empty cell says nothing.
  const emptied = stamp && cells.description === '' ? '' : undefined;
  return {
    row,
    sku,
    stamp,
    details: {
      name: text('name'),
      category: given('category', cellText),
      description: text('description') ?? emptied,
      unitPrice: given('unitPrice', (cell) => price(cell, style)),
      moq: quantity('moq', RULES.moq),
      lowStockThreshold: quantity('lowStockThreshold', RULES.lowStockThreshold),
    },
    stock: quantity('stock', RULES.stock),
    counted: quantity('counted', RULES.stock),
    currencySign: given('unitPrice', splitCurrency)?.sign,
  };
}
