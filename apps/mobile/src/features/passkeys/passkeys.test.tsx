import { screen } from '@testing-library/react-native';

import { PasskeyError, type PasskeyService } from '@/services';
import { renderApp, type TestApp } from '@/testing/renderApp';
import { TEST_EMAIL } from '@/testing/TestDevice';
import { pressButton, signInByCode } from '@/testing/userActions';

const OFFER_TITLE = 'Sign in faster next time';
const CREDENTIAL = { id: 'credential' };

function renderWithPasskeys(overrides: Partial<PasskeyService> = {}): Promise<TestApp> {
  const passkeys: PasskeyService = {
    deviceName: 'Test phone',
    isSupported: async () => true,
    createCredential: async () => CREDENTIAL,
    getCredential: async () => CREDENTIAL,
    ...overrides,
  };
  return renderApp({ services: { passkeys } });
}

function signOut(app: TestApp): Promise<void> {
  return app.runAction(() => app.session.signOut({ keepResultsOpen: false }));
}

async function signInAgainByCode(app: TestApp): Promise<void> {
  await signOut(app);
  await signInByCode(app, TEST_EMAIL);
}

async function addPasskey(app: TestApp): Promise<void> {
  await app.navigate('Passkeys');
  await pressButton(app, 'Add a passkey');
}

describe('offer', () => {
  it('registers a passkey after a sign-in by code', async () => {
    const app = await renderWithPasskeys();
    await signInAgainByCode(app);
    await pressButton(app, 'Add a passkey');
    expect(app.account.passkeys).toMatchObject([{ name: 'Test phone' }]);
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('is not repeated after a refusal', async () => {
    const app = await renderWithPasskeys();
    await signInAgainByCode(app);
    await pressButton(app, 'Not now');
    await signInAgainByCode(app);
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('is absent on a phone without passkeys', async () => {
    await signInAgainByCode(await renderApp());
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe('sign-in', () => {
  it('opens the Scan tab without an offer', async () => {
    const app = await renderWithPasskeys();
    await addPasskey(app);
    await signOut(app);
    await pressButton(app, 'Sign in with a passkey');
    expect([app.routeName, screen.queryByText(OFFER_TITLE)]).toEqual(['Scan', null]);
  });

  it('has no button on a phone without passkeys', async () => {
    await signOut(await renderApp());
    expect(screen.queryByText('Sign in with a passkey')).toBeNull();
  });

  it('sends nothing when the user cancels', async () => {
    const app = await renderWithPasskeys({ getCredential: async () => null });
    await signOut(app);
    await pressButton(app, 'Sign in with a passkey');
    expect(app.network.listRequests('POST /auth/passkey/login')).toEqual([]);
  });

  it.each([
    [/was not accepted/, async () => CREDENTIAL],
    [/has no Mizizi passkey/, () => Promise.reject(new PasskeyError('notFound'))],
  ])('shows the failure %s', async (message, getCredential) => {
    const app = await renderWithPasskeys({ getCredential });
    await signOut(app);
    await pressButton(app, 'Sign in with a passkey');
    expect(screen.getByText(message)).toBeVisible();
  });
});

describe('list', () => {
  it('removes a passkey after a confirmation', async () => {
    const app = await renderWithPasskeys();
    await addPasskey(app);
    await pressButton(app, 'Remove Test phone');
    await pressButton(app, 'Remove');
    expect(screen.getByText('No passkey yet')).toBeVisible();
    expect(app.account.passkeys).toEqual([]);
  });

  it('shows a passkey whose registration response was lost', async () => {
    const app = await renderWithPasskeys();
    app.network.failNext('POST /auth/passkey/register', 'lostResponse');
    await addPasskey(app);
    expect(screen.getByText('Test phone')).toBeVisible();
  });
});
