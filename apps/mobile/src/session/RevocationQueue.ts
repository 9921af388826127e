import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand';

import { createApiClient, hasErrorCode } from '@/api';
import type { AppServices } from '@/services';
import { createSerialExecutor, parseStored, serializeStored } from '@/storage';

const STORAGE_KEY = 'pendingRevocations';
const FORMAT = { version: 1, schema: z.array(z.string()) };

/** The tokens of ended sessions that the server still accepts. They are used only to revoke. */
export class RevocationQueue {
  readonly store: StoreApi<{ tokens: string[] }>;
  private readonly runWrite = createSerialExecutor();

  static async restore(services: AppServices): Promise<RevocationQueue> {
    const text = await services.secureStorage.getItem(STORAGE_KEY).catch(() => null);
    return new RevocationQueue(services, parseStored(FORMAT, text) ?? []);
  }

  private constructor(
    private readonly services: AppServices,
    tokens: string[],
  ) {
    this.store = createStore(() => ({ tokens }));
  }

  private get tokens(): string[] {
    return this.store.getState().tokens;
  }

  addToken(token: string): Promise<void> {
    return this.setTokens([...new Set([...this.tokens, token])]);
  }

  /** Rejects at the first request that fails, and keeps its token and the later ones. */
  async revokeTokens(): Promise<void> {
    let token: string | undefined;
    while ((token = this.tokens[0])) {
      await createApiClient(this.services, { token })
        .post('/auth/signout')
        .catch(ignoreEndedSession);
      await this.setTokens(this.tokens.filter((pendingToken) => pendingToken !== token));
    }
  }

  /** On a full disk `tokens` is kept in memory, for this launch. */
  private setTokens(tokens: string[]): Promise<void> {
    const { secureStorage } = this.services;
    this.store.setState({ tokens });
    return this.runWrite(() =>
      tokens.length > 0
        ? secureStorage.setItem(STORAGE_KEY, serializeStored(FORMAT, tokens))
        : secureStorage.removeItem(STORAGE_KEY),
    ).catch(() => undefined);
  }
}

function ignoreEndedSession(error: unknown): void {
  if (!hasErrorCode(error, 'not_authenticated')) throw error;
}
