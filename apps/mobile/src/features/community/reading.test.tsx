import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, type TestApp } from '@/testing/renderApp';
import { openTab, pressButton } from '@/testing/userActions';

import { createEntry, type ServerEntry } from '../../../dev/server/fixtures/entries';

async function openCommunity(entries: Partial<ServerEntry>[]) {
  const app = await renderApp();
  app.server.state.entries = entries.map((changes) => createEntry(changes));
  await openTab(app, 'Community');
  return app;
}

async function openEntry(changes: Partial<ServerEntry> = {}) {
  const app = await openCommunity([changes]);
  await pressButton(app, /Sample entry/);
  return app;
}

async function chooseOption(app: TestApp, name: string) {
  await fireEvent.press(screen.getByRole('radio', { name }));
  await app.waitUntilIdle();
}

describe('list', () => {
  const ENTRIES: Partial<ServerEntry>[] = [
    { title: 'English remedy' },
    { title: 'English plant', type: 'plant' },
    { title: 'French plant', type: 'plant', language: 'fr' },
  ];
  const listTitles = () =>
    screen.queryAllByText(/^(English|French) /).map((element) => element.children.join(''));

  test('type and language filters combine', async () => {
    const app = await openCommunity(ENTRIES);

    await chooseOption(app, 'Plants');
    await pressButton(app, 'Language');
    await chooseOption(app, 'English');

    expect(listTitles()).toEqual(['English plant']);
  });

  test('a search without matches offers to show all entries', async () => {
    const app = await openCommunity(ENTRIES);

    await fireEvent.changeText(screen.getByLabelText('Search a plant or a use'), 'baobab');
    await screen.findByText('No entries match');
    await pressButton(app, 'Show all entries');

    expect(await screen.findByText('French plant')).toBeVisible();
  });

  test('the end of the list loads the next page', async () => {
    const app = await openCommunity(Array.from({ length: 21 }, () => ({})));

    await fireEvent(screen.getByTestId('pagedList'), 'endReached');
    await app.waitUntilIdle();

    expect(screen.getByTestId('pagedList').props.data).toHaveLength(21);
  });

  test('a failed first load offers Retry', async () => {
    const app = await renderApp();
    app.network.failNext('GET /community', 'captivePortal');
    await openTab(app, 'Community');
    expect(screen.getByText('You are offline')).toBeVisible();

    await pressButton(app, 'Retry');

    expect(screen.getByText('Sample entry')).toBeVisible();
  });

  test('a failed pull to refresh keeps the entries', async () => {
    const app = await openCommunity(ENTRIES);
    app.network.failNext('GET /community', 'unreachable');

    await app.runAction(screen.getByTestId('pagedList').props.refreshControl.props.onRefresh);

    expect(screen.getByText(/No connection/)).toBeVisible();
    expect(listTitles()).toHaveLength(3);
  });

  test('Submit opens Plans on Trial', async () => {
    const app = await openCommunity([]);

    await pressButton(app, 'Submit an entry');

    expect([app.routeName, app.routeParams]).toEqual(['Plans', { reachedLimit: 'submissions' }]);
  });

  test('a member who is not a moderator has no way to the queue', async () => {
    await openCommunity([]);

    expect(screen.queryByRole('button', { name: 'Moderation' })).toBeNull();
  });
});

describe('entry', () => {
  test('the label, cautions and catalog warnings precede the preparation', async () => {
    await openEntry();

    const pattern =
      /^(A member’s own|The author’s cautions|Warnings from|Sample prep|Mizizi’s con)/;
    expect(screen.getAllByText(pattern).map((element) => element.children.join(''))).toEqual([
      'A member’s own account',
      'The author’s cautions',
      'Warnings from the guide',
      'Sample preparation.',
      expect.stringContaining('educational'),
    ]);
  });

  test('a poisonous plant has a danger notice and no preparation', async () => {
    await openEntry({ plantName: 'Ricinus communis' });

    expect(screen.getByText('Danger: poisonous plant')).toBeVisible();
    expect(screen.queryByText('Sample preparation.')).toBeNull();
  });

  test('a plant outside the catalog is not shown as safe', async () => {
    await openEntry({ plantName: 'Planta ignota' });

    expect(screen.getByText('We have no safety data for this plant')).toBeVisible();
  });

  test('the catalog warnings link to the guide', async () => {
    const app = await openEntry();

    await pressButton(app, 'Open the guide and its sources');

    expect([app.routeName, app.routeParams]).toEqual([
      'GuidePlant',
      { plantId: 'moringa-oleifera' },
    ]);
  });

  test('an entry without an author is by a former member, who cannot be hidden', async () => {
    await openEntry({ author: null });

    expect(screen.getByText(/^Former member/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Hide this author' })).toBeNull();
  });

  test('Markdown in the text stays text', async () => {
    const text = '**Safe** [link](https://example.test)';
    await openEntry({ preparation: text });

    expect(screen.getByText(text)).toBeVisible();
  });

  test('a listed entry opens offline with the warnings of the stored catalog', async () => {
    const app = await openCommunity([{}]);
    await app.setOnline(false);

    await pressButton(app, /Sample entry/);

    expect(screen.getByText('Sample preparation.')).toBeVisible();
    expect(screen.getByText('Who should avoid it')).toBeVisible();
  });

  test('an entry that was taken down is not shown from the list', async () => {
    const app = await openCommunity([{}]);
    app.server.state.entries = [];

    await pressButton(app, /Sample entry/);

    expect(screen.getByText('This entry is not available')).toBeVisible();
  });

  test('a report sends its reason and cannot be repeated', async () => {
    const app = await openEntry();

    await pressButton(app, 'Report');
    await chooseOption(app, 'It could harm someone');
    await pressButton(app, 'Send report');

    expect(app.server.state.entries[0]?.reports).toEqual([{ reason: 'dangerous', details: '' }]);
    expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
  });

  test('a hidden author leaves the list until shown again', async () => {
    const app = await openEntry();

    await pressButton(app, 'Hide this author');
    await pressButton(app, 'Hide');
    expect(screen.getByText('Nothing shared yet')).toBeVisible();

    await pressButton(app, 'More options');
    await pressButton(app, 'Hidden authors');
    await pressButton(app, 'Show again');
    await app.goBack();
    expect(screen.getByText('Sample entry')).toBeVisible();
  });
});
