import { fireEvent, screen } from '@testing-library/react-native';
import * as Localization from 'expo-localization';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraView } from '@/testing/fakeCamera';
import { renderApp, type TestApp } from '@/testing/renderApp';
import { TEST_EMAIL } from '@/testing/TestDevice';
import { openTab, pressButton, signInByCode, takePhoto } from '@/testing/userActions';

import { createScan } from '../dev/server/fixtures/scans';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

const OTHER_EMAIL = 'other@example.com';

const renderWithResult = () =>
  renderApp({ prepare: ({ account }) => account.scans.push(createScan()) });

const signOut = (app: TestApp, keepResultsOpen = false) =>
  app.runAction(() => app.session.signOut({ keepResultsOpen }));

async function openSignIn(): Promise<TestApp> {
  const app = await renderApp({ isSignedIn: false });
  await pressButton(app, 'Continue');
  await fireEvent.press(screen.getByRole('checkbox'));
  await pressButton(app, 'Continue');
  return app;
}

describe('onboarding', () => {
  test.each([
    [['sw'], 'Kiswahili'],
    [['yo', 'fr'], 'Français'],
    [['am'], 'English'],
  ])('phone languages %j preselect %s', async (languageCodes, expectedName) => {
    const locales = languageCodes.map((languageCode) => ({ languageCode }));
    jest.mocked(Localization.getLocales).mockReturnValueOnce(locales as never);

    await renderApp({ isSignedIn: false });

    expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
  });

  test('the disclaimer must be accepted to continue', async () => {
    const app = await renderApp({ isSignedIn: false });

    await pressButton(app, 'Continue');

    expect(screen.getByText(/does not replace professional medical advice/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('it is shown once', async () => {
    const app = await openSignIn();

    await app.restart();

    expect(app.routeName).toBe('SignIn');
  });

  test('a token that survived an uninstall is discarded', async () => {
    const app = await renderApp({ isSignedIn: false, prepare: ({ disk }) => (disk.token = 'old') });

    expect([app.routeName, app.disk.token]).toEqual(['Onboarding', null]);
  });
});

describe('sign-in', () => {
  test('a new user reaches the Scan tab on Trial, whatever the address’s case', async () => {
    const app = await openSignIn();

    await signInByCode(app, ' New.User@Example.com ');

    expect(screen.getByText('5 scans left')).toBeVisible();
    expect([...app.server.state.accountsByEmail.keys()]).toEqual(['new.user@example.com']);
  });

  test('an incomplete address is refused without a request', async () => {
    const app = await openSignIn();
    await fireEvent.changeText(screen.getByLabelText('E-mail address'), 'user@example');

    await pressButton(app, 'Send me a code');

    expect(screen.getByText(/Enter a full address/)).toBeVisible();
    expect(app.network.requests).toEqual([]);
  });

  test('a wrong code shows an error, and a pasted code then signs in', async () => {
    const app = await openSignIn();
    await fireEvent.changeText(screen.getByLabelText('E-mail address'), TEST_EMAIL);
    await pressButton(app, 'I already have a code');
    await fireEvent.changeText(screen.getByLabelText('Code'), '000000');
    expect(await screen.findByText(/That code is wrong/)).toBeVisible();

    await fireEvent.changeText(screen.getByLabelText('Code'), 'Code: 123 456');

    expect(await screen.findByText('5 scans left')).toBeVisible();
  });

  test('a captive portal shows "Connect to sign in"', async () => {
    const app = await openSignIn();
    app.network.fault = 'captivePortal';
    await fireEvent.changeText(screen.getByLabelText('E-mail address'), TEST_EMAIL);

    await pressButton(app, 'Send me a code');

    expect(screen.getByText('Connect to sign in')).toBeVisible();
  });

  test('Emergency opens offline and without an account', async () => {
    const app = await openSignIn();
    await app.setOnline(false);

    await pressButton(app, 'Emergency');

    expect(app.routeName).toBe('Emergency');
  });
});

describe('session', () => {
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
    jest.spyOn(app.disk.tokenStorage, 'readToken').mockRejectedValue(new Error('Cannot decrypt'));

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
});

describe('language', () => {
  test('a change applies to the tab labels at once and reaches the server', async () => {
    const app = await renderApp();

    await app.runAction(() => app.session.setLanguage('sw'));

    expect(screen.getByLabelText('Maktaba')).toBeVisible();
    expect(app.account.profile.language).toBe('sw');
  });

  test('a change made offline survives a restart and precedes the next request', async () => {
    const app = await renderApp();
    await app.setOnline(false);
    await takePhoto(app);
    await app.runAction(() => app.session.setLanguage('fr'));
    await app.restart();
    app.network.requests.length = 0;

    await app.setOnline(true);

    expect(app.network.requests[0]).toMatchObject({ name: 'PATCH /me', body: { language: 'fr' } });
    expect(app.network.listRequests('PATCH /me')).toHaveLength(1);
  });

  test('a refused change does not block other requests', async () => {
    const app = await renderApp();
    app.network.refuseNext('PATCH /me', 429, 'rate_limited');
    app.network.requests.length = 0;

    await app.runAction(() => app.session.setLanguage('pt'));

    expect(app.network.listRequests('GET /me')).toHaveLength(1);
  });
});

describe('phone behaviour', () => {
  test('the tab bar stays above three-button navigation', async () => {
    const getInsets = jest.mocked(useSafeAreaInsets);
    const insets = { top: 24, right: 0, bottom: 48, left: 0 };
    getInsets.mockReturnValue(insets);

    await renderApp({ language: 'sw' });

    const tabList = screen.root?.queryAll((element) => element.props.role === 'tablist')[0];
    expect(StyleSheet.flatten(tabList?.parent?.props.style).height).toBe(60 + insets.bottom);
  });

  test('a render error shows the recovery screen, which restarts the app', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const renderCamera = jest.spyOn(CameraView.prototype, 'render');
    const app = await renderApp();
    await openTab(app, 'Library');
    renderCamera.mockImplementation(() => {
      throw new Error('The camera failed to render.');
    });
    await openTab(app, 'Scan');
    renderCamera.mockRestore();
    consoleError.mockRestore();

    await pressButton(app, 'Restart Mizizi');

    expect(screen.getByText('5 scans left')).toBeVisible();
  });

  test('every request goes to the API’s host', async () => {
    const app = await renderApp();

    await takePhoto(app);

    const origins = new Set(app.network.requests.map((request) => request.url.origin));
    expect([...origins]).toEqual([app.services.apiUrl]);
  });
});
