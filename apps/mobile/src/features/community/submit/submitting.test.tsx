import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, type TestApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

import { createEntry, type ServerEntry } from '../../../../dev/server/fixtures/entries';
import { createPlanState } from '../../../../dev/server/fixtures/plans';
import { HttpError } from '../../../../dev/server/routing';

async function renderPaidApp() {
  return renderApp({
    prepare: ({ account, server }) => {
      account.profile.planState = createPlanState('practitioner');
      server.state.entries = [];
    },
  });
}

async function fillField(app: TestApp, label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await app.waitUntilIdle();
}

const toggleConsent = () => fireEvent.press(screen.getByRole('checkbox'));
const countUploads = (app: TestApp) => app.network.listRequests('POST /media').length;

async function fillForm(photoCount = 0) {
  const app = await renderPaidApp();
  await app.navigate('Submit');
  await fillField(app, 'Scientific name', 'Moringa oleifera');
  await fillField(app, 'Title', 'Leaf soup');
  await fillField(app, 'Cautions', 'Written by a test.');
  await toggleConsent();
  for (let index = 0; index < photoCount; index++) await pressButton(app, 'Add photo');
  return app;
}

describe('validation', () => {
  test.each([
    ['Cautions', '   ', 'Fill in this field.'],
    ['Title', 'Tea', 'Write at least 5 characters.'],
    ['Uses (optional)', 'a'.repeat(2001), 'Write at most 2,000 characters.'],
  ])('invalid %s shows its error and sends nothing', async (label, text, expectedError) => {
    const app = await fillForm();
    await fillField(app, label, text);

    await pressButton(app, 'Send for review');

    expect(screen.getByLabelText(label)).toHaveProp('accessibilityHint', expectedError);
    expect(app.network.listRequests('POST /community')).toEqual([]);
  });

  test('nothing is sent without consent', async () => {
    const app = await fillForm();
    await toggleConsent();

    await pressButton(app, 'Send for review');

    expect(screen.getByText('Tick the box to send your entry.')).toBeVisible();
    expect(app.server.state.entries).toEqual([]);
  });

  test('a field error from the server appears under its field', async () => {
    const app = await fillForm();
    const error = new HttpError(400, 'validation_failed', { fieldErrors: { title: ['invalid'] } });
    app.network.interceptNext('POST /community', async () => error.response);

    await pressButton(app, 'Send for review');

    expect(screen.getByText('This is not valid. Check it.')).toBeVisible();
  });

  test('a common name suggests the scientific name, offline too', async () => {
    const app = await fillForm();
    await app.setOnline(false);

    await fillField(app, 'Scientific name', 'nee');
    await pressButton(app, /Azadirachta indica/);

    expect(screen.getByLabelText('Scientific name')).toHaveDisplayValue('Azadirachta indica');
  });
});

