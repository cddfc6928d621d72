import { test } from 'vitest';
import { expect, journeys } from './support/browser';

const app = await journeys();

test('a list is where it was left, after Back and after a visit to another tab', async () => {
  const seller = await app.newSeller();
  for (let number = 10; number < 50; number++) await seller.product({ name: `Mug ${number}` });
  const page = await app.open(seller, '/products');
  const row = page.getByRole('button', { name: /Mug 30/ });
  await page
    .getByRole('button', { name: /Mug \d/ })
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [100], timeout: 20_000 });

  await row.click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Mug 30');
  await expect(page.getByText('Inbox', { exact: true }).filter({ visible: true })).toHaveCount(0);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(row).toBeInViewport();

  await page.getByRole('link', { name: 'Home' }).click();
  await page.getByRole('link', { name: 'Products' }).click();
  await expect(row).toBeInViewport();
});
