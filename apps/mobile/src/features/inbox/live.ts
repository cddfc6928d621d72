import type { Acknowledgement, ClientEvent, PayloadOf } from '@seller-console/domain/inbox';
import { useSyncExternalStore } from 'react';
import { socket } from '@/services/socket';

const ANSWER_WITHIN_MS = 10_000;

/** Rejects when no acknowledgement comes. It never waits in Socket.IO's own buffer, which keeps no order. */
export async function ask<Event extends ClientEvent>(
  event: Event,
  payload: PayloadOf<Event>,
): Promise<Acknowledgement<Event>> {
  if (!socket.connected) throw new Error('The socket is not connected');
  return socket.timeout(ANSWER_WITHIN_MS).emitWithAck(event as string, payload) as Promise<
    Acknowledgement<Event>
  >;
}

function onConnectionChange(handler: () => void): () => void {
  socket.on('connect', handler).on('disconnect', handler);
  return () => void socket.off('connect', handler).off('disconnect', handler);
}

/** Changes with every new connection, and is undefined between them. */
export function useConnectionId(): string | undefined {
  return useSyncExternalStore(onConnectionChange, () => (socket.connected ? socket.id : undefined));
}
