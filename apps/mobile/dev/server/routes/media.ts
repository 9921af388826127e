import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/api';

import { createResponse, type Routes } from '../routing';

/** One green pixel, served for every key. */
const PLACEHOLDER_PNG = Uint8Array.from(
  atob(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGPInRYFAALRAV7R9C/sAAAAAElFTkSuQmCC',
  ),
  (character) => character.charCodeAt(0),
);

export const mediaRoutes: Routes = {
  'POST /media': () => createResponse<Schemas['UploadedImage']>({ imageKey: randomUUID() }, 201),

  'GET /media/{key}': () => ({
    status: 200,
    body: PLACEHOLDER_PNG.buffer,
    headers: { 'content-type': 'image/png' },
  }),
};
