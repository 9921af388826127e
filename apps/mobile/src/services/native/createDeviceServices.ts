import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import type { AppServices } from '../types';
import { cacheFiles } from './cacheFiles';
import { documentFileStorage } from './documentFileStorage';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { openWebSocket } from './openWebSocket';
import { createPhotoService } from './photoService';
import { secureStorage } from './secureStorage';

/** Builds the services whose native modules are part of both a release build and Expo Go. */
export function createDeviceServices(apiUrl: string): Omit<AppServices, 'billing' | 'passkeys'> {
  return {
    apiUrl,
    httpAdapter: 'xhr',
    openSocket: openWebSocket,
    secureStorage,
    keyValueStorage: AsyncStorage,
    fileStorage: documentFileStorage,
    photos: createPhotoService(cacheFiles),
    connectivity: createNetInfoConnectivity(apiUrl),
    openDeviceSettings: () => Linking.openSettings(),
  };
}
