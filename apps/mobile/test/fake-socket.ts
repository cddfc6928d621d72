import { EventEmitter } from 'node:events';

const incoming = new EventEmitter().setMaxListeners(0);

/** Stands in for the Socket.IO connection in screen tests; the journeys use the real one. */
export const fakeSocket = {
  id: 'connection',
  connected: false,
  active: true,
  /** While false, connecting gets nowhere. */
  reachable: true,
  sendBuffer: [],
  io: { engine: { close: () => fakeSocket.drop('transport close') } },
  /** What the app sends. Give it an implementation to acknowledge. */
  emitWithAck: jest.fn(async (_event: string, _payload: never): Promise<unknown> => ({})),
  emit: jest.fn(),
  timeout: () => fakeSocket,
  on: (event: string, listener: (...args: unknown[]) => void) => (incoming.on(event, listener), fakeSocket),
  off: (event: string, listener: (...args: unknown[]) => void) => (incoming.off(event, listener), fakeSocket),
  /** Plays an event from the server. */
  receive: (event: string, payload?: unknown) => void incoming.emit(event, payload),
  connect() {
    if (!fakeSocket.reachable || fakeSocket.connected) return fakeSocket;
    fakeSocket.connected = true;
    incoming.emit('connect');
    return fakeSocket;
  },
  drop(reason: string) {
    if (!fakeSocket.connected) return fakeSocket;
    fakeSocket.connected = false;
    incoming.emit('disconnect', reason);
    return fakeSocket;
  },
  disconnect: () => fakeSocket.drop('io client disconnect'),
};
