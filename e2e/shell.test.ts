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
