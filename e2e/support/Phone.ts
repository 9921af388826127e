// Drives the app as a user does. Texts are looked up in the app's own translations.
import { expect, type Locator, type Page } from '@playwright/test';
import { createInstance, type TOptions } from 'i18next';

import { type Language, LOCALES } from '../../apps/mobile/src/i18n/languages';
import { resources } from '../../apps/mobile/src/i18n/resources';
import { generateEmail, receiveCode } from './accounts';

type Role = Parameters<Page['getByRole']>[0];
type Tab = keyof typeof resources.en.common.tabs;

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(
    Object.entries(resources).map(([language, texts]) => [LOCALES[language as Language], texts]),
  ),
  initAsync: false,
  interpolation: { escapeValue: false },
});

export class Phone {
  constructor(
    readonly page: Page,
    /** The language in which texts are expected. A test that switches language sets it. */
    public language: Language,
  ) {}

  /** Translates a key such as `scanner:shutter`. */
  translate(key: string, values: TOptions = {}): string {
    return String(i18n.t(key as never, { ...values, lng: LOCALES[this.language] }));
  }

  /** Finds visible text. Screens that are covered by another stay in the page, hidden. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getTranslatedText(key: string, values?: TOptions): Locator {
    return this.getText(this.translate(key, values));
  }

  getControl(key: string, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name: this.translate(key), exact: true }).last();
  }

  async press(key: string, role?: Role): Promise<void> {
    await this.getControl(key, role).click();
  }

  async fill(key: string, text: string): Promise<void> {
    const fields = this.page.getByLabel(this.translate(key), { exact: true });
    await fields.filter({ visible: true }).last().fill(text);
  }

  async goBack(): Promise<void> {
    await this.press('common:actions.back');
  }

  getTab(tab: Tab): Locator {
    return this.page.getByLabel(this.translate(`common:tabs.${tab}`), { exact: true });
  }

  async openTab(tab: Tab): Promise<void> {
    await this.getTab(tab).click();
  }

  async completeOnboarding(): Promise<void> {
    await this.press('common:actions.continue');
    await this.press('onboarding:accept', 'checkbox');
    await this.press('common:actions.continue');
  }

  async signIn(email: string): Promise<void> {
    await this.fill('signIn:email', email);
    await this.press('signIn:sendCode');
    await this.fill('signIn:code.label', await receiveCode(email));
    await expect(this.getTab('scan')).toBeVisible();
  }

  /** Goes from the first launch to the Scan tab, by default as a new Trial member. */
  async start(email = generateEmail()): Promise<void> {
    await this.completeOnboarding();
    await this.signIn(email);
  }

  async choosePhoto(photoPath: string, buttonKey = 'scanner:choosePhoto'): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press(buttonKey);
    await (await fileChooser).setFiles(photoPath);
  }

  async setAirplaneMode(isOn: boolean): Promise<void> {
    await this.page.context().setOffline(isOn);
  }
}
