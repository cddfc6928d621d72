import { endOfDate, formatAmount, invalidField, localDate, startOfDate } from '@seller-console/domain';
import type { Instant, Minor, Page, PageQuery } from '@seller-console/domain';
import type { LedgerKind, Statement, StatementLine, StatementRange } from '@seller-console/domain/payments';
import { sql } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import type { SellerScope } from '../../platform/seller-scope';
import { balanceFigures } from './balance';

interface EntryRow {
  id: number;
  at: Instant;
  kind: LedgerKind;
  amount: Minor;
  fee: Minor;
  order_id: string | null;
  payout_id: string | null;
  number: number | null;
  buyer_company: string | null;
}

/** The time and id of the last line read, and the balance after it. */
const position = z.tuple([z.iso.datetime().regex(/^[12]/), z.int(), z.int()]);

/** Worked back from today's balance, so a recent statement costs the same however long the history is. */
async function openingBalance(scope: SellerScope, { from }: StatementRange): Promise<Minor> {
  const [{ balance }, { rows }] = await Promise.all([
    balanceFigures(scope),
    sql<{ since: Minor | null }>`
      select sum(amount) as since from ledger_entries
      where seller_id = ${scope.seller.id} and at >= ${startOfDate(from, scope.seller.timeZone)}
    `.execute(scope.db),
  ]);
  return balance - (rows[0]?.since ?? 0);
}

/** Call it in a snapshot. */
export async function statementSummary(scope: SellerScope, range: StatementRange): Promise<Statement> {
  const { id, currency, timeZone } = scope.seller;
  const [opening, { rows }] = await Promise.all([
    openingBalance(scope, range),
    sql<{ kind: LedgerKind; amount: Minor; fee: Minor; count: number }>`
      select kind, sum(amount) as amount, sum(fee) as fee, count(*) from ledger_entries
      where seller_id = ${id}
        and at >= ${startOfDate(range.from, timeZone)} and at < ${endOfDate(range.to, timeZone)}
      group by kind`.execute(scope.db),
  ]);
  const total = (column: 'amount' | 'fee' | 'count', kind?: LedgerKind): number =>
    rows.reduce((sum, row) => (kind && row.kind !== kind ? sum : sum + row[column]), 0);
  return {
    from: range.from,
    to: range.to,
    openingBalance: formatAmount(opening, currency),
    sales: formatAmount(total('amount', 'delivery') + total('fee'), currency),
    fees: formatAmount(total('fee'), currency),
    refunds: formatAmount(-total('amount', 'refund'), currency),
    paidOut: formatAmount(-total('amount', 'payout') - total('amount', 'payout_reversal'), currency),
    closingBalance: formatAmount(opening + total('amount'), currency),
    lineCount: total('count'),
  };
}

/** The cursor carries the running balance on from page to page. Read the first page in a snapshot. */
export async function statementLines(
  scope: SellerScope,
  query: StatementRange & PageQuery,
): Promise<Page<StatementLine>> {
  const { id: sellerId, currency, timeZone } = scope.seller;
  const [afterAt, afterId, opening] = readCursor(query.cursor, position) ?? [
    startOfDate(query.from, timeZone),
    0,
    await openingBalance(scope, query),
  ];
  const { rows } = await sql<EntryRow>`
    select entry.id, at, kind, amount, fee, order_id, payout_id, number, buyer_company
    from ledger_entries as entry left join lateral (
      select number, buyer_company from orders where seller_id = ${sellerId} and id = entry.order_id limit 1
    ) as sold on true
    where seller_id = ${sellerId} and (at, entry.id) > (${afterAt}, ${afterId})
      and at < ${endOfDate(query.to, timeZone)}
    order by at, entry.id limit ${query.limit + 1}`.execute(scope.db);

  let balance = opening;
  const lines = rows.map((row) => ({ ...row, balance: (balance += row.amount) }));
  if (!lines.every((line) => Number.isSafeInteger(line.balance))) {
    throw invalidField('cursor', 'This cursor does not belong to this statement. Start again without it.');
  }
  return toPage(
    lines,
    query.limit,
    (row) => [row.at, row.id, row.balance],
    (row) => ({
      id: String(row.id),
      date: localDate(row.at, timeZone),
      kind: row.kind,
      orderId: row.order_id,
      orderNumber: row.number === null ? null : String(row.number),
      buyerCompany: row.buyer_company,
      payoutId: row.payout_id,
      subtotal: row.kind === 'delivery' ? formatAmount(row.amount + row.fee, currency) : null,
      fee: row.kind === 'delivery' ? formatAmount(row.fee, currency) : null,
      amount: formatAmount(row.amount, currency),
      balance: formatAmount(row.balance, currency),
    }),
  );
}
