import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

export type CsvRow = (string | number | null)[];

/** Rows for one batch of a long export. A larger batch outlives V8's young generation, and the heap grows. */
export const EXPORT_BATCH = 100;

/** Text that a spreadsheet would run as a formula. A plain negative number is left alone. */
export const FORMULA = /^'*(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** Streams the rows batch by batch, so an export of any size takes flat memory. */
export function csvFile(
  reply: FastifyReply,
  file: { name: string; headings: string[]; batches: AsyncIterable<CsvRow[]> },
): Readable {
  const lines = (rows: CsvRow[]): string => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
  async function* text(): AsyncGenerator<string> {
    // Excel reads a file as UTF-8 only when it starts with the byte order mark.
    yield `\uFEFF${lines([file.headings])}`;
    for await (const rows of file.batches) if (rows.length > 0) yield lines(rows);
  }
  void reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${file.name}"`);
  return Readable.from(text(), { objectMode: false });
}
