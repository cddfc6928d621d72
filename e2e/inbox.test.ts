import type { Page } from '@playwright/test';
import { buyerThreadApi, threadApi, type NewThread } from '@seller-console/domain/inbox';
import { onTestFinished, test, vi } from 'vitest';
import { DESKTOP, expect, journeys } from './support/browser';

const app = await journeys();

async function sellerWithThread(fields: Partial<NewThread> = {}) {
  const seller = await app.newSeller();
  const { id } = await app.marketplace(buyerThreadApi.start, {
    body: { sellerId: seller.id, buyerCompany: 'Harbour Stores', kind: 'message', body: 'Hello', ...fields },
  });
  const params = { id };
  return {
    seller,
    params,
    address: `/inbox/${id}`,
    buyerWrites: (body: string) => app.marketplace(buyerThreadApi.send, { params, body: { body } }),
    unread: async () => (await seller.api(threadApi.get, { params })).unreadCount,
    stored: async () =>
      (await app.marketplace(buyerThreadApi.messages, { params, query: { after: 0 } })).items.map(
        ({ body }) => body,
      ),
  };
}

const message = (page: Page, text: string) =>
  page.getByRole('region', { name: 'Messages' }).getByText(text, { exact: true });
const replyBox = (page: Page) => page.getByRole('textbox', { name: 'Reply' });

