import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { orderApi } from '@seller-console/domain/orders';
import { test } from 'vitest';
import { DESKTOP, expect, journeys, PHONE } from './support/browser';

const app = await journeys();

const button = (within: Page | Locator, name: string) => within.getByRole('button', { name, exact: true });
const segment = (page: Page, name: string) => page.getByRole('tab', { name });

test('check 4: an order of 3 against a stock of 2 is blocked, and accepted once the buyer lowers it', async () => {
  const seller = await app.newSeller();
  const mugs = await seller.product({ name: 'Mugs', stock: 2 });
  const order = await seller.order([[mugs, 3]]);
  const page = await app.open(seller, '/orders');

  await expect(page.getByText('Short of stock', { exact: true })).toBeVisible();
  await button(page, `Accept order #${order.number}`).click();
  const sheet = page.getByRole('dialog', { name: 'Not enough stock' });
  await expect(sheet.getByText('3 needed, 2 available')).toBeVisible();
  expect(await seller.stockOf(mugs)).toBe(2);
  await button(sheet, 'Close').click();
  await page.getByText(`#${order.number}`, { exact: true }).click();
  await expect(page.getByText('3 needed, 2 available')).toBeVisible();

  await app.marketplace(orderApi.amend, {
    params: { id: order.id },
    body: { lines: [{ id: order.lines[0]!.id, qty: 2 }] },
  });
  await expect(page.getByText('Mugs: 3 → 2').first()).toBeVisible();
  await button(page, 'Accept').click();
  await button(page, 'Accept the new quantities').click();
  await expect(button(page, 'Mark shipped')).toBeVisible();
  expect(await seller.stockOf(mugs)).toBe(0);
});

test('check 5: a processing order that is cancelled moves to Cancelled and gives its stock back', async () => {
  const seller = await app.newSeller();
  const mugs = await seller.product({ stock: 10 });
  const order = await seller.order([[mugs, 4]]);
  await seller.api(orderApi.accept, { params: { id: order.id } });
  const page = await app.open(seller, '/orders?status=processing');

  await page.getByText(`#${order.number}`, { exact: true }).click();
  await button(page, 'Cancel order').click();
  await page.getByLabel('Reason for the buyer').fill('The pallet was damaged');
  await button(page, 'Cancel this order').click();
  await expect(page.getByText(`Order #${order.number} cancelled`)).toBeVisible();
  await page.goBack();
  await segment(page, 'Cancelled (1)').click();
  await expect(page.getByText(`#${order.number}`, { exact: true })).toBeVisible();
  expect(await seller.stockOf(mugs)).toBe(10);
});

test('sixty orders are accepted in two taps, and pasted rows ship or stay for another try', async () => {
  const seller = await app.newSeller();
  const mugs = await seller.product({ stock: 60 });
  const first = await seller.order([[mugs, 1]]);
  await Promise.all(Array.from({ length: 60 }, () => seller.order([[mugs, 1]])));
  const page = await app.open(seller, '/orders');

  await button(page, 'Select in stock').click();
  await button(page, 'Accept 60').click();
  await expect(segment(page, 'Placed (1)')).toBeVisible();
  await segment(page, 'Processing (60)').click();

  await button(page, 'Ship many').click();
  const rows = page.getByLabel('Orders and tracking numbers');
  await rows.fill(`${first.number}\t1Z999\tUPS\nPO-404\t1Z000`);
  await button(page, 'Ship 2 orders').click();
  await expect(page.getByText('There is no order PO-404.')).toBeVisible();
  await expect(rows).toHaveValue('PO-404\t1Z000');
  expect(await seller.api(orderApi.get, { params: { id: first.id } })).toMatchObject({
    trackingNo: '1Z999',
    carrier: 'UPS',
  });
});

