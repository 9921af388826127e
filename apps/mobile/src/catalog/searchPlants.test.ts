import * as fc from 'fast-check';

import type { Plant } from '@/plants';

import { buildSearchIndex, searchPlants } from './searchPlants';

function createPlant(
  commonName: string,
  scientificName: string,
  names: string[],
  synonyms: string[] = [],
) {
  return { commonName, scientificName, localNames: { und: names }, synonyms } as unknown as Plant;
}

const index = buildSearchIndex([
  createPlant('Neem', 'Azadirachta indica', ['mwarobaini', 'china berry']),
  createPlant('Chinaberry', 'Melia azedarach', []),
  createPlant(
    'Bitter leaf',
    'Gymnanthemum amygdalinum',
    ['ewúro', 'ndolé'],
    ['Vernonia amygdalina'],
  ),
  createPlant('Moringa', 'Moringa oleifera', ['zogale']),
  createPlant('Morinda', 'Morinda lucida', ['òruwọ']),
  createPlant('Locust bean', 'Parkia biglobosa', ['ɗorawa']),
]);

function findNames(query: string) {
  return searchPlants(index, query).map(({ plant }) => plant.commonName);
}

test('an empty query lists every plant alphabetically', () => {
  expect(findNames(' ')).toEqual([
    'Bitter leaf',
    'Chinaberry',
    'Locust bean',
    'Morinda',
    'Moringa',
    'Neem',
  ]);
});

test('a plant with only a scientific name is listed last', () => {
  const plants = [
    createPlant('Agathosma betulina', 'Agathosma betulina', []),
    createPlant('Mlonge', 'Moringa oleifera', []),
  ];

  expect(buildSearchIndex(plants).at(-1)?.plant.commonName).toBe('Agathosma betulina');
});

test.each([
  ['a local name', 'mwarobaini', 'Neem'],
  ['upper case and spaces', '  MWAROBAINI ', 'Neem'],
  ['a missing accent', 'ndole', 'Bitter leaf'],
  ['an added accent', 'zogalé', 'Moringa'],
  ['a hooked letter', 'dorawa', 'Locust bean'],
  ['a missing space', 'bitterleaf', 'Bitter leaf'],
  ['a scientific synonym', 'vernonia', 'Bitter leaf'],
  ['words in another order', 'indica azadirachta', 'Neem'],
  ['a wrong letter', 'mwarubaini', 'Neem'],
  ['two typos in a long name', 'muarubaini', 'Neem'],
  ['swapped letters', 'zoagle', 'Moringa'],
])('a query with %s finds the plant', (_description, query, expectedName) => {
  expect(findNames(query)).toEqual([expectedName]);
});

test('a shared name lists every species', () => {
  expect(findNames('china berry')).toEqual(['Chinaberry', 'Neem']);
});

test('a correctly spelled name does not list a name one letter away', () => {
  expect(findNames('moringa')).toEqual(['Moringa']);
});

test('an unrelated name finds nothing', () => {
  expect(findNames('oleander')).toEqual([]);
});

test('any one substituted letter still finds a name', () => {
  const name = 'mwarobaini';
  fc.assert(
    fc.property(
      fc.nat(name.length - 1),
      fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'),
      (position, letter) => {
        expect(findNames(name.slice(0, position) + letter + name.slice(position + 1))).toContain(
          'Neem',
        );
      },
    ),
    { seed: 1 },
  );
});

test('no query lists a plant twice', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme-ascii', maxLength: 4 }), (query) => {
      const names = findNames(query);
      expect(new Set(names).size).toBe(names.length);
    }),
    { seed: 1 },
  );
});