async function reply(page: Page, text: string): Promise<void> {
  await replyBox(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function cutNetwork(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
}

test('check 11: messages appear in the open thread and unread clears, also across an outage', async () => {
  const { seller, buyerWrites, unread } = await sellerWithThread();
  const page = await app.open(seller, '/inbox');
  await page.getByRole('button', { name: /Harbour Stores.*1 unread/ }).click();
  await expect.poll(unread).toBe(0);

  await buyerWrites('Any news?');
  await expect(message(page, 'Any news?')).toBeInViewport();
  await expect.poll(unread).toBe(0);

  await cutNetwork(page);
  await buyerWrites('During the outage');
  expect(await unread()).toBe(1);
  await page.context().setOffline(false);
  await buyerWrites('After the outage');
  await expect(message(page, 'During the outage')).toBeInViewport();
  await expect(message(page, 'After the outage')).toBeInViewport();
  await expect.poll(unread).toBe(0);
});

test('check 12: replies queue offline, outlast a reload, and are sent in order from any screen', async () => {
  const { seller, address, stored } = await sellerWithThread();
  const page = await app.open(seller, address, { serviceWorkers: 'allow' });
  await expect(message(page, 'Hello')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('"body":"Hello"')),
  );

  await cutNetwork(page);
  await reply(page, 'First');
  await reply(page, 'Second');
  await replyBox(page).fill('Still a draft');
  await expect(page.getByText('Queued')).toHaveCount(2);
  await page.reload();
  await expect(message(page, 'Hello')).toBeVisible();
  await expect(page.getByText('Queued')).toHaveCount(2);
  await expect(replyBox(page)).toHaveValue('Still a draft');
  expect(await stored()).toEqual(['Hello']);

  await page.goto('/orders');
  await page.context().setOffline(false);
  await expect.poll(stored).toEqual(['Hello', 'First', 'Second']);
  await page.goto(address);
  await expect(page.getByText('Sent', { exact: true })).toHaveCount(2);
});

test('replies queued in two tabs are all kept', async () => {
  const { seller, address, stored } = await sellerWithThread();
  const first = await app.open(seller, address);
  await expect(message(first, 'Hello')).toBeVisible();
  const second = await first.context().newPage();
  await second.goto(address);
  await expect(message(second, 'Hello')).toBeVisible();

  await cutNetwork(first);
  await reply(first, 'From one tab');
  await expect(message(second, 'From one tab')).toBeVisible();
  await reply(second, 'From another');
  await first.context().setOffline(false);
  await expect.poll(stored).toEqual(['Hello', 'From one tab', 'From another']);
});

test('a token that expires offline is refreshed, and the queue drains', async () => {
  const { seller, address, stored } = await sellerWithThread();
  const page = await app.open(seller, address);
  await expect(message(page, 'Hello')).toBeVisible();
  await cutNetwork(page);
  await reply(page, 'Late');
  let refreshes = 0;
  page.on('requestfinished', (request) => (refreshes += Number(request.url().endsWith('/auth/refresh'))));

  // The server runs in this process, so its clock can be moved on.
  const later = vi.spyOn(Date, 'now');
  const shift = (app.services.settings.ACCESS_TOKEN_SECONDS + 1) * 1000;
  later.mockImplementation(() => new Date().getTime() + shift);
  onTestFinished(() => later.mockRestore());
  await page.context().setOffline(false);
  await expect.poll(stored).toEqual(['Hello', 'Late']);
  expect(refreshes).toBe(1);
});

test('a long thread opens at the first unread message, and reading back is never disturbed', async () => {
  const { seller, params, address, buyerWrites, unread } = await sellerWithThread({ body: 'Line 1' });
  for (let line = 2; line <= 120; line++) await buyerWrites(`Line ${line}`);
  await seller.api(threadApi.markRead, { params, body: { upToSeq: 90 } });
  const page = await app.open(seller, address);
  await expect(page.getByText('Unread from here')).toBeInViewport();
  await expect.poll(unread).toBeLessThan(30);
  expect(await unread()).toBeGreaterThan(10);

  await page.getByRole('button', { name: /new messages/ }).click();
  await expect.poll(unread).toBe(0);

  const older = page.waitForResponse(/messages\?before=71/);
  await page.getByRole('region', { name: 'Messages' }).hover();
  await page.mouse.wheel(0, -10_000);
  await older;
  await expect(message(page, 'Line 70')).toBeAttached();
  await buyerWrites('Meanwhile');
  await expect(page.getByRole('button', { name: '1 new message' })).toBeVisible();
  await expect(message(page, 'Line 72')).toBeInViewport();
  expect(await unread()).toBe(1);
});

test('on a desktop the thread stands beside the list, Enter sends, and text shows as typed', async () => {
  const markup = '<b>x</b> &amp; {{name}} $t(inbox.title) 👩🏽‍🔧';
  const { seller, buyerWrites, stored, unread } = await sellerWithThread({ body: markup });
  await buyerWrites('هل يتوفر 500 صندوق؟');
  await buyerWrites('W'.repeat(300));
  const page = await app.open(seller, '/inbox', { viewport: DESKTOP });
  await page.getByRole('button', { name: /Harbour Stores/ }).click();
  await expect(message(page, markup)).toBeVisible();
  await expect(message(page, 'هل يتوفر 500 صندوق؟')).toHaveCSS('direction', 'rtl');
  await expect(message(page, 'W'.repeat(300))).toBeInViewport({ ratio: 1 });

  await replyBox(page).pressSequentially('Yes');
  await replyBox(page).press('Shift+Enter');
  await replyBox(page).pressSequentially(markup);
  await replyBox(page).press('Enter');
  await expect.poll(async () => (await stored()).at(-1)).toBe(`Yes\n${markup}`);
  await expect(page.getByRole('button', { name: /Harbour Stores/ })).toContainText(`You: Yes ${markup}`);

  await expect.poll(unread).toBe(0);
  await page.getByRole('button', { name: 'Mark unread' }).click();
  await expect(page.getByRole('button', { name: /Harbour Stores.*1 unread/ })).toBeVisible();
});

test('a message raises a push unless its thread is open, and missed alerts show once', async () => {
  const { seller, buyerWrites } = await sellerWithThread();
  const page = await app.open(seller, '/api/health');
  const pushes: string[] = [];
  await page.exposeFunction('notePush', (body: string) => pushes.push(body));
  await page.addInitScript(`window.Notification = class {
    static permission = 'granted';
    static requestPermission = async () => 'granted';
    constructor(title, { body }) { notePush(body); }
    close() {}
  }`);
  await page.goto('/orders');
  await expect(page.getByText('While you were away')).toBeVisible();
  await expect.poll(() => pushes).toEqual(['Hello']);
  await Promise.all([page.waitForResponse(/notifications\/missed/), page.reload()]);

  await buyerWrites('Any news?');
  await expect(page.getByText('Any news?')).toBeVisible();
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(message(page, 'Any news?')).toBeVisible();
  await buyerWrites('Seen at once');
  await seller.order([[await seller.product(), 1]]);
  await expect.poll(() => pushes).toEqual(['Hello', 'Any news?', expect.stringContaining('Harbour Stores')]);
});
