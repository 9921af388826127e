import { createDevicePasskeys } from './devicePasskeys';

function getCredentialWithError(error: { code: string; message: string }) {
  const library = { isSupported: () => true, create: jest.fn(), get: () => Promise.reject(error) };
  return createDevicePasskeys(library).getCredential({});
}

it.each([
  { code: 'ERR_USER_CANCELLED', message: 'The operation could not be completed.' },
  { code: 'Passkey Get', message: 'UserCancelled' },
])('reads code $code as a cancellation', async (error) => {
  expect(await getCredentialWithError(error)).toBeNull();
});

it.each([
  ['NoCredentials', 'notFound'],
  ['DomError: InvalidStateError - excluded', 'alreadyRegistered'],
  ['NotConfigured', 'failed'],
])('reads message "%s" as %s', async (message, failure) => {
  const request = getCredentialWithError({ code: 'Passkey Get', message });
  await expect(request).rejects.toMatchObject({ failure });
});
