import type { Locator, Page } from '@playwright/test';
import { test } from 'vitest';
import { earningSeller } from '../apps/server/test/support/payouts';
import { DESKTOP, expect, journeys, PHONE } from './support/browser';
import { enlargeText } from './support/large-text';

const app = await journeys();

const MOST_TABS = 120;

/** Tabs to a control, sees that it is in sight with a focus ring, and presses a key on it. */
async function use(control: Locator, key: 'Enter' | 'Space'): Promise<void> {
  const { keyboard } = control.page();
  const focused = () => control.evaluate((element) => element === document.activeElement);
  for (let tabs = 0; tabs < MOST_TABS && !(await focused()); tabs++) await keyboard.press('Tab');
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await keyboard.press(key);
}

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test.each([
  ['on a desktop', DESKTOP],
  ['at 200% zoom', { width: 640, height: 400 }],
  ['on a phone with text at 200%', PHONE],
])('the keyboard alone accepts, ships, adjusts stock and opens a payout %s', async (_, viewport) => {
  const seller = await earningSeller(app);
  await seller.earn('90');
  await seller.schedule('2030-02-05');
  const mugs = await seller.product({ name: 'Mugs', stock: 10 });
  const { number } = await seller.order([[mugs, 4]]);
  const page = await app.open(seller, '/api/health', { viewport });
  await (viewport === PHONE ? enlargeText(page) : page.goto('/'));
  const link = (name: string) => page.getByRole('link', { name });
  async function openSection(name: string): Promise<void> {
    if (viewport === DESKTOP) return use(link(name), 'Enter');
    await use(link('Home'), 'Enter');
    await use(page.getByRole('button', { name: new RegExp(`^\\W*${name}`) }), 'Enter');
  }

  await use(link('Orders'), 'Enter');
  await use(page.getByRole('checkbox', { name: `Select order #${number}` }), 'Space');
  await use(button(page, 'Accept 1'), 'Space');
  await use(page.getByRole('tab', { name: 'Processing (1)' }), 'Space');
  await use(page.getByRole('button', { name: `Ship order #${number}` }), 'Enter');
  await expect(page.getByLabel('Tracking number')).toBeFocused();
  await page.keyboard.type('1Z999');
  await use(page.getByRole('radio', { name: 'UPS' }), 'Space');
  await expect(page.getByRole('radio', { name: 'UPS' })).toBeChecked();
  await use(button(page, 'Mark shipped').last(), 'Enter');
  await expect(page.getByRole('tab', { name: 'Shipped (1)' })).toBeVisible();

  await openSection('Inventory');
  const adjust = button(page, 'Adjust stock of Mugs');
  await use(adjust, 'Enter');
  await expect(page.getByLabel('Units to add')).toBeFocused();
  await page.keyboard.type('5');
  await use(button(page, 'Save'), 'Enter');
  await expect(page.getByText('Mugs: 11 in stock')).toBeVisible();
  await expect(adjust).toBeFocused();

  if (viewport !== DESKTOP) await use(button(page, 'Back'), 'Enter');
  await openSection('Payments');
  await use(button(page, /Next payout.*\$90\.00/), 'Enter');
  await expect(page.getByText('Orders in this payout')).toBeVisible();
});

test('the keyboard does not wander into a tab that is out of sight', async () => {
  const page = await app.open(await app.newSeller(), '/');
  await use(page.getByRole('link', { name: 'Orders' }), 'Enter');
  await expect(page.getByRole('heading', { name: 'Orders', exact: true })).toBeVisible();
  for (let tabs = 0; tabs < 30; tabs++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
});

test('Space works a switch', async () => {
  const seller = await app.newSeller();
  await seller.product({ name: 'Mugs' });
  const star = (await app.open(seller, '/products')).getByRole('switch', { name: 'Feature Mugs' });
  await use(star, 'Space');
  await expect(star).toBeChecked();
});
