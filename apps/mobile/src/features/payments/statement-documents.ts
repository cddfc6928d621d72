import { MAX_STATEMENT_PAGE, statementApi } from '@seller-console/domain/payments';
import type { StatementLine, StatementRange } from '@seller-console/domain/payments';
import { t } from 'i18next';
import type { Formats } from '@/lib/formats';
import { html, printablePage, type Html } from '@/lib/html';
import { api } from '@/services/api';
import { printPage, saveCsv } from '@/services/documents';

export async function exportStatement(range: StatementRange): Promise<void> {
  const text = (await api(statementApi.export, { query: range })) as string;
  await saveCsv(`statement-${range.from}-to-${range.to}.csv`, text);
}

async function allLines(range: StatementRange): Promise<StatementLine[]> {
  const lines: StatementLine[] = [];
  let cursor: string | undefined;
  do {
    const page = await api(statementApi.lines, { query: { ...range, cursor, limit: MAX_STATEMENT_PAGE } });
    lines.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return lines;
}

export function describeOrder({ orderNumber: number, buyerCompany: buyer }: StatementLine): string | null {
  return number && buyer && t('payments.order', { number, buyer });
}

export async function printStatement(
  range: StatementRange,
  businessName: string,
  format: Formats,
): Promise<void> {
  const [{ openingBalance }, lines] = await Promise.all([
    api(statementApi.summary, { query: range }),
    allLines(range),
  ]);
  const row = (date: string, entry: Html, amounts: (string | null)[]): Html =>
    html`<tr>
      <td style="white-space: nowrap">${format.date(date)}</td>
      <td>${entry}</td>
      ${amounts.map((amount) => html`<td class="number">${amount && format.money(amount)}</td>`)}
    </tr>`;
  const balanceRow = (date: string, name: string, balance: string): Html =>
    row(date, html`<b>${name}</b>`, [null, null, null, balance]);
  const figures = ['payout.subtotal', 'payout.fee', 'statement.amount', 'balance'] as const;
  const title = t('payments.statement.title');
  const days = t('payments.statement.range', { from: format.date(range.from), to: format.date(range.to) });

  const body = html`<h1>${title}</h1>
    <p>${businessName}<br />${days}</p>
    <table>
      <thead>
        <tr>
          <th>${t('payments.statement.date')}</th>
          <th>${t('payments.statement.entry')}</th>
          ${figures.map((name) => html`<th class="number">${t(`payments.${name}`)}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${balanceRow(range.from, t('payments.statement.opening'), openingBalance)}
        ${lines.map((line) => {
          const entry = html`${t(`payments.statement.kind.${line.kind}`)} ${describeOrder(line)}`;
          return row(line.date, entry, [line.subtotal, line.fee, line.amount, line.balance]);
        })}
        ${balanceRow(range.to, t('payments.statement.closing'), lines.at(-1)?.balance ?? openingBalance)}
      </tbody>
    </table>`;
  await printPage(printablePage(`${title} ${days}`, body));
}
