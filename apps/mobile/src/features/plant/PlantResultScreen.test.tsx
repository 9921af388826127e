import { fireEvent, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { Share } from 'react-native';

import type { Schemas } from '@/api';
import { serveCatalog } from '@/testing/catalogServer';
import { renderApp } from '@/testing/renderApp';
import { installVoice } from '@/testing/speech';
import { pressButton } from '@/testing/userActions';

import { CASTOR, MORINGA } from '../../../dev/server/fixtures/catalog';
import { createCandidate, createScan } from '../../../dev/server/fixtures/scans';

const CASTOR_WARNING = /resembles a poisonous plant: Castor \(Ricinus communis\)/;

async function openResult(scan: Schemas['Scan'], plants = [MORINGA, CASTOR]) {
  const app = await renderApp({
    prepare: (device) => {
      device.account.scans.push(scan);
      serveCatalog(device, { plants });
    },
  });
  await app.navigate('PlantResult', { scanId: scan.id });
  return app;
}

function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map((element) => element.children.join(''));
}

async function shareResult(scan: Schemas['Scan']) {
  const shareSpy = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: undefined });
  await pressButton(await openResult(scan), 'Share');
  return shareSpy.mock.lastCall?.[0].message;
}

describe('an identified plant', () => {
  test('asks for confirmation, then shows safety before preparation and dose', async () => {
    await openResult(createScan('identified'));

    expect(listTexts(/^(Is this your plant\?|Sample (safety text|preparation|dosage)\.)$/)).toEqual(
      ['Is this your plant?', 'Sample safety text.', 'Sample preparation.', 'Sample dosage.'],
    );
  });

  test('names its contraindications in the shortcut to the safety panel', async () => {
    const contraindications = ['Pregnancy: do not use.', 'Gallstones\u00A0: ask first. Note: a.'];
    await openResult(createScan('identified', { ...MORINGA, contraindications }));

    expect(screen.getByRole('button', { name: /Read the warnings first/ })).toHaveTextContent(
      /Pregnancy · Gallstones\W*$/,
    );
  });

  test('shows its name in the header once scrolled', async () => {
    await openResult(createScan('identified'));
    const size = { width: 390, height: 844 };
    const [page] = screen.container.queryAll((element) => element.props.stickyHeaderIndices);

    await fireEvent.scroll(page!, {
      nativeEvent: { contentOffset: { x: 0, y: 900 }, contentSize: size, layoutMeasurement: size },
    });

    expect(screen.getAllByRole('heading', { name: 'Moringa' })).toHaveLength(2);
  });

  test('shows its confidence rounded down', async () => {
    await openResult({ ...createScan('identified'), confidence: 0.869 });

    expect(screen.getByText('86% confidence')).toBeOnTheScreen();
  });

  test('states that no clinician has checked it', async () => {
    await openResult(createScan('identified'));

    expect(screen.getByText(/No clinician or native speaker has checked/)).toBeOnTheScreen();
  });

  test.each([true, false])('has the demo label only when isDemo is true (%p)', async (isDemo) => {
    await openResult({ ...createScan('identified'), isDemo });

    expect(screen.queryByText('Demo result') !== null).toBe(isDemo);
  });

  test('opens the advisor with the plant', async () => {
    const app = await openResult(createScan('identified'));

    await pressButton(app, 'Ask advisor about this plant');

    expect(app.routeName).toBe('Thread');
    expect(app.routeParams).toMatchObject({ plantName: 'Moringa oleifera' });
  });

  test('opens Emergency in one press', async () => {
    const app = await openResult(createScan('identified'));

    await pressButton(app, 'Emergency');

    expect(app.routeName).toBe('Emergency');
  });

  test('stops reading aloud when Emergency covers it', async () => {
    installVoice();
    const app = await openResult(createScan('identified'));
    await pressButton(app, 'Read aloud');
    jest.mocked(Speech.stop).mockClear();

    await pressButton(app, 'Emergency');

    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  test('opens a credited reference photo in the viewer', async () => {
    const app = await openResult(createScan('identified'));

    await pressButton(app, 'Open photo 1 of 1');

    expect(screen.getByRole('button', { name: 'Open the photo’s source page' })).toBeOnTheScreen();
  });

  test('is shared with its warnings first and its sources last', async () => {
    const scan = { ...createScan('identified'), poisonWarnings: [createCandidate(CASTOR, 0.08)] };

    expect(await shareResult(scan)).toMatch(
      /Ricinus communis.*Sample contraindication.*Sample dosage.*does not replace.*\[1\] Sample source/s,
    );
  });
});

describe('a poisonous plant', () => {
  const scan = createScan('poisonous', { ...CASTOR, dosage: 'Sample dosage.' });

  test('shows the danger banner before the name and first aid', async () => {
    await openResult(scan);

    expect(listTexts(/^(Danger: poisonous plant|Castor|Sample exposure advice\.)$/)).toEqual([
      'Danger: poisonous plant',
      'Castor',
      'Sample exposure advice.',
    ]);
  });

  test('shows no preparation or dose, even if the result holds one', async () => {
    await openResult(scan);

    expect(screen.queryByText(/Preparation|dosage/i)).toBeNull();
  });

  test('is shared with the danger banner after its name', async () => {
    expect(await shareResult(scan)).toMatch(/^Castor.*\n\nDanger: poisonous plant\nDo not eat it/);
  });

  test('is shared without a dose', async () => {
    expect(await shareResult(scan)).not.toMatch(/dosage/i);
  });
});

describe('an uncertain match', () => {
  test('lists three candidates and no use, preparation or dose', async () => {
    await openResult(createScan('uncertain'));

    expect(listTexts(/^\d+%$/)).toEqual(['45%', '5%', '2%']);
    expect(screen.queryByText(/Sample (use|preparation|dosage)/)).toBeNull();
  });

  test('returns to the scanner on Retake', async () => {
    const app = await openResult(createScan('uncertain'));

    await pressButton(app, 'Retake');

    expect(app.routeName).toBe('Scan');
  });
});

describe('a photo without a known plant', () => {
  test('says that no scan was used and that the plant must not be used', async () => {
    await openResult(createScan('no_plant'));

    expect(screen.getByText('No scan was used')).toBeOnTheScreen();
    expect(screen.getByText(/we don’t know it. Don’t use it/)).toBeOnTheScreen();
  });

  test('links to the search by name', async () => {
    const app = await openResult(createScan('no_plant'));

    await pressButton(app, 'Search by name');

    expect(screen.getByLabelText('Local or scientific name')).toBeOnTheScreen();
  });
});

test.each(['identified', 'uncertain', 'no_plant'] as const)(
  'a poisonous candidate adds a warning to status %s',
  async (status) => {
    await openResult({ ...createScan(status), poisonWarnings: [createCandidate(CASTOR, 0.08)] });

    expect(screen.getByText(CASTOR_WARNING)).toBeOnTheScreen();
  },
);

describe('a saved result', () => {
  test('has no notice while its safety data is current', async () => {
    await openResult(createScan('identified'));

    expect(screen.queryByText('Safety information has changed')).toBeNull();
  });

  test('links to the current page when its safety data has changed', async () => {
    const currentPlant = { ...MORINGA, safetyVersion: '2', safety: 'Corrected safety text.' };
    const app = await openResult(createScan('identified'), [currentPlant]);
    expect(screen.getByText('Safety information has changed')).toBeOnTheScreen();

    await pressButton(app, 'Open the guide page');

    expect(screen.getByText('Corrected safety text.')).toBeOnTheScreen();
  });

  test('gives first aid and no dose once its plant is listed as poisonous', async () => {
    const currentPlant = { ...CASTOR, plantId: MORINGA.plantId, safetyVersion: '2' };

    await openResult(createScan('identified'), [currentPlant]);

    expect(screen.getByText('Sample exposure advice.')).toBeOnTheScreen();
    expect(screen.queryByText(/Sample (preparation|dosage)/)).toBeNull();
  });

  test('has no notice when it is newer than the guide on the phone', async () => {
    const scan = createScan('identified', { ...MORINGA, safetyVersion: '2' });
    scan.result!.cachedAt = new Date(Date.now() + 60_000).toISOString();

    await openResult(scan);

    expect(screen.queryByText('Safety information has changed')).toBeNull();
  });

  test('is kept when the deletion is cancelled', async () => {
    const app = await openResult(createScan('identified'));

    await pressButton(app, 'Delete');
    await pressButton(app, 'Cancel');

    expect(app.account.scans).toHaveLength(1);
  });

  test('is deleted and closed after confirmation', async () => {
    const app = await openResult(createScan('identified'));

    await pressButton(app, 'Delete');
    await pressButton(app, 'Delete result');

    expect(app.account.scans).toEqual([]);
    expect(app.routeName).toBe('Scan');
  });
});
