import type { DataChanged } from '@seller-console/domain';
import { io } from 'socket.io-client';
import { probeServer, setOnline, useConnectivity } from './connectivity';
import { refreshAll, refreshTopics } from './query-cache';
import { SERVER_ORIGIN } from './server-address';
import { currentToken } from './tokens';

const RETRY_MS = 2000;
let offered: string | undefined;
let rejected: string | undefined;

/** The one connection. It is open while a seller is signed in; listeners may be added at any time. */
export const socket = io(SERVER_ORIGIN, {
  autoConnect: false,
  transports: ['websocket'],
  reconnectionDelay: 500,
  reconnectionDelayMax: 5000,
  auth(answer) {
    currentToken(rejected).then(
      (token) => answer({ token: (offered = token) }),
      () => answer({ token: '' }),
    );
  },
});

export function connectLive(): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  let refusals = 0;

  // Socket.IO does not try again by itself after the server has refused or closed the connection.
  function tryAgain(tokenAtFault: boolean): void {
    if (tokenAtFault) rejected = offered;
    clearTimeout(retry);
    retry = setTimeout(() => socket.connect(), refusals++ === 0 ? 0 : RETRY_MS);
  }

  const handlers = {
    connect() {
      refusals = 0;
      setOnline(true);
      void refreshAll();
    },
    connect_error: (error: Error) => (socket.active ? undefined : tryAgain(error.message === 'unauthorized')),
    disconnect(reason: string) {
      if (reason === 'io server disconnect') tryAgain(true);
      else if (reason !== 'io client disconnect') void probeServer();
    },
    'data:changed': ({ topics }: DataChanged) => void refreshTopics(topics),
  };
  Object.entries(handlers).forEach(([event, handler]) => socket.on(event, handler));

  // A dead network can leave a socket looking open for most of a minute, and back-off delays its return.
  const unsubscribe = useConnectivity.subscribe(({ online }) => {
    if (!online) socket.io.engine?.close();
    else if (!socket.connected) socket.disconnect().connect();
  });
  socket.connect();

  return () => {
    unsubscribe();
    clearTimeout(retry);
    socket.disconnect();
    socket.sendBuffer = [];
    Object.entries(handlers).forEach(([event, handler]) => socket.off(event, handler));
  };
}
