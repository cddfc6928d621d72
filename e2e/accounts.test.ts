import type { Page } from '@playwright/test';
import { sellerApi } from '@seller-console/domain/accounts';
import { test } from 'vitest';
import { newAddress } from '../apps/server/test/support/accounts';
import { codeIn, mailFor } from '../apps/server/test/support/mailbox';
import { DESKTOP, expect, journeys } from './support/browser';

const app = await journeys();

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const fill = (page: Page, label: string, text: string) => page.getByLabel(label, { exact: true }).fill(text);

async function enterMailedCode(page: Page, email: string) {
  await button(page, 'Send code').click();
  await expect(page.getByText(`We sent a code to ${email}`)).toBeVisible();
  await fill(page, 'One-time code', codeIn(await mailFor(app.services.settings.DATA_DIR, email)));
}

test('check 1: a new account registers, then sees the review banner and the empty Products', async () => {
  const berlin = { geolocation: { latitude: 52.52, longitude: 13.4 }, permissions: ['geolocation'] };
  const page = await app.open(null, '/', { ...berlin, timezoneId: 'Europe/Berlin' });
  await button(page, 'Create account').click();
  await fill(page, 'E-mail address', newAddress());
  await fill(page, 'Password', 'a long password');
  await button(page, 'Create account').click();

  await fill(page, 'Business name', 'Spree Handel');
  await button(page, 'Use my location').click();
  await expect(button(page, 'Country: Germany')).toBeVisible();
  await expect(button(page, 'Currency: EUR')).toBeVisible();
  await expect(button(page, /^Time zone: Europe\/Berlin/)).toBeVisible();
  await fill(page, 'Contact name', 'Sales desk');
  await fill(page, 'Phone', '+49 30 123456');
  await button(page, 'Register business').click();

  await expect(page.getByText('Your account is under review')).toBeVisible();
  await expect(page.getByText('Add your first product').first()).toBeVisible();
  await page.goto('/products');
  await expect(page.getByText('Add your first product').first()).toBeVisible();
});

test('an invited address signs in by code and joins, and is signed out when removed', async () => {
  const email = newAddress();
  const owner = await app.open(await app.newSeller({ businessName: 'Quay Supplies' }), '/settings/team', {
    viewport: DESKTOP,
  });
  await fill(owner, 'E-mail address', email);
  await button(owner, 'Send invitation').click();
  await expect(owner.getByText(/^Can join until/)).toBeVisible();

  const staff = await app.open(null, '/settings');
  await button(staff, 'Sign in with a code').click();
  await fill(staff, 'E-mail address', email);
  await enterMailedCode(staff, email);
  await button(staff, 'Sign in').click();
  await button(staff, 'Join Quay Supplies').click();
  await expect(staff.getByText(/^Only the owner can change/)).toBeVisible();

  await button(owner, `Remove ${email}`).click();
  await button(owner, 'Remove').click();
  await expect(staff.getByText('Welcome back')).toBeVisible();
});

test('the owner resets the password, changes the zone and the payout account, and signs out', async () => {
  const { email, id } = await app.newSeller();
  const page = await app.open(null, '/settings');
  await fill(page, 'E-mail address', email);
  await button(page, 'Forgot password?').click();
  await enterMailedCode(page, email);
  await fill(page, 'New password', 'a new password');
  await button(page, 'Set password').click();

  await button(page, /^Business profile/).click();
  await button(page, /^Time zone/).click();
  await fill(page, 'Search', 'tokyo');
  await button(page, /^Asia\/Tokyo/).click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Payout account/).click();
  await fill(page, 'New account number or IBAN', 'GB33BUKB20201555555555');
  await fill(page, 'Your password', 'a new password');
  await button(page, 'Save').click();
  await expect(button(page, /^Payout account.*••••5555/)).toBeVisible();
  expect(await app.marketplace(sellerApi.marketplaceGet, { params: { id } })).toMatchObject({
    timeZone: 'Asia/Tokyo',
    payoutAccountRef: 'GB33BUKB20201555555555',
  });

  await button(page, 'Sign out').click();
  await expect(page.getByText('Welcome back')).toBeVisible();
  await expect.poll(() => page.context().cookies()).toEqual([]);
});

test('tabs that open together all stay signed in', async () => {
  const first = await app.open(await app.newSeller(), '/settings/team');
  const tabs = await Promise.all([1, 2, 3].map(() => first.context().newPage()));
  await Promise.all([first, ...tabs].map((tab) => tab.goto('/settings/team')));
  for (const tab of [first, ...tabs]) await expect(tab.getByText('Members')).toBeVisible();
});
