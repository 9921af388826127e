import type { Schemas } from '@/api';
import { useProfile } from '@/session';

export type Entry = Schemas['Entry'];

export const ENTRY_TYPES = ['remedy', 'plant'] as const;

export const ENTRY_TYPE_ICONS = { remedy: 'cafe-outline', plant: 'leaf-outline' } as const;

/** The limit of a report's details and of a moderator's reason. */
export const MAX_REASON_LENGTH = 500;

export function isPoisonous(entry: Entry): boolean {
  return entry.catalogMatch?.toxicity === 'poisonous';
}

export function useIsOwnEntry(entry: Entry): boolean {
  return useProfile().id === entry.author?.id;
}
