import { currencyScale, inZone, type Instant, type LocalDate } from '@seller-console/domain/core';
import { t } from 'i18next';
import { deviceLocale } from './device-locale';

export interface Formats {
  /** Takes the API's decimal string. */
  money(amount: string): string;
  /** An amount that is taken off, with its sign turned. */
  deduction(amount: string): string;
  number(value: number): string;
  /** Takes an instant, shown in the seller's zone, or a date that is already the seller's. */
  date(when: Instant | LocalDate, pattern?: string): string;
  time(when: Instant): string;
  dateTime(when: Instant): string;
  /** How long ago, in one unit: "5 min", "3 h", "2 days". */
  since(when: Instant): string;
}

/** As text throughout, so that no digit is lost. */
function negated(amount: string): string {
  if (amount.startsWith('-')) return amount.slice(1);
  return /[1-9]/.test(amount) ? `-${amount}` : amount;
}

export function formatsFor(currency: string, timeZone: string): Formats {
  const { tag } = deviceLocale();
  const scale = currencyScale(currency);
  const digits = { minimumFractionDigits: scale, maximumFractionDigits: scale };
  const money = new Intl.NumberFormat(tag, { style: 'currency', currency, ...digits });
  const number = new Intl.NumberFormat(tag);
  const date: Formats['date'] = (when, pattern = 'D MMM YYYY') =>
    (when.includes('T') ? inZone(when, timeZone) : inZone(when, timeZone).utc()).format(pattern);
  return {
    money: (amount) => money.format(amount as Intl.StringNumericLiteral),
    deduction: (amount) => money.format(negated(amount) as Intl.StringNumericLiteral),
    number: (value) => number.format(value),
    date,
    time: (when) => date(when, 'HH:mm'),
    dateTime: (when) => date(when, 'D MMM YYYY, HH:mm'),
    since(when) {
      const minutes = Math.max(1, Math.floor((Date.now() - Date.parse(when)) / 60_000));
      if (minutes < 60) return t('common.minutes', { count: minutes });
      if (minutes < 24 * 60) return t('common.hours', { count: Math.floor(minutes / 60) });
      return t('common.days', { count: Math.floor(minutes / (24 * 60)) });
    },
  };
}
