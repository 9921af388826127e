import { PasskeyError, type PasskeyService, type WebAuthnJson } from '@/services';

async function convertResult(request: Promise<Credential | null>): Promise<WebAuthnJson | null> {
  try {
    return { ...((await request) as PublicKeyCredential).toJSON() };
  } catch (error) {
    const { name } = error as DOMException;
    if (name === 'NotAllowedError') return null;
    throw new PasskeyError(name === 'InvalidStateError' ? 'alreadyRegistered' : 'failed', error);
  }
}

/** Real WebAuthn. A browser offers it on localhost and over HTTPS only. */
export const browserPasskeys: PasskeyService = {
  deviceName: 'Browser',
  isSupported: async () =>
    'PublicKeyCredential' in window &&
    PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options as never);
    return convertResult(navigator.credentials.create({ publicKey }));
  },
  getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options as never);
    return convertResult(navigator.credentials.get({ publicKey }));
  },
};
