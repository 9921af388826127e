import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';

import { createApiClient, uploadImage } from '@/api';

import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-secure-store');

// axios looks for XMLHttpRequest when it loads, and Jest's globals are Node's, not the phone's.
jest.mock('axios', () => {
  Object.assign(globalThis, {
    FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
    XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
  });
  return jest.requireActual('axios');
});

const API_URL = 'https://api.mizizi.test';

beforeEach(() => jest.clearAllMocks());

test('an upload reaches the native layer as a multipart JPEG with a 30 s timeout', async () => {
  const services = createDeviceServices(API_URL);
  await services.fileStorage.writeFile('photo.jpg', Uint8Array.of(1));
  const imagePart = await services.fileStorage.createUploadPart('photo.jpg');
  const setHeader = jest.spyOn(XMLHttpRequest.prototype, 'setRequestHeader');
  const sent = new Promise<{ body: unknown; timeout: number }>((resolve) =>
    jest.spyOn(XMLHttpRequest.prototype, 'send').mockImplementation(function (
      this: XMLHttpRequest,
      body,
    ) {
      resolve({ body, timeout: this.timeout });
    }),
  );

  void uploadImage(createApiClient(services, { token: 'token' }), '/scans', imagePart!);

  const { body, timeout } = await sent;
  expect(timeout).toBe(30_000);
  expect((body as { getParts(): unknown }).getParts()).toMatchObject([
    {
      uri: expect.stringMatching(/^file:.*photo\.jpg$/),
      headers: {
        'content-disposition': 'form-data; name="image"; filename="photo.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
  // The native layer adds the boundary, and Android rejects any other content type.
  const headers = Object.fromEntries(setHeader.mock.calls);
  expect(headers['Content-Type'] ?? 'multipart/form-data').toBe('multipart/form-data');
  expect(headers.Authorization).toBe('Bearer token');
});

test('the token is kept in the secure store, for this device only', async () => {
  await createDeviceServices(API_URL).secureStorage.setItem('sessionToken', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('NetInfo is pointed at the API before it has a listener', () => {
  createDeviceServices(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health/live` }),
  );
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('the network state %j is reported as online: %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createDeviceServices(API_URL).connectivity.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.calls[0]?.[0](state as never);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
