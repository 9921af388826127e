import { randomUUID } from 'node:crypto';

import { type AccountSetup, createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { createPlainPhoto } from './support/photos';

const CAUTIONS = 'Written by a test. It is not a remedy.';

async function openCommunity(phone: Phone, setup: AccountSetup) {
  await phone.start(createAccount(setup));
  await phone.openTab('community');
  return phone;
}

/** Fills the form but for the cautions, and returns the entry's unique title. */
async function fillEntry(phone: Phone) {
  const title = `Test entry ${randomUUID().slice(0, 8)}`;
  await phone.press('community:submit.open');
  await phone.fill('community:fields.plantName.label', 'Moringa oleifera');
  await phone.fill('community:fields.title.label', title);
  await phone.press('community:consent.label', 'checkbox');
  return title;
}

async function sendEntry(phone: Phone) {
  await phone.fill('community:fields.cautions.label', CAUTIONS);
  await phone.press('community:submit.send');
  await expect(phone.getTranslatedText('community:statuses.pending')).toBeVisible();
}

function getQueueButton(moderator: Phone, title: string, key: string) {
  const card = moderator.page.getByRole('group', { name: title });
  return card.getByRole('button', { name: moderator.translate(key), exact: true });
}

test('Acceptance check 9: Submission flow', async ({ openPhone }) => {
  const author = await openCommunity(await openPhone(), { plan: 'practitioner' });
  const title = await fillEntry(author);
  await author.choosePhoto(createPlainPhoto('identified'), 'community:photos.add');
  await expect(author.page.getByLabel('Remove photo 1')).toBeVisible();

  await author.press('community:submit.send');
  await expect(author.getTranslatedText('errors:fields.required')).toBeInViewport();
  await expect(author.page.getByLabel('Cautions', { exact: true })).toBeFocused();

  await sendEntry(author);
  await author.goBack();
  await author.fill('community:list.search', title);
  await expect(author.getTranslatedText('community:list.noMatch.title')).toBeVisible();

  const moderator = await openCommunity(await openPhone(), { role: 'moderator' });
  await moderator.press('moderation:title');
  await getQueueButton(moderator, title, 'moderation:approve.label').click();
  await moderator.press('moderation:approve.confirm');

  await author.getText(title).click();
  await expect(author.getTranslatedText('community:entry.unverified.title')).toBeVisible();
  await expect(author.getTranslatedText('community:catalog.title')).toBeVisible();
  await expect(author.page.getByLabel('Open photo 1 of 1').locator('img')).toBeAttached();
});

test('The queue and the decision appear without a refresh', async ({ openPhone }) => {
  const moderator = await openCommunity(await openPhone(), { role: 'moderator' });
  const queueResponse = moderator.page.waitForResponse('**/moderation');
  await moderator.press('moderation:title');
  await queueResponse;
  const author = await openCommunity(await openPhone(), { plan: 'practitioner' });
  const title = await fillEntry(author);

  await sendEntry(author);
  await getQueueButton(moderator, title, 'moderation:reject.label').click();
  await moderator.fill('moderation:reason.label', 'Say which part is used.');
  await moderator.press('moderation:reject.confirm');

  await expect(author.getTranslatedText('community:statuses.rejected')).toBeVisible();
  await expect(author.getText('Say which part is used.')).toBeVisible();
});
