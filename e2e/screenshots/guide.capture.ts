import { openGuide, openGuidePlant, waitForText } from './support/actions';
import { test } from './support/fixtures';
import { holdRequests, restoreRequests } from './support/network';

test('guide', async ({ openApp }) => {
  const { phone, recorder } = await openApp();
  const failDownload = await holdRequests(phone, 'GET', '/catalog');
  await phone.start();
  await phone.openTab('library');
  await recorder.captureScreen('library-empty');
  await openGuide(phone);
  await recorder.captureScreen('loading');
  failDownload();
  await waitForText(phone, 'common:actions.retry');
  await recorder.captureScreen('error');
  await restoreRequests(phone);
  await phone.press('common:actions.retry');
  await waitForText(phone, 'guide:filters.all');
  await recorder.captureLongScreen('list', 2);

  await phone.press('guide:filters.complaint');
  await recorder.captureScreen('complaints');
  await phone.page.getByRole('radio').last().click();
  await recorder.captureScreen('complaint');
  await phone.press('guide:filters.poisonous', 'radio');
  await recorder.captureScreen('poisonous-filter');
  await phone.press('guide:filters.all', 'radio');
  const queries = { 'shared-name': 'mbono', misspelled: 'morenga', 'no-match': 'zzzz' };
  for (const [name, query] of Object.entries(queries)) {
    await phone.fill('guide:search.label', query);
    await recorder.captureScreen(name);
  }

  await openGuidePlant(phone, 'Abrus precatorius');
  await recorder.captureLongScreen('poisonous-without-photo', 2);
  await phone.goBack();
  await openGuidePlant(phone, 'Zingiber officinale');
  await recorder.captureLongScreen('page', 3);
  await phone.press('plant:chips.dosage', 'tab');
  await recorder.captureScreen('dosage');

  await phone.press('plant:checkMedicines');
  await recorder.captureScreen('medicines');
  await phone.page.getByRole('checkbox').nth(1).click();
  await phone.page.getByRole('checkbox').first().click();
  await recorder.captureLongScreen('medicines-selected', 2);
  await phone.goBack();
  await phone.goBack();

  await phone.setAirplaneMode(true);
  await openGuidePlant(phone, 'Tamarindus indica');
  await recorder.captureScreen('page-offline');
});
