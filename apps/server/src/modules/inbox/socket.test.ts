import { randomUUID } from 'node:crypto';
import { authApi, sellerApi } from '@seller-console/domain/accounts';
import { buyerThreadApi, CLIENT_EVENTS, threadApi, type Message } from '@seller-console/domain/inbox';
import type { Socket } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { TestSeller } from '../../../test/support/marketplace';
import { testServer } from '../../../test/support/test-server';

const { anonymous, marketplace, newSeller } = await testServer();

async function connect(seller: TestSeller): Promise<{ socket: Socket; heard: [string, unknown][] }> {
  const socket = await seller.connect();
  const heard: [string, unknown][] = [];
  socket.onAny((event: string, payload: unknown) => heard.push([event, payload]));
  onTestFinished(() => void socket.close());
  return { socket, heard };
}

async function sellerWithThread() {
  const seller = await newSeller();
  const { id: threadId } = await marketplace(buyerThreadApi.start, {
    body: { sellerId: seller.id, buyerCompany: 'Harbour Stores', kind: 'enquiry', body: 'Hello' },
  });
  return { seller, threadId, params: { id: threadId }, ...(await connect(seller)) };
}

const reply = (threadId: string, body = 'Yes') => ({ threadId, clientId: randomUUID(), body });
const hears = (heard: unknown[], event: string, fields: object) =>
  vi.waitFor(() => expect(heard).toContainEqual([event, expect.objectContaining(fields)]), 10_000);

test('check 11: a message reaches the open thread, and reading it clears unread on every device', async () => {
  const { seller, threadId, params, socket, heard } = await sellerWithThread();
  const otherDevice = await connect(seller);
  expect(await socket.emitWithAck('thread:join', { threadId })).toMatchObject({ thread: { lastSeq: 1 } });

  await marketplace(buyerThreadApi.send, { params, body: { body: 'Any news?' } });
  await hears(heard, 'message:new', { seq: 2, from: 'buyer', body: 'Any news?' });
  await hears(otherDevice.heard, 'thread:update', { unreadCount: 2 });
  await hears(otherDevice.heard, 'notification:new', { kind: 'message', recordId: threadId });

  await socket.emitWithAck('thread:read', { threadId });
  await hears(otherDevice.heard, 'thread:update', { unreadCount: 0 });
  expect(otherDevice.heard.map(([event]) => event)).not.toContain('message:new');
});

test('replies sent without waiting keep their order, and a repeat stores nothing', async () => {
  const { seller, threadId, params, socket } = await sellerWithThread();
  const replies = Array.from({ length: 10 }, (_, n) => reply(threadId, `Reply ${n}`));
  const answers = await Promise.all(
    [...replies, replies[0]].map((each) => socket.emitWithAck('message:send', each)),
  );
  expect(answers.at(-1)).toEqual(answers[0]);

  const { items } = await seller.api(threadApi.messages, { params, query: { after: 1 } });
  expect(items.map((message: Message) => message.body)).toEqual(replies.map(({ body }) => body));
});

test.each([
  [' \n ', 'Write a message.'],
  ['x'.repeat(5001), 'A message can have at most 5,000 characters.'],
  ['a\0b', 'This contains a character that cannot be stored.'],
])('a reply that cannot be stored is refused with the reason (%#)', async (body, reason) => {
  const { threadId, socket } = await sellerWithThread();
  expect(await socket.emitWithAck('message:send', reply(threadId, body))).toMatchObject({
    error: { status: 400, fields: { body: reason } },
  });
});

test('another seller can neither use nor hear a thread', async () => {
  const [own, other] = await Promise.all([sellerWithThread(), sellerWithThread()]);
  for (const event of Object.keys(CLIENT_EVENTS)) {
    expect(await other.socket.emitWithAck(event, reply(own.threadId))).toMatchObject({
      error: { status: 404 },
    });
    expect(await other.socket.emitWithAck(event)).toMatchObject({ error: { status: 400 } });
  }
  await marketplace(buyerThreadApi.send, { params: own.params, body: { body: 'Private' } });
  await marketplace(buyerThreadApi.send, { params: other.params, body: { body: 'Afterwards' } });
  await hears(other.heard, 'thread:update', { preview: 'Afterwards' });
  expect(JSON.stringify(other.heard)).not.toContain(own.threadId);
});

test('a suspension takes effect on an open socket: it can read, but not reply', async () => {
  const { seller, threadId, socket } = await sellerWithThread();
  await marketplace(sellerApi.setStatus, { params: { id: seller.id }, body: { status: 'suspended' } });
  expect(await socket.emitWithAck('message:send', reply(threadId))).toMatchObject({
    error: { code: 'suspended' },
  });
  expect(await socket.emitWithAck('thread:read', { threadId })).toMatchObject({ thread: { unreadCount: 0 } });
});

test('a socket is closed when its sign-in ends', async () => {
  const { seller, socket } = await sellerWithThread();
  await anonymous(authApi.logout, { body: { refreshToken: seller.refreshToken } });
  await vi.waitFor(() => expect(socket.connected).toBe(false), 10_000);
});
