import type { Server as HttpServer } from 'node:http';
import type { DataChanged, Topic } from '@seller-console/domain';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { Identify, Identity } from './identity';

interface SocketData {
  identity: Identity;
  /** Asks the database again, since status and membership can change while the socket is open. */
  identifyAgain(): Promise<Identity | null>;
}
export type LiveSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export interface Live {
  io: Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;
  changed(sellerId: string, topics: Topic[]): void;
}

export const sellerRoom = (sellerId: string): string => `seller:${sellerId}`;
export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

const CHANGE_WINDOW_MS = 100;
/** Node fires a longer timer at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

/** Sends the first change at once and gathers those that follow, so a burst of writes is a few events. */
function changeNotifier(send: (sellerId: string, change: DataChanged) => void): Live['changed'] {
  const waiting = new Map<string, Set<Topic>>();
  return function changed(sellerId, topics) {
    const gathered = waiting.get(sellerId);
    if (gathered) return topics.forEach((topic) => gathered.add(topic));
    const later = new Set<Topic>();
    waiting.set(sellerId, later);
    send(sellerId, { topics });
    setTimeout(() => {
      waiting.delete(sellerId);
      if (later.size > 0) changed(sellerId, [...later]);
    }, CHANGE_WINDOW_MS).unref();
  };
}

/** The adapter never returns a listening connection that has died, so each database restart would cost one. */
function reclaiming(pool: pg.Pool): pg.Pool {
  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  }
  return { query: pool.query.bind(pool), connect } as pg.Pool;
}

export function openLive(options: {
  server: HttpServer;
  pool: pg.Pool;
  identify: Identify;
  onError: (error: Error) => void;
}): Live {
  const { server, pool, identify, onError } = options;
  const io: Live['io'] = new Server(server, {
    adapter: createAdapter(reclaiming(pool), { errorHandler: onError }),
    serveClient: false,
  });

  io.use((socket, next) => {
    const token = String(socket.handshake.auth.token);
    identify(token).then(
      (identity) => {
        if (!identity) return next(new Error('unauthorized'));
        socket.data = { identity, identifyAgain: () => identify(token) };
        next();
      },
      (error: Error) => {
        onError(error);
        next(new Error('unavailable'));
      },
    );
  });

  io.on('connection', (socket) => {
    const { userId, sessionId, seller, expiresAt } = socket.data.identity;
    void socket.join([userRoom(userId), sessionRoom(sessionId), ...(seller ? [sellerRoom(seller.id)] : [])]);
    const expiry = setTimeout(() => socket.disconnect(), Math.min(expiresAt - Date.now(), LONGEST_TIMER_MS));
    socket.on('disconnect', () => clearTimeout(expiry));
  });

  return {
    io,
    changed: changeNotifier((sellerId, change) => io.to(sellerRoom(sellerId)).emit('data:changed', change)),
  };
}
