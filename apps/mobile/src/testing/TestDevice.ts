import type { AppServices } from '@/services';
import { Session } from '@/session';

import { InMemoryServer } from '../../dev/server/InMemoryServer';
import type { ServerAccount } from '../../dev/server/ServerState';
import { FakeStore } from '../../dev/store/FakeStore';
import { unsupportedPasskeys } from '../../dev/unsupportedPasskeys';
import { MemoryDisk } from './MemoryDisk';
import { TestNetwork } from './TestNetwork';
import { TestSockets } from './TestSockets';

export const TEST_EMAIL = 'user@example.com';

/** A phone and its server. Both keep their state when the app restarts. */
export class TestDevice {
  readonly disk = new MemoryDisk();
  readonly network = new TestNetwork();
  readonly sockets = new TestSockets();
  readonly server = new InMemoryServer(this.network.middleware);

  private isOnline = true;
  private readonly connectivityListeners = new Set<(isOnline: boolean) => void>();

  readonly services = {
    apiUrl: 'https://api.mizizi.test',
    httpAdapter: this.server.adapter,
    openSocket: this.sockets.openSocket,
    secureStorage: this.disk.secureStorage,
    keyValueStorage: this.disk.keyValueStorage,
    fileStorage: this.disk.fileStorage,
    photos: {
      pickPhoto: jest.fn(async (): Promise<string | null> => 'gallery-photo'),
      recoverPickedPhoto: jest.fn(async (): Promise<string | null> => null),
      compressPhoto: jest.fn(async (uri: string): Promise<Uint8Array> => Buffer.from(uri)),
    },
    connectivity: {
      subscribe: (listener) => {
        this.connectivityListeners.add(listener);
        listener(this.isOnline);
        return () => void this.connectivityListeners.delete(listener);
      },
    },
    openDeviceSettings: jest.fn(async () => {}),
    billing: new FakeStore(new MemoryDisk().keyValueStorage, async () => 'success'),
    passkeys: unsupportedPasskeys,
  } satisfies AppServices;

  /** The server's record of the default user. */
  get account(): ServerAccount {
    return this.server.state.getOrCreateAccount(TEST_EMAIL);
  }

  /** Airplane mode: changes the reported state and whether requests arrive. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.network.fault = isOnline ? null : 'unreachable';
    this.connectivityListeners.forEach((listener) => listener(isOnline));
  }

  /** Stores a session as an earlier launch would have. */
  async signIn(email = TEST_EMAIL): Promise<Session> {
    const session = await Session.restore(this.services);
    session.acceptDisclaimer();
    await session.signIn(structuredClone(this.server.state.createSession(email)), 'code');
    return session;
  }
}
