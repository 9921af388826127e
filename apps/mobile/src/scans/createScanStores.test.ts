import * as fc from 'fast-check';

import { createApiClient } from '@/api';
import { MediaCache } from '@/media/MediaCache';
import { AccountStorage } from '@/storage';
import { TEST_EMAIL, TestDevice } from '@/testing/TestDevice';

import { createScan } from '../../dev/server/fixtures/scans';
import { createScanStores } from './createScanStores';
import { QueueFullError } from './queuedScan';
import { restoreScans } from './restoreScans';
import { searchSummaries, summarizeScan } from './scanSummary';

const JPEG = Buffer.from('photo');

/** After `writeLimit` writes the process is killed: later writes neither happen nor return. */
function launchStores(device: TestDevice, writeLimit = Infinity) {
  let writeCount = 0;
  const killed = Promise.withResolvers<void>();
  function limitWrite<Args extends unknown[]>(write: (...args: Args) => Promise<void>) {
    return (...args: Args) => {
      if (writeCount++ < writeLimit) return write(...args);
      killed.resolve();
      return new Promise<void>(() => {});
    };
  }
  const { fileStorage, keyValueStorage } = device.services;
  const storage = new AccountStorage(
    {
      keyValueStorage: { ...keyValueStorage, setItem: limitWrite(keyValueStorage.setItem) },
      fileStorage: {
        ...fileStorage,
        writeFile: limitWrite(fileStorage.writeFile),
        removeFile: limitWrite(fileStorage.removeFile),
      },
    },
    'account',
  );
  const api = createApiClient(device.services, device.server.state.createSession(TEST_EMAIL));
  const stores = createScanStores(storage, new MediaCache(storage.files));
  const { library, uploader } = stores;
  return {
    ...stores,
    api,
    killed: killed.promise,
    sendQueue: () =>
      uploader.sendQueue({ api, hasScansLeft: () => true, onPlanState() {}, onScanSaved() {} }),
    restore: (sessionId = 'first', isForced = false) =>
      restoreScans({ api, storage, library, sessionId, isForced }),
    listScanIds: () => library.load().then(() => library.store.getState().summaries.map(getId)),
  };
}

const getId = ({ id }: { id: string }) => id;

/** Newest first, one minute apart. */
function createScans(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    ...createScan(),
    createdAt: new Date(Date.UTC(2026, 0, 1) - index * 60_000).toISOString(),
  }));
}

