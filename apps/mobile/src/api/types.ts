import type { components } from './schema';

export type Schemas = components['schemas'];

export interface Page<Item> {
  results: Item[];
  nextCursor: string | null;
}
