import { Platform } from 'react-native';
import type * as Passkeys from 'react-native-passkeys';

import { PasskeyError, type PasskeyService, type WebAuthnJson } from '../passkeyService';

type PasskeyLibrary = Pick<typeof Passkeys, 'isSupported' | 'create' | 'get'>;
type CreationOptions = Parameters<PasskeyLibrary['create']>[0];
type RequestOptions = Parameters<PasskeyLibrary['get']>[0];

/** `library` is react-native-passkeys, which throws at import without its native module. */
export function createDevicePasskeys(library: PasskeyLibrary): PasskeyService {
  return {
    deviceName: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
    isSupported: async () => library.isSupported(),
    createCredential: (options) => convertResult(library.create(options as CreationOptions)),
    getCredential: (options) => convertResult(library.get(options as RequestOptions)),
  };
}

async function convertResult(request: Promise<object | null>): Promise<WebAuthnJson | null> {
  try {
    return (await request) as WebAuthnJson | null;
  } catch (error) {
    // The library gives the reason in `code` on iOS, and only in `message` on Android.
    const { code, message } = error as { code?: string; message?: string };
    const reason = `${code} ${message}`;
    if (/user.?cancelled/i.test(reason)) return null;
    if (reason.includes('NoCredentials')) throw new PasskeyError('notFound', error);
    if (reason.includes('InvalidStateError')) throw new PasskeyError('alreadyRegistered', error);
    throw new PasskeyError('failed', error);
  }
}
