import { createAccount } from '../support/accounts';
import { pressButton, waitForText } from './support/actions';
import { test } from './support/fixtures';
import { failRequests, restoreRequests } from './support/network';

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
});
