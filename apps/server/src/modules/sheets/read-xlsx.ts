import { setImmediate } from 'node:timers/promises';
import { Refusal } from '@seller-console/domain';
import { SHEET_LIMITS } from '@seller-console/domain/sheets';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { addRow, LAST_EXCEL_ROW, tooLarge, unreadable, type Cell, type Grid, type GridRow } from './grid';

/** Deflate expands at most about a thousandfold, so one step overshoots the limit by at most 16 MB. */
const STEP_BYTES = 16 * 1024;
const MAX_PARTS = 1000;
const MAX_CELLS = 5_000_000;
/** The address of a row or a cell and, if that element is empty, the rest of its tag. */
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)([^"']*)["']([^<>]{0,200}\/>)?/g;

/** Counts the bytes as they come out, since the sizes that an archive declares may be false. */
async function unpack(bytes: Buffer): Promise<Record<string, Buffer>> {
  const parts = new Map<string, Uint8Array[]>();
  let size = 0;
  const archive = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    archive.push(bytes.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= bytes.length);
    if (size > SHEET_LIMITS.unpackedBytes || parts.size > MAX_PARTS) {
      throw tooLarge(`unpack to at most ${SHEET_LIMITS.unpackedBytes / 2 ** 20} MB`);
    }
    await setImmediate();
  }
  return Object.fromEntries([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

/** The reader fills the whole rectangle up to the farthest cell, so one stray cell could take all the memory. */
function refuseSprawl(part: Buffer): void {
  if (!part.includes('sheetData')) return;
  let [height, width] = [0, 0];
  for (const [, letters = '', digits, empty] of part.toString('latin1').matchAll(ADDRESS)) {
    const row = Number(digits);
    if (!(row <= LAST_EXCEL_ROW)) throw new RangeError('Not a cell address');
    if (empty) continue;
    height = Math.max(height, row);
    width = Math.max(
      width,
      [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  if (height * width > MAX_CELLS) throw tooLarge(`span at most ${MAX_CELLS.toLocaleString('en')} cells`);
}

function toCell(value: unknown): Cell {
  // Excel shows 15 digits; beyond them a formula's result holds only binary noise.
  if (typeof value === 'number') return Number.isInteger(value) ? value : Number(value.toPrecision(15));
  return value instanceof Date ? value : String(value ?? '').replace(/\r\n?/g, '\n');
}

/** Reads a workbook's first sheet. */
export async function readXlsx(bytes: Buffer): Promise<Grid> {
  try {
    const parts = await unpack(bytes);
    Object.values(parts).forEach(refuseSprawl);
    // Packed again, so that the reader gets exactly what was measured.
    const values = await readSheet(Buffer.from(zipSync(parts, { level: 0 }).buffer));
    const rows: GridRow[] = [];
    values.forEach((cells, index) => addRow(rows, { number: index + 1, cells: cells.map(toCell) }));
    return { rows };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable('This workbook cannot be read. Save it again as XLSX or CSV.');
  }
}