describe('sending', () => {
  test('a sent entry is pending in My submissions and leaves no draft', async () => {
    const app = await fillForm(1);

    await pressButton(app, 'Send for review');

    expect(app.routeName).toBe('MySubmissions');
    expect(screen.getByText('Pending review')).toBeVisible();
    expect(app.disk.findPaths('/community/')).toEqual([]);
    await app.navigate('Submit');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  test('a retry after a lost response and a restart creates one entry', async () => {
    const app = await fillForm();
    app.network.failNext('POST /community', 'lostResponse');
    await pressButton(app, 'Send for review');

    await app.restart();
    await app.navigate('Submit');
    await pressButton(app, 'Send for review');

    expect(app.network.listRequests('POST /community')).toHaveLength(2);
    expect(app.server.state.entries).toHaveLength(1);
  });

  test('a retry resends only the photo that failed', async () => {
    const app = await fillForm(3);
    app.network.interceptNext('POST /media', async (_, respond) => respond());
    app.network.failNext('POST /media', 'timeout');
    await pressButton(app, 'Send for review');
    expect(screen.getAllByText('Not sent')).toHaveLength(1);
    expect(app.server.state.entries).toEqual([]);

    await pressButton(app, 'Retry');

    expect(countUploads(app)).toBe(4);
    expect(app.server.state.entries[0]?.photoKeys).toHaveLength(3);
  });

  test('an upload that the server has purged is sent again', async () => {
    const app = await fillForm(1);
    const fieldErrors = { photoKeys: ['invalid'] };
    const error = new HttpError(400, 'validation_failed', { fieldErrors });
    app.network.interceptNext('POST /community', async () => error.response);

    await pressButton(app, 'Send for review');

    expect(countUploads(app)).toBe(2);
    expect(app.server.state.entries[0]?.photoKeys).toHaveLength(1);
  });

  test('an expired plan opens Plans and keeps the text', async () => {
    const app = await fillForm();
    app.account.profile.planState = createPlanState('trial');

    await pressButton(app, 'Send for review');

    expect(app.routeName).toBe('Plans');
    await app.goBack();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Leaf soup');
  });
});

describe('draft', () => {
  test.each(['goBack', 'restart'] as const)('text and photos survive %s', async (action) => {
    const app = await fillForm(1);

    await app[action]();
    await app.navigate('Submit');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Leaf soup');
    expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  });

  test('an untouched form stores no draft', async () => {
    const app = await renderPaidApp();
    await app.navigate('Submit');

    await app.goBack();
    await app.navigate('Submit');

    expect(screen.queryByText(/We kept your draft/)).toBeNull();
  });

  test('a photo chosen while Android destroyed the app is recovered', async () => {
    const app = await fillForm();
    app.services.photos.pickPhoto.mockReturnValueOnce(new Promise(() => {}));
    app.services.photos.recoverPickedPhoto.mockResolvedValueOnce('recovered-photo');
    await pressButton(app, 'Add photo');

    await app.restart();
    await app.navigate('Submit');

    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  });

  test('a fourth photo cannot be added', async () => {
    await fillForm(3);

    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  test('a full disk is reported', async () => {
    const app = await fillForm();
    app.disk.isFull = true;

    await fillField(app, 'Title', 'Leaf soup, edited');

    expect(screen.getByText(/this draft is not saved/)).toBeVisible();
  });

  test('discarding deletes the text and the photos', async () => {
    const app = await fillForm(1);

    await pressButton(app, 'Discard draft');
    await pressButton(app, 'Discard');
    await app.navigate('Submit');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    expect(app.disk.findPaths('/community/')).toEqual([]);
  });
});

describe('own submissions', () => {
  async function openSubmissions(changes: Partial<ServerEntry>) {
    const app = await renderPaidApp();
    const entry = createEntry({ author: app.account.profile, ...changes });
    app.server.state.entries = [entry];
    await app.navigate('MySubmissions');
    return { app, entry };
  }

  test('a decision appears without a refresh', async () => {
    const { app, entry } = await openSubmissions({ status: 'pending' });
    Object.assign(entry, { status: 'rejected', rejectReason: 'Name the part.' });

    await app.runAction(() => app.sockets.latest.receiveEvent('entryModerated'));

    expect(screen.getByText('Name the part.')).toBeVisible();
  });

  test('an edited entry returns to pending and keeps its photo', async () => {
    const { app, entry } = await openSubmissions({ status: 'rejected', photoKeys: ['photo-key'] });

    await pressButton(app, 'Edit');
    await fillField(app, 'Title', 'Edited title');
    await pressButton(app, 'Send for review');

    expect(screen.getByText('Pending review')).toBeVisible();
    expect(entry).toMatchObject({ title: 'Edited title', photoKeys: ['photo-key'] });
  });

  test('a published entry can be withdrawn but not edited', async () => {
    const { app } = await openSubmissions({ status: 'approved' });
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();

    await pressButton(app, 'Withdraw');
    await pressButton(app, 'Withdraw entry');

    expect(screen.getByText('You have not shared anything yet')).toBeVisible();
  });

  test('a failed deletion is shown and keeps the entry', async () => {
    const { app } = await openSubmissions({ status: 'pending' });
    app.network.failNext('DELETE /community/{id}', 'timeout');

    await pressButton(app, 'Delete');
    await pressButton(app, 'Delete entry');

    expect(screen.getByText('This is taking too long. Try again.')).toBeVisible();
    expect(app.server.state.entries).toHaveLength(1);
  });
});
