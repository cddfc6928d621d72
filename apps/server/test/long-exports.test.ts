import { orderApi } from '@seller-console/domain/orders';
import { paymentApi, statementApi } from '@seller-console/domain/payments';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { EXPORT_BATCH } from '../src/platform/http/csv';
import { testServer } from './support/test-server';

const server = await testServer();
const seller = await server.newSeller();
const product = await seller.product({ stock: 10_000 });
// All at one instant, so that each batch ends in the middle of a tie.
const at = '2026-04-01T12:00:00Z';
const orders = await Promise.all(
  Array.from({ length: EXPORT_BATCH * 2 }, () =>
    seller.deliveredOrder([[product, 1]], { placedAt: at, deliveredAt: at }),
  ),
);
const numbers = orders.map((order) => order.number).sort();

const rowsOf = (file: unknown) =>
  Papa.parse<Record<string, string>>(String(file), { header: true, skipEmptyLines: true }).data;

test('an order export of several batches has each order once', async () => {
  const rows = rowsOf(await seller.api(orderApi.export, {}));
  expect(rows.map((row) => row.Order).sort()).toEqual(numbers);
});

test('a statement of several batches has each order once, and closes at the balance', async () => {
  const query = { from: '2026-04-01', to: '2026-04-01' };
  const rows = rowsOf(await seller.api(statementApi.export, { query }));
  expect(rows.flatMap((row) => row.Order || []).sort()).toEqual(numbers);
  expect(rows.at(-1)?.Balance).toBe((await seller.api(paymentApi.summary, {})).balance);
});
