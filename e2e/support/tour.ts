import type { Page, Request } from '@playwright/test';
import { orderApi } from '@seller-console/domain/orders';
import { afterAll } from 'vitest';
import { startPaymentSandbox } from '../../apps/server/src/sandbox/payment-service';
import { furnishedSeller } from '../../apps/server/test/support/sample-requests';
import { expect, journeys } from './browser';

const NAME = '<b>Nordrheinische</b> Großhandelsgesellschaft & Co';

type Declared = Record<string, Record<string, { path: string }>>;
const declarations = import.meta.glob<Declared>('../../apps/mobile/src/features/*/screens.ts', {
  eager: true,
});

export interface Stop {
  name: string;
  address: string;
  /** The button that opens a sheet there. */
  button?: string | RegExp;
}

/** A seller with long names and large amounts, and the way to every declared screen and the main sheets. */
export async function demandingTour() {
  const sandbox = await startPaymentSandbox();
  afterAll(() => sandbox.close());
  const app = await journeys({ PAYMENT_SERVICE_URL: sandbox.url, PAYMENT_SERVICE_KEY: sandbox.key });
  const seller = await furnishedSeller(app, NAME);
  const costly = await seller.product({
    name: 'Hand-glazed stoneware dinner service for twelve, midnight blue, in a presentation case',
    unitPrice: '98765.43',
    stock: 1_234_567,
  });
  const buyerCompany = 'Intercontinental Hospitality Procurement and Distribution Holdings Limited';
  await seller.deliveredOrder([[costly, 125]], { buyerCompany });
  const order = await seller.order([[costly, 125]], { buyerCompany });
  const { id: packedId } = await seller.order([[costly, 125]], { buyerCompany });
  await seller.api(orderApi.accept, { params: { id: packedId } });
  const records: Record<string, string> = {
    products: costly.id,
    inventory: costly.id,
    orders: order.id,
    returns: seller.request.id,
    payouts: seller.payout.id,
    inbox: seller.thread.id,
  };
  const addressOf = (path: string) =>
    `/${path}`.replace(/(\w+)\/:\w+/g, (_, kind: string) => {
      if (!records[kind]) throw new Error(`Give tour.ts a record for ${path}`);
      return `${kind}/${records[kind]}`;
    });
  const screens: Stop[] = Object.values(declarations)
    .flatMap((exported) => Object.values(exported).flatMap(Object.entries<{ path: string }>))
    .map(([name, { path }]) => ({ name, address: addressOf(path) }));
  const sheets: Stop[] = [
    { name: 'CancelSheet', address: addressOf('orders/:id'), button: 'Cancel order' },
    { name: 'ShipSheet', address: `/orders/${packedId}`, button: 'Mark shipped' },
    { name: 'AdjustStockSheet', address: '/inventory', button: /^Adjust stock of/ },
    { name: 'RefundSheet', address: addressOf('returns/:id'), button: /^Refund/ },
    { name: 'SavedRepliesSheet', address: addressOf('inbox/:id'), button: 'Saved replies' },
    { name: 'ProductPicker', address: '/featured', button: 'Add to shelf' },
    { name: 'OfferSheet', address: addressOf('products/:id/offers'), button: 'New offer' },
    { name: 'PayoutAccountSheet', address: '/payments', button: 'Add a payout account' },
  ];
  return { app, seller, stops: [...screens, ...sheets] };
}

/** Goes from stop to stop without reloading, and waits until each has all its data. */
export function guide(page: Page): (stop: Stop) => Promise<void> {
  const pending = new Set<Request>();
  page.on('request', (request) => pending.add(request));
  page.on('requestfinished', (request) => pending.delete(request));
  page.on('requestfailed', (request) => pending.delete(request));
  const settled = () =>
    expect(async () => {
      await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done, 50))));
      expect(await page.getByRole('heading').count()).toBeGreaterThan(0);
      expect(await page.getByRole('progressbar', { name: 'Loading' }).count()).toBe(0);
      expect(pending.size).toBe(0);
    }).toPass({ intervals: [50], timeout: 20_000 });

  return async ({ address, button }) => {
    await settled();
    if (await page.getByRole('dialog').isVisible()) await page.keyboard.press('Escape');
    await page.evaluate((to) => {
      history.pushState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, address);
    await settled();
    if (!button) return;
    await page.getByRole('button', { name: button }).first().click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await settled();
  };
}
