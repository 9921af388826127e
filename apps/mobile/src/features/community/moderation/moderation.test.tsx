import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';
import { openTab, pressButton } from '@/testing/userActions';

import { createEntry, type ServerEntry } from '../../../../dev/server/fixtures/entries';

async function openQueue(changes: Partial<ServerEntry> = {}) {
  const entry = createEntry({ status: 'pending', ...changes });
  const app = await renderApp({
    prepare: ({ account, server }) => {
      Object.assign(account.profile, { id: 'moderator', role: 'moderator' });
      server.state.entries = [entry];
    },
  });
  await openTab(app, 'Community');
  await pressButton(app, 'Moderation');
  return { app, entry };
}

test('a card shows the toxicity and the reports', async () => {
  const reports = [{ reason: 'dangerous' as const, details: 'The seeds are deadly.' }];
  await openQueue({ plantName: 'Ricinus communis', reports });

  expect(screen.getByRole('button', { name: /In the plant guide.*Poisonous/ })).toBeVisible();
  expect(screen.getByText('The seeds are deadly.')).toBeVisible();
});

test('approval publishes the entry and empties the queue', async () => {
  const { app, entry } = await openQueue();

  await pressButton(app, 'Approve');
  await pressButton(app, 'Publish');

  expect(entry.status).toBe('approved');
  expect(screen.getByText('Nothing to review')).toBeVisible();
});

test('rejection needs a reason', async () => {
  const { app, entry } = await openQueue();
  await pressButton(app, 'Reject');

  await pressButton(app, 'Reject entry');
  expect(screen.getByText('Give the author a reason.')).toBeVisible();

  await fireEvent.changeText(screen.getByLabelText('Reason'), 'No cautions.');
  await pressButton(app, 'Reject entry');
  expect(entry).toMatchObject({ status: 'rejected', rejectReason: 'No cautions.' });
});

test('a moderator cannot approve their own entry', async () => {
  await openQueue({ author: { id: 'moderator', displayName: 'Moderator' } });

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('a conflict reloads the entry with a message', async () => {
  const { app, entry } = await openQueue();
  Object.assign(entry, { title: 'Edited entry', revision: 2 });

  await pressButton(app, 'Approve');
  await pressButton(app, 'Publish');

  expect(screen.getByText(/changed or already decided/)).toBeVisible();
  expect(screen.getByText('Edited entry')).toBeVisible();
  expect(entry.status).toBe('pending');
});

test('a revision that arrives live must be read before it can be approved', async () => {
  const { app, entry } = await openQueue();
  await pressButton(app, 'Approve');
  entry.revision = 2;

  await app.runAction(() => app.sockets.latest.receiveEvent('queueChanged'));
  expect(screen.queryByRole('button', { name: /Approve|Publish/ })).toBeNull();

  await pressButton(app, 'I have read it again');
  expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('a moderator removes a published entry with a reason', async () => {
  const { app, entry } = await openQueue({ status: 'approved' });
  await app.navigate('Entry', { entryId: entry.id });

  await pressButton(app, 'Remove from the community');
  await fireEvent.changeText(screen.getByLabelText('Reason'), 'Unsafe.');
  await pressButton(app, 'Remove entry');

  expect(entry).toMatchObject({ status: 'removed', rejectReason: 'Unsafe.' });
  expect(screen.getByText('Removed')).toBeVisible();
});
