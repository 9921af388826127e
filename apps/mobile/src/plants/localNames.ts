import { type Language, LANGUAGE_NAMES } from '@/i18n';

import type { Plant } from './types';

/** Each language's own name for itself, in Latin letters. Hermes has no Intl.DisplayNames. */
const LANGUAGE_AUTONYMS: Record<string, string> = {
  ...LANGUAGE_NAMES,
  af: 'Afrikaans',
  ach: 'Acholi',
  ak: 'Twi',
  am: 'Amarinya',
  ar: 'Arabiya',
  ary: 'Darija',
  bm: 'Bamanankan',
  ee: 'Ewe',
  efi: 'Efik',
  ewo: 'Ewondo',
  ff: 'Fulfulde',
  fon: 'Fon',
  ha: 'Hausa',
  ig: 'Igbo',
  ki: 'Gĩkũyũ',
  kln: 'Kalenjin',
  kmb: 'Kimbundu',
  lg: 'Luganda',
  ln: 'Lingála',
  luo: 'Dholuo',
  luy: 'Luluhya',
  mas: 'Maa',
  mg: 'Malagasy',
  mos: 'Mooré',
  nso: 'Sepedi',
  ny: 'Chichewa',
  om: 'Oromoo',
  pcm: 'Naijá',
  rw: 'Kinyarwanda',
  sn: 'chiShona',
  so: 'Soomaali',
  ss: 'siSwati',
  st: 'Sesotho',
  tn: 'Setswana',
  ts: 'Xitsonga',
  ve: 'Tshivenda',
  wo: 'Wolof',
  xh: 'isiXhosa',
  yo: 'Yorùbá',
  zgh: 'Tamazight',
  zu: 'isiZulu',
};

export const UNVERIFIED_MARK = '*';

interface NameGroup {
  /** Null for the names whose language is unknown or has no autonym here. */
  languageName: string | null;
  names: string[];
}

export function markIfUnverified(plant: Plant, name: string): string {
  const isUnverified = plant.unverifiedNames.some(
    (item) => item.toLowerCase() === name.toLowerCase(),
  );
  return isUnverified ? name + UNVERIFIED_MARK : name;
}

/** The names in `language` other than the plant's display name. */
export function listAlternativeNames(plant: Plant, language: Language): string[] {
  return (plant.localNames[language] ?? [])
    .filter((name) => name.toLowerCase() !== plant.commonName.toLowerCase())
    .map((name) => markIfUnverified(plant, name));
}

/** Groups names by language: `language` first, then the catalog's order, then unknown languages. */
export function groupLocalNames(plant: Plant, language: Language): NameGroup[] {
  const tags = [...new Set([language, ...Object.keys(plant.localNames)])];
  const listNames = (tag: string): string[] =>
    (plant.localNames[tag] ?? []).map((name) => markIfUnverified(plant, name));
  const groups = tags.map((tag) => ({
    languageName: LANGUAGE_AUTONYMS[tag] ?? null,
    names: listNames(tag),
  }));
  const otherNames = groups.flatMap((group) => (group.languageName ? [] : group.names));
  return [
    ...groups.filter((group) => group.languageName),
    { languageName: null, names: otherNames },
  ].filter((group) => group.names.length > 0);
}
