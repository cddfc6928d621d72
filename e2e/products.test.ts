import type { Page } from '@playwright/test';
import { sellerApi } from '@seller-console/domain/accounts';
import { mediaApi } from '@seller-console/domain/media';
import { offerApi } from '@seller-console/domain/offers';
import { catalogueApi, productApi } from '@seller-console/domain/products';
import sharp from 'sharp';
import { test } from 'vitest';
import { DESKTOP, expect, journeys, PHONE } from './support/browser';

const app = await journeys();

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
const shown = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });

test('check 2: publishing under review is refused with "Awaiting approval", and the product stays a draft', async () => {
  const seller = await app.newSeller({ approved: false });
  const page = await app.open(seller, '/products');
  await expect(shown(page, 'Add your first product')).toBeVisible();
  await button(page, 'Add product').click();
  await field(page, 'Name').fill('Enamel mug');
  await field(page, 'SKU').fill('0017');
  await field(page, 'Unit price (USD)').fill('4.5');
  await field(page, 'Stock').fill('40');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Awaiting approval')).toBeVisible();
  await expect(shown(page, 'Draft')).toBeVisible();

  const { items } = await seller.api(productApi.list, {});
  expect(items).toMatchObject([{ status: 'draft', sku: '0017', unitPrice: '4.50', stock: 40 }]);
  await expect(page).toHaveURL(`/products/${items[0]!.id}`);
  await button(page, 'Back').click();
  await expect(shown(page, '40 in stock')).toBeVisible();
});

test('check 8: an offer that ends before it starts is refused; mended, it prices orders', async () => {
  const seller = await app.newSeller();
  const params = await seller.product({ unitPrice: '100' });
  const page = await app.open(seller, `/products/${params.id}`);
  await page.getByRole('button', { name: /^Offers/ }).click();
  await button(page, 'New offer').click();
  await field(page, 'Discount (%)').fill('95');
  await field(page, 'Start date').fill('2020-03-10');
  await field(page, 'End date').fill('2020-03-09');
  await button(page, 'Save offer').click();
  await expect(shown(page, 'The end date must be after the start date.')).toBeVisible();
  await field(page, 'End date').fill('2199-01-01');
  await button(page, 'Save offer').click();
  await expect(page.getByText('Enter a percentage from 1 to 90')).toBeVisible();
  expect((await seller.api(offerApi.list, { params })).items).toEqual([]);

  await field(page, 'Discount (%)').fill('12.5');
  await button(page, 'Save offer').click();
  await expect(shown(page, '$87.50 each')).toBeVisible();
  expect((await seller.order([[params, 2]])).subtotal).toBe('175.00');
});

test('on a German phone "12,34" and "1.234,56" keep their value, also after saving again', async () => {
  const seller = await app.newSeller({ currency: 'EUR' });
  const params = await seller.product();
  const page = await app.open(seller, `/products/${params.id}`, { locale: 'de-DE' });
  async function save(label: string, typed: string, stored: object): Promise<void> {
    await field(page, label).fill(typed);
    await button(page, 'Save').click();
    await expect(shown(page, 'Saved')).toBeVisible();
    expect(await seller.api(productApi.get, { params })).toMatchObject(stored);
    await page.reload();
  }
  await save('Unit price (EUR)', '12,34', { unitPrice: '12.34' });
  await save('Unit price (EUR)', '1.234,56', { unitPrice: '1234.56' });
  await expect(field(page, 'Unit price (EUR)')).toHaveValue('1234,56');
  await save('Stock', '1.000', { unitPrice: '1234.56', stock: 1000 });

  await field(page, 'Unit price (EUR)').fill('12.34');
  await button(page, 'Save').click();
  await expect(page.getByText('This could be read in two ways')).toBeVisible();
});

