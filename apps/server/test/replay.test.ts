import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { command, dataFolder } from './support/server-process';
import { createDatabase } from './support/test-server';

const FILES = {
  'products.csv':
    'sku,name,category,unitPrice,stock,lowStockThreshold\n007,Tin mug,Kitchen,2.50,20,10\nB1,Jute bag,Bags,1.05,9,2\n',
  'orders.csv':
    'ref,placedAt,buyerCompany,buyerCountry\nA,2020-05-31T23:30:00Z,Quay Stores,GB\nB,2020-04-02T09:00:00Z,Alpen Handel,AT\n',
  'lines.csv': 'ref,sku,qty,unitPrice\nA,007,10,2.50\nA,007,2,2.00\nB,B1,1,1.05\n',
  'returns.csv': 'ref,lineNo,qty,refund\nA,2,1,2.00\n',
};
const EXPECTED = {
  lifetimeSales: '30.05',
  fees: '3.01',
  earningsBeforeReturns: '27.04',
  earnings: '25.04',
  unitsInStock: 17,
  lowStockProducts: 1,
  salesByMonth: { '2020-04-01': '1.05', '2020-06-01': '29.00' },
  salesByCountry: { AT: '1.05', GB: '29.00' },
};

async function replay(files: Record<string, string>) {
  const folder = await dataFolder();
  for (const [name, text] of Object.entries({ ...FILES, ...files }))
    writeFileSync(path.join(folder, name), text);
  return command(['replay', folder], { DATA_DIR: folder, DATABASE_URL: await createDatabase() }).ended;
}

test('a replay that matches its expected figures exits 0', async () => {
  const { status, output } = await replay({ 'expected.json': JSON.stringify(EXPECTED) });
  expect(output.match(/✓/g)).toHaveLength(Object.keys(EXPECTED).length);
  expect(status).toBe(0);
});

test('a figure that is a penny out, or a line with no product, exits 1 and is named', async () => {
  const pennyOut = await replay({ 'expected.json': '{"fees":"3.00"}' });
  expect(pennyOut).toEqual({ status: 1, output: expect.stringContaining('✗ fees 3.00: got "3.01"') });
  const unknown = await replay({ 'lines.csv': 'ref,sku,qty,unitPrice\nA,7,1,2.50\n' });
  expect(unknown).toEqual({ status: 1, output: 'A line of order A has the unknown SKU 7.\n' });
});
