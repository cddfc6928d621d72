// What was assumed about a whole sheet, pointed out on the first row that it affects.
import type { ImportReport } from '@seller-console/domain/sheets';
import type { Entry } from './entries';
import { excerpt } from './headings';

/** A sign such as $ belongs to many currencies, so a doubtful one is pointed out and not refused. */
export function foreignSignNotice(entries: Entry[], currency: string): ImportReport['notices'] {
  const format = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  const own = `${currency} ${format.format(0)}`;
  const entry = entries.find(({ currencySign: sign }) => sign && !own.includes(sign.slice(-1)));
  if (!entry) return [];
  return [
    { row: entry.row, message: `Prices marked ${entry.currencySign} are taken as ${currency}, unconverted.` },
  ];
}

/** A short file gives little to guess by, and "Piñata" is as well-formed when read as "Pińata". */
export function encodingNotice(entries: Entry[], guessedEncoding?: string): ImportReport['notices'] {
  if (!guessedEncoding) return [];
  for (const { row, sku, details } of entries) {
    const words = [sku, details.name, details.category, details.description].join(' ').split(/\s/);
    const word = words.find((each) => /\P{ASCII}/u.test(each));
    if (!word) continue;
    const reading = `This file is not UTF-8, and was read as ${guessedEncoding}.`;
    return [{ row, message: `${reading} If "${excerpt(word)}" is wrong, save it as CSV UTF-8.` }];
  }
  return [];
}
