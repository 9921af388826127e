import { z } from 'zod/v3';

import type { AccountStorage } from '@/storage';

const attemptSchema = z.object({
  text: z.string(),
  idempotencyKey: z.string(),
  /** Null until the thread of a first question has been created. */
  threadId: z.string().nullable(),
});

const draftSchema = z.object({ text: z.string(), attempt: attemptSchema.nullable() });

/** A question that was sent and whose reply has not arrived. */
export type Attempt = z.infer<typeof attemptSchema>;
export type StoredDraft = z.infer<typeof draftSchema>;

const DRAFT_FORMAT = { version: 1, schema: draftSchema };

const getValueName = (draftId: string) => `advisor/drafts/${draftId}`;

export function readStoredDraft(
  storage: AccountStorage,
  draftId: string,
): Promise<StoredDraft | null> {
  return storage.readValue(getValueName(draftId), DRAFT_FORMAT);
}

export function removeStoredDraft(storage: AccountStorage, draftId: string): Promise<void> {
  return storage.removeValue(getValueName(draftId));
}

export function writeStoredDraft(
  storage: AccountStorage,
  draftId: string,
  { text, attempt }: StoredDraft,
): Promise<void> {
  if (text === '' && attempt === null) return removeStoredDraft(storage, draftId);
  return storage.writeValue(getValueName(draftId), DRAFT_FORMAT, { text, attempt });
}
