import { TEST_EMAIL, TestDevice } from '@/testing/TestDevice';

import type { ServerResponse } from '../../dev/server/routing';
import { createApiClient } from './createApiClient';
import { downloadImage } from './images';

function createClient(signal?: AbortSignal) {
  const device = new TestDevice();
  const { token } = device.server.state.createSession(TEST_EMAIL);
  return { device, token, api: createApiClient(device.services, { token, signal }) };
}

const createHtmlResponse = (status: number): ServerResponse => ({
  status,
  body: '<html></html>',
  headers: { 'content-type': 'text/html' },
});

describe('errors', () => {
  test.each([
    [200, 'network_unavailable'],
    [302, 'network_unavailable'],
    [401, 'network_unavailable'],
    [511, 'network_unavailable'],
    [413, 'payload_too_large'],
    [502, 'service_unavailable'],
  ])('an HTML page with status %i becomes %s', async (status, code) => {
    const { device, api } = createClient();
    device.network.interceptNext('GET /me', async () => createHtmlResponse(status));

    await expect(api.get('/me')).rejects.toMatchObject({ code });
  });

  test('a timeout has its own code', async () => {
    const { device, api } = createClient();
    device.network.failNext('GET /me', 'timeout');

    await expect(api.get('/me')).rejects.toMatchObject({ code: 'timeout' });
  });

  test('the API’s error body is read from a binary response', async () => {
    const { device, api } = createClient();
    const body = Uint8Array.from(Buffer.from('{"code":"not_authenticated"}')).buffer;
    device.network.interceptNext('GET /media/{key}', async () => ({ status: 401, body }));

    await expect(downloadImage(api, '/media/key')).rejects.toMatchObject({
      code: 'not_authenticated',
    });
  });

  test('an error does not contain the token', async () => {
    const { device, api, token } = createClient();
    device.network.refuseNext('GET /me', 500, 'server_error');

    const error = await api.get('/me').catch((reason: unknown) => reason);

    expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain(token);
  });
});

test('an absolute URL cannot send the token to another host', async () => {
  const { api } = createClient();

  const url = new URL(api.getUri({ url: 'https://other.example/me' }));

  expect(url.host).toBe('api.mizizi.test');
});

test('a closed client discards a late response to a request with its own signal', async () => {
  const session = new AbortController();
  const { device, api } = createClient(session.signal);
  device.network.interceptNext('GET /me', async (_, respond) => {
    session.abort();
    return respond();
  });

  const request = api.get('/me', { signal: new AbortController().signal });

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});
