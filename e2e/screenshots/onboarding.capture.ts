import { generateEmail, receiveCode } from '../support/accounts';
import { waitForText } from './support/actions';
import { test } from './support/fixtures';

test('sign-in', async ({ openApp }) => {
  const { phone, recorder } = await openApp({ cameraPermission: 'undetermined' });
  await waitForText(phone, 'onboarding:tagline');
  await recorder.captureLongScreen('language');
  await phone.press('common:actions.continue');
  await recorder.captureLongScreen('disclaimer');
  await phone.press('onboarding:accept', 'checkbox');
  await phone.press('common:actions.continue');
  await recorder.captureScreen('sign-in');

  await phone.fill('signIn:email', 'amina');
  await phone.press('signIn:sendCode');
  await recorder.captureScreen('invalid-address');
  await phone.setAirplaneMode(true);
  await recorder.captureScreen('offline');
  await phone.setAirplaneMode(false);

  const email = `a.member.with.a.long.address.${generateEmail()}`;
  await phone.fill('signIn:email', email);
  await phone.press('signIn:sendCode');
  const code = await receiveCode(email);
  await recorder.captureScreen('code');
  await phone.fill('signIn:code.label', code === '000000' ? '111111' : '000000');
  await recorder.captureScreen('wrong-code');
  await phone.fill('signIn:code.label', code);
  await waitForText(phone, 'scanner:camera.allow');
  await recorder.captureScreen('camera-permission');

  await phone.page.context().grantPermissions([]);
  await phone.page.reload();
  await waitForText(phone, 'scanner:camera.openSettings');
  await recorder.captureScreen('camera-denied');

  await phone.page.evaluate(() => localStorage.setItem('sessionToken', 'expired'));
  await phone.page.reload();
  await waitForText(phone, 'signIn:expired');
  await recorder.captureScreen('session-ended');
});