test('photos are uploaded upright, reordered, viewed and removed; an unreadable one is named', async () => {
  const seller = await app.newSeller();
  const params = await seller.product();
  const photo = async (width: number, orientation: number) => {
    const image = sharp({ create: { width, height: 200, channels: 3, background: 'teal' } });
    return {
      name: `${width}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await image.withMetadata({ orientation }).jpeg().toBuffer(),
    };
  };
  const broken = { name: 'broken.heic', mimeType: 'image/heic', buffer: Buffer.from('no picture') };
  const page = await app.open(seller, `/products/${params.id}`);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photos').click()]);
  await chooser.setFiles([await photo(300, 1), broken, await photo(400, 6), await photo(500, 1)]);
  await expect(page.getByText('broken.heic was not added')).toBeVisible();

  await button(page, 'Remove photo 3').click();
  await button(page, 'Move photo 2 earlier').click();
  await button(page, 'View photo 1').click();
  await button(page, 'Next photo').click();
  await expect(shown(page, 'Photo 2 of 2')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 2' })).toHaveJSProperty('naturalWidth', 300);
  await button(page, 'Close').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved')).toBeVisible();

  const { imageIds } = await seller.api(productApi.get, { params });
  const sizes = imageIds.map(async (id) =>
    sharp((await seller.api(mediaApi.get, { params: { id } })) as Buffer).metadata(),
  );
  expect(await Promise.all(sizes)).toMatchObject([
    { width: 200, height: 400 },
    { width: 300, height: 200 },
  ]);
});

test.each([PHONE, DESKTOP])(
  'at $width wide, several products are featured together, and one paused',
  async (viewport) => {
    const seller = await app.newSeller();
    for (const name of ['Apron', 'Bowl', 'Whisk']) await seller.product({ name });
    const shelf = async () => {
      const { items } = await app.marketplace(catalogueApi.list, { query: { sellerId: seller.id } });
      return items.filter((item) => item.featured).map((item) => item.name);
    };
    const page = await app.open(seller, '/products', { viewport });
    await button(page, 'Select').click();
    await page.getByRole('checkbox', { name: 'Select Whisk' }).click();
    await page.getByRole('checkbox', { name: 'Select Bowl' }).click();
    await button(page, 'Feature 2 products').click();
    await page.getByRole('radio', { name: 'Featured (2)' }).click();
    await expect(shown(page, 'Apron')).toBeHidden();
    expect(await shelf()).toEqual(['Whisk', 'Bowl']);

    await shown(page, 'Whisk').click();
    await button(page, 'Pause').click();
    await expect(shown(page, 'Paused')).toBeVisible();
    expect(await shelf()).toEqual(['Bowl']);
  },
);

test("the browser's Back asks about unsaved changes, and deleting a product with orders archives it", async () => {
  const seller = await app.newSeller();
  const params = await seller.product({ name: 'Apron' });
  await seller.order([[params, 1]]);
  const page = await app.open(seller, '/products', { viewport: DESKTOP });
  await shown(page, 'Apron').click();
  await field(page, 'Name').fill('Half-typed');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Half-typed');
  await expect(page).toHaveURL(`/products/${params.id}`);

  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, 'Archived Apron')).toBeVisible();
  await page.getByRole('radio', { name: 'Archived (1)' }).click();
  await expect(shown(page, 'Apron')).toBeVisible();
});

test('a picture that is refused an expired token is asked for again with a fresh one', async () => {
  const seller = await app.newSeller();
  const bytes = await sharp({ create: { width: 90, height: 90, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const { ids } = await seller.api(mediaApi.upload, { files: [{ name: 'mug.png', bytes }] });
  const { id } = await seller.product({ imageIds: ids });
  const page = await app.open(seller, `/products/${id}`);
  await button(page, 'View photo 1').waitFor();
  // Two tokens of one sign-in that are made in the same second are the same token.
  await page.waitForTimeout(1500);
  let expired: string | undefined;
  await page.route(/size=full/, (route) => {
    const { authorization } = route.request().headers();
    expired ??= authorization;
    return authorization === expired ? route.fulfill({ status: 401 }) : route.continue();
  });
  await button(page, 'View photo 1').click();
  await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalWidth', 90);
});

test('drafts are published together, and stay selected while that is refused', async () => {
  const seller = await app.newSeller({ approved: false });
  for (const name of ['Apron', 'Bowl', 'Whisk']) await seller.draft({ name });
  const page = await app.open(seller, '/products?filter=draft');
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Publish 3 drafts').waitFor();
  await page.getByRole('checkbox', { name: 'Select Bowl' }).click();
  await button(page, 'Publish 2 drafts').click();
  await expect(shown(page, 'Awaiting approval')).toBeVisible();

  await app.marketplace(sellerApi.setStatus, { params: { id: seller.id }, body: { status: 'active' } });
  await button(page, 'Publish 2 drafts').click();
  await expect(shown(page, '2 products published')).toBeVisible();
  const { items } = await seller.api(productApi.list, { query: { status: 'draft' } });
  expect(items).toMatchObject([{ name: 'Bowl' }]);
});
