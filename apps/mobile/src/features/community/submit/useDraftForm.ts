import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { type Draft, submissionSchema } from './draft';
import type { DraftStore } from './DraftStore';

/** A form that stores every change, so that neither Back nor a restart loses anything. */
export function useDraftForm(
  store: DraftStore,
  initialDraft: Draft,
  onChangeIsStored: (isStored: boolean) => void,
): UseFormReturn<Draft> {
  const form = useForm({
    resolver: standardSchemaResolver(submissionSchema),
    defaultValues: initialDraft,
  });
  const notifyIsStored = useEffectEvent(onChangeIsStored);

  useEffect(() => {
    let storedJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        // Registering or validating a field also calls back, and must not create a draft.
        const json = JSON.stringify(values);
        if (json === storedJson) return;
        storedJson = json;
        store.writeDraft(values).then(
          () => notifyIsStored(true),
          () => notifyIsStored(false),
        );
      },
    });
  }, [form, store]);

  return form;
}
