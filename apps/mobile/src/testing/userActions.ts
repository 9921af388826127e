import { fireEvent, screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from '../../dev/server/routes/auth';
import type { TestApp } from './renderApp';

export async function pressButton(app: TestApp, name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await app.waitUntilIdle();
}

/** Finds the tab by its label, because its role differs between iOS and Android. */
export async function openTab(app: TestApp, label: string): Promise<void> {
  await fireEvent.press(await screen.findByLabelText(label));
  await app.waitUntilIdle();
}

export function takePhoto(app: TestApp): Promise<void> {
  return pressButton(app, 'Take photo');
}

export async function completeOnboarding(app: TestApp): Promise<void> {
  await pressButton(app, 'Continue');
  await fireEvent.press(screen.getByRole('checkbox'));
  await pressButton(app, 'Continue');
}

export async function signInByCode(app: TestApp, email: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  await pressButton(app, 'Send me a code');
  await fireEvent.changeText(await screen.findByLabelText('Code'), SIGN_IN_CODE);
  await app.waitUntilIdle();
}
