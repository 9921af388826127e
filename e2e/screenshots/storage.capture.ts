import { createAccount } from '../support/accounts';
import { getReferencePhoto } from '../support/photos';
import { openGuide, waitForText } from './support/actions';
import { fillDisk } from './support/device';
import { test } from './support/fixtures';
import { failRequests, restoreRequests } from './support/network';

test('full-disk', async ({ openApp }) => {
  const { phone, recorder } = await openApp();
  await failRequests(phone, 'GET', '/catalog');
  await failRequests(phone, 'POST', '/scans');
  await phone.start(createAccount({ plan: 'practitioner' }));
  await phone.choosePhoto(getReferencePhoto('carica-papaya-1.jpg'));
  await waitForText(phone, 'scanner:status.service.title');
  await fillDisk(phone);
  await restoreRequests(phone);

  await phone.press('common:actions.retry');
  await waitForText(phone, 'scanner:status.storage.title');
  await recorder.captureScreen('result');
  await phone.press('scanner:takeAnother');
  await phone.press('scanner:shutter');
  await waitForText(phone, 'scanner:problems.storageFull.title');
  await recorder.captureScreen('photo');
  await phone.press('scanner:problems.dismiss');
  await phone.openTab('library');
  await recorder.captureScreen('library');

  await openGuide(phone);
  await waitForText(phone, 'guide:notStored');
  await recorder.captureLongScreen('guide', 2);

  await phone.openTab('community');
  await phone.press('community:submit.open');
  await phone.fill('community:fields.title.label', 'A sample title');
  await recorder.captureScreen('draft');
  await phone.fill('community:fields.cautions.label', 'A sample caution');
  await recorder.scrollPages(Infinity);
  await recorder.captureScreen('draft-end');
});
