import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { Schemas } from '@/api';
import { changeLanguage, type Language } from '@/i18n';
import type { AppServices } from '@/services';
import { AccountStorage, guardWrite } from '@/storage';

import { type Connection, createAnonymousConnection, createConnection } from './createConnection';
import { type DeviceRecord, readDeviceRecord, writeDeviceRecord } from './deviceRecord';
import { getDeviceLanguage } from './getDeviceLanguage';
import { RevocationQueue } from './RevocationQueue';

const TOKEN_KEY = 'sessionToken';

export type SignInMethod = 'code' | 'passkey';

export interface Account {
  id: string;
  storage: AccountStorage;
}

export interface SessionState extends DeviceRecord {
  account: Account | null;
  connection: Connection;
  /** How the user signed in during this launch; null for a restored session. */
  signInMethod: SignInMethod | null;
  hasExpired: boolean;
}

/** Who uses this phone, in which language, and with which access. */
export class Session {
  readonly store: StoreApi<SessionState>;

  static async restore(services: AppServices): Promise<Session> {
    const [record, revocationQueue, token] = await Promise.all([
      readDeviceRecord(services.keyValueStorage),
      RevocationQueue.restore(services),
      // The Android keystore throws after a backup is restored to another phone.
      services.secureStorage.getItem(TOKEN_KEY).catch(() => null),
    ]);
    const session = new Session(services, revocationQueue, record);
    await changeLanguage(session.state.language);
    // The iOS keychain survives an uninstall, so a token counts only with a signed-in record.
    if (!record?.sessionId) await session.discardToken(token);
    else if (token) session.replaceConnection(token, {});
    else await session.expireSession();
    return session;
  }

  private constructor(
    private readonly services: AppServices,
    readonly revocationQueue: RevocationQueue,
    record: DeviceRecord | null,
  ) {
    this.store = createStore<SessionState>(() => ({
      language: getDeviceLanguage(),
      hasAcceptedDisclaimer: false,
      profile: null,
      sessionId: null,
      ...record,
      account: record?.profile ? this.openAccount(record.profile.id) : null,
      connection: createAnonymousConnection(services),
      signInMethod: null,
      hasExpired: false,
    }));
  }

  get state(): SessionState {
    return this.store.getState();
  }

  /** The connection sends the language to the server ahead of its next request. */
  setLanguage(language: Language): void {
    this.updateRecord({ language });
    void changeLanguage(language);
  }

  acceptDisclaimer(): void {
    this.updateRecord({ hasAcceptedDisclaimer: true });
  }

  /** Ignores the profile of another account, which a late response can carry. */
  setProfile(profile: Schemas['Profile']): void {
    if (profile.id === this.state.profile?.id) this.updateRecord({ profile });
  }

  setPlanState(planState: Schemas['PlanState']): void {
    this.updateProfile({ planState });
  }

  async signIn({ token, profile }: Schemas['Session'], signInMethod: SignInMethod): Promise<void> {
    const previous = this.state;
    const isSameAccount = previous.account?.id === profile.id;
    // The same address with a new id means that the old account was deleted on another phone.
    if (!isSameAccount && previous.profile?.email === profile.email) {
      await previous.account?.storage.eraseAll();
    }
    const sessionId = randomUUID();
    await guardWrite('the session token', () =>
      this.services.secureStorage.setItem(TOKEN_KEY, token),
    );
    await writeDeviceRecord(this.services.keyValueStorage, { ...previous, profile, sessionId });
    const account = isSameAccount ? previous.account : this.openAccount(profile.id);
    this.replaceConnection(token, { profile, sessionId, account, signInMethod, hasExpired: false });
  }

  /** Works offline: the token waits in `revocationQueue` for a connection. */
  signOut({ keepResultsOpen }: { keepResultsOpen: boolean }): Promise<void> {
    const changes = keepResultsOpen ? {} : { profile: null, account: null };
    return this.endSession(changes, this.state.connection.token);
  }

  /** Deletes this phone's copy of an account that the server has deleted, and opens Onboarding. */
  async eraseAccount(): Promise<void> {
    const { account } = this.state;
    await Promise.all([
      this.endSession({ profile: null, account: null, hasAcceptedDisclaimer: false }),
      account?.storage.eraseAll(),
    ]);
  }

  private expireSession(): Promise<void> {
    return this.endSession({ hasExpired: true });
  }

  private async endSession(
    changes: Partial<SessionState>,
    tokenToRevoke: string | null = null,
  ): Promise<void> {
    this.replaceConnection(null, { sessionId: null, signInMethod: null, ...changes });
    // If the app is killed after this write, `restore` discards the token.
    await this.saveRecord();
    await this.discardToken(tokenToRevoke);
  }

  private replaceConnection(token: string | null, changes: Partial<SessionState>): void {
    this.state.connection.close();
    const connection = token
      ? createConnection(this.services, token, {
          getUnsentLanguage: () => {
            const { language, profile } = this.state;
            return profile && profile.language !== language ? language : null;
          },
          onLanguageSent: (language) => this.updateProfile({ language }),
          onPlanState: (planState) => this.setPlanState(planState),
          onExpired: () => void this.expireSession(),
          onAccountDeleted: () => void this.eraseAccount(),
        })
      : createAnonymousConnection(this.services);
    this.store.setState({ ...changes, connection });
  }

  private openAccount(id: string): Account {
    return { id, storage: new AccountStorage(this.services, id) };
  }

  private updateProfile(changes: Partial<Schemas['Profile']>): void {
    const { profile } = this.state;
    if (profile) this.updateRecord({ profile: { ...profile, ...changes } });
  }

  private updateRecord(changes: Partial<DeviceRecord>): void {
    this.store.setState(changes);
    void this.saveRecord();
  }

  /** On a full disk the change still holds for this launch, and the next write stores it. */
  private saveRecord(): Promise<void> {
    return writeDeviceRecord(this.services.keyValueStorage, this.state).catch(ignoreError);
  }

  private async discardToken(tokenToRevoke: string | null): Promise<void> {
    if (tokenToRevoke) await this.revocationQueue.addToken(tokenToRevoke);
    await this.services.secureStorage.removeItem(TOKEN_KEY).catch(ignoreError);
  }
}

function ignoreError(): void {}
