import { fireEvent, screen } from '@testing-library/react-native';

import type { Plant } from '@/plants';
import { serveCatalog } from '@/testing/catalogServer';
import { renderApp, type TestApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

import { CASTOR, GUAVA, MORINGA, NEEM } from '../../../dev/server/fixtures/catalog';

function openGuide(app: TestApp) {
  return app.navigate('Tabs', { screen: 'Library', params: { segment: 'guide' } });
}

async function renderGuide(plants: Plant[]) {
  const app = await renderApp({ prepare: (device) => serveCatalog(device, { plants }) });
  await openGuide(app);
  return app;
}

function enterQuery(query: string) {
  return fireEvent.changeText(screen.getByLabelText('Local or scientific name'), query);
}

function listPlantNames() {
  return screen.queryAllByText(/^(Castor|Guava|Moringa|Neem)$/).map(({ children }) => children[0]);
}

describe('search', () => {
  test('offline, "mwarobaini" opens neem with its warning for children', async () => {
    const plants = [MORINGA, { ...NEEM, contraindications: ['Children: do not use.'] }];
    const app = await renderApp({ prepare: (device) => serveCatalog(device, { plants }) });
    await app.setOnline(false);
    await app.restart();
    await openGuide(app);

    await enterQuery('mwarobaini');
    await pressButton(app, /Neem/);

    expect(app.routeParams).toEqual({ plantId: 'azadirachta-indica' });
    expect(screen.getByText('Children: do not use.')).toBeOnTheScreen();
  });

  test('a shared name lists each species and names the poisonous one', async () => {
    const localNames = { en: ['shared name'] };
    await renderGuide([{ ...GUAVA, localNames }, { ...CASTOR, localNames }, NEEM]);

    await enterQuery('Shared name');

    expect(listPlantNames()).toEqual(['Castor', 'Guava']);
    expect(screen.getByRole('alert')).toHaveTextContent(
      /2 plants share this name.*Ricinus communis/,
    );
  });

  test('a match on an unverified name is marked', async () => {
    await renderGuide([{ ...MORINGA, unverifiedNames: ['mlonge'] }]);

    await enterQuery('mlonge');

    expect(screen.getByText('mlonge (unverified name)')).toBeOnTheScreen();
  });

  test('a match despite a typo is labelled as approximate', async () => {
    await renderGuide([MORINGA, NEEM]);

    await enterQuery('mornga');

    expect(screen.getByText(/No exact match/)).toBeOnTheScreen();
  });

  test('an unknown name is not presented as safe', async () => {
    await renderGuide([MORINGA]);

    await enterQuery('oleander');

    expect(screen.getByText(/not in the guide may still be dangerous/)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('a complaint keeps the plants that may be offered for it', async () => {
    const app = await renderGuide([CASTOR, MORINGA]);

    await pressButton(app, 'Ailment');
    await fireEvent.press(screen.getByRole('radio', { name: 'Sample complaint' }));

    expect(listPlantNames()).toEqual(['Moringa']);
  });

  test('a typed complaint is offered as a filter', async () => {
    const app = await renderGuide([CASTOR, MORINGA]);

    await enterQuery('complaint');
    await pressButton(app, 'Plants used for: Sample complaint');

    expect(listPlantNames()).toEqual(['Moringa']);
  });

  test('the scanner filter keeps the identifiable plants', async () => {
    await renderGuide([{ ...GUAVA, isIdentifiable: false }, MORINGA]);

    await fireEvent.press(screen.getByRole('radio', { name: 'Scannable' }));

    expect(listPlantNames()).toEqual(['Moringa']);
  });
});

test('the photo of a poisonous plant opens its page', async () => {
  const plants = [MORINGA, NEEM, GUAVA].map((plant) => ({ ...plant, toxicity: CASTOR.toxicity }));
  const app = await renderGuide(plants);

  await pressButton(app, 'Neem, Poisonous');

  expect(app.routeParams).toEqual({ plantId: 'azadirachta-indica' });
});

describe('download', () => {
  test('a stored guide is revalidated with its ETag', async () => {
    const app = await renderApp();

    await app.restart();

    const requests = app.network.listRequests('GET /catalog');
    expect(requests.map(({ headers }) => headers['if-none-match'])).toEqual([
      undefined,
      '"sample-en"',
    ]);
  });

  test('a newer catalog replaces the stored one', async () => {
    const app = await renderApp();
    serveCatalog(app, { plants: [GUAVA] });

    await app.restart();
    await openGuide(app);

    expect(listPlantNames()).toEqual(['Guava']);
  });

  test('a failed first download can be retried', async () => {
    const app = await renderApp({ prepare: (device) => device.setOnline(false) });
    await openGuide(app);
    app.network.fault = null;

    await pressButton(app, 'Retry');

    expect(listPlantNames()).toContain('Neem');
  });

  test('switching language offline keeps the stored guide', async () => {
    const app = await renderApp();
    await app.setOnline(false);

    await app.runAction(() => app.session.setLanguage('fr'));
    await openGuide(app);

    expect(listPlantNames()).toContain('Neem');
    expect(screen.getByText(/obtenir le guide en français/)).toBeOnTheScreen();
  });

  test('with a full disk the guide is usable and says that it was not saved', async () => {
    const app = await renderApp();
    app.disk.isFull = true;
    serveCatalog(app, { plants: [GUAVA] });

    await app.restart();
    await openGuide(app);

    expect(listPlantNames()).toEqual(['Guava']);
    expect(screen.getByText(/could not be saved for offline use/)).toBeOnTheScreen();
  });
});

test('a plant without a photo has a placeholder on its page', async () => {
  const app = await renderGuide([{ ...GUAVA, referencePhotos: [] }]);

  await pressButton(app, /Guava/);

  expect(screen.getByText('We have no photo of this plant yet')).toBeOnTheScreen();
});
