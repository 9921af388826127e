import type { Page, Schemas } from '../../apps/mobile/src/api/types';
import { createAccount } from '../support/accounts';
import { getReferencePhoto } from '../support/photos';
import { waitForText } from './support/actions';
import { test } from './support/fixtures';
import {
  failRequests,
  holdRequests,
  restoreRequests,
  serveJson,
  serveList,
  waitForJson,
} from './support/network';

test('community', async ({ openApp }) => {
  const { phone, recorder } = await openApp();
  await phone.start();
  const failList = await holdRequests(phone, 'GET', '/community');
  await phone.openTab('community');
  await recorder.captureScreen('loading');
  failList();
  await recorder.captureScreen('error');
  await restoreRequests(phone);
  await serveList(phone, '/community', []);
  await phone.press('common:actions.retry');
  await recorder.captureScreen('empty');
  await restoreRequests(phone);
  await phone.page.reload();
  await phone.openTab('community');
  await recorder.captureScreen('list');
  await phone.press('community:filters.language');
  await recorder.captureScreen('languages');
  await phone.press('common:actions.close');
  await phone.fill('community:list.search', 'zzzz');
  await waitForText(phone, 'community:list.noMatch.title');
  await recorder.captureScreen('no-match');
  await phone.press('community:list.noMatch.action');

  await phone.getText('Moringa oleifera').click();
  await recorder.captureLongScreen('entry', 3);
  await phone.press('community:report.open');
  await recorder.captureScreen('report');
  await phone.press('common:actions.close');
  await phone.press('community:hideAuthor.open');
  await recorder.captureScreen('hide-author');
  await phone.press('common:actions.cancel');
  await phone.goBack();
  await phone.setAirplaneMode(true);
  await recorder.captureScreen('offline');
  await phone.setAirplaneMode(false);
  await phone.press('common:actions.more');
  await phone.press('community:hiddenAuthors.title');
  await recorder.captureScreen('hidden-authors-empty');
  await phone.goBack();
  await phone.press('community:submit.open');
  await recorder.captureScreen('submit-on-trial');
});

test('submission', async ({ openApp }, { project }) => {
  const { phone, recorder } = await openApp();
  const title = `Sample: the castor plant that grows by the road to the market (${project.name})`;
  await phone.start(createAccount({ plan: 'practitioner' }));
  await phone.openTab('account');
  await phone.press('account:rows.submissions');
  await recorder.captureScreen('submissions-empty');
  await phone.press('community:submit.open');
  await recorder.captureLongScreen('form', 3);
  await recorder.scrollPages(-Infinity);
  await phone.fill('community:fields.plantName.label', 'ri');
  await recorder.captureScreen('suggestions');
  await phone.fill('community:fields.plantName.label', 'Ricinus communis');
  await phone.press('community:submit.send');
  await recorder.captureScreen('validation');

  await phone.fill('community:fields.title.label', title);
  await phone.fill('community:fields.cautions.label', 'A sample, not a remedy. '.repeat(8));
  await phone.choosePhoto(getReferencePhoto('ricinus-communis-2.jpg'), 'community:photos.add');
  await phone.page
    .getByLabel(phone.translate('community:photos.remove', { position: 1 }))
    .waitFor();
  await phone.press('community:consent.label', 'checkbox');
  await failRequests(phone, 'POST', '/community');
  await phone.press('community:submit.send');
  await waitForText(phone, 'community:submit.failed');
  await recorder.captureScreen('send-error');
  await restoreRequests(phone);
  await phone.press('common:actions.retry');
  await waitForText(phone, 'community:statuses.pending');
  await recorder.captureScreen('pending');

  const { phone: moderator, recorder: queueRecorder } = await openApp();
  await moderator.start(createAccount({ role: 'moderator' }));
  await moderator.openTab('community');
  await moderator.press('moderation:title');
  const card = moderator.page.getByRole('group', { name: title }).last();
  await card.waitFor();
  await queueRecorder.captureLongScreen('queue');
  await card.getByRole('button', { name: moderator.translate('moderation:approve.label') }).click();
  await queueRecorder.captureScreen('approve');
  await moderator.press('common:actions.cancel');
  await card.getByRole('button', { name: moderator.translate('moderation:reject.label') }).click();
  await moderator.press('moderation:reject.confirm');
  await queueRecorder.captureScreen('reason-required');
  await moderator.fill('moderation:reason.label', 'Say in the title that it is poisonous.');
  await moderator.press('moderation:reject.confirm');

  await waitForText(phone, 'community:statuses.rejected');
  await serveList(moderator, '/moderation', []);
  await moderator.page.reload();
  await moderator.openTab('community');
  await moderator.press('moderation:title');
  await queueRecorder.captureScreen('queue-empty');

  await recorder.captureScreen('rejected');
  await phone.getText(title).click();
  await recorder.captureLongScreen('poisonous-entry', 2);
});

// Real reports would unpublish a sample entry that the other tours open.
test('reports', async ({ openApp }) => {
  const { phone, recorder } = await openApp();
  const list = waitForJson<Page<Schemas['Entry']>>(phone, '/community');
  await phone.start(createAccount({ role: 'moderator' }));
  await phone.openTab('community');
  const entry = (await list).results[0]!;
  await serveJson(phone, '/report', {});
  await phone.getText(entry.title).click();
  await phone.press('community:report.open');
  await phone.press('community:report.reasons.dangerous', 'radio');
  await recorder.captureScreen('reason');
  await phone.press('community:report.send');
  await waitForText(phone, 'community:report.sent');
  await recorder.scrollPages(Infinity);
  await recorder.captureScreen('reported');
  await phone.goBack();

  const reports = [
    { reason: 'dangerous', details: 'A sample report that is longer than one line of the card.' },
    { reason: 'inaccurate', details: '' },
    { reason: 'other', details: 'A sample report.' },
  ];
  const reportedEntry = { ...entry, status: 'pending', reportCount: reports.length, reports };
  await serveList(phone, '/moderation', [reportedEntry]);
  await phone.press('moderation:title');
  await recorder.captureLongScreen('queue', 3);
  await phone.goBack();

  await serveList(phone, '/community/mine', [reportedEntry]);
  await phone.openTab('account');
  await phone.press('account:rows.submissions');
  await recorder.captureScreen('author');
});