describe('queue', () => {
  test.each([1, 2, 3, 4, 5, 6, 7])(
    'a kill after %i writes loses no photo and counts it once',
    async (writeLimit) => {
      const device = new TestDevice();
      const killedApp = launchStores(device, writeLimit);
      await Promise.race([
        killedApp.queue.addPhoto(JPEG).then(killedApp.sendQueue),
        killedApp.killed,
      ]);

      const app = launchStores(device);
      await app.sendQueue();

      expect(device.account.scans).toHaveLength(1);
      expect(await app.listScanIds()).toEqual(device.account.scans.map(getId));
      expect(device.disk.files.get(device.disk.findPaths('/media/full/')[0]!)).toBe(JPEG);
      expect([app.queue.items, device.disk.findPaths('/queue/')]).toEqual([[], []]);
    },
  );

  test('any sequence of lost requests and responses counts each photo once', async () => {
    const faults = fc.array(fc.constantFrom('lostResponse', 'timeout', 'captivePortal'));
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 5 }), faults, async (photoCount, faultList) => {
        const device = new TestDevice();
        device.server.state.nextScanKinds = Array(photoCount).fill('identified');
        const { queue } = launchStores(device);
        for (let index = 0; index < photoCount; index++) await queue.addPhoto(JPEG);
        faultList.forEach((fault) => device.network.failNext('POST /scans', fault));

        for (let index = 0; index <= faultList.length; index++) {
          await launchStores(device).sendQueue();
        }

        expect(device.account.profile.planState.scans.used).toBe(photoCount);
        expect(await launchStores(device).listScanIds()).toHaveLength(photoCount);
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  test('concurrent additions cannot exceed five photos', async () => {
    const { queue } = launchStores(new TestDevice());

    const additions = Array.from({ length: 6 }, () => queue.addPhoto(JPEG));

    await expect(additions[5]).rejects.toThrow(QueueFullError);
    expect(queue.items).toHaveLength(5);
  });

  test('a corrupt list is rebuilt from the photo files', async () => {
    const device = new TestDevice();
    const item = await launchStores(device).queue.addPhoto(JPEG);
    device.disk.values.set('accounts/account/scanQueue', '{"version":1,"da');

    const { queue } = launchStores(device);
    await queue.load();

    expect(queue.items.map(getId)).toEqual([item.id]);
  });
});

describe('library', () => {
  const INDEX_PATH = 'accounts/account/scans/index.jsonl';

  async function saveScans(count: number) {
    const device = new TestDevice();
    const scans = createScans(count);
    await launchStores(device).library.saveScans(scans);
    return { device, scans };
  }

  test('3,000 results fit beside the queue within the limits of AsyncStorage', async () => {
    const { device, scans } = await saveScans(3000);
    await launchStores(device).queue.addPhoto(JPEG);

    expect(await launchStores(device).listScanIds()).toEqual(scans.map(getId));
    expect([...device.disk.values.values()].join('').length).toBeLessThan(1000);
  });

  test('a truncated or missing index is rebuilt from the records', async () => {
    await fc.assert(
      fc.asyncProperty(fc.option(fc.nat({ max: 100 })), async (keptLength) => {
        const { device, scans } = await saveScans(3);
        const [firstLine = '', secondLine = ''] = String(device.disk.files.get(INDEX_PATH)).split(
          '\n',
        );
        if (keptLength === null) device.disk.files.delete(INDEX_PATH);
        else device.disk.files.set(INDEX_PATH, `${firstLine}\n${secondLine.slice(0, keptLength)}`);

        expect(await launchStores(device).listScanIds()).toEqual(scans.map(getId));
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  test('a corrupt record costs only that record', async () => {
    const { device, scans } = await saveScans(2);
    device.disk.files.set(device.disk.findPaths(scans[0]!.id)[0]!, '{"version":1,"data":{}}');

    const { library } = launchStores(device);

    expect(await library.getScan(scans[0]!.id, null)).toBeNull();
    expect(await library.getScan(scans[1]!.id, null)).toEqual(scans[1]);
  });

  test('a corrupt record is replaced from the server', async () => {
    const { device, scans } = await saveScans(1);
    device.account.scans = scans;
    device.disk.files.set(device.disk.findPaths(scans[0]!.id)[0]!, '');
    const { library, api } = launchStores(device);

    await library.getScan(scans[0]!.id, api);

    expect(await library.getScan(scans[0]!.id, null)).toEqual(scans[0]);
  });

  test('a restore does not bring back a scan whose deletion is pending', async () => {
    const { device, scans } = await saveScans(1);
    device.account.scans = scans;
    await launchStores(device).library.deleteScan(scans[0]!.id);

    const app = launchStores(device);
    await app.restore();

    expect(await app.listScanIds()).toEqual([]);
  });

  test('a deletion that the server already has is not sent again', async () => {
    const { device, scans } = await saveScans(1);
    const { library, api } = launchStores(device);
    await library.deleteScan(scans[0]!.id);

    await library.sendDeletions(api);

    expect(library.store.getState().pendingDeletionIds).toEqual([]);
  });
});

describe('restore', () => {
  const countPageRequests = (device: TestDevice) =>
    device.network.listRequests('GET /scans').length;

  async function restoreThreePages() {
    const device = new TestDevice();
    device.account.scans = createScans(50);
    await launchStores(device).restore();
    return device;
  }

  test('an interrupted restore continues at the page that failed', async () => {
    const device = new TestDevice();
    device.account.scans = createScans(50);
    device.network.interceptNext('GET /scans', async (_, respond) => respond());
    device.network.failNext('GET /scans', 'unreachable');
    await expect(launchStores(device).restore()).rejects.toThrow('network_unavailable');

    await launchStores(device).restore();

    expect(await launchStores(device).listScanIds()).toHaveLength(50);
    expect(countPageRequests(device)).toBe(4);
  });

  test('a later launch in the same session downloads nothing', async () => {
    const device = await restoreThreePages();

    await launchStores(device).restore();

    expect(countPageRequests(device)).toBe(3);
  });

  test('a later sign-in reads only until it reaches known scans', async () => {
    const device = await restoreThreePages();
    device.account.scans.unshift(createScan());

    await launchStores(device).restore('second');

    expect(await launchStores(device).listScanIds()).toHaveLength(51);
    expect(countPageRequests(device)).toBe(4);
  });
});

describe('search', () => {
  const summaries = [summarizeScan(createScan()), summarizeScan(createScan('poisonous'))];

  test.each(['moringa', '  OLEIFERA  morin', 'Mlonge', 'neverdier', 'NÉVERDIER'])(
    '"%s" finds the plant',
    (query) => expect(searchSummaries(summaries, query)).toEqual([summaries[0]]),
  );

  test('adding a word to a query never adds a match', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 2 }), fc.string({ maxLength: 2 }), (query, word) => {
        const narrowedMatches = searchSummaries(summaries, `${query} ${word}`);
        expect(searchSummaries(summaries, query)).toEqual(expect.arrayContaining(narrowedMatches));
      }),
      { seed: 1 },
    );
  });
});
