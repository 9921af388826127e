import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { createApiClient, type Schemas } from '@/api';
import { changeLanguage, type Language } from '@/i18n';
import type { AppServices } from '@/services';
import { AccountStorage, guardWrite } from '@/storage';

import { type Connection, createAnonymousConnection, createConnection } from './createConnection';
import { type DeviceRecord, readDeviceRecord, writeDeviceRecord } from './deviceRecord';
import { getDeviceLanguage } from './getDeviceLanguage';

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
    const record = await readDeviceRecord(services.keyValueStorage);
    const session = new Session(services, record);
    await changeLanguage(session.state.language);
    // The iOS keychain survives an uninstall, so a token counts only with a signed-in record.
    if (!record?.sessionId) {
      await session.removeToken();
      return session;
    }
    // The Android keystore throws after a backup is restored to another phone.
    const token = await services.tokenStorage.readToken().catch(() => null);
    if (token) session.replaceConnection(token, {});
    else await session.expire();
    return session;
  }

  private constructor(
    private readonly services: AppServices,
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
    await guardWrite('the session token', () => this.services.tokenStorage.writeToken(token));
    await writeDeviceRecord(this.services.keyValueStorage, { ...previous, profile, sessionId });
    const account = isSameAccount ? previous.account : this.openAccount(profile.id);
    this.replaceConnection(token, { profile, sessionId, account, signInMethod, hasExpired: false });
  }

  /** Works offline: the token leaves the phone even when the server cannot revoke it. */
  async signOut({ keepResultsOpen }: { keepResultsOpen: boolean }): Promise<void> {
    const { token } = this.state.connection;
    if (token) createApiClient(this.services, { token }).post('/auth/signout').catch(ignoreError);
    await this.endSession(keepResultsOpen ? {} : { profile: null, account: null });
  }

  /** Deletes this phone's copy of an account that the server has deleted, and opens Onboarding. */
  async eraseAccount(): Promise<void> {
    const { account } = this.state;
    await Promise.all([
      this.endSession({ profile: null, account: null, hasAcceptedDisclaimer: false }),
      account?.storage.eraseAll(),
    ]);
  }

  private expire(): Promise<void> {
    return this.endSession({ hasExpired: true });
  }

  private async endSession(changes: Partial<SessionState>): Promise<void> {
    this.replaceConnection(null, { sessionId: null, signInMethod: null, ...changes });
    await Promise.all([this.saveRecord(), this.removeToken()]);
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
          onExpired: () => void this.expire(),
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

  private removeToken(): Promise<void> {
    return this.services.tokenStorage.removeToken().catch(ignoreError);
  }
}

function ignoreError(): void {}
