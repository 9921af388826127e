import { fireEvent, screen } from '@testing-library/react-native';

import { fakeCamera } from '@/testing/fakeCamera';
import { renderApp, type TestApp } from '@/testing/renderApp';
import { openTab, pressButton, takePhoto } from '@/testing/userActions';

import { createPlanState } from '../../../dev/server/fixtures/plans';

const countUploads = (app: TestApp) => app.network.listRequests('POST /scans').length;

describe('results', () => {
  test('an identified plant opens its result and uses one of five scans', async () => {
    const app = await renderApp();
    expect(screen.getByText('5 scans left')).toBeVisible();

    await takePhoto(app);

    expect(app.routeName).toBe('PlantResult');
    expect(screen.getByText('Moringa oleifera')).toBeVisible();
    await app.goBack();
    expect(screen.getByText('4 scans left')).toBeVisible();
  });

  test('a blank wall shows "No plant found" and uses no scan', async () => {
    const app = await renderApp();
    app.server.state.nextScanKinds = ['no_plant'];

    await takePhoto(app);

    expect(screen.getByText('No plant found')).toBeVisible();
    await app.goBack();
    expect(screen.getByText('5 scans left')).toBeVisible();
  });

  test('a photo without a plant leaves nothing on the phone once it is seen', async () => {
    const app = await renderApp();
    app.server.state.nextScanKinds = ['no_plant'];

    await takePhoto(app);
    await app.goBack();

    expect(app.disk.findPaths('/media/full/')).toEqual([]);
    expect(app.disk.findPaths('/records/')).toEqual([]);
  });

  test('confidence 0.45 shows three candidates, and Retake returns to the camera', async () => {
    const app = await renderApp();
    app.server.state.nextScanKinds = ['uncertain'];

    await takePhoto(app);

    expect(screen.getByText('Uncertain match')).toBeVisible();
    for (const name of ['Moringa oleifera', 'Azadirachta indica', 'Psidium guajava']) {
      expect(screen.getByText(name)).toBeVisible();
    }
    await pressButton(app, /Retake/);
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('a result that arrives after the user left the tab does not navigate', async () => {
    const app = await renderApp();
    const releaseResponse = app.network.holdNextResponse('POST /scans');
    await takePhoto(app);
    expect(screen.getByText('Identifying…')).toBeVisible();
    await openTab(app, 'Library');

    await app.runAction(releaseResponse);

    expect(app.routeName).toBe('Library');
    expect(screen.getByText('Moringa')).toBeVisible();
  });
});

describe('quota', () => {
  test('with no scans left the shutter opens Plans and takes no photo', async () => {
    const app = await renderApp({
      prepare: ({ account }) =>
        (account.profile.planState = createPlanState('trial', { scansUsed: 5 })),
    });

    await takePhoto(app);

    expect([app.routeName, app.routeParams]).toEqual(['Plans', { reachedLimit: 'scans' }]);
    expect(fakeCamera.takePicture).not.toHaveBeenCalled();
  });

  test('a 402 opens Plans, corrects the counter and keeps the photo', async () => {
    const app = await renderApp();
    app.account.profile.planState = createPlanState('trial', { scansUsed: 5 });

    await takePhoto(app);

    expect(app.routeName).toBe('Plans');
    await app.goBack();
    expect(screen.getByText('0 scans left')).toBeVisible();
    expect(screen.getByText('1 of 5 photos saved')).toBeVisible();
  });
});

describe('failures', () => {
  test('a service error offers Retry, which opens the result', async () => {
    const app = await renderApp();
    app.network.refuseNext('POST /scans', 503, 'service_unavailable');
    await takePhoto(app);
    expect(screen.getByText('Not identified yet')).toBeVisible();

    await pressButton(app, 'Retry');

    expect(app.routeName).toBe('PlantResult');
  });

  test('a timeout offers Retry, which opens the result', async () => {
    const app = await renderApp();
    app.network.failNext('POST /scans', 'timeout');
    await takePhoto(app);

    await pressButton(app, 'Retry');

    expect(app.routeName).toBe('PlantResult');
  });

  test('a photo that the server rejects has no Retry and leaves the queue', async () => {
    const app = await renderApp();
    app.network.refuseNext('POST /scans', 400, 'invalid_image');
    await takePhoto(app);
    expect(screen.queryByText('Retry')).toBeNull();

    await pressButton(app, 'Take another photo');

    expect(app.disk.findPaths('/queue/')).toEqual([]);
  });

  test('a failed capture is explained and the next one works', async () => {
    const app = await renderApp();
    fakeCamera.takePicture.mockRejectedValueOnce(new Error('OutOfMemoryError'));
    await takePhoto(app);
    expect(screen.getByText('The photo was not taken')).toBeVisible();

    await pressButton(app, 'OK');
    await takePhoto(app);

    expect(app.routeName).toBe('PlantResult');
  });

  test('a full disk gives a message and sends nothing', async () => {
    const app = await renderApp();
    app.disk.isFull = true;

    await takePhoto(app);

    expect(screen.getByText('Your phone is full')).toBeVisible();
    expect(countUploads(app)).toBe(0);
  });
});

describe('camera', () => {
  test('denied permission shows the explanation, settings and gallery import', async () => {
    fakeCamera.permission = 'denied';
    const app = await renderApp();
    expect(screen.getByText('Camera access is off')).toBeVisible();

    await pressButton(app, 'Open settings');
    await pressButton(app, 'Choose from gallery');

    expect(app.services.openDeviceSettings).toHaveBeenCalledTimes(1);
    expect(app.routeName).toBe('PlantResult');
  });

  test('permission is requested after an explanation', async () => {
    fakeCamera.permission = 'undetermined';
    const app = await renderApp();

    await pressButton(app, 'Allow the camera');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('permission granted in the settings applies on return', async () => {
    fakeCamera.permission = 'denied';
    const app = await renderApp();
    await app.setForeground(false);
    fakeCamera.permission = 'granted';

    await app.setForeground(true);

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('a camera that fails to start offers Retry', async () => {
    const app = await renderApp();
    await fireEvent(screen.getByTestId('camera'), 'mountError');
    expect(screen.getByText('The camera did not start')).toBeVisible();

    await pressButton(app, 'Retry');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test.each([
    ['on another tab', (app: TestApp) => openTab(app, 'Library')],
    ['under a pushed screen', (app: TestApp) => app.navigate('Emergency')],
    ['in the background', (app: TestApp) => app.setForeground(false)],
  ])('the camera is released %s', async (_, leaveScanner) => {
    await leaveScanner(await renderApp());

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  test('a double tap captures once', async () => {
    const app = await renderApp();
    const picture = Promise.withResolvers<{ uri: string }>();
    fakeCamera.takePicture.mockReturnValueOnce(picture.promise);

    await takePhoto(app);
    await takePhoto(app);
    await app.runAction(() => picture.resolve({ uri: 'camera-photo' }));

    expect(fakeCamera.takePicture).toHaveBeenCalledTimes(1);
    expect(countUploads(app)).toBe(1);
  });

  test('the picture has a bounded size and no base64 copy', async () => {
    const app = await renderApp();
    expect(screen.getByTestId('camera').props.pictureSize).toMatch(/^1\d{3}x1\d{3}$/);

    await takePhoto(app);

    expect(fakeCamera.takePicture.mock.calls[0]?.[0]).not.toHaveProperty('base64');
  });
});

describe('gallery', () => {
  test('cancelling sends nothing', async () => {
    const app = await renderApp();
    app.services.photos.pickPhoto.mockResolvedValueOnce(null);

    await pressButton(app, 'Choose from gallery');

    expect([app.routeName, countUploads(app)]).toEqual(['Scan', 0]);
  });

  test('a selection survives Android destroying the app behind the gallery', async () => {
    const app = await renderApp();
    app.services.photos.pickPhoto.mockReturnValueOnce(new Promise(() => {}));
    await pressButton(app, 'Choose from gallery');
    app.services.photos.recoverPickedPhoto.mockResolvedValueOnce('recovered-photo');

    await app.restart();

    expect(app.services.photos.compressPhoto).toHaveBeenCalledWith('recovered-photo');
    expect(app.routeName).toBe('PlantResult');
  });

  test('a selection made for another screen is not scanned', async () => {
    const app = await renderApp();
    app.services.photos.recoverPickedPhoto.mockResolvedValueOnce('photo-for-a-submission');

    await app.restart();

    expect(countUploads(app)).toBe(0);
  });
});