test('a desktop works from the keyboard, and exports and prints names as text', async () => {
  const seller = await app.newSeller();
  const mugs = await seller.product({ name: '<b>x</b>' });
  const [first, second] = [
    await seller.order([[mugs, 1]]),
    await seller.order([[mugs, 2]], { buyerCompany: '=1+1' }),
  ];
  const page = await app.open(seller, '/orders', { viewport: DESKTOP });
  const opened = (number: string) => page.getByRole('heading', { name: `Order #${number}`, exact: true });

  await expect(opened(first.number)).toBeVisible();
  await page.keyboard.press('a');
  await expect(segment(page, 'Placed (1)')).toBeVisible();
  await expect(button(page, 'Mark shipped')).toBeVisible();
  await page.keyboard.press('s');
  await expect(page.getByLabel('Tracking number')).toBeFocused();
  await page.keyboard.type('jack123\n');
  await expect(segment(page, 'Shipped (1)')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('j');
  await expect(opened(second.number)).toBeVisible();

  await page.keyboard.press('p');
  await expect(page.frameLocator('#print-frame').locator('tbody')).toContainText('<b>x</b>');
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain("'=1+1");

  await page.getByLabel('Search orders').fill('jack123');
  await button(page, 'Look in all orders').click();
  await expect(opened(first.number)).toBeVisible();
});

test('an order of 1,112 lines draws only the lines in sight, and any line can be found', async () => {
  const seller = await app.newSeller();
  const [mugs, bowls] = [await seller.product({ name: 'Mugs' }), await seller.product({ name: 'Bowls' })];
  const order = await seller.order(Array.from({ length: 1112 }, (_, n) => [n === 1111 ? bowls : mugs, 1]));
  const page = await app.open(seller, `/orders/${order.id}`);

  await button(page, 'Show all 1,112 lines').click();
  const search = page.getByLabel('Find a name or SKU');
  await expect(search).toBeVisible();
  expect(await page.getByText('Mugs', { exact: true }).count()).toBeLessThan(100);
  await search.fill('bowl');
  await expect(page.getByText('Bowls', { exact: true })).toBeVisible();
});

test('a blocked accept is restocked and accepted without leaving the list', async () => {
  const seller = await app.newSeller();
  const mugs = await seller.product({ name: 'Mugs', stock: 2 });
  const order = await seller.order([[mugs, 3]]);
  const page = await app.open(seller, '/orders');

  await button(page, `Accept order #${order.number}`).click();
  await button(page, 'Adjust stock of Mugs').click();
  await page.getByLabel('Units to add').fill('10');
  await button(page, 'Save').click();
  await button(page, 'Accept').click();
  await expect(segment(page, 'Processing (1)')).toBeVisible();
  expect(await seller.stockOf(mugs)).toBe(9);
});

test('the next order is offered the same carrier, and a toast leaves the header and the buttons free', async () => {
  const seller = await app.newSeller();
  const mugs = await seller.product();
  const [first, second] = [await seller.order([[mugs, 1]]), await seller.order([[mugs, 1]])];
  for (const { id } of [first, second]) await seller.api(orderApi.accept, { params: { id } });
  const page = await app.open(seller, '/orders?status=processing');

  await button(page, `Ship order #${first.number}`).click();
  await page.getByLabel('Tracking number').fill('1Z999');
  await page.getByRole('radio', { name: 'UPS' }).click();
  await button(page, 'Mark shipped').click();
  await button(page, 'Dismiss').hover();
  const toast = (await page.getByRole('alert').boundingBox())!;
  const tabs = (await page.getByRole('navigation').boundingBox())!;
  expect(toast.y).toBeGreaterThan(tabs.y / 2);
  expect(toast.y + toast.height).toBeLessThan(tabs.y);

  await button(page, `Ship order #${second.number}`).click();
  await expect(page.getByLabel('Carrier (optional)')).toHaveValue('UPS');
});

test('a phone scrolls the chosen segment into sight', async () => {
  const page = await app.open(await app.newSeller(), '/orders?status=all');
  await expect(segment(page, 'All (0)')).toBeInViewport({ ratio: 0.9 });
});

test('selected orders ship one after another from a scanner, and leave the selection as they go', async () => {
  const seller = await app.newSeller();
  const mugs = await seller.product();
  const orders = [];
  for (const qty of [1, 2, 3]) orders.push(await seller.order([[mugs, qty]]));
  for (const { id } of orders) await seller.api(orderApi.accept, { params: { id } });
  const page = await app.open(seller, '/orders?status=processing');

  await button(page, 'Select all').click();
  await button(page, 'Ship 3').click();
  const scanned = orders.slice(0, 2);
  for (const { number } of scanned) {
    const sheet = page.getByRole('dialog', { name: `Ship order #${number}` });
    await expect(sheet.getByLabel('Tracking number')).toBeFocused();
    await page.keyboard.type(`1Z${number}\n`);
  }
  await expect(button(page, 'Mark shipped')).toBeVisible();
  await button(page, 'Close').click();
  await expect(button(page, 'Ship 1')).toBeVisible();
  for (const { id, number } of scanned)
    expect(await seller.api(orderApi.get, { params: { id } })).toMatchObject({ trackingNo: `1Z${number}` });
});

test('turning a tablet keeps an open sheet and what was typed in it', async () => {
  const page = await app.open(await app.newSeller(), '/orders', { viewport: DESKTOP });
  await button(page, 'Filter').click();
  await page.getByLabel('Placed on or after').fill('2030-01-02');
  await page.setViewportSize(PHONE);
  await expect(page.getByText('Catalogue')).toBeHidden();
  await expect(page.getByLabel('Placed on or after')).toHaveValue('2030-01-02');
});
