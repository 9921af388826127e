import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, type TestApp } from '@/testing/renderApp';
import { TEST_EMAIL } from '@/testing/TestDevice';
import { completeOnboarding, pressButton, signInByCode } from '@/testing/userActions';

async function openSignIn(): Promise<TestApp> {
  const app = await renderApp({ isSignedIn: false });
  await completeOnboarding(app);
  return app;
}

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
