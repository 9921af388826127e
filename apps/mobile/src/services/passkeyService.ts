/** Options or a credential in WebAuthn's JSON form. The app passes them through unread. */
export type WebAuthnJson = Record<string, unknown>;

export type PasskeyFailure = 'notFound' | 'alreadyRegistered' | 'failed';

export class PasskeyError extends Error {
  constructor(
    readonly failure: PasskeyFailure,
    cause?: unknown,
  ) {
    super(`The passkey request ended with failure ${failure}.`, { cause });
    this.name = 'PasskeyError';
  }
}

/** The credential methods resolve to null when the user cancels, or reject with PasskeyError. */
export interface PasskeyService {
  /** Labels a new passkey in the account's list. */
  readonly deviceName: string;
  isSupported(): Promise<boolean>;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}
