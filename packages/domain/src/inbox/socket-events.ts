import * as z from 'zod';
import type { Endpoint } from '../endpoint';
import { id, noFields } from '../fields';
import type { RefusalBody } from '../refusal';
import { replyFields, threadApi, upToSeq } from './api';
import { messageSchema, threadSchema } from './records';

interface SocketEvent {
  payload: z.ZodType;
  answer: z.ZodType;
  /** The access rule of the route that does the same over HTTP. */
  permission: Pick<Endpoint, 'method' | 'access' | 'allowSuspended'>;
}

const inThread = { threadId: id };
const withThread = z.object({ thread: threadSchema });

/** Everything that a client may send over the socket. */
export const CLIENT_EVENTS = {
  'thread:join': { payload: z.object(inThread), answer: withThread, permission: threadApi.messages },
  'thread:leave': { payload: z.object(inThread), answer: noFields, permission: threadApi.messages },
  'thread:read': { payload: upToSeq.extend(inThread), answer: withThread, permission: threadApi.markRead },
  'message:send': {
    payload: replyFields.extend(inThread),
    answer: z.object({ message: messageSchema }),
    permission: threadApi.reply,
  },
} as const satisfies Record<string, SocketEvent>;

export type ClientEvent = keyof typeof CLIENT_EVENTS;
export type PayloadOf<Event extends ClientEvent> = z.output<(typeof CLIENT_EVENTS)[Event]['payload']>;
export type AnswerOf<Event extends ClientEvent> = z.output<(typeof CLIENT_EVENTS)[Event]['answer']>;

/** `status` is the one that the refusal would have over HTTP. */
export interface SocketRefusal {
  error: RefusalBody & { status: number };
}
export type Acknowledgement<Event extends ClientEvent> = AnswerOf<Event> | SocketRefusal;
