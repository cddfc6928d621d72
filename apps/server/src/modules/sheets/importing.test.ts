import { randomUUID } from 'node:crypto';
import { addDays, today } from '@seller-console/domain';
import { movementApi } from '@seller-console/domain/inventory';
import { offerApi } from '@seller-console/domain/offers';
import { categoryApi } from '@seller-console/domain/products';
import { SHEET_LIMITS, SHEET_PROGRESS, type SheetProgress } from '@seller-console/domain/sheets';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { importSheet, productsBySku, workbook, workbookOf } from '../../../test/support/sheets';
import { refusalOf, testServer } from '../../../test/support/test-server';

const server = await testServer();
const lines = (...rows: string[]): string => rows.join('\n');

describe('what a sheet does', () => {
  test('new SKUs become drafts, absent columns keep their values, and stock changes are movements', async () => {
    const seller = await server.newSeller();
    const { id } = await seller.product({
      sku: 'Mug-1',
      name: 'Stone mug',
      moq: 6,
      description: 'Glazed',
      stock: 10,
    });
    await seller.product({ sku: 'SAME', stock: 3 });
    const sheet = lines(
      'SKU,Name,Price,Stock',
      'mug-1,,4.50,25',
      'JUG,Stone jug,12,7',
      'SAME,,10.00,3',
      'NEW,,,4',
    );

    const preview = await importSheet(seller, sheet, { dryRun: true });
    expect(preview).toMatchObject({ created: 1, updated: 1, unchanged: 1, rejected: [{ row: 5 }] });
    expect(preview.changes[1]?.fields).toEqual([
      { field: 'unitPrice', from: '10.00', to: '4.50' },
      { field: 'stock', from: '10', to: '25' },
    ]);
    expect(Object.keys(await productsBySku(seller))).toHaveLength(2);

    expect(await importSheet(seller, sheet)).toEqual(preview);
    expect(await productsBySku(seller)).toMatchObject({
      'Mug-1': {
        name: 'Stone mug',
        moq: 6,
        description: 'Glazed',
        unitPrice: '4.50',
        stock: 25,
        status: 'active',
      },
      JUG: { status: 'draft', moq: 1, stock: 7, categoryId: seller.categoryId },
    });
    const { items } = await seller.api(movementApi.list, { params: { id } });
    expect(items[0]).toMatchObject({ delta: 15, reason: 'correction', note: 'Sheet import' });
  });

  test.each([
    ['B,Brass hook,0.12345,1', 'Too many decimals'],
    ['B,Brass hook,0,1', 'more than 0'],
    ['B,Brass hook,999999999999,1', 'too large'],
    ['B,Brass hook,1.00 EUR,1', 'in USD'],
    ['B,Brass hook,1,two boxes', 'not a number'],
    ['B,Brass hook,1,$4', 'not a quantity'],
    ['B,Brass hook,1,-4', '0 or more'],
    ['B,Brass hook,1,2.5', 'whole number'],
    ['B,Br,1,1', 'at least 3'],
    ['B,Hook, brass,1,1', 'more cells'],
    [',Brass hook,1,1', 'no SKU'],
    ['a,Brass hook,1,1', 'already on row 2'],
    ['4.00638E+12,Brass hook,1,1', 'rounded'],
  ])('the row %s is rejected with its cause', async (row, cause) => {
    const sheet = lines('SKU,Name,Price,Stock', 'A,Iron hook,1.25,1', row);
    const report = await importSheet(await server.newSeller(), sheet);
    expect(report).toMatchObject({
      created: 1,
      rejected: [{ row: 3, message: expect.stringContaining(cause) }],
    });
  });

  test('a price cut that would break a fixed offer is rejected', async () => {
    const seller = await server.newSeller();
    const { id } = await seller.product({ sku: 'A' });
    const dates = { startsAt: today('UTC'), endsAt: addDays(today('UTC'), 9) };
    await seller.api(offerApi.create, {
      params: { id },
      body: { type: 'fixed', value: '5', minQty: 1, ...dates },
    });
    const { rejected } = await importSheet(seller, lines('SKU,Price,Stock', 'A,4.00,1'));
    expect(rejected[0]?.message).toContain('offer of 5.00 USD');
    expect((await productsBySku(seller)).A).toMatchObject({ unitPrice: '10.00', stock: 100 });
  });

  test('a long sheet reports its progress, and sent twice at once creates each product once', async () => {
    const seller = await server.newSeller();
    const socket = await seller.connect();
    const sheet = lines(
      'SKU,Name,Price,Stock',
      ...Array.from({ length: 1500 }, (_, n) => `S${n},Screw ${n},0.10,${n}`),
    );
    const progress = new Promise<SheetProgress>((resolve) => socket.once(SHEET_PROGRESS, resolve));
    const importId = randomUUID();
    const reports = await Promise.all([importSheet(seller, sheet, { importId }), importSheet(seller, sheet)]);
    expect(reports.map((report) => report.created).sort()).toEqual([0, 1500]);
    expect(await progress).toEqual({ importId, done: 1000, total: 1500 });
    socket.close();
  });
});

