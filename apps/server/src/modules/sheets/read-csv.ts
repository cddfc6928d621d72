import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { addRow, TOP_ROWS, unreadable, type Grid, type GridRow } from './grid';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 200_000;

/** The headings settle the delimiter: titles above them and decimal commas below mislead a count of fields. */
function delimiterOf(text: string, isHeading: (title: string) => boolean): string | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: TOP_ROWS });
    const split = data.filter((cells) => cells.length > 1);
    const headings = Math.max(0, ...split.map((cells) => cells.filter(isHeading).length));
    return { delimiter, headings, rows: split.length, cells: split.flat().length };
  });
  return scores.sort((a, b) => b.headings - a.headings || b.rows - a.rows || b.cells - a.cells)[0]?.delimiter;
}

export function readCsv(bytes: Buffer, isHeading: (title: string) => boolean): Grid {
  const encoding = chardet.detect(bytes) ?? '';
  if (!iconv.encodingExists(encoding))
    throw unreadable('This file cannot be read. Save it as CSV UTF-8 or XLSX.');
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (text.includes('\0'))
    throw unreadable('This file holds binary data, not a table. Save it as CSV or XLSX.');

  const delimiter = delimiterOf(text, isHeading);
  const rows: GridRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      // An open quote swallows the rows after it, so nothing from here on can be trusted.
      if (errors.length > 0) throw unreadable(`Row ${number} has a quotation mark (") that is not closed.`);
      addRow(rows, { number, cells: data.map((cell) => cell.trim()) });
    },
  });
  return { rows, delimiter, guessedEncoding: encoding.startsWith('UTF') ? undefined : encoding };
}
