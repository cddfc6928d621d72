import { randomBytes } from 'node:crypto';
import { formatAmount, today } from '@seller-console/domain';
import { sql } from 'kysely';
import type { csvFile, CsvRow } from '../../platform/http/csv';
import type { SellerScope } from '../../platform/seller-scope';
import { HEADINGS } from './headings';
import { writeStamp } from './stamps';
import { readProducts, type StoredProduct } from './stored';

const BATCH = 1000;

export function productSheet(scope: SellerScope): Parameters<typeof csvFile>[1] {
  const { id: sellerId, currency, timeZone } = scope.seller;
  const exportId = randomBytes(6).toString('base64url');
  const columns: [heading: string, cell: (product: StoredProduct) => CsvRow[number]][] = [
    [HEADINGS.sku, (product) => product.sku],
    [HEADINGS.name, (product) => product.name],
    [HEADINGS.category, (product) => product.category],
    [`${HEADINGS.unitPrice} (${currency})`, (product) => formatAmount(product.unitPrice, currency)],
    [HEADINGS.moq, (product) => product.moq],
    [HEADINGS.lowStockThreshold, (product) => product.lowStockThreshold],
    [HEADINGS.stock, (product) => product.stock],
    ['Accepted to ship', (product) => product.toShip],
    [HEADINGS.counted, () => null],
    ['Status', (product) => product.status],
    [HEADINGS.description, (product) => product.description],
    [HEADINGS.stamp, (product) => writeStamp(exportId, sellerId, product)],
  ];

  async function* batches(): AsyncGenerator<CsvRow[]> {
    let after: string | undefined = '';
    while (after !== undefined) {
      const selection = sql`status <> 'archived' and sku_key > ${after} order by sku_key limit ${BATCH}`;
      const products: StoredProduct[] = await readProducts(scope, selection);
      yield products.map((product) => columns.map(([, cell]) => cell(product)));
      after = products[BATCH - 1]?.skuKey;
    }
  }
  return {
    name: `products-${today(timeZone)}.csv`,
    headings: columns.map(([heading]) => heading),
    batches: batches(),
  };
}
