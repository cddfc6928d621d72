import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { describe, test } from 'vitest';
import { newAddress } from '../apps/server/test/support/accounts';
import { DESKTOP, expect } from './support/browser';
import { enlargeText } from './support/large-text';
import { layoutFaults } from './support/layout-faults';
import { demandingTour, guide } from './support/tour';

const { app, seller, stops } = await demandingTour();

/** Gathers every fault under its screen's name, so that one run shows them all. */
function inspector(page: Page) {
  const faults: string[] = [];
  const logged: string[] = [];
  page.on('console', (message) => {
    if (!message.text().endsWith('blocked by Playwright')) logged.push(`console: ${message.text()}`);
  });
  const inspect = async (name: string) => {
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const violations = (await axe.analyze()).violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
    );
    const found = [...violations, ...(await layoutFaults(page)), ...logged.splice(0)];
    faults.push(...found.map((fault) => `${name}: ${fault}`));
  };
  return { faults, inspect };
}

describe.each([
  ['a small dark phone', { viewport: { width: 320, height: 640 }, colorScheme: 'dark' }],
  ['a light desktop', { viewport: DESKTOP, colorScheme: 'light' }],
] as const)('on %s', (_, device) => {
  test('every screen and the main sheets pass axe, fit the width and log nothing', async () => {
    const page = await app.open(seller, '/api/health', device);
    const { faults, inspect } = inspector(page);
    await page.goto('/');
    const visit = guide(page);
    for (const stop of stops) {
      await visit(stop);
      await inspect(stop.name);
    }
    expect(faults).toEqual([]);
  }, 300_000);

  test('so do sign-in and registration', async () => {
    const page = await app.open(null, '/api/health', device);
    const { faults, inspect } = inspector(page);
    await page.goto('/');
    const create = page.getByRole('button', { name: 'Create account', exact: true });
    await create.waitFor();
    await inspect('SignIn');
    await create.click();
    await page.getByLabel('E-mail address', { exact: true }).fill(newAddress());
    await page.getByLabel('Password', { exact: true }).fill('a long password');
    await inspect('CreateAccount');
    await create.click();
    await page.getByLabel('Business name').waitFor();
    await inspect('Registration');
    expect(faults).toEqual([]);
  });
});

test('with text at 200%, every screen and the main sheets fit a phone and break no amount', async () => {
  const page = await app.open(seller, '/api/health');
  await enlargeText(page);
  const visit = guide(page);
  const faults: string[] = [];
  for (const stop of stops) {
    await visit(stop);
    faults.push(...(await layoutFaults(page)).map((fault) => `${stop.name}: ${fault}`));
  }
  expect(faults).toEqual([]);
}, 300_000);
