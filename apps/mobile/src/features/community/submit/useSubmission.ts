import { useNavigation } from '@react-navigation/native';
import { type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api';
import { useToast } from '@/components';
import { useApi } from '@/session';

import type { Entry } from '../entry';
import { QUERY_KEYS, updateCachedEntries, useCommunityMutation } from '../queries';
import { type Draft, type DraftPhoto, TEXT_FIELD_NAMES } from './draft';
import type { DraftStore } from './DraftStore';
import { sendDraft } from './sendDraft';

/** Sends the draft in `form`. It stays on the phone until the server has confirmed the entry. */
export function useSubmission(
  form: UseFormReturn<Draft>,
  store: DraftStore,
  entryId?: string,
): UseMutationResult<Entry, Error, Draft> {
  const { t } = useTranslation('community');
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const showToast = useToast();

  function replacePhoto(changedPhoto: DraftPhoto): void {
    const photos = form.getValues('photos');
    form.setValue(
      'photos',
      photos.map((photo) => (photo.id === changedPhoto.id ? changedPhoto : photo)),
    );
  }

  return useCommunityMutation({
    mutationFn: (draft: Draft) =>
      sendDraft(draft, { api, store, entryId, onPhotoChange: replacePhoto }),
    onSuccess: async (savedEntry) => {
      await store.removeDraft();
      showToast(t('submit.done'));
      queryClient.setQueriesData({ queryKey: [...QUERY_KEYS.detail, savedEntry.id] }, savedEntry);
      updateCachedEntries(queryClient, QUERY_KEYS.own, (entries) =>
        entries.map((entry) => (entry.id === savedEntry.id ? savedEntry : entry)),
      );
    },
    onError: (error) => {
      if (hasErrorCode(error, 'paid_plan_required')) {
        navigation.navigate('Plans', { reachedLimit: 'submissions' });
      }
      if (!hasErrorCode(error, 'validation_failed')) return;
      for (const name of TEXT_FIELD_NAMES) {
        const code = error.fieldErrors[name]?.[0];
        if (code) form.setError(name, { message: code }, { shouldFocus: true });
      }
    },
  });
}
