// Writes the README's picture. None of its screens may show a third-party photo.
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/server';
import { waitForReply } from '../support/advisor';
import { openGuide, openGuidePlant, waitForText } from './support/actions';
import { writeContactSheet } from './support/contactSheet';
import { test } from './support/fixtures';

const IMAGE_PATH = path.join(ROOT_DIRECTORY, 'docs/images/screens.png');

test('readme', async ({ openApp, language, fontScale }) => {
  test.skip(language !== 'en' || fontScale !== 1, 'The README is in English.');
  const { phone, recorder } = await openApp({ cameraPermission: 'undetermined' });
  await waitForText(phone, 'onboarding:tagline');
  const screenshots = [await recorder.captureScreen('welcome')];

  await phone.start();
  screenshots.push(await recorder.captureScreen('scanner'));

  await openGuide(phone);
  await openGuidePlant(phone, 'Abrus precatorius');
  await waitForText(phone, 'plant:photo.missing');
  screenshots.push(await recorder.captureScreen('poisonous-plant'));
  await phone.goBack();

  await openGuidePlant(phone, 'Zingiber officinale');
  await phone.press('plant:chips.uses', 'tab');
  screenshots.push(await recorder.captureScreen('uses'));
  await phone.goBack();

  await phone.openTab('advisor');
  await waitForReply(phone, () => phone.press('advisor:starters.interaction'));
  screenshots.push(await recorder.captureScreen('advisor'));

  await writeContactSheet(phone.page, screenshots, IMAGE_PATH, { hasCaptions: false });
});
