import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraView } from '@/testing/fakeCamera';
import { renderApp } from '@/testing/renderApp';
import { openTab, pressButton, takePhoto } from '@/testing/userActions';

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
