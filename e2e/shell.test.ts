import { test } from 'vitest';
import { DESKTOP, expect, journeys } from './support/browser';

const app = await journeys();

test('every screen has an address, and Back and reload work', async () => {
  const page = await app.open(await app.newSeller(), '/', { viewport: DESKTOP });
  const heading = (name: string) => page.getByRole('heading', { name, level: 1 });
  await page.getByRole('link', { name: 'Orders' }).click();
  await expect(page).toHaveURL(/\/orders$/);
  await page.getByRole('link', { name: 'Payments' }).click();
  await expect(heading('Payments')).toBeVisible();
  await page.goBack();
  await expect(heading('Orders')).toBeVisible();
  await page.reload();
  await expect(heading('Orders')).toBeVisible();
});

test('a browser reloads offline, and opens a screen that it has not shown before', async () => {
  const page = await app.open(await app.newSeller(), '/', { serviceWorkers: 'allow' });
  await expect(page.getByText("Today's sales")).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText("Today's sales")).toBeVisible();
  await expect(page.getByText('Showing saved data.')).toBeVisible();
  await page.getByRole('link', { name: 'Products' }).click();
  await expect(page.getByText('Not available offline')).toBeVisible();
});

test('a form is checked without breaking the content policy', async () => {
  const page = await app.open(null, '/api/health');
  const violations: string[] = [];
  await page.exposeFunction('noteViolation', (directive: string) => violations.push(directive));
  await page.addInitScript(
    `addEventListener('securitypolicyviolation', (event) => noteViolation(event.violatedDirective))`,
  );
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByLabel('Password', { exact: true }).pressSequentially('a long password');
  expect(violations).toEqual([]);
});
