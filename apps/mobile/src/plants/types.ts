import type { Schemas } from '@/api';

export type Plant = Schemas['Plant'];
export type Interaction = Plant['interactions'][number];