describe('the forms that sheets come in', () => {
  test('Windows-1252 with semicolons, decimal commas and headings that the seller matches', async () => {
    const seller = await server.newSeller({ currency: 'EUR' });
    const text = lines(
      'Tarif été',
      'Réf;Désignation;Prix;Quantité',
      '007;Crème brûlée à la vanille;1.204,50 €;2.400',
      '7;Pâté de campagne;3,2;9,00',
      ';;;',
    );
    const sheet = iconv.encode(text, 'windows-1252');
    const refusal = await refusalOf(importSheet(seller, sheet));
    expect(refusal.code).toBe('columns_needed');
    expect(refusal.details).toMatchObject({ headings: [{ title: 'Réf', sample: '007' }, {}, {}, {}] });

    const columns = JSON.stringify({ sku: 'Réf', name: 1, unitPrice: 'prix', stock: 'Quantité' });
    expect(await importSheet(seller, sheet, { columns })).toMatchObject({
      rejected: [],
      notices: [{ row: 3, message: expect.stringContaining('"Crème"') }],
    });
    expect(await productsBySku(seller)).toMatchObject({
      '007': { name: 'Crème brûlée à la vanille', unitPrice: '1204.50', stock: 2400 },
      '7': { unitPrice: '3.20', stock: 9 },
    });
  });

  test('letters that had to be guessed are pointed out as they were read', async () => {
    const seller = await server.newSeller();
    const text = lines('SKU,Name,Price,Stock', 'A,Mug,1.00,5', 'B,Piñata,1.00,5');
    const { notices } = await importSheet(seller, iconv.encode(text, 'windows-1252'));
    const { name } = (await productsBySku(seller)).B!;
    expect(notices).toEqual([{ row: 3, message: expect.stringContaining(`If "${name}" is wrong`) }]);
    expect(await importSheet(await server.newSeller(), text)).toMatchObject({ created: 2, notices: [] });
  });

  test('full-width digits and signs', async () => {
    const seller = await server.newSeller({ currency: 'JPY' });
    await importSheet(seller, lines('\uFEFFSKU,Name,Price,Stock', 'A,抹茶茶碗,￥１，２００,３５'));
    expect((await productsBySku(seller)).A).toMatchObject({ name: '抹茶茶碗', unitPrice: '1200', stock: 35 });
  });

  test('a number that could mean two things waits for the decimal mark', async () => {
    const seller = await server.newSeller({ currency: 'KWD' });
    const sheet = lines('SKU;Name;Price', 'A;Date syrup;1,250');
    expect(await importSheet(seller, sheet)).toMatchObject({ created: 0, needsDecimalMark: true });
    await importSheet(seller, sheet, { decimalMark: ',' });
    expect((await productsBySku(seller)).A?.unitPrice).toBe('1.250');
  });

  test("Shopify's variants become products, and its image rows none", async () => {
    const seller = await server.newSeller();
    const sheet = lines(
      'Handle,Title,Body (HTML),Type,Option1 Value,Option2 Value,Variant SKU,Variant Inventory Qty,Variant Price,Image Src',
      'throw,Wool throw,<h2>Warm</h2><p>Soft &amp; light</p>,Blankets,Grey,Large,T-G,4,30.00,',
      'throw,,,,Blue,Small,T-B,2,24.00,',
      'throw,,,,,,,,,throw-back.jpg',
      'peg,Oak peg,,,Default Title,,P,9,1.10,',
    );
    const report = await importSheet(seller, sheet);
    expect(report).toMatchObject({ created: 3, rejected: [] });
    expect(report.notices[0]?.message).toBe(
      'There is no category "Blankets", so this product is in Kitchen.',
    );
    expect(await productsBySku(seller)).toMatchObject({
      'T-G': { name: 'Wool throw - Grey / Large', stock: 4 },
      'T-B': { name: 'Wool throw - Blue / Small', unitPrice: '24.00', description: 'Warm\n\nSoft & light' },
      P: { name: 'Oak peg' },
    });
  });

  test("WooCommerce's variations take their parent's category and description", async () => {
    const seller = await server.newSeller();
    const hats = await server.marketplace(categoryApi.create, { body: { name: 'Hats' } });
    const sheet = lines(
      'ID,Type,SKU,Name,Description,In stock?,Stock,Low stock amount,Sale price,Regular price,Categories,Parent',
      '8,variable,CAP,Cap,<b>Cotton</b>\\nOne size,1,,,,,Clothing > Hats,',
      '9,variation,CAP-R,Cap - Red,,1,40,8,5,7.5,,CAP',
    );
    expect(await importSheet(seller, sheet)).toMatchObject({ created: 1, rejected: [] });
    expect((await productsBySku(seller))['CAP-R']).toMatchObject({
      categoryId: hats.id,
      description: 'Cotton\nOne size',
      stock: 40,
      lowStockThreshold: 8,
      unitPrice: '7.50',
    });
  });

  test('a workbook keeps text as text and reads numbers exactly', async () => {
    const seller = await server.newSeller();
    const rows = [
      ['Spring list'],
      [],
      ['SKU', 'Name', 'Price', 'Qty'],
      ['0017', 'Tin', 0.1 + 0.2, 1200],
      [17, 'Lid', 1.005, 1],
    ];
    expect((await importSheet(seller, workbook(rows))).rejected).toMatchObject([{ row: 5 }]);
    expect((await productsBySku(seller))['0017']).toMatchObject({ unitPrice: '0.30', stock: 1200 });
  });
});

