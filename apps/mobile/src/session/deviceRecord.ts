import { z } from 'zod/v3';

import type { Schemas } from '@/api';
import { LANGUAGES } from '@/i18n';
import type { KeyValueStorage } from '@/services';
import { createShapeSchema, guardWrite, parseStored, serializeStored } from '@/storage';

const RECORD_KEY = 'device';

const quotaShape = z.object({ used: z.number(), limit: z.number(), remaining: z.number() });

const profileShape = z.object({
  id: z.string(),
  email: z.string(),
  planState: z.object({ plan: z.string(), scans: quotaShape, queries: quotaShape }),
});

const recordSchema = z.object({
  language: z.enum(LANGUAGES),
  hasAcceptedDisclaimer: z.boolean(),
  /** The account whose data is readable. It outlives an expired session. */
  profile: createShapeSchema<Schemas['Profile']>(profileShape).nullable(),
  /** A local identifier of the current sign-in; null while signed out. */
  sessionId: z.string().nullable(),
});

const RECORD_FORMAT = { version: 1, schema: recordSchema };

export type DeviceRecord = z.infer<typeof recordSchema>;

export async function readDeviceRecord(storage: KeyValueStorage): Promise<DeviceRecord | null> {
  return parseStored(RECORD_FORMAT, await storage.getItem(RECORD_KEY).catch(() => null));
}

export function writeDeviceRecord(
  storage: KeyValueStorage,
  { language, hasAcceptedDisclaimer, profile, sessionId }: DeviceRecord,
): Promise<void> {
  const record = { language, hasAcceptedDisclaimer, profile, sessionId };
  return guardWrite(RECORD_KEY, () =>
    storage.setItem(RECORD_KEY, serializeStored(RECORD_FORMAT, record)),
  );
}
