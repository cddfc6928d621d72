import AsyncStorage from '@react-native-async-storage/async-storage';
import { savedReplyApi, threadApi } from '@seller-console/domain/inbox';
import type { Message, QueuedReply, ThreadDetail } from '@seller-console/domain/inbox';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/services/session';
import { fakeSocket } from '../../../test/fake-socket';
import { renderApp, serve, testAccount } from '../../../test/render-app';

// The list that stands in for FlashList lays nothing out, so there is nothing to scroll.
jest.mock('./useFollowing', () => ({ useFollowing: () => ({}) }));

const id = '00000000-0000-7000-8000-0000000000aa';
const at = '2026-03-02T09:00:00.000Z';
let thread: ThreadDetail;
let messages: Message[];

function store(from: Message['from'], body: string, clientId: string | null = null): Message {
  const message = {
    id: `m${messages.length}`,
    threadId: id,
    seq: messages.length + 1,
    from,
    body,
    clientId,
    at,
  };
  messages.push(message);
  const unreadCount = thread.unreadCount + Number(from === 'buyer');
  thread = { ...thread, lastSeq: message.seq, preview: body, unreadCount, version: thread.version + 1 };
  return message;
}

async function acknowledge(event: string, payload: QueuedReply): Promise<unknown> {
  if (event === 'message:send') {
    const earlier = messages.find(({ clientId }) => clientId === payload.clientId);
    return { message: earlier ?? store('seller', payload.body, payload.clientId) };
  }
  if (event === 'thread:read') {
    const readSeq = payload.upToSeq!;
    thread = { ...thread, readSeq, unreadCount: thread.lastSeq - readSeq, version: thread.version + 1 };
  }
  return { thread };
}

beforeEach(() => {
  messages = [];
  thread = {
    id,
    sellerId: testAccount().seller!.id,
    buyerCompany: 'Harbour Stores',
    orderId: null,
    orderNumber: null,
    order: null,
    kind: 'message',
    unreadCount: 0,
    readSeq: 0,
    lastSeq: 0,
    lastAt: at,
    lastFrom: 'buyer',
    preview: '',
    waitingSince: null,
    version: 1,
  };
  store('buyer', 'Hello');
  fakeSocket.emitWithAck.mockReset().mockImplementation(acknowledge);
  serve(threadApi.get, () => thread);
  serve(threadApi.messages, ({ query: { after } }) => ({
    items: after ? messages.slice(Number(after)) : [...messages].reverse(),
    nextCursor: null,
  }));
});

async function openThread(account = testAccount()): Promise<void> {
  await renderApp(`/inbox/${id}`, account);
  await screen.findByText('Hello');
}

function reply(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Reply'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

function setConnected(connected: boolean): void {
  fakeSocket.reachable = connected;
  act(() => void (connected ? fakeSocket.connect() : fakeSocket.drop('transport close')));
}

const showRow = (index: number) =>
  fireEvent(screen.getByText('Hello'), 'viewableItemsChanged', { viewableItems: [{ index }] });
const bodies = () => messages.map(({ body }) => body);

test('check 11: a buyer’s message appears by itself, and is read only once it is on screen', async () => {
  await openThread();
  act(() => {
    fakeSocket.receive('message:new', store('buyer', 'Any news?'));
    fakeSocket.receive('thread:update', thread);
  });
  expect(await screen.findByText('Any news?')).toBeOnTheScreen();
  expect(thread.unreadCount).toBe(2);

  showRow(0);
  await waitFor(() => expect(thread.unreadCount).toBe(1));
  showRow(1);
  await waitFor(() => expect(thread.unreadCount).toBe(0));
});

test('a message whose event was lost is fetched when the next one shows the gap', async () => {
  await openThread();
  store('buyer', 'Lost on the way');
  act(() => fakeSocket.receive('message:new', store('buyer', 'Heard')));
  expect(await screen.findByText('Lost on the way')).toBeOnTheScreen();
  expect(screen.getByText('Heard')).toBeOnTheScreen();
});

test('check 12: a reply without a connection is queued, and sent after reconnecting', async () => {
  await openThread();
  setConnected(false);
  reply('On its way');
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(bodies()).toEqual(['Hello']);

  setConnected(true);
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(bodies()).toEqual(['Hello', 'On its way']);
});

test('A’s acknowledgement is lost and the app restarts: A then B, once each', async () => {
  await openThread();
  fakeSocket.emitWithAck.mockImplementation((event, payload) =>
    acknowledge(event, payload).then(() => Promise.reject(new Error('lost'))),
  );
  reply('A');
  reply('B');
  await waitFor(() => expect(bodies()).toEqual(['Hello', 'A']));
  cleanup();

  fakeSocket.emitWithAck.mockImplementation(acknowledge);
  await renderApp('/notifications');
  await waitFor(() => expect(bodies()).toEqual(['Hello', 'A', 'B']));
});

test('nothing that one user queued or drafted is shown, sent or kept for the next', async () => {
  await openThread();
  setConnected(false);
  reply('Private reply');
  fireEvent.changeText(screen.getByLabelText('Reply'), 'Private draft');
  await act(signOut);
  cleanup();

  fakeSocket.reachable = true;
  await openThread(testAccount({}, { userId: '00000000-0000-7000-8000-000000000009' }));
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
  reply('From the next user');
  await screen.findByText('Sent');
  expect(bodies()).toEqual(['Hello', 'From the next user']);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'Private',
  );
});

test('a refused reply gives its reason, and holds back the next until it is retried', async () => {
  await openThread();
  fakeSocket.emitWithAck.mockResolvedValueOnce({
    error: { status: 403, code: 'suspended', message: 'Read-only.' },
  });
  reply('First');
  reply('Second');
  await screen.findByText('Not sent');
  expect(screen.getAllByText('Read-only.')).not.toHaveLength(0);
  expect(bodies()).toEqual(['Hello']);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await waitFor(() => expect(bodies()).toEqual(['Hello', 'First', 'Second']));
});

test('an empty or oversized reply gets a message, and the text is kept', async () => {
  await openThread();
  reply('  ');
  expect(screen.getByText('Write a message.')).toBeOnTheScreen();
  reply('x'.repeat(5001));
  expect(screen.getByText('A message can have at most 5,000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('x'.repeat(5001));
  expect(bodies()).toEqual(['Hello']);
});

test('a saved reply is filled in, and says what the thread lacks', async () => {
  serve(savedReplyApi.list, {
    items: [{ id, title: 'Shipped', body: 'Dear {buyer}: {tracking}' }],
    nextCursor: null,
  });
  await openThread();
  fireEvent.press(screen.getByRole('button', { name: 'Saved replies' }));
  fireEvent.press(await screen.findByText('Shipped'));
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Dear Harbour Stores: {tracking}');
  expect(screen.getByText(/nothing for \{tracking\}/)).toBeOnTheScreen();
});

test('the list asks for the chosen filter and the search', async () => {
  const asked = serve(threadApi.list, ({ query }) => ({ items: query.q ? [] : [thread], nextCursor: null }));
  await renderApp('/inbox?filter=unread');
  expect(await screen.findByLabelText('1 unread')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Search the inbox'), 'pallet');
  await screen.findByText('Nothing matches');
  expect(asked.at(-1)?.query).toEqual({ filter: 'unread', q: 'pallet' });
});
