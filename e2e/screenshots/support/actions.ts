// Steps that several tours share.
import { expect } from '@playwright/test';

import type { Phone } from '../../support/Phone';

/** Presses the last button whose name contains the translation of `key`. */
export async function pressButton(
  phone: Phone,
  key: string,
  values?: Record<string, string>,
): Promise<void> {
  await phone.page
    .getByRole('button', { name: phone.translate(key, values) })
    .last()
    .click();
}

export async function waitForText(phone: Phone, key: string): Promise<void> {
  await expect(phone.getTranslatedText(key)).toBeVisible();
}

export async function openGuide(phone: Phone): Promise<void> {
  await phone.openTab('library');
  await phone.press('library:segments.guide', 'tab');
}

export async function openGuidePlant(phone: Phone, scientificName: string): Promise<void> {
  await phone.fill('guide:search.label', scientificName);
  await phone.page.getByRole('button', { name: scientificName }).first().click();
}
