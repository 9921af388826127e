import { en } from './locales/en';
import { fr } from './locales/fr';
import { pt } from './locales/pt';
import { sw } from './locales/sw';

export const resources = { en, fr, sw, pt };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
