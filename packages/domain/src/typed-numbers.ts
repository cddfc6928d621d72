import { scaleDecimal } from './money';

export type DecimalMark = '.' | ',';
export type TypedNumber = { ok: true; units: number } | { ok: false; fault: TypingFault };
export type TypingFault = 'not_a_number' | 'too_many_decimals' | 'ambiguous';

/** Thousands in threes, or in the Indian manner: 1,234,567 and 12,34,567. */
const GROUPED = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;
const ZERO_DIGITS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

/** Arabic, Persian, Devanagari, Bengali and full-width keypads type their own digits. */
function withLatinDigits(text: string): string {
  return text.replace(/\P{ASCII}/gu, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZERO_DIGITS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? character : String(code - zero);
  });
}

/**
 * Reads a number as a person typed it where `mark` is the decimal mark, giving whole units at `scale`.
 * Text that could mean two numbers is a fault, never a guess.
 */
export function readTypedNumber(typed: string, mark: DecimalMark, scale: number): TypedNumber {
  const text = withLatinDigits(typed.trim()).replace('−', '-').replace('٫', mark);
  const [, sign, digits] = /^([+-]?)\s*([\d.,'’٬\s]*\d[.,]?)$/.exec(text) ?? [];
  if (digits === undefined) return { ok: false, fault: 'not_a_number' };

  const [whole = '', fraction = '', ...extra] = digits.split(mark);
  const groups = whole.replace(/\D/g, '_');
  if (extra.length > 0 || /\D/.test(fraction) || (groups.includes('_') && !GROUPED.test(groups))) {
    return { ok: false, fault: 'ambiguous' };
  }
  // With three decimals, "1,234" is a valid amount whichever mark the comma is.
  if (scale >= 3 && fraction === '' && /^\d+[.,]\d{3}$/.test(whole)) return { ok: false, fault: 'ambiguous' };

  const plain = `${sign === '-' ? '-' : ''}0${groups.replace(/_/g, '')}.${fraction}0`;
  const units = scaleDecimal(plain, scale);
  // "1.000" is not let through as 1: its writer may have meant a thousand.
  if (units === null || (fraction.length === 3 && scale < 3))
    return { ok: false, fault: 'too_many_decimals' };
  return Number.isSafeInteger(units) ? { ok: true, units } : { ok: false, fault: 'not_a_number' };
}
