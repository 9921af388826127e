import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as passkeyLibrary from 'react-native-passkeys';

import { App } from '@/App';
import type { AppServices } from '@/services';
import { createDeviceServices } from '@/services/native/createDeviceServices';
import { createDevicePasskeys } from '@/services/native/devicePasskeys';
import { createStoreBilling } from '@/services/native/storeBilling';

import { requireStoreBillingModule } from './modules/store-billing';

// app.config.ts refuses to build without this setting.
const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;

const services: AppServices = {
  ...createDeviceServices(apiUrl),
  billing: createStoreBilling(requireStoreBillingModule()),
  passkeys: createDevicePasskeys(passkeyLibrary),
};

registerRootComponent(() => <App services={services} />);
