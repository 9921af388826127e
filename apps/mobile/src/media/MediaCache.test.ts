import { createApiClient } from '@/api';
import { TEST_EMAIL, TestDevice } from '@/testing/TestDevice';

import { MediaCache } from './MediaCache';

function createCache() {
  const device = new TestDevice();
  const cache = new MediaCache(device.disk.fileStorage);
  return {
    device,
    cache,
    api: createApiClient(device.services, device.server.state.createSession(TEST_EMAIL)),
  };
}

test('concurrent requests for an image share one download', async () => {
  const { device, api, cache } = createCache();

  await Promise.all([cache.resolveUri('/media/key', api), cache.resolveUri('/media/key', api)]);

  expect(device.network.requests).toHaveLength(1);
});

test('a captive portal’s page is not stored as an image', async () => {
  const { device, api, cache } = createCache();
  device.network.fault = 'captivePortal';

  await expect(cache.resolveUri('/media/key', api)).rejects.toThrow('network_unavailable');
  expect(device.disk.files.size).toBe(0);
});

test('offline, the thumbnail stands in for the full image', async () => {
  const { device, api, cache } = createCache();
  const thumbnailUri = await cache.resolveUri('/media/key?size=thumbnail', api);
  device.setOnline(false);

  expect(await cache.resolveUri('/media/key', api)).toBe(thumbnailUri);
});

test.each(['https://other.example/media/key', '/media/../me', '/me'])(
  '%s is refused',
  async (path) => {
    const { api, cache } = createCache();

    await expect(cache.resolveUri(path, api)).rejects.toThrow('not a path of the media store');
  },
);
