import type { Schemas } from '@/api';

export type Thread = Schemas['Thread'];
export type Message = Schemas['Message'];
export type Exchange = Schemas['Exchange'];
