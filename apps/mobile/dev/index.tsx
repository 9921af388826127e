import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { AppServices } from '@/services';
import { createDeviceServices } from '@/services/native/createDeviceServices';

import { browserPasskeys } from './browser/browserPasskeys';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { InMemoryServer } from './server/InMemoryServer';
import { SIGN_IN_CODE } from './server/routes/auth';
import { FakeStore } from './store/FakeStore';
import { FakeStoreSheet, promptForOutcome } from './store/FakeStoreSheet';
import { unsupportedPasskeys } from './unsupportedPasskeys';

const API_PORT = 8000;
const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that serves the bundle, so a phone on its network reaches it. */
function getBundlerHost(): string {
  if (isBrowser) return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${getBundlerHost()}:${API_PORT}`;

const deviceServices = createDeviceServices(apiUrl);

const services: AppServices = {
  ...deviceServices,
  ...(isBrowser && createBrowserAdapters()),
  billing: new FakeStore(deviceServices.keyValueStorage, promptForOutcome),
  passkeys: isBrowser ? browserPasskeys : unsupportedPasskeys,
};

if (process.env.EXPO_PUBLIC_IN_MEMORY_SERVER) {
  services.httpAdapter = new InMemoryServer().adapter;
  services.openSocket = () => ({ send() {}, close() {} });
  console.info(`Using the in-memory server. Any address signs in with the code ${SIGN_IN_CODE}.`);
}

registerRootComponent(() => (
  <>
    <App services={services} />
    <FakeStoreSheet />
  </>
));
