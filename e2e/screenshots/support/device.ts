// Gives the browser the states of a phone that it lacks.
import { LOCALES } from '../../../apps/mobile/src/i18n/languages';
import type { Phone } from '../../support/Phone';

/** Makes every write of a file or a value fail, until the page reloads. */
export async function fillDisk({ page }: Phone): Promise<void> {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
}

/** Restarts the app with a voice for each language. Its utterances never end. */
export async function installSpeechEngine({ page }: Phone): Promise<void> {
  await page.addInitScript((locales) => {
    speechSynthesis.getVoices = () => locales.map((lang) => ({ lang }) as SpeechSynthesisVoice);
    speechSynthesis.speak = () => {};
  }, Object.values(LOCALES));
  await page.reload();
}
