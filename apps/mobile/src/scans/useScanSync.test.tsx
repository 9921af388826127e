import { fireEvent, screen } from '@testing-library/react-native';

import { fakeCamera } from '@/testing/fakeCamera';
import { renderApp, type TestApp } from '@/testing/renderApp';
import type { NetworkFault } from '@/testing/TestNetwork';
import { TEST_EMAIL } from '@/testing/TestDevice';
import { openTab, pressButton, signInByCode, takePhoto } from '@/testing/userActions';

import { createPlanState } from '../../dev/server/fixtures/plans';

const listUploadKeys = (app: TestApp) =>
  app.network.listRequests('POST /scans').map((request) => request.headers['idempotency-key']);

const listQueuedKeys = (app: TestApp) =>
  app.disk.findPaths('/queue/').map((path) => /([\w-]+)\.jpg$/.exec(path)?.[1]);

const countUsedScans = (app: TestApp) => app.account.profile.planState.scans.used;

async function queueOfflinePhotos(photoCount: number): Promise<TestApp> {
  const app = await renderApp();
  app.server.state.nextScanKinds = Array(photoCount).fill('identified');
  await app.setOnline(false);
  for (let index = 0; index < photoCount; index++) await takePhoto(app);
  return app;
}

async function deleteOldestPhoto(app: TestApp): Promise<void> {
  await openTab(app, 'Library');
  const queuedRows = screen.getAllByRole('button', { name: /Waiting for connection|Identifying/ });
  await fireEvent.press(queuedRows.at(-1)!);
  await pressButton(app, 'Delete this photo');
}

test('a photo taken offline is saved and shown as waiting, without a request', async () => {
  const app = await queueOfflinePhotos(1);

  await openTab(app, 'Library');

  expect(screen.getByText('Waiting for connection')).toBeVisible();
  expect(listQueuedKeys(app)).toHaveLength(1);
  expect(listUploadKeys(app)).toEqual([]);
});

test('a sixth photo gets a message and is not taken', async () => {
  const app = await queueOfflinePhotos(5);

  await takePhoto(app);

  expect(screen.getByText(/5 photos are already waiting/)).toBeVisible();
  expect(fakeCamera.takePicture).toHaveBeenCalledTimes(5);
});

describe('sending', () => {
  test('reconnecting sends the photos oldest first, whichever screen is open', async () => {
    const app = await queueOfflinePhotos(3);
    const queuedKeys = listQueuedKeys(app);
    await app.navigate('Emergency');

    await app.setOnline(true);

    expect(listUploadKeys(app)).toEqual(queuedKeys);
    expect(listQueuedKeys(app)).toEqual([]);
    expect(app.routeName).toBe('Emergency');
  });

  test.each([
    ['launch', (app: TestApp) => app.restart()],
    ['foreground', (app: TestApp) => app.setForeground(false).then(() => app.setForeground(true))],
  ])('%s sends a waiting photo', async (_, trigger) => {
    const app = await renderApp();
    app.network.failNext('POST /scans', 'unreachable');
    await takePhoto(app);

    await trigger(app);

    expect(countUsedScans(app)).toBe(1);
  });

  test('a waiting photo is sent again later without any network event', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'] });
    try {
      const app = await renderApp();
      app.network.failNext('POST /scans', 'captivePortal');
      await takePhoto(app);

      await app.runAction(() => jest.advanceTimersByTime(20_000));

      expect(countUsedScans(app)).toBe(1);
    } finally {
      jest.useRealTimers();
    }
  });

  test('simultaneous triggers send a photo once', async () => {
    const app = await queueOfflinePhotos(1);
    const releaseResponse = app.network.holdNextResponse('POST /scans');

    await app.setOnline(true);
    await app.setForeground(false);
    await app.setForeground(true);
    await app.runAction(releaseResponse);

    expect(listUploadKeys(app)).toHaveLength(1);
  });

  test('Retry works while the phone wrongly reports that it is offline', async () => {
    const app = await queueOfflinePhotos(1);
    app.network.fault = null;
    await openTab(app, 'Library');

    await pressButton(app, /Waiting for connection/);
    await pressButton(app, 'Retry');

    expect(screen.getByText('Moringa')).toBeVisible();
  });

  test('the Scanner points to a result that arrives from the queue', async () => {
    const app = await queueOfflinePhotos(1);
    await app.setOnline(true);

    await pressButton(app, /A new result is in your Library/);

    expect(screen.getByText('Moringa')).toBeVisible();
  });

  test('a queued photo without a plant is reported in the Library', async () => {
    const app = await queueOfflinePhotos(1);
    app.server.state.nextScanKinds = ['no_plant'];

    await app.setOnline(true);
    await openTab(app, 'Library');

    expect(screen.getByText('No plant found')).toBeVisible();
  });

  test('signed out, a photo without a plant still leads to the guide', async () => {
    const app = await queueOfflinePhotos(1);
    app.server.state.nextScanKinds = ['no_plant'];
    await app.setOnline(true);
    await app.runAction(() => app.session.signOut({ keepResultsOpen: true }));
    await app.navigate('SavedResults');
    await pressButton(app, /No plant found/);

    await pressButton(app, /by name/);

    expect([app.routeName, app.routeParams]).toEqual(['SavedResults', { segment: 'guide' }]);
  });
});

