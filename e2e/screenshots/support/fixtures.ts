// `openApp` opens the app in the project's language and size. `recorder` captures its screens.
import type { Language } from '../../../apps/mobile/src/i18n/languages';
import { test as base, expect, type PhoneOptions } from '../../support/fixtures';
import type { Phone } from '../../support/Phone';
import { scaleText } from './pageScripts';
import { Recorder } from './Recorder';

export interface CaptureOptions {
  language: Language;
  fontScale: number;
}

interface CaptureFixtures {
  openApp: (options?: PhoneOptions) => Promise<{ phone: Phone; recorder: Recorder }>;
}

export const test = base.extend<CaptureOptions & CaptureFixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  openApp: async ({ openPhone, language, viewport, fontScale }, provide, testInfo) => {
    const recorders: Recorder[] = [];

    await provide(async (options) => {
      const phone = await openPhone({
        classifier: 'real',
        language,
        viewport: viewport ?? undefined,
        ...options,
      });
      await phone.page.emulateMedia({ reducedMotion: 'reduce' });
      if (fontScale !== 1) {
        await phone.page.addInitScript(scaleText, fontScale);
        await phone.page.reload();
      }
      const tourName = [testInfo.title, ...(recorders.length > 0 ? [recorders.length + 1] : [])];
      const recorder = new Recorder(phone.page, testInfo.project.name, tourName.join('-'));
      recorders.push(recorder);
      return { phone, recorder };
    });

    for (const recorder of recorders) await recorder.writeContactSheets();
    expect(recorders.flatMap(({ defects }) => defects)).toEqual([]);
  },
});

export { expect };
