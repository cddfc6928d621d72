import type { Page } from '@playwright/test';
import { expect } from './browser';

/** Runs in the page. Icons are text too, and keep their size as they do on a phone. */
function doubleTextRules(): void {
  const icons = new CSSStyleSheet();
  icons.replaceSync('[dir][aria-hidden] { --text-scale: 1 }');
  document.adoptedStyleSheets = [icons];
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const doubled = rule.replace(/(font-size|line-height):([\d.]+px)/g, '$1:calc($2 * var(--text-scale, 2))');
    return insertRule.call(this, doubled, index);
  };
}

/** Opens Home with its text at 200% and all else as it is, like a phone's text size. Chromium has no such setting. */
export async function enlargeText(page: Page): Promise<void> {
  await page.addInitScript(doubleTextRules);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Home' })).toHaveCSS('font-size', '34px');
}