describe('failures', () => {
  test.each<NetworkFault>([
    'unreachable',
    'timeout',
    'captivePortal',
    'captivePortalRedirect',
    'captivePortalLogin',
  ])('the photo and the session survive %s', async (fault) => {
    const app = await renderApp();
    app.network.fault = fault;

    await takePhoto(app);

    expect(screen.getByText('Waiting for connection')).toBeVisible();
    expect(listQueuedKeys(app)).toHaveLength(1);
    expect(app.disk.token).not.toBeNull();
  });

  test('a lost response is counted once, even for the last scan of the plan', async () => {
    const app = await renderApp({
      prepare: ({ account }) =>
        (account.profile.planState = createPlanState('trial', { scansUsed: 4 })),
    });
    app.network.failNext('POST /scans', 'lostResponse');
    await takePhoto(app);

    await app.restart();
    await openTab(app, 'Library');

    expect(screen.getByText('Moringa')).toBeVisible();
    expect(app.account.scans).toHaveLength(1);
  });

  test('after a 401 the photo is sent when the same account signs in', async () => {
    const app = await renderApp();
    app.server.state.accountsByToken.clear();
    await takePhoto(app);
    expect(app.routeName).toBe('SignIn');

    await signInByCode(app, TEST_EMAIL);

    expect(countUsedScans(app)).toBe(1);
  });

  test('after a 402 the photo waits, unsent, until the plan has scans', async () => {
    const app = await queueOfflinePhotos(1);
    app.account.profile.planState = createPlanState('trial', { scansUsed: 5 });
    await app.setOnline(true);
    await app.restart();
    expect(listUploadKeys(app)).toHaveLength(1);

    app.account.profile.planState = createPlanState('practitioner');
    await app.runAction(() => app.session.setPlanState(createPlanState('practitioner')));

    expect(countUsedScans(app)).toBe(1);
  });

  test('a photo that the server fails on does not block the next', async () => {
    const app = await queueOfflinePhotos(2);
    const [firstKey] = listQueuedKeys(app);
    app.network.refuseNext('POST /scans', 500, 'server_error');

    await app.setOnline(true);

    expect(listQueuedKeys(app)).toEqual([firstKey]);
  });

  test('a missing file fails one item, and the rest are sent', async () => {
    const app = await queueOfflinePhotos(2);
    app.disk.files.delete(app.disk.findPaths('/queue/')[0]!);

    await app.setOnline(true);
    await openTab(app, 'Library');

    expect(screen.getByText('This photo is no longer on your phone')).toBeVisible();
    expect(countUsedScans(app)).toBe(1);
  });

  test('a result that does not fit on the disk is fetched again and counted once', async () => {
    const app = await renderApp();
    const releaseResponse = app.network.holdNextResponse('POST /scans');
    await takePhoto(app);
    app.disk.isFull = true;
    await app.runAction(releaseResponse);
    expect(screen.getByText('Your phone is full')).toBeVisible();

    app.disk.isFull = false;
    await pressButton(app, 'Retry');

    expect([app.routeName, countUsedScans(app)]).toEqual(['PlantResult', 1]);
  });
});

describe('deleting', () => {
  test('a photo deleted before sending is never sent', async () => {
    const app = await queueOfflinePhotos(2);
    const [, secondKey] = listQueuedKeys(app);

    await deleteOldestPhoto(app);
    await app.setOnline(true);

    expect(listUploadKeys(app)).toEqual([secondKey]);
  });

  test('deleting the photo in transit lets the next one be sent once', async () => {
    const app = await queueOfflinePhotos(2);
    const queuedKeys = listQueuedKeys(app);
    app.network.holdNextResponse('POST /scans');
    await app.setOnline(true);

    await deleteOldestPhoto(app);

    expect(listUploadKeys(app)).toEqual(queuedKeys);
    expect(screen.getAllByText('Moringa')).toHaveLength(1);
  });
});
