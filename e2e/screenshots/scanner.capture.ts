import { createAccount } from '../support/accounts';
import { getReferencePhoto } from '../support/photos';
import { pressButton, waitForText } from './support/actions';
import { expect, test } from './support/fixtures';
import { holdRequests, restoreRequests } from './support/network';

const QUEUE_LIMIT = 5;

test('scanner', async ({ openApp }) => {
  const cameraPhoto = getReferencePhoto('carica-papaya-1.jpg');
  const { phone, recorder } = await openApp({ cameraPhoto });
  await phone.start(createAccount({ scansUsed: 2 }));
  await expect(phone.getControl('scanner:shutter')).toBeEnabled();
  await recorder.captureScreen('viewfinder');

  const failUpload = await holdRequests(phone, 'POST', '/scans');
  await phone.press('scanner:shutter');
  await waitForText(phone, 'scanner:status.sending.text');
  await recorder.captureScreen('identifying');
  failUpload();
  await waitForText(phone, 'scanner:status.service.title');
  await recorder.captureScreen('service-error');
  await restoreRequests(phone);
  await phone.press('common:actions.retry');
  await phone.goBack();

  await phone.setAirplaneMode(true);
  for (let count = 1; count <= QUEUE_LIMIT; count += 1) {
    await phone.choosePhoto(count % 2 ? getReferencePhoto('ricinus-communis-1.jpg') : cameraPhoto);
    await phone.getTranslatedText('scanner:queueCount', { count, limit: QUEUE_LIMIT }).waitFor();
  }
  await recorder.captureScreen('offline');
  await phone.press('scanner:shutter');
  await recorder.captureScreen('queue-full');
  await phone.press('scanner:problems.dismiss');
  await phone.openTab('library');
  await recorder.captureScreen('library-waiting');

  await phone.setAirplaneMode(false);
  await phone.getText('Ricinus communis').waitFor();
  await waitForText(phone, 'scanner:status.quota.title');
  await recorder.captureLongScreen('library-limit-reached', 2);
  await pressButton(phone, 'scanner:status.quota.title');
  await recorder.captureScreen('waiting-photo');
  await phone.press('common:actions.close');
  await phone.fill('library:search', 'zzz');
  await recorder.captureScreen('library-no-match');
  await phone.openTab('scan');
  await recorder.captureScreen('limit-reached');
});
