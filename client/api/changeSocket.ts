import { io } from "socket.io-client";

import type { AuthenticatedClient } from "./authenticatedClient";

const MAX_RECONNECTION_DELAY_MS = 10_000;

export interface ChangeSocket {
  /** Does nothing while the socket is connected or reconnecting. */
  connect(): void;
  disconnect(): void;
  isConnected(): boolean;
  /** Calls `listener` whenever the change feed may have new entries. */
  addListener(listener: () => void): void;
}

export function createChangeSocket(
  apiUrl: string,
  client: Pick<AuthenticatedClient, "http" | "getAccessToken">,
): ChangeSocket {
  const socket = io(apiUrl, {
    transports: ["websocket"],
    autoConnect: false,
    // A cached manager would be shared between accounts.
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: (provideAuth) => provideAuth({ token: client.getAccessToken() }),
  });
  // The server does not notify the socket that a push names, because its device pulls anyway.
  client.http.interceptors.request.use((request) => {
    request.headers.set("X-Socket-Id", socket.id);
    return request;
  });
  return {
    connect() {
      if (!socket.active) socket.connect();
    },
    disconnect() {
      socket.disconnect();
    },
    isConnected: () => socket.connected,
    addListener(listener) {
      socket.on("changed", listener);
      // The server does not replay the events that were emitted while the socket was down.
      socket.on("connect", listener);
    },
  };
}
