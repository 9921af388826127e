/** Letters of French and of West African alphabets that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ɓ: 'b',
  ɗ: 'd',
  ɛ: 'e',
  ƙ: 'k',
  ɲ: 'ny',
  ŋ: 'ng',
  ɔ: 'o',
  ƴ: 'y',
};

/** Returns `text` in lower case, without accents, with single spaces between its words. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[^\x00-\x7F]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Sorts a copy of `items` alphabetically, ignoring case and accents. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: normalizeText(getText(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
