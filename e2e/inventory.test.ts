import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { test } from 'vitest';
import { orderApi } from '@seller-console/domain/orders';
import { DESKTOP, expect, journeys } from './support/browser';

const app = await journeys();

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function chooseSheet(page: Page, text: string): Promise<void> {
  await button(page, 'Import').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'sheet.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('check 3: accepting 6 of 10 with a threshold of 5 leaves 4, flagged low, and an alert arrives', async () => {
  const seller = await app.newSeller();
  const mug = await seller.product({ name: 'Stone mug', stock: 10, lowStockThreshold: 5 });
  const order = await seller.order([[mug, 6]]);
  const page = await app.open(seller, `/orders/${order.id}`);
  await button(page, /^Accept/).click();
  await expect(page.getByText('Stone mug has 4 left.')).toBeVisible();

  await page.goto('/inventory?filter=low');
  await expect(page.getByRole('button', { name: /^Stone mug/ })).toContainText('Low stock');
  await expect(page.getByText('In stock', { exact: true }).locator('..')).toHaveText('In stock4');
});

test('a count allows for accepted goods and keeps a sale made meanwhile', async () => {
  const seller = await app.newSeller();
  const mug = await seller.product({ name: 'Stone mug', stock: 30 });
  await seller.api(orderApi.accept, { params: { id: (await seller.order([[mug, 6]])).id } });
  const page = await app.open(seller, '/inventory');
  await button(page, 'Adjust stock of Stone mug').click();
  await page.getByRole('tab', { name: 'Count' }).click();
  await page.getByLabel('Units on the shelf').fill('28');
  const newStock = page.getByText('New stock').locator('..');
  await expect(newStock).toContainText('22');

  await seller.deliveredOrder([[mug, 5]]);
  await expect(newStock).toContainText('17');
  await button(page, 'Save').click();
  await expect(page.getByText('Stone mug: 17 in stock')).toBeVisible();
  await page.getByRole('button', { name: /^Stone mug/ }).click();
  await expect(page.getByText('Counted 28')).toBeVisible();
  await expect(page.getByText('17 left')).toBeVisible();
});

test('an exported sheet is edited and imported, and a sale made meanwhile stays', async () => {
  const seller = await app.newSeller();
  const mug = await seller.product({ name: '=Stone mug', sku: '0017', stock: 333 });
  const page = await app.open(seller, '/inventory', { viewport: DESKTOP });
  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  const sheet = await readFile(await (await download).path(), 'utf8');
  await seller.deliveredOrder([[mug, 3]]);

  await chooseSheet(page, sheet.replace(',333,', ',433,'));
  await expect(page.getByText('Stock: 330 → 430')).toBeVisible();
  await button(page, 'Import 1 product').click();
  await button(page, 'Done').click();
  await expect(page.getByText('430 units in stock')).toBeVisible();
});

test('the seller matches unknown headings, and sees rejected rows before anything is stored', async () => {
  const page = await app.open(await app.newSeller(), '/inventory');
  await chooseSheet(page, 'Nummer;Naam;Prijs\n007;Houten lepel;1,25\n008;Houten vork;gratis\n');
  for (const [field, column] of [
    ['SKU', 'Nummer'],
    ['Name', 'Naam'],
    ['Unit price', 'Prijs'],
  ]) {
    await button(page, new RegExp(`^${field}:`)).click();
    await button(page, new RegExp(`^${column} `)).click();
  }
  await button(page, 'Preview').click();
  await expect(page.getByText('Unit price "gratis": This is not a number.')).toBeVisible();
  await button(page, 'Import 1 product').click();
  await button(page, 'Done').click();
  await expect(page.getByRole('button', { name: /^Houten lepel/ })).toContainText('Draft');
});
