import { today } from '@seller-console/domain';
import { statementApi } from '@seller-console/domain/payments';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { earningSeller } from '../../../test/support/payouts';
import { refundingServer } from '../../../test/support/refunding-server';
import { refusalOf } from '../../../test/support/test-server';

const server = await refundingServer();
const seller = await earningSeller(server, { timeZone: 'Asia/Tokyo' });
const placedAt = '2026-03-01T00:00:00Z';
const earn = (subtotal: string, deliveredAt: string, buyerCompany = 'Harbour Stores') =>
  seller.earn(subtotal, { feeAmount: '10', placedAt, deliveredAt, buyerCompany });

await earn('100', '2026-03-31T14:59:59Z');
const april = await earn('200', '2026-03-31T15:00:00Z', '=1+1');
const payout = await seller.pay(await seller.schedule('2026-04-03'), '2026-04-03T01:00:00Z');
await earn('50', '2026-04-30T14:59:59Z');
await earn('20', '2026-04-30T15:00:00Z');
await seller.refund(april, '30');
await seller.fail(payout);

const APRIL = { from: '2026-04-01', to: '2026-04-30' };
const EVER = { from: '1970-01-01', to: '2199-12-31' };

async function csvRows(query: typeof APRIL): Promise<string[][]> {
  const file = (await seller.api(statementApi.export, { query })) as Buffer;
  return Papa.parse<string[]>(file.toString().trim()).data;
}

test("a statement covers whole days in the seller's time zone", async () => {
  expect(await seller.api(statementApi.summary, { query: APRIL })).toEqual({
    ...APRIL,
    openingBalance: '90.00',
    sales: '250.00',
    fees: '20.00',
    refunds: '0.00',
    paidOut: '280.00',
    closingBalance: '40.00',
    lineCount: 3,
  });
});

test('a statement opens where the one before closed, and the last closes at the balance', async () => {
  const since = await seller.api(statementApi.summary, {
    query: { from: '2026-05-01', to: today('Asia/Tokyo') },
  });
  const { balance } = await seller.payments();
  expect(since).toMatchObject({ openingBalance: '40.00', refunds: '30.00', paidOut: '-280.00' });
  expect([since.closingBalance, balance]).toEqual(['300.00', '300.00']);
});

test('the running balance carries on from page to page', async () => {
  const first = await seller.api(statementApi.lines, { query: { ...EVER, limit: 3 } });
  const rest = await seller.api(statementApi.lines, { query: { ...EVER, cursor: first.nextCursor! } });
  expect([...first.items, ...rest.items].map((line) => [line.kind, line.balance])).toEqual([
    ['delivery', '90.00'],
    ['delivery', '280.00'],
    ['payout', '0.00'],
    ['delivery', '40.00'],
    ['delivery', '50.00'],
    ['refund', '20.00'],
    ['payout_reversal', '300.00'],
  ]);
});

test('the file runs from the opening to the closing balance, and keeps a formula as text', async () => {
  expect((await csvRows(APRIL)).slice(1)).toEqual([
    ['2026-04-01', 'Opening balance', '', '', '', '', '', '', '90.00', 'USD'],
    [
      '2026-04-01',
      'Order delivered',
      april.number,
      "'=1+1",
      '',
      '200.00',
      '10.00',
      '190.00',
      '280.00',
      'USD',
    ],
    ['2026-04-03', 'Payout', '', '', payout.id, '', '', '-280.00', '0.00', 'USD'],
    expect.arrayContaining(['2026-04-30', '40.00']),
    ['2026-04-30', 'Closing balance', '', '', '', '', '', '', '40.00', 'USD'],
  ]);
});

test('a range in which nothing happened opens and closes at the same balance', async () => {
  const rows = await csvRows({ from: '2026-06-01', to: '2026-06-30' });
  expect(rows.slice(1).map((row) => row[8])).toEqual(['50.00', '50.00']);
});

test('a range that ends before it starts is refused', async () => {
  const query = { from: '2026-05-01', to: '2026-04-01' };
  expect((await refusalOf(seller.api(statementApi.export, { query }))).fields).toHaveProperty('to');
  expect((await refusalOf(seller.api(statementApi.lines, { query }))).fields).toHaveProperty('to');
});

test("another seller's statement shows none of it", async () => {
  const other = await server.newSeller();
  expect((await other.api(statementApi.lines, { query: EVER })).items).toEqual([]);
});
