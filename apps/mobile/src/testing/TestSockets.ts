import type { Socket, SocketListeners } from '@/services';

export class TestSocket implements Socket {
  readonly sentMessages: string[] = [];
  isClosed = false;

  constructor(
    readonly url: string,
    readonly listeners: SocketListeners,
  ) {}

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.listeners.onClose(code);
  }

  receiveEvent(type: string): void {
    this.listeners.onMessage(JSON.stringify({ type }));
  }
}

/** The sockets that the app opened, in order. Each is silent until a test drives it. */
export class TestSockets {
  readonly all: TestSocket[] = [];

  get latest(): TestSocket {
    return this.all.at(-1)!;
  }

  readonly openSocket = (url: string, listeners: SocketListeners): Socket => {
    this.all.push(new TestSocket(url, listeners));
    return this.latest;
  };
}
