import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { formatAmount, Refusal } from '@seller-console/domain';
import { buyerThreadApi, threadApi } from '@seller-console/domain/inbox';
import { movementApi } from '@seller-console/domain/inventory';
import { orderApi } from '@seller-console/domain/orders';
import { paymentApi, payoutApi } from '@seller-console/domain/payments';
import { refundApi, returnApi } from '@seller-console/domain/returns';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import type { ApiClient } from '../src/client/api-client';
import { sandboxSettings } from './support/paying-server';
import { command, dataFolder, freePort, serveProcess } from './support/server-process';

/** How often the server is killed, and PostgreSQL too. The full run is KILLS=50. */
const KILLS = Number(process.env.KILLS ?? 3);
const PATIENCE = { timeout: 90_000, interval: 100 };
const { sandbox, environment: payments } = await sandboxSettings();

/** Sends a call again under the same key until it gets a clear answer, as a careful client does. */
function persistent(client: ApiClient): ApiClient {
  return async (endpoint, input) => {
    const keyed = { ...input, idempotencyKey: randomUUID() };
    const send = () =>
      client(endpoint, keyed).catch((error) =>
        error instanceof Refusal && error.status < 500 ? error : Promise.reject(error),
      );
    const answer = await vi.waitFor(send, PATIENCE);
    if (answer instanceof Refusal) throw answer;
    return answer;
  };
}

test(
  'every acknowledged write survives SIGKILL of the server and of PostgreSQL',
  { timeout: 120_000 + KILLS * 60_000 },
  async () => {
    const environment = {
      ...payments,
      DATA_DIR: await dataFolder(),
      PORT: await freePort(),
      ACCESS_TOKEN_SECONDS: '86400',
    };
    let server = await serveProcess(environment);
    const owner = await server.newSeller();
    const product = await owner.product({ stock: 1_000_000, unitPrice: '10' });
    const [seller, marketplace] = [persistent(owner.api), persistent(server.marketplace)];
    const sellerId = owner.id;
    const thread = await marketplace(buyerThreadApi.start, {
      body: { sellerId, buyerCompany: 'Quay Stores', kind: 'message', body: 'Hello' },
    });

    let rounds = 0;
    let crashing = true;
    async function trade(): Promise<void> {
      const order = {
        sellerId,
        ref: randomUUID(),
        buyerCompany: 'Quay Stores',
        buyerCountry: 'FR',
        paymentRef: randomUUID(),
      };
      const { id, lines } = await marketplace(orderApi.place, {
        body: { ...order, lines: [{ productId: product.id, qty: 5 }] },
      });
      await seller(orderApi.accept, { params: { id } });
      await seller(movementApi.create, { params: { id: product.id }, body: { delta: 2, reason: 'restock' } });
      await seller(orderApi.ship, { params: { id }, body: { trackingNo: 'TRACK' } });
      await marketplace(orderApi.deliver, { params: { id } });
      const { id: returnId } = await marketplace(returnApi.request, {
        body: { orderLineId: lines[0]!.id, qty: 1, reason: 'Cracked' },
      });
      await seller(returnApi.approve, { params: { id: returnId } });
      await seller(returnApi.receive, { params: { id: returnId }, body: { restock: true } });
      await seller(refundApi.create, { body: { returnId, amount: '3' } });
      await seller(threadApi.reply, {
        params: { id: thread.id },
        body: { clientId: randomUUID(), body: 'Refunded' },
      });
      await marketplace(payoutApi.schedule, { body: { sellerId, scheduledFor: '2030-01-04' } })
        .then((payout) => marketplace(payoutApi.pay, { params: { id: payout.id } }))
        .catch((refusal: Refusal) => expect(refusal.status).toBe(409));
      rounds += 1;
      if (crashing) await trade();
    }
    const trading = Promise.all([1, 2, 3, 4].map(trade));

    const pauses = fc.sample(fc.integer({ min: 150, max: 600 }), { seed: 8, numRuns: KILLS * 2 });
    for (const [turn, pause] of pauses.entries()) {
      await sleep(pause);
      if (turn % 2 === 0) {
        server.child.kill('SIGKILL');
        await server.ended;
        server = await serveProcess(environment);
      } else {
        process.kill(
          Number.parseInt(readFileSync(path.join(environment.DATA_DIR, 'postgres/postmaster.pid'), 'utf8')),
          'SIGKILL',
        );
        await sleep(500);
        await vi.waitUntil(async () => (await fetch(`${server.url}/api/health`)).ok, PATIENCE);
      }
    }
    crashing = false;
    await trading;

    const socket = await owner.connect();
    const heard = new Promise((resolve) => socket.once('data:changed', resolve));
    await owner.draft();
    expect(await heard).toHaveProperty('topics');
    socket.close();

    const each = (minor: number) => formatAmount(minor * rounds, 'USD');
    const figures = { lifetimeSales: each(5000), fees: each(500), refunds: each(300), earnings: each(4200) };
    await vi.waitFor(
      async () => expect(await seller(paymentApi.summary, {})).toMatchObject(figures),
      PATIENCE,
    );
    expect(sandbox.payments()).toHaveLength(rounds);
    expect(await owner.stockOf(product)).toBe(1_000_000 - 2 * rounds);
    const { items: messages } = await seller(threadApi.messages, { params: { id: thread.id } });
    expect(Math.max(...messages.map((message) => message.seq))).toBe(rounds + 1);
    expect(await command(['audit'], environment).ended).toEqual({
      status: 0,
      output: 'The audit is clean.\n',
    });
    console.log(`${rounds} rounds of eleven writes through ${KILLS} kills of each.`);
  },
);
