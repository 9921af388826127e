import type { Schemas } from '../../apps/mobile/src/api/types';
import { LANGUAGE_NAMES } from '../../apps/mobile/src/i18n/languages';
import { createPlainPhoto, getReferencePhoto } from '../support/photos';
import type { Phone } from '../support/Phone';
import { pressButton, waitForText } from './support/actions';
import { installSpeechEngine } from './support/device';
import { test } from './support/fixtures';
import { serveJson } from './support/network';

test('result', async ({ openApp }) => {
  const { phone, recorder } = await openApp();
  await phone.start();

  await phone.choosePhoto(getReferencePhoto('carica-papaya-1.jpg'));
  await waitForText(phone, 'plant:askAdvisor');
  await recorder.captureLongScreen('identified', 9);
  await phone.press('common:actions.delete');
  await recorder.captureScreen('delete');
  await phone.press('common:actions.cancel');
  await phone.press('plant:photo.open');
  await recorder.captureScreen('photo-viewer');
  await phone.press('common:actions.close');
  await phone.press('plant:askAdvisor');
  await recorder.captureScreen('ask-advisor');
  await phone.goBack();
  await phone.goBack();

  await phone.choosePhoto(getReferencePhoto('ricinus-communis-1.jpg'));
  await waitForText(phone, 'plant:danger.title');
  await recorder.captureLongScreen('poisonous', 5);
  await phone.goBack();

  await phone.choosePhoto(getReferencePhoto('withania-somnifera-3.jpg'));
  await phone.getControl('common:actions.back').waitFor();
  await recorder.captureLongScreen('uncertain');
  await phone.goBack();

  await phone.choosePhoto(createPlainPhoto('blankWall'));
  await waitForText(phone, 'plant:noPlant.title');
  await recorder.captureLongScreen('no-plant');
  await phone.goBack();

  await phone.openTab('library');
  await recorder.captureScreen('library');

  const otherLanguage = phone.language === 'en' ? 'fr' : 'en';
  await phone.openTab('account');
  await pressButton(phone, 'account:language.title');
  await phone.page.getByRole('radio', { name: LANGUAGE_NAMES[otherLanguage] }).click();
  phone.language = otherLanguage;
  await phone.openTab('library');
  await phone.page.getByRole('button', { name: 'Carica papaya' }).click();
  await waitForText(phone, 'plant:savedInOtherLanguage');
  await recorder.captureScreen('other-language');
});

async function scanPhoto(phone: Phone, fileName: string): Promise<Schemas['ScanResponse']> {
  const response = phone.page.waitForResponse(
    (candidate) => candidate.url().endsWith('/scans') && candidate.request().method() === 'POST',
  );
  await phone.choosePhoto(getReferencePhoto(fileName));
  await phone.getControl('plant:askAdvisor').waitFor();
  return (await response).json();
}

test('result-notices', async ({ openApp }) => {
  const { phone, recorder } = await openApp();
  await installSpeechEngine(phone);
  await phone.start();
  const { scan: castor, planState } = await scanPhoto(phone, 'ricinus-communis-1.jpg');
  await phone.goBack();
  const { scan: papaya } = await scanPhoto(phone, 'carica-papaya-1.jpg');
  await phone.getControl('common:readAloud.start').scrollIntoViewIfNeeded();
  await recorder.captureScreen('read-aloud');
  await phone.press('common:readAloud.start');
  await recorder.captureScreen('reading-aloud');
  await phone.goBack();

  const outdated = { safetyVersion: 'outdated', cachedAt: new Date(0).toISOString() };
  const scans = {
    'look-alike': { ...papaya, poisonWarnings: castor.poisonWarnings },
    'safety-changed': { ...papaya, result: { ...papaya.result, ...outdated } },
    'now-poisonous': {
      ...castor,
      poisonWarnings: [],
      result: { ...castor.result, ...outdated, toxicity: 'caution' },
    },
  };
  for (const [name, scan] of Object.entries(scans)) {
    await serveJson(phone, '/scans', { scan: { ...scan, id: name }, planState });
    await scanPhoto(phone, 'carica-papaya-1.jpg');
    await recorder.captureLongScreen(name, 2);
    await phone.goBack();
  }
  await phone.openTab('library');
  await recorder.captureLongScreen('library', 2);
});
