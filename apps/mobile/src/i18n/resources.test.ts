import { LANGUAGES } from './languages';
import { resources } from './resources';

function flattenMessages(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );
}

test.each(['fr', 'sw', 'pt'] as const)('%s has the keys and placeholders of en', (language) => {
  expect(getPlaceholdersByKey(resources[language])).toEqual(getPlaceholdersByKey(resources.en));
});

test.each(LANGUAGES)('%s has no blank message', (language) => {
  expect(flattenMessages(resources[language]).filter(([, text]) => !text.trim())).toEqual([]);
});

test('every singular key has a plural key', () => {
  const keys = flattenMessages(resources.en).map(([key]) => key);
  const expectedKeys = keys.map((key) => key.replace(/_one$/, '_other'));

  expect(keys).toEqual(expect.arrayContaining(expectedKeys));
});
