import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { type Draft, submissionSchema } from './draft';
import type { DraftStore } from './DraftStore';

interface DraftForm {
  form: UseFormReturn<Draft>;
  /** Why the last change could not be stored. */
  storageError: unknown;
}

/** A form that stores every change, so that neither Back nor a restart loses anything. */
export function useDraftForm(store: DraftStore, initialDraft: Draft): DraftForm {
  const form = useForm({
    resolver: standardSchemaResolver(submissionSchema),
    defaultValues: initialDraft,
  });
  const [storageError, setStorageError] = useState<unknown>(null);

  useEffect(() => {
    let storedJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        // Registering or validating a field also calls back, and must not create a draft.
        const json = JSON.stringify(values);
        if (json === storedJson) return;
        storedJson = json;
        store.writeDraft(values).then(() => setStorageError(null), setStorageError);
      },
    });
  }, [form, store]);

  return { form, storageError };
}
