import { addDays, today } from '@seller-console/domain';
import { featuringApi, MAX_FEATURED } from '@seller-console/domain/featuring';
import { catalogueApi } from '@seller-console/domain/products';
import type { Page } from '@playwright/test';
import { describe, test } from 'vitest';
import type { TestSeller } from '../apps/server/test/support/marketplace';
import { DESKTOP, expect, journeys, PHONE } from './support/browser';

const app = await journeys();

async function sellerWith(names: string[], featured: number): Promise<TestSeller> {
  const seller = await app.newSeller();
  const products = await Promise.all(names.map((name) => seller.product({ name })));
  const productIds = products.slice(0, featured).map(({ id }) => id);
  await seller.api(featuringApi.replace, { body: { productIds } });
  return seller;
}

/** Home in a second window, and the marketplace's catalogue, both come to show this shelf. */
async function expectShelf(seller: TestSeller, home: Page, names: string[]): Promise<void> {
  const pictures = home.getByRole('button').filter({ hasText: '$10.00' });
  await expect(pictures).toHaveText(names.map((name) => new RegExp(`${name}\\$10`)));
  const { items } = await app.marketplace(catalogueApi.list, { query: { sellerId: seller.id } });
  expect(items.filter((item) => item.featured).map((item) => item.name)).toEqual(names);
}

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

describe.each([
  ['a phone', PHONE],
  ['a desktop', DESKTOP],
])('on %s', (_device, viewport) => {
  test('feature, reorder, undo and pause, each seen on Home elsewhere and in the catalogue', async () => {
    const seller = await sellerWith(['Apron', 'Bowl', 'Candle'], 1);
    const home = await app.open(seller, '/', { viewport });
    const page = await app.open(seller, '/products', { viewport });
    await page.getByRole('switch', { name: 'Feature Bowl' }).click();
    await expectShelf(seller, home, ['Apron', 'Bowl']);

    await page.goto('/featured');
    await button(page, 'Add to shelf').click();
    await page.getByRole('dialog').getByText('Candle').click();
    await expectShelf(seller, home, ['Apron', 'Bowl', 'Candle']);

    await button(page, 'Move Apron down').focus();
    await page.keyboard.press('Enter');
    await expect(page.getByText('2. Apron')).toBeVisible();
    await page.keyboard.press('Enter');
    await expectShelf(seller, home, ['Bowl', 'Candle', 'Apron']);

    await page.getByTestId('drag-handle').nth(2).hover();
    await page.mouse.down();
    await page
      .getByText('1. Bowl')
      .boundingBox()
      .then((box) => page.mouse.move(box!.x, box!.y, { steps: 8 }));
    await page.mouse.up();
    await expectShelf(seller, home, ['Apron', 'Bowl', 'Candle']);

    await button(page, 'Remove Bowl').click();
    await button(page, 'Undo').click();
    await expect(page.getByText('2. Bowl')).toBeVisible();
    await button(page, 'No end date: change for Bowl').click();
    await page.getByRole('radio', { name: 'In 7 days' }).click();
    await button(page, 'Save').click();
    await expect(button(page, /^Until .* Bowl$/)).toBeVisible();
    const { items } = await seller.api(featuringApi.list, {});
    expect(items[1]).toMatchObject({ name: 'Bowl', endsOn: addDays(today('America/New_York'), 7) });

    await page.goto(`/products/${items[0]!.id}`);
    await button(page, 'Pause').click();
    await expectShelf(seller, home, ['Bowl', 'Candle']);
  });

  test('a full shelf offers a swap, and a row dragged to the edge scrolls to the end', async () => {
    const mugs = Array.from({ length: MAX_FEATURED }, (_, index) => `Mug ${index + 1}`);
    const seller = await sellerWith([...mugs, 'Apron'], MAX_FEATURED);
    const home = await app.open(seller, '/', { viewport });
    const page = await app.open(seller, '/products', { viewport });
    await page.getByRole('switch', { name: 'Feature Apron' }).click();
    await button(page, 'Swap').click();
    await button(page, 'Swap out Mug 1').click();
    await expectShelf(seller, home, ['Apron', ...mugs.slice(1)]);

    await page.getByTestId('drag-handle').first().hover();
    await page.mouse.down();
    await page.mouse.move(viewport.width / 3, viewport.height - 10, { steps: 8 });
    await expect(page.getByText('The figures show what sold')).toBeInViewport();
    await page.mouse.up();
    await expectShelf(seller, home, [...mugs.slice(1), 'Apron']);
  });
});
