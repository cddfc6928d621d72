import path from 'node:path';
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { expect as playwrightExpect } from '@playwright/test';
import { afterAll, onTestFinished } from 'vitest';
import { findChromium } from '../../scripts/chromium.js';
import type { TestSeller } from '../../apps/server/test/support/marketplace';
import { testServer, type TestServer } from '../../apps/server/test/support/test-server';

export const expect = playwrightExpect.configure({ timeout: 20_000 });

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1440, height: 900 };

export interface Journeys extends TestServer {
  /** A new browser profile at `address`, signed in as `seller` unless that is null. It closes with the test. */
  open(
    seller: Pick<TestSeller, 'email' | 'password'> | null,
    address?: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
}

/** Call at the top of a journey file: a real server with the built web app, and a real browser. */
export async function journeys(environment: Record<string, string> = {}): Promise<Journeys> {
  const server = await testServer(environment, path.resolve(import.meta.dirname, '../../dist/web'));
  const browser = await chromium.launch({ executablePath: findChromium() });
  afterAll(() => browser.close());

  const open: Journeys['open'] = async (seller, address = '/', options = {}) => {
    const context = await browser.newContext({
      baseURL: server.url,
      viewport: PHONE,
      locale: 'en-US',
      serviceWorkers: 'block',
      ...options,
    });
    context.setDefaultTimeout(20_000);
    const crashes: Error[] = [];
    context.on('weberror', (failure) => crashes.push(failure.error()));
    onTestFinished(async () => {
      await context.close();
      expect(crashes).toEqual([]);
    });
    const page = await context.newPage();
    if (seller) await signIn(page, seller);
    await page.goto(address);
    return page;
  };
  return { ...server, open };
}

/** Leaves the browser as a sign-in would: the refresh cookie set, and the account stored. */
async function signIn(
  page: Page,
  { email, password }: Pick<TestSeller, 'email' | 'password'>,
): Promise<void> {
  const login = await page.request.post('/api/auth/login', { data: { email, password, useCookie: true } });
  const headers = { authorization: `Bearer ${(await login.json()).accessToken}` };
  const account = await (await page.request.get('/api/account', { headers })).text();
  await page.goto('/api/health');
  await page.evaluate((stored) => localStorage.setItem('session', stored), account);
}
