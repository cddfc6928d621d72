import * as z from 'zod';
import { endpoint } from '../endpoint';
import { date, decimal, id, pageQuery, pageSchema, wholeNumber } from '../fields';

export const MAX_STATEMENT_PAGE = 2000;

export const ledgerKind = z.enum(['delivery', 'refund', 'payout', 'payout_reversal']);
export type LedgerKind = z.infer<typeof ledgerKind>;

/** Days on the seller's calendar, both included. */
export const statementRange = z
  .object({ from: date, to: date })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day cannot be before the first.' });
export type StatementRange = z.output<typeof statementRange>;

/** openingBalance + sales − fees − refunds − paidOut = closingBalance. */
export const statementSchema = z.object({
  from: date,
  to: date,
  openingBalance: decimal,
  sales: decimal,
  fees: decimal,
  refunds: decimal,
  /** Less the payouts that came back in the range. */
  paidOut: decimal,
  closingBalance: decimal,
  lineCount: z.number(),
});
export type Statement = z.infer<typeof statementSchema>;

export const statementLineSchema = z.object({
  id: z.string(),
  date,
  kind: ledgerKind,
  orderId: id.nullable(),
  orderNumber: z.string().nullable(),
  buyerCompany: z.string().nullable(),
  payoutId: id.nullable(),
  /** With `fee`, for a delivery only. */
  subtotal: decimal.nullable(),
  fee: decimal.nullable(),
  amount: decimal,
  /** After this line. */
  balance: decimal,
});
export type StatementLine = z.infer<typeof statementLineSchema>;

const read = { method: 'GET', access: 'member', topics: ['payments'] } as const;

export const statementApi = {
  summary: endpoint({
    ...read,
    path: '/statement',
    summary: 'The opening balance, totals and closing balance of a date range',
    query: statementRange,
    response: statementSchema,
  }),
  lines: endpoint({
    ...read,
    path: '/statement/lines',
    summary: 'Every change to the balance in a date range, oldest first',
    query: statementRange.safeExtend({
      cursor: pageQuery.shape.cursor,
      limit: z.coerce.number<number>().pipe(wholeNumber(1, MAX_STATEMENT_PAGE)).default(50),
    }),
    response: pageSchema(statementLineSchema),
  }),
  export: endpoint({
    ...read,
    path: '/statement/export',
    summary: 'The statement of a date range as CSV',
    query: statementRange,
    produces: 'text/csv',
  }),
};