describe('a file that is refused whole', async () => {
  const seller = await server.newSeller();
  test.each<[string, () => string | Uint8Array, string]>([
    ['no bytes', () => '', 'is empty'],
    ['no rows', () => ',,\n\n', 'is empty'],
    ['a picture', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'CSV'],
    ['an open quote', () => 'SKU,Name\nA,"Open\nB,Next', 'Row 2'],
    ['two price columns', () => 'SKU,Price,Price\nA,1,2', 'Two columns'],
    ['a cut workbook', () => workbook([['SKU', 'Name']]).subarray(0, 200), 'cannot be read'],
    ['too many bytes', () => Buffer.alloc(SHEET_LIMITS.bytes + 1, 'a'), '10 MB'],
    ['too many rows', () => `SKU,Stock${'\nA,1'.repeat(SHEET_LIMITS.rows + 1)}`, '25,000 rows'],
    ['a workbook that unpacks too far', () => workbookOf(' '.repeat(SHEET_LIMITS.unpackedBytes)), '50 MB'],
    ['a stray far cell', () => workbookOf('<row r="900000"><c r="XFD900000"><v>1</v></c></row>'), 'cells'],
  ])('%s', async (_name, content, cause) => {
    expect((await refusalOf(importSheet(seller, content()))).message).toContain(cause);
  });

  test.each(['{', '{"colour": 1}', '{"sku": 9}', '{"sku": 0, "name": 0}'])(
    'the columns %s',
    async (columns) => {
      expect((await refusalOf(importSheet(seller, 'SKU,Name\nA,Anvil', { columns }))).status).toBe(400);
    },
  );
});
