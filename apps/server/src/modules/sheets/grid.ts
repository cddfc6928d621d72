import { invalidField, Refusal } from '@seller-console/domain';
import { SHEET_LIMITS } from '@seller-console/domain/sheets';

/** Only a workbook has cells that are not text. An empty cell is ''. */
export type Cell = string | number | Date;

export interface GridRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: Cell[];
}

/** A file's rows, without the empty ones. */
export interface Grid {
  rows: GridRow[];
  /** Absent for a workbook. */
  delimiter?: string;
  /** Set for text that is not Unicode, whose bytes fit several alphabets. */
  guessedEncoding?: string;
}

/** The headings are looked for among this many rows, which allows for a title and notes above them. */
export const TOP_ROWS = 30;
export const LAST_EXCEL_ROW = 1_048_576;

export function unreadable(message: string): Refusal {
  return invalidField('file', message, 'unreadable_sheet');
}

export function tooLarge(limit: string): Refusal {
  return new Refusal(413, {
    code: 'too_large',
    message: `A sheet can ${limit}. Split it and import each part.`,
  });
}

export const tooManyRows = (): Refusal =>
  tooLarge(`have at most ${SHEET_LIMITS.rows.toLocaleString('en')} rows`);

export const isFilled = (cell: Cell | undefined): boolean => cell !== undefined && cell !== '';

export function addRow(rows: GridRow[], row: GridRow): void {
  if (row.number > LAST_EXCEL_ROW) throw tooManyRows();
  if (!row.cells.some(isFilled)) return;
  if (row.cells.slice(SHEET_LIMITS.columns).some(isFilled)) {
    throw tooLarge(`have at most ${SHEET_LIMITS.columns} columns`);
  }
  if (rows.length >= SHEET_LIMITS.rows + TOP_ROWS) throw tooManyRows();
  rows.push({ number: row.number, cells: row.cells.slice(0, SHEET_LIMITS.columns) });
}

export function cellText(cell: Cell | undefined): string {
  return cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : String(cell ?? '');
}
