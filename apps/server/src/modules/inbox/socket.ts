import { unauthorized } from '@seller-console/domain';
import { CLIENT_EVENTS } from '@seller-console/domain/inbox';
import type { Acknowledgement, AnswerOf, ClientEvent, PayloadOf } from '@seller-console/domain/inbox';
import { toRefusal } from '../../platform/http/errors';
import { parseBody } from '../../platform/http/input';
import { authorize } from '../../platform/identity';
import type { LiveSocket } from '../../platform/live';
import type { SellerScope } from '../../platform/seller-scope';
import { transactForSeller, type SellerTransaction } from '../../platform/seller-transaction';
import type { Services } from '../../platform/services';
import { markRead } from './marking';
import { presentThread } from './presenting';
import { sendReply } from './sending';
import { readThread, threadRoom } from './threads';

interface Caller {
  socket: LiveSocket;
  scope: SellerScope;
  write<Result>(work: (tx: SellerTransaction) => Promise<Result>): Promise<Result>;
}

const HANDLERS: {
  [Event in ClientEvent]: (caller: Caller, payload: PayloadOf<Event>) => Promise<AnswerOf<Event>>;
} = {
  async 'thread:join'({ socket, scope }, { threadId }) {
    await readThread(scope, threadId);
    await socket.join(threadRoom(threadId));
    // Read again inside the room: every message is then either within `lastSeq` or still to be heard.
    return { thread: presentThread(await readThread(scope, threadId)) };
  },
  async 'thread:leave'({ socket, scope }, { threadId }) {
    await readThread(scope, threadId);
    await socket.leave(threadRoom(threadId));
    return {};
  },
  'thread:read': async ({ write }, { threadId, upToSeq }) => ({
    thread: await write((tx) => markRead(tx, threadId, upToSeq)),
  }),
  'message:send': async ({ write }, { threadId, ...reply }) => ({
    message: await write((tx) => sendReply(tx, threadId, reply)),
  }),
};

async function answer<Event extends ClientEvent>(
  socket: LiveSocket,
  services: Services,
  event: Event,
  input: unknown,
): Promise<Acknowledgement<Event>> {
  try {
    const { permission, payload } = CLIENT_EVENTS[event];
    const { seller, email } = authorize(await socket.data.identifyAgain(), permission);
    if (!seller) throw unauthorized();
    const caller: Caller = {
      socket,
      scope: { db: services.db, seller },
      write: (work) => transactForSeller(services, { seller, actor: email }, work),
    };
    return await HANDLERS[event](caller, parseBody(payload, input) as PayloadOf<Event>);
  } catch (error) {
    const refusal = toRefusal(error, services.log);
    return { error: { ...refusal.toJSON(), status: refusal.status } };
  }
}

/** A socket's events are handled one after another, so replies sent without waiting keep their order. */
export function listenToClient(socket: LiveSocket, services: Services): void {
  let previous = Promise.resolve();
  for (const event of Object.keys(CLIENT_EVENTS) as ClientEvent[]) {
    socket.on(event, (...parts: unknown[]) => {
      const acknowledge = parts.at(-1);
      previous = previous.then(async () => {
        const outcome = await answer(socket, services, event, parts[0]);
        if (typeof acknowledge === 'function') acknowledge(outcome);
      });
    });
  }
}
