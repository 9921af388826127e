import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api';
import { MAX_EVICTABLE_COUNTS } from '@/media/MediaCache';
import { renderApp, type TestApp } from '@/testing/renderApp';
import { openTab, pressButton, takePhoto } from '@/testing/userActions';

import { CASTOR, NEEM } from '../../../dev/server/fixtures/catalog';
import { createScan } from '../../../dev/server/fixtures/scans';

async function openLibrary(serverScans: Schemas['Scan'][]): Promise<TestApp> {
  const app = await renderApp({ prepare: ({ account }) => (account.scans = serverScans) });
  await openTab(app, 'Library');
  return app;
}

function listImageUris(): string[] {
  const images = screen.root?.queryAll((element) => element.type === 'Image') ?? [];
  return images.flatMap((image) => image.props.source.uri ?? []);
}

async function scanThenRestartOffline(beforeRestart?: (app: TestApp) => void): Promise<TestApp> {
  const app = await renderApp();
  await takePhoto(app);
  await app.setOnline(false);
  beforeRestart?.(app);
  await app.restart();
  await openTab(app, 'Library');
  await pressButton(app, /Moringa/);
  return app;
}

describe('list', () => {
  test('an empty library invites a first scan', async () => {
    const app = await openLibrary([]);
    expect(screen.getByText('Scan a plant to start your library')).toBeVisible();

    await pressButton(app, 'Scan a plant');

    expect(app.routeName).toBe('Scan');
  });

  test('results are listed newest first', async () => {
    await openLibrary([
      { ...createScan(), createdAt: '2026-01-01T10:00:00Z' },
      { ...createScan('identified', NEEM), createdAt: '2026-01-02T10:00:00Z' },
    ]);

    const titles = screen.getAllByText(/^(Neem|Moringa)$/).map((title) => title.props.children);

    expect(titles).toEqual(['Neem', 'Moringa']);
  });

  test('a poisonous plant is marked in its row', async () => {
    await openLibrary([createScan('poisonous')]);

    expect(screen.getByText('Poisonous')).toBeVisible();
  });

  test('a plant that the guide has since listed as poisonous is marked in its row', async () => {
    await openLibrary([createScan('identified', { ...CASTOR, toxicity: 'caution' })]);

    expect(screen.getByText('Poisonous')).toBeVisible();
  });

  test('an uncertain scan is not titled with a plant', async () => {
    await openLibrary([createScan('uncertain')]);

    expect(screen.getByText('Uncertain match')).toBeVisible();
    expect(screen.queryByText('Moringa')).toBeNull();
  });

  test('a search by local name keeps only that plant', async () => {
    await openLibrary([createScan(), createScan('identified', NEEM)]);

    await fireEvent.changeText(screen.getByLabelText('Search my scans'), 'Mwarobaini ');

    expect(screen.getByText('Neem')).toBeVisible();
    expect(screen.queryByText('Moringa')).toBeNull();
  });

  test('a search without a match differs from an empty library', async () => {
    await openLibrary([createScan()]);

    await fireEvent.changeText(screen.getByLabelText('Search my scans'), 'baobab');

    expect(screen.getByText('No scan matches that name')).toBeVisible();
  });
});

