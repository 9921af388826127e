import { PasskeyError, type PasskeyService } from '@/services';

/** A phone without passkeys. They need a signed build and an HTTPS domain, and Expo Go has neither. */
export const unsupportedPasskeys: PasskeyService = {
  deviceName: '',
  isSupported: async () => false,
  createCredential: () => Promise.reject(new PasskeyError('failed')),
  getCredential: () => Promise.reject(new PasskeyError('failed')),
};
