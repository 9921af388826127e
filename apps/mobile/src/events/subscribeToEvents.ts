import { z } from 'zod/v3';

import type { AppServices, Socket } from '@/services';

/** The server closes with this code when the session is missing or revoked. */
const NOT_AUTHENTICATED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 5 * 60_000;

const messageSchema = z.object({
  type: z.enum(['ready', 'scanFinished', 'planChanged', 'entryModerated', 'queueChanged']),
});

/** 'ready' starts each connection. Events from before it are not replayed. */
export type ServerEvent = z.infer<typeof messageSchema>['type'] | 'sessionRejected';

/** Returns null for a message that this version of the app does not know. */
function parseEvent(data: unknown): ServerEvent | null {
  try {
    return messageSchema.parse(JSON.parse(String(data))).type;
  } catch {
    return null;
  }
}

/** Exponential backoff. The jitter spreads out the phones that a server restart disconnects. */
function getReconnectDelay(failureCount: number): number {
  const delay = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/** Keeps a socket to `/events` open until the returned function is called or `token` is refused. */
export function subscribeToEvents(
  { apiUrl, openSocket }: Pick<AppServices, 'apiUrl' | 'openSocket'>,
  token: string,
  onEvent: (event: ServerEvent) => void,
): () => void {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`;
  let socket: Socket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function handleMessage(data: unknown): void {
    const event = parseEvent(data);
    if (isStopped || event === null) return;
    if (event === 'ready') failureCount = 0;
    onEvent(event);
  }

  function handleClose(code: number | undefined): void {
    if (isStopped) return;
    if (code === NOT_AUTHENTICATED_CLOSE_CODE) onEvent('sessionRejected');
    else reconnectTimer = setTimeout(connectSocket, getReconnectDelay(failureCount++));
  }

  function connectSocket(): void {
    socket = openSocket(url, {
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  connectSocket();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
