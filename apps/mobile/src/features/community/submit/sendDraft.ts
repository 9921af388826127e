import { type ApiClient, ApiError, hasErrorCode, type Schemas, uploadImage } from '@/api';

import type { Entry } from '../entry';
import type { Draft, DraftPhoto } from './draft';
import type { DraftStore } from './DraftStore';

interface SendContext {
  api: ApiClient;
  store: DraftStore;
  /** The entry that the draft replaces, if it is an edit. */
  entryId?: string;
  /** Receives each new `imageKey` at once, so that a retry skips that photo. */
  onPhotoChange: (photo: DraftPhoto) => void;
}

/** Uploads the photos that have no `imageKey`, then creates or replaces the entry. */
export async function sendDraft(draft: Draft, context: SendContext): Promise<Entry> {
  try {
    return await saveEntry(draft, await uploadPhotos(draft.photos, context), context);
  } catch (error) {
    if (!hasErrorCode(error, 'validation_failed') || !error.fieldErrors.photoKeys) throw error;
    // The server purges an upload that no entry uses after a day.
    const photos = draft.photos.map((photo) =>
      photo.isOnPhone ? { ...photo, imageKey: null } : photo,
    );
    photos.forEach(context.onPhotoChange);
    return saveEntry(draft, await uploadPhotos(photos, context), context);
  }
}

/** Uploads in sequence, so that each photo has the whole bandwidth, and continues after a failure. */
async function uploadPhotos(photos: DraftPhoto[], context: SendContext): Promise<string[]> {
  const photoKeys: string[] = [];
  const errors: unknown[] = [];
  for (const photo of photos) {
    try {
      photoKeys.push(photo.imageKey ?? (await uploadPhoto(photo, context)));
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
  return photoKeys;
}

async function uploadPhoto(photo: DraftPhoto, context: SendContext): Promise<string> {
  const { api, store, onPhotoChange } = context;
  const imagePart = await store.storage.files.createUploadPart(store.getFileName(photo));
  if (!imagePart) throw new ApiError('invalid_image');
  const { imageKey } = await uploadImage<Schemas['UploadedImage']>(api, '/media', imagePart);
  onPhotoChange({ ...photo, imageKey });
  return imageKey;
}

async function saveEntry(draft: Draft, photoKeys: string[], context: SendContext): Promise<Entry> {
  const { api, entryId } = context;
  const { type, plantName, title, uses, preparation, cautions, language } = draft;
  const content: Schemas['EntryContentRequest'] = {
    type,
    plantName,
    title,
    uses,
    preparation,
    cautions,
    language,
    photoKeys,
  };
  const headers = { 'Idempotency-Key': draft.idempotencyKey };
  const response = entryId
    ? await api.put<Entry>(`/community/${entryId}`, content)
    : await api.post<Entry>('/community', content, { headers });
  return response.data;
}