describe('offline', () => {
  test('a result shows every section, its photo and its reference photo', async () => {
    const app = await scanThenRestartOffline();

    for (const section of ['use', 'preparation', 'dosage', 'safety text', 'contraindication']) {
      expect(screen.getByText(new RegExp(`Sample ${section}\\.`))).toBeVisible();
    }
    expect(listImageUris()).toEqual(
      expect.arrayContaining([
        expect.stringContaining(`/media/full/${app.account.scans[0]?.imageKey}`),
        expect.stringContaining('/media/thumbnail/reference-moringa-oleifera'),
      ]),
    );
  });

  test('photos survive a move of the app’s container', async () => {
    const app = await scanThenRestartOffline(({ disk }) => (disk.documentUri = 'file:///moved'));

    expect(listImageUris()).not.toEqual([]);
    expect(listImageUris().filter((uri) => !uri.startsWith('file:///moved/'))).toEqual([]);
    expect([...app.disk.files.values(), ...app.disk.values.values()].join()).not.toMatch('file://');
  });

  test('reference photos that failed to download follow on reconnect', async () => {
    const app = await renderApp();
    await app.setOnline(false);
    await takePhoto(app);
    app.network.failNext('GET /media/{key}', 'timeout');
    await app.setOnline(true);
    expect(app.disk.findPaths('/thumbnail/')).toEqual([]);

    await app.setOnline(false);
    await app.setOnline(true);

    expect(app.disk.findPaths('/thumbnail/')).toHaveLength(1);
  });

  test('a deletion applies at once and reaches the server later', async () => {
    const app = await scanThenRestartOffline();

    await pressButton(app, 'Delete');
    await pressButton(app, 'Delete result');
    expect(screen.getByText('Scan a plant to start your library')).toBeVisible();
    await app.restart();
    await app.setOnline(true);

    expect(app.account.scans).toEqual([]);
    expect(app.disk.findPaths('/media/full/')).toEqual([]);
  });
});

describe('a deletion on another phone', () => {
  const createDeletions = (count: number) =>
    Array.from({ length: count }, (_, index) => ({ scanId: `deleted-${index}` }));

  test('removes the result and its photo, also from a later page of deletions', async () => {
    const deletedScan = createScan('identified', NEEM);
    const app = await openLibrary([deletedScan, createScan()]);
    app.account.scans.shift();
    app.account.scanDeletions = [...createDeletions(25), { scanId: deletedScan.id }];

    await app.restart();
    await openTab(app, 'Library');

    expect(screen.getByText('Moringa')).toBeVisible();
    expect(screen.queryByText('Neem')).toBeNull();
    expect(app.disk.findPaths(deletedScan.id)).toEqual([]);
    expect(app.disk.findPaths(deletedScan.imageKey!)).toEqual([]);
  });

  test('pages that were applied are not read again', async () => {
    const app = await renderApp({
      prepare: ({ account }) => (account.scanDeletions = createDeletions(25)),
    });
    app.network.requests.length = 0;

    await app.restart();

    expect(app.network.listRequests('GET /scans/deletions')).toHaveLength(1);
  });
});

test.each([
  [MAX_EVICTABLE_COUNTS.thumbnail, MAX_EVICTABLE_COUNTS.thumbnail],
  [MAX_EVICTABLE_COUNTS.thumbnail + 1, 0],
])('of %i community images %i stay, and so do a result’s images', async (count, expectedCount) => {
  const app = await scanThenRestartOffline(({ disk, account }) => {
    for (let index = 0; index < count; index++) {
      disk.files.set(`accounts/${account.profile.id}/media/thumbnail/entry-${index}.jpg`, '');
    }
  });

  expect(app.disk.findPaths('/entry-')).toHaveLength(expectedCount);
  expect(app.disk.findPaths('/media/')).toHaveLength(expectedCount + 2);
});

describe('a new phone', () => {
  test('results are restored without their photos', async () => {
    const app = await renderApp({ prepare: ({ account }) => account.scans.push(createScan()) });

    expect(app.disk.findPaths('/records/')).toHaveLength(1);
    expect(app.network.listRequests('GET /media/{key}')).toEqual([]);
  });

  test('a row downloads its thumbnail once, with the token', async () => {
    const app = await openLibrary([createScan()]);

    await app.restart();
    await openTab(app, 'Library');

    expect(app.network.listRequests('GET /media/{key}')).toMatchObject([
      { query: { size: 'thumbnail' }, token: app.disk.token },
    ]);
    expect(listImageUris()).toEqual([expect.stringMatching(/^file:/)]);
  });

  test('a failed restore offers Retry instead of an empty library', async () => {
    const app = await renderApp({
      prepare({ account, network }) {
        account.scans.push(createScan());
        account.profile.planState.scans.used = 1;
        network.fault = 'unreachable';
      },
    });
    await openTab(app, 'Library');
    app.network.fault = null;

    await pressButton(app, 'Retry');

    expect(screen.getByText('Moringa')).toBeVisible();
  });
});
