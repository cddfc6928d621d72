import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {
  beforeFirstGap,
  buyerThreadApi,
  drainOutbox,
  fetchMissed,
  mergeMessages,
  threadApi,
} from '@seller-console/domain/inbox';
import type { Message, Outbox, QueuedReply } from '@seller-console/domain/inbox';
import fc from 'fast-check';
import { io, type Socket } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { marketplaceAt } from '../../../test/support/marketplace';
import { createDatabase } from '../../../test/support/test-server';
import { apiClient } from '../../client/api-client';
import { loadSettings } from '../../platform/settings';
import { startServer } from '../../server';
import { auditThreads } from './audit';

const ROUNDS = 50;
const EACH_WAY_PER_ROUND = 10;
const RESTART_EVERY = 12;

const fault = fc.oneof(
  { weight: 20, arbitrary: fc.constant('none') },
  fc.constantFrom('request lost', 'answer lost', 'connection cut'),
);
const faults = fc.sample(fault, { seed: 2026, numRuns: 997 });
let drawn = 0;
const nextFault = () => faults[drawn++ % faults.length];

/** A server that can be stopped in mid-request and started again on the same data. */
async function restartableServer() {
  const DATA_DIR = await mkdtemp(path.join(os.tmpdir(), 'seller-console-test-'));
  const settings = loadSettings({ DATA_DIR, PORT: '0', LOG_LEVEL: 'silent' });
  const options = { settings, databaseUrl: await createDatabase() };
  let starting = startServer(options);
  onTestFinished(async () => {
    await (await starting).close();
    await rm(DATA_DIR, { recursive: true });
  });
  return {
    key: settings.MARKETPLACE_KEY,
    running: () => starting,
    restart() {
      starting = starting.then((server) => server.close()).then(() => startServer(options));
    },
  };
}

test('1,000 messages through lost requests, lost answers, cut connections and restarts arrive once and in order', async () => {
  const server = await restartableServer();
  const { marketplace, newSeller } = marketplaceAt((await server.running()).url, server.key);
  const seller = await newSeller();
  const { id: threadId } = await marketplace(buyerThreadApi.start, {
    body: { sellerId: seller.id, buyerCompany: 'Harbour Stores', kind: 'message', body: 'Hello' },
  });
  const params = { id: threadId };
  const clientWith = async (token: string) => apiClient((await server.running()).url, token);

  // The seller's device, on the same queue and transcript rules as the app.
  let socket: Socket | undefined;
  let queue: QueuedReply[] = [];
  let held: Message[] = [];
  const hold = (messages: Message[]) => void (held = mergeMessages(held, messages));
  onTestFinished(() => void socket?.close());

  async function catchUp(): Promise<void> {
    const api = await clientWith(seller.accessToken);
    hold(await fetchMissed(held, (query) => api(threadApi.messages, { params, query })));
  }

  async function reconnect(): Promise<void> {
    socket?.close();
    const { url } = await server.running();
    socket = io(url, { auth: { token: seller.accessToken }, transports: ['websocket'], reconnection: false });
    socket.on('message:new', (message: Message) => hold([message]));
    await socket.timeout(5000).emitWithAck('thread:join', { threadId });
    await catchUp();
  }

  const outbox: Outbox = {
    replies: () => queue,
    async send(reply) {
      const mishap = nextFault();
      if (mishap === 'request lost' || !socket?.connected) throw new Error('not sent');
      const answering = socket.timeout(5000).emitWithAck('message:send', reply);
      if (mishap === 'connection cut') socket.io.engine.close();
      const answer = await answering;
      if (mishap === 'answer lost') throw new Error(mishap);
      return answer;
    },
    delivered(message) {
      queue = queue.filter((reply) => reply.clientId !== message.clientId);
      hold([message]);
    },
    refused: (_reply, reason) => expect.fail(reason),
  };

  async function sellerWrites(bodies: string[]): Promise<void> {
    queue.push(...bodies.map((body) => ({ threadId, clientId: randomUUID(), body })));
    while ((await drainOutbox(outbox)) === 'interrupted') await reconnect().catch(() => socket?.close());
  }

  async function buyerWrites(bodies: string[], restartAt: string | undefined): Promise<void> {
    for (const body of bodies) {
      const request = { params, body: { body }, idempotencyKey: randomUUID() };
      for (let stored = false; !stored;) {
        const sending = (await clientWith(server.key))(buyerThreadApi.send, request);
        if (body === restartAt) {
          restartAt = undefined;
          server.restart();
        }
        stored = await sending.then(
          () => nextFault() === 'none',
          () => false,
        );
      }
    }
  }

  const written = (side: string) =>
    Array.from({ length: ROUNDS * EACH_WAY_PER_ROUND }, (_, n) => `${side} ${n}`);
  let readUpTo = 0;
  await reconnect();
  for (let round = 1; round <= ROUNDS; round++) {
    const share = (side: string) =>
      written(side).slice((round - 1) * EACH_WAY_PER_ROUND, round * EACH_WAY_PER_ROUND);
    const restartAt = round % RESTART_EVERY === 0 ? share('buyer')[2] : undefined;
    await Promise.all([sellerWrites(share('seller')), buyerWrites(share('buyer'), restartAt)]);
    if (round === ROUNDS - 1) {
      readUpTo = beforeFirstGap(held).at(-1)!.seq;
      await socket!.emitWithAck('thread:read', { threadId, upToSeq: readUpTo });
    }
  }
  await catchUp();

  const bodiesFrom = (side: string) => held.filter(({ from }) => from === side).map(({ body }) => body);
  expect(bodiesFrom('seller')).toEqual(written('seller'));
  expect(bodiesFrom('buyer')).toEqual(['Hello', ...written('buyer')]);
  expect(await (await clientWith(seller.accessToken))(threadApi.get, { params })).toMatchObject({
    lastSeq: 1001,
    unreadCount: held.filter(({ from, seq }) => from === 'buyer' && seq > readUpTo).length,
  });
  expect(await auditThreads((await server.running()).services.db)).toEqual([]);
}, 180_000);
