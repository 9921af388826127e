import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '@/App';
import type { AppServices } from '@/services';
import { createDeviceServices } from '@/services/native/createDeviceServices';

// app.config.ts refuses to build without this setting.
const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;

const services: AppServices = {
  ...createDeviceServices(apiUrl),
  billing: null,
  passkeys: null,
};

registerRootComponent(() => <App services={services} />);
