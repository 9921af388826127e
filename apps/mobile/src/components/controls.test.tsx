import { render, screen, userEvent } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import '@/i18n';

import { Button } from './Button';
import { QuotaBadge } from './QuotaBadge';
import { TextField } from './TextField';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(() => Promise.resolve()) }));

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" isBusy onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a button acts on a phone without haptics', async () => {
  jest.mocked(Haptics.selectionAsync).mockRejectedValueOnce(new Error('No vibration motor.'));
  const onPress = jest.fn();
  await render(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a text field counts text past its limit', async () => {
  await render(<TextField label="Title" value="Moringa" counterLimit={5} />);

  expect(screen.getByText('7 / 5')).toBeOnTheScreen();
});

test('a text field announces its error', async () => {
  await render(<TextField label="Title" value="" error="Fill in this field." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field.');
});

test.each([
  [2999, 'No limit'],
  [0, '0 scans left'],
])('a fair-use quota with %i remaining reads "%s"', async (remaining, expectedLabel) => {
  await render(<QuotaBadge kind="scans" remaining={remaining} isFairUse />);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
