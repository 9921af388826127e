import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen, userEvent } from '@testing-library/react-native';
import * as Speech from 'expo-speech';

import '@/i18n';

import { ReadAloudButton } from './ReadAloudButton';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(async () => [{ language: 'en-NG' }]),
  speak: jest.fn(),
  stop: jest.fn(),
}));

async function renderButtons() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await render(
    <QueryClientProvider client={queryClient}>
      <ReadAloudButton language="en" text={'**Take care.**\n\n- Use 1-2 g. [2][3]'} />
      <ReadAloudButton language="sw" text="Tahadhari." />
    </QueryClientProvider>,
  );
  return screen.findAllByRole('button', { name: 'Read aloud' });
}

beforeEach(() => jest.clearAllMocks());

test('only a language with a voice has a button', async () => {
  expect(await renderButtons()).toHaveLength(1);
});

test('the text is spoken without markup or source numbers', async () => {
  const [button] = await renderButtons();

  await userEvent.press(button!);

  expect(jest.mocked(Speech.speak).mock.calls.map(([text]) => text)).toEqual([
    'Take care.',
    'Use 1-2 g.',
  ]);
});

test('leaving the screen stops the speech', async () => {
  const [button] = await renderButtons();
  await userEvent.press(button!);
  jest.mocked(Speech.stop).mockClear();

  await screen.unmount();

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});
