import { test } from './support/fixtures';

test('emergency', async ({ openApp }) => {
  const { phone, recorder } = await openApp();
  await phone.completeOnboarding();
  await phone.setAirplaneMode(true);
  await phone.press('common:emergency');
  await recorder.captureScreen('no-country');
  await phone.press('emergency:country.choose');
  await recorder.captureScreen('countries');
  await phone.press('emergency:countries.ZA', 'radio');
  await recorder.captureLongScreen('numbers');
});
