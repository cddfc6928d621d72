import { productApi, type Product } from '@seller-console/domain/products';
import { sheetApi, type ImportReport } from '@seller-console/domain/sheets';
import { strToU8, zipSync } from 'fflate';
import type * as z from 'zod';
import type { TestSeller } from './marketplace';

export type SheetOptions = z.input<typeof sheetApi.import.body> & { dryRun?: boolean };

export function importSheet(
  seller: TestSeller,
  content: string | Uint8Array,
  { dryRun, ...body }: SheetOptions = {},
): Promise<ImportReport> {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return seller.api(sheetApi.import, { query: { dryRun }, body, files: [{ name: 'sheet', bytes }] });
}

export async function productsBySku(seller: TestSeller): Promise<Record<string, Product>> {
  const { items } = await seller.api(productApi.list, { query: { limit: 200 } });
  return Object.fromEntries(items.map((product) => [product.sku, product]));
}

/** The smallest workbook that holds this content of `<sheetData>`. */
export function workbookOf(sheetData: string): Uint8Array {
  const schemas = 'http://schemas.openxmlformats.org';
  const relations = `${schemas}/officeDocument/2006/relationships`;
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${relations}"><sheets><sheet name="Stock" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="rId1" Type="${relations}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(`<worksheet><sheetData>${sheetData}</sheetData></worksheet>`),
  });
}

export function workbook(rows: (string | number)[][]): Uint8Array {
  const cell = (value: string | number, address: string): string =>
    typeof value === 'number'
      ? `<c r="${address}"><v>${value}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const row = (values: (string | number)[], number: number): string =>
    `<row r="${number}">${values.map((value, at) => cell(value, String.fromCharCode(65 + at) + number)).join('')}</row>`;
  return workbookOf(rows.map((values, index) => row(values, index + 1)).join(''));
}
