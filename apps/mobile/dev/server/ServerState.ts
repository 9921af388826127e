import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/api';

import type { ReplyKind } from './fixtures/messages';
import { createEntry, type ServerEntry } from './fixtures/entries';
import { createPlanState } from './fixtures/plans';
import type { ScanKind } from './fixtures/scans';
import type { ServerThread } from './routes/advisor';
import { HttpError } from './routing';

export interface ServerAccount {
  profile: Schemas['Profile'];
  passkeys: Schemas['Passkey'][];
  /** Newest first. */
  scans: Schemas['Scan'][];
  /** Most recently deleted first. */
  scanDeletions: Schemas['ScanDeletion'][];
  scansByIdempotencyKey: Map<string, Schemas['Scan']>;
  /** Most recently used first. */
  threads: ServerThread[];
  hiddenAuthors: Schemas['Author'][];
}

/** The counters and lists of the in-memory server. Tests read and change them directly. */
export class ServerState {
  readonly accountsByEmail = new Map<string, ServerAccount>();
  readonly accountsByToken = new Map<string, ServerAccount>();
  readonly deletedAccountTokens = new Set<string>();
  /** The results of the next scans. While it is empty, results rotate through the canned ones. */
  nextScanKinds: ScanKind[] = [];
  /** The kinds of the next replies. While it is empty, every reply is the canned answer. */
  nextReplyKinds: ReplyKind[] = [];
  /** Newest first. */
  entries: ServerEntry[] = [createEntry()];

  getOrCreateAccount(email: string): ServerAccount {
    const account = this.accountsByEmail.get(email) ?? {
      profile: {
        id: randomUUID(),
        email,
        displayName: 'Test member',
        language: 'en',
        role: 'user',
        createdAt: new Date().toISOString(),
        planState: createPlanState('trial'),
        subscription: null,
      },
      passkeys: [],
      scans: [],
      scanDeletions: [],
      scansByIdempotencyKey: new Map(),
      threads: [],
      hiddenAuthors: [],
    };
    this.accountsByEmail.set(email, account);
    return account;
  }

  deleteAccount(account: ServerAccount): void {
    this.accountsByEmail.delete(account.profile.email);
    for (const [token, owner] of this.accountsByToken) {
      if (owner !== account) continue;
      this.accountsByToken.delete(token);
      this.deletedAccountTokens.add(token);
    }
  }

  createSession(email: string): Schemas['Session'] {
    const isNewProfile = !this.accountsByEmail.has(email);
    const account = this.getOrCreateAccount(email);
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return { token, isNewProfile, profile: account.profile };
  }
}

export function consumeQuota({ profile }: ServerAccount, kind: 'scans' | 'queries'): void {
  requireQuota({ profile }, kind);
  profile.planState[kind].used += 1;
  profile.planState[kind].remaining -= 1;
}

export function requireQuota(
  { profile: { planState } }: Pick<ServerAccount, 'profile'>,
  kind: 'scans' | 'queries',
): void {
  if (planState[kind].remaining === 0) throw new HttpError(402, 'quota_exceeded', { planState });
}
