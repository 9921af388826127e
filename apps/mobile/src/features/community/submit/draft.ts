import { randomUUID } from 'expo-crypto';
import { z } from 'zod/v3';

import { type Language, LANGUAGES } from '@/i18n';

import { type Entry, ENTRY_TYPES } from '../entry';

export const MAX_PHOTO_COUNT = 3;

/** A test compares these limits with the API's schema. */
export const TEXT_LIMITS = {
  plantName: { minLength: 2, maxLength: 120 },
  title: { minLength: 5, maxLength: 80 },
  uses: { minLength: 0, maxLength: 2000 },
  preparation: { minLength: 0, maxLength: 2000 },
  cautions: { minLength: 10, maxLength: 1000 },
} as const;

export type TextFieldName = keyof typeof TEXT_LIMITS;

export const TEXT_FIELD_NAMES = Object.keys(TEXT_LIMITS) as TextFieldName[];

const photoSchema = z.object({
  id: z.string(),
  /** False for a photo of the edited entry, which only the server has. */
  isOnPhone: z.boolean(),
  /** Null until the photo is uploaded. */
  imageKey: z.string().nullable(),
});

/** The stored form, whose text can be incomplete or too long. */
export const draftSchema = z.object({
  idempotencyKey: z.string(),
  type: z.enum(ENTRY_TYPES),
  plantName: z.string(),
  title: z.string(),
  uses: z.string(),
  preparation: z.string(),
  cautions: z.string(),
  language: z.enum(LANGUAGES),
  photos: z.array(photoSchema),
  hasConsent: z.boolean(),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftPhoto = z.infer<typeof photoSchema>;

function createTextSchema(name: TextFieldName): z.ZodString {
  const { minLength, maxLength } = TEXT_LIMITS[name];
  return z.string().trim().min(minLength, 'min_length').max(maxLength, 'max_length');
}

/** A draft that can be sent. The messages are the API's field error codes. */
export const submissionSchema = draftSchema.extend({
  plantName: createTextSchema('plantName'),
  title: createTextSchema('title'),
  uses: createTextSchema('uses'),
  preparation: createTextSchema('preparation'),
  cautions: createTextSchema('cautions'),
  hasConsent: z.boolean().refine((hasConsent) => hasConsent, 'required'),
});

/** Returns a blank draft in `language`, or a draft with the content of `entry`. */
export function createDraft(language: Language, entry?: Entry): Draft {
  return {
    idempotencyKey: randomUUID(),
    type: entry?.type ?? 'remedy',
    plantName: entry?.plantName ?? '',
    title: entry?.title ?? '',
    uses: entry?.uses ?? '',
    preparation: entry?.preparation ?? '',
    cautions: entry?.cautions ?? '',
    language: entry?.language ?? language,
    photos:
      entry?.photoKeys.map((imageKey) => ({ id: imageKey, isOnPhone: false, imageKey })) ?? [],
    hasConsent: entry !== undefined,
  };
}
