import type { Readable } from 'node:stream';
import type { LocalDate } from '@seller-console/domain';
import type { LedgerKind, StatementRange } from '@seller-console/domain/payments';
import type { FastifyReply } from 'fastify';
import type pg from 'pg';
import { inSnapshot } from '../../platform/database/transaction';
import { csvFile, EXPORT_BATCH, type CsvRow } from '../../platform/http/csv';
import type { SellerScope } from '../../platform/seller-scope';
import { statementLines, statementSummary } from './statement';

const HEADINGS = [
  'Date',
  'Type',
  'Order',
  'Buyer',
  'Payout',
  'Subtotal',
  'Fee',
  'Amount',
  'Balance',
  'Currency',
];

const KIND_NAMES: Record<LedgerKind, string> = {
  delivery: 'Order delivered',
  refund: 'Refund',
  payout: 'Payout',
  payout_reversal: 'Payout returned',
};

/** No connection is held while the file downloads. Its closing balance is that of its own last line. */
export async function statementFile(
  pool: pg.Pool,
  scope: SellerScope,
  range: StatementRange,
  reply: FastifyReply,
): Promise<Readable> {
  const { seller } = scope;
  const query = { ...range, limit: EXPORT_BATCH };
  const [{ openingBalance }, firstPage] = await inSnapshot(pool, (db) =>
    Promise.all([statementSummary({ db, seller }, range), statementLines({ db, seller }, query)]),
  );
  const balanceRow = (date: LocalDate, name: string, balance: string): CsvRow => {
    return [date, name, null, null, null, null, null, null, balance, seller.currency];
  };

  async function* batches(): AsyncGenerator<CsvRow[]> {
    yield [balanceRow(range.from, 'Opening balance', openingBalance)];
    let [page, closingBalance] = [firstPage, openingBalance];
    for (;;) {
      yield page.items.map((line) => [
        ...[line.date, KIND_NAMES[line.kind], line.orderNumber, line.buyerCompany, line.payoutId],
        ...[line.subtotal, line.fee, line.amount, line.balance, seller.currency],
      ]);
      closingBalance = page.items.at(-1)?.balance ?? closingBalance;
      if (!page.nextCursor) break;
      page = await statementLines(scope, { ...query, cursor: page.nextCursor });
    }
    yield [balanceRow(range.to, 'Closing balance', closingBalance)];
  }
  const name = `statement-${range.from}-to-${range.to}.csv`;
  return csvFile(reply, { name, headings: HEADINGS, batches: batches() });
}
