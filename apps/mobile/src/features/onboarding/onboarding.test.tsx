import { screen } from '@testing-library/react-native';
import * as Localization from 'expo-localization';

import { renderApp } from '@/testing/renderApp';
import { completeOnboarding, pressButton } from '@/testing/userActions';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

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
  const app = await renderApp({ isSignedIn: false });
  await completeOnboarding(app);

  await app.restart();

  expect(app.routeName).toBe('SignIn');
});
