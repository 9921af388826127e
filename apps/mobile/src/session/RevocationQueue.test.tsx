import { screen } from '@testing-library/react-native';

import { renderApp, type TestApp } from '@/testing/renderApp';
import { TEST_EMAIL } from '@/testing/TestDevice';
import { signInByCode } from '@/testing/userActions';

const REVOKE_ROUTE = 'POST /auth/signout';

const listValidTokens = (app: TestApp) => [...app.server.state.accountsByToken.keys()];

const signOut = (app: TestApp) =>
  app.runAction(() => app.session.signOut({ keepResultsOpen: false }));

async function signOutOffline(): Promise<TestApp> {
  const app = await renderApp();
  await app.setOnline(false);
  await signOut(app);
  return app;
}

afterEach(() => jest.useRealTimers());

test('a token that was signed out offline is revoked and removed on reconnection', async () => {
  const app = await signOutOffline();

  await app.setOnline(true);

  expect(listValidTokens(app)).toEqual([]);
  expect(app.disk.secrets.size).toBe(0);
});

test('after a restart the token signs nobody in, and is sent only to be revoked', async () => {
  const app = await signOutOffline();
  await app.restart();
  app.network.requests.length = 0;

  await app.setOnline(true);

  expect(app.routeName).toBe('SignIn');
  expect(app.network.requests.map(({ name }) => name)).toEqual([REVOKE_ROUTE]);
  expect(listValidTokens(app)).toEqual([]);
});

test('the token waits in secure storage only', async () => {
  const app = await signOutOffline();
  const [token] = listValidTokens(app);

  expect(app.disk.secrets.get('pendingRevocations')).toContain(token);
  expect([...app.disk.values.values(), ...app.disk.files.values()].join()).not.toContain(token);
});

test.each(['timeout', 'captivePortal', 'captivePortalLogin'] as const)(
  'a failed revocation is repeated at the next launch (%s)',
  async (fault) => {
    const app = await renderApp();
    app.network.failNext(REVOKE_ROUTE, fault);
    await signOut(app);

    await app.restart();

    expect(listValidTokens(app)).toEqual([]);
  },
);

test('a failed revocation is repeated after 20 s without a network event', async () => {
  const app = await renderApp();
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
  app.network.failNext(REVOKE_ROUTE, 'captivePortal');
  await signOut(app);

  await app.runAction(() => jest.advanceTimersByTime(20_000));

  expect(listValidTokens(app)).toEqual([]);
});

test('the 401 for a token that is already revoked leaves the new session open', async () => {
  const app = await renderApp();
  app.network.failNext(REVOKE_ROUTE, 'lostResponse');
  await signOut(app);
  app.network.failNext(REVOKE_ROUTE, 'timeout');
  await signInByCode(app, TEST_EMAIL);

  await app.restart();

  expect(screen.getByText('5 scans left')).toBeVisible();
  expect([...app.disk.secrets.keys()]).toEqual(['sessionToken']);
});

test('the tokens of two sessions are both revoked', async () => {
  const app = await signOutOffline();
  await app.kill();
  await app.signIn('other@example.com');
  await app.launch();
  await signOut(app);

  await app.setOnline(true);

  expect(app.network.listRequests(REVOKE_ROUTE)).toHaveLength(2);
  expect(listValidTokens(app)).toEqual([]);
});

test('signing out on a full disk revokes the token', async () => {
  const app = await renderApp();
  app.disk.isFull = true;

  await signOut(app);

  expect(listValidTokens(app)).toEqual([]);
});

test('a token that survived an uninstall is revoked and signs nobody in', async () => {
  const app = await renderApp({
    isSignedIn: false,
    prepare: ({ disk, server }) =>
      disk.secrets.set('sessionToken', server.state.createSession(TEST_EMAIL).token),
  });

  expect([app.routeName, app.disk.secrets.size]).toEqual(['Onboarding', 0]);
  expect(listValidTokens(app)).toEqual([]);
});

test('a session opens from the stored values of version 1.0', async () => {
  const app = await renderApp({
    isSignedIn: false,
    prepare: ({ disk, server }) => {
      const { token, profile } = server.state.createSession(TEST_EMAIL);
      const data = { language: 'en', hasAcceptedDisclaimer: true, profile, sessionId: 'id' };
      disk.secrets.set('sessionToken', token);
      disk.values.set('device', JSON.stringify({ version: 1, data }));
    },
  });

  expect(app.routeName).toBe('Scan');
});
