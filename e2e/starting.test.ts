import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { test } from 'vitest';
import { DESKTOP, expect, journeys } from './support/browser';

const app = await journeys();

const MOST_SCRIPT_BYTES = 560_000;
const MOST_ASSET_BYTES = 2_000_000;
const LATER_CODE = '**/later-code-*.js';

test('Home shows on its own code, without zod, and three requests', async () => {
  const page = await app.open(await app.newSeller(), '/api/health');
  await page.route(LATER_CODE, () => undefined);
  const scripts: Promise<Buffer>[] = [];
  const calls: string[] = [];
  page.on('response', (response) => {
    const type = response.request().resourceType();
    if (type === 'script') scripts.push(response.body());
    if (type === 'xhr') calls.push(new URL(response.url()).pathname);
  });
  await page.goto('/', { waitUntil: 'commit' });

  await expect(page.getByText("Today's sales")).toBeVisible();
  await expect.poll(() => calls.sort()).toEqual(['/api/account', '/api/auth/refresh', '/api/home']);
  const code = await Promise.all(scripts);
  expect(code.filter((script) => script.includes('$ZodError'))).toHaveLength(0);
  const sizes = code.map((script) => gzipSync(script, { level: 9 }).length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(MOST_SCRIPT_BYTES);
});

test('only the fonts in use are shipped, and they load', async () => {
  const folder = path.resolve(import.meta.dirname, '../dist/web/assets');
  const sizes = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(ttf|png)$/.test(name))
    .map((name) => statSync(path.join(folder, name)).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(MOST_ASSET_BYTES);

  const page = await app.open(await app.newSeller(), '/', { viewport: DESKTOP });
  const loaded = `[...document.fonts].filter((font) => font.status === 'loaded').map((font) => font.family).sort()`;
  await expect
    .poll(() => page.evaluate(loaded))
    .toEqual(['Poppins400', 'Poppins500', 'Poppins600', 'Poppins700', 'ionicons']);
});

test('when the rest of the app fails to download, it is fetched again and updates go live', async () => {
  const seller = await app.newSeller();
  const mugs = await seller.product({ name: 'Mugs', stock: 10 });
  const page = await app.open(seller, '/api/health');
  await page.route(LATER_CODE, (route) => route.abort(), { times: 1 });
  const failed = page.waitForEvent('requestfailed');
  await page.goto('/');
  await failed;

  await seller.order([[mugs, 1]]);
  await expect(page.getByRole('link', { name: 'Orders, 1' })).toBeVisible();
});

test('a tab that is drawn ahead fetches nothing until it is opened', async () => {
  const page = await app.open(await app.newSeller(), '/api/health');
  const listings: string[] = [];
  page.on('request', (request) => {
    if (/\/api\/(products|orders|threads)/.test(request.url())) listings.push(request.url());
  });
  await page.goto('/');
  await expect(page.locator('h1', { hasText: 'Inbox' })).toBeAttached();
  expect(listings).toEqual([]);

  await page.getByRole('link', { name: 'Inbox' }).click();
  await expect.poll(() => listings.join()).toContain('/api/threads');
});
