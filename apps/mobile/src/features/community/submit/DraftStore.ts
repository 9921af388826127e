import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { useAccount } from '@/session';
import type { AccountStorage } from '@/storage';

import { type Draft, type DraftPhoto, draftSchema } from './draft';

const DRAFT_FORMAT = { version: 1, schema: draftSchema };

/** One draft on the phone: that of the entry `entryId`, or of a new entry. */
export class DraftStore {
  readonly name: string;

  constructor(
    readonly storage: AccountStorage,
    entryId = 'new',
  ) {
    this.name = `community/drafts/${entryId}`;
  }

  readDraft(): Promise<Draft | null> {
    return this.storage.readValue(this.name, DRAFT_FORMAT);
  }

  writeDraft(draft: Draft): Promise<void> {
    return this.storage.writeValue(this.name, DRAFT_FORMAT, draft);
  }

  async removeDraft(): Promise<void> {
    await this.storage.removeValue(this.name);
    await this.storage.files.removeDirectory(this.name);
  }

  async writePhoto(jpeg: Uint8Array): Promise<DraftPhoto> {
    const photo = { id: randomUUID(), isOnPhone: true, imageKey: null };
    await this.storage.files.writeFile(this.getFileName(photo), jpeg);
    return photo;
  }

  getFileName(photo: DraftPhoto): string {
    return `${this.name}/${photo.id}.jpg`;
  }
}

export function useDraftStore(entryId?: string): DraftStore {
  const { storage } = useAccount();
  return useMemo(() => new DraftStore(storage, entryId), [storage, entryId]);
}
