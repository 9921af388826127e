import type { Socket, SocketListeners } from '../types';

export function openWebSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => listeners.onMessage(event.data);
  // A failed connection also ends with a close event.
  socket.onclose = (event) => listeners.onClose(event.code);
  return socket;
}
