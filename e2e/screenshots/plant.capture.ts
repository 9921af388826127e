import { LANGUAGE_NAMES } from '../../apps/mobile/src/i18n/languages';
import { createPlainPhoto, getReferencePhoto } from '../support/photos';
import { pressButton, waitForText } from './support/actions';
import { test } from './support/fixtures';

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
