import { screen } from '@testing-library/react-native';

import { renderApp, type TestApp } from '@/testing/renderApp';
import { TEST_EMAIL } from '@/testing/TestDevice';
import { openTab, pressButton, signInByCode, takePhoto } from '@/testing/userActions';

import { createScan } from '../../dev/server/fixtures/scans';

const OTHER_EMAIL = 'other@example.com';

const renderWithResult = () =>
  renderApp({ prepare: ({ account }) => account.scans.push(createScan()) });

const signOut = (app: TestApp, keepResultsOpen = false) =>
  app.runAction(() => app.session.signOut({ keepResultsOpen }));

test('opening the app offline keeps the user signed in', async () => {
  const app = await renderApp();
  await app.setOnline(false);

  await app.restart();

  expect(screen.getByText('5 scans left')).toBeVisible();
});

test('an expired session leaves the results readable offline', async () => {
  const app = await renderWithResult();
  app.server.state.accountsByToken.clear();
  await app.restart();
  await app.setOnline(false);
  await app.restart();
  expect(screen.getByText('Connect to sign in')).toBeVisible();

  await pressButton(app, 'Open saved results');
  await pressButton(app, /Moringa/);

  expect(screen.getByText('Sample safety text.')).toBeVisible();
});

test('an unreadable token opens Sign-in with the results readable', async () => {
  const app = await renderWithResult();
  jest.spyOn(app.disk.secureStorage, 'getItem').mockRejectedValue(new Error('Cannot decrypt'));

  await app.restart();

  expect(screen.getByText('Open saved results')).toBeVisible();
});

test('signing out revokes the token, and Back cannot return', async () => {
  const app = await renderApp();

  await signOut(app);
  await app.goBack();

  expect([app.routeName, app.disk.token]).toEqual(['SignIn', null]);
  expect(app.server.state.accountsByToken.size).toBe(0);
});

test('signing out hides the results until the account signs in again', async () => {
  const app = await renderWithResult();
  await signOut(app);
  await app.restart();
  expect(screen.queryByText('Open saved results')).toBeNull();
  app.network.failNext('GET /scans', 'unreachable');

  await signInByCode(app, TEST_EMAIL);
  await openTab(app, 'Library');

  expect(screen.getByText('Moringa')).toBeVisible();
});

test('the user can keep the results open when signing out', async () => {
  const app = await renderWithResult();
  await signOut(app, true);

  await pressButton(app, 'Open saved results');

  expect(screen.getByText('Moringa')).toBeVisible();
});

test('another account neither sees nor uploads anything of the last', async () => {
  const app = await renderWithResult();
  await app.setOnline(false);
  await takePhoto(app);
  await takePhoto(app);
  const releaseResponse = app.network.holdNextResponse('POST /scans');
  await app.setOnline(true);

  await signOut(app, true);
  await signInByCode(app, OTHER_EMAIL);
  await app.runAction(releaseResponse);

  expect(screen.getByText('5 scans left')).toBeVisible();
  await openTab(app, 'Library');
  expect(screen.getByText('Scan a plant to start your library')).toBeVisible();
  expect(app.server.state.getOrCreateAccount(OTHER_EMAIL).scans).toEqual([]);
});

test('erasing the account removes its data and opens Onboarding', async () => {
  const app = await renderWithResult();

  await app.runAction(() => app.session.eraseAccount());

  expect(app.routeName).toBe('Onboarding');
  expect([[...app.disk.files.keys()], [...app.disk.values.keys()]]).toEqual([[], ['device']]);
});

test('an account deleted on another phone is erased at the next launch', async () => {
  const app = await renderWithResult();
  app.server.state.deleteAccount(app.account);

  await app.restart();

  expect([app.routeName, app.disk.files.size]).toEqual(['Onboarding', 0]);
});

test('the data of an account deleted elsewhere goes when its address registers again', async () => {
  const app = await renderWithResult();
  app.server.state.accountsByToken.clear();
  app.server.state.accountsByEmail.clear();
  await app.restart();

  await signInByCode(app, TEST_EMAIL);

  expect(app.disk.findPaths('/records/')).toEqual([]);
});
