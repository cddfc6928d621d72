import {
  isCurrency,
  readTypedNumber,
  scaleDecimal,
  type DecimalMark,
  type TypedNumber,
} from '@seller-console/domain';
import type { Cell } from './grid';

const MARKS: DecimalMark[] = ['.', ','];
const CURRENCY = /^([A-Z]{0,2}\p{Sc}|[A-Z]{3})?\s*(.*?)\s*(\p{Sc}|[A-Z]{3})?$/su;
/** The digits, marks and currency signs of East Asian keyboards. */
const FULL_WIDTH = /[\uFF01-\uFF5E\uFFE0-\uFFE6]/g;
const MAX_NUMBER_LENGTH = 60;

/** Parts "$0.42" or "12,50 EUR" into the number and its currency sign or code. */
export function splitCurrency(cell: Cell): { number: Cell; sign?: string } {
  if (typeof cell !== 'string' || cell.length > MAX_NUMBER_LENGTH) return { number: cell };
  const text = cell.replace(FULL_WIDTH, (character) => character.normalize('NFKC'));
  const [, before, number = '', after] = CURRENCY.exec(text) ?? [];
  const sign = before ?? after;
  return sign && (isCurrency(sign) || /\p{Sc}/u.test(sign)) ? { number, sign } : { number: text };
}

/** The decimal marks under which the text is a well-formed number. */
function possibleMarks(text: string): DecimalMark[] {
  if (text.length > MAX_NUMBER_LENGTH) return [];
  return MARKS.filter((mark) => {
    const reading = readTypedNumber(text, mark, 0);
    return reading.ok || reading.fault === 'too_many_decimals';
  });
}

/**
 * The decimal mark that a sheet's own numbers prove, such as the comma of "12,50". Where none does, a file
 * separated by commas has decimal points. Null where the numbers disagree or nothing settles it.
 */
export function decimalMarkOf(cells: Cell[], delimiter: string | undefined): DecimalMark | null {
  const proven = new Set<DecimalMark>();
  for (const cell of cells) {
    const { number } = splitCurrency(cell);
    const [mark, other] = typeof number === 'string' && /[.,]/.test(number) ? possibleMarks(number) : [];
    if (mark && !other) proven.add(mark);
  }
  if (proven.size === 0 && delimiter === ',') return '.';
  return proven.size === 1 ? ([...proven][0] ?? null) : null;
}

/** Whole units at `scale`. Text that could mean two numbers is read by the sheet's mark, or not at all. */
export function readNumber(cell: Cell, sheetMark: DecimalMark | null, scale: number): TypedNumber {
  if (typeof cell === 'number') {
    const units = scaleDecimal(String(cell), scale);
    return units === null ? { ok: false, fault: 'too_many_decimals' } : { ok: true, units };
  }
  const [mark, other] = typeof cell === 'string' ? possibleMarks(cell) : [];
  if (!mark || typeof cell !== 'string') return { ok: false, fault: 'not_a_number' };
  if (!other || !/[.,]/.test(cell)) return readTypedNumber(cell, mark, scale);
  return sheetMark ? readTypedNumber(cell, sheetMark, scale) : { ok: false, fault: 'ambiguous' };
}
