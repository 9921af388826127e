import emergency from '@/i18n/locales/en/emergency.json';

import { COUNTRY_CODES } from './emergencyNumbers';
import { DANGER_SIGNS, FIRST_AID_TOPICS, GUIDANCE_SOURCES } from './guidance';

test('every translated country can be chosen', () => {
  expect(COUNTRY_CODES).toEqual(Object.keys(emergency.countries));
});

test('every translated step is shown with a listed source', () => {
  const sourceNumbers = GUIDANCE_SOURCES.map(({ number }) => number);
  const citedKeys = [...DANGER_SIGNS, ...FIRST_AID_TOPICS.flatMap(({ steps }) => steps)]
    .filter(({ sourceNumber }) => sourceNumbers.includes(sourceNumber))
    .map(({ key }) => key);

  expect(citedKeys).toEqual(Object.keys(emergency.steps));
});
