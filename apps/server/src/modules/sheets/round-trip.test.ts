import { orderApi } from '@seller-console/domain/orders';
import { productApi } from '@seller-console/domain/products';
import { sheetApi } from '@seller-console/domain/sheets';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import type { TestSeller } from '../../../test/support/marketplace';
import { importSheet, productsBySku } from '../../../test/support/sheets';
import { testServer } from '../../../test/support/test-server';

const server = await testServer();

const exportSheet = async (seller: TestSeller): Promise<string> =>
  String(await seller.api(sheetApi.export, {}));

function edited(sheet: string, cells: Record<string, string | number>): string {
  const { data } = Papa.parse<object>(sheet, { header: true, skipEmptyLines: true });
  return Papa.unparse(data.map((row) => ({ ...row, ...cells })));
}

async function shop(stock: number) {
  const seller = await server.newSeller();
  const product = await seller.product({ sku: '0017', stock, description: 'Boxed' });
  return {
    seller,
    product,
    now: () => seller.api(productApi.get, { params: { id: product.id } }),
    sell: (qty: number) => seller.deliveredOrder([[product, qty]]),
    accept: async (qty: number) =>
      seller.api(orderApi.accept, { params: { id: (await seller.order([[product, qty]])).id } }),
    reprice: (unitPrice: string) =>
      seller.api(productApi.update, { params: { id: product.id }, body: { unitPrice } }),
  };
}

describe('an exported sheet', () => {
  test.each(['USD', 'JPY', 'KWD'])(
    'in %s keeps formulas as text and imports back unchanged',
    async (currency) => {
      const [seller, other] = [await server.newSeller({ currency }), await server.newSeller({ currency })];
      const unitPrice = currency === 'KWD' ? '3.702' : '1849';
      for (const text of ['=1+1', "'=quoted", '<b>x</b>', '0017', '-12', '@at, "q"; é', '="17"', "'plain"]) {
        await seller.product({ name: text, sku: text, description: `${text}\nline two`, unitPrice });
      }
      const sheet = await exportSheet(seller);
      expect(sheet).toContain(`"'=1+1"`);
      expect(await importSheet(seller, sheet)).toMatchObject({
        created: 0,
        updated: 0,
        unchanged: 8,
        rejected: [],
      });

      await importSheet(other, sheet);
      const contents = async (owner: TestSeller) =>
        Object.values(await productsBySku(owner)).map((p) => [
          p.sku,
          p.name,
          p.description,
          p.unitPrice,
          p.stock,
        ]);
      expect(await contents(other)).toEqual(await contents(seller));
    },
  );

  test('undoes neither a sale nor an edit made since the export', async () => {
    const { seller, now, sell, reprice } = await shop(20);
    const sheet = await exportSheet(seller);
    await sell(6);
    await reprice('12.00');
    await importSheet(seller, edited(sheet, { Name: 'Renamed', Description: '' }));
    expect(await now()).toMatchObject({ name: 'Renamed', description: '', unitPrice: '12.00', stock: 14 });
  });

  test('applies an edit once, even when it is sent twice at the same moment', async () => {
    const { seller, now, sell, reprice } = await shop(20);
    const sheet = edited(await exportSheet(seller), { Stock: 30, 'Unit price (USD)': '11.00' });
    await sell(6);
    await Promise.all([importSheet(seller, sheet), importSheet(seller, sheet)]);
    expect(await now()).toMatchObject({ unitPrice: '11.00', stock: 24 });
    await reprice('13.00');
    expect(await importSheet(seller, sheet)).toMatchObject({ updated: 0, unchanged: 1 });
  });

  test('leaves the last edit less the sales, whatever their order', async () => {
    const events = fc.array(
      fc.oneof(
        fc.record({ sell: fc.integer({ min: 1, max: 9 }) }),
        fc.record({ type: fc.integer({ min: 101, max: 104 }) }),
      ),
      { maxLength: 6 },
    );
    const property = fc.asyncProperty(events, async (steps) => {
      const { seller, now, sell } = await shop(100);
      const sheet = await exportSheet(seller);
      let [typed, sold] = [100, 0];
      for (const step of steps) {
        if ('sell' in step) await sell(step.sell).then(() => (sold += step.sell));
        else await importSheet(seller, edited(sheet, { Stock: (typed = step.type) }));
      }
      expect((await now()).stock).toBe(typed - sold);
    });
    await fc.assert(property, { seed: 3, numRuns: 8 });
  });

  test('takes a shelf count, less the goods that were waiting to ship', async () => {
    const { seller, now, sell, accept } = await shop(20);
    await accept(5);
    const sheet = await exportSheet(seller);
    await sell(2);
    await importSheet(seller, edited(sheet, { 'Counted on shelf': 19 }));
    expect((await now()).stock).toBe(12);
  });

  test('still finds 0017 after a spreadsheet has made it 17', async () => {
    const { seller, now } = await shop(20);
    const sheet = edited(await exportSheet(seller), { SKU: '17', Stock: 21 });
    const namesake = await seller.product({ sku: '17', stock: 5 });
    await importSheet(seller, sheet);
    expect([(await now()).stock, await seller.stockOf(namesake)]).toEqual([21, 5]);
  });

  test.each([
    [{ Stock: 0 }, 'only 14 are left'],
    [{ SKU: 'COPY' }, 'exported for SKU "0017"'],
    [{ 'Export ref': 'x1' }, 'was changed'],
    [{ Stock: 25, 'Counted on shelf': 26 }, 'not both'],
  ])('rejects the edit %j', async (cells, cause) => {
    const { seller, sell } = await shop(20);
    const sheet = edited(await exportSheet(seller), cells);
    await sell(6);
    expect((await importSheet(seller, sheet)).rejected[0]?.message).toContain(cause);
  });
});

describe("a sheet of the seller's own", () => {
  test('is a shelf count, lowered by accepted goods', async () => {
    const { seller, now, accept } = await shop(20);
    await accept(6);
    expect((await importSheet(seller, 'SKU,Stock\n0017,5')).rejected[0]?.message).toContain('need 6');
    await importSheet(seller, 'SKU,Stock\n0017,18');
    expect((await now()).stock).toBe(12);
  });

  test('imported again does not bring back what was sold, unless it is a new count', async () => {
    const { seller, now, sell } = await shop(20);
    await importSheet(seller, 'SKU,Stock\n0017,20');
    await sell(6);
    const mended = 'SKU,Stock,Name\n0017,20,Better name';
    expect(await importSheet(seller, mended)).toMatchObject({ updated: 1, repeatedCounts: 1 });
    expect((await now()).stock).toBe(14);
    await importSheet(seller, mended, { recount: true });
    expect((await now()).stock).toBe(20);
  });
});
