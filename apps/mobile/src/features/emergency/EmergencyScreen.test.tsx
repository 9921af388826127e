import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp, type TestApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

async function openEmergency() {
  const app = await renderApp({ isSignedIn: false, prepare: (device) => device.setOnline(false) });
  await app.navigate('Emergency');
  return app;
}

async function chooseCountry(app: TestApp, name: string) {
  await pressButton(app, 'Choose your country');
  await fireEvent.press(screen.getByRole('radio', { name }));
  await app.waitUntilIdle();
}

test('first aid and its sources are shown signed out and offline', async () => {
  await openEmergency();

  expect(screen.getByText('Do not make them vomit. [1]')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /^1\. National Poisons Centre/ })).toBeOnTheScreen();
});

test.each([
  ['Kenya', /Call an ambulance/, 'tel:999'],
  ['South Africa', /Call the poison centre/, 'tel:0861555777'],
])('in %s the button %s opens %s', async (country, buttonName, expectedUrl) => {
  const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const app = await openEmergency();
  await chooseCountry(app, country);

  await pressButton(app, buttonName);

  expect(openUrlSpy).toHaveBeenLastCalledWith(expectedUrl);
});

test('a country without a confirmed number points to the nearest health facility', async () => {
  const app = await openEmergency();

  await chooseCountry(app, 'Togo');

  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
  expect(screen.getByRole('alert')).toHaveTextContent(/Go to the nearest health facility/);
});

test('a call that cannot start shows the number to dial', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No dialler.'));
  const app = await openEmergency();
  await chooseCountry(app, 'Ghana');

  await pressButton(app, /Call an ambulance/);

  expect(screen.getByText('The call could not start. Dial 193 yourself.')).toBeOnTheScreen();
});

test('the country is kept after a restart', async () => {
  const app = await openEmergency();
  await chooseCountry(app, 'Ghana');

  await app.restart();
  await app.navigate('Emergency');

  expect(screen.getByRole('button', { name: 'Call an ambulance 193' })).toBeOnTheScreen();
});
