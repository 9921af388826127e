import { fireEvent, screen } from '@testing-library/react-native';

import type { Interaction } from '@/plants';
import { serveCatalog } from '@/testing/catalogServer';
import { renderApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

import { MORINGA } from '../../../dev/server/fixtures/catalog';

const DRUG_CLASSES = [
  { id: 'anticoagulants', label: 'blood thinners', synonyms: ['warfarin'] },
  { id: 'antibiotics', label: 'antibiotics', synonyms: ['amoxicillin'] },
];
const VERDICT_PATTERN =
  /^(No data|Studied, no effect found|Possible interaction|Interaction seen in people)$/;

function createInteraction(drugClass: string, effect: Interaction['effect']): Interaction {
  return { drugClass, drugClassLabel: drugClass, effect, text: 'Sample text.', sourceNumbers: [1] };
}

async function openCheck(interactions: Interaction[]) {
  const catalog = { plants: [{ ...MORINGA, interactions }], drugClasses: DRUG_CLASSES };
  const app = await renderApp({ prepare: (device) => serveCatalog(device, catalog) });
  await app.navigate('GuidePlant', { plantId: MORINGA.plantId });
  await pressButton(app, 'Check with my medicines');
  return app;
}

function selectBloodThinners() {
  return fireEvent.press(screen.getByRole('checkbox', { name: 'Blood thinners' }));
}

test.each([
  ['anticoagulants', 'interaction', 'Interaction seen in people'],
  ['anticoagulants', 'possible_interaction', 'Possible interaction'],
  ['anticoagulants', 'no_effect_found', 'Studied, no effect found'],
  ['antibiotics', 'no_effect_found', 'No data'],
] as const)(
  'with %s recorded as %s, blood thinners read "%s"',
  async (drugClass, effect, expectedVerdict) => {
    await openCheck([createInteraction(drugClass, effect)]);

    await selectBloodThinners();

    expect(screen.getByText(VERDICT_PATTERN)).toHaveTextContent(expectedVerdict);
  },
);

test('an interaction with all oral medicines is shown for any selection', async () => {
  await openCheck([createInteraction('oral_medicines', 'possible_interaction')]);

  await selectBloodThinners();

  expect(screen.getByText('May also apply: oral_medicines')).toBeOnTheScreen();
});

test('a medicine name finds its class', async () => {
  await openCheck([]);

  await fireEvent.changeText(screen.getByLabelText('Medicine name'), 'Warfarin');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Blood thinners');
});

test('the selection is neither stored nor sent', async () => {
  const app = await openCheck([]);
  const captureState = () => [
    [...app.disk.files],
    [...app.disk.values],
    app.network.requests.length,
  ];
  const expectedState = captureState();

  await selectBloodThinners();
  await app.goBack();

  expect(captureState()).toEqual(expectedState);
});
