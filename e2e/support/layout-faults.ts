import type { Page } from '@playwright/test';

/** Whatever reaches past the window's sides, other than in a strip that is meant to scroll sideways. */
function overflowing(): string[] {
  const inStrip = (element: Element | null): boolean =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || inStrip(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"], button, input')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !inStrip(element);
    })
    .map((element) => `overflow: ${element.textContent}`);
}

/** Amounts that run over two lines, and so read as two. */
function brokenAmounts(): string[] {
  const broken: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    for (const { 0: amount, index } of text.textContent!.matchAll(/-?\$[\d,]+\.\d\d/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + amount.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1) broken.push(`broken amount: ${text.textContent}`);
    }
  }
  return broken;
}

export async function layoutFaults(page: Page): Promise<string[]> {
  return [...(await page.evaluate(overflowing)), ...(await page.evaluate(brokenAmounts))];
}
