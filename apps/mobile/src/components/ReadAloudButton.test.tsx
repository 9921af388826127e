import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import * as Speech from 'expo-speech';

import '@/i18n';
import { installVoice, listUtterances } from '@/testing/speech';

import { ReadAloudButton } from './ReadAloudButton';

async function renderButtons() {
  installVoice();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await render(
    <QueryClientProvider client={queryClient}>
      <ReadAloudButton language="en" text={'**Take care.**\n\n- Use 1-2 g. [2][3]'} />
      <ReadAloudButton language="sw" text="Tahadhari." />
    </QueryClientProvider>,
    { wrapper: NavigationContainer },
  );
  return screen.findAllByRole('button', { name: 'Read aloud' });
}

test('only a language with a voice has a button', async () => {
  expect(await renderButtons()).toHaveLength(1);
});

test('the text is spoken without markup or source numbers', async () => {
  const [button] = await renderButtons();

  await userEvent.press(button!);

  expect(listUtterances()).toEqual(['Take care.', 'Use 1-2 g.']);
});

test('leaving the screen stops the speech', async () => {
  const [button] = await renderButtons();
  await userEvent.press(button!);
  jest.mocked(Speech.stop).mockClear();

  await screen.unmount();

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('the late end of a stopped speech leaves Stop available for the next one', async () => {
  const [button] = await renderButtons();
  for (let pressCount = 0; pressCount < 3; pressCount++) await userEvent.press(button!);
  const [, firstOptions] = jest.mocked(Speech.speak).mock.calls[0]!;

  await act(() => (firstOptions?.onStopped as () => void)());

  expect(screen.getByRole('button', { name: /^Stop/ })).toBeOnTheScreen();
});
