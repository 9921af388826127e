import type { Schemas } from '../../apps/mobile/src/api/types';
import { createAccount } from '../support/accounts';
import { pressButton, waitForText } from './support/actions';
import { test } from './support/fixtures';
import { failRequests, restoreRequests, serveJson, waitForJson } from './support/network';

test('plans', async ({ openApp }) => {
  const { phone, recorder } = await openApp();
  const buyPractitioner = async (storeButton: 'Pay' | 'Fail'): Promise<void> => {
    await pressButton(phone, 'plans:choose', {
      plan: phone.translate('common:plans.practitioner'),
    });
    await phone.page.getByRole('button', { name: storeButton, exact: true }).click();
  };
  await phone.start(createAccount({ scansUsed: 5 }));
  await phone.press('scanner:shutter');
  await recorder.captureLongScreen('limit-reached');

  await buyPractitioner('Fail');
  await recorder.captureScreen('purchase-failed');
  await failRequests(phone, 'POST', '/subscriptions/verify');
  await buyPractitioner('Pay');
  await waitForText(phone, 'plans:outcome.unconfirmed');
  await recorder.captureScreen('purchase-unconfirmed');
  await restoreRequests(phone);

  await phone.page.reload();
  await phone.openTab('account');
  await phone.getControl('common:plans.practitioner', 'heading').waitFor();
  await recorder.captureScreen('account-paid');
  await phone.press('account:plan.open');
  await recorder.captureLongScreen('paid', 2);
  await phone.setAirplaneMode(true);
  await recorder.scrollPages(-Infinity);
  await recorder.captureScreen('offline');
  await phone.setAirplaneMode(false);

  const profileResponse = waitForJson<Schemas['Profile']>(phone, '/me');
  await phone.page.reload();
  const profile = await profileResponse;
  const subscription = { ...profile.subscription, status: 'grace' };
  await serveJson(phone, '/me', { ...profile, subscription });
  await phone.page.reload();
  await phone.openTab('account');
  await recorder.captureLongScreen('account-grace', 2);
  await phone.press('account:plan.open');
  await recorder.captureLongScreen('grace', 2);
});

test('institution', async ({ openApp }) => {
  const { phone, recorder } = await openApp();
  const profileResponse = waitForJson<Schemas['Profile']>(phone, '/me');
  await phone.start(createAccount({ plan: 'institution' }));
  await recorder.captureScreen('scan');
  await phone.openTab('advisor');
  await recorder.captureScreen('advisor');
  await phone.openTab('account');
  await recorder.captureScreen('account');
  await phone.press('account:plan.open');
  await recorder.captureLongScreen('plans', 3);

  const scansUsed = (await profileResponse).planState.scans.limit;
  const { phone: cappedPhone, recorder: cappedRecorder } = await openApp();
  await cappedPhone.start(createAccount({ plan: 'institution', scansUsed }));
  await cappedPhone.press('scanner:shutter');
  await cappedRecorder.captureScreen('limit-reached');
  await cappedPhone.goBack();
  await cappedPhone.openTab('account');
  await cappedRecorder.captureScreen('account');
});
